import { convertPackedRgbToLab, type Lab } from '../../color/lab';
import type { PackedRgb } from '../../color/srgb';
import type { Task } from '../../task';
import { createChromaticRegion, type ChromaticRegion } from './delta-e-bounds';

/** The grid covers the sRGB gamut: L from 0 to 100, a from −87 to 99 and b from −108 to 95. */
const MIN_A = -88;
const MIN_B = -109;
const COLUMN_WIDTH = 3.25;
const A_BIN_COUNT = 58;
const B_BIN_COUNT = 63;
const COLUMN_COUNT = A_BIN_COUNT * B_BIN_COUNT;
export const LAYER_HEIGHT = 2;
const LAYER_COUNT = 51;

/** The smallest power of two that spans the a and b bins. */
const ROOT_BIN_SPAN = 64;
/** Subtrees up to this span are built in one step of a task. */
const STEP_BIN_SPAN = 8;
const COLORS_PER_STEP = 2000;

export const END_OF_LIST = -1;

/** A square of the a–b plane, with the range of layers in which it holds colors. */
export interface GridNode {
  region: ChromaticRegion;
  minLayer: number;
  maxLayer: number;
  /** The quadrants that hold colors. A column has none. */
  children: GridNode[];
  /** For a column, the cell at layer 0. Its other layers follow in order. */
  firstCell: number;
}

/** Packed colors, and the cell of each. */
export interface GridEntries {
  colors: Int32Array;
  cells: Int32Array;
}

/**
 * A spatial index of colors in Lab. The a–b plane is divided into columns, each column into cells
 * by lightness layer, and a quadtree groups the columns. Each cell has a linked list of its colors.
 */
export interface ColorGrid extends GridEntries {
  /** `colors` is a sequence of groups of this size. A search finds one color per group. */
  groupSize: number;
  firstColorByCell: Int32Array;
  nextColorByColor: Int32Array;
  root: GridNode | null;
}

interface LayerRanges {
  minLayerByColumn: Int8Array;
  maxLayerByColumn: Int8Array;
}

const scratchLab: Lab = [0, 0, 0];

function computeCell(color: PackedRgb): number {
  const lab = convertPackedRgbToLab(color, scratchLab);
  const aBin = ((lab[1] - MIN_A) / COLUMN_WIDTH) | 0;
  const bBin = ((lab[2] - MIN_B) / COLUMN_WIDTH) | 0;
  return (aBin * B_BIN_COUNT + bBin) * LAYER_COUNT + ((lab[0] / LAYER_HEIGHT) | 0);
}

export function createGridEntries(colorCount: number): GridEntries {
  return { colors: new Int32Array(colorCount), cells: new Int32Array(colorCount) };
}

export function setGridEntries(entries: GridEntries, colors: Int32Array, offset: number): void {
  const { cells } = entries;
  entries.colors.set(colors, offset);
  for (let index = 0, count = colors.length; index < count; index++) {
    cells[offset + index] = computeCell(colors[index]);
  }
}

function linkColors(
  { cells, firstColorByCell, nextColorByColor }: ColorGrid,
  { minLayerByColumn, maxLayerByColumn }: LayerRanges,
  start: number,
  end: number,
): void {
  for (let colorIndex = start; colorIndex < end; colorIndex++) {
    const cell = cells[colorIndex];
    const nextColor = firstColorByCell[cell];
    nextColorByColor[colorIndex] = nextColor;
    firstColorByCell[cell] = colorIndex;
    if (nextColor === END_OF_LIST) {
      const column = (cell / LAYER_COUNT) | 0;
      const layer = cell - column * LAYER_COUNT;
      if (layer < minLayerByColumn[column]) minLayerByColumn[column] = layer;
      if (layer > maxLayerByColumn[column]) maxLayerByColumn[column] = layer;
    }
  }
}

function createColumn(ranges: LayerRanges, aBin: number, bBin: number): GridNode | null {
  const column = aBin * B_BIN_COUNT + bBin;
  const minLayer = ranges.minLayerByColumn[column];
  const maxLayer = ranges.maxLayerByColumn[column];
  if (minLayer > maxLayer) return null;
  const minA = MIN_A + aBin * COLUMN_WIDTH;
  const minB = MIN_B + bBin * COLUMN_WIDTH;
  const region = createChromaticRegion(minA, minA + COLUMN_WIDTH, minB, minB + COLUMN_WIDTH);
  return { region, minLayer, maxLayer, children: [], firstCell: column * LAYER_COUNT };
}

function createParent(quadrants: (GridNode | null)[]): GridNode | null {
  const children = quadrants.filter((quadrant) => quadrant !== null);
  if (children.length <= 1) return children[0] ?? null;
  let { minA, maxA, minB, maxB } = children[0].region;
  let { minLayer, maxLayer } = children[0];
  for (const child of children) {
    minA = Math.min(minA, child.region.minA);
    maxA = Math.max(maxA, child.region.maxA);
    minB = Math.min(minB, child.region.minB);
    maxB = Math.max(maxB, child.region.maxB);
    minLayer = Math.min(minLayer, child.minLayer);
    maxLayer = Math.max(maxLayer, child.maxLayer);
  }
  const region = createChromaticRegion(minA, maxA, minB, maxB);
  return { region, minLayer, maxLayer, children, firstCell: 0 };
}

/** Builds the quadtree over the `span` × `span` columns from `aBin` and `bBin`. */
function* buildSubtree(
  ranges: LayerRanges,
  aBin: number,
  bBin: number,
  span: number,
): Task<GridNode | null> {
  if (aBin >= A_BIN_COUNT || bBin >= B_BIN_COUNT) return null;
  if (span === 1) return createColumn(ranges, aBin, bBin);
  if (span === STEP_BIN_SPAN) yield 1;
  const half = span / 2;
  return createParent([
    yield* buildSubtree(ranges, aBin, bBin, half),
    yield* buildSubtree(ranges, aBin + half, bBin, half),
    yield* buildSubtree(ranges, aBin, bBin + half, half),
    yield* buildSubtree(ranges, aBin + half, bBin + half, half),
  ]);
}

export function* buildColorGrid(
  { colors, cells }: GridEntries,
  groupSize: number,
): Task<ColorGrid> {
  const grid: ColorGrid = {
    colors,
    cells,
    groupSize,
    firstColorByCell: new Int32Array(COLUMN_COUNT * LAYER_COUNT).fill(END_OF_LIST),
    nextColorByColor: new Int32Array(colors.length),
    root: null,
  };
  const ranges: LayerRanges = {
    minLayerByColumn: new Int8Array(COLUMN_COUNT).fill(LAYER_COUNT),
    maxLayerByColumn: new Int8Array(COLUMN_COUNT).fill(-1),
  };
  for (let start = 0; start < colors.length; start += COLORS_PER_STEP) {
    yield start / colors.length;
    linkColors(grid, ranges, start, Math.min(start + COLORS_PER_STEP, colors.length));
  }
  grid.root = yield* buildSubtree(ranges, 0, 0, ROOT_BIN_SPAN);
  return grid;
}
