import type { Page } from '@playwright/test';
import { createPalette } from '@/data/palettes';
import { seedCatalogPalette } from '../../fixtures/seed-catalog-palette';
import { DEEP_BLUE_HEX, seedWarmPalette, YELLOW_ID } from '../../fixtures/seed-mixing';
import {
  failAllocations,
  makeTableUnreadable,
  stallStorage,
  stallTaskAtProgress,
} from '../support/app-states';
import { capture } from '../support/capture';
import { openApp, openTab, seedBrowser } from '../support/open-app';
import { test } from '../support/test';

/** No wash is as bright as this magenta, and these include the nearest catalog paints. */
const MAGENTA_HEX = '#FF00FF';
const PINK_PAINT_IDS = [YELLOW_ID, 'ds-opera-pink', 'ds-cobalt-violet', 'ds-quinacridone-lilac'];

const getImproveButton = (page: Page) => page.getByRole('button', { name: /^Improve match/ });
const selectLargePalette = (page: Page) => page.getByRole('radio', { name: 'Studio' }).click();

/** The active palette's index is built at start-up, so only a switch starts one on demand. */
async function openPaletteSheet(page: Page) {
  await seedBrowser(page, async (library) => {
    await seedWarmPalette(library);
    await seedCatalogPalette(library, 60);
  });
  await openApp(page, '/mix');
  await page
    .getByRole('button', { name: /% match, / })
    .first()
    .waitFor();
  await page.getByRole('button', { name: /^Switch palette/ }).click();
}

test('no palette', async ({ page }) => {
  await openApp(page, '/mix');
  await page.getByText(/at least 2 paints/).waitFor();
  await capture(page, 'mix-no-palette');
});

test('too few paints', async ({ page }) => {
  await seedBrowser(page, (library) =>
    createPalette(library, { name: 'Studio', paintIds: [YELLOW_ID] }),
  );
  await openApp(page, '/mix');
  await page.getByText(/at least 2 paints/).waitFor();
  await capture(page, 'mix-too-few-paints');
});

test('a large palette while its mixes are prepared', async ({ page }) => {
  await openPaletteSheet(page);
  await stallTaskAtProgress(page, 30);
  await selectLargePalette(page);
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'mix-progress');
});

test('mixes that could not be prepared', async ({ page }) => {
  await openPaletteSheet(page);
  await failAllocations(page);
  await selectLargePalette(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture(page, 'mix-search-error');
});

test('Improve match while it searches', async ({ page }) => {
  await seedBrowser(page, seedWarmPalette);
  await openApp(page, `/mix?target=${DEEP_BLUE_HEX.slice(1)}`);
  await getImproveButton(page).waitFor();
  await stallTaskAtProgress(page, 5);
  await getImproveButton(page).click();
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'mix-improve-match-progress');
});

test('Improve match without a result', async ({ page }) => {
  await seedBrowser(page, (library) =>
    createPalette(library, { name: 'Pinks', paintIds: PINK_PAINT_IDS }),
  );
  await openApp(page, `/mix?target=${MAGENTA_HEX.slice(1)}`);
  await getImproveButton(page).click();
  await page.getByText('No single added paint improves this much.').waitFor();
  await capture(page, 'mix-improve-match-no-result');
});

test('the Mixing Book while it loads', async ({ page }) => {
  await openPaletteSheet(page);
  await stallStorage(page);
  await selectLargePalette(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await openTab(page, 'Mixing Book');
  await page.getByText('Opening your recipes…').waitFor();
  await capture(page, 'book-loading');
});

for (const { tableName, url, name } of [
  { tableName: 'palettes', url: '/mix', name: 'mix-read-error' },
  { tableName: 'recipes', url: '/mixing-book', name: 'book-read-error' },
]) {
  test(`unreadable ${tableName}`, async ({ page }) => {
    await seedBrowser(page, (library) => makeTableUnreadable(library, tableName));
    await openApp(page, url);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(page, name);
  });
}
