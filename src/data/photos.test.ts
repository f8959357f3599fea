import { unzipSync } from 'fflate';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import {
  addExif,
  createStripedRaster,
  encodeFlatJpeg,
  encodePng,
  GPS_MARKER,
} from '../../test/fixtures/image-files';
import { createRecipeInput } from '../../test/fixtures/create-recipe-input';
import { openTestLibrary, type TestLibrary } from '../../test/fixtures/open-test-library';
import { createBackupBytes } from '../../test/fixtures/stored-data';
import { importPhoto } from './import-photo';
import { deletePhoto, listPhotos, loadPhotoRaster, setWhitePoint } from './photos';
import { createRecipe, listRecipes } from './recipes';
import { addSamples, deleteSample, restoreSample } from './samples';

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

describe('a photo with GPS tags', () => {
  const METADATA_PATTERN = new RegExp(`Exif|${GPS_MARKER}`);

  beforeEach(async () => {
    const file = addExif(encodeFlatJpeg({ width: 16, height: 16 }, 1), 1);
    library.services.photoPicker.queuePhoto(file);
    await importPhoto(library);
  });

  test('is stored without its location', () => {
    const [storedFile] = library.services.photoStore.files.values();

    expect(Buffer.from(storedFile).toString('latin1')).not.toMatch(METADATA_PATTERN);
  });

  test('is backed up without its location', async () => {
    const entries = Object.values(unzipSync(await createBackupBytes(library)));

    expect(entries).toHaveLength(2);
    expect(Buffer.concat(entries).toString('latin1')).not.toMatch(METADATA_PATTERN);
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

  test('a restored sample has its number again', async () => {
    const { id: photoId } = await importTestPhoto();
    const ids = await addSamples(library, { photoId, points: [POINT, POINT] });

    await restoreSample(library, await deleteSample(library, ids[0]));

    expect((await listPhotos(library))[0].samples.map(({ id }) => id)).toEqual(ids);
  });

  test('a restored sample comes last if a new one has taken its position', async () => {
    const { id: photoId } = await importTestPhoto();
    const [oldId] = await addSamples(library, { photoId, points: [POINT] });
    const deleted = await deleteSample(library, oldId);
    const [newId] = await addSamples(library, { photoId, points: [POINT] });

    await restoreSample(library, deleted);

    expect((await listPhotos(library))[0].samples.map(({ id }) => id)).toEqual([newId, oldId]);
  });

  test('a restored sample is linked to its recipes again', async () => {
    const { id: photoId } = await importTestPhoto();
    const [sampleId] = await addSamples(library, { photoId, points: [POINT] });
    await createRecipe(library, createRecipeInput({ sampleId }));

    await restoreSample(library, await deleteSample(library, sampleId));

    expect(await listRecipes(library)).toMatchObject([{ sampleId }]);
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
