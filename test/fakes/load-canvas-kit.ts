import type { CanvasKit } from 'canvaskit-wasm';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

const globals = globalThis as { CanvasKit?: CanvasKit };

/** Loads Skia's WebAssembly build into the global that React Native Skia's web layer reads. */
export async function loadCanvasKit(): Promise<CanvasKit> {
  globals.CanvasKit ??= await initializeCanvasKit();
  return globals.CanvasKit;
}
