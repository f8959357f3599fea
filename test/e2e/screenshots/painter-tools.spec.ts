import type { Page } from '@playwright/test';
import type { Library } from '@/data/library';
import { createPalette } from '@/data/palettes';
import { STARTER_SETS } from '@/domain/catalog/starter-sets';
import catalog from '../../../assets/catalog.json';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from '../../fixtures/image-files';
import { seedCatalogPalette } from '../../fixtures/seed-catalog-palette';
import { seedPhoto } from '../../fixtures/seed-photo';
import { failAllocations, shortenTimeSlices, stallTaskAtProgress } from '../support/app-states';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { dragChart, locateChart, openPalette, selectSegment } from '../support/painter-tools';
import { loadScene } from '../support/photo';
import { test } from '../support/test';

const PAIR_IDS = ['ds-french-ultramarine', 'ds-burnt-sienna'];
const SAMPLE_POINTS = [
  { x: 0.1, y: 0.15 },
  { x: 0.25, y: 0.7 },
  { x: 0.42, y: 0.3 },
  { x: 0.58, y: 0.6 },
  { x: 0.75, y: 0.45 },
  { x: 0.92, y: 0.8 },
];

function seedPair(library: Library) {
  return createPalette(library, { name: 'Two paints', paintIds: PAIR_IDS });
}

async function openFewestPaints(
  page: Page,
  seedPalette: (library: Library) => Promise<unknown>,
  points = SAMPLE_POINTS,
) {
  const { photoId } = await seedBrowser(page, async (library) => {
    await seedPalette(library);
    return seedPhoto(library, loadScene('canyon'), points);
  });
  await openApp(page, `/fewest-paints?photoId=${photoId}`);
}

async function openColorRange(page: Page) {
  await selectSegment(page, 'Colour range');
  await page.getByText('of everyday colours', { exact: true }).waitFor({ timeout: 120_000 });
}

/** A browser ignores `maxFontSizeMultiplier`, so this exempts the capped axis labels from 200% text. */
async function capAxisLabels(page: Page) {
  await page.addStyleTag({
    content:
      '#root :is([role="img"], [aria-hidden]) .text-micro { font-size: 11px !important; line-height: 14px !important; }',
  });
}

async function scrollToText(page: Page, text: string) {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('chart and range with 12 paints', async ({ page }) => {
  await openPalette(page, seedStudioPalette);
  await selectSegment(page, 'Mixing chart');
  await locateChart(page).waitFor();
  await capAxisLabels(page);
  await capture(page, 'chart-12', { allSizes: true });
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await capture(page, 'chart-list', { allSizes: true });

  await openColorRange(page);
  await capture(page, 'range-12', { allSizes: true });
  await selectSegment(page, 'Light');
  await page.getByRole('checkbox', { name: 'Show Pyrrol Scarlet on the wheel' }).click();
  await capture(page, 'range-12-light');
  await selectSegment(page, 'Dark');
  await capture(page, 'range-12-dark');
  await scrollToText(page, 'Weakest area');
  await capture(page, 'range-findings', { allSizes: true });
  await page
    .getByRole('button', { name: /^Preview / })
    .first()
    .click();
  await capture(page, 'range-preview', { allSizes: true });
});

test('chart and range with 2 paints', async ({ page }) => {
  await openPalette(page, seedPair);
  await selectSegment(page, 'Mixing chart');
  await capture(page, 'chart-2');
  await openColorRange(page);
  await capture(page, 'range-2');
});

test('chart and range with 60 paints', async ({ page }) => {
  await openPalette(page, (library) => seedCatalogPalette(library, 60));
  await selectSegment(page, 'Mixing chart');
  await dragChart(page, -150, -330);
  await capture(page, 'chart-60');
  await openColorRange(page);
  await capture(page, 'range-60');
  await scrollToText(page, 'Near-duplicates');
  await capture(page, 'range-duplicates', { allSizes: true });
});

test('chart and range with too few paints', async ({ page }) => {
  await openPalette(page, (library) => seedCatalogPalette(library, 1));
  await selectSegment(page, 'Mixing chart');
  await capture(page, 'chart-empty');
  await selectSegment(page, 'Colour range');
  await capture(page, 'range-empty');
});

test('chart while it is painted', async ({ page }) => {
  await openPalette(page, (library) => seedCatalogPalette(library, 60));
  await shortenTimeSlices(page);
  await stallTaskAtProgress(page, 40);
  await selectSegment(page, 'Mixing chart');
  await page.locator('[role="progressbar"][aria-valuenow="40"]').waitFor();
  await capture(page, 'chart-loading');
});

test('range while it is measured', async ({ page }) => {
  await openPalette(page, (library) => seedCatalogPalette(library, 40));
  await stallTaskAtProgress(page, 10);
  await selectSegment(page, 'Colour range');
  await page.locator('[role="progressbar"]:not([aria-valuenow="0"])').waitFor();
  await capture(page, 'range-loading');
});

test('range after an allocation fails', async ({ page }) => {
  await openPalette(page, seedStudioPalette);
  await failAllocations(page);
  await selectSegment(page, 'Colour range');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture(page, 'range-error');
});

test('ratio-by-water grid', async ({ page }) => {
  await openApp(page, `/paint-pair?paintAId=${PAIR_IDS[0]}&paintBId=${PAIR_IDS[1]}`);
  await capAxisLabels(page);
  await capture(page, 'chart-pair', { allSizes: true });
  await page
    .getByRole('button', { name: /most neutral$/ })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'chart-pair-neutral');
  await openApp(page, '/paint-pair?paintAId=ds-hansa-yellow-light&paintBId=ds-prussian-blue');
  await capture(page, 'chart-pair-green');
});

test('fewest paints', async ({ page }) => {
  await openFewestPaints(page, seedStudioPalette);
  await page.getByText('How to mix each sample').waitFor();
  await capture(page, 'fewest-paints', { allSizes: true });
  await scrollToText(page, 'How to mix each sample');
  await capture(page, 'fewest-paints-recipes');
  await page.getByRole('button', { name: 'Save as a palette' }).click();
  await capture(page, 'fewest-paints-save');
  await page.getByRole('button', { name: 'Save palette' }).click();
  await capture(page, 'fewest-paints-saved');
});

test('fewest paints when no six are close enough', async ({ page }) => {
  const { paintIds } = STARTER_SETS.find(({ id }) => id === 'classic-12');
  const stripeHexes = catalog.paints
    .filter(({ id }) => paintIds.includes(id))
    .map(({ hex }) => hex);
  const points = stripeHexes.map((_, index) => ({ x: (index + 0.5) / stripeHexes.length, y: 0.5 }));
  const { photoId } = await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    return seedPhoto(library, encodePng(createStripedRaster(stripeHexes)), points);
  });
  await openApp(page, `/fewest-paints?photoId=${photoId}`);
  await page.getByText('The best 6 paints').waitFor();
  await capture(page, 'fewest-paints-best-six');
});

test('fewest paints without samples', async ({ page }) => {
  await openFewestPaints(page, seedStudioPalette, []);
  await capture(page, 'fewest-paints-no-samples');
});

test('fewest paints without a palette', async ({ page }) => {
  await openFewestPaints(page, async () => undefined);
  await capture(page, 'fewest-paints-no-palette');
});
