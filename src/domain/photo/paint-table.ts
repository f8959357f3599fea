import { convertHexToRgb, convertLinearRgbToHex, convertRgbToHex, type Rgb } from '../color/srgb';
import { findBestMix } from '../mixing/find-suggestions';
import { computeMatchPct, GOOD_MATCH_PCT } from '../mixing/match';
import type { MixIndex } from '../mixing/mix-index';
import { PAPER_HEX } from '../mixing/mix-settings';
import type { Suggestion } from '../mixing/suggestion';
import type { Task } from '../task';
import { isBarePaperNearer } from './bare-paper';
import type { Raster } from './raster';
import { sampleLinearRgb } from './sample-color';
import { applyGains } from './white-correction';

/** The number of evenly spaced levels that the table has on each sRGB axis. */
export const PAINT_TABLE_SIZE = 13;
const COVERAGE_GRID_SIZE = 20;

/** Returns the best mix, or bare paper where that is nearer. */
function findNearestWash(
  index: MixIndex,
  targetHex: string,
): Pick<Suggestion, 'predictedHex' | 'matchPct'> {
  const mix = findBestMix(index, targetHex);
  if (!mix) throw new Error(`Expected index to have 2 or more paints, not ${index.paints.length}.`);
  if (!isBarePaperNearer(targetHex, mix.matchPct)) return mix;
  return { predictedHex: PAPER_HEX, matchPct: computeMatchPct(PAPER_HEX, targetHex) };
}

/**
 * Returns a color lookup table as an image, for a shader to interpolate. The entry for the levels
 * (red, green, blue) is in column `blue * PAINT_TABLE_SIZE + red`. Row `green` holds the best mix's
 * color, and row `PAINT_TABLE_SIZE + green` holds its match percentage in each channel.
 */
export function* buildPaintTable(index: MixIndex): Task<Raster> {
  const width = PAINT_TABLE_SIZE ** 2;
  const entryCount = PAINT_TABLE_SIZE ** 3;
  const rgba = new Uint8Array(2 * 4 * entryCount);
  const levelStep = 255 / (PAINT_TABLE_SIZE - 1);
  for (let entry = 0; entry < entryCount; entry++) {
    const red = entry % PAINT_TABLE_SIZE;
    const green = Math.floor(entry / width);
    const blue = Math.floor((entry % width) / PAINT_TABLE_SIZE);
    const targetHex = convertRgbToHex([red * levelStep, green * levelStep, blue * levelStep]);
    const { predictedHex, matchPct } = findNearestWash(index, targetHex);
    rgba.set([...convertHexToRgb(predictedHex), 255], 4 * entry);
    rgba.set([matchPct, matchPct, matchPct, 255], 4 * (entryCount + entry));
    yield entry / entryCount;
  }
  return { width, height: 2 * PAINT_TABLE_SIZE, rgba };
}

/** Returns the percentage of an even grid over the photo that the paints match well. */
export function* measureReachablePct(index: MixIndex, raster: Raster, gains: Rgb): Task<number> {
  const pointCount = COVERAGE_GRID_SIZE ** 2;
  let reachableCount = 0;
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const point = {
      x: ((pointIndex % COVERAGE_GRID_SIZE) + 0.5) / COVERAGE_GRID_SIZE,
      y: (Math.floor(pointIndex / COVERAGE_GRID_SIZE) + 0.5) / COVERAGE_GRID_SIZE,
    };
    const targetHex = convertLinearRgbToHex(applyGains(sampleLinearRgb(raster, point), gains));
    if (findNearestWash(index, targetHex).matchPct >= GOOD_MATCH_PCT) reachableCount++;
    yield pointIndex / pointCount;
  }
  return Math.round((100 * reachableCount) / pointCount);
}
