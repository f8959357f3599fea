import type { Page } from '@playwright/test';

/** Runs in the page. Scales each text and input as a phone does, up to its own limit. */
function scaleTexts(fontScale: number) {
  // The limit is a prop that does not reach the DOM, so it is read from React's tree.
  function findMaxScale(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
  }

  for (const element of document.querySelectorAll<HTMLElement>('[class*="font-"]')) {
    Object.assign(element.style, { fontSize: '', lineHeight: '' });
    const scale = Math.min(fontScale, findMaxScale(element));
    if (scale === 1) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Stands in for the system's text size, which a browser ignores. */
export async function setFontScale(page: Page, fontScale: number) {
  const LAYOUT_PASS_COUNT = 3;
  await page.evaluate((fontScale) => {
    document.documentElement.dataset.fontScale = String(fontScale);
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  // A layout that measures its text mounts new text in response, which then needs scaling too.
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    await page.evaluate(scaleTexts, fontScale);
    await page.waitForTimeout(300);
  }
}
