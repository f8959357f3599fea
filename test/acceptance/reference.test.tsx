import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { listPhotos } from '@/data/photos';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { createSeededServices } from '../fixtures/create-seeded-services';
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
import { tapPhoto } from '../fixtures/photo-gestures';
import { seedPhoto } from '../fixtures/seed-photo';
import {
  RED,
  GREEN,
  BLUE,
  STRIPES,
  LEFT,
  CENTER,
  RIGHT,
  openReference,
  openPhoto,
  pickFile,
  getSampleHex,
  expectSampleColor,
} from '../reference-queries';
import { press, renderApp } from '../render-app';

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
