import type { Rgb } from '@/domain/color/srgb';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import { PAINT_TABLE_SIZE } from '@/domain/photo/paint-table';
import type { Raster, Size } from '@/domain/photo/raster';
import type { ValueStepCount } from '@/domain/photo/values';

export type PhotoFilter =
  | { kind: 'color' }
  | { kind: 'values'; stepCount: ValueStepCount }
  | { kind: 'paints'; table: Raster; marksUnreachable: boolean };

export const COLOR_FILTER: PhotoFilter = { kind: 'color' };

const FILTER_IDS = { color: 0, values: 1, paints: 2 };

/** The GPU's counterpart of `applyGains`, `computeTonalValue` and a lookup in `buildPaintTable`. */
export const PHOTO_SHADER_SOURCE = `
uniform shader photo;
uniform shader paintTable;
uniform float2 photoSize;
uniform float2 origin;
uniform float scale;
uniform float isPixelated;
uniform float3 gains;
uniform float filterId;
uniform float stepCount;
uniform float marksUnreachable;

const float TABLE_SIZE = ${PAINT_TABLE_SIZE};
const float3 LUMINANCE_WEIGHTS = float3(0.21263901, 0.71516868, 0.07219231);
const float HATCH_PERIOD = 8;
const float HATCH_OPACITY = 0.6;

float3 decodeSrgb(float3 encoded) {
  return mix(encoded / 12.92, pow((encoded + 0.055) / 1.055, float3(2.4)), step(0.04045, encoded));
}

float3 encodeSrgb(float3 light) {
  return mix(light * 12.92, 1.055 * pow(light, float3(1 / 2.4)) - 0.055, step(0.0031308, light));
}

float3 drawValue(float3 light) {
  float luminance = dot(light, LUMINANCE_WEIGHTS);
  if (stepCount > 0) {
    float lightness = luminance > 0.008856 ? 116 * pow(luminance, 1.0 / 3) - 16 : 903.3 * luminance;
    float stepIndex = min(stepCount - 1, floor(lightness / 100 * stepCount));
    luminance = pow((100 * (stepIndex + 0.5) / stepCount + 16) / 116, 3);
  }
  return encodeSrgb(float3(luminance));
}

// Linear sampling interpolates red and green; blue is interpolated between two slices.
float3 readTable(float3 color, float firstRow) {
  float3 level = saturate(color) * (TABLE_SIZE - 1);
  float slice = min(floor(level.b), TABLE_SIZE - 2);
  float2 texel = float2(slice * TABLE_SIZE + level.r, firstRow + level.g) + 0.5;
  float3 lower = paintTable.eval(texel).rgb;
  float3 upper = paintTable.eval(texel + float2(TABLE_SIZE, 0)).rgb;
  return mix(lower, upper, level.b - slice);
}

float3 drawPaints(float3 color, float2 position) {
  float3 mixColor = readTable(color, 0);
  bool isUnreachable = 255 * readTable(color, TABLE_SIZE).r < ${GOOD_MATCH_PCT} - 0.5;
  bool isOnHatch = fract((position.x + position.y) / HATCH_PERIOD) < 0.25;
  if (marksUnreachable == 0 || !isUnreachable || !isOnHatch) return mixColor;
  float3 hatchColor = float3(step(dot(mixColor, LUMINANCE_WEIGHTS), 0.55));
  return mix(mixColor, hatchColor, HATCH_OPACITY);
}

half4 main(float2 position) {
  float2 pixel = (position - origin) / scale;
  if (min(pixel.x, pixel.y) < 0 || pixel.x > photoSize.x || pixel.y > photoSize.y) return half4(0);
  pixel = mix(pixel, floor(pixel) + 0.5, isPixelated);
  float3 light = saturate(decodeSrgb(photo.eval(pixel).rgb) * gains);
  if (filterId == ${FILTER_IDS.values}) return half4(drawValue(light), 1);
  if (filterId == ${FILTER_IDS.paints}) return half4(drawPaints(encodeSrgb(light), position), 1);
  return half4(encodeSrgb(light), 1);
}`;

/** Returns the uniforms that stay constant during a gesture: all but `origin` and `scale`. */
export function createPhotoUniforms(
  photoSize: Size,
  gains: Rgb,
  filter: PhotoFilter,
): Record<string, number | number[]> {
  return {
    photoSize: [photoSize.width, photoSize.height],
    isPixelated: 0,
    gains,
    filterId: FILTER_IDS[filter.kind],
    stepCount: filter.kind === 'values' ? filter.stepCount : 0,
    marksUnreachable: filter.kind === 'paints' && filter.marksUnreachable ? 1 : 0,
  };
}
