import { COLLECTIONS } from '@/domain/catalog/collections';
import { HUE_FAMILIES, type HueFamily } from '@/domain/catalog/hue-family';
import type { PaintFilter } from '@/domain/catalog/paint-filters';
import { TRANSPARENCY_TEXTS } from '@/domain/catalog/paint-properties';
import { TRANSPARENCIES } from '@/domain/paint';

export interface FilterOption extends PaintFilter {
  title: string;
  /** The color of the dot beside the title. */
  hex?: string;
}

export const HUE_FAMILY_STYLES: Record<HueFamily, { title: string; hex: string }> = {
  yellow: { title: 'Yellows', hex: '#F5CF1B' },
  orange: { title: 'Oranges', hex: '#F27A21' },
  red: { title: 'Reds', hex: '#CB2E28' },
  pink: { title: 'Pinks', hex: '#D9508A' },
  violet: { title: 'Violets', hex: '#7B4BA3' },
  blue: { title: 'Blues', hex: '#2F62C8' },
  turquoise: { title: 'Turquoises', hex: '#1FA3A3' },
  green: { title: 'Greens', hex: '#4C8C3A' },
  earth: { title: 'Earths', hex: '#9A5B34' },
  neutral: { title: 'Neutrals', hex: '#6E6E70' },
};

export const HUE_FAMILY_OPTIONS = HUE_FAMILIES.map((value): FilterOption => ({
  key: 'hueFamily',
  value,
  ...HUE_FAMILY_STYLES[value],
}));

/** Every filter but the pigment code, whose options depend on the paints. */
export const FILTER_GROUPS: readonly { title: string; options: readonly FilterOption[] }[] = [
  { title: 'Hue family', options: HUE_FAMILY_OPTIONS },
  {
    title: 'Transparency',
    options: TRANSPARENCIES.map((value) => ({
      key: 'transparency',
      value,
      title: TRANSPARENCY_TEXTS[value].value,
    })),
  },
  {
    title: 'Staining',
    options: [
      { key: 'staining', value: 'low', title: 'Low staining' },
      { key: 'staining', value: 'medium', title: 'Medium staining' },
      { key: 'staining', value: 'high', title: 'High staining' },
    ],
  },
  {
    title: 'Specialist type',
    options: [
      { key: 'specialistType', value: 'granulating', title: 'Granulating' },
      { key: 'specialistType', value: 'iridescent', title: 'Iridescent' },
      { key: 'specialistType', value: 'pearlescent', title: 'Pearlescent' },
    ],
  },
  {
    title: 'Collection',
    options: COLLECTIONS.map(({ name }) => ({ key: 'collection', value: name, title: name })),
  },
];

/** A pigment filter's title is its code. */
export function getFilterOption(filter: PaintFilter): FilterOption {
  const option = FILTER_GROUPS.flatMap(({ options }) => options).find(
    ({ key, value }) => key === filter.key && value === filter.value,
  );
  return option ?? { ...filter, title: filter.value };
}
