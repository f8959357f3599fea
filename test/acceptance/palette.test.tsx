import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import type { Library } from '@/data/library';
import { createPalette, listPalettes } from '@/data/palettes';
import { STARTER_SETS } from '@/domain/catalog/starter-sets';
import { createSeededServices, seedStudioPalette } from '../fixtures/create-seeded-services';
import { press, renderApp, restartApp, typeInto } from '../render-app';

const SAVE_FAILED_MESSAGE = "Couldn't save – try again";

async function openPaletteList(...names: string[]) {
  const { services, library } = await createSeededServices(async (library) => {
    for (const name of names) await createPalette(library, { name });
  });
  await renderApp({ services });
  return { services, library };
}

async function listPaletteNames(library: Library) {
  return (await listPalettes(library)).map(({ name }) => name);
}

async function submitNewPalette(name: string) {
  await press('New palette');
  await typeInto('Palette name', name);
  await press('Create palette');
}

function findPaletteDetail() {
  return screen.findByRole('switch', { name: 'Active palette' });
}

describe('creating a palette', () => {
  test('a fresh install offers the create button and every starter set', async () => {
    await renderApp();

    expect(await screen.findByText('No palettes yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New palette' })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /starter set/ })).toHaveLength(
      STARTER_SETS.length,
    );
  });

  test('check 2: "Studio" is active and shows six paints in the order added', async () => {
    const names = ['Viridian', 'Burnt Umber', 'New Gamboge', 'Moonglow', 'Opera Pink', 'Indigo'];
    await renderApp();

    await submitNewPalette('Studio');
    await press('Add paints');
    for (const name of names) {
      fireEvent.changeText(await screen.findByRole('searchbox'), name);
      const [row] = await screen.findAllByRole('checkbox', { name: new RegExp(`^${name},`) });
      fireEvent.press(row);
    }
    await press('Add 6 paints');

    expect(await findPaletteDetail()).toBeChecked();
    expect(screen.getByRole('heading', { name: 'Studio' })).toBeOnTheScreen();
    const tiles = await screen.findAllByRole('button', { name: /, P[A-Z]/ });
    expect(tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0])).toEqual(names);
  });

  test('a second palette does not take over as the active one', async () => {
    await openPaletteList('Studio');
    await submitNewPalette('Travel');
    expect(await findPaletteDetail()).not.toBeChecked();
  });

  test('Return in the name field submits', async () => {
    const { library } = await openPaletteList();
    await press('New palette');
    await typeInto('Palette name', 'Studio');

    fireEvent(screen.getByLabelText('Palette name'), 'submitEditing');

    await findPaletteDetail();
    expect(await listPaletteNames(library)).toEqual(['Studio']);
  });

  test.each([
    ['is blank', '   ', 'Enter a name'],
    ['has 41 characters', 'a'.repeat(41), 'Use 40 characters or fewer'],
    ['differs by case and spaces', ' studio ', 'You already have a palette called “Studio”'],
    ['differs by Unicode form', 'E\u0301te\u0301', 'You already have a palette called “Été”'],
  ])('a name that %s is refused and kept in the field', async (_, name, expectedMessage) => {
    await openPaletteList('Studio', 'Été');
    await submitNewPalette(name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Palette name').props.value).toBe(name);
  });

  test.each([
    ['40 joined emoji', '👩‍🎨'.repeat(40)],
    ['SQL wildcards and quotes', `100% "St_dio" '; --`],
  ])('a name of %s is stored as typed', async (_, name) => {
    const { library } = await openPaletteList('Studio');
    await submitNewPalette(name);

    await findPaletteDetail();
    expect(await listPaletteNames(library)).toEqual(['Studio', name]);
  });

  test('a failed write keeps the name, and a second try saves it', async () => {
    const { services, library } = await openPaletteList();
    services.failWrite();
    await submitNewPalette('Studio');
    await screen.findByText(SAVE_FAILED_MESSAGE);

    await press('Create palette');

    await findPaletteDetail();
    expect(await listPaletteNames(library)).toEqual(['Studio']);
  });
});

describe('starter sets', () => {
  test('a double tap creates one palette with the paints of the set', async () => {
    const { library } = await openPaletteList();
    const card = await screen.findByRole('button', { name: /^Split primary starter set/ });

    fireEvent.press(card);
    fireEvent.press(card);

    await findPaletteDetail();
    const palettes = await listPalettes(library);
    expect(palettes.map(({ paints }) => paints.map(({ id }) => id))).toEqual([
      STARTER_SETS[0].paintIds,
    ]);
  });

  test.each([
    ['takes the typed name', 'Holiday', 'Holiday'],
    ['gets a suffix if its name is taken', '', 'Landscape (starter)'],
  ])('a later starter palette %s', async (_, typedName, expectedName) => {
    await openPaletteList('landscape');
    await press('New palette');
    await typeInto('Palette name', typedName);
    await press(/^Landscape starter set/);

    expect(await screen.findByRole('heading', { name: expectedName })).toBeOnTheScreen();
  });

  test('a starter set fills an empty palette', async () => {
    await openPaletteList('Studio');
    await press(/^Studio, /);
    await press(/^Classic 12 starter set/);

    expect(await screen.findByText(/^12 paints ·/)).toBeOnTheScreen();
  });

  test('a failed write is reported', async () => {
    const { services } = await openPaletteList();
    services.failWrite();
    await press(/^Portrait starter set/);

    expect(await screen.findByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('palette options', () => {
  test.each([
    ['a long press', 'longPress'],
    ['the accessibility action', 'accessibilityAction'],
  ])('%s opens the options', async (_, eventName) => {
    await openPaletteList('Studio');
    fireEvent(await screen.findByRole('button', { name: /^Studio, / }), eventName);

    expect(await screen.findByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  test('a rename that changes only case survives a restart', async () => {
    const { services } = await openPaletteList('Studio');
    await press('Options for Studio');
    await press('Rename');
    await typeInto('Palette name', 'STUDIO');
    await press('Save name');
    await screen.findByText('STUDIO');

    await restartApp(services);

    expect(await screen.findByText('STUDIO')).toBeOnTheScreen();
  });

  test('a double tap on Duplicate makes one copy with the same paints', async () => {
    const { services, library } = await createSeededServices(seedStudioPalette);
    await renderApp({ services });
    await press('Options for Studio');
    const row = await screen.findByRole('button', { name: 'Duplicate' });

    fireEvent.press(row);
    fireEvent.press(row);

    await screen.findByRole('button', { name: 'Studio (copy), 12 paints' });
    expect(await listPaletteNames(library)).toEqual(['Studio', 'Studio (copy)']);
  });

  test('"Make active" moves the active mark', async () => {
    await openPaletteList('Studio', 'Travel');
    await press('Options for Travel');
    await press('Make active');

    expect(await screen.findByRole('button', { name: /^Travel, .*active$/ })).toBeOnTheScreen();
    expect(screen.getAllByText('Active')).toHaveLength(1);
  });

  test('cancelling the confirmation deletes nothing', async () => {
    const { library } = await openPaletteList('Studio');
    await press('Options for Studio');
    await press('Delete');
    await press('Cancel');

    await waitFor(() => expect(screen.queryByText('Delete “Studio”?')).toBeNull());
    expect(await listPaletteNames(library)).toEqual(['Studio']);
  });

  test('deleting the active palette activates another', async () => {
    await openPaletteList('Studio', 'Travel');
    await press('Options for Studio');
    await press('Delete');
    await press('Delete palette');

    expect(await screen.findByRole('button', { name: /^Travel, .*active$/ })).toBeOnTheScreen();
    expect(screen.queryByText('Studio')).toBeNull();
  });

  test('deleting a palette from its detail returns to the list', async () => {
    await openPaletteList('Studio');
    await press(/^Studio, /);
    await press('Palette options');
    await press('Delete');
    await press('Delete palette');

    expect(await screen.findByText('No palettes yet')).toBeOnTheScreen();
  });
});
