import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import * as paletteQueries from '@/data/palettes';
import * as backupTime from '@/screens/settings/format-backup-time';
import catalog from '../../assets/catalog.json';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { createSeededServices, seedStudioPalette } from '../fixtures/create-seeded-services';
import { dumpStorage } from '../fixtures/stored-data';
import { press, renderApp, restartApp, typeInto } from '../render-app';

const SAVE_ERROR = "Couldn't save – try again";
const MIX_QUERY = `paintAId=${catalog.paints[0].id}&paintBId=${catalog.paints[1].id}&ratioA=50&water=0&target=4C8C3A`;
const STUDIO_CARD = /^Studio, 12 paints/;

async function createStudioServices() {
  return (await createSeededServices(seedStudioPalette)).services;
}

/** Makes the next statement that matches `pattern` fail, as on an unreadable disk. */
function failStatementOnce({ database }: FakeServices, pattern: RegExp) {
  const { execute } = database;
  database.execute = async (sql, parameters) => {
    if (!pattern.test(sql)) return execute(sql, parameters);
    database.execute = execute;
    throw new Error('Injected read failure');
  };
}

afterEach(() => jest.restoreAllMocks());

describe('a failed write', () => {
  const FORMS = [
    {
      form: 'palette',
      url: '/',
      opener: 'New palette',
      field: 'Palette name',
      submit: 'Create palette',
    },
    { form: 'custom paint', url: '/custom-paint', field: 'Paint name', submit: 'Save paint' },
    { form: 'recipe', url: `/recipe-form?${MIX_QUERY}`, field: 'Name', submit: 'Save recipe' },
  ];

  test.each(FORMS)(
    'keeps the $form form and the stored data, and a retry succeeds',
    async (form) => {
      const services = await renderApp({ services: await createStudioServices(), url: form.url });
      const initialStorage = await dumpStorage({ services });
      if (form.opener) await press(form.opener);
      await typeInto(form.field, 'Harbour');
      services.failWrite(2);

      await press(form.submit);

      await screen.findByText(SAVE_ERROR);
      expect(screen.getByLabelText(form.field)).toHaveDisplayValue('Harbour');
      expect(await dumpStorage({ services })).toEqual(initialStorage);

      await press(form.submit);

      await waitFor(() => expect(screen.queryByLabelText(form.field)).toBeNull());
      expect(JSON.stringify(await dumpStorage({ services }))).toContain('"name":"Harbour"');
    },
  );

  test('leaves a setting as it was', async () => {
    const services = await renderApp({ url: '/settings' });
    services.failWrite();

    await press('Simple RGB', 'radio');

    await screen.findByText(SAVE_ERROR);
    expect(screen.getByRole('radio', { name: 'Pigment' })).toBeChecked();
  });
});

describe('start-up', () => {
  test('a database that cannot be read shows an error, and Retry finds the data', async () => {
    const services = await createStudioServices();
    failStatementOnce(services, /user_version/);
    await renderApp({ services });
    expect(screen.getByText('Couldn’t open your palettes')).toBeOnTheScreen();

    await press('Retry');

    expect(await screen.findByRole('button', { name: STUDIO_CARD })).toBeOnTheScreen();
  });

  test('a failed migration shows an error, and Retry completes it', async () => {
    const services = await createFakeServices();
    services.failWrite(4);
    await renderApp({ services });

    await press('Retry');

    expect(await screen.findByText('No palettes yet')).toBeOnTheScreen();
  });

  test('a database from a newer version is refused with a message and left intact', async () => {
    const services = await createStudioServices();
    await services.database.execute('pragma user_version = 999', []);
    const expectedBytes = services.exportDatabaseBytes();

    await renderApp({ services });

    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
    expect(Buffer.compare(services.exportDatabaseBytes(), expectedBytes)).toBe(0);
  });

  test('a photo file without a row is removed', async () => {
    const services = await renderApp();
    await services.photoStore.writeFile('photos/orphan.jpg', Uint8Array.of(1));

    const restartedServices = await restartApp(services);

    expect(restartedServices.photoStore.files.size).toBe(0);
  });
});

test('a failed read shows an error, and Retry loads the data', async () => {
  const services = await createStudioServices();
  jest.spyOn(paletteQueries, 'listPalettes').mockRejectedValue(new Error('Injected read failure'));
  await renderApp({ services });
  await screen.findByText('Couldn’t open your palettes');
  jest.restoreAllMocks();

  await press('Retry');

  expect(await screen.findByRole('button', { name: STUDIO_CARD })).toBeOnTheScreen();
});

test('a render error shows the recovery screen, and Retry returns to the app', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const describeLastBackup = jest.spyOn(backupTime, 'describeLastBackup').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp({ url: '/settings' });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  describeLastBackup.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('heading', { name: /^(Settings|Palettes)$/ })).toBeOnTheScreen();
});

describe.each([
  ['deleted', '3f0c8a52-7d1e-4b6a-9c3d-5e2f1a0b4c7d'],
  ['malformed', encodeURIComponent("' or 1=1 -- 🎨")],
])('a link to a %s id', (_, id) => {
  test.each([
    ['/palettes/ID', 'palette'],
    ['/add-paints?paletteId=ID', 'palette'],
    ['/paints/ID', 'paint'],
    ['/custom-paint?paintId=ID', 'custom paint'],
    ['/match-paint?paletteId=ID&paintId=ID', 'paint'],
    ['/recipes/ID', 'recipe'],
    ['/recipe-form?recipeId=ID', 'recipe'],
    ['/editor?paintAId=ID&paintBId=ID&ratioA=50&water=0&target=4C8C3A', 'mix'],
    ['/fewest-paints?photoId=ID', 'photo'],
    ['/settings/ID', 'page'],
  ])('%s shows the not-found state', async (url, subject) => {
    await renderApp({ services: await createStudioServices(), url: url.replaceAll('ID', id) });

    expect(await screen.findByText(`This ${subject} isn’t here`)).toBeOnTheScreen();
  });
});
