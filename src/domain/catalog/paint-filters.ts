import type { Paint } from '../paint';
import { listPaintEffects } from '../paint-effects';
import { getHueFamily } from './hue-family';
import { getBasePigmentCode } from './pigment-names';

export type FilterKey =
  'collection' | 'hueFamily' | 'pigment' | 'transparency' | 'staining' | 'specialistType';

/** One selected option of one filter, such as the hue family "blue". */
export interface PaintFilter {
  key: FilterKey;
  value: string;
}

const PAINT_VALUE_GETTERS: Record<FilterKey, (paint: Paint) => (string | null)[]> = {
  collection: (paint) => [paint.collection],
  hueFamily: (paint) => [getHueFamily(paint)],
  pigment: (paint) => paint.pigments.map(getBasePigmentCode),
  transparency: (paint) => [paint.transparency],
  staining: (paint) => [paint.staining],
  specialistType: (paint) => listPaintEffects([paint]),
};

/** Keeps the paints that match at least one selected value of every key in `filters`. */
export function filterPaints(paints: readonly Paint[], filters: readonly PaintFilter[]): Paint[] {
  const activeKeys = [...new Set(filters.map(({ key }) => key))];
  return paints.filter((paint) =>
    activeKeys.every((key) =>
      PAINT_VALUE_GETTERS[key](paint).some(
        (value) => value !== null && hasFilter(filters, { key, value }),
      ),
    ),
  );
}

export function hasFilter(filters: readonly PaintFilter[], { key, value }: PaintFilter): boolean {
  return filters.some((filter) => filter.key === key && filter.value === value);
}

export function toggleFilter(filters: readonly PaintFilter[], toggled: PaintFilter): PaintFilter[] {
  return hasFilter(filters, toggled)
    ? filters.filter(({ key, value }) => key !== toggled.key || value !== toggled.value)
    : [...filters, toggled];
}

/** Lists the base pigment codes that occur in `paints`, the most used first. */
export function listPigmentCodesByUse(paints: readonly Paint[]): string[] {
  const paintCounts = new Map<string, number>();
  for (const code of paints.flatMap((paint) => paint.pigments.map(getBasePigmentCode))) {
    paintCounts.set(code, (paintCounts.get(code) ?? 0) + 1);
  }
  return [...paintCounts].sort((left, right) => right[1] - left[1]).map(([code]) => code);
}
