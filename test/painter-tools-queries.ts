import type { Library } from '@/data/library';
import { createPalette, listPalettes } from '@/data/palettes';
import { predictMix } from '@/domain/mixing/predict-mix';
import catalog from '../assets/catalog.json';
import { createSeededServices } from './fixtures/create-seeded-services';
import { press, renderApp } from './render-app';

export const YELLOW_ID = 'ds-hansa-yellow-light';
export const SCARLET_ID = 'ds-pyrrol-scarlet';
export const ULTRAMARINE_ID = 'ds-french-ultramarine';
export const SIENNA_ID = 'ds-burnt-sienna';
export const PAINT_IDS = [ULTRAMARINE_ID, SIENNA_ID, YELLOW_ID, SCARLET_ID];

export function getCatalogPaint(id: string) {
  return catalog.paints.find((paint) => paint.id === id);
}

export function predictCatalogMix(
  paintAId: string,
  paintBId: string,
  ratioA: number,
  water: number,
) {
  return predictMix({
    paintA: getCatalogPaint(paintAId),
    paintB: getCatalogPaint(paintBId),
    ratioA,
    water,
  });
}

export async function listPaintIds(library: Library, paletteName: string) {
  const palette = (await listPalettes(library)).find(({ name }) => name === paletteName);
  return palette.paints.map(({ id }) => id);
}

export async function openPaletteView(view: string, paintIds = PAINT_IDS) {
  const { services, library, seeded } = await createSeededServices((library) =>
    createPalette(library, { name: 'Studio', paintIds }),
  );
  await renderApp({ services, url: `/palettes/${seeded}` });
  await press(view, 'radio');
  return { services, library };
}
