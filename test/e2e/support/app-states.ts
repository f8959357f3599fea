import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import type { Library } from '@/data/library';

/** Keeps the next write from completing. Every later read waits behind it, and so stays loading. */
export async function stallStorage(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set: () => undefined });
  });
}

/** Makes every query of `tableName` fail. Call it last in a seed. */
export async function makeTableUnreadable({ db }: Library, tableName: string) {
  await sql`alter table ${sql.table(tableName)} rename to unreadable`.execute(db);
}

/** Keeps every later read of a photo's file from completing. */
export async function stallPhotoReads(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => ({});
  });
}

/** Makes each time slice of a background task end after one step, so that a short task pauses. */
export async function shortenTimeSlices(page: Page) {
  await page.evaluate(() => {
    const CLOCK_STEP_MS = 10;
    let time = Date.now();
    Date.now = () => (time += CLOCK_STEP_MS);
  });
}

/** Stops each background task once a progress bar shows `minProgressPct` or more. */
export async function stallTaskAtProgress(page: Page, minProgressPct: number) {
  await page.evaluate((minProgressPct) => {
    const RENDER_DELAY_MS = 50;
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (handler, delay, ...args) => {
      // A task pauses with `setTimeout(resolve, 0)`, and `resolve` is a nameless native function.
      const isTaskPause = delay === 0 && handler.name === '' && /native code/.test(String(handler));
      if (!isTaskPause) return setRealTimeout(handler, delay, ...args);
      return setRealTimeout(() => {
        const progressPct = Number(document.querySelector('[role="progressbar"]')?.ariaValueNow);
        if (!(progressPct >= minProgressPct)) handler();
      }, RENDER_DELAY_MS);
    };
  }, minProgressPct);
}

/** Makes the typed array allocations of a background task fail, as they do without memory. */
export async function failAllocations(page: Page) {
  await page.evaluate(() => {
    window.Int32Array = new Proxy(window.Int32Array, {
      construct(RealInt32Array, args) {
        if (typeof args[0] === 'number') throw new RangeError('Array buffer allocation failed');
        return new RealInt32Array(...args);
      },
    });
  });
}

/** Makes the page's IndexedDB writes throw, as on a full disk. */
export function failBrowserWrites(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Injected write failure');
    };
  });
}
