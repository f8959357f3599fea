import { COMPARATIVES, listColorDifferences, sortBySize } from './color-difference';

/** The second difference is named when it is at least this fraction of the first. */
const MIN_SECOND_DIFFERENCE_RATIO = 0.6;

/** Says how the target lies beyond the palette's best mix, `nearestHex`. */
export function explainDifficulty(targetHex: string, nearestHex: string): string {
  const [first, second] = sortBySize(listColorDifferences(targetHex, nearestHex));
  const differences =
    second.size >= first.size * MIN_SECOND_DIFFERENCE_RATIO ? [first, second] : [first];
  const comparison = differences.map(({ quality }) => COMPARATIVES[quality]).join(' and ');
  return `It is ${comparison} than these paints reach.`;
}
