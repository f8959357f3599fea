export { LicensesScreen as default } from '@/screens/settings/about/licenses-screen';
