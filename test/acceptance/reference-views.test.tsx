import { screen } from 'expo-router/testing-library';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import type { PhotoPoint } from '@/domain/photo/raster';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from '../fixtures/image-files';
import { tapPhoto } from '../fixtures/photo-gestures';
import { seedPhoto } from '../fixtures/seed-photo';
import {
  RED,
  GREEN,
  STRIPES,
  LEFT,
  CENTER,
  RIGHT,
  openPhoto,
  expectSampleColor,
} from '../reference-queries';
import { press, renderApp, restartApp } from '../render-app';

describe('white point', () => {
  const DIM_SNOW = '#585E6A';
  const SNOW_SCENE = encodePng(createStripedRaster([DIM_SNOW, DIM_SNOW, RED]));

  async function setWhiteAt(point: PhotoPoint) {
    const context = await openPhoto([LEFT], SNOW_SCENE);
    await press('Set white');
    await tapPhoto(point);
    return context;
  }

  test('dim snow samples as white once marked, also after a restart', async () => {
    const { services } = await setWhiteAt(CENTER);
    await expectSampleColor(1, PAPER_HEX);

    await restartApp(services, '/reference');

    await expectSampleColor(1, PAPER_HEX);
  });

  test('"Undo white" restores the samples', async () => {
    await setWhiteAt(CENTER);

    await press('Undo white');

    await expectSampleColor(1, DIM_SNOW);
  });

  test('a strong color is refused as white', async () => {
    await setWhiteAt(RIGHT);

    expect(await screen.findByText(/too colourful to be white/)).toBeOnTheScreen();
  });
});

describe('views', () => {
  test("Values gives each sample's value, and its step", async () => {
    // #777777 has L* 50.
    await openPhoto([CENTER], encodePng(createStripedRaster(['#777777'])));

    await press('Values', 'radio');
    await screen.findByText('Value 5.0');
    await press('3 steps', 'radio');

    expect(await screen.findByText('Middle 5.0')).toBeOnTheScreen();
  });

  test('My paints says how much of the photo the palette reaches', async () => {
    await openPhoto([], encodePng(createStripedRaster([GREEN, '#FF00FF'])));

    await press('My paints', 'radio');

    expect(await screen.findByText('Your paints reach 50% of this photo.')).toBeOnTheScreen();
  });

  test('My paints without a palette leads to Palette', async () => {
    const { services } = await createSeededServices((library) => seedPhoto(library, STRIPES));
    await renderApp({ services, url: '/reference' });

    await press('My paints', 'radio');
    await press('Go to Palette');

    expect(screen).toHavePathname('/');
  });
});
