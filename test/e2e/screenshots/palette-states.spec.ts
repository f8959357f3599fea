import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { failBrowserWrites, makeTableUnreadable } from '../support/app-states';
import { capture } from '../support/capture';
import { openApp, seedBrowser } from '../support/open-app';
import { test } from '../support/test';

for (const [name, url] of [
  ['palette-list-error', '/'],
  ['palette-detail-error', '/palettes/any'],
  ['catalog-error', '/catalog'],
  ['paint-detail-error', '/(tabs)/(catalog)/paints/ds-viridian'],
]) {
  test(name, async ({ page }) => {
    await seedBrowser(page, (library) => makeTableUnreadable(library, 'palettes'));
    await openApp(page, url);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture(page, name);
  });
}

test('palette-not-found', async ({ page }) => {
  await openApp(page, '/palettes/missing');
  await capture(page, 'palette-not-found');
});

test('picker-save-failed', async ({ page }) => {
  const paletteId = await seedBrowser(page, seedStudioPalette);
  await openApp(page, `/add-paints?paletteId=${paletteId}`);
  await page.getByRole('checkbox', { name: /^Cadmium Lemon,/ }).click();
  await failBrowserWrites(page);
  await page.getByRole('button', { name: 'Add 1 paint' }).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'picker-save-failed');
});
