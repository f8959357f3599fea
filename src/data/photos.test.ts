import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { createStripedRaster, encodePng } from '../../test/fixtures/image-files';
import { openTestLibrary, type TestLibrary } from '../../test/fixtures/open-test-library';
import { importPhoto } from './import-photo';
import { deletePhoto, listPhotos, loadPhotoRaster, setWhitePoint } from './photos';
import { addSamples, deleteSample } from './samples';

const PNG = encodePng(createStripedRaster(['#4C8C3A', '#2040C0']));
const POINT = { x: 0.25, y: 0.5, hex: '#505860' };

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

async function importTestPhoto(overrides = {}) {
  library.services.photoPicker.queuePhoto(PNG, overrides);
  await importPhoto(library);
  return (await listPhotos(library))[0];
}

describe('importPhoto', () => {
  test('stores a relative path and the decoded size, not the size that the picker reports', async () => {
    const photo = await importTestPhoto({ width: 2400, height: 1600 });

    expect(photo).toMatchObject({ fileUri: `photos/${photo.id}.jpg`, width: 240, height: 160 });
  });

  test.each([
    ['the disk is full', () => (library.services.photoStore.isDiskFull = true)],
    ['the row cannot be written', () => library.services.failWrite()],
  ])('leaves no file or row when %s', async (_, breakStorage) => {
    breakStorage();

    await expect(importTestPhoto()).rejects.toMatchObject({ failure: 'writeFailed' });

    expect(await listPhotos(library)).toEqual([]);
    expect(library.services.photoStore.files.size).toBe(0);
  });
});

describe('samples', () => {
  test('a batch that would pass the limit adds nothing', async () => {
    const { id: photoId } = await importTestPhoto();
    await addSamples(library, { photoId, points: Array(11).fill(POINT) });

    const addition = addSamples(library, { photoId, points: [POINT, POINT] });

    await expect(addition).rejects.toMatchObject({ code: 'limit-exceeded' });
    expect((await listPhotos(library))[0].samples).toHaveLength(11);
  });

  test('numbers close up after a removal and a new sample comes last', async () => {
    const { id: photoId } = await importTestPhoto();
    const [firstId, secondId] = await addSamples(library, { photoId, points: [POINT, POINT] });

    await deleteSample(library, firstId);
    const [thirdId] = await addSamples(library, { photoId, points: [POINT] });

    expect((await listPhotos(library))[0].samples).toMatchObject([
      { id: secondId, number: 1 },
      { id: thirdId, number: 2 },
    ]);
  });

  test('a white point corrects existing samples until it is removed', async () => {
    const { id: photoId } = await importTestPhoto();
    await addSamples(library, { photoId, points: [POINT] });
    const getSampleHex = async () => (await listPhotos(library))[0].samples[0].hex;

    await setWhitePoint(library, { photoId, whitePoint: POINT });
    expect(await getSampleHex()).toBe(PAPER_HEX);

    await setWhitePoint(library, { photoId, whitePoint: null });
    expect(await getSampleHex()).toBe(POINT.hex);
  });
});

test('deletePhoto removes the file and the samples', async () => {
  const { id: photoId } = await importTestPhoto();
  await addSamples(library, { photoId, points: [POINT] });

  await deletePhoto(library, photoId);

  expect(library.services.photoStore.files.size).toBe(0);
  expect(await library.db.selectFrom('samples').selectAll().execute()).toEqual([]);
});

test('loadPhotoRaster rejects a truncated file', async () => {
  const { fileUri } = await importTestPhoto();
  const { files } = library.services.photoStore;
  files.set(fileUri, (files.get(fileUri) ?? PNG).slice(0, -40));

  await expect(loadPhotoRaster(library, fileUri)).rejects.toThrow('truncated');
});
