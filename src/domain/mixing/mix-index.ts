import type { Paint } from '../paint';
import { mapInSteps, runTask, scaleProgress, type Task, type TaskOptions } from '../task';
import type { MixablePaint, MixingModel } from './mixing-model';
import {
  buildColorGrid,
  createGridEntries,
  setGridEntries,
  type ColorGrid,
  type GridEntries,
} from './search/color-grid';
import {
  computePairColors,
  computeSinglePaintColors,
  SETTING_COUNT,
  WATER_COUNT,
  type PaintPair,
} from './search/pair-colors';
import { spectralModel } from './spectral-model';

/** The predicted color of every setting of every pair of `paints`, arranged for searching. */
export interface MixIndex {
  readonly paints: readonly Paint[];
  readonly model: MixingModel;
  /** In palette order, with the earlier paint as paint A. */
  readonly pairs: readonly PaintPair[];
  /** Has one group of colors for each of `pairs`. */
  readonly grid: ColorGrid;
  /** The packed color of each paint alone, at each water step. */
  readonly singlePaintColors: Int32Array;
}

export interface MixTaskOptions extends TaskOptions {
  /** Defaults to the spectral model. */
  model?: MixingModel;
}

interface MixIndexOptions extends MixTaskOptions {
  /** Pairs that this index holds for the same model are copied instead of mixed. */
  previousIndex?: MixIndex;
}

/** The share of a cold build's time that mixing takes. Building the grid takes the rest. */
const MIXING_PROGRESS = 0.9;

/** Returns the position in `MixIndex.pairs` of the paints at two indexes, in either order. */
export function getPairIndex(paintCount: number, indexA: number, indexB: number): number {
  if (indexA > indexB) return getPairIndex(paintCount, indexB, indexA);
  return (indexA * (2 * paintCount - indexA - 1)) / 2 + indexB - indexA - 1;
}

/** Paints with equal keys mix alike. */
function getMixingKey(paint: MixablePaint): string {
  const { hex, pigments, transparency, staining, granulating, specialType } = paint;
  const fields: MixablePaint = { hex, pigments, transparency, staining, granulating, specialType };
  return JSON.stringify(fields);
}

/** Copies the settings of the paints at `indexA` and `indexB` of `source`, in either order. */
function copyPair(
  source: MixIndex,
  indexA: number,
  indexB: number,
  output: GridEntries,
  offset: number,
): void {
  const isSwapped = indexA > indexB;
  const pairIndex = getPairIndex(source.paints.length, indexA, indexB);
  // Swapping the paints reverses the order of the ratios.
  const runLength = isSwapped ? WATER_COUNT : SETTING_COUNT;
  for (let runStart = 0; runStart < SETTING_COUNT; runStart += runLength) {
    const start = (pairIndex + 1) * SETTING_COUNT - runStart - runLength;
    output.colors.set(source.grid.colors.subarray(start, start + runLength), offset + runStart);
    output.cells.set(source.grid.cells.subarray(start, start + runLength), offset + runStart);
  }
}

/** `buildMixIndex` as a part of another task. */
export function* buildMixIndexInSteps(
  paints: readonly Paint[],
  model: MixingModel,
  previousIndex?: MixIndex,
): Task<MixIndex> {
  const source = previousIndex?.model === model ? previousIndex : undefined;
  const sourceKeys = source?.paints.map(getMixingKey) ?? [];
  const sourceIndexes = paints.map((paint) => sourceKeys.indexOf(getMixingKey(paint)));

  const singlePaintColors = new Int32Array(paints.length * WATER_COUNT);
  const washes = mapInSteps(paints, (paint) => computeSinglePaintColors(paint, model));
  (yield* scaleProgress(washes, 0, 0)).forEach((colors, index) => {
    singlePaintColors.set(colors, index * WATER_COUNT);
  });

  const pairCount = (paints.length * (paints.length - 1)) / 2;
  const pairs: PaintPair[] = [];
  const entries = createGridEntries(pairCount * SETTING_COUNT);
  for (let indexA = 0; indexA < paints.length; indexA++) {
    for (let indexB = indexA + 1; indexB < paints.length; indexB++) {
      const pair = { paintA: paints[indexA], paintB: paints[indexB] };
      const offset = pairs.length * SETTING_COUNT;
      const sourceA = sourceIndexes[indexA];
      const sourceB = sourceIndexes[indexB];
      if (source && sourceA !== -1 && sourceB !== -1 && sourceA !== sourceB) {
        copyPair(source, sourceA, sourceB, entries, offset);
      } else {
        setGridEntries(entries, computePairColors(pair, model), offset);
      }
      pairs.push(pair);
      yield (MIXING_PROGRESS * pairs.length) / pairCount;
    }
  }

  const grid = yield* scaleProgress(buildColorGrid(entries, SETTING_COUNT), MIXING_PROGRESS, 1);
  return { paints: [...paints], model, pairs, grid, singlePaintColors };
}

export function buildMixIndex(
  paints: readonly Paint[],
  options: MixIndexOptions = {},
): Promise<MixIndex> {
  const { model = spectralModel, previousIndex } = options;
  return runTask(buildMixIndexInSteps(paints, model, previousIndex), options);
}
