import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { sampleHex } from '@/domain/photo/sample-color';
import { createFakePhotoServices } from '../../test/fakes/photo-services';
import { computeHexDeltaE } from '../../test/fixtures/color-difference';
import {
  addExif,
  createRaster,
  createStripedRaster,
  encodeFlatJpeg,
  encodeJpeg,
  encodePng,
  wrapAsHeic,
} from '../../test/fixtures/image-files';
import { pickPhoto } from './pick-photo';

const CENTER = { x: 0.5, y: 0.5 };
const GREEN_PNG = encodePng(createStripedRaster(['#4C8C3A']));
const NOT_AN_IMAGE = Uint8Array.from(Buffer.from('not an image'));

async function convertFile(file: Uint8Array, services = createFakePhotoServices()) {
  services.photoPicker.queuePhoto(file);
  const raster = await pickPhoto(services);
  if (!raster) throw new Error('Expected a converted photo.');
  return raster;
}

describe('orientation', () => {
  const [A, B, C, D] = ['#C03020', '#20A040', '#2040C0', '#E0D020'];

  // The stored quadrants, in reading order, that each EXIF orientation displays as A B / C D.
  test.each([
    [1, [A, B, C, D]],
    [2, [B, A, D, C]],
    [3, [D, C, B, A]],
    [4, [C, D, A, B]],
    [5, [A, C, B, D]],
    [6, [B, D, A, C]],
    [7, [D, B, C, A]],
    [8, [C, A, D, B]],
  ])('EXIF orientation %i comes out upright', async (orientation, quadrants) => {
    const [width, height] = orientation < 5 ? [96, 64] : [64, 96];
    const stored = createRaster(
      width,
      height,
      (column, row) => quadrants[(row < height / 2 ? 0 : 2) + (column < width / 2 ? 0 : 1)],
    );

    const raster = await convertFile(addExif(await encodeJpeg(stored), orientation));

    expect([raster.width, raster.height]).toEqual([96, 64]);
    expect(computeHexDeltaE(sampleHex(raster, { x: 0.25, y: 0.25 }), A)).toBeLessThan(1);
    expect(computeHexDeltaE(sampleHex(raster, { x: 0.75, y: 0.25 }), B)).toBeLessThan(1);
  });

  test('the EXIF that the compressor copies never reaches the decoder', async () => {
    const services = createFakePhotoServices();
    const flattenImage = jest.spyOn(services.imageCodec, 'flattenImage');

    await convertFile(addExif(encodeFlatJpeg({ width: 16, height: 8 }, 1), 6), services);

    expect(Buffer.from(flattenImage.mock.calls[0][0], 'base64').includes('eXIf')).toBe(false);
  });
});

describe('color', () => {
  test('a Display P3 photo is converted, though the codec ignores profiles', async () => {
    const file = await encodeJpeg(createStripedRaster(['#E03020']), 'DISPLAY_P3');
    const unconverted = await createFakePhotoServices().imageCodec.decodeImage(file);

    const raster = await convertFile(file);

    expect(computeHexDeltaE(sampleHex(unconverted, CENTER), '#E03020')).toBeGreaterThan(2);
    expect(computeHexDeltaE(sampleHex(raster, CENTER), '#E03020')).toBeLessThan(1);
  });

  test('transparency is composited on paper white', async () => {
    const raster = await convertFile(encodePng(createRaster(16, 16, () => null)));

    expect(computeHexDeltaE(sampleHex(raster, CENTER), PAPER_HEX)).toBeLessThan(1);
  });

  test('HEIC labelled as JPEG imports', async () => {
    const raster = await convertFile(wrapAsHeic(GREEN_PNG));

    expect(computeHexDeltaE(sampleHex(raster, CENTER), '#4C8C3A')).toBeLessThan(1);
  });

  test.each([
    ['grayscale', 1, '#808080'],
    ['CMYK', 4, '#404040'],
  ] as const)('a %s JPEG imports', async (_, componentCount, expectedHex) => {
    const raster = await convertFile(encodeFlatJpeg({ width: 16, height: 16 }, componentCount));

    expect(sampleHex(raster, CENTER)).toBe(expectedHex);
  });
});

describe('size', () => {
  test.each([
    ['a small photo is not enlarged', [640, 480], [640, 480]],
    ['a single pixel is kept', [1, 1], [1, 1]],
    ['a 48-megapixel photo is reduced', [8000, 6000], [1600, 1200]],
    ['a panorama is reduced', [9000, 900], [1600, 160]],
    ['a tall photo is reduced', [900, 3200], [450, 1600]],
  ])('%s', async (_, [width, height], expectedSize) => {
    const raster = await convertFile(encodeFlatJpeg({ width, height }, 1));

    expect([raster.width, raster.height]).toEqual(expectedSize);
  });

  test.each([
    [3000, 331],
    [331, 3000],
  ])('reducing %i×%i leaves no pale line on the last row or column', async (width, height) => {
    const raster = await convertFile(encodeFlatJpeg({ width, height }, 1));

    expect(sampleHex(raster, { x: 1, y: 1 })).toBe('#808080');
  });

  test('a first row and column that Android leaves undrawn take the color beside them', async () => {
    const reduced = createRaster(33, 21, (column, row) => (column * row === 0 ? null : '#202020'));

    const raster = await convertFile(encodePng(reduced));

    expect(sampleHex(raster, { x: 0, y: 0 })).toBe('#202020');
  });
});

test('the temporary copies are deleted', async () => {
  const services = createFakePhotoServices();

  await convertFile(GREEN_PNG, services);

  expect(services.photoPicker.cacheFiles.size).toBe(0);
});

describe('refusals', () => {
  test('a cancelled pick resolves to null', async () => {
    expect(await pickPhoto(createFakePhotoServices())).toBeNull();
  });

  test.each([
    ['fileTooLarge', GREEN_PNG, { byteCount: 100_000_001 }],
    ['tooManyPixels', GREEN_PNG, { width: 25_001, height: 10_000 }],
    ['unreadable', NOT_AN_IMAGE, {}],
    ['unreadable', NOT_AN_IMAGE, { width: 100, height: 100 }],
  ])('%s is refused before compression and leaves no copy', async (failure, file, overrides) => {
    const services = createFakePhotoServices();
    const compress = jest.spyOn(services.imageCompressor, 'compress');
    services.photoPicker.queuePhoto(file, overrides);

    await expect(pickPhoto(services)).rejects.toMatchObject({ failure });

    expect(compress).not.toHaveBeenCalled();
    expect(services.photoPicker.cacheFiles.size).toBe(0);
  });

  test('output that is not the requested PNG is refused, not stored unconverted', async () => {
    const services = createFakePhotoServices();
    const original = encodeFlatJpeg({ width: 16, height: 16 }, 1);
    services.imageCompressor.compress = async () => Buffer.from(original).toString('base64');

    await expect(convertFile(original, services)).rejects.toMatchObject({ failure: 'unreadable' });
  });
});
