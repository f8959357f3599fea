export { PaintPairScreen as default } from '@/screens/palette/chart/paint-pair-screen';
