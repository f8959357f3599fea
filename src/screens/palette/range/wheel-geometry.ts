import type { Outline, WheelPoint } from '@/domain/palette-analysis/range-outline';

/** The CIELAB hue at the top of the wheel, where painters expect yellow. Red follows clockwise. */
const TOP_HUE = 95;
/** The chroma at the edge of the disc: that of the brightest yellows. */
const EDGE_CHROMA = 100;
/** Below 1, so that the muted colors in which most mixes lie get more of the disc. */
const CHROMA_EXPONENT = 0.65;

/** A position as a fraction of the disc's radius from its center. `y` grows downwards. */
export interface DiscPoint {
  x: number;
  y: number;
}

/** Returns degrees clockwise from the top of the wheel. */
export function convertHueToAngle(hue: number): number {
  return (TOP_HUE - hue + 360) % 360;
}

export function projectToDisc({ hue, chroma }: WheelPoint): DiscPoint {
  const distance = Math.min(chroma / EDGE_CHROMA, 1) ** CHROMA_EXPONENT;
  const radians = (convertHueToAngle(hue) * Math.PI) / 180;
  return { x: distance * Math.sin(radians), y: -distance * Math.cos(radians) };
}

export function projectFromDisc({ x, y }: DiscPoint): WheelPoint {
  const angle = (Math.atan2(x, -y) * 180) / Math.PI;
  return {
    hue: (TOP_HUE - angle + 360) % 360,
    chroma: EDGE_CHROMA * Math.min(Math.hypot(x, y), 1) ** (1 / CHROMA_EXPONENT),
  };
}

/** Returns an SVG path, centered on the origin, that curves through the midpoint of each edge. */
export function createOutlinePath(outline: Outline, radius: number): string {
  const formatPoint = (x: number, y: number): string =>
    `${(x * radius).toFixed(1)} ${(y * radius).toFixed(1)}`;
  const formatMidpoint = (start: DiscPoint, end: DiscPoint): string =>
    formatPoint((start.x + end.x) / 2, (start.y + end.y) / 2);

  const subpaths = outline.map((polygon) => {
    const points = polygon.map(projectToDisc);
    const curves = points.map((point, index) => {
      const nextPoint = points[(index + 1) % points.length];
      return `Q${formatPoint(point.x, point.y)} ${formatMidpoint(point, nextPoint)}`;
    });
    return `M${formatMidpoint(points[points.length - 1], points[0])}${curves.join('')}Z`;
  });
  return subpaths.join('');
}
