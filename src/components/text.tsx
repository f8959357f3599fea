import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-fraunces-500 text-display',
  title: 'font-fraunces-500 text-title',
  figure: 'font-fraunces-500 text-figure',
  heading: 'font-fraunces-500 text-heading',
  body: 'font-inter-400 text-body',
  bodyMedium: 'font-inter-500 text-body',
  bodyStrong: 'font-inter-600 text-body',
  label: 'font-inter-500 text-label',
  labelStrong: 'font-inter-600 text-label',
  note: 'font-inter-400 text-label',
  caption: 'font-inter-400 text-caption',
  captionMedium: 'font-inter-500 text-caption',
  micro: 'font-inter-500 text-micro',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  danger: 'text-danger',
  /** On an ink or danger fill. */
  card: 'text-card',
};

export type Tone = keyof typeof TONE_CLASSES;

export const MAX_FONT_SCALE = 2;
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Gives digits one width, so that a changing value does not shift. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular = false,
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={tabular ? [TABULAR_FIGURES, style] : style}
      {...textProps}
    />
  );
}
