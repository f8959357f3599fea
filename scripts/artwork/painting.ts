import { formatSkslColor } from './render-shader';

/** One transparent wash: a rounded box, which is an ellipse-like pool when `radius` is large. */
export interface Stroke {
  hex: string;
  center: [x: number, y: number];
  size: [width: number, height: number];
  radius: number;
  rotationDegrees?: number;
  /** How much the wash pales from its left edge to its right, from 0 to 1. */
  fade?: number;
}

export function createPool(hex: string, center: Stroke['center'], diameter: number): Stroke {
  return { hex, center, size: [diameter, diameter], radius: diameter / 2, fade: 0.3 };
}

function formatStroke(stroke: Stroke, index: number): string {
  const { hex, center, size, radius, rotationDegrees = 0, fade = 0.3 } = stroke;
  return `{
    float angle = radians(float(${rotationDegrees}));
    float2 local = float2x2(cos(angle), -sin(angle), sin(angle), cos(angle))
      * (position - float2(${center.join(', ')}));
    float2 seeded = position + float(${index * 37});
    float edgeDistance = sampleEdgeOffset(seeded)
      + computeBoxDistance(local, float2(${size.join(', ')}) / 2.0, float(${radius}));
    float density = 1.0 - float(${fade}) * saturate(local.x / float(${size[0]}) + 0.5);
    density *= 1.0 + sampleGrain(position, 1.0) * 0.13 + sampleNoise(seeded / 19.0) * 0.12
      + computeRim(edgeDistance) * 0.45;
    transmittance *= pow(${formatSkslColor(hex)}, float3(density * computeCoverage(edgeDistance)));
  }`;
}

/** Returns SkSL that declares `transmittance`: the strokes glazed one over another. */
export function formatGlazes(strokes: Stroke[]): string {
  return `float3 transmittance = float3(1.0);\n${strokes.map(formatStroke).join('\n')}`;
}
