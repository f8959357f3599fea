import { replaceEqualDeep } from '@tanstack/react-query';

function isRecordList(value: unknown): value is { id: string }[] {
  return Array.isArray(value) && typeof value[0]?.id === 'string';
}

/**
 * A `structuralSharing` function that pairs list items by id, where the default pairs them by
 * index. An unchanged record keeps its identity when another is inserted or deleted before it.
 */
export function shareRecordsById(previous: unknown, next: unknown): unknown {
  if (!isRecordList(previous) || !isRecordList(next)) return replaceEqualDeep(previous, next);

  const previousById = new Map(previous.map((record) => [record.id, record]));
  const shared = next.map((record) => replaceEqualDeep(previousById.get(record.id), record));
  const isUnchanged =
    shared.length === previous.length &&
    shared.every((record, index) => record === previous[index]);
  return isUnchanged ? previous : shared;
}
