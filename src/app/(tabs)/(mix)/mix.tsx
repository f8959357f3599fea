export { MixScreen as default } from '@/screens/mix/mix-screen';
