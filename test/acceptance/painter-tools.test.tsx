import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import * as mixingChart from '@/domain/palette-analysis/mixing-chart';
import {
  openPaletteView,
  PAINT_IDS,
  predictCatalogMix,
  SIENNA_ID,
  ULTRAMARINE_ID,
} from '../painter-tools-queries';
import { press, renderApp } from '../render-app';

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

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
      paintAId: ULTRAMARINE_ID,
      paintBId: SIENNA_ID,
      ratioA: '70',
      water: '60',
      target: predictCatalogMix(ULTRAMARINE_ID, SIENNA_ID, 70, 60).slice(1),
    }),
  );
});

test('a double tap on a mix in the grid opens one editor', async () => {
  await openPair('Burnt Sienna');
  const cell = await screen.findByRole('button', { name: /^70 to 30, 60% water/ });

  await act(async () => {
    fireEvent.press(cell);
    fireEvent.press(cell);
  });

  expect(await screen.findAllByText('Mix editor', { includeHiddenElements: true })).toHaveLength(1);
});

test('a link to a pair with an unknown paint says so', async () => {
  await renderApp({ url: `/paint-pair?paintAId=${SIENNA_ID}&paintBId=unknown` });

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

test('a palette with one paint offers to add paints', async () => {
  await openPaletteView('Mixing chart', [SIENNA_ID]);
  await screen.findByText('Add one more paint');

  await press('Add paints');

  expect(screen).toHavePathname('/add-paints');
});
