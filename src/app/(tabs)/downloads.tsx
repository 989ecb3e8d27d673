export { DownloadsScreen as default } from '@/features/downloads/list/downloads-screen';
