import type { RecordCounts } from '@/domain/backup/backup-summary';

/** In display order. */
export const RECORD_LABELS: { kind: keyof RecordCounts; title: string; singularTitle: string }[] = [
  { kind: 'palettes', title: 'Palettes', singularTitle: 'Palette' },
  { kind: 'customPaints', title: 'Custom paints', singularTitle: 'Custom paint' },
  { kind: 'recipes', title: 'Recipes', singularTitle: 'Recipe' },
  { kind: 'photos', title: 'Photos', singularTitle: 'Photo' },
];

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

export function hasRecords(counts: RecordCounts): boolean {
  return RECORD_LABELS.some(({ kind }) => counts[kind] > 0);
}

/** Returns a list such as "2 palettes, 1 recipe and 3 photos". */
export function describeRecordCounts(counts: RecordCounts): string {
  const phrases = RECORD_LABELS.filter(({ kind }) => counts[kind] > 0).map(
    ({ kind, title, singularTitle }) =>
      `${formatNumber(counts[kind])} ${(counts[kind] === 1 ? singularTitle : title).toLowerCase()}`,
  );
  const lastPhrase = phrases.pop() ?? 'nothing new';
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}
