export { AddPaintsScreen as default } from '@/screens/catalog/picker/add-paints-screen';
