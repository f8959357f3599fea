import { openTestLibrary, type TestLibrary } from '../../test/fixtures/open-test-library';
import {
  createPalette,
  deletePalette,
  duplicatePalette,
  listPalettes,
  renamePalette,
  setActivePalette,
} from './palettes';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

async function listNames() {
  return (await listPalettes(library)).map((palette) => palette.name);
}

async function listActiveNames() {
  const palettes = await listPalettes(library);
  return palettes.filter((palette) => palette.isActive).map((palette) => palette.name);
}

test('a new palette holds its paints in the order given', async () => {
  await createPalette(library, { name: 'Studio', paintIds: ['cat-5', 'cat-1', 'cat-3'] });

  const [palette] = await listPalettes(library);

  expect(palette.paints.map((paint) => paint.id)).toEqual(['cat-5', 'cat-1', 'cat-3']);
});

test('only the first palette becomes active when created', async () => {
  await createPalette(library, { name: 'Studio' });
  await createPalette(library, { name: 'Travel' });

  expect(await listActiveNames()).toEqual(['Studio']);
});

test('activating a palette deactivates the previous one', async () => {
  await createPalette(library, { name: 'Studio' });

  await setActivePalette(library, await createPalette(library, { name: 'Travel' }));

  expect(await listActiveNames()).toEqual(['Travel']);
});

test('activating an unknown id keeps the active palette', async () => {
  await createPalette(library, { name: 'Studio' });

  await expect(setActivePalette(library, 'unknown')).rejects.toMatchObject({ code: 'not-found' });

  expect(await listActiveNames()).toEqual(['Studio']);
});

test('deleting the active palette activates another', async () => {
  const studioId = await createPalette(library, { name: 'Studio' });
  await createPalette(library, { name: 'Travel' });

  await deletePalette(library, studioId);

  expect(await listActiveNames()).toEqual(['Travel']);
});

test.each([' été ', 'ÉTÉ', 'E\u0301te\u0301'])('%j is a duplicate of "Été"', async (name) => {
  await createPalette(library, { name: 'Été' });

  await expect(createPalette(library, { name })).rejects.toMatchObject({
    userMessage: 'You already have a palette called “Été”',
  });
});

test('a palette can be renamed to another case of its own name', async () => {
  const id = await createPalette(library, { name: 'studio' });

  await renamePalette(library, { id, name: 'Studio' });

  expect(await listNames()).toEqual(['Studio']);
});

test('SQL syntax and emoji in a name are stored as text', async () => {
  const name = `100% "Payne's" _ 🎨; --`;

  await createPalette(library, { name });

  expect(await listNames()).toEqual([name]);
});

test('duplicates get numbered names', async () => {
  const id = await createPalette(library, { name: 'Studio' });

  await duplicatePalette(library, id);
  await duplicatePalette(library, id);

  expect(await listNames()).toEqual(['Studio', 'Studio (copy)', 'Studio (copy 2)']);
});

test('a duplicate has the paints of the original', async () => {
  const id = await createPalette(library, { name: 'Studio', paintIds: ['cat-2', 'cat-1'] });

  await duplicatePalette(library, id);

  const [original, copy] = await listPalettes(library);
  expect(copy.paints).toEqual(original.paints);
});

test('two concurrent creations of one name store one palette', async () => {
  await Promise.allSettled([
    createPalette(library, { name: 'Studio' }),
    createPalette(library, { name: 'Studio' }),
  ]);

  expect(await listNames()).toEqual(['Studio']);
});

test('a rollback does not undo a concurrent write', async () => {
  await Promise.allSettled([
    createPalette(library, { name: 'Invalid', paintIds: ['unknown'] }),
    createPalette(library, { name: 'Studio' }),
  ]);

  expect(await listNames()).toEqual(['Studio']);
});
