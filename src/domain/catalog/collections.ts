export interface Collection {
  /** The value of `Paint.collection` for its members. */
  name: string;
  description: string;
  /** The members whose washes make up the cover. */
  coverPaintIds: readonly string[];
}

export const COLLECTIONS: readonly Collection[] = [
  {
    name: 'Mixing Essentials',
    description: 'The primaries and earths that most palettes are built on.',
    coverPaintIds: ['ds-hansa-yellow-medium', 'ds-quinacridone-rose', 'ds-french-ultramarine'],
  },
  {
    name: 'Landscape',
    description: 'Natural greens, golds and soils for fields, woods and hills.',
    coverPaintIds: ['ds-quinacridone-gold', 'ds-sap-green', 'ds-cascade-green'],
  },
  {
    name: 'Botanical',
    description: 'Clear pinks, purples and leaf greens that glaze well.',
    coverPaintIds: ['ds-quinacridone-pink', 'ds-quinacridone-purple', 'generic-may-green'],
  },
  {
    name: 'Portrait',
    description: 'Blushes, warm browns and quiet shadows for every skin tone.',
    coverPaintIds: ['ds-jaune-brilliant-no-2', 'ds-earthy-light-red', 'ds-permanent-brown'],
  },
  {
    name: 'Sea and Sky',
    description: 'Blues and turquoises, from a pale horizon to deep water.',
    coverPaintIds: ['ds-cobalt-teal-blue', 'ds-cobalt-blue', 'ds-prussian-blue'],
  },
  {
    name: 'Sunlight and Flame',
    description: 'Hot yellows, oranges and reds at their strongest.',
    coverPaintIds: ['generic-cadmium-yellow', 'ds-permanent-orange', 'generic-cadmium-red-deep'],
  },
  {
    name: 'Earths and Minerals',
    description: 'Ochres, oxides and ground stones, most with a strong grain.',
    coverPaintIds: ['ds-french-ochre', 'ds-garnet-genuine', 'ds-sodalite-genuine'],
  },
  {
    name: 'Urban Sketching',
    description: 'Brick, stone and ready-mixed greys for working in the street.',
    coverPaintIds: ['ds-buff-titanium', 'ds-pompeii-red', 'ds-janes-grey'],
  },
  {
    name: 'Shadows and Darks',
    description: 'Blacks, near-blacks and shadow colours that separate as they dry.',
    coverPaintIds: ['ds-lunar-blue', 'ds-moonglow', 'ds-indigo'],
  },
  {
    name: 'Shimmer',
    description: 'Iridescent and pearlescent paints that change with the light.',
    coverPaintIds: ['generic-iridescent-gold', 'generic-pearl-rose', 'generic-iridescent-peacock'],
  },
];
