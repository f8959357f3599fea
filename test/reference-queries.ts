import { screen, waitFor } from 'expo-router/testing-library';
import type { Library } from '@/data/library';
import type { PhotoPoint } from '@/domain/photo/raster';
import { computeHexDeltaE } from './fixtures/color-difference';
import { createSeededServices, seedStudioPalette } from './fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from './fixtures/image-files';
import { seedPhoto } from './fixtures/seed-photo';
import { press, renderApp } from './render-app';

export const [RED, GREEN, BLUE] = ['#C03020', '#4C8C3A', '#2040C0'];
export const STRIPES = encodePng(createStripedRaster([RED, GREEN, BLUE]));
export const [LEFT, CENTER, RIGHT] = [0.15, 0.5, 0.85].map((x) => ({ x, y: 0.5 }));

export async function openReference<Seeded>(seed?: (library: Library) => Promise<Seeded>) {
  const context = await createSeededServices(async (library) => {
    await seedStudioPalette(library);
    return seed?.(library);
  });
  await renderApp({ services: context.services, url: '/reference' });
  return context;
}

export async function openPhoto(points: PhotoPoint[] = [], file = STRIPES) {
  const context = await openReference((library) => seedPhoto(library, file, points));
  await screen.findByText('Samples');
  return context;
}

export async function pickFile(file: Uint8Array, overrides = {}) {
  const context = await openReference();
  context.services.photoPicker.queuePhoto(file, overrides);
  await press('Pick photo');
  return context;
}

export function getSampleHex(number: number): string {
  return screen.getByText(new RegExp(`^${number} · #`)).props.children.at(-1);
}

export function expectSampleColor(number: number, expectedHex: string) {
  return waitFor(() => expect(computeHexDeltaE(getSampleHex(number), expectedHex)).toBeLessThan(1));
}
