export { PaletteDetailScreen as default } from '@/screens/palette/detail/palette-detail-screen';
