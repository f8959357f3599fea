import { mapWithTasks, type Task } from '../task';
import { computeSubsetCost, type LossTable } from './loss-table';

interface Subset {
  paintIndexes: number[];
  cost: number;
}

/** Returns `paintIndexes` and the one other paint that gives the lowest cost. */
function addBestPaint(table: LossTable, paintIndexes: number[]): Subset {
  let best: Subset = { paintIndexes, cost: Infinity };
  for (let paintIndex = 0; paintIndex < table.paintCount; paintIndex++) {
    if (paintIndexes.includes(paintIndex)) continue;
    const extended = paintIndexes.concat(paintIndex);
    const cost = computeSubsetCost(table, extended);
    if (cost < best.cost) best = { paintIndexes: extended, cost };
  }
  return best;
}

/** Grows `startIndexes` greedily to `size`, then swaps one paint at a time while the cost falls. */
function* optimizeSubset(table: LossTable, startIndexes: number[], size: number): Task<Subset> {
  let subset = { paintIndexes: startIndexes, cost: computeSubsetCost(table, startIndexes) };
  while (subset.paintIndexes.length < size) {
    subset = addBestPaint(table, subset.paintIndexes);
    yield 0;
  }
  let previous: Subset;
  do {
    previous = subset;
    for (const removedIndex of previous.paintIndexes) {
      const keptIndexes = subset.paintIndexes.filter((paintIndex) => paintIndex !== removedIndex);
      const swapped = addBestPaint(table, keptIndexes);
      if (swapped.cost < subset.cost) subset = swapped;
      yield 0;
    }
  } while (subset !== previous);
  return subset;
}

/** Optimizes from each of `starts`, since swaps alone can stop at a local minimum. */
export function* findBestSubset(
  table: LossTable,
  starts: number[][],
  size: number,
): Task<number[]> {
  const subsets = yield* mapWithTasks(starts, (start) => optimizeSubset(table, start, size));
  return subsets.reduce((best, next) => (next.cost < best.cost ? next : best)).paintIndexes;
}
