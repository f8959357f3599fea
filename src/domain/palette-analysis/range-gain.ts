import type { Outline, RangeOutlines, WheelPoint } from './range-outline';
import { VALUE_BANDS, type ValueBand } from './value-band';

/** The shoelace formula, in polar coordinates. */
function computePolygonArea(polygon: WheelPoint[]): number {
  const doubledArea = polygon.reduce((sum, point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + point.chroma * next.chroma * Math.sin(((next.hue - point.hue) * Math.PI) / 180);
  }, 0);
  return Math.abs(doubledArea) / 2;
}

/** A hole is counted as area. Holes are small and rare, so they do not change which band is first. */
function computeOutlineArea(outline: Outline): number {
  return outline.reduce((sum, polygon) => sum + computePolygonArea(polygon), 0);
}

/** Returns the band whose region grows the most from `before` to `after`. */
export function findBandWithLargestGain(before: RangeOutlines, after: RangeOutlines): ValueBand {
  const gains = VALUE_BANDS.map(
    (band) => computeOutlineArea(after[band]) - computeOutlineArea(before[band]),
  );
  return VALUE_BANDS[gains.indexOf(Math.max(...gains))];
}
