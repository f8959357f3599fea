import { screen } from 'expo-router/testing-library';
import { listPhotos } from '@/data/photos';
import { createRecipe, listRecipes } from '@/data/recipes';
import { createRecipeInput } from '../fixtures/create-recipe-input';
import { seedPhoto } from '../fixtures/seed-photo';
import { STRIPES, LEFT, RIGHT, openReference, openPhoto } from '../reference-queries';
import { press } from '../render-app';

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
