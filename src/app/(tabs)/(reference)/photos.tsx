export { PhotoListScreen as default } from '@/screens/reference/photo-list-screen';
