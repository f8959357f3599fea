import { createNameKey, createUniqueName, isUniqueNameOf } from '../text';

const COPY_LABEL = 'restored';

interface MergeRules<Item> {
  /** Returns true if the phone's `stored` record already holds what `incoming` holds. */
  isEquivalent(stored: Item, incoming: Item): boolean;
  /** Returns the record to add for `incoming` under `id`. `isCopy` means its own id was taken. */
  createAddition(incoming: Item, id: string, isCopy: boolean): Item;
}

export interface MergeResult<Item> {
  additions: Item[];
  /** For each incoming id, the stored or added record that stands for it. */
  recordsByIncomingId: Map<string, Item>;
}

/** Returns the UUID after `id`, counting in its last 32 bits. */
function getNextId(id: string): string {
  const counter = (parseInt(id.slice(-8), 16) + 1) % 2 ** 32;
  return id.slice(0, -8) + counter.toString(16).padStart(8, '0');
}

/**
 * Decides which `incoming` records to add beside the `stored` ones. A record whose id is taken by
 * different content moves on to the next id, as in linear probing. A second restore probes the same
 * ids and finds the first one's copy, so it adds nothing.
 */
export function mergeRecords<Item extends { id: string }>(
  stored: readonly Item[],
  incoming: readonly Item[],
  rules: MergeRules<Item>,
): MergeResult<Item> {
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const claimedIds = new Set<string>();
  const result: MergeResult<Item> = { additions: [], recordsByIncomingId: new Map() };

  function isIdAvailable(id: string, record: Item): boolean {
    const storedRecord = storedById.get(id);
    return !claimedIds.has(id) && (!storedRecord || rules.isEquivalent(storedRecord, record));
  }

  // Records that can keep their ids claim them first, so that a copy never displaces one.
  const keptIds = new Set(
    incoming.filter((record) => isIdAvailable(record.id, record)).map((record) => record.id),
  );
  for (const id of keptIds) claimedIds.add(id);

  for (const record of incoming) {
    let { id } = record;
    if (!keptIds.has(id)) {
      while (!isIdAvailable(id, record)) id = getNextId(id);
      claimedIds.add(id);
    }
    const storedRecord = storedById.get(id);
    const merged = storedRecord ?? rules.createAddition(record, id, id !== record.id);
    if (!storedRecord) result.additions.push(merged);
    result.recordsByIncomingId.set(record.id, merged);
  }
  return result;
}

/** Returns true if `storedName` is `name`, or a name that a restore gives to its copy. */
export function isRestoredName(storedName: string, name: string, maxLength: number): boolean {
  return storedName === name || isUniqueNameOf(storedName, name, COPY_LABEL, maxLength);
}

/** Returns a function that gives a name back, as "name (restored)" if it is a copy or in use. */
export function createNameAllocator(
  stored: readonly { name: string }[],
  maxLength: number,
): (name: string, isCopy: boolean) => string {
  const usedKeys = new Set(stored.map((record) => createNameKey(record.name)));
  return (name, isCopy) => {
    const needsLabel = isCopy || usedKeys.has(createNameKey(name));
    const allocated = needsLabel ? createUniqueName(name, COPY_LABEL, maxLength, usedKeys) : name;
    usedKeys.add(createNameKey(allocated));
    return allocated;
  };
}
