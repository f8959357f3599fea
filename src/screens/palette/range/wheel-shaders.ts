import { WASH_NOISE_SKSL } from '@/components/swatch/wash-noise';
import { DAB_COUNT } from './hue-ring';
import { WHEEL_IMAGE_SIZE } from './wheel-colors';

/** The paper between the disc and the ring of hue dabs, and the ring's width, in points. */
export const RING_GAP = 5;
export const RING_WIDTH = 13;

/** Positions are in points from the center of the disc. */
const COMMON_SKSL = `
uniform shader colors;
uniform float3 paper;
uniform float radius;
${WASH_NOISE_SKSL}
float3 sampleWheel(float2 discPosition) {
  return colors.eval((discPosition + 1.0) / 2.0 * ${WHEEL_IMAGE_SIZE - 1}.0 + 0.5).rgb;
}
`;

/** A faint tint of every color, inside a ring of painted dabs that show the hues. */
export const BACKDROP_SKSL = `${COMMON_SKSL}
uniform shader dabColors;
const float DAB_ANGLE = 6.2831853 / ${DAB_COUNT}.0;

half4 main(float2 position) {
  float centerDistance = length(position);
  float grain = sampleGrain(position + 300.0, 0.0);
  if (centerDistance < radius + 1.0) {
    float3 tint = mix(paper, sampleWheel(position / radius), 0.075 + grain * 0.02);
    return half4(mix(paper, tint, computeCoverage(centerDistance - radius)), 1.0);
  }

  float angle = atan(position.x, -position.y);
  float dabIndex = floor(angle / DAB_ANGLE + 0.5);
  float ringRadius = radius + ${RING_GAP}.0 + ${RING_WIDTH}.0 / 2.0;
  float2 dabPosition = float2((angle - dabIndex * DAB_ANGLE) * centerDistance, centerDistance - ringRadius);
  float2 halfSize = float2(DAB_ANGLE * centerDistance / 2.0 - 1.6, ${RING_WIDTH}.0 / 2.0 - 1.0);
  float edgeDistance = computeBoxDistance(dabPosition, halfSize, 3.5)
    + sampleEdgeOffset(position * 1.8 + 600.0) * 0.55;
  float3 color = dabColors.eval(float2(mod(dabIndex, ${DAB_COUNT}.0) + 0.5, 0.5)).rgb;
  color = applyDensity(color, paper, grain * 0.4 + computeRim(edgeDistance) * 0.4 - 0.1);
  return half4(mix(paper, saturate(color), computeCoverage(edgeDistance)), 1.0);
}
`;

/** The disc's colors as one wet-in-wet wash. `density` is extra pigment, for the dried edge. */
export const REGION_SKSL = `${COMMON_SKSL}
uniform float density;

half4 main(float2 position) {
  float2 noisePosition = position + 300.0;
  float2 bleed = float2(sampleNoise(noisePosition / 19.0), sampleNoise(noisePosition.yx / 17.0 + 40.0));
  float3 color = sampleWheel((position + bleed * 3.5) / radius);
  float bloom = sampleNoise(noisePosition / 38.0 + bleed * 0.4 + 7.0);
  color = applyDensity(color, paper, sampleGrain(noisePosition, 0.8) * 0.16 + bloom * 0.12 + density);
  return half4(saturate(color), 1.0);
}
`;
