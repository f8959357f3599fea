import type { Page } from '@playwright/test';
import { openApp, openTab } from '../support/open-app';
import { createPhotoTouch, loadScene, pickFile } from '../support/photo';
import { expect, test } from '../support/test';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

test('from a fresh install, a recipe mixed from a photo reopens with that photo', async ({
  page,
}) => {
  await openApp(page);
  await clickButton(page, /^Classic 12 starter set/);
  await page.getByRole('button', { name: 'Add paints' }).waitFor();
  await openTab(page, 'Reference');
  await pickFile(page, loadScene('canyon'));
  await (await createPhotoTouch(page)).tap({ x: 0.5, y: 0.4 });
  await clickButton(page, /% match, .*% water/);
  await clickButton(page, 'Save to Mixing Book');
  await page.getByLabel('Name', { exact: true }).fill('First wash');
  await clickButton(page, 'Save recipe');
  await page.getByRole('button', { name: /^First wash/ }).waitFor();

  await openApp(page);
  await openTab(page, 'Mixing Book');
  await clickButton(page, /^First wash/);

  await expect(page.getByText('From your photo')).toBeVisible();
});
