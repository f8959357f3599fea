export { StartScreen as default } from '@/screens/shell/start-screen';
