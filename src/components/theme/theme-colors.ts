import { PAPER_HEX } from '@/domain/mixing/mix-settings';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#EFECE5',
  card: PAPER_HEX,
  /** Tracks, badges and other surfaces set into the background or a card. */
  sunken: '#E5E1D7',
  /** A selected segment, which is lighter than its track in both schemes. */
  raised: PAPER_HEX,
  border: '#DFDBD1',
  ink: '#24221E',
  muted: '#67625A',
  danger: '#A23B2E',
  /** Behind every swatch, in both schemes, because a wash is judged against paper. */
  paper: PAPER_HEX,
};

export type ThemeColors = typeof LIGHT_COLORS;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#1B1A17',
    card: '#272521',
    sunken: '#36332D',
    raised: '#555148',
    border: '#3B3832',
    ink: '#F1EDE4',
    muted: '#ADA79A',
    danger: '#EE9A8C',
    paper: PAPER_HEX,
  },
};
