import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import type { Library } from '@/data/library';
import { listPhotos } from '@/data/photos';
import { createRecipe, listRecipes } from '@/data/recipes';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import type { PhotoPoint } from '@/domain/photo/raster';
import { computeHexDeltaE } from '../fixtures/color-difference';
import { createRecipeInput } from '../fixtures/create-recipe-input';
import { createSeededServices, seedStudioPalette } from '../fixtures/create-seeded-services';
import {
  addExif,
  createRaster,
  createStripedRaster,
  encodeFlatJpeg,
  encodeJpeg,
  encodePng,
  GPS_MARKER,
  wrapAsHeic,
} from '../fixtures/image-files';
import { dragOnPhoto, tapPhoto } from '../fixtures/photo-gestures';
import { seedPhoto } from '../fixtures/seed-photo';
import { press, renderApp, restartApp, typeInto } from '../render-app';

const [RED, GREEN, BLUE] = ['#C03020', '#4C8C3A', '#2040C0'];
const STRIPES = encodePng(createStripedRaster([RED, GREEN, BLUE]));
const [LEFT, CENTER, RIGHT] = [0.15, 0.5, 0.85].map((x) => ({ x, y: 0.5 }));

async function openReference<Seeded>(seed?: (library: Library) => Promise<Seeded>) {
  const context = await createSeededServices(async (library) => {
    await seedStudioPalette(library);
    return seed?.(library);
  });
  await renderApp({ services: context.services, url: '/reference' });
  return context;
}

async function openPhoto(points: PhotoPoint[] = [], file = STRIPES) {
  const context = await openReference((library) => seedPhoto(library, file, points));
  await screen.findByText('Samples');
  return context;
}

async function pickFile(file: Uint8Array, overrides = {}) {
  const context = await openReference();
  context.services.photoPicker.queuePhoto(file, overrides);
  await press('Pick photo');
  return context;
}

function getSampleHex(number: number): string {
  return screen.getByText(new RegExp(`^${number} · #`)).props.children.at(-1);
}

function expectSampleColor(number: number, expectedHex: string) {
  return waitFor(() => expect(computeHexDeltaE(getSampleHex(number), expectedHex)).toBeLessThan(1));
}

test('check 8: three taps give three chips, and "Mix this" opens Mix on that color', async () => {
  await pickFile(STRIPES);

  for (const point of [LEFT, CENTER, RIGHT]) await tapPhoto(point);
  await screen.findByText('3 of 12');
  expect(screen.getAllByRole('button', { name: /^Mix this/ })).toHaveLength(3);
  await expectSampleColor(2, GREEN);
  const sampleHex = getSampleHex(2);
  await press('Mix this, sample 2');

  expect(await screen.findByLabelText('Hex colour')).toHaveDisplayValue(sampleHex);
  expect(screen).toHavePathname('/mix');
});

describe('permission', () => {
  async function pickWithoutPermission() {
    const { services } = await openReference();
    services.photoPicker.hasPermission = false;
    await press('Pick photo');
    await screen.findByText('Photo access is off');
    return services.photoPicker;
  }

  test('check 9: a denied permission is explained, with "Open Settings"', async () => {
    const photoPicker = await pickWithoutPermission();

    await press('Open Settings');

    expect(photoPicker.settingsOpenCount).toBe(1);
  });

  test('the explanation goes on returning from Settings with access', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener);
    const photoPicker = await pickWithoutPermission();

    photoPicker.hasPermission = true;
    await act(async () => addEventListener.mock.lastCall[1]('active'));

    expect(screen.queryByText('Photo access is off')).toBeNull();
  });
});

describe('import', () => {
  test('a cancelled pick is silent', async () => {
    await openReference();

    await press('Pick photo');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('No reference photo yet')).toBeOnTheScreen();
  });

  test('progress shows while the photo is prepared', async () => {
    const { services } = await openReference();
    services.imageCompressor.compress = () => new Promise(() => undefined);
    services.photoPicker.queuePhoto(STRIPES);

    // `press` would wait for the import to finish.
    fireEvent.press(await screen.findByRole('button', { name: 'Pick photo' }));

    expect(await screen.findByLabelText('Preparing your photo…')).toBeOnTheScreen();
  });

  test.each([
    [/over 100 MB/, STRIPES, { byteCount: 101e6 }],
    [/over 250 megapixels/, STRIPES, { width: 30_000, height: 10_000 }],
    [/may be damaged/, Uint8Array.of(1, 2, 3), { width: 10, height: 10 }],
  ])('a refusal says %s and stores nothing', async (expectedMessage, file, overrides) => {
    const { services, library } = await pickFile(file, overrides);

    await screen.findByText(expectedMessage);

    expect(services.imageCompressor.hasCrashed).toBe(false);
    expect(services.photoStore.files.size).toBe(0);
    expect(await listPhotos(library)).toEqual([]);
  });

  test('a full disk shows the save error', async () => {
    const { services } = await openReference();
    services.photoStore.isDiskFull = true;
    services.photoPicker.queuePhoto(STRIPES);

    await press('Pick photo');

    expect(await screen.findByText("Couldn't save – try again")).toBeOnTheScreen();
  });
});

describe('photos as people have them', () => {
  const SIZE = { width: 48, height: 32 };
  const sidewaysRaster = createRaster(160, 240, (_, row) => (row < 120 ? BLUE : RED));

  test.each([
    [
      'a photo with an EXIF rotation',
      async () => addExif(await encodeJpeg(sidewaysRaster), 6),
      RED,
    ],
    ['a Display P3 photo', () => encodeJpeg(createStripedRaster([RED]), 'DISPLAY_P3'), RED],
    ['a transparent PNG', async () => encodePng(createRaster(48, 32, () => null)), PAPER_HEX],
    ['HEIC labelled as JPEG', async () => wrapAsHeic(STRIPES), RED],
    ['a grayscale JPEG', async () => encodeFlatJpeg(SIZE, 1), '#808080'],
    ['a CMYK JPEG', async () => encodeFlatJpeg(SIZE, 4), '#404040'],
  ])('%s gives the right color', async (_, createFile, expectedHex) => {
    await pickFile(await createFile());

    await tapPhoto(LEFT);

    await expectSampleColor(1, expectedHex);
  });

  test.each([
    ['a small photo', [600, 400], [600, 400]],
    ['a 48-megapixel photo', [8000, 6000], [1600, 1200]],
    ['a panorama', [9000, 900], [1600, 160]],
  ])('%s of %j is stored at %j', async (_, [width, height], expectedSize) => {
    const { library } = await pickFile(encodeFlatJpeg({ width, height }, 1));
    await screen.findByText('Samples');

    const [photo] = await listPhotos(library);

    expect([photo.width, photo.height]).toEqual(expectedSize);
  });

  test('the stored copy of a photo with GPS tags holds no location', async () => {
    const { services } = await pickFile(addExif(encodeFlatJpeg(SIZE, 1), 1));
    await screen.findByText('Samples');

    const [storedFile] = services.photoStore.files.values();

    expect(Buffer.from(storedFile).includes(GPS_MARKER)).toBe(false);
  });

  test('a tap on the last pixel of a corner averages the pixels that exist', async () => {
    await openPhoto();

    await tapPhoto({ x: 1, y: 1 });

    await expectSampleColor(1, BLUE);
  });

  test('a photo still opens after an update moves the iOS container', async () => {
    const { services } = await createSeededServices((library) =>
      seedPhoto(library, STRIPES, [LEFT]),
    );
    services.photoStore.documentDirectoryUri = 'file:///container-2/Documents/';

    await renderApp({ services, url: '/reference' });

    await expectSampleColor(1, RED);
  });
});

describe('samples', () => {
  test('a chip shows its best match', async () => {
    await openPhoto([CENTER]);

    expect(
      await screen.findByRole('checkbox', { name: /^Sample 1, .*green, \d+% match$/ }),
    ).toBeOnTheScreen();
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

    await waitFor(async () =>
      expect((await listPhotos(library))[0].samples[0].y).toBeLessThan(0.5),
    );
  });

  test('removing a chip renumbers the rest', async () => {
    await openPhoto([LEFT, RIGHT]);

    await press('Remove sample 1');

    await expectSampleColor(1, BLUE);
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
});

describe('white point', () => {
  const DIM_SNOW = '#585E6A';
  const SNOW_SCENE = encodePng(createStripedRaster([DIM_SNOW, DIM_SNOW, RED]));

  async function setWhiteAt(point: PhotoPoint) {
    const context = await openPhoto([LEFT], SNOW_SCENE);
    await press('Set white');
    await tapPhoto(point);
    return context;
  }

  test('dim snow samples as white once marked, also after a restart', async () => {
    const { services } = await setWhiteAt(CENTER);
    await expectSampleColor(1, PAPER_HEX);

    await restartApp(services, '/reference');

    await expectSampleColor(1, PAPER_HEX);
  });

  test('"Undo white" restores the samples', async () => {
    await setWhiteAt(CENTER);

    await press('Undo white');

    await expectSampleColor(1, DIM_SNOW);
  });

  test('a strong color is refused as white', async () => {
    await setWhiteAt(RIGHT);

    expect(await screen.findByText(/too colourful to be white/)).toBeOnTheScreen();
  });
});

describe('views', () => {
  test("Values gives each sample's value, and its step", async () => {
    // #777777 has L* 50.
    await openPhoto([CENTER], encodePng(createStripedRaster(['#777777'])));

    await press('Values', 'radio');
    await screen.findByText('Value 5.0');
    await press('3 steps', 'radio');

    expect(await screen.findByText('Middle 5.0')).toBeOnTheScreen();
  });

  test('My paints says how much of the photo the palette reaches', async () => {
    await openPhoto([], encodePng(createStripedRaster([GREEN, '#FF00FF'])));

    await press('My paints', 'radio');

    expect(await screen.findByText('Your paints reach 50% of this photo.')).toBeOnTheScreen();
  });

  test('My paints without a palette leads to Palette', async () => {
    const { services } = await createSeededServices((library) => seedPhoto(library, STRIPES));
    await renderApp({ services, url: '/reference' });

    await press('My paints', 'radio');
    await press('Go to Palette');

    expect(screen).toHavePathname('/palettes');
  });
});

describe('photo list', () => {
  test('shows sample counts and opens the chosen photo', async () => {
    await openReference(async (library) => {
      await seedPhoto(library, STRIPES, [LEFT, RIGHT]);
      await seedPhoto(library, STRIPES);
    });
    await screen.findByText('0 of 12');

    await press('Photos');
    await press(/^Open photo .* 2 samples$/);

    expect(await screen.findByText('2 of 12')).toBeOnTheScreen();
  });

  test('delete asks first', async () => {
    const { library } = await openPhoto();

    await press('Photos');
    await press(/^Delete photo of/);
    await press('Cancel');

    expect(await listPhotos(library)).toHaveLength(1);
  });

  test('delete removes the file and keeps recipes without their sample', async () => {
    const { services, library, seeded } = await openPhoto([LEFT]);
    await createRecipe(library, createRecipeInput({ sampleId: seeded.sampleIds[0] }));

    await press('Photos');
    await press(/^Delete photo of/);
    await press('Delete');
    await screen.findByText('No photos');

    expect(services.photoStore.files.size).toBe(0);
    expect(await listRecipes(library)).toMatchObject([{ sampleId: null }]);
  });

  test.each([
    ['missing', null],
    ['corrupt', Uint8Array.of(1, 2, 3)],
  ])('a %s file shows the placeholder and can be deleted', async (_, bytes) => {
    await openReference(async (library) => {
      const { photoStore } = library.services;
      const { fileUri } = await seedPhoto(library, STRIPES);
      await (bytes ? photoStore.writeFile(fileUri, bytes) : photoStore.deleteFile(fileUri));
    });
    await screen.findByText('This photo can’t be opened');

    await press('Delete photo');
    await press('Delete');

    expect(await screen.findByText('No reference photo yet')).toBeOnTheScreen();
  });
});
