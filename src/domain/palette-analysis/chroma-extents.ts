import { computeHue } from '../color/delta-e-2000';
import { convertPackedRgbToLab, type Lab } from '../color/lab';
import { WATER_COUNT } from '../mixing/search/pair-colors';
import { getValueBand, type ValueBand } from './value-band';

const { abs, sqrt } = Math;

export const SECTOR_COUNT = 60;
export const SECTOR_DEGREES = 360 / SECTOR_COUNT;

/** A gap between two ratios is filled with points at most this far apart along a or b. */
const MAX_POINT_SPACING = 4;
/** Within this distance of gray along a and b, sectors are so narrow that points must be closer. */
const CENTER_RADIUS = 10;
const CENTER_POINT_SPACING = 0.4;

/** The chroma range of the mixes in each hue sector. An empty sector's minimum is Infinity. */
export interface SectorExtents {
  minChromas: number[];
  maxChromas: number[];
}

export type ChromaExtents = Record<ValueBand, SectorExtents>;

/** Returns empty extents, or a copy of `source`. */
export function createChromaExtents(source?: ChromaExtents): ChromaExtents {
  const createBand = (band: ValueBand): SectorExtents => ({
    minChromas: source?.[band].minChromas.slice() ?? Array<number>(SECTOR_COUNT).fill(Infinity),
    maxChromas: source?.[band].maxChromas.slice() ?? Array<number>(SECTOR_COUNT).fill(0),
  });
  return { light: createBand('light'), middle: createBand('middle'), dark: createBand('dark') };
}

function addPoint(extents: ChromaExtents, lightness: number, a: number, b: number): void {
  const { minChromas, maxChromas } = extents[getValueBand(lightness)];
  const sector = ((computeHue(a, b) / SECTOR_DEGREES) | 0) % SECTOR_COUNT;
  const chroma = sqrt(a * a + b * b);
  if (chroma < minChromas[sector]) minChromas[sector] = chroma;
  if (chroma > maxChromas[sector]) maxChromas[sector] = chroma;
}

/** Adds `end`, and points on the line back to `start`: a painter can mix between two steps. */
function addSegment(extents: ChromaExtents, start: Lab, end: Lab): void {
  const lightnessChange = start[0] - end[0];
  const aChange = start[1] - end[1];
  const bChange = start[2] - end[2];
  const isNearCenter = abs(start[1] + end[1]) + abs(start[2] + end[2]) < 2 * CENTER_RADIUS;
  const spacing = isNearCenter ? CENTER_POINT_SPACING : MAX_POINT_SPACING;
  const pointCount = 1 + (((abs(aChange) + abs(bChange)) / spacing) | 0);
  for (let point = 0; point < pointCount; point++) {
    const fraction = point / pointCount;
    addPoint(
      extents,
      end[0] + fraction * lightnessChange,
      end[1] + fraction * aChange,
      end[2] + fraction * bChange,
    );
  }
}

/** Adds every mix of a pair. `washesA` and `washesB` are the colors of each paint alone. */
export function addPairToExtents(
  extents: ChromaExtents,
  pairColors: Int32Array,
  washesA: Int32Array,
  washesB: Int32Array,
): void {
  for (let waterIndex = 0; waterIndex < WATER_COUNT; waterIndex++) {
    let previous = convertPackedRgbToLab(washesB[waterIndex]);
    addSegment(extents, previous, previous);
    for (let index = waterIndex, count = pairColors.length; index < count; index += WATER_COUNT) {
      const lab = convertPackedRgbToLab(pairColors[index]);
      addSegment(extents, previous, lab);
      previous = lab;
    }
    addSegment(extents, previous, convertPackedRgbToLab(washesA[waterIndex]));
  }
}
