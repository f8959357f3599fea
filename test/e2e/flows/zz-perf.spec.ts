import { listPaints } from '@/data/paints';
import { createPalette } from '@/data/palettes';
import { openApp, seedBrowser } from '../support/open-app';
import { test } from '../support/test';
for (const n of [12, 60])
  test('perf ' + n, async ({ page }) => {
    test.setTimeout(120000);
    await seedBrowser(page, async (l) =>
      createPalette(l, {
        name: 'Studio',
        paintIds: (await listPaints(l))
          .filter((_, i) => i % 5 === 0)
          .slice(0, n)
          .map((p) => p.id),
      }),
    );
    await openApp(page);
    await page.waitForTimeout(1500);
    const s = await page.context().newCDPSession(page);
    await s.send('Performance.enable', { timeDomain: 'threadTicks' });
    await s.send('Profiler.enable');
    await s.send('Profiler.setSamplingInterval', { interval: 200 });
    const cpu = async () =>
      Object.fromEntries(
        (await s.send('Performance.getMetrics')).metrics.map((m) => [m.name, m.value * 1000]),
      );
    if (process.env.RATE)
      await s.send('Emulation.setCPUThrottlingRate', { rate: +process.env.RATE });
    async function m(name, loc, prof = false) {
      const h = await loc.elementHandle();
      if (prof) await s.send('Profiler.start');
      await page
        .context()
        .browser()
        .startTracing(page, {
          categories: ['disabled-by-default-devtools.timeline', 'devtools.timeline'],
        });
      const a = await cpu();
      const r = await h.evaluate(async (e) => {
        const t = performance.now();
        e.click();
        const f = [];
        let last = t;
        let tiles = 0;
        while (performance.now() - t < 1500) {
          await new Promise((r) => requestAnimationFrame(() => setTimeout(r)));
          const n = performance.now();
          if (!f.length || n - last > 40) f.push(Math.round(n - last));
          last = n;
          if (!tiles && [...document.querySelectorAll('[aria-label*=", P"]')].length >= 9)
            tiles = Math.round(n - t);
        }
        return `frames ${f.join(',')} tiles@${tiles}`;
      });
      const b = await cpu();
      const ev = JSON.parse((await page.context().browser().stopTracing()).toString()).traceEvents;
      const c = ev.find((e) => e.name === 'EventDispatch' && e.args.data.type === 'click');
      const T = ev
        .filter(
          (e) => e.name === 'RunTask' && e.tid === c.tid && e.pid === c.pid && e.ts + e.dur >= c.ts,
        )
        .sort((x, y) => x.ts - y.ts);
      const p = ev
        .filter((e) => e.name === 'Paint' && e.tid === c.tid && e.ts > c.ts)
        .sort((x, y) => x.ts - y.ts)[0];
      console.log(
        n,
        name,
        'cpuToPaint',
        p && Math.round((p.tts - c.tts) / 1000),
        'tasks',
        T.filter((e) => e.tdur > 12000)
          .map((e) => Math.round(e.tdur / 1000))
          .join(','),
        '|',
        r,
        ['ScriptDuration', 'LayoutDuration', 'RecalcStyleDuration', 'TaskDuration']
          .map((k) => k.slice(0, 6) + '=' + Math.round(b[k] - a[k]))
          .join(' '),
      );
      if (prof) {
        const { profile } = await s.send('Profiler.stop');
        require('fs').writeFileSync('/tmp/palette-prof.json', JSON.stringify(profile));
        const t = {};
        for (const x of profile.nodes) {
          const k = x.callFrame.functionName + ':' + x.callFrame.lineNumber;
          t[k] = (t[k] ?? 0) + x.hitCount;
        }
        console.log(
          Object.entries(t)
            .sort((a, b) => b[1] - a[1])
            .slice(0, 22)
            .map((x) => x.join('='))
            .join('  '),
        );
      }
    }
    if (n === 60) {
      await m('open', page.getByRole('button', { name: /^Studio, / }), !!process.env.PROF);
      await page.getByRole('button', { name: 'Back' }).click();
      await page.waitForTimeout(500);
      await m('reopen', page.getByRole('button', { name: /^Studio, / }));
      await m('chart', page.getByText('Mixing chart', { exact: true }));
      await m('return', page.getByText('Paints', { exact: true }));
      await m('sheet', page.locator('[aria-label*=", P"]').nth(1));
      await m('remove', page.getByRole('button', { name: 'Remove from palette' }));
    } else {
      await m('catalog', page.getByRole('tab', { name: 'Catalogue' }), !!process.env.PROF);
      await m('filters', page.getByRole('button', { name: 'Filters' }));
      await m('chip', page.getByRole('checkbox', { name: 'Blues' }));
      await m('close', page.getByRole('button', { name: 'Close' }));
      await m('detail', page.getByRole('button', { name: /^Smalt Hue/ }));
      await page.getByRole('tab', { name: 'Palette' }).click();
      await page.getByRole('button', { name: /^Studio, / }).click();
      await page.waitForTimeout(1000);
      await m('picker', page.getByRole('button', { name: 'Add paints' }));
      await m('select', page.getByRole('checkbox', { name: /^Cadmium Lemon/ }));
      await m('select', page.getByRole('checkbox', { name: /^Lemon Yellow/ }));
      await m('custom', page.getByRole('button', { name: 'New custom paint' }).last());
    }
  });
