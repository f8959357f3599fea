import type { Page } from '@playwright/test';
import { deleteCustomPaint } from '@/data/custom-paints';
import type { Library } from '@/data/library';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { getEditorUrl, seedCustomPaint, seedRecipe } from '../../fixtures/seed-mixing';
import { seedPhoto } from '../../fixtures/seed-photo';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { loadScene } from '../support/photo';
import { test } from '../support/test';

const RECIPES = [
  ['Shallow sea', 'water', '#74BFAE', 'ds-viridian', 'ds-cerulean-blue'],
  ['Dusk violet', 'shadow', '#86699A', 'ds-permanent-alizarin-crimson', 'ds-french-ultramarine'],
  ['Warm skin, light', 'portrait', '#F2C4A2', 'ds-yellow-ochre', 'ds-pyrrol-scarlet'],
  ['Storm cloud', 'sky', '#7C8CA3', 'ds-french-ultramarine', 'ds-paynes-gray'],
  ['Sap green glaze', 'foliage', '#80AE6A', 'ds-sap-green', 'ds-cerulean-blue'],
];

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

async function seedBook(library: Library) {
  await seedStudioPalette(library);
  const { sampleIds } = await seedPhoto(library, loadScene('canyon'), [{ x: 0.6, y: 0.4 }]);
  const notes = 'Two coats on cold-pressed paper. Let the first dry fully, or the blue lifts.';
  for (const [name, tag, targetHex, paintAId, paintBId] of RECIPES) {
    const sampleId = sampleIds[0];
    await seedRecipe(library, {
      name,
      tags: [tag],
      targetHex,
      paintAId,
      paintBId,
      notes,
      sampleId,
    });
  }
}

test('the empty book', async ({ page }) => {
  await openApp(page, '/mixing-book');
  await page.getByText('Save a mix to see it here.').waitFor();
  await capture(page, 'book-empty');
});

test('the list and a recipe', async ({ page }) => {
  await seedBrowser(page, seedBook);
  await openApp(page, '/mixing-book');
  await page.getByText('Storm cloud').waitFor();
  await capture(page, 'book-list', { allSizes: true });
  await page.getByRole('searchbox').fill('harbour');
  await capture(page, 'book-no-results');
  await clickButton(page, 'Show all recipes');

  await clickButton(page, /^Storm cloud, /);
  await capture(page, 'book-recipe', { allSizes: true });
  await page.getByText(/^Every match is an estimate/).scrollIntoViewIfNeeded();
  await capture(page, 'book-recipe-photo');
  await clickButton(page, 'Delete recipe');
  await capture(page, 'book-delete');
});

test('the form', async ({ page }) => {
  await seedBrowser(page, seedBook);
  await openApp(page, getEditorUrl({ ratioA: '80', water: '20' }));
  await clickButton(page, 'Save to Mixing Book');
  await clickButton(page, 'Add tag foliage');
  await capture(page, 'book-form', { allSizes: true });
  await page.getByLabel('Name', { exact: true }).fill('');
  await clickButton(page, 'Save recipe');
  await capture(page, 'book-form-error');
  await clickButton(page, 'Back');
  await capture(page, 'book-form-discard');
});

test('a removed paint and long text', async ({ page }) => {
  await seedBrowser(page, async (library) => {
    const paletteId = await seedStudioPalette(library);
    const paintAId = await seedCustomPaint(library, paletteId, 'Grandmother’s lemon', '#F7E600');
    await seedRecipe(library, {
      paintAId,
      name: 'Sunlit hedgerow behind the old mill, second attempt in June',
      tags: ['foliage', 'summer sketchbook', 'plein air', 'wet in wet', 'mill'],
    });
    await deleteCustomPaint(library, paintAId);
  });
  await openApp(page, '/mixing-book');
  await page.getByText(/^Sunlit hedgerow/).waitFor();
  await capture(page, 'book-long-text');
  await clickButton(page, /^Sunlit hedgerow/);
  await capture(page, 'book-recipe-removed-paint');
  await clickButton(page, 'Reopen in editor');
  await capture(page, 'book-editor-removed-paint', { allSizes: true });
});
