import { fireEvent, screen } from 'expo-router/testing-library';
import { createCustomPaint } from '@/data/custom-paints';
import { listPalettes } from '@/data/palettes';
import catalog from '../../assets/catalog.json';
import { createSeededServices, seedStudioPalette } from '../fixtures/create-seeded-services';
import { press, renderApp, typeInto } from '../render-app';

const SEARCH_LABEL = 'Name, brand or pigment';
const PAINT_COUNT = catalog.paints.length;
const countPaints = (predicate) => catalog.paints.filter(predicate).length;
const findButton = (name) => screen.findByRole('button', { name });

async function renderSeededApp(seed, getUrl) {
  const { services, library, seeded } = await createSeededServices(seed);
  await renderApp({ services, url: getUrl(seeded) });
  return { services, library, seeded };
}

function seedCustomPaint(library) {
  return createCustomPaint(library, {
    paint: {
      name: '50% Slate 🎨',
      hex: '#556270',
      pigments: [],
      transparency: 'semi',
      granulating: false,
    },
  });
}

async function listStoredPaintIds(library, paletteName) {
  const palettes = await listPalettes(library);
  return palettes.find(({ name }) => name === paletteName).paints.map(({ id }) => id);
}

describe('Catalogue', () => {
  it('check 1: lists the bundled paints on a fresh install', async () => {
    await renderApp({ url: '/catalog' });
    expect(await screen.findByText(`${PAINT_COUNT} paints`)).toBeOnTheScreen();
    expect(await findButton(/^Hansa Yellow Light,/)).toBeOnTheScreen();
  });

  it.each([
    ['paynes grey', /^Payne's Gray,/],
    ['Payne’s Gray', /^Payne's Gray,/],
    ['ultramarine french', /^French Ultramarine,/],
    ['pb 29', /^French Ultramarine,/],
    ['pthalo', /^Phthalo Turquoise,/],
  ])('finds the paint for %j', async (searchText, expectedName) => {
    await renderApp({ url: '/catalog' });
    await typeInto(SEARCH_LABEL, searchText);
    expect(await findButton(expectedName)).toBeOnTheScreen();
  });

  it('finds a custom paint by the symbols in its name', async () => {
    await renderSeededApp(seedCustomPaint, () => '/catalog');
    await typeInto(SEARCH_LABEL, '% 🎨');
    expect(await screen.findByText(`1 of ${PAINT_COUNT + 1} paints`)).toBeOnTheScreen();
    expect(await findButton(/^50% Slate/)).toBeOnTheScreen();
  });

  it('shows the no-results state', async () => {
    await renderApp({ url: '/catalog' });
    await typeInto(SEARCH_LABEL, 'unobtainium');
    expect(await screen.findByText('No paints found')).toBeOnTheScreen();
  });

  it('marks the paints of the active palette', async () => {
    await renderSeededApp(seedStudioPalette, () => '/catalog');
    expect(await findButton(/^Hansa Yellow Light, In Studio,/)).toBeOnTheScreen();
  });

  it('opens a collection from its cover', async () => {
    await renderApp({ url: '/catalog' });
    await press(/^Shimmer collection/);
    const expectedCount = countPaints(({ collection }) => collection === 'Shimmer');
    expect(await screen.findByText(`${expectedCount} of ${PAINT_COUNT} paints`)).toBeOnTheScreen();
    expect(screen.getByText(/change with the light/)).toBeOnTheScreen();
  });

  it('combines all six filters and updates the count in the sheet', async () => {
    await renderApp({ url: '/catalog' });
    await press('Filters');
    const optionNames = ['Blues', 'Transparent', 'Medium staining', 'Granulating'];
    for (const name of [...optionNames, 'Mixing Essentials', /^PB29,/]) {
      await press(name, 'checkbox');
    }
    await press('Show 2 paints');
    expect(await findButton(/^French Ultramarine,/)).toBeOnTheScreen();
    expect(await findButton(/^Ultramarine Blue,/)).toBeOnTheScreen();
  });

  it('removes a filter by its chip', async () => {
    await renderApp({ url: '/catalog' });
    await press('Show Blues');
    await press('Remove filter Blues');
    expect(await screen.findByText(`${PAINT_COUNT} paints`)).toBeOnTheScreen();
  });

  it('opens Paint detail from a row', async () => {
    await renderApp({ url: '/catalog' });
    await press(/^Hansa Yellow Light,/);
    expect(await screen.findByRole('heading', { name: 'Hansa Yellow Light' })).toBeOnTheScreen();
  });
});

describe('Paint detail', () => {
  it('shows the note, pigment and properties', async () => {
    await renderApp({ url: '/paints/ds-cobalt-blue' });
    const { note } = catalog.paints.find(({ id }) => id === 'ds-cobalt-blue');
    const values = ['Semi-transparent', 'Low', 'Granulating', 'I · Excellent'];
    for (const text of [note, 'PB28', 'Cobalt aluminate', ...values]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('names the material of a mineral paint', async () => {
    await renderApp({ url: '/paints/ds-minnesota-pipestone-genuine' });
    expect(await screen.findByText('Genuine Catlinite')).toBeOnTheScreen();
  });

  it('says that a specialist effect is approximated', async () => {
    await renderApp({ url: '/paints/generic-pearl-rose' });
    expect(await screen.findByText(/only approximate a pearl sheen/)).toBeOnTheScreen();
  });

  it('marks an estimated color', async () => {
    await renderApp({ url: '/paints/generic-cadmium-red' });
    expect(await screen.findByText('Estimated colour')).toBeOnTheScreen();
  });

  it('shows neither caution for a smooth paint with published figures', async () => {
    await renderApp({ url: '/paints/ds-pyrrol-red' });
    await screen.findByRole('heading', { name: 'Pyrrol Red' });
    expect(screen.queryByText(/only approximate|Estimated colour/)).toBeNull();
  });

  it('adds the paint to a chosen palette', async () => {
    const { library } = await renderSeededApp(seedStudioPalette, () => '/paints/ds-moonglow');
    await press('Add to palette…');
    await press('Studio');
    expect(await screen.findByText('Added to Studio')).toBeOnTheScreen();
    expect((await listStoredPaintIds(library, 'Studio')).at(-1)).toBe('ds-moonglow');
  });

  it('check 3: rejects a paint that the palette already holds', async () => {
    const { library } = await renderSeededApp(seedStudioPalette, () => '/paints/ds-viridian');
    await press('Add to palette…');
    await press('Studio');
    expect(await screen.findByText('Already in this palette')).toBeOnTheScreen();
    expect(await listStoredPaintIds(library, 'Studio')).toHaveLength(12);
  });

  describe('with a new palette', () => {
    async function typePaletteName(name) {
      const app = await renderSeededApp(seedStudioPalette, () => '/paints/ds-moonglow');
      await press('Add to palette…');
      await press('New palette');
      await typeInto('Palette name', name);
      return app;
    }

    it('creates the palette on Return', async () => {
      const { library } = await typePaletteName(' Travel ');
      fireEvent(screen.getByLabelText('Palette name'), 'submitEditing');
      expect(await screen.findByText('Added to Travel')).toBeOnTheScreen();
      expect(await listStoredPaintIds(library, 'Travel')).toEqual(['ds-moonglow']);
    });

    it.each([
      ['', 'Enter a name'],
      [' studio ', 'You already have a palette called “Studio”'],
    ])('rejects the name %j inline', async (name, expectedMessage) => {
      await typePaletteName(name);
      await press('Create and add');
      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('keeps the name after a failed write', async () => {
      const { services } = await typePaletteName('Travel');
      services.failWrite();
      await press('Create and add');
      expect(await screen.findByText("Couldn't save – try again")).toBeOnTheScreen();
      expect(screen.getByLabelText('Palette name')).toHaveDisplayValue('Travel');
    });
  });

  it('links a custom paint to its form', async () => {
    const { seeded } = await renderSeededApp(seedCustomPaint, (paintId) => `/paints/${paintId}`);
    await press('Edit paint');
    expect(screen).toHavePathnameWithParams(`/custom-paint?paintId=${seeded}`);
  });

  it('returns to the Catalogue after its custom paint is deleted', async () => {
    await renderSeededApp(seedCustomPaint, () => '/catalog');
    await press(/^50% Slate/);
    await press('Edit paint');
    await press('Delete paint');
    await press('Delete');
    expect(await screen.findByRole('heading', { name: 'Catalogue' })).toBeOnTheScreen();
    expect(screen.getByText(`${PAINT_COUNT} paints`)).toBeOnTheScreen();
  });

  it('links a paint in a palette to Match my paint', async () => {
    const { seeded } = await renderSeededApp(seedStudioPalette, () => '/paints/ds-viridian');
    await press('Match my paint');
    expect(screen).toHavePathnameWithParams(`/match-paint?paletteId=${seeded}&paintId=ds-viridian`);
  });

  it('shows the not-found state for an unknown id', async () => {
    await renderApp({ url: '/paints/missing' });
    expect(await screen.findByText('This paint isn’t here')).toBeOnTheScreen();
  });
});
