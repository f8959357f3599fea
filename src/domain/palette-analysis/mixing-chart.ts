import { convertHexToLch } from '../color/lab';
import { convertPackedRgbToHex } from '../color/srgb';
import { RATIO_STEPS, WATER_STEPS } from '../mixing/mix-settings';
import type { MixingModel } from '../mixing/mixing-model';
import { predictMix } from '../mixing/predict-mix';
import { computePairColors, WATER_COUNT } from '../mixing/search/pair-colors';
import type { Paint } from '../paint';

const CHART_RATIO = 50;
const STRONG_MIX_WATER = 10;
const PALE_WASH_WATER = 60;

/** Neutrality is judged at one water, because every very dark or very pale mix has low chroma. */
const NEUTRALITY_WATER = 40;
const MAX_GRAY_CHROMA = 8;

export interface ChartCell {
  paintA: Paint;
  paintB: Paint;
  ratioA: number;
  water: number;
  hex: string;
}

interface PairGrid {
  /** `rows[i][j]` is the mix at `RATIO_STEPS[i]` and `WATER_STEPS[j]`. */
  rows: ChartCell[][];
  /** The cell of `rows` that is nearest gray, or null if the pair makes no gray. */
  mostNeutralCell: ChartCell | null;
}

/**
 * Returns one row of the chart: pale washes left of the diagonal, the row's paint at full strength
 * on it, and strong mixes right of it. Paint A is the row's paint.
 */
export function computeChartRow(
  paints: readonly Paint[],
  rowIndex: number,
  model: MixingModel,
): ChartCell[] {
  const paintA = paints[rowIndex];
  return paints.map((paintB, columnIndex) => {
    if (columnIndex === rowIndex) return { paintA, paintB, ratioA: 100, water: 0, hex: paintA.hex };
    const water = columnIndex > rowIndex ? STRONG_MIX_WATER : PALE_WASH_WATER;
    const mix = { paintA, paintB, ratioA: CHART_RATIO, water };
    return { ...mix, hex: predictMix(mix, model) };
  });
}

function findMostNeutralCell(rows: ChartCell[][]): ChartCell | null {
  const cells = rows.map((row) => row[WATER_STEPS.indexOf(NEUTRALITY_WATER)]);
  const chromas = cells.map((cell) => convertHexToLch(cell.hex).chroma);
  const minChroma = Math.min(...chromas);
  return minChroma <= MAX_GRAY_CHROMA ? cells[chromas.indexOf(minChroma)] : null;
}

export function computePairGrid(paintA: Paint, paintB: Paint, model: MixingModel): PairGrid {
  const colors = computePairColors({ paintA, paintB }, model);
  const rows = RATIO_STEPS.map((ratioA, ratioIndex) =>
    WATER_STEPS.map((water, waterIndex) => {
      const hex = convertPackedRgbToHex(colors[ratioIndex * WATER_COUNT + waterIndex]);
      return { paintA, paintB, ratioA, water, hex };
    }),
  );
  return { rows, mostNeutralCell: findMostNeutralCell(rows) };
}
