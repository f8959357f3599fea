/**
 * SkSL functions shared by the large swatch and by the scripts that draw the bundled textures.
 * Positions are in points. Every noise function has a mean of zero.
 */
export const WASH_NOISE_SKSL = `
float hashCell(float2 cell) {
  float2 scrambled = fract(cell * float2(0.3183099, 0.3678794) + 0.71) * 47.0;
  return fract(scrambled.x * scrambled.y * (scrambled.x + scrambled.y) * 0.173) * 2.0 - 1.0;
}

// Value noise from -1 to 1, with features about one unit wide.
float sampleNoise(float2 position) {
  float2 cell = floor(position);
  float2 blend = smoothstep(0.0, 1.0, fract(position));
  return mix(
    mix(hashCell(cell), hashCell(cell + float2(1, 0)), blend.x),
    mix(hashCell(cell + float2(0, 1)), hashCell(cell + float2(1, 1)), blend.x),
    blend.y);
}

// Pigment density on cold-pressed paper. granulation is 0 or 1. Rotation hides the noise lattice.
float sampleGrain(float2 position, float granulation) {
  float2 rotated = float2x2(0.8, 0.6, -0.6, 0.8) * position;
  return sampleNoise(rotated / 1.1) * mix(0.34, 0.52, granulation)
    + sampleNoise(position.yx / 2.4 + 9.0) * mix(0.16, 0.46, granulation)
    + sampleNoise(rotated / 7.0 + 31.0) * mix(0.10, 0.18, granulation)
    + sampleNoise(rotated / 24.0 + 5.0) * 0.2;
}

// How far a brushed edge strays from its outline.
float sampleEdgeOffset(float2 position) {
  return sampleNoise(position / 23.0 + 3.0) * 1.5
    + sampleNoise(position / 7.0 + 17.0) * 0.55
    + sampleNoise(position / 2.2) * 0.22;
}

// Signed distance to a rounded box centered on the origin: negative inside.
float computeBoxDistance(float2 position, float2 halfSize, float radius) {
  float2 overshoot = abs(position) - halfSize + radius;
  return length(max(overshoot, 0.0)) + min(max(overshoot.x, overshoot.y), 0.0) - radius;
}

// 1 at the edge, where pigment collects as the wash dries, falling to 0 inside.
float computeRim(float edgeDistance) {
  return exp(min(edgeDistance, 0.0) / 1.3);
}

// Scales the distance from the paper, so a zero-mean density keeps the mean color.
float3 applyDensity(float3 color, float3 paperColor, float density) {
  return color - min(paperColor - color, color + 0.05) * density;
}

float computeCoverage(float edgeDistance) {
  return 1.0 - smoothstep(-0.35, 0.35, edgeDistance);
}

// Soft diagonal bands with fine glints, from -1 to 1.
float sampleSheen(float2 position, float width) {
  float band = sin((position.x + position.y * 0.7) / width * 12.566);
  float glint = sampleNoise(position / 0.9 + 53.0);
  return band * 0.45 + glint * glint * glint * (0.9 + 0.5 * band);
}

// Scales by the distance from black and white, so a zero-mean sheen keeps the mean color.
float3 applySheen(float3 color, float sheen) {
  return color + sheen * min(1.03 - color, color + 0.05) * 0.2;
}
`;
