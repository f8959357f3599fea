import { computeDeltaE2000 } from '../../color/delta-e-2000';
import { convertPackedRgbToLab, type Lab } from '../../color/lab';

export interface ColorMatch {
  colorIndex: number;
  deltaE: number;
}

/** Returns the color nearest `targetLab` by testing each of `colors`, which must not be empty. */
export function findNearestInList(colors: Int32Array, targetLab: Lab): ColorMatch {
  const lab: Lab = [0, 0, 0];
  let nearest: ColorMatch = { colorIndex: 0, deltaE: Infinity };
  for (let colorIndex = 0; colorIndex < colors.length; colorIndex++) {
    const deltaE = computeDeltaE2000(convertPackedRgbToLab(colors[colorIndex], lab), targetLab);
    if (deltaE < nearest.deltaE) nearest = { colorIndex, deltaE };
  }
  return nearest;
}

export interface RankingLimits {
  /** The number of groups to keep. Defaults to all. */
  maxCount?: number;
  /** Colors farther than this are ignored. */
  maxDeltaE?: number;
  /** Any color within `maxDeltaE` will do for its group, so the search need not find the nearest. */
  acceptsFirstMatch?: boolean;
}

/** Keeps the best match of each group, for the `maxCount` groups with the best matches. */
export class ColorRanking {
  /** No color farther than this can enter the ranking. Falls as better matches arrive. */
  maxDeltaE: number;
  /** The ΔE of each group's best match so far. */
  readonly deltaEByGroup: Float64Array;
  readonly acceptsFirstMatch: boolean;
  private readonly colorIndexByGroup: Int32Array;
  private readonly maxCount: number;
  /** Sorted, best first, whenever it has `maxCount` entries. */
  private readonly groups: number[] = [];

  constructor(groupCount: number, limits: RankingLimits) {
    this.deltaEByGroup = new Float64Array(groupCount).fill(Infinity);
    this.colorIndexByGroup = new Int32Array(groupCount);
    this.maxCount = limits.maxCount ?? Infinity;
    this.maxDeltaE = limits.maxDeltaE ?? Infinity;
    this.acceptsFirstMatch = limits.acceptsFirstMatch ?? false;
  }

  /** True when no further match is needed. */
  isComplete(): boolean {
    const matchCount = this.groups.length;
    return (
      this.acceptsFirstMatch &&
      (matchCount === this.maxCount || matchCount === this.deltaEByGroup.length)
    );
  }

  addMatch(group: number, colorIndex: number, deltaE: number): void {
    const { groups, deltaEByGroup, colorIndexByGroup, maxCount } = this;
    const previousDeltaE = deltaEByGroup[group];
    if (deltaE > this.maxDeltaE || deltaE > previousDeltaE) return;
    if (deltaE === previousDeltaE && colorIndex > colorIndexByGroup[group]) return;
    deltaEByGroup[group] = deltaE;
    colorIndexByGroup[group] = colorIndex;

    if (previousDeltaE === Infinity) groups.push(group);
    if (groups.length < maxCount) return;
    this.sortGroups();
    for (const droppedGroup of groups.splice(maxCount)) deltaEByGroup[droppedGroup] = Infinity;
    this.maxDeltaE = deltaEByGroup[groups[maxCount - 1]];
  }

  /** Returns the matches, best first. */
  listMatches(): ColorMatch[] {
    this.sortGroups();
    return this.groups.map((group) => ({
      colorIndex: this.colorIndexByGroup[group],
      deltaE: this.deltaEByGroup[group],
    }));
  }

  /** The lower group wins a tie, so the order of a search never affects its result. */
  private sortGroups(): void {
    const { deltaEByGroup } = this;
    this.groups.sort(
      (first, second) => deltaEByGroup[first] - deltaEByGroup[second] || first - second,
    );
  }
}
