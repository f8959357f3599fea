export { PrivacyScreen as default } from '@/screens/settings/about/privacy-screen';
