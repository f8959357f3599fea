import type { Paint } from '../paint';
import type { PaintEffect } from '../paint-effects';
import { capitalize } from './capitalize';

export const DISCLAIMER =
  'Every match is an estimate. Real results vary with paper, pigment load, water, lighting, brushwork and paint brand.';

const EFFECT_CAUTIONS: Record<PaintEffect, string> = {
  granulating: 'Granulating paint settles unevenly on paper.',
  iridescent: 'Iridescent paint shifts with the light.',
  pearlescent: 'Pearlescent paint dries with a sheen.',
};

const EFFECT_NOUNS: Record<PaintEffect, string> = {
  granulating: 'granulation',
  iridescent: 'iridescence',
  pearlescent: 'pearlescence',
};

/** Returns a few words that name each of `effects`, or null if there are none. */
export function getBriefEffectCaution(effects: readonly PaintEffect[]): string | null {
  const nouns = effects.map((effect) => EFFECT_NOUNS[effect]);
  if (nouns.length === 0) return null;
  if (nouns.length === 1) return capitalize(`${nouns[0]} varies`);
  return capitalize(`${nouns.slice(0, -1).join(', ')} and ${nouns[nouns.length - 1]} vary`);
}

/** Returns one sentence that names each of `effects`, or null if there are none. */
export function getEffectCaution(effects: readonly PaintEffect[]): string | null {
  if (effects.length === 0) return null;
  if (effects.length === 1) return EFFECT_CAUTIONS[effects[0]];
  return `${getBriefEffectCaution(effects)} on paper.`;
}

/** Returns a warning for a paint rated III or IV, and null for any other. */
export function getFadingCaution({ name, lightfast }: Paint): string | null {
  if (lightfast === 'III') return `${name} can fade on display (lightfastness\u00A0III).`;
  if (lightfast === 'IV') return `${name} fades quickly in daylight (lightfastness\u00A0IV).`;
  return null;
}
