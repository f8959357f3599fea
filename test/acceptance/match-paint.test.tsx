import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createCustomPaint } from '@/data/custom-paints';
import { listPaints } from '@/data/paints';
import { listPalettes } from '@/data/palettes';
import type { Rgb } from '@/domain/color/srgb';
import { getMatchPaintHref } from '@/screens/routes';
import type { FakeServices } from '../fakes/create-fake-services';
import { computeHexDeltaE } from '../fixtures/color-difference';
import { createPaint } from '../fixtures/create-paint';
import { createSeededServices, seedStudioPalette } from '../fixtures/create-seeded-services';
import { encodeJpeg } from '../fixtures/image-files';
import { tapPhoto } from '../fixtures/photo-gestures';
import { createSwatchPhoto, LIGHTS, PAPER_POINT, SWATCH_POINT } from '../fixtures/swatch-photo';
import { press, renderApp, typeInto } from '../render-app';

const SWATCH_HEX = '#3446A8';
const PAINT_INDEX = 4;

/** Opens "Match my paint" from the palette, for a catalog paint or for an added custom one. */
async function openMatchPaint({ isCustom = false } = {}) {
  const { services, library, seeded: paletteId } = await createSeededServices(seedStudioPalette);
  if (isCustom) await createCustomPaint(library, { paint: createPaint('#102030'), paletteId });
  const listPalettePaints = async () => (await listPalettes(library))[0].paints;
  const originalPaints = await listPalettePaints();
  const paint = originalPaints.at(isCustom ? -1 : PAINT_INDEX);
  await renderApp({ services, url: `/palettes/${paletteId}` });
  act(() => router.navigate(getMatchPaintHref({ paletteId, paintId: paint.id })));
  return { services, library, paletteId, paint, originalPaints, listPalettePaints };
}

async function pickSwatchPhoto(services: FakeServices, light: Rgb = LIGHTS.warm) {
  services.photoPicker.queuePhoto(await encodeJpeg(createSwatchPhoto(SWATCH_HEX, light)));
  await press('Pick photo');
  await screen.findByText('Tap the bare paper');
}

async function measureSwatch(services: FakeServices, light?: Rgb) {
  await pickSwatchPhoto(services, light);
  await tapPhoto(PAPER_POINT);
  await tapPhoto(SWATCH_POINT);
  await screen.findByText('Compare with your swatch');
}

async function saveSwatch() {
  await press('Save');
  await waitFor(() => expect(screen).not.toHavePathname('/match-paint'));
}

test('the guide asks for a dry swatch, bare paper and daylight', async () => {
  await openMatchPaint();

  for (const tip of [/let it dry/, /bare paper beside it/, /in daylight/]) {
    expect(await screen.findByText(tip)).toBeOnTheScreen();
  }
});

test.each(['warm', 'cool', 'dim'] as const)(
  'under %s light the saved color is within ΔE2000 3',
  async (lightName) => {
    const { services, listPalettePaints } = await openMatchPaint();

    await measureSwatch(services, LIGHTS[lightName]);
    await saveSwatch();

    const { hex } = (await listPalettePaints())[PAINT_INDEX];
    expect(computeHexDeltaE(hex, SWATCH_HEX)).toBeLessThan(3);
  },
);

test('before and after are shown before anything is saved', async () => {
  const { services, paint, originalPaints, listPalettePaints } = await openMatchPaint();

  await measureSwatch(services);

  expect(
    screen.getByRole('img', { name: new RegExp(`^Before: .*${paint.hex}`) }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^After: / })).toBeOnTheScreen();
  expect(await listPalettePaints()).toEqual(originalPaints);
});

test('a catalog paint becomes a custom copy with its properties, in its position', async () => {
  const { services, paint, originalPaints, listPalettePaints } = await openMatchPaint();
  const { pigments, transparency, staining, granulating, specialType, lightfast } = paint;

  await measureSwatch(services);
  await saveSwatch();

  const copy = {
    pigments,
    transparency,
    staining,
    granulating,
    specialType,
    lightfast,
    isCustom: true,
  };
  expect(await listPalettePaints()).toMatchObject(originalPaints.with(PAINT_INDEX, copy));
});

test('saving returns to the palette', async () => {
  const { services, paletteId } = await openMatchPaint();

  await measureSwatch(services);
  await saveSwatch();

  expect(screen).toHavePathname(`/palettes/${paletteId}`);
});

test('a custom paint is recolored, not copied', async () => {
  const { services, paint, listPalettePaints } = await openMatchPaint({ isCustom: true });

  await measureSwatch(services);
  await saveSwatch();

  const { id, hex } = (await listPalettePaints()).at(-1);
  expect(id).toBe(paint.id);
  expect(computeHexDeltaE(hex, SWATCH_HEX)).toBeLessThan(3);
});

test('the swatch photo is not stored', async () => {
  const { services } = await openMatchPaint();

  await measureSwatch(services);

  expect(services.photoStore.files.size + services.photoPicker.cacheFiles.size).toBe(0);
});

test('a double tap on Save saves once', async () => {
  const { services, library } = await openMatchPaint();
  await measureSwatch(services);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await saveSwatch();

  expect((await listPaints(library)).filter(({ isCustom }) => isCustom)).toHaveLength(1);
});

test('a failed save keeps the measurement for another try', async () => {
  const { services, listPalettePaints } = await openMatchPaint();
  await measureSwatch(services);
  services.failWrite();

  await press('Save');
  await screen.findByText("Couldn't save – try again");
  await saveSwatch();

  expect((await listPalettePaints())[PAINT_INDEX].isCustom).toBe(true);
});

test('overexposed paper is explained, and another photo can be used', async () => {
  const { services } = await openMatchPaint();
  await pickSwatchPhoto(services, LIGHTS.overexposed);

  await tapPhoto(PAPER_POINT);
  await screen.findByText('The paper is overexposed');
  services.photoPicker.queuePhoto(await encodeJpeg(createSwatchPhoto(SWATCH_HEX, LIGHTS.cool)));
  await press('Use another photo');
  await waitFor(() => expect(screen.queryByText('The paper is overexposed')).toBeNull());
  await tapPhoto(PAPER_POINT);
  await tapPhoto(SWATCH_POINT);

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('cancelling the pick of another photo keeps the measurement', async () => {
  const { services } = await openMatchPaint();
  await measureSwatch(services);

  await press('Use another photo');

  expect(screen.getByRole('img', { name: /^After: / })).toBeOnTheScreen();
});

test('an uneven sample is explained and cannot be saved until it is retried', async () => {
  const { services } = await openMatchPaint();
  await pickSwatchPhoto(services);
  await tapPhoto(PAPER_POINT);

  await tapPhoto({ x: 0.4, y: 0.5 });
  await screen.findByText('The colour is uneven here');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await tapPhoto(SWATCH_POINT);

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('the custom paint form receives the color and keeps what was typed', async () => {
  const services = await renderApp({ url: '/custom-paint' });
  await typeInto('Paint name', 'Attic blue');

  await press('Measure from a swatch photo');
  await measureSwatch(services);
  await press('Use this colour');

  const hexField = await screen.findByLabelText('Hex colour');
  expect(computeHexDeltaE(hexField.props.value, SWATCH_HEX)).toBeLessThan(3);
  expect(screen.getByLabelText('Paint name')).toHaveDisplayValue('Attic blue');
});

test('a link to a deleted paint says so', async () => {
  await renderApp({ url: '/match-paint?paintId=gone' });

  expect(await screen.findByText('This paint isn’t here')).toBeOnTheScreen();
});
