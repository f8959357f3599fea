/**
 * Runs a directory of real photos through the app's import logic and checks the results.
 * Usage: npm run check:photos -- <directory with formats/, orientation/ and scenes/>
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pickPhoto } from '@/data/pick-photo';
import { convertHexToLch } from '@/domain/color/lab';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { MAX_PHOTO_EDGE } from '@/domain/photo/photo-import';
import type { PhotoPoint, Raster } from '@/domain/photo/raster';
import { listAreaOffsets, SAMPLE_AREA_SIZE, sampleHex } from '@/domain/photo/sample-color';
import { suggestSamplePoints } from '@/domain/photo/suggest-sample-points';
import { createFakeImageCodec } from '../test/fakes/image-codec';
import { loadCanvasKit } from '../test/fakes/load-canvas-kit';
import { createFakePhotoServices } from '../test/fakes/photo-services';
import { computeHexDeltaE } from '../test/fixtures/color-difference';

const MAX_DISPLAY_P3_DELTA_E = 2;
/** The eight originals are separate JPEG encodings, so the limit is on what the import adds. */
const MAX_ADDED_ORIENTATION_DELTA_E = 0.25;
const GRID_SIZE = 20;
const GRID_POINTS: PhotoPoint[] = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => ({
  x: (index % GRID_SIZE) / (GRID_SIZE - 1),
  y: Math.floor(index / GRID_SIZE) / (GRID_SIZE - 1),
}));

interface ImportedFile {
  original: Uint8Array;
  /** The stored copy. */
  jpeg: Uint8Array;
  /** `jpeg`, decoded. */
  raster: Raster;
}

async function importFile(filePath: string): Promise<ImportedFile> {
  const original = Uint8Array.from(readFileSync(filePath));
  const services = createFakePhotoServices();
  services.photoPicker.queuePhoto(original);
  const photo = await pickPhoto(services);
  assert.ok(photo, `${filePath} was not picked.`);
  assert.equal(services.photoPicker.cacheFiles.size, 0, `${filePath} left a temporary copy.`);
  const jpeg = await services.imageCodec.encodeJpeg(photo);
  return { original, jpeg, raster: await services.imageCodec.decodeImage(jpeg) };
}

async function checkStoredCopy(name: string, file: ImportedFile): Promise<void> {
  const { width, height } = file.raster;
  const source = (await loadCanvasKit()).MakeImageFromEncoded(file.original);
  assert.ok(source, `${name} does not decode.`);
  const expectedLongEdge = Math.min(MAX_PHOTO_EDGE, Math.max(source.width(), source.height()));
  source.delete();
  assert.equal(Math.max(width, height), expectedLongEdge, `${name} has the wrong long edge.`);
  const text = Buffer.from(file.jpeg).toString('latin1');
  assert.doesNotMatch(text, /Exif\0|ns\.adobe\.com|Photoshop/, `${name} kept metadata.`);
  console.log(`${name}: ${width}×${height}, ${Math.round(file.jpeg.length / 1000)} kB`);
}

function computeMeanDeltaE(first: Raster, second: Raster): number {
  const sum = GRID_POINTS.reduce(
    (total, point) => total + computeHexDeltaE(sampleHex(first, point), sampleHex(second, point)),
    0,
  );
  return sum / GRID_POINTS.length;
}

function checkAgreement(label: string, first: Raster, second: Raster, maxDeltaE: number): void {
  assert.deepEqual([first.width, first.height], [second.width, second.height], label);
  const meanDeltaE = computeMeanDeltaE(first, second);
  console.log(`${label}: mean ΔE2000 ${meanDeltaE.toFixed(2)}`);
  assert.ok(meanDeltaE <= maxDeltaE, `${label}: mean ΔE2000 exceeds ${maxDeltaE.toFixed(2)}.`);
}

async function checkOrientation(
  orientation: number,
  file: ImportedFile,
  upright: ImportedFile,
): Promise<void> {
  // Skia applies the EXIF orientation when it decodes.
  const { decodeImage } = createFakeImageCodec();
  const originalsDeltaE = computeMeanDeltaE(
    await decodeImage(file.original),
    await decodeImage(upright.original),
  );
  const label = `Orientation ${orientation} against 1 (originals ${originalsDeltaE.toFixed(2)})`;
  const maxDeltaE = originalsDeltaE + MAX_ADDED_ORIENTATION_DELTA_E;
  checkAgreement(label, file.raster, upright.raster, maxDeltaE);
}

async function checkTransparency({ original, raster }: ImportedFile): Promise<void> {
  const source = await createFakeImageCodec().decodeImage(original);
  const transparentPoints = GRID_POINTS.filter((point) =>
    listAreaOffsets(source, point, 3 * SAMPLE_AREA_SIZE).every(
      (offset) => source.rgba[offset + 3] === 0,
    ),
  );
  assert.ok(transparentPoints.length > 0, 'transparent.png has no transparent area.');
  for (const point of transparentPoints) {
    const hex = sampleHex(raster, point);
    assert.ok(computeHexDeltaE(hex, PAPER_HEX) < 2, `A transparent area became ${hex}.`);
  }
}

function getMaxChroma(raster: Raster): number {
  return Math.max(...GRID_POINTS.map((point) => convertHexToLch(sampleHex(raster, point)).chroma));
}

async function checkPhotos(directory: string): Promise<void> {
  const names = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(jpe?g|png)$/i.test(name))
    .sort();
  const files = new Map<string, ImportedFile>();
  for (const name of names) {
    const file = await importFile(path.join(directory, name));
    await checkStoredCopy(name, file);
    files.set(path.basename(name), file);
  }
  const getFile = (name: string): ImportedFile =>
    files.get(name) ?? assert.fail(`${directory} has no ${name}.`);

  const upright = getFile('landscape_1.jpg');
  assert.ok(upright.raster.width > upright.raster.height, 'landscape_1.jpg is not a landscape.');
  for (let orientation = 2; orientation <= 8; orientation++) {
    await checkOrientation(orientation, getFile(`landscape_${orientation}.jpg`), upright);
  }

  const srgbTwin = getFile('display_p3_srgb_reference.jpg').raster;
  const displayP3 = getFile('display_p3.jpg').raster;
  checkAgreement('Display P3 against sRGB', displayP3, srgbTwin, MAX_DISPLAY_P3_DELTA_E);
  await checkTransparency(getFile('transparent.png'));
  assert.ok(getMaxChroma(getFile('greyscale.jpg').raster) < 1, 'greyscale.jpg gained color.');
  assert.ok(getMaxChroma(getFile('cmyk.jpg').raster) > 10, 'cmyk.jpg lost its color.');

  for (const name of names.filter((name) => name.startsWith('scenes'))) {
    const { raster } = getFile(path.basename(name));
    const points = suggestSamplePoints({
      raster,
      gains: [1, 1, 1],
      existingSamples: [],
      maxCount: 6,
    });
    console.log(`${name}: suggests ${points.map((point) => sampleHex(raster, point)).join(' ')}`);
    assert.ok(points.length >= 4, `${name} gave only ${points.length} suggested colors.`);
  }
  console.log(`All ${names.length} photos passed.`);
}

const [directory] = process.argv.slice(2);
assert.ok(directory, 'Usage: npm run check:photos -- <photos directory>');
void checkPhotos(directory);
