import { writeFile } from 'node:fs/promises';
import CanvasKitInit from 'canvaskit-wasm';
import { WASH_NOISE_SKSL } from '@/components/swatch/wash-noise';
import { convertHexToRgb } from '@/domain/color/srgb';

export interface Artwork {
  /** In points. */
  width: number;
  height: number;
  pixelsPerPoint: number;
  /** The body of an SkSL `main` that reads `position` and `size` and returns a premultiplied color. */
  shaderBody: string;
}

export function formatSkslColor(hex: string): string {
  return `(float3(${convertHexToRgb(hex).join(', ')}) / 255.0)`;
}

export async function writeArtwork(outputPath: string, artwork: Artwork): Promise<void> {
  const { width, height, pixelsPerPoint, shaderBody } = artwork;
  const canvasKit = await CanvasKitInit();
  const effect = canvasKit.RuntimeEffect.Make(`${WASH_NOISE_SKSL}
    half4 main(float2 position) {
      float2 size = float2(${width}, ${height});
      ${shaderBody}
    }`);
  const surface = canvasKit.MakeSurface(width * pixelsPerPoint, height * pixelsPerPoint);
  if (!effect || !surface) throw new Error(`The shader for ${outputPath} failed to compile.`);

  const paint = new canvasKit.Paint();
  paint.setShader(effect.makeShader([]));
  surface.getCanvas().scale(pixelsPerPoint, pixelsPerPoint);
  surface.getCanvas().drawPaint(paint);
  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (!pngBytes) throw new Error(`PNG encoding failed for ${outputPath}.`);
  await writeFile(outputPath, pngBytes);
}
