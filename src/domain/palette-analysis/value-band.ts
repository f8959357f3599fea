export const VALUE_BANDS = ['light', 'middle', 'dark'] as const;
export type ValueBand = (typeof VALUE_BANDS)[number];

const MIN_LIGHT_LIGHTNESS = 68;
const MIN_MIDDLE_LIGHTNESS = 42;

export function getValueBand(lightness: number): ValueBand {
  if (lightness >= MIN_LIGHT_LIGHTNESS) return 'light';
  return lightness >= MIN_MIDDLE_LIGHTNESS ? 'middle' : 'dark';
}
