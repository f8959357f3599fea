import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { setFontScale } from './font-scale';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than every transition, so that a capture shows the final frame. */
const SETTLE_MS = 450;
const EXTRA_VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

async function saveScreenshot(page: Page, variant: string, name: string, readyLocator?: Locator) {
  await page.waitForTimeout(SETTLE_MS);
  if (readyLocator) {
    await readyLocator.waitFor();
    await page.waitForTimeout(SETTLE_MS);
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

async function expectAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch and by screen reader gesture, neither of which needs a tab stop.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

interface CaptureOptions {
  /** Also saves the state on a small phone, on a tablet and with 200% text. */
  allSizes?: boolean;
  /** Awaited before each image, for content that is laid out again after a resize. */
  readyLocator?: Locator;
}

/** Saves the current state in light and dark, and checks its accessibility in both. */
export async function capture(
  page: Page,
  name: string,
  { allSizes = false, readyLocator }: CaptureOptions = {},
) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, colorScheme, name, readyLocator);
    await expectAccessible(page, `${name} (${colorScheme})`);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (!allSizes) return;

  const phoneViewport = page.viewportSize();
  for (const [variant, viewport] of Object.entries(EXTRA_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, variant, name, readyLocator);
  }
  await page.setViewportSize(phoneViewport);
  await setFontScale(page, 2);
  await saveScreenshot(page, 'large-text', name, readyLocator);
  await setFontScale(page, 1);
}
