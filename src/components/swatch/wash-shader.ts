import type { Uniforms } from '@shopify/react-native-skia';
import { convertHexToUniform, PAPER_UNIFORM } from './skia-resources';
import { WASH_NOISE_SKSL } from './wash-noise';
import { hasSheen, type Wash } from './wash';

const GRADIENT_STOP_COUNT = 10;

export const WASH_SHADER_SOURCE = `
uniform float2 size;
uniform float3 paper;
uniform float3 stops[${GRADIENT_STOP_COUNT}];
uniform float3 target;
uniform float targetWidth;
uniform float granulation;
uniform float sheen;
${WASH_NOISE_SKSL}
float3 sampleGradient(float fraction) {
  float3 color = stops[0];
  for (int index = 1; index < ${GRADIENT_STOP_COUNT}; index++) {
    float blend = fraction * ${GRADIENT_STOP_COUNT - 1}.0 - float(index - 1);
    color = mix(color, stops[index], saturate(blend));
  }
  return color;
}

half4 main(float2 position) {
  float boxDistance = computeBoxDistance(position - size / 2.0, size / 2.0 - 3.0, 10.0);
  if (position.x < targetWidth) {
    return half4(mix(paper, target, computeCoverage(boxDistance)), 1.0);
  }
  float edgeDistance = boxDistance + sampleEdgeOffset(position);
  float3 color = sampleGradient(
    position.x / size.x * 1.1 - 0.08 + sampleNoise(position / 46.0) * 0.03);
  float density = sampleGrain(position, granulation) * 0.13 + computeRim(edgeDistance) * 0.3;
  color = applyDensity(color, paper, density);
  color = applySheen(color, sheen * sampleSheen(position, size.x - targetWidth));
  return half4(mix(paper, saturate(color), computeCoverage(edgeDistance)), 1.0);
}
`;

/** Resamples `hexes`, which are evenly spaced, to the shader's fixed number of stops. */
function createGradientStops(hexes: readonly string[]): number[] {
  const colors = hexes.map(convertHexToUniform);
  return Array.from({ length: GRADIENT_STOP_COUNT }, (_, index) => {
    const position = (index / (GRADIENT_STOP_COUNT - 1)) * (colors.length - 1);
    const next = colors[Math.ceil(position)];
    return colors[Math.floor(position)].map(
      (channel, channelIndex) => channel + (next[channelIndex] - channel) * (position % 1),
    );
  }).flat();
}

export function createWashUniforms(
  { hexes, effects = [] }: Wash,
  { width, height }: { width: number; height: number },
  targetHex?: string,
): Uniforms {
  return {
    size: [width, height],
    paper: PAPER_UNIFORM,
    stops: createGradientStops(hexes),
    target: targetHex ? convertHexToUniform(targetHex) : PAPER_UNIFORM,
    targetWidth: targetHex ? width / 2 : 0,
    granulation: effects.includes('granulating') ? 1 : 0,
    sheen: hasSheen(effects) ? 1 : 0,
  };
}
