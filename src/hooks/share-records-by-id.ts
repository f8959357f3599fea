import { replaceEqualDeep } from '@tanstack/react-query';

type StoredRecord = Record<string, unknown> & { id: string };

function isRecord(value: unknown): value is StoredRecord {
  return typeof value === 'object' && value !== null && 'id' in value;
}

function isRecordList(value: unknown): value is StoredRecord[] {
  return Array.isArray(value) && isRecord(value[0]);
}

function shareList(previous: StoredRecord[], next: StoredRecord[]): unknown[] {
  const previousById = new Map(previous.map((record) => [record.id, record]));
  const shared = next.map((record) => shareRecordsById(previousById.get(record.id), record));
  const isUnchanged =
    shared.length === previous.length &&
    shared.every((record, index) => record === previous[index]);
  return isUnchanged ? previous : shared;
}

function shareRecord(previous: StoredRecord, next: StoredRecord): unknown {
  if (replaceEqualDeep(previous, next) === previous) return previous;
  return Object.fromEntries(
    Object.entries(next).map(([name, value]) => [name, shareRecordsById(previous[name], value)]),
  );
}

/**
 * A `structuralSharing` function that pairs list items by id, where the default pairs them by
 * index. An unchanged record keeps its identity when it moves, also in a list inside a record.
 */
export function shareRecordsById(previous: unknown, next: unknown): unknown {
  if (isRecordList(previous) && isRecordList(next)) return shareList(previous, next);
  if (isRecord(previous) && isRecord(next)) return shareRecord(previous, next);
  return replaceEqualDeep(previous, next);
}
