export { CreditsScreen as default } from '@/screens/settings/about/credits-screen';
