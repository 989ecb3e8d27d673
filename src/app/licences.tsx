export { LicencesScreen as default } from '@/features/settings/licences/licences-screen';
