import {
  SECTOR_COUNT,
  SECTOR_DEGREES,
  type ChromaExtents,
  type SectorExtents,
} from './chroma-extents';
import type { ValueBand } from './value-band';

/** A mix this near the neutral axis reads as gray, so the region is drawn up to the center. */
const MAX_CENTER_CHROMA = 5;
const SLIVER_RADIUS = 3;

/** A position on the wheel: CIELAB hue in degrees, and chroma. */
export interface WheelPoint {
  hue: number;
  chroma: number;
}

/** Closed polygons to fill with the even-odd rule. Empty if no mix has the value. */
export type Outline = WheelPoint[][];
export type RangeOutlines = Record<ValueBand, Outline>;

/** Returns each run of adjacent sectors that hold mixes. A run can continue past 360°. */
function listSectorRuns(minChromas: number[], emptySector: number): number[][] {
  const runs: number[][] = [[]];
  for (let offset = 1; offset < SECTOR_COUNT; offset++) {
    const sector = (emptySector + offset) % SECTOR_COUNT;
    if (minChromas[sector] === Infinity) runs.push([]);
    else runs[runs.length - 1].push(sector);
  }
  return runs.filter((run) => run.length > 0);
}

function traceSectors(sectors: number[], chromas: number[]): WheelPoint[] {
  return sectors.map((sector) => ({
    hue: (sector + 0.5) * SECTOR_DEGREES,
    chroma: chromas[sector],
  }));
}

/** Extends `edge` from the centers of its first and last sectors to their borders. */
function extendEdge(edge: WheelPoint[]): WheelPoint[] {
  const first = edge[0];
  const last = edge[edge.length - 1];
  return [
    { ...first, hue: first.hue - SECTOR_DEGREES / 2 },
    ...edge,
    { ...last, hue: last.hue + SECTOR_DEGREES / 2 },
  ];
}

/**
 * Flattens peaks up to 2 × SLIVER_RADIUS sectors wide. Near the center a sector is narrower than the
 * spacing of the sampled mixes, so it can miss them and would be drawn as a sliver.
 */
function removeSlivers(minChromas: number[]): number[] {
  const listNeighbors = (chromas: number[], sector: number): number[] =>
    Array.from(
      { length: 2 * SLIVER_RADIUS + 1 },
      (_, offset) => chromas[(sector + offset - SLIVER_RADIUS + SECTOR_COUNT) % SECTOR_COUNT],
    );
  const eroded = minChromas.map((_, sector) => Math.min(...listNeighbors(minChromas, sector)));
  return eroded.map((_, sector) => Math.max(...listNeighbors(eroded, sector)));
}

function traceOutline({ minChromas, maxChromas }: SectorExtents): Outline {
  const innerChromas = removeSlivers(minChromas).map((chroma) =>
    chroma <= MAX_CENTER_CHROMA ? 0 : chroma,
  );
  const emptySector = minChromas.indexOf(Infinity);
  if (emptySector !== -1) {
    return listSectorRuns(minChromas, emptySector).map((run) => [
      ...extendEdge(traceSectors(run, maxChromas)),
      ...extendEdge(traceSectors(run, innerChromas)).reverse(),
    ]);
  }
  const sectors = minChromas.map((_, sector) => sector);
  const outerEdge = traceSectors(sectors, maxChromas);
  const hasHole = innerChromas.some((chroma) => chroma > 0);
  return hasHole ? [outerEdge, traceSectors(sectors, innerChromas)] : [outerEdge];
}

export function traceOutlines({ light, middle, dark }: ChromaExtents): RangeOutlines {
  return { light: traceOutline(light), middle: traceOutline(middle), dark: traceOutline(dark) };
}
