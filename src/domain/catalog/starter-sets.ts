export interface StarterSet {
  id: string;
  name: string;
  description: string;
  /** Catalog paint ids, in the order that the new palette shows them. */
  paintIds: readonly string[];
}

export const STARTER_SETS: readonly StarterSet[] = [
  {
    id: 'split-primary',
    name: 'Split primary',
    description: 'A warm and a cool of each primary: six paints that mix almost anything.',
    paintIds: [
      'ds-hansa-yellow-light',
      'ds-new-gamboge',
      'ds-pyrrol-scarlet',
      'ds-quinacridone-rose',
      'ds-french-ultramarine',
      'ds-phthalo-blue-green-shade',
    ],
  },
  {
    id: 'classic-12',
    name: 'Classic 12',
    description: 'The primaries, greens and earths of a traditional half-pan box.',
    paintIds: [
      'ds-hansa-yellow-light',
      'ds-new-gamboge',
      'ds-pyrrol-scarlet',
      'ds-permanent-alizarin-crimson',
      'ds-french-ultramarine',
      'ds-prussian-blue',
      'ds-cerulean-blue',
      'ds-viridian',
      'ds-sap-green',
      'ds-yellow-ochre',
      'ds-burnt-sienna',
      'ds-paynes-gray',
    ],
  },
  {
    id: 'landscape',
    name: 'Landscape',
    description: 'Three sky blues, natural greens and the earths beneath them.',
    paintIds: [
      'ds-hansa-yellow-medium',
      'ds-quinacridone-gold',
      'ds-permanent-alizarin-crimson',
      'ds-french-ultramarine',
      'ds-cobalt-blue',
      'ds-cerulean-blue-chromium',
      'ds-sap-green',
      'ds-perylene-green',
      'ds-raw-sienna',
      'ds-burnt-sienna',
    ],
  },
  {
    id: 'botanical',
    name: 'Botanical',
    description: 'Clear, glazing colours for petals and leaves.',
    paintIds: [
      'ds-lemon-yellow',
      'ds-new-gamboge',
      'ds-anthraquinoid-scarlet',
      'ds-quinacridone-rose',
      'ds-quinacridone-magenta',
      'ds-perylene-violet',
      'ds-carbazole-violet',
      'ds-french-ultramarine',
      'ds-phthalo-blue-green-shade',
      'ds-sap-green',
    ],
  },
  {
    id: 'portrait',
    name: 'Portrait',
    description: 'Warm reds and earths for every skin tone, with blues to cool the shadows.',
    paintIds: [
      'ds-naples-yellow',
      'ds-yellow-ochre',
      'ds-organic-vermilion',
      'ds-quinacridone-rose',
      'ds-perylene-maroon',
      'ds-french-ultramarine',
      'ds-cerulean-blue',
      'ds-burnt-sienna',
      'ds-burnt-umber',
    ],
  },
  {
    id: 'urban-sketching',
    name: 'Urban sketching',
    description: 'A pocket box for brick, stone, sky and quick shadows.',
    paintIds: [
      'ds-hansa-yellow-medium',
      'ds-pyrrol-red',
      'ds-french-ultramarine',
      'ds-cerulean-blue-chromium',
      'ds-undersea-green',
      'ds-buff-titanium',
      'ds-monte-amiata-natural-sienna',
      'ds-transparent-red-oxide',
      'ds-janes-grey',
    ],
  },
];
