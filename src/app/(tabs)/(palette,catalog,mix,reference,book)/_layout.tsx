export { ScreenStack as default } from '@/screens/shell/screen-stack';

/** The first screen of each tab's stack. The routes beside this file open in any tab. */
export const unstable_settings = {
  palette: { anchor: 'index' },
  catalog: { anchor: 'catalog' },
  mix: { anchor: 'mix' },
  reference: { anchor: 'reference' },
  book: { anchor: 'mixing-book' },
};
