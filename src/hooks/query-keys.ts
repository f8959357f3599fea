/** Key prefixes. A mutation invalidates the prefix of each entity that it can change. */
export const QUERY_KEYS = {
  paints: ['paints'],
  paintUsage: ['paintUsage'],
  palettes: ['palettes'],
  photoRaster: ['photoRaster'],
  photoUri: ['photoUri'],
  photos: ['photos'],
  recipes: ['recipes'],
  settings: ['settings'],
} as const;
