import type { Page } from '@playwright/test';
import { createCustomPaint } from '@/data/custom-paints';
import type { Library } from '@/data/library';
import { listPaints } from '@/data/paints';
import { createPalette } from '@/data/palettes';
import { createRecipe } from '@/data/recipes';
import { STARTER_SETS } from '@/domain/catalog/starter-sets';
import { createRecipeInput } from '../../fixtures/create-recipe-input';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';

const LONGEST_PALETTE_NAME = 'Everything in the big wooden studio case';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** The hint appears once the grid has mounted every tile. */
function getGridHint(page: Page) {
  return page.getByText('Hold and drag to reorder');
}

async function seedFullPalette(library: Library) {
  const paints = await listPaints(library);
  const paintIds = paints.filter((_, index) => index % 5 === 0).map(({ id }) => id);
  const paletteId = await createPalette(library, {
    name: LONGEST_PALETTE_NAME,
    paintIds: paintIds.slice(0, 59),
  });
  await seedCustomPaint(library, paletteId);
  return paletteId;
}

function seedCustomPaint(library: Library, paletteId: string) {
  const paint = {
    name: 'Grandmother’s handmade lapis from the old tin',
    hex: '#2B4A9B',
    pigments: ['PB29', 'PW20', 'PBk11'],
    transparency: 'semi',
    granulating: true,
    specialType: 'pearlescent',
  } as const;
  return createCustomPaint(library, { paint, paletteId });
}

test('palette list without palettes', async ({ page }) => {
  await openApp(page);
  await capture(page, 'palette-list-empty', { allSizes: true });
  await clickButton(page, 'New palette');
  await capture(page, 'palette-new', { allSizes: true });
  await page.getByLabel('Palette name').fill('Travel tin');
  await clickButton(page, 'Create palette');
  await expect(page.getByText('An empty palette')).toBeVisible();
  await capture(page, 'palette-detail-empty', { allSizes: true });
});

test('palette list and its options', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await createPalette(library, STARTER_SETS[0]);
    await seedFullPalette(library);
    await createPalette(library, { name: 'Wish list' });
  });
  await openApp(page);
  await capture(page, 'palette-list', { allSizes: true });
  await clickButton(page, 'Options for Split primary');
  await capture(page, 'palette-options');
  await clickButton(page, 'Rename');
  await page.getByLabel('Palette name').fill('studio');
  await clickButton(page, 'Save name');
  await capture(page, 'palette-rename-error');
  await clickButton(page, 'Close');
  await clickButton(page, 'Options for Studio');
  await clickButton(page, 'Delete');
  await capture(page, 'palette-delete');
});

test('palette detail', async ({ page }) => {
  const paletteId = await seedBrowser(page, seedStudioPalette);
  await openApp(page, `/palettes/${paletteId}`);
  await capture(page, 'palette-detail', { allSizes: true, readyLocator: getGridHint(page) });
  await clickButton(page, /^French Ultramarine, /);
  await capture(page, 'palette-paint-sheet', { allSizes: true });
  await clickButton(page, 'Remove from palette');
  await capture(page, 'palette-detail-undo');
});

test('palette detail with 60 paints and the longest name', async ({ page }) => {
  const paletteId = await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    return seedFullPalette(library);
  });
  await openApp(page, `/palettes/${paletteId}`);
  await capture(page, 'palette-detail-full', { allSizes: true, readyLocator: getGridHint(page) });
});

test('the end of a full palette', async ({ page }) => {
  await openApp(page, `/palettes/${await seedBrowser(page, seedFullPalette)}`);
  // The grid grows to its full height only after the last tiles are measured.
  await page.getByRole('button', { name: /^Grandmother/ }).click({ trial: true });
  await getGridHint(page).scrollIntoViewIfNeeded();
  await capture(page, 'palette-detail-full-end');
});

test('new custom paint', async ({ page }) => {
  await openApp(page, '/custom-paint');
  await capture(page, 'palette-custom-paint', { allSizes: true });
  await page.getByLabel('Pigment codes').fill('ultramarine');
  await clickButton(page, 'Save paint');
  await capture(page, 'palette-custom-paint-errors');
});

test('editing and deleting a custom paint', async ({ page }) => {
  const paintId = await seedBrowser(page, async (library) => {
    const paintAId = await seedCustomPaint(library, await seedStudioPalette(library));
    await createRecipe(library, createRecipeInput({ name: 'Evening sky', paintAId }));
    return paintAId;
  });
  await openApp(page, `/custom-paint?paintId=${paintId}`);
  await page.getByText('From I, the most lasting').scrollIntoViewIfNeeded();
  await capture(page, 'palette-custom-paint-properties', { allSizes: true });
  await clickButton(page, 'Delete paint');
  await capture(page, 'palette-custom-paint-delete');
});
