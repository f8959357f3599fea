export { EditorScreen as default } from '@/screens/mix/editor/editor-screen';
