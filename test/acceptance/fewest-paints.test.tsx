import { screen } from 'expo-router/testing-library';
import { createPalette } from '@/data/palettes';
import { STARTER_SETS } from '@/domain/catalog/starter-sets';
import * as fewestPaints from '@/domain/palette-analysis/find-fewest-paints';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from '../fixtures/image-files';
import { seedPhoto } from '../fixtures/seed-photo';
import {
  getCatalogPaint,
  listPaintIds,
  PAINT_IDS,
  predictCatalogMix,
  SCARLET_ID,
  SIENNA_ID,
  YELLOW_ID,
} from '../painter-tools-queries';
import { press, renderApp, typeInto } from '../render-app';

afterEach(() => jest.restoreAllMocks());

const CLASSIC_IDS = STARTER_SETS.find(({ id }) => id === 'classic-12').paintIds;
const TWO_PAINT_HEXES = [
  predictCatalogMix(YELLOW_ID, SCARLET_ID, 85, 10),
  predictCatalogMix(YELLOW_ID, SCARLET_ID, 40, 20),
];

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
    CLASSIC_IDS.map((id) => getCatalogPaint(id).hex),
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
  expect(await listPaintIds(library, 'Sunset')).toEqual([YELLOW_ID, SCARLET_ID]);
});

test('Back from the saved palette leads to the palette list', async () => {
  await openPhoto(TWO_PAINT_HEXES);
  await press('Save as a palette');
  await press('Save palette');
  await press('Open Studio (limited)');
  await screen.findByRole('heading', { name: 'Studio (limited)' });

  await press('Back');

  expect(screen).toHavePathname('/');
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
  ['one paint', TWO_PAINT_HEXES, [SIENNA_ID], 'Add one more paint'],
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
