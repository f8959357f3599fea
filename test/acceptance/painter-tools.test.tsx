import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import type { Library } from '@/data/library';
import { createPalette, listPalettes } from '@/data/palettes';
import { STARTER_SETS } from '@/domain/catalog/starter-sets';
import { predictMix } from '@/domain/mixing/predict-mix';
import * as colorRange from '@/domain/palette-analysis/color-range';
import * as fewestPaints from '@/domain/palette-analysis/find-fewest-paints';
import * as mixingChart from '@/domain/palette-analysis/mixing-chart';
import catalog from '../../assets/catalog.json';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from '../fixtures/image-files';
import { seedPhoto } from '../fixtures/seed-photo';
import { press, renderApp, typeInto } from '../render-app';

const YELLOW = 'ds-hansa-yellow-light';
const SCARLET = 'ds-pyrrol-scarlet';
const ULTRAMARINE = 'ds-french-ultramarine';
const SIENNA = 'ds-burnt-sienna';
const PAINT_IDS = [ULTRAMARINE, SIENNA, YELLOW, SCARLET];
const CLASSIC_IDS = STARTER_SETS.find(({ id }) => id === 'classic-12').paintIds;

function getPaint(id: string) {
  return catalog.paints.find((paint) => paint.id === id);
}

function mixHex(paintAId: string, paintBId: string, ratioA: number, water: number) {
  return predictMix({ paintA: getPaint(paintAId), paintB: getPaint(paintBId), ratioA, water });
}

async function listPaintIds(library: Library, paletteName: string) {
  const palette = (await listPalettes(library)).find(({ name }) => name === paletteName);
  return palette.paints.map(({ id }) => id);
}

async function openPaletteView(view: string, paintIds = PAINT_IDS) {
  const { services, library, seeded } = await createSeededServices((library) =>
    createPalette(library, { name: 'Studio', paintIds }),
  );
  await renderApp({ services, url: `/palettes/${seeded}` });
  await press(view, 'radio');
  return { services, library };
}

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

describe('mixing chart', () => {
  async function openPair(partnerName: string) {
    await openPaletteView('Mixing chart');
    await press('Show as a list');
    await press(new RegExp(`^French Ultramarine with ${partnerName}:`));
  }

  test('the list names a paint’s mix with every other paint', async () => {
    await openPaletteView('Mixing chart');

    await press('Show as a list');
    await press('Mixes with Burnt Sienna');

    const pairs = await screen.findAllByRole('button', {
      name: /^Burnt Sienna with .+: .+ when strong, .+ as a wash$/,
    });
    expect(pairs).toHaveLength(PAINT_IDS.length - 1);
  });

  test('starts as a list when text is too large for the labels', async () => {
    setFontScale(2);

    await openPaletteView('Mixing chart');

    expect(await screen.findByRole('button', { name: 'Show as a chart' })).toBeOnTheScreen();
  });

  test('a pair that makes a gray has one mix marked as the most neutral', async () => {
    await openPair('Burnt Sienna');

    expect(await screen.findByText('This pair makes a grey')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/grey, most neutral$/)).toHaveLength(1);
  });

  test('a pair that makes no gray has no mark', async () => {
    await openPair('Hansa Yellow Light');

    await screen.findByLabelText(/^50 to 50, 10% water/);
    expect(screen.queryByLabelText(/most neutral/i)).toBeNull();
  });

  test('a mix in the grid opens the editor with its color as the target', async () => {
    await openPair('Burnt Sienna');

    await press(/^70 to 30, 60% water/);

    expect(screen).toHavePathname('/editor');
    expect(screen).toHaveSearchParams(
      expect.objectContaining({
        paintAId: ULTRAMARINE,
        paintBId: SIENNA,
        ratioA: '70',
        water: '60',
        target: mixHex(ULTRAMARINE, SIENNA, 70, 60).slice(1),
      }),
    );
  });

  test('a link to a pair with an unknown paint says so', async () => {
    await renderApp({ url: `/paint-pair?paintAId=${SIENNA}&paintBId=unknown` });

    expect(await screen.findByText('This paint isn’t here')).toBeOnTheScreen();
  });

  test('a failed chart can be retried', async () => {
    jest.spyOn(mixingChart, 'computeChartRow').mockImplementationOnce(() => {
      throw new RangeError('Allocation failed');
    });
    await openPaletteView('Mixing chart');
    await screen.findByText('Couldn’t paint the chart');

    await press('Retry');

    expect(await screen.findByText(/^Strong mixes above the diagonal/)).toBeOnTheScreen();
  });
});

describe.each(['Mixing chart', 'Colour range'])('%s with one paint', (view) => {
  test('offers to add paints', async () => {
    await openPaletteView(view, [SIENNA]);
    await screen.findByText('Add one more paint');

    await press('Add paints');

    expect(screen).toHavePathname('/add-paints');
  });
});

describe('color range', () => {
  async function findCoveragePct() {
    const summary = await screen.findByLabelText(/^\d+% of everyday colours/);
    return parseInt(summary.props['aria-label'], 10);
  }

  async function findFirstAddition() {
    const [button] = await screen.findAllByRole('button', { name: /^Preview / });
    const label = button.props.accessibilityLabel;
    const [, name, coveragePct] = /^Preview (.+), which would reach (\d+)%$/.exec(label);
    return { label, name, coveragePct: Number(coveragePct) };
  }

  test('shows progress until the range is measured', async () => {
    jest.spyOn(colorRange, 'analyzeColorRange').mockImplementation((_index, _paints, options) => {
      options.onProgress(0.5);
      return new Promise(() => undefined);
    });

    await openPaletteView('Colour range');

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  });

  test('names greens as the weakest area of a palette without a yellow', async () => {
    await openPaletteView('Colour range', [ULTRAMARINE, SCARLET, SIENNA, 'ds-quinacridone-rose']);

    expect(await screen.findByText(/^(Light|Mid-value|Dark) greens$/)).toBeOnTheScreen();
  });

  test('suggests three paints', async () => {
    await openPaletteView('Colour range');

    expect(await screen.findAllByRole('button', { name: /^Preview / })).toHaveLength(3);
  });

  test.each(['Light', 'Middle', 'Dark'])('the wheel shows the %s value', async (value) => {
    await openPaletteView('Colour range');

    await press(value, 'radio');

    const name = `Colour wheel of the ${value.toLowerCase()} colours that 4 paints can mix`;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test('a preview puts the paint on the wheel and leaves the palette alone', async () => {
    const { library } = await openPaletteView('Colour range');
    const { label, name } = await findFirstAddition();

    await press(label);

    expect(await screen.findByLabelText(`with ${name} added`, { exact: false })).toBeOnTheScreen();
    expect(await listPaintIds(library, 'Studio')).toEqual(PAINT_IDS);
  });

  test('adding a previewed paint gives the coverage that the preview promised', async () => {
    await openPaletteView('Colour range');
    const { label, coveragePct } = await findFirstAddition();
    await press(label);

    await press('Add to palette');

    await screen.findByRole('img', { name: /5 paints can mix$/ });
    expect(await findCoveragePct()).toBe(coveragePct);
  });

  test('an added paint can be taken back', async () => {
    const { library } = await openPaletteView('Colour range');
    await press(`Add ${(await findFirstAddition()).name} to Studio`);

    await press('Undo');

    await screen.findByRole('img', { name: /4 paints can mix$/ });
    expect(await listPaintIds(library, 'Studio')).toEqual(PAINT_IDS);
  });

  test('a failed addition is reported', async () => {
    const { services } = await openPaletteView('Colour range');
    const { name } = await findFirstAddition();
    services.failWrite();

    await press(`Add ${name} to Studio`);

    expect(await screen.findByText("Couldn't save – try again")).toBeOnTheScreen();
  });

  test('points out near-duplicates', async () => {
    await openPaletteView('Colour range', [ULTRAMARINE, SIENNA, 'ds-ultramarine-blue']);

    const pairs = await screen.findAllByLabelText(/% alike$/);

    expect(pairs).toHaveLength(1);
    expect(pairs[0]).toHaveAccessibleName(/^French Ultramarine and Ultramarine Blue/);
  });

  test('a failed measurement can be retried', async () => {
    jest.spyOn(colorRange, 'analyzeColorRange').mockRejectedValueOnce(new RangeError('No memory'));
    await openPaletteView('Colour range');
    await screen.findByText('Couldn’t measure the range');

    await press('Retry');

    expect(await findCoveragePct()).toBeGreaterThan(0);
  });
});

describe('fewest paints for a photo', () => {
  const TWO_PAINT_HEXES = [mixHex(YELLOW, SCARLET, 85, 10), mixHex(YELLOW, SCARLET, 40, 20)];

  async function openPhoto(sampleHexes: string[], paintIds: readonly string[] | null = PAINT_IDS) {
    const points = sampleHexes.map((_, index) => ({
      x: (index + 0.5) / sampleHexes.length,
      y: 0.5,
    }));
    const file = encodePng(createStripedRaster(points.length > 0 ? sampleHexes : ['#808080']));
    const { services, library, seeded } = await createSeededServices(async (library) => {
      if (paintIds) await createPalette(library, { name: 'Studio', paintIds });
      return seedPhoto(library, file, points);
    });
    await renderApp({ services, url: `/fewest-paints?photoId=${seeded.photoId}` });
    return { services, library, ...seeded };
  }

  test('finds the two paints that the samples were mixed from', async () => {
    await openPhoto(TWO_PAINT_HEXES);

    await screen.findByText('2 paints are enough');

    expect(screen.getByLabelText('Hansa Yellow Light, paint details')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pyrrol Scarlet, paint details')).toBeOnTheScreen();
  });

  test('shows a recipe for each sample', async () => {
    await openPhoto(TWO_PAINT_HEXES);

    expect(await screen.findAllByRole('button', { name: /% match/ })).toHaveLength(2);
  });

  test('a recipe opens the editor on its sample', async () => {
    const { sampleIds } = await openPhoto([TWO_PAINT_HEXES[0]]);

    await press(/% match/);

    expect(screen).toHavePathname('/editor');
    expect(screen).toHaveSearchParams(expect.objectContaining({ sampleId: sampleIds[0] }));
  });

  test('offers the best six when no six are close enough', async () => {
    await openPhoto(
      CLASSIC_IDS.map((id) => getPaint(id).hex),
      CLASSIC_IDS,
    );

    await screen.findByText('The best 6 paints');

    expect(screen.getAllByLabelText(/, paint details$/)).toHaveLength(6);
  });

  test('saves the paints as a new palette', async () => {
    const { library } = await openPhoto(TWO_PAINT_HEXES);

    await press('Save as a palette');
    await typeInto('Palette name', 'Sunset');
    await press('Save palette');

    await screen.findByRole('button', { name: 'Open Sunset' });
    expect(await listPaintIds(library, 'Sunset')).toEqual([YELLOW, SCARLET]);
  });

  test('Back from the saved palette leads to the palette list', async () => {
    await openPhoto(TWO_PAINT_HEXES);
    await press('Save as a palette');
    await press('Save palette');
    await press('Open Studio (limited)');
    await screen.findByRole('heading', { name: 'Studio (limited)' });

    await press('Back');

    expect(screen).toHavePathname('/palettes');
  });

  test('refuses a palette name that is taken', async () => {
    await openPhoto(TWO_PAINT_HEXES);

    await press('Save as a palette');
    await typeInto('Palette name', ' studio ');
    await press('Save palette');

    expect(await screen.findByText('You already have a palette called “Studio”')).toBeOnTheScreen();
  });

  test.each([
    ['no samples', [], PAINT_IDS, 'Sample some colours first'],
    ['no palette', TWO_PAINT_HEXES, null, 'You need a palette'],
    ['one paint', TWO_PAINT_HEXES, [SIENNA], 'Add one more paint'],
  ])('with %s, says what to do next', async (_, sampleHexes, paintIds, expectedTitle) => {
    await openPhoto(sampleHexes, paintIds);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    jest.spyOn(fewestPaints, 'findFewestPaints').mockRejectedValueOnce(new RangeError('No memory'));
    await openPhoto(TWO_PAINT_HEXES);
    await screen.findByText('Couldn’t choose the paints');

    await press('Retry');

    expect(await screen.findByText('2 paints are enough')).toBeOnTheScreen();
  });
});
