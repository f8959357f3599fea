import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertHexToLab, convertLinearRgbToLab, type Lab } from '../color/lab';
import type { Rgb } from '../color/srgb';
import { clusterColors, computeSquaredLabDistance, type ColorCluster } from './cluster-colors';
import type { PhotoPoint, Raster } from './raster';
import { SAMPLE_AREA_SIZE, sampleLinearRgb } from './sample-color';
import { applyGains } from './white-correction';

const GRID_SIZE = 32;
/** Keeps a suggested marker from being cut off by the photo's edge. */
const EDGE_MARGIN = 0.05;
/** Markers nearer than this share of the photo's edge overlap on a phone. */
const MIN_MARKER_DISTANCE = 0.1;
const OVERLAP_PENALTY = 200;
const CLUSTER_COUNT = 12;
const MIN_CLUSTER_SHARE = 0.005;
const MIN_DISTINCT_DELTA_E = 10;
/** Beyond this CIEDE2000 difference a color is simply another color, and only its area counts. */
const MAX_DISTINCT_DELTA_E = 40;

interface SuggestionQuery {
  raster: Raster;
  gains: Rgb;
  /** The photo's samples, with corrected colors. Suggestions differ from each of them. */
  existingSamples: (PhotoPoint & { hex: string })[];
  maxCount: number;
}

interface ColoredPoint {
  point: PhotoPoint;
  color: Lab;
}

function sampleLab(raster: Raster, point: PhotoPoint, gains: Rgb): Lab {
  return convertLinearRgbToLab(applyGains(sampleLinearRgb(raster, point), gains));
}

/** True if the color differs from both of its sides: a blend of two areas, not a color to paint. */
function isEdgeBlend(raster: Raster, { point, color }: ColoredPoint, gains: Rgb): boolean {
  const isDistinctAt = (shiftX: number, shiftY: number): boolean => {
    const side = { x: point.x + shiftX / raster.width, y: point.y + shiftY / raster.height };
    return computeDeltaE2000(color, sampleLab(raster, side, gains)) >= MIN_DISTINCT_DELTA_E;
  };
  const shift = SAMPLE_AREA_SIZE;
  return (
    (isDistinctAt(-shift, 0) && isDistinctAt(shift, 0)) ||
    (isDistinctAt(0, -shift) && isDistinctAt(0, shift))
  );
}

function sampleGrid(raster: Raster, gains: Rgb): ColoredPoint[] {
  const spacing = (1 - 2 * EDGE_MARGIN) / (GRID_SIZE - 1);
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const point = {
      x: EDGE_MARGIN + spacing * (index % GRID_SIZE),
      y: EDGE_MARGIN + spacing * Math.floor(index / GRID_SIZE),
    };
    return { point, color: sampleLab(raster, point, gains) };
  });
}

/** Prefers the member nearest the centroid that lies in an even area, away from other markers. */
function findRepresentative(
  { centroid, memberIndexes }: ColorCluster,
  grid: ColoredPoint[],
  taken: ColoredPoint[],
): ColoredPoint {
  const costs = memberIndexes.map((index) => {
    const { point, color } = grid[index];
    const neighborCost = [index - 1, index + 1, index - GRID_SIZE, index + GRID_SIZE]
      .map((neighborIndex) => grid[neighborIndex]?.color ?? color)
      .reduce((sum, neighbor) => sum + Math.sqrt(computeSquaredLabDistance(neighbor, color)), 0);
    const isOverlapping = taken.some(
      (other) => Math.hypot(other.point.x - point.x, other.point.y - point.y) < MIN_MARKER_DISTANCE,
    );
    const overlapCost = isOverlapping ? OVERLAP_PENALTY : 0;
    return computeSquaredLabDistance(color, centroid) + neighborCost + overlapCost;
  });
  return grid[memberIndexes[costs.indexOf(Math.min(...costs))]];
}

/** Returns points on the photo's main distinct colors, the most prominent first. */
export function suggestSamplePoints({
  raster,
  gains,
  existingSamples,
  maxCount,
}: SuggestionQuery): PhotoPoint[] {
  const grid = sampleGrid(raster, gains);
  const colors = grid.map(({ color }) => color);
  const clusters = clusterColors(colors, CLUSTER_COUNT).filter(
    ({ memberIndexes }) => memberIndexes.length >= MIN_CLUSTER_SHARE * grid.length,
  );
  const taken = existingSamples.map(({ x, y, hex }) => ({
    point: { x, y },
    color: convertHexToLab(hex),
  }));
  const measureDistinctness = (color: Lab): number =>
    Math.min(MAX_DISTINCT_DELTA_E, ...taken.map((other) => computeDeltaE2000(color, other.color)));

  const points: PhotoPoint[] = [];
  while (points.length < maxCount && clusters.length > 0) {
    const scores = clusters.map(
      ({ centroid, memberIndexes }) =>
        Math.sqrt(memberIndexes.length) * measureDistinctness(centroid) ** 2,
    );
    const [cluster] = clusters.splice(scores.indexOf(Math.max(...scores)), 1);
    const representative = findRepresentative(cluster, grid, taken);
    const isDistinct = measureDistinctness(representative.color) >= MIN_DISTINCT_DELTA_E;
    if (isDistinct && !isEdgeBlend(raster, representative, gains)) {
      taken.push(representative);
      points.push(representative.point);
    }
  }
  return points;
}
