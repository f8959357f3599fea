export { PaletteListScreen as default } from '@/screens/palette/list/palette-list-screen';
