import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Library } from '@/data/library';
import { listRecipes } from '@/data/recipes';
import { seedStudioPalette } from '../fixtures/create-seeded-services';
import { seedRecipe } from '../fixtures/seed-mixing';
import { openFirstMix, renderSeededApp } from '../mix-queries';
import { openTab, press, typeInto } from '../render-app';

async function openForm(seed?: (library: Library) => Promise<unknown>) {
  const app = await renderSeededApp('/mix', async (library) => {
    await seedStudioPalette(library);
    await seed?.(library);
  });
  await openFirstMix();
  await press('Save to Mixing Book');
  await screen.findByLabelText('Name');
  return app;
}

async function saveRecipe() {
  await press('Save recipe');
  await screen.findByRole('heading', { name: 'Mixing Book' });
}

describe('saving', () => {
  test('the suggested name is enough', async () => {
    const { library } = await openForm();
    await saveRecipe();
    expect(await listRecipes(library)).toMatchObject([{ name: expect.stringMatching(/green/) }]);
  });

  test('a double tap saves one recipe', async () => {
    const { library } = await openForm();
    const button = screen.getByRole('button', { name: 'Save recipe' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByRole('heading', { name: 'Mixing Book' });
    expect(await listRecipes(library)).toHaveLength(1);
  });

  test('Return in the name field saves', async () => {
    await openForm();
    await typeInto('Name', 'Moss');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    expect(await screen.findByRole('button', { name: /^Moss, / })).toBeOnTheScreen();
  });

  test('a failed write keeps the form, and a second try succeeds', async () => {
    const { services } = await openForm();
    await typeInto('Name', 'Moss');
    services.failWrite();

    await press('Save recipe');
    await screen.findByText("Couldn't save – try again");
    await saveRecipe();

    expect(await screen.findByRole('button', { name: /^Moss, / })).toBeOnTheScreen();
  });

  test('Back from the Mixing Book leads to the editor, not the form', async () => {
    await openForm();
    await saveRecipe();

    act(() => router.back());

    expect(await screen.findByRole('heading', { name: 'Mix editor' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
  });

  test('the list is shown, even if a search and another recipe were left open', async () => {
    await renderSeededApp('/mixing-book', async (library) => {
      await seedStudioPalette(library);
      await seedRecipe(library);
    });
    await typeInto('Search by name or tag', 'glaze');
    await press(/^Sap green glaze, /);
    await openTab('Mix');
    await openFirstMix();
    await press('Save to Mixing Book');
    await typeInto('Name', 'Moss');

    await saveRecipe();

    expect(await screen.findByRole('button', { name: /^Moss, / })).toBeOnTheScreen();
    expect(screen.queryByText('Reopen in editor', { includeHiddenElements: true })).toBeNull();
  });
});

describe('limits', () => {
  test.each([
    ['Name', '  ', 'Enter a name'],
    ['Name', 'x'.repeat(61), 'Use 60 characters or fewer'],
    ['Notes', 'x'.repeat(501), 'Use 500 characters or fewer'],
    ['Tags', 'x'.repeat(31), 'Keep each tag to 30 characters or fewer'],
  ])('%s out of range is refused (case %#)', async (label, text, expectedMessage) => {
    const { library } = await openForm();
    await typeInto(label, text);

    await press('Save recipe');

    await screen.findByText(/^Correct the field/);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await listRecipes(library)).toEqual([]);
  });

  test('the counter takes an emoji as one character', async () => {
    await openForm();
    await typeInto('Name', '👩‍🎨 sky');
    expect(await screen.findByText('5/60')).toBeOnTheScreen();
  });
});

describe('tags', () => {
  test('an earlier tag is offered as a chip', async () => {
    const { library } = await openForm((library) => seedRecipe(library, { tags: ['foliage'] }));
    await press('Add tag foliage');
    await saveRecipe();
    expect((await listRecipes(library))[0].tags).toEqual(['foliage']);
  });

  test('text that is still in the field is saved, without duplicates', async () => {
    const { library } = await openForm();
    await typeInto('Tags', 'sky,');
    await typeInto('Tags', ' Sky, 100% wet ');
    await saveRecipe();
    expect((await listRecipes(library))[0].tags).toEqual(['sky', '100% wet']);
  });

  test('a chip can be removed', async () => {
    await openForm();
    await typeInto('Tags', 'sky,');
    await press('Remove tag sky');
    expect(await screen.findByText('0/20')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('with edits asks first, and can keep them', async () => {
    await openForm();
    await typeInto('Notes', 'On rough paper');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('On rough paper');
  });

  test('without edits returns to the editor', async () => {
    await openForm();
    await press('Back');
    expect(await screen.findByRole('heading', { name: 'Mix editor' })).toBeOnTheScreen();
  });
});
