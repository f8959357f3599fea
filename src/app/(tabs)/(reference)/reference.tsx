export { ReferenceScreen as default } from '@/screens/reference/reference-screen';
