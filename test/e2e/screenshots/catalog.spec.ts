import type { Page } from '@playwright/test';
import { createCustomPaint } from '@/data/custom-paints';
import { createPalette } from '@/data/palettes';
import catalog from '../../../assets/catalog.json';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { test } from '../support/test';

const LONG_PAINT_NAME = 'Grandmother’s hand-ground Cumbrian river-bank ochre, batch 2';
const LONG_PALETTE_NAME = 'Everything I took to the Outer Hebrides';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const toggleCheckbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true }).click();
const listLastPaintIds = (count: number) => catalog.paints.slice(-count).map(({ id }) => id);

test('catalog list', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/catalog');
  await capture(page, 'catalog-list', { allSizes: true });

  await page.getByRole('searchbox').fill('ultramarin');
  await capture(page, 'catalog-search');
  await page.getByRole('searchbox').fill('unobtainium');
  await capture(page, 'catalog-no-results');
  await pressButton(page, 'Clear search');

  await pressButton(page, /^Shimmer collection/);
  await capture(page, 'catalog-collection', { allSizes: true });
});

test('catalog filters', async ({ page }) => {
  await openApp(page, '/catalog');
  await pressButton(page, 'Filters');
  await toggleCheckbox(page, 'Blues');
  await toggleCheckbox(page, 'Granulating');
  await capture(page, 'catalog-filters', { allSizes: true });
  await pressButton(page, /^Show \d+ paints/);
  await capture(page, 'catalog-filtered');

  await pressButton(page, 'Filters');
  await pressButton(page, /^All \d+ pigments/);
  await toggleCheckbox(page, /^PBr7,/);
  await capture(page, 'catalog-filters-pigments');
  await pressButton(page, 'Close');
  await capture(page, 'catalog-filtered-no-results');
});

test('paint detail', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await createPalette(library, { name: LONG_PALETTE_NAME, paintIds: listLastPaintIds(60) });
    await createPalette(library, { name: 'Travel tin' });
  });
  await openApp(page, '/(tabs)/(catalog)/paints/ds-french-ultramarine');
  await capture(page, 'paint-detail', { allSizes: true });
  await page.getByText('Special effect').scrollIntoViewIfNeeded();
  await capture(page, 'paint-detail-properties');
  await page.getByText(/not affiliated/).scrollIntoViewIfNeeded();
  await capture(page, 'paint-detail-similar');

  await pressButton(page, 'Add to palette…');
  await pressButton(page, 'Studio');
  await capture(page, 'paint-chooser-duplicate', { allSizes: true });
  await pressButton(page, 'New palette');
  await page.getByLabel('Palette name').fill('studio');
  await pressButton(page, 'Create and add');
  await capture(page, 'paint-chooser-new-palette');
});

test('paint detail of an estimated paint', async ({ page }) => {
  await openApp(page, '/(tabs)/(catalog)/paints/generic-iridescent-peacock');
  await capture(page, 'paint-detail-estimated');
});

test('paint detail of a mineral paint', async ({ page }) => {
  await openApp(page, '/(tabs)/(catalog)/paints/ds-minnesota-pipestone-genuine');
  await page.getByText('Made from').scrollIntoViewIfNeeded();
  await capture(page, 'paint-detail-mineral');
});

test('custom paint with the longest name', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    const paletteId = await createPalette(library, { name: LONG_PALETTE_NAME });
    await createCustomPaint(library, {
      paletteId,
      paint: {
        name: LONG_PAINT_NAME,
        hex: '#B9772E',
        pigments: [],
        transparency: 'semi',
        granulating: true,
      },
    });
  });
  await openApp(page, '/catalog');
  await capture(page, 'catalog-custom-paint');
  await pressButton(page, /^Grandmother/);
  await capture(page, 'paint-detail-custom', { allSizes: true });
});

test('paint not found', async ({ page }) => {
  await openApp(page, '/(tabs)/(catalog)/paints/missing');
  await capture(page, 'paint-not-found');
});

test('picker mode', async ({ page }) => {
  const paletteId = await seedBrowser(page, seedStudioPalette);
  await openApp(page, `/add-paints?paletteId=${paletteId}`);
  await capture(page, 'picker-empty');
  await toggleCheckbox(page, /^Cadmium Lemon,/);
  await pressButton(page, 'Show Blues');
  for (const name of [/^Smalt Hue,/, /^Ultramarine Deep,/]) await toggleCheckbox(page, name);
  await capture(page, 'picker-selection', { allSizes: true });
});

test('picker mode at the limit', async ({ page }) => {
  const paletteId = await seedBrowser(page, (library) =>
    createPalette(library, { name: LONG_PALETTE_NAME, paintIds: listLastPaintIds(59) }),
  );
  await openApp(page, `/add-paints?paletteId=${paletteId}`);
  await toggleCheckbox(page, /^Hansa Yellow Light,/);
  await capture(page, 'picker-limit', { allSizes: true });
});
