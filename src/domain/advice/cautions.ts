import type { Paint } from '../paint';
import type { PaintEffect } from '../paint-effects';
import { capitalize } from './capitalize';

export const DISCLAIMER =
  'Every match is an estimate. Real results vary with paper, pigment load, water, lighting, brushwork and paint brand.';

const EFFECT_CAUTIONS: Record<PaintEffect, string> = {
  granulating: 'Granulating paint settles unevenly.',
  iridescent: 'Iridescent paint shifts with the light.',
  pearlescent: 'Pearlescent paint dries with a sheen.',
};

const EFFECT_NOUNS: Record<PaintEffect, string> = {
  granulating: 'granulation',
  iridescent: 'iridescence',
  pearlescent: 'pearlescence',
};

/** Returns one line that names each of `effects`, or null if there are none. */
export function getEffectCaution(effects: readonly PaintEffect[]): string | null {
  if (effects.length === 0) return null;
  if (effects.length === 1) return EFFECT_CAUTIONS[effects[0]];
  const nouns = effects.map((effect) => EFFECT_NOUNS[effect]);
  return capitalize(`${nouns.slice(0, -1).join(', ')} and ${nouns[nouns.length - 1]} vary.`);
}

/** Returns a warning for a paint rated III or IV, and null for any other. */
export function getFadingCaution({ name, lightfast }: Paint): string | null {
  if (lightfast === 'III') return `${name} can fade on display (lightfastness III).`;
  if (lightfast === 'IV') return `${name} fades quickly in daylight (lightfastness IV).`;
  return null;
}
