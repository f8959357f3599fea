import { createRecipeInput } from '../../test/fixtures/create-recipe-input';
import { openTestLibrary, type TestLibrary } from '../../test/fixtures/open-test-library';
import { createRecipe, findRecipe, listRecipes, updateRecipe } from './recipes';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

test('a recipe reads back as it was saved', async () => {
  const input = createRecipeInput({ tags: ['50%', '"sky"', '🌿'], notes: 'Two\nlines' });

  const id = await createRecipe(library, input);

  expect(await findRecipe(library, id)).toMatchObject(input);
});

test('recipes are listed newest first', async () => {
  await createRecipe(library, createRecipeInput({ name: 'First' }));
  await createRecipe(library, createRecipeInput({ name: 'Second' }));

  expect((await listRecipes(library)).map((recipe) => recipe.name)).toEqual(['Second', 'First']);
});

test('a recipe whose sample was deleted meanwhile is saved without the link', async () => {
  const id = await createRecipe(library, createRecipeInput({ sampleId: 'deleted' }));

  expect(await findRecipe(library, id)).toMatchObject({ sampleId: null });
});

test('an update changes only the given fields and updatedAt', async () => {
  const id = await createRecipe(library, createRecipeInput());
  const original = await findRecipe(library, id);
  const updatedAt = '2099-01-01T00:00:00.000Z';
  library.services.getCurrentTime = () => new Date(updatedAt);

  await updateRecipe(library, { id, changes: { water: 80 } });

  expect(await findRecipe(library, id)).toEqual({ ...original, water: 80, updatedAt });
});
