/** Returns up to `maxCount` of `items`, evenly spaced from the first. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((index * items.length) / count)],
  );
}
