export { SubBouquetScreen as default } from '@/features/channels/sub-bouquet-screen';
