import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { listPhotos } from '@/data/photos';
import { listRecipes } from '@/data/recipes';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from '../fixtures/image-files';
import { dragOnPhoto, tapPhoto } from '../fixtures/photo-gestures';
import { seedPhoto } from '../fixtures/seed-photo';
import {
  RED,
  BLUE,
  LEFT,
  CENTER,
  RIGHT,
  STRIPES,
  openPhoto,
  expectSampleColor,
} from '../reference-queries';
import { press, renderApp, typeInto } from '../render-app';

test('a chip shows its best match', async () => {
  await openPhoto([CENTER]);

  expect(
    await screen.findByRole('checkbox', { name: /^Sample 1, .*green, \d+% match$/ }),
  ).toBeOnTheScreen();
});

test('a white sample is matched by bare paper', async () => {
  await openPhoto([CENTER], encodePng(createStripedRaster([PAPER_HEX])));

  await press(/^Sample 1, .*Bare paper$/, 'checkbox');

  expect(screen.getByText('Leave the paper bare for sample 1')).toBeOnTheScreen();
});

test('samples without a palette say how to get mixes', async () => {
  const { services } = await createSeededServices((library) => seedPhoto(library, STRIPES, [LEFT]));
  await renderApp({ services, url: '/reference' });

  await press('Go to Palette');

  expect(screen).toHavePathname('/');
});

test('dragging a marker moves its sample', async () => {
  await openPhoto([LEFT]);

  await dragOnPhoto(LEFT, RIGHT);

  await expectSampleColor(1, BLUE);
  expect(screen.getByText('1 of 12')).toBeOnTheScreen();
});

test('tapping a marker selects it and adds no sample', async () => {
  await openPhoto([LEFT, RIGHT]);

  await tapPhoto(RIGHT);

  expect(
    await screen.findByRole('checkbox', { name: /^Sample 2/, checked: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 of 12')).toBeOnTheScreen();
});

test("the selected sample's best mix opens in the editor, linked to the sample", async () => {
  const { seeded } = await openPhoto([CENTER]);

  await press(/^Sample 1/, 'checkbox');
  await press(/% match, .*% water/);

  expect(screen).toHavePathname('/editor');
  expect(screen.getSearchParams()).toMatchObject({ sampleId: seeded.sampleIds[0] });
});

test('buttons zoom, pan and sample without a gesture', async () => {
  await openPhoto();
  await press('Show zoom and move buttons');

  await press('Zoom in');
  for (let count = 0; count < 8; count++) await press('Move right');
  await press('Pick the centre');

  await expectSampleColor(1, BLUE);
});

test('an accessibility action moves a marker', async () => {
  const { library } = await openPhoto([CENTER]);

  fireEvent(screen.getByRole('img', { name: /^Marker 1/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'up' },
  });

  await waitFor(async () => expect((await listPhotos(library))[0].samples[0].y).toBeLessThan(0.5));
});

test('removing a chip renumbers the rest', async () => {
  await openPhoto([LEFT, RIGHT]);

  await press('Remove sample 1');

  await expectSampleColor(1, BLUE);
});

test('a removal can be undone', async () => {
  await openPhoto([LEFT, RIGHT]);
  await press('Remove sample 1');

  await press('Undo');

  await screen.findByText('2 of 12');
  await expectSampleColor(1, RED);
});

test('the 13th sample is refused with the reason', async () => {
  await openPhoto(Array(12).fill(LEFT));

  await tapPhoto(RIGHT);

  expect(await screen.findByText(/holds up to 12 samples/)).toBeOnTheScreen();
  expect(screen.getByText('12 of 12')).toBeOnTheScreen();
});

test('a failed write shows the save error', async () => {
  const { services } = await openPhoto();
  services.failWrite();

  await tapPhoto(LEFT);

  expect(await screen.findByText("Couldn't save – try again")).toBeOnTheScreen();
});

test('"Suggest colours" samples the main colors that have no sample yet', async () => {
  await openPhoto([LEFT]);

  await press('Suggest colours');

  expect(await screen.findByText('3 of 12')).toBeOnTheScreen();
});

test('a recipe saved from a sample links to it', async () => {
  const { library, seeded } = await openPhoto([CENTER]);

  await press('Mix this, sample 1');
  fireEvent.press((await screen.findAllByRole('button', { name: /% match/ }))[0]);
  await press('Save to Mixing Book');
  await typeInto('Name', 'Leaf');
  await press('Save recipe');

  await waitFor(async () =>
    expect(await listRecipes(library)).toMatchObject([{ sampleId: seeded.sampleIds[0] }]),
  );
});
