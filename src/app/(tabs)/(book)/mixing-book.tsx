export { MixingBookScreen as default } from '@/screens/mixing-book/mixing-book-screen';
