export { PaintDetailScreen as default } from '@/screens/catalog/detail/paint-detail-screen';
