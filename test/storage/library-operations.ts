import fc from 'fast-check';

import { createCustomPaint, deleteCustomPaint, updateCustomPaint } from '@/data/custom-paints';
import type { Library } from '@/data/library';
import { addPalettePaints, removePalettePaint, reorderPalettePaints } from '@/data/palette-paints';
import { createPalette, deletePalette, renamePalette, setActivePalette } from '@/data/palettes';
import { deletePhoto } from '@/data/photos';
import { createRecipe, deleteRecipe, updateRecipe } from '@/data/recipes';
import { addSamples, deleteSample } from '@/data/samples';

import { hexArbitrary } from '../fixtures/arbitraries';
import { createRecipeInput } from '../fixtures/create-recipe-input';
import { TEST_CATALOG } from '../fixtures/open-test-library';
import { createCustomPaintInput, storePhoto } from '../fixtures/stored-data';

/** What the rules say the library holds, kept without the data layer's code. */
interface Model {
  palettes: { id: string; name: string; paintIds: string[] }[];
  paints: { id: string; name: string; hex: string }[];
  photos: { id: string; sampleIds: string[] }[];
  recipes: { id: string; name: string; paintAId: string; sampleId: string | null }[];
}

export function createEmptyModel(): Model {
  return { palettes: [], paints: [], photos: [], recipes: [] };
}

const NAMES = [
  'Studio',
  'STUDIO',
  'Été',
  'été',
  `100% "Payne's" 🎨`,
  'Studio (restored)',
  'x'.repeat(40),
];

const parametersArbitrary = fc.record({
  index: fc.nat(99),
  count: fc.integer({ min: 1, max: 40 }),
  name: fc.constantFrom(...NAMES),
  hex: hexArbitrary,
  x: fc.double({ min: 0, max: 1, noNaN: true }),
  bytes: fc.uint8Array({ maxLength: 64 }),
});
type Parameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Operation = (library: Library, model: Model, parameters: Parameters) => Promise<unknown>;

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function removeItem<Item>(items: Item[], item: Item) {
  if (items.includes(item)) items.splice(items.indexOf(item), 1);
}

function isNameUsed(records: { id: string; name: string }[], name: string, ownId?: string) {
  return records.some(
    (other) => other.id !== ownId && other.name.toLowerCase() === name.toLowerCase(),
  );
}

function expectRefusal(write: Promise<unknown>, code: string) {
  return expect(write).rejects.toMatchObject({ code });
}

function unlinkSamples(model: Model, sampleIds: (string | null)[]) {
  for (const recipe of model.recipes) {
    if (sampleIds.includes(recipe.sampleId)) recipe.sampleId = null;
  }
}

const OPERATIONS: Record<string, Operation> = {
  async createPalette(library, { palettes }, { name }) {
    const write = createPalette(library, { name });
    if (isNameUsed(palettes, name)) return expectRefusal(write, 'duplicate-name');
    palettes.push({ id: await write, name, paintIds: [] });
  },
  async renamePalette(library, { palettes }, { index, name }) {
    const palette = pickItem(palettes, index);
    if (!palette) return;
    const write = renamePalette(library, { id: palette.id, name });
    if (isNameUsed(palettes, name, palette.id)) return expectRefusal(write, 'duplicate-name');
    await write;
    palette.name = name;
  },
  async setActivePalette(library, { palettes }, { index }) {
    const palette = pickItem(palettes, index);
    if (palette) await setActivePalette(library, palette.id);
  },
  async deletePalette(library, { palettes }, { index }) {
    const palette = pickItem(palettes, index);
    if (!palette) return;
    await deletePalette(library, palette.id);
    removeItem(palettes, palette);
  },
  async addPalettePaints(library, { palettes }, { index, count }) {
    const palette = pickItem(palettes, index);
    if (!palette) return;
    const start = palette.paintIds.length;
    const paintIds = TEST_CATALOG.paints.slice(start, start + count).map((paint) => paint.id);
    const write = addPalettePaints(library, { paletteId: palette.id, paintIds });
    if (paintIds.some((id) => palette.paintIds.includes(id))) {
      return expectRefusal(write, 'duplicate-paint');
    }
    if (start + paintIds.length > 60) return expectRefusal(write, 'limit-exceeded');
    await write;
    palette.paintIds.push(...paintIds);
  },
  async removePalettePaint(library, { palettes }, { index, count }) {
    const palette = pickItem(palettes, index);
    const paintId = palette && pickItem(palette.paintIds, count);
    if (!palette || !paintId) return;
    await removePalettePaint(library, { paletteId: palette.id, paintId });
    removeItem(palette.paintIds, paintId);
  },
  async reorderPalettePaints(library, { palettes }, { index }) {
    const palette = pickItem(palettes, index);
    if (!palette) return;
    palette.paintIds.reverse();
    await reorderPalettePaints(library, { paletteId: palette.id, paintIds: palette.paintIds });
  },
  async createCustomPaint(library, { paints, palettes }, { index, name, hex }) {
    const palette = pickItem(palettes, index);
    const paint = createCustomPaintInput({ name, hex });
    const write = createCustomPaint(library, { paint, paletteId: palette?.id });
    if (isNameUsed(paints, name)) return expectRefusal(write, 'duplicate-name');
    if (palette?.paintIds.length === 60) return expectRefusal(write, 'limit-exceeded');
    const id = await write;
    paints.push({ id, name, hex });
    palette?.paintIds.push(id);
  },
  async updateCustomPaint(library, { paints }, { index, name, hex }) {
    const paint = pickItem(paints, index);
    if (!paint) return;
    const write = updateCustomPaint(library, { id: paint.id, changes: { name, hex } });
    if (isNameUsed(paints, name, paint.id)) return expectRefusal(write, 'duplicate-name');
    await write;
    Object.assign(paint, { name, hex });
  },
  async deleteCustomPaint(library, { paints, palettes }, { index }) {
    const paint = pickItem(paints, index);
    if (!paint) return;
    await deleteCustomPaint(library, paint.id);
    removeItem(paints, paint);
    for (const palette of palettes) removeItem(palette.paintIds, paint.id);
  },
  async storePhoto(library, { photos }, { bytes }) {
    photos.push({ id: await storePhoto(library, bytes), sampleIds: [] });
  },
  async deletePhoto(library, model, { index }) {
    const photo = pickItem(model.photos, index);
    if (!photo) return;
    await deletePhoto(library, photo.id);
    removeItem(model.photos, photo);
    unlinkSamples(model, photo.sampleIds);
  },
  async addSamples(library, { photos }, { index, count, x, hex }) {
    const photo = pickItem(photos, index);
    if (!photo) return;
    const points = Array.from({ length: Math.ceil(count / 4) }, () => ({ x, y: 1 - x, hex }));
    const write = addSamples(library, { photoId: photo.id, points });
    if (photo.sampleIds.length + points.length > 12) return expectRefusal(write, 'limit-exceeded');
    photo.sampleIds.push(...(await write));
  },
  async deleteSample(library, model, { index, count }) {
    const photo = pickItem(model.photos, index);
    const sampleId = photo && pickItem(photo.sampleIds, count);
    if (!photo || !sampleId) return;
    await deleteSample(library, sampleId);
    removeItem(photo.sampleIds, sampleId);
    unlinkSamples(model, [sampleId]);
  },
  async createRecipe(library, { recipes, paints, photos }, { index, name, hex }) {
    const paintAId = pickItem(paints, index)?.id ?? 'cat-0';
    const sampleId =
      pickItem(
        photos.flatMap((photo) => photo.sampleIds),
        index,
      ) ?? null;
    const input = createRecipeInput({
      name,
      paintAId,
      sampleId,
      targetHex: hex,
      tags: [name.slice(0, 30)],
    });
    recipes.push({ id: await createRecipe(library, input), name, paintAId, sampleId });
  },
  async updateRecipe(library, { recipes }, { index, name }) {
    const recipe = pickItem(recipes, index);
    if (!recipe) return;
    await updateRecipe(library, { id: recipe.id, changes: { name } });
    recipe.name = name;
  },
  async deleteRecipe(library, { recipes }, { index }) {
    const recipe = pickItem(recipes, index);
    if (!recipe) return;
    await deleteRecipe(library, recipe.id);
    removeItem(recipes, recipe);
  },
};

/** Deletions are rarer than the other operations, so that libraries grow. */
const operationNameArbitrary = fc.oneof(
  ...Object.keys(OPERATIONS).map((name) => ({
    arbitrary: fc.constant(name),
    weight: name.startsWith('delete') ? 1 : 3,
  })),
);

export const stepsArbitrary = fc.array(fc.tuple(operationNameArbitrary, parametersArbitrary), {
  maxLength: 60,
  size: 'max',
});

type Step = [operationName: string, parameters: Parameters];

/** Applies a step to the library and the model, and asserts that both accept or refuse it. */
export async function runStep(library: Library, model: Model, [operationName, parameters]: Step) {
  await OPERATIONS[operationName](library, model, parameters);
}

export async function runSteps(library: Library, model: Model, steps: Step[]) {
  for (const step of steps) await runStep(library, model, step);
}
