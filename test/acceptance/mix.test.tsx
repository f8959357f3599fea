import { screen, waitFor } from 'expo-router/testing-library';
import type { Library } from '@/data/library';
import { createPalette } from '@/data/palettes';
import { getSettings } from '@/data/settings';
import { DISCLAIMER } from '@/domain/advice/cautions';
import { predictWashes } from '@/domain/mixing/predict-washes';
import { spectralModel } from '@/domain/mixing/spectral-model';
import catalog from '../../assets/catalog.json';
import { createPaint } from '../fixtures/create-paint';
import { seedStudioPalette } from '../fixtures/create-seeded-services';
import {
  DEEP_BLUE_HEX,
  GREEN_HEX,
  seedCustomPaint,
  seedGreenSample,
  seedWarmPalette,
  YELLOW_ID,
} from '../fixtures/seed-mixing';
import {
  listMixLabels,
  openFirstMix,
  parseMatchPct,
  pressFirst,
  renderSeededApp,
} from '../mix-queries';
import { openTab, press, renderApp, restartApp, typeInto } from '../render-app';

async function seedYellowAndBlue(library: Library) {
  const paletteId = await createPalette(library, { name: 'Two' });
  await seedCustomPaint(library, paletteId, 'Pure yellow', '#FFFF00');
  await seedCustomPaint(library, paletteId, 'Pure blue', '#0000FF');
}

async function expectTarget(hex: string) {
  await waitFor(() => expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue(hex));
}

describe('Mix without enough paints', () => {
  test('check 4: one paint gives a message and a link to Palette', async () => {
    await renderSeededApp('/mix', (library) =>
      createPalette(library, { name: 'Studio', paintIds: [YELLOW_ID] }),
    );
    expect(await screen.findByText(/at least 2 paints/)).toBeOnTheScreen();

    await press('Go to Palette');

    expect(await screen.findByRole('tab', { name: 'Palette', selected: true })).toBeOnTheScreen();
  });

  test('no palette gives the same message', async () => {
    await renderApp({ url: '/mix' });
    expect(await screen.findByText(/at least 2 paints/)).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  test('check 5: pure yellow and pure blue give one green mix with the disclaimer', async () => {
    await renderSeededApp('/mix', seedYellowAndBlue);
    await typeInto('Hex colour', GREEN_HEX);

    const labels = await listMixLabels();

    expect(labels).toHaveLength(1);
    const ratioA = parseInt(screen.getByText(/^\d+:\d+ · /).props.children);
    expect(ratioA).toBeGreaterThanOrEqual(20);
    expect(ratioA).toBeLessThanOrEqual(80);
    expect(screen.getByText(`${parseMatchPct(labels[0])}%`)).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('a full palette gives five mixes, best first', async () => {
    await renderSeededApp('/mix', seedStudioPalette);

    const matches = (await listMixLabels()).map(parseMatchPct);

    expect(matches).toHaveLength(5);
    expect(matches).toEqual([...matches].sort((first, second) => second - first));
  });

  test('check 11: a pearlescent mix has the approximate badge and a caution', async () => {
    await renderSeededApp('/mix', (library) =>
      createPalette(library, { name: 'Pearl', paintIds: [YELLOW_ID, 'generic-pearl-rose'] }),
    );
    expect(await screen.findByText('approximate')).toBeOnTheScreen();
    expect(screen.getByText('Pearlescence varies')).toBeOnTheScreen();
  });

  test('a mix of ordinary paints has no approximate badge', async () => {
    await renderSeededApp('/mix', seedYellowAndBlue);
    await listMixLabels();
    expect(screen.queryByText('approximate')).toBeNull();
  });

  test('a target that one paint reaches is pointed out', async () => {
    await renderSeededApp('/mix', seedYellowAndBlue);
    await typeInto('Hex colour', predictWashes(createPaint('#FFFF00'), [50], spectralModel)[0]);
    expect(await screen.findByText(/^Pure yellow alone, with 50% water/)).toBeOnTheScreen();
  });

  test('a white target is left as bare paper', async () => {
    await renderSeededApp('/mix?target=FFFFFF', seedStudioPalette);
    expect(await screen.findByText('Leave the paper bare')).toBeOnTheScreen();
  });

  test('progress shows while a large palette is prepared', async () => {
    const paintIds = catalog.paints.slice(0, 60).map(({ id }) => id);
    await renderSeededApp('/mix', async (library) => {
      await seedStudioPalette(library);
      await createPalette(library, { name: 'Everything', paintIds });
    });

    await press(/^Switch palette/);
    await press('Everything', 'radio');

    expect(await screen.findByRole('progressbar', { name: /60 paints/ })).toBeOnTheScreen();
    expect(await listMixLabels()).toHaveLength(5);
  });

  test('switching the palette changes the suggestions', async () => {
    await renderSeededApp('/mix', async (library) => {
      await seedStudioPalette(library);
      await seedYellowAndBlue(library);
    });

    await press(/^Switch palette/);
    await press('Two', 'radio');

    expect(await screen.findByText('Pure yellow')).toBeOnTheScreen();
  });
});

describe('a difficult target', () => {
  async function renderDifficultTarget() {
    const app = await renderSeededApp('/mix', seedWarmPalette);
    await typeInto('Hex colour', DEEP_BLUE_HEX);
    await listMixLabels();
    return app;
  }

  test('check 7: deep blue is flagged, and Improve match lists closer blues', async () => {
    await renderDifficultTarget();
    const [bestLabel] = await listMixLabels();
    expect(screen.getAllByText('difficult')).not.toHaveLength(0);

    await press(/^Improve match/);

    const rows = await screen.findAllByRole('button', { name: /with your .* reaches/ });
    expect(rows.length).toBeLessThanOrEqual(3);
    for (const { props } of rows) {
      expect(props.accessibilityLabel).toMatch(/Blue|Ultramarine|Smalt/);
      const reachedPct = Number(/reaches (\d+)%/.exec(props.accessibilityLabel)[1]);
      expect(reachedPct).toBeGreaterThan(parseMatchPct(bestLabel));
    }
  });

  test('the reason is given in plain words', async () => {
    await renderDifficultTarget();
    expect(screen.getByText(/bluer.* than these paints reach/)).toBeOnTheScreen();
  });

  test('adding an improving paint updates the suggestions', async () => {
    await renderDifficultTarget();
    await press(/^Improve match/);
    const [row] = await screen.findAllByRole('button', { name: /with your .* reaches/ });
    const [, promisedPct] = /reaches (\d+)%/.exec(row.props.accessibilityLabel);

    await pressFirst(/^Add .* to palette$/);

    await waitFor(async () =>
      expect((await listMixLabels())[0]).toContain(`${promisedPct}% match`),
    );
  });

  test('a failed addition is reported in the sheet', async () => {
    const { services } = await renderDifficultTarget();
    await press(/^Improve match/);
    await screen.findAllByRole('button', { name: /^Add .* to palette$/ });
    services.failWrite();

    await pressFirst(/^Add .* to palette$/);

    expect(await screen.findByText("Couldn't save – try again")).toBeOnTheScreen();
  });

  test('a row opens Paint detail', async () => {
    await renderDifficultTarget();
    await press(/^Improve match/);

    await pressFirst(/with your .* reaches/);

    expect(await screen.findByText('Lightfastness')).toBeOnTheScreen();
  });
});

describe('the target', () => {
  test('is remembered after a restart', async () => {
    const { services, library } = await renderSeededApp('/mix', seedStudioPalette);
    await typeInto('Hex colour', '4c8c3a');
    await waitFor(async () => expect((await getSettings(library)).lastTargetHex).toBe(GREEN_HEX));

    await restartApp(services, '/mix');

    await expectTarget(GREEN_HEX);
  });

  test('can be handed over twice', async () => {
    const { seeded: sampleHex } = await renderSeededApp('/reference', seedGreenSample);
    await press(/^Mix this/);
    await expectTarget(sampleHex);
    await typeInto('Hex colour', '#AA3344');
    await openTab('Reference');

    await press(/^Mix this/);

    await expectTarget(sampleHex);
  });

  test('replaces an open editor when it is handed over', async () => {
    const { seeded: sampleHex } = await renderSeededApp('/mix', seedGreenSample);
    await openFirstMix();
    await screen.findByText('Mix editor');
    await openTab('Reference');

    await press(/^Mix this/);

    await expectTarget(sampleHex);
    expect(screen.queryByText('Mix editor', { includeHiddenElements: true })).toBeNull();
  });

  test('outlasts a handover when the painter returns to the tab', async () => {
    await renderSeededApp('/reference', seedGreenSample);
    await press(/^Mix this/);
    await typeInto('Hex colour', '#AA3344');
    await openFirstMix();
    await openTab('Reference');

    await openTab('Mix');
    await press('Back');

    await expectTarget('#AA3344');
  });

  test('is kept when the route holds a malformed one', async () => {
    await renderSeededApp('/mix?target=teal', seedStudioPalette);
    await expectTarget('#8FA863');
  });
});
