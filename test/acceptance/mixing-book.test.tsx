import { screen, waitFor } from 'expo-router/testing-library';
import { deleteCustomPaint } from '@/data/custom-paints';
import type { Library } from '@/data/library';
import { listRecipes } from '@/data/recipes';
import { updateSettings } from '@/data/settings';
import { DISCLAIMER } from '@/domain/advice/cautions';
import { seedStudioPalette } from '../fixtures/create-seeded-services';
import { seedCustomPaint, seedGreenSample, seedRecipe } from '../fixtures/seed-mixing';
import {
  getShownMatchPct,
  getSliderValue,
  listMixLabels,
  openFirstMix,
  renderSeededApp,
  stepSlider,
} from '../mix-queries';
import { openTab, press, renderApp, restartApp, typeInto } from '../render-app';

async function openRecipe(seed: (library: Library) => Promise<unknown> = seedRecipe) {
  const app = await renderSeededApp('/mixing-book', seed);
  await press(/^Sap green glaze, /);
  await screen.findByText('Reopen in editor');
  return app;
}

test('check 10: a saved mix has the same paints, ratio, water and match after a restart', async () => {
  const { services } = await renderSeededApp('/mix', seedStudioPalette);
  const [paintNames] = (await listMixLabels())[0].split(', ');
  await openFirstMix();
  await stepSlider('Water', 'increment');
  await stepSlider('Ratio', 'decrement');
  const [ratioA, water] = [getSliderValue('Ratio'), getSliderValue('Water')];
  const matchPct = await getShownMatchPct();
  await press('Save to Mixing Book');
  await typeInto('Name', 'Sap green glaze');
  await press('Save recipe');
  await screen.findByRole('heading', { name: 'Mixing Book' });

  await restartApp(services);
  await openTab('Mixing Book');

  const [label] = await listMixLabels();
  expect(label).toMatch(/^Sap green glaze, /);
  expect(label).toContain(
    `${matchPct}% match, ${paintNames}, ${ratioA} to ${100 - ratioA}, ${water}% water`,
  );
});

describe('the list', () => {
  async function searchBook(query: string) {
    await renderSeededApp('/mixing-book', async (library) => {
      await seedRecipe(library, { tags: ['foliage'] });
      await seedRecipe(library, { name: 'Storm cloud', tags: ['sky'] });
    });
    await typeInto('Search by name or tag', query);
  }

  test('starts empty', async () => {
    await renderApp({ url: '/mixing-book' });
    expect(await screen.findByText('Save a mix to see it here.')).toBeOnTheScreen();
  });

  test.each(['storm', 'SKY'])('is filtered by %j', async (query) => {
    await searchBook(query);
    expect(await listMixLabels()).toEqual([expect.stringMatching(/^Storm cloud/)]);
  });

  test('has a way back from no results', async () => {
    await searchBook('%');
    await press('Show all recipes');
    expect(await listMixLabels()).toHaveLength(2);
  });
});

describe('a recipe', () => {
  test('shows its stored values and the disclaimer', async () => {
    await openRecipe((library) =>
      seedRecipe(library, { ratioA: 70, water: 30, notes: 'Two coats' }),
    );
    for (const text of ['7 parts', '3 parts', '30%', 'Like milk', 'Two coats', DISCLAIMER]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('can be renamed', async () => {
    await openRecipe();
    await press('Edit recipe');
    await typeInto('Name', 'Moss');
    await press('Save changes');
    expect(await screen.findByRole('heading', { name: 'Moss' })).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    await openRecipe();
    await press('Delete recipe');
    await press('Delete');
    expect(await screen.findByText('Save a mix to see it here.')).toBeOnTheScreen();
  });

  test('is kept when the deletion is cancelled', async () => {
    const { library } = await openRecipe();
    await press('Delete recipe');
    await press('Cancel');
    expect(await listRecipes(library)).toHaveLength(1);
  });

  test('with an unknown id gives the not-found screen', async () => {
    await renderApp({ url: '/recipes/unknown' });
    expect(await screen.findByText('This recipe isn’t here')).toBeOnTheScreen();
  });
});

describe('a reopened recipe', () => {
  async function reopenAndAddWater() {
    const { library } = await openRecipe();
    await press('Reopen in editor');
    await stepSlider('Water', 'increment');
    return { library, water: getSliderValue('Water') };
  }

  test('can be updated', async () => {
    const { library, water } = await reopenAndAddWater();
    await press('Update recipe');
    await press('Save changes');
    await screen.findByRole('heading', { name: 'Mixing Book' });
    expect(await listRecipes(library)).toMatchObject([{ name: 'Sap green glaze', water }]);
  });

  test('can be saved as a new one', async () => {
    const { library, water } = await reopenAndAddWater();
    await press('Save as new');
    await press('Save recipe');
    await screen.findByRole('heading', { name: 'Mixing Book' });
    expect(await listRecipes(library)).toMatchObject([{ water }, { water: water - 10 }]);
  });

  test('says when its match has changed', async () => {
    await openRecipe(async (library) => {
      await seedRecipe(library);
      await updateSettings(library, { mixingModelId: 'rgb' });
    });
    await press('Reopen in editor');
    expect(await screen.findByText(/because the mixing model has changed/)).toBeOnTheScreen();
  });
});

describe('a recipe with a removed paint', () => {
  async function seedRemovedPaint(library: Library) {
    const paletteId = await seedStudioPalette(library);
    const paintAId = await seedCustomPaint(library, paletteId, 'Old lemon', '#F7E600');
    await seedRecipe(library, { paintAId });
    await deleteCustomPaint(library, paintAId);
  }

  test('draws from its snapshot, with a warning', async () => {
    await openRecipe(seedRemovedPaint);
    expect(screen.getByText('Old lemon')).toBeOnTheScreen();
    expect(screen.getByText(/^Old lemon has been removed/)).toBeOnTheScreen();
  });

  test('offers the nearest owned paint in the editor', async () => {
    await openRecipe(seedRemovedPaint);
    await press('Reopen in editor');
    await screen.findByText('paint removed');

    await press('Use Hansa Yellow Light');

    await waitFor(() => expect(screen.queryByText('paint removed')).toBeNull());
  });
});

describe('a target from a photo', () => {
  async function handOverSample() {
    const { library } = await renderSeededApp('/reference', seedGreenSample);
    await press(/^Mix this/);
    return library;
  }

  async function saveFirstMix() {
    await openFirstMix();
    await press('Save to Mixing Book');
    await press('Save recipe');
    await screen.findByRole('heading', { name: 'Mixing Book' });
  }

  test('shows the photo in the recipe', async () => {
    await handOverSample();
    await saveFirstMix();
    await openFirstMix();
    expect(await screen.findByRole('img', { name: 'Reference photo' })).toBeOnTheScreen();
  });

  test('leads from the recipe back to the photo', async () => {
    await handOverSample();
    await saveFirstMix();
    await openFirstMix();

    await press(/^From your photo/);

    expect(await screen.findByRole('tab', { name: 'Reference', selected: true })).toBeOnTheScreen();
  });

  test('is not linked once the target has changed', async () => {
    const library = await handOverSample();
    await typeInto('Hex colour', '#AA3344');
    await saveFirstMix();
    expect(await listRecipes(library)).toMatchObject([{ sampleId: null }]);
  });
});
