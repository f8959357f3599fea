import type { Page } from '@playwright/test';
import { createPalette } from '@/data/palettes';
import { predictWashes } from '@/domain/mixing/predict-washes';
import { spectralModel } from '@/domain/mixing/spectral-model';
import type { Paint } from '@/domain/paint';
import catalog from '../../../assets/catalog.json';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { DEEP_BLUE_HEX, getEditorUrl, seedWarmPalette } from '../../fixtures/seed-mixing';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { test } from '../support/test';

const ULTRAMARINE = catalog.paints.find(({ id }) => id === 'ds-french-ultramarine') as Paint;
const LONG_NAME_PAINT_IDS = [
  'ds-sleeping-beauty-turquoise-genuine',
  'ds-enviro-friendly-yellow-iron-oxide',
  'generic-pearl-rose',
  'ds-opera-pink',
];
const ADD_BUTTON_NAME = /^Add .* to palette$/;

const getFirstCard = (page: Page) => page.getByRole('button', { name: /% match, / }).first();
const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function closeSheet(page: Page) {
  await clickButton(page, 'Close');
  await page.getByRole('button', { name: 'Close' }).waitFor({ state: 'detached' });
}

test('suggestions and the editor', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    await seedStudioPalette(library);
    await seedWarmPalette(library);
  });
  await openApp(page, '/mix');
  await getFirstCard(page).waitFor();
  await capture(page, 'mix-suggestions', { allSizes: true });

  // A reload releases the heights that the rows kept from the large-text capture.
  await page.reload();
  await clickButton(page, /^Switch palette/);
  await capture(page, 'mix-palette-sheet');
  await closeSheet(page);

  await getFirstCard(page).click();
  await clickButton(page, 'Less water');
  await capture(page, 'mix-editor', { allSizes: true });
  await clickButton(page, /^Swap /);
  await capture(page, 'mix-editor-swap');
});

test('a target that one paint reaches', async ({ page }) => {
  const [washHex] = predictWashes(ULTRAMARINE, [30], spectralModel);
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, `/mix?target=${washHex.slice(1)}`);
  await page.getByText('One paint will do').waitFor();
  await capture(page, 'mix-single-paint');
});

test('a white target', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/mix?target=FFFFFF');
  await page.getByText('Leave the paper bare').waitFor();
  await capture(page, 'mix-bare-paper');
});

test('a difficult target', async ({ page }) => {
  await seedBrowser(page, seedWarmPalette);
  await openApp(page, `/mix?target=${DEEP_BLUE_HEX.slice(1)}`);
  await getFirstCard(page).waitFor();
  await capture(page, 'mix-difficult', { allSizes: true });

  await page.reload();
  await clickButton(page, 'Improve match');
  await page.getByRole('button', { name: ADD_BUTTON_NAME }).first().waitFor();
  await capture(page, 'mix-improve-match', { allSizes: true });
  await closeSheet(page);
  await page.getByRole('button', { name: ADD_BUTTON_NAME }).first().waitFor({ state: 'detached' });

  await getFirstCard(page).click();
  await page.getByRole('button', { name: ADD_BUTTON_NAME }).last().scrollIntoViewIfNeeded();
  await capture(page, 'mix-editor-improve-match');
});

test('long names and specialist paints', async ({ page }) => {
  await seedBrowser(page, (library) =>
    createPalette(library, {
      name: 'The big studio box by the north window',
      paintIds: LONG_NAME_PAINT_IDS,
    }),
  );
  await openApp(page, '/mix?target=F58FB5');
  await getFirstCard(page).waitFor();
  await capture(page, 'mix-long-names', { allSizes: true });

  const [paintAId, , , paintBId] = LONG_NAME_PAINT_IDS;
  await openApp(page, getEditorUrl({ paintAId, paintBId, target: '8A7FB0', water: '30' }));
  await capture(page, 'mix-editor-long-names', { allSizes: true });
  await page.reload();
  await page
    .getByText(/^Every match is an estimate/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture(page, 'mix-editor-cautions');
});
