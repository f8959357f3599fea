import type { Paint } from '../paint';

interface PropertyText {
  value: string;
  /** One sentence on what the value means at the brush. */
  explanation: string;
}

interface PaintProperty extends PropertyText {
  label: string;
}

export const TRANSPARENCY_TEXTS: Record<Paint['transparency'], PropertyText> = {
  transparent: {
    value: 'Transparent',
    explanation: 'Paper and earlier washes glow through, so it glazes cleanly.',
  },
  semi: {
    value: 'Semi-transparent',
    explanation: 'Clear when thin, but a strong coat veils what lies beneath.',
  },
  opaque: {
    value: 'Opaque',
    explanation: 'It covers pencil and earlier washes, and can cloud a mix.',
  },
};

export const STAINING_TEXTS: Record<Paint['staining'], PropertyText> = {
  low: { value: 'Low', explanation: 'A damp brush lifts most of it, even once dry.' },
  medium: { value: 'Medium', explanation: 'It lifts only in part, leaving a tint behind.' },
  high: { value: 'High', explanation: 'It sinks into the paper, so save your whites first.' },
};

const LIGHTFAST_TEXTS: Record<NonNullable<Paint['lightfast']> | 'unknown', PropertyText> = {
  I: { value: 'I · Excellent', explanation: 'It should keep its colour for generations indoors.' },
  II: {
    value: 'II · Very good',
    explanation: 'Fine for framed work, though pale tints may slowly weaken.',
  },
  III: { value: 'III · Fair', explanation: 'It fades on display, so keep it out of daylight.' },
  IV: { value: 'IV · Fugitive', explanation: 'It fades quickly and is safest in a sketchbook.' },
  unknown: {
    value: 'Not rated',
    explanation: 'Check your tube, or leave a half-covered swatch in a sunny window.',
  },
};

const GRANULATING_TEXT: PropertyText = {
  value: 'Granulating',
  explanation: 'Particles settle into the paper’s grain, most of all in wet washes.',
};
const SMOOTH_TEXT: PropertyText = {
  value: 'Smooth',
  explanation: 'It dries to an even wash with no speckle.',
};

const SPECIAL_TYPE_TEXTS: Record<Paint['specialType'], PropertyText> = {
  none: { value: 'None', explanation: 'No iridescent or pearl finish is added.' },
  iridescent: {
    value: 'Iridescent',
    explanation: 'Mica flakes flash as the paper tilts, most strongly over a dark wash.',
  },
  pearlescent: {
    value: 'Pearlescent',
    explanation: 'Fine mica leaves a soft, satin sheen once dry.',
  },
};

export function listPaintProperties(paint: Paint): PaintProperty[] {
  return [
    { label: 'Transparency', ...TRANSPARENCY_TEXTS[paint.transparency] },
    { label: 'Staining', ...STAINING_TEXTS[paint.staining] },
    { label: 'Granulation', ...(paint.granulating ? GRANULATING_TEXT : SMOOTH_TEXT) },
    { label: 'Lightfastness', ...LIGHTFAST_TEXTS[paint.lightfast ?? 'unknown'] },
    { label: 'Special effect', ...SPECIAL_TYPE_TEXTS[paint.specialType] },
  ];
}

/** Returns null for a paint that neither granulates nor shimmers. */
export function getSpecialistNotice({ granulating, specialType }: Paint): string | null {
  const effects = [
    granulating && 'granulation',
    specialType === 'iridescent' && 'shimmer',
    specialType === 'pearlescent' && 'a pearl sheen',
  ].filter(Boolean);
  if (effects.length === 0) return null;
  return `A screen can only approximate ${effects.join(' and ')}. Treat this swatch and its mixes as a guide.`;
}

export function describeColorSource({ colorSource, brand }: Paint): string {
  switch (colorSource) {
    case 'published':
      return `Colour worked out from figures published by ${brand ?? 'the maker'}. This app is not affiliated with them.`;
    case 'estimated':
      return 'This colour is an estimate for a typical paint of this name. Pigments and properties vary by maker, so check your tube.';
    case 'user':
      return 'You chose this colour yourself.';
  }
}
