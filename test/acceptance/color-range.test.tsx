import { screen } from 'expo-router/testing-library';
import * as colorRange from '@/domain/palette-analysis/color-range';
import {
  listPaintIds,
  openPaletteView,
  PAINT_IDS,
  SCARLET_ID,
  SIENNA_ID,
  ULTRAMARINE_ID,
} from '../painter-tools-queries';
import { press } from '../render-app';

afterEach(() => jest.restoreAllMocks());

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
  await openPaletteView('Colour range', [
    ULTRAMARINE_ID,
    SCARLET_ID,
    SIENNA_ID,
    'ds-quinacridone-rose',
  ]);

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
  await openPaletteView('Colour range', [ULTRAMARINE_ID, SIENNA_ID, 'ds-ultramarine-blue']);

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

test('a palette with one paint offers to add paints', async () => {
  await openPaletteView('Colour range', [SIENNA_ID]);
  await screen.findByText('Add one more paint');

  await press('Add paints');

  expect(screen).toHavePathname('/add-paints');
});
