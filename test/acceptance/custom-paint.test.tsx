import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createCustomPaint } from '@/data/custom-paints';
import type { Library } from '@/data/library';
import { listPaints } from '@/data/paints';
import { createPalette } from '@/data/palettes';
import { createRecipe, listRecipes } from '@/data/recipes';
import { emitMeasuredHex } from '@/hooks/use-measured-hex';
import { createRecipeInput } from '../fixtures/create-recipe-input';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { press, renderApp, typeInto } from '../render-app';

const LAPIS = {
  name: 'Lapis',
  hex: '#2B4A9B',
  pigments: ['PB29'],
  transparency: 'semi',
  granulating: true,
  note: 'Ground by hand.',
} as const;

/** Opens a palette that holds the custom paint "Lapis", which one recipe uses. */
async function openPalette() {
  const { services, library, seeded } = await createSeededServices(async (library) => {
    const paletteId = await createPalette(library, { name: 'Studio' });
    const paintAId = await createCustomPaint(library, { paint: LAPIS, paletteId });
    await createRecipe(
      library,
      createRecipeInput({ name: 'Evening sky', paintAId, paintAName: 'Lapis' }),
    );
    return paletteId;
  });
  await renderApp({ services, url: `/palettes/${seeded}` });
  return { services, library };
}

async function openNewPaintForm(name: string) {
  const app = await openPalette();
  await press('Add a custom paint');
  await typeInto('Paint name', name);
  return app;
}

async function openEditForm() {
  const app = await openPalette();
  await press(/^Lapis, /);
  await press('Edit paint');
  return app;
}

async function listCustomPaints(library: Library) {
  return (await listPaints(library)).filter(({ isCustom }) => isCustom);
}

function findTile(name: string) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, `) });
}

describe('a new custom paint', () => {
  test('is stored with every field and joins the palette', async () => {
    const { library } = await openNewPaintForm('Moss 100% 🌿');
    await typeInto('Hex colour', ' 4c8c3a ');
    await typeInto('Pigment codes', 'PG17');
    for (const name of ['Opaque', 'High', 'Iridescent', 'II']) await press(name, 'radio');
    await press('Granulating', 'switch');
    await press('Save paint');

    await findTile('Moss 100% 🌿');
    expect((await listCustomPaints(library))[1]).toMatchObject({
      name: 'Moss 100% 🌿',
      hex: '#4C8C3A',
      pigments: ['PG17'],
      transparency: 'opaque',
      staining: 'high',
      granulating: true,
      specialType: 'iridescent',
      lightfast: 'II',
    });
  });

  test.each([
    ['pb29, pbr 7', 'PB29 PBr7'],
    ['PB15:3/PG7', 'PB15:3 PG7'],
    ['P.Y. 150', 'PY150'],
  ])('shows pigments typed as "%s" as %s', async (typedText, expectedText) => {
    await openNewPaintForm('Moss');
    await typeInto('Pigment codes', typedText);
    await press('Save paint');

    expect(await findTile('Moss')).toHaveTextContent(`Moss${expectedText}`);
  });

  test('is refused with text that is no pigment code', async () => {
    await openNewPaintForm('Moss');
    await typeInto('Pigment codes', 'PG7 lichen');
    await press('Save paint');

    expect(await screen.findByText(/“lichen” isn.t a pigment code/)).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter a name'],
    [' LAPIS ', 'You already have a custom paint called “Lapis”'],
  ])('is refused with the name "%s"', async (name, expectedMessage) => {
    await openNewPaintForm(name);
    await press('Save paint');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is submitted by Return in the name field', async () => {
    await openNewPaintForm('Moss');
    fireEvent(screen.getByLabelText('Paint name'), 'submitEditing');

    expect(await findTile('Moss')).toBeOnTheScreen();
  });

  test('is written once after a double tap on Save', async () => {
    const { library } = await openNewPaintForm('Moss');
    const button = screen.getByRole('button', { name: 'Save paint' });

    fireEvent.press(button);
    fireEvent.press(button);

    await findTile('Moss');
    expect(await listCustomPaints(library)).toHaveLength(2);
  });

  test('stays in the form after a failed write, and a second try saves it', async () => {
    const { services } = await openNewPaintForm('Moss');
    await typeInto('Pigment codes', 'pg17');
    services.failWrite();
    await press('Save paint');
    await screen.findByText("Couldn't save – try again");

    await press('Save paint');

    expect(await findTile('Moss')).toHaveTextContent('MossPG17');
  });

  test('is not discarded without a question', async () => {
    await openNewPaintForm('Moss');
    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Paint name').props.value).toBe('Moss');
  });

  test('takes a measured color and keeps the typed name', async () => {
    await openNewPaintForm('Moss');
    await press('Measure from a swatch photo');
    expect(screen).toHavePathname('/match-paint');

    await act(async () => emitMeasuredHex('#5E6B3A'));
    await press('Back');

    expect((await screen.findByLabelText('Hex colour')).props.value).toBe('#5E6B3A');
    expect(screen.getByLabelText('Paint name').props.value).toBe('Moss');
  });
});

describe('an existing custom paint', () => {
  test('keeps its other fields when it is renamed', async () => {
    const { library } = await openEditForm();
    await typeInto('Paint name', 'Lazurite');
    await press('Save paint');

    await findTile('Lazurite');
    expect(await listCustomPaints(library)).toMatchObject([{ ...LAPIS, name: 'Lazurite' }]);
  });

  test('names its palettes and recipes before it is deleted', async () => {
    await openEditForm();
    await press('Delete paint');

    expect(await screen.findByText('“Studio”')).toBeOnTheScreen();
    expect(screen.getByText('“Evening sky”')).toBeOnTheScreen();
  });

  test('leaves its palette but not its recipe when it is deleted', async () => {
    const { library } = await openEditForm();
    await press('Delete paint');
    await press('Delete');

    expect(await screen.findByText('An empty palette')).toBeOnTheScreen();
    expect(await listRecipes(library)).toMatchObject([{ paintAName: 'Lapis' }]);
  });

  test('returns past its own detail when it is deleted from there', async () => {
    await openPalette();
    await press(/^Lapis, /);
    await press('Paint details');
    await press('Edit paint');
    await press('Delete paint');
    await press('Delete');

    expect(await screen.findByText('An empty palette')).toBeOnTheScreen();
  });
});

test('a catalog paint cannot be edited', async () => {
  await renderApp({ url: '/custom-paint?paintId=ds-viridian' });
  expect(await screen.findByText('This custom paint isn’t here')).toBeOnTheScreen();
});
