export { FewestPaintsScreen as default } from '@/screens/fewest-paints/fewest-paints-screen';
