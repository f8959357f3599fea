import { computeDeltaE2000 } from '../../color/delta-e-2000';
import { convertPackedRgbToLab, type Lab } from '../../color/lab';
import type { PackedRgb } from '../../color/srgb';
import type { Task } from '../../task';
import { END_OF_LIST, LAYER_HEIGHT, type ColorGrid, type GridNode } from './color-grid';
import { ColorRanking, type ColorMatch, type RankingLimits } from './color-ranking';
import {
  boundChromaticPart,
  boundLightnessPart,
  createSearchTarget,
  type SearchTarget,
} from './delta-e-bounds';

/** Subtracted from each bound, so that floating-point error cannot prune a tie. */
const ROUNDING_MARGIN = 1e-6;
/** Indexed by the low three bits of each channel, so that neighboring colors never collide. */
const CACHE_SIZE = 512;
const VISITS_PER_STEP = 8;

interface PendingNode {
  node: GridNode;
  chromaticBound: number;
  /** A lower bound on ΔE² for the node's colors. */
  bound: number;
}

interface Search {
  grid: ColorGrid;
  target: SearchTarget;
  ranking: ColorRanking;
  /** Sorted by descending bound, so the most promising node is last. */
  queue: PendingNode[];
  /** A direct-mapped cache of ΔE by color. Thousands of pale washes can round to a few colors. */
  cachedColors: Int32Array;
  cachedDeltaEs: Float64Array;
}

const scratchLab: Lab = [0, 0, 0];

function boundLayers(target: SearchTarget, minLayer: number, maxLayer: number): number {
  return boundLightnessPart(target, minLayer * LAYER_HEIGHT, (maxLayer + 1) * LAYER_HEIGHT);
}

function canEnterRanking({ maxDeltaE }: ColorRanking, bound: number): boolean {
  return bound <= maxDeltaE * maxDeltaE;
}

function enqueueNode({ target, ranking, queue }: Search, node: GridNode): void {
  const lightnessBound = boundLayers(target, node.minLayer, node.maxLayer) - ROUNDING_MARGIN;
  if (!canEnterRanking(ranking, lightnessBound)) return;
  const chromaticBound = boundChromaticPart(target, node.region) - ROUNDING_MARGIN;
  const bound = lightnessBound + chromaticBound;
  if (!canEnterRanking(ranking, bound)) return;

  let index = queue.length;
  for (; index > 0 && queue[index - 1].bound < bound; index--) queue[index] = queue[index - 1];
  queue[index] = { node, chromaticBound, bound };
}

function getDeltaE({ target, cachedColors, cachedDeltaEs }: Search, color: PackedRgb): number {
  const slot = ((color >> 10) & 0o700) | ((color >> 5) & 0o70) | (color & 0o7);
  if (cachedColors[slot] === color) return cachedDeltaEs[slot];
  const deltaE = computeDeltaE2000(convertPackedRgbToLab(color, scratchLab), target.lab);
  cachedColors[slot] = color;
  cachedDeltaEs[slot] = deltaE;
  return deltaE;
}

function scanCell(search: Search, firstColor: number, bound: number): void {
  const { grid, ranking } = search;
  const { colors, groupSize, nextColorByColor } = grid;
  const { deltaEByGroup, acceptsFirstMatch } = ranking;
  let colorIndex = firstColor;
  for (; colorIndex !== END_OF_LIST; colorIndex = nextColorByColor[colorIndex]) {
    const group = (colorIndex / groupSize) | 0;
    const groupDeltaE = deltaEByGroup[group];
    if (acceptsFirstMatch ? groupDeltaE < Infinity : bound > groupDeltaE * groupDeltaE) continue;
    const deltaE = getDeltaE(search, colors[colorIndex]);
    if (deltaE <= ranking.maxDeltaE) ranking.addMatch(group, colorIndex, deltaE);
  }
}

/** Scans a column from `firstLayer` in `direction`, which must lead away from the target. */
function scanLayers(
  search: Search,
  { node, chromaticBound }: PendingNode,
  firstLayer: number,
  direction: 1 | -1,
): void {
  for (
    let layer = firstLayer;
    layer >= node.minLayer && layer <= node.maxLayer;
    layer += direction
  ) {
    const firstColor = search.grid.firstColorByCell[node.firstCell + layer];
    if (firstColor === END_OF_LIST) continue;
    const bound = chromaticBound + boundLayers(search.target, layer, layer);
    if (!canEnterRanking(search.ranking, bound)) return;
    scanCell(search, firstColor, bound);
  }
}

/** Visits the most promising node. Returns false when no node can change the ranking. */
function visitNextNode(search: Search): boolean {
  if (search.ranking.isComplete()) return false;
  const pending = search.queue.pop();
  if (!pending || !canEnterRanking(search.ranking, pending.bound)) return false;
  const { children, minLayer, maxLayer } = pending.node;
  if (children.length > 0) {
    for (let index = 0; index < children.length; index++) enqueueNode(search, children[index]);
  } else {
    const targetLayer = Math.floor(search.target.lightness / LAYER_HEIGHT);
    const nearestLayer = Math.min(Math.max(targetLayer, minLayer), maxLayer);
    scanLayers(search, pending, nearestLayer, 1);
    scanLayers(search, pending, nearestLayer - 1, -1);
  }
  return true;
}

function startSearch(grid: ColorGrid, targetLab: Lab, limits: RankingLimits): Search {
  const ranking = new ColorRanking(grid.colors.length / grid.groupSize, limits);
  const search: Search = {
    grid,
    target: createSearchTarget(targetLab),
    ranking,
    queue: [],
    cachedColors: new Int32Array(CACHE_SIZE).fill(-1),
    cachedDeltaEs: new Float64Array(CACHE_SIZE),
  };
  if (grid.root) enqueueNode(search, grid.root);
  return search;
}

/**
 * Returns each group's nearest color, best first, within `limits`. The search is a best-first
 * branch and bound, and its result equals that of testing every color.
 */
export function searchColorGrid(
  grid: ColorGrid,
  targetLab: Lab,
  limits: RankingLimits,
): ColorMatch[] {
  const search = startSearch(grid, targetLab, limits);
  while (visitNextNode(search));
  return search.ranking.listMatches();
}

/** `searchColorGrid` as a task, for limits that admit much of the grid. */
export function* searchColorGridInSteps(
  grid: ColorGrid,
  targetLab: Lab,
  limits: RankingLimits,
): Task<ColorMatch[]> {
  const search = startSearch(grid, targetLab, limits);
  for (let visitCount = 1; visitNextNode(search); visitCount++) {
    if (visitCount % VISITS_PER_STEP === 0) yield 0;
  }
  return search.ranking.listMatches();
}
