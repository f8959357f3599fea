import { screen } from 'expo-router/testing-library';
import { createPalette } from '@/data/palettes';
import { convertHexToLch } from '@/domain/color/lab';
import { MixEditor } from '@/screens/mix/editor/mix-editor';
import { seedStudioPalette } from '../fixtures/create-seeded-services';
import { DEEP_BLUE_HEX, getEditorUrl, seedWarmPalette, YELLOW_ID } from '../fixtures/seed-mixing';
import {
  getShownMatchPct,
  getSliderValue,
  listMixLabels,
  openFirstMix,
  parseMatchPct,
  pressFirst,
  renderSeededApp,
  stepSlider,
} from '../mix-queries';
import { press } from '../render-app';

const WARM_PAIR_FOR_BLUE = { paintBId: 'ds-pyrrol-red', target: DEEP_BLUE_HEX.slice(1) };

function getMixLightness() {
  const [, hex] = screen.getByText(/^Your mix #/).props.children;
  return convertHexToLch(hex).lightness;
}

describe('the sliders', () => {
  test('check 6: water from 0% to 60% lightens the swatch and updates the match', async () => {
    await renderSeededApp(getEditorUrl(), seedStudioPalette);
    const initialMatchPct = await getShownMatchPct();
    const initialLightness = getMixLightness();

    await stepSlider('Water', 'increment', 6);

    expect(screen.getByText('60% · like coffee')).toBeOnTheScreen();
    expect(getMixLightness()).toBeGreaterThan(initialLightness + 10);
    expect(screen.queryByText(`${initialMatchPct}%`)).toBeNull();
  });

  test('a step renders nothing outside the editor', async () => {
    await renderSeededApp('/mix', seedStudioPalette);
    await openFirstMix();
    const editorElements = new Set(screen.UNSAFE_getByType(MixEditor).findAll(() => true));
    const otherElements = screen.UNSAFE_root.findAll((element) => !editorElements.has(element));
    const initialProps = otherElements.map((element) => element.props);

    await stepSlider('Water', 'increment', 1);

    const renderedElements = otherElements.filter(
      (element, index) => element.props !== initialProps[index],
    );
    expect(renderedElements.map(({ type }) => type.name ?? type)).toEqual([]);
  });

  test('a step button changes the ratio and its parts', async () => {
    await renderSeededApp(getEditorUrl({ ratioA: '65' }), seedStudioPalette);
    await press('More Hansa Yellow Light');
    expect(screen.getByText('70:30 · about 7 parts to 3')).toBeOnTheScreen();
  });

  test('the ratio stops at 95%', async () => {
    await renderSeededApp(getEditorUrl({ ratioA: '90' }), seedStudioPalette);
    await stepSlider('Ratio', 'increment', 3);
    expect(getSliderValue('Ratio')).toBe(95);
  });

  test('"Reset to best" returns to the suggestion and its match', async () => {
    await renderSeededApp('/mix', seedStudioPalette);
    const [label] = await listMixLabels();
    await openFirstMix();
    await stepSlider('Water', 'increment', 3);

    await press('Reset to best');

    expect(label).toContain(`${getSliderValue('Water')}% water`);
    expect(await getShownMatchPct()).toBe(parseMatchPct(label));
  });
});

describe('the paints', () => {
  test('either can be swapped for another in the palette, at the match offered', async () => {
    await renderSeededApp(getEditorUrl(), seedStudioPalette);
    await press('Swap Hansa Yellow Light');
    const option = await screen.findByRole('button', { name: /^New Gamboge, / });
    const offeredPct = parseMatchPct(option.props.accessibilityLabel);

    await press(/^New Gamboge, /);

    expect(screen.getByRole('button', { name: 'Swap New Gamboge' })).toBeOnTheScreen();
    expect(await getShownMatchPct()).toBe(offeredPct);
  });

  test('from an inactive palette are swapped within that palette', async () => {
    await renderSeededApp(getEditorUrl({ paintBId: 'ds-opera-pink' }), async (library) => {
      await seedStudioPalette(library);
      const paintIds = [YELLOW_ID, 'ds-opera-pink', 'ds-cobalt-violet'];
      await createPalette(library, { name: 'Pinks', paintIds });
    });

    await press('Swap Opera Pink');

    expect(await screen.findByRole('button', { name: /^Cobalt Violet, / })).toBeOnTheScreen();
  });

  test('need not be in any palette', async () => {
    await renderSeededApp(getEditorUrl(), async () => undefined);
    expect(await screen.findByRole('button', { name: 'Save to Mixing Book' })).toBeOnTheScreen();
  });

  test('poor lightfastness is mentioned', async () => {
    await renderSeededApp(getEditorUrl({ paintBId: 'ds-opera-pink' }), seedStudioPalette);
    expect(await screen.findByText(/^Opera Pink fades quickly/)).toBeOnTheScreen();
  });
});

describe('Improve match', () => {
  test('is absent when the pair can reach a good match', async () => {
    await renderSeededApp(getEditorUrl(), seedStudioPalette);
    await getShownMatchPct();
    expect(screen.queryByText('Improve match')).toBeNull();
  });

  test('an added paint leads to a closer mix', async () => {
    await renderSeededApp(getEditorUrl(WARM_PAIR_FOR_BLUE), seedWarmPalette);
    const initialMatchPct = await getShownMatchPct();
    await pressFirst(/^Add .* to palette$/);

    await openFirstMix();

    expect(await getShownMatchPct()).toBeGreaterThanOrEqual(initialMatchPct + 5);
  });

  test('says so when no catalog paint helps', async () => {
    // No wash is as bright as this magenta, and the palette already has the nearest paint.
    await renderSeededApp(getEditorUrl({ target: 'FF00FF' }), async (library) => {
      const paintIds = [YELLOW_ID, 'ds-opera-pink', 'ds-cobalt-violet', 'ds-quinacridone-lilac'];
      await createPalette(library, { name: 'Pinks', paintIds });
    });
    expect(await screen.findByText('No single added paint improves this much.')).toBeOnTheScreen();
  });
});

test.each([{ ratioA: '100' }, { water: '-10' }, { water: '' }, { target: 'x' }, { paintAId: 'x' }])(
  'the route parameter %j gives the not-found screen',
  async (params) => {
    await renderSeededApp(getEditorUrl(params), seedStudioPalette);
    expect(await screen.findByText('This mix isn’t here')).toBeOnTheScreen();
  },
);
