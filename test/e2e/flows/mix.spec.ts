import type { Page } from '@playwright/test';
import { seedStudioPalette } from '../../fixtures/create-seeded-services';
import { getEditorUrl, seedWarmPalette } from '../../fixtures/seed-mixing';
import { openApp, seedBrowser } from '../support/open-app';
import { expect, test } from '../support/test';
import { createTouch } from '../support/touch-drag';

const getCards = (page: Page) => page.getByRole('button', { name: /% match, .*% water/ });
const getSlider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
const getTargetFill = (page: Page) =>
  page.getByRole('img', { name: /^Target colour/ }).locator('div');

test('suggestions follow the finger on the picker', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/mix');
  await getCards(page).first().waitFor();
  const labels = new Set<string>();

  const touch = await createTouch(getSlider(page, 'Hue'));
  await touch.drag({ x: 0.05, y: 0.5 }, { x: 0.95, y: 0.5 }, async () =>
    labels.add(await getCards(page).first().getAttribute('aria-label')),
  );

  expect(labels.size).toBeGreaterThan(10);
});

test('the target swatch shows a typed color', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/mix');
  await page.getByLabel('Hex colour').fill('#4C8C3A');
  await expect(getTargetFill(page)).toHaveCSS('background-color', 'rgb(76, 140, 58)');
});

test('the target swatch and the hex agree after a drag', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/mix?target=00FF00');
  await getCards(page).first().waitFor();

  const touch = await createTouch(getSlider(page, 'Hue'));
  await touch.drag({ x: 0.5, y: 0.5 }, { x: 0, y: 0.5 });

  await expect(page.getByLabel('Hex colour')).toHaveValue('#FF0000');
  await expect(getTargetFill(page)).toHaveCSS('background-color', 'rgb(255, 0, 0)');
});

test('the rows stay still while a drag crosses into difficult colors', async ({ page }) => {
  await seedBrowser(page, seedWarmPalette);
  await openApp(page, '/mix?target=E8803A');
  await getCards(page).first().waitFor();
  const lastCardTops = new Set<number>();

  const touch = await createTouch(getSlider(page, 'Hue'));
  await touch.drag({ x: 0.1, y: 0.5 }, { x: 0.7, y: 0.5 }, async () =>
    lastCardTops.add((await getCards(page).last().boundingBox()).y),
  );

  await expect(page.getByText('A difficult colour')).toBeVisible();
  expect(lastCardTops.size).toBe(1);
});

test('the rows stay still while their cautions come and go', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/mix?target=D9573B');
  await getCards(page).first().waitFor();
  const lastCardTops = new Set<number>();

  const touch = await createTouch(getSlider(page, 'Hue'));
  await touch.drag({ x: 0.05, y: 0.5 }, { x: 0.95, y: 0.5 }, async () =>
    lastCardTops.add((await getCards(page).last().boundingBox()).y),
  );

  expect(lastCardTops.size).toBe(1);
});

test('check 6: the mix changes at each step of a drag on the water slider', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, getEditorUrl());
  const mixCaptions = new Set<string>();

  const touch = await createTouch(getSlider(page, 'Water'));
  await touch.drag({ x: 0.06, y: 0.5 }, { x: 0.65, y: 0.5 }, async () =>
    mixCaptions.add(await page.getByText(/^Your mix #/).textContent()),
  );

  await expect(page.getByText('60% · like coffee')).toBeVisible();
  expect(mixCaptions.size).toBeGreaterThanOrEqual(6);
});

test('a tap on a slider moves it to the nearest step', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, getEditorUrl({ ratioA: '10' }));
  await getSlider(page, 'Ratio').tap();
  await expect(page.getByText('50:50 · equal parts')).toBeVisible();
});

test('a vertical swipe over a slider leaves its value alone', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, getEditorUrl());

  const touch = await createTouch(getSlider(page, 'Water'));
  await touch.drag({ x: 0.8, y: 0.5 }, { x: 0.8, y: -3 });

  await expect(getSlider(page, 'Water')).toHaveAttribute('aria-valuenow', '0');
});

test('check 10: a tuned mix is in the Mixing Book after a reload', async ({ page }) => {
  await seedBrowser(page, seedStudioPalette);
  await openApp(page, '/mix');
  await getCards(page).first().click();
  const touch = await createTouch(getSlider(page, 'Ratio'));
  await touch.drag({ x: 0.5, y: 0.5 }, { x: 1, y: 0.5 });
  await expect(getSlider(page, 'Ratio')).toHaveAttribute('aria-valuenow', '95');
  const [match] = /\d+% match/.exec(await page.getByRole('status').getAttribute('aria-label'));
  await page.getByRole('button', { name: 'Save to Mixing Book' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Sap green glaze');
  await page.getByRole('button', { name: 'Save recipe' }).click();
  await page.getByRole('heading', { name: 'Mixing Book' }).waitFor();

  await page.reload();

  await expect(
    page.getByRole('button', { name: new RegExp(`^Sap green glaze, .*${match}, .*95 to 5`) }),
  ).toBeVisible();
});
