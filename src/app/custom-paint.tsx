export { CustomPaintScreen as default } from '@/screens/palette/custom-paint/custom-paint-screen';
