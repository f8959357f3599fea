import type { RecordCounts } from '@/domain/backup/backup-summary';

/** In display order. */
export const RECORD_LABELS: { kind: keyof RecordCounts; title: string; noun: string }[] = [
  { kind: 'palettes', title: 'Palettes', noun: 'palette' },
  { kind: 'customPaints', title: 'Custom paints', noun: 'custom paint' },
  { kind: 'recipes', title: 'Recipes', noun: 'recipe' },
  { kind: 'photos', title: 'Photos', noun: 'photo' },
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
    ({ kind, noun }) => `${formatNumber(counts[kind])} ${noun}${counts[kind] === 1 ? '' : 's'}`,
  );
  const lastPhrase = phrases.pop() ?? 'nothing new';
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}
