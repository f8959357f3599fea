// Tiles each directory of build/screenshots into sheets, in build/screenshots/contact-sheets.
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';

const SCREENSHOT_DIRECTORY = 'build/screenshots';
const SHEET_DIRECTORY = `${SCREENSHOT_DIRECTORY}/contact-sheets`;
const IMAGES_PER_SHEET = 10;

function formatSheet(directory: string, fileNames: string[]): string {
  const figures = fileNames.map((fileName) => {
    const base64 = readFileSync(`${directory}/${fileName}`, 'base64');
    return `<div>${fileName}<img width="390" src="data:image/png;base64,${base64}"></div>`;
  });
  return `<body style="display: grid; grid-template-columns: repeat(5, 390px); gap: 12px;
    background: #999; font: 16px sans-serif">${figures.join('')}</body>`;
}

async function createContactSheets(): Promise<void> {
  rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  const variants = readdirSync(SCREENSHOT_DIRECTORY);
  mkdirSync(SHEET_DIRECTORY);
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 2014, height: 400 } });
  for (const variant of variants) {
    const directory = `${SCREENSHOT_DIRECTORY}/${variant}`;
    const fileNames = readdirSync(directory);
    for (let start = 0; start < fileNames.length; start += IMAGES_PER_SHEET) {
      await page.setContent(
        formatSheet(directory, fileNames.slice(start, start + IMAGES_PER_SHEET)),
      );
      const path = `${SHEET_DIRECTORY}/${variant}-${start / IMAGES_PER_SHEET + 1}.png`;
      await page.screenshot({ path, fullPage: true });
    }
    console.log(`${variant}: ${fileNames.length} screenshots`);
  }
  await browser.close();
}

void createContactSheets();
