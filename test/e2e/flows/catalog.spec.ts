import { createPalette } from '@/data/palettes';
import { openApp, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';

const FAMILY_TITLES = ['Yellows', 'Reds', 'Blues'];
const PAINTS_PER_FAMILY = 4;

test('picker mode adds 12 paints from three hue families in under 20 taps', async ({ page }) => {
  const paletteId = await seedBrowser(page, (library) => createPalette(library, { name: 'Box' }));
  await openApp(page, `/add-paints?paletteId=${paletteId}`);
  let tapCount = 0;
  const tap = (locator) => {
    tapCount += 1;
    return locator.tap();
  };

  for (const title of FAMILY_TITLES) {
    await tap(page.getByRole('button', { name: `Show ${title}` }));
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    for (let index = 0; index < PAINTS_PER_FAMILY; index += 1) {
      await tap(page.getByRole('checkbox', { checked: false }).first());
    }
    await tap(page.getByRole('button', { name: `Remove filter ${title}` }));
  }
  await tap(page.getByRole('button', { name: 'Add 12 paints' }));

  await expect(page).toHaveURL('/');
  await expect(page.getByText(/^12 paints/).first()).toBeVisible();
  expect(tapCount).toBeLessThan(20);
});

test('a search after scrolling starts at its best match', async ({ page }) => {
  await openApp(page, '/catalog');
  const firstRow = page.getByRole('button', { name: /^Hansa Yellow Light,/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 12_000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('searchbox').fill('burnt sienna');
  await expect(page.getByRole('button', { name: /^Burnt Sienna,/ })).toBeInViewport();
});
