// The `test` fixture blocks every request but the preview's own files, and fails on any other.
import type { Page } from '@playwright/test';
import { openApp, openTab } from '../support/open-app';
import { expect, test } from '../support/test';

const PAINT_NAMES = [
  'Hansa Yellow Light',
  'French Ultramarine',
  'Quinacridone Rose',
  'Burnt Sienna',
  'Viridian',
  'Indigo',
];

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getMixes = (page: Page) => page.getByRole('button', { name: /% match, .*% water/ });

async function createPalette(page: Page, name: string) {
  await getButton(page, 'New palette').tap();
  await getField(page, 'Palette name').fill(name);
  await getButton(page, 'Create palette').tap();
}

async function createStudioPalette(page: Page) {
  await createPalette(page, 'Studio');
  await getButton(page, 'Add paints').tap();
  for (const name of PAINT_NAMES) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).tap();
  }
  await getButton(page, 'Add 6 paints').tap();
  await page
    .getByText(/^6 paints · /)
    .last()
    .waitFor();
}

async function addCustomPaint(page: Page, name: string, hex: string) {
  await getButton(page, 'Add a custom paint').tap();
  await getField(page, 'Paint name').fill(name);
  await getField(page, 'Hex colour').fill(hex);
  await getButton(page, 'Save paint').tap();
  await getButton(page, new RegExp(`^${name}, `)).waitFor();
}

async function setTarget(page: Page, hex: string) {
  await openTab(page, 'Mix');
  await getField(page, 'Hex colour').fill(hex);
}

test.beforeEach(({ page }) => openApp(page));

test('check 12 with check 2: a new palette is still there after a restart', async ({ page }) => {
  await createStudioPalette(page);

  await openApp(page);
  await getButton(page, /^Studio, 6 paints/).tap();

  await expect(page.getByRole('switch', { name: 'Active palette' })).toBeChecked();
  await expect(getButton(page, /, P[A-Z]/)).toContainText(PAINT_NAMES);
});

test('a target gets five suggestions from catalog paints', async ({ page }) => {
  await createStudioPalette(page);
  await setTarget(page, '#4C8C3A');
  await expect(getMixes(page)).toHaveCount(5);
});

test('check 12 with check 5: pure yellow and pure blue give one mix', async ({ page }) => {
  await createPalette(page, 'Primaries');
  await addCustomPaint(page, 'Yellow', '#FFFF00');
  await addCustomPaint(page, 'Blue', '#0000FF');

  await setTarget(page, '#4C8C3A');

  await expect(getMixes(page)).toHaveCount(1);
  await expect(getMixes(page)).toContainText(/([2-7][05]|80):([2-7][05]|80) · /);
  await expect(page.getByText(/estimate.*paper, pigment load/)).toBeVisible();
});

test('check 12 with check 10: a saved recipe is the same after a restart', async ({ page }) => {
  await createStudioPalette(page);
  await setTarget(page, '#4C8C3A');
  await getMixes(page).first().tap();
  await getButton(page, 'Save to Mixing Book').tap();
  await getField(page, 'Name').fill('Sap green glaze');
  await getButton(page, 'Save recipe').tap();
  const savedLabel = await getButton(page, /^Sap green glaze, /).getAttribute('aria-label');

  await openApp(page);
  await openTab(page, 'Mixing Book');

  await expect(getButton(page, savedLabel)).toBeVisible();
});
