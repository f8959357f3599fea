import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const EXPORTED_PREVIEW_PORT = 4173;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** Set PREVIEW_URL to test a running `npm run dev` instead of the export in build/preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  fullyParallel: true,
  // Touch flows depend on timing, which a busy runner upsets. A retried pass is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'flows', testDir: 'test/e2e/flows' },
    { name: 'screenshots', testDir: 'test/e2e/screenshots' },
    { name: 'speed', testDir: 'benchmark/ui' },
  ],
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-quic', '--enable-unsafe-swiftshader'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv build/preview --single --quiet --host 127.0.0.1 --port ${EXPORTED_PREVIEW_PORT}`,
        port: EXPORTED_PREVIEW_PORT,
      },
});
