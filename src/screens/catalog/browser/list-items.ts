import { getHueFamily } from '@/domain/catalog/hue-family';
import type { Paint } from '@/domain/paint';
import { HUE_FAMILY_STYLES } from './filter-options';

export type ListItem =
  | { type: 'heading'; key: string; title: string; paintCount: number }
  | { type: 'paint'; key: string; paint: Paint };

const CUSTOM_SECTION_TITLE = 'Your custom paints';

function createPaintItem(paint: Paint): ListItem {
  return { type: 'paint', key: paint.id, paint };
}

/** Ranked results form one list. Others go under headings: custom paints, then each hue family. */
export function createListItems(paints: readonly Paint[], isRanked: boolean): ListItem[] {
  if (isRanked) return paints.map(createPaintItem);

  const sections = new Map<string, Paint[]>([[CUSTOM_SECTION_TITLE, []]]);
  for (const paint of paints) {
    const title = paint.isCustom
      ? CUSTOM_SECTION_TITLE
      : HUE_FAMILY_STYLES[getHueFamily(paint)].title;
    sections.set(title, [...(sections.get(title) ?? []), paint]);
  }
  return [...sections]
    .filter(([, sectionPaints]) => sectionPaints.length > 0)
    .flatMap(([title, sectionPaints]): ListItem[] => [
      { type: 'heading', key: title, title, paintCount: sectionPaints.length },
      ...sectionPaints.map(createPaintItem),
    ]);
}
