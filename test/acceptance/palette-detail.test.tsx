import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { listPaints } from '@/data/paints';
import { createPalette, listPalettes } from '@/data/palettes';
import { createSeededServices, seedStudioPalette } from '../fixtures/create-seeded-services';
import { press, renderApp } from '../render-app';

const SAVE_FAILED_MESSAGE = "Couldn't save – try again";
const PAINT_IDS = ['ds-new-gamboge', 'ds-viridian', 'ds-sap-green'];
const PAINT_NAMES = ['New Gamboge', 'Viridian', 'Sap Green'];

async function openPalette() {
  const { services, seeded } = await createSeededServices((library) =>
    createPalette(library, { name: 'Studio', paintIds: PAINT_IDS }),
  );
  return renderApp({ services, url: `/palettes/${seeded}` });
}

function expectTileNames(expectedNames: string[]) {
  return waitFor(() => {
    const tiles = screen.getAllByRole('button', { name: /, P[A-Z]/ });
    expect(tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

async function performViridianAction(actionName: string) {
  const tile = await screen.findByRole('button', { name: /^Viridian, / });
  fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a tile shows the name, pigment code and badge of its paint', async () => {
  await openPalette();
  const tile = await screen.findByRole('button', {
    name: /^Viridian, .*green, PG18, granulating$/,
  });
  expect(tile).toHaveTextContent('ViridianPG18G');
});

test('the toggle makes this the only active palette', async () => {
  const { services, library, seeded } = await createSeededServices(async (library) => {
    await seedStudioPalette(library);
    return createPalette(library, { name: 'Travel' });
  });
  await renderApp({ services, url: `/palettes/${seeded}` });

  await press('Active palette', 'switch');

  await screen.findByRole('switch', { checked: true });
  expect((await listPalettes(library)).map(({ isActive }) => isActive)).toEqual([false, true]);
});

test('the toggle of the active palette stays on and says why', async () => {
  await openPalette();
  await press('Active palette', 'switch');

  expect(await screen.findByText(/until you make another one active/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeChecked();
});

test.each([
  ['Move to start', /^Sap Green, /, ['Sap Green', 'New Gamboge', 'Viridian']],
  ['Move earlier', /^Sap Green, /, ['New Gamboge', 'Sap Green', 'Viridian']],
  ['Move later', /^New Gamboge, /, ['Viridian', 'New Gamboge', 'Sap Green']],
  ['Move to end', /^New Gamboge, /, ['Viridian', 'Sap Green', 'New Gamboge']],
])('"%s" reorders the grid', async (buttonName, tileName, expectedNames) => {
  await openPalette();
  await press(tileName);
  await press(buttonName);
  await press('Close');

  await expectTileNames(expectedNames);
});

test.each([
  ['moveEarlier', ['Viridian', 'New Gamboge', 'Sap Green']],
  ['moveLater', ['New Gamboge', 'Sap Green', 'Viridian']],
  ['remove', ['New Gamboge', 'Sap Green']],
])('the accessibility action %s changes the grid', async (actionName, expectedNames) => {
  await openPalette();
  await performViridianAction(actionName);

  await expectTileNames(expectedNames);
});

test('Undo returns a removed paint to its position', async () => {
  await openPalette();
  await press(/^Viridian, /);
  await press('Remove from palette');
  await expectTileNames(['New Gamboge', 'Sap Green']);

  await press('Undo');

  await expectTileNames(PAINT_NAMES);
});

test('a failed Undo can be tried again', async () => {
  const services = await openPalette();
  await performViridianAction('remove');
  await screen.findByText('Removed Viridian');
  services.failWrite();
  await press('Undo');
  await screen.findByText(SAVE_FAILED_MESSAGE);

  await press('Undo');

  await expectTileNames(PAINT_NAMES);
});

test.each(['remove', 'moveLater'])(
  'a failed %s is reported and changes nothing',
  async (action) => {
    const services = await openPalette();
    services.failWrite();
    await performViridianAction(action);

    expect(await screen.findByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    await expectTileNames(PAINT_NAMES);
  },
);

test.each([
  ['Paint details', '/paints/ds-viridian'],
  ['Match my paint', '/match-paint'],
])('"%s" opens %s for the paint', async (buttonName, expectedPathname) => {
  await openPalette();
  await press(/^Viridian, /);
  await press(buttonName);

  await waitFor(() => expect(screen).toHavePathname(expectedPathname));
  expect(screen).toHaveSearchParams({ paintId: 'ds-viridian', paletteId: expect.any(String) });
});

test('a palette of 60 paints says that it is full', async () => {
  const { services, seeded } = await createSeededServices(async (library) => {
    const paintIds = (await listPaints(library)).slice(0, 60).map(({ id }) => id);
    return createPalette(library, { name: 'Studio', paintIds });
  });
  await renderApp({ services, url: `/palettes/${seeded}` });

  expect(await screen.findByText('Full at 60 paints')).toBeOnTheScreen();
  expect(screen.queryByText('Add paints')).toBeNull();
});

test('a link to a deleted palette says so', async () => {
  await renderApp({ url: '/palettes/missing' });
  expect(await screen.findByText('This palette isn’t here')).toBeOnTheScreen();
});
