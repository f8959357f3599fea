import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { strToU8 } from 'fflate';
import type { Library } from '@/data/library';
import { listPalettes } from '@/data/palettes';
import catalog from '../../assets/catalog.json';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { createStripedRaster, encodePng } from '../fixtures/image-files';
import { seedPhoto } from '../fixtures/seed-photo';
import { createBackupBytes, dumpStorage, storeEveryRecordKind } from '../fixtures/stored-data';
import { openTab, press, renderApp, restartApp } from '../render-app';

const BACKUP_URL = '/settings/backup';

function seedRecords(library: Library) {
  const catalogPaintIds = catalog.paints.slice(0, 2).map((paint) => paint.id);
  return storeEveryRecordKind(library, { catalogPaintIds });
}

async function createOldPhoneBackup() {
  const { library, services } = await createSeededServices(seedRecords);
  return createBackupBytes({ ...library, services });
}

/** Opens the backup screen on an empty install and picks a file of `bytes`. */
async function pickOnNewPhone(bytes: Uint8Array | null) {
  const { services, library } = await createSeededServices(async () => undefined);
  const initialStorage = await dumpStorage({ services });
  services.backupFiles.pickedBytes = bytes;
  await renderApp({ services, url: BACKUP_URL });
  await press('Restore from a file');
  return { services, library, initialStorage };
}

describe('Settings', () => {
  test.each([
    ['Backup and restore', 'No backup yet'],
    ['Privacy', 'Nothing is collected'],
    ['How matches are estimated', 'A match is an estimate'],
    ['Data credits', /not affiliated/],
    ['Open-source licences', 'Skia'],
  ])('opens %s', async (title, text) => {
    await renderApp({ url: '/settings' });

    await press(title);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a license opens with its terms and its packages', async () => {
    await renderApp({ url: '/settings/licenses' });

    await press('Apache-2.0 licence');

    expect(await screen.findByText(/TERMS AND CONDITIONS FOR USE/)).toBeOnTheScreen();
    expect(screen.getAllByText(/formik/)).toHaveLength(2);
  });

  test('shows the version', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  test.each(['System', 'Pigment'])('%s is a default', async (name) => {
    await renderApp({ url: '/settings' });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test.each(['Dark', 'Simple RGB'])('%s is still selected after a restart', async (name) => {
    const services = await renderApp({ url: '/settings' });
    await press(name, 'radio');
    await screen.findByRole('radio', { name, checked: true });

    await restartApp(services, '/settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });
});

describe('saving a backup', () => {
  test('shows when the last one was made, also after a restart', async () => {
    const { services } = await createSeededServices(seedRecords);
    services.getCurrentTime = () => new Date(2026, 2, 3, 14, 5);
    await renderApp({ services, url: BACKUP_URL });

    await press('Save a backup');
    await screen.findByText('watercolour-backup-2026-03-03-140500.zip');
    await restartApp(services, '/settings');

    expect(screen.getByText('Last backup: 3 March 2026 at 14:05')).toBeOnTheScreen();
  });

  test('shows progress', async () => {
    const { services } = await createSeededServices(seedRecords);
    services.photoStore.readFile = () => new Promise(() => undefined);
    await renderApp({ services, url: BACKUP_URL });

    await press('Save a backup');

    expect(
      await screen.findByRole('progressbar', { name: 'Saving your backup…' }),
    ).toBeOnTheScreen();
  });

  test('a double tap asks for a location once', async () => {
    const services = await renderApp({ url: BACKUP_URL });
    const createFile = jest.spyOn(services.backupFiles, 'createFile');
    const button = screen.getByRole('button', { name: 'Save a backup' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Backup saved');

    expect(createFile).toHaveBeenCalledTimes(1);
  });

  test('a cancelled save is silent', async () => {
    const services = await renderApp({ url: BACKUP_URL });
    services.backupFiles.isSaveCancelled = true;

    await press('Save a backup');
    await screen.findByRole('button', { name: 'Save a backup', busy: false });

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failed save says so, and a retry succeeds', async () => {
    const services = await renderApp({ url: BACKUP_URL });
    services.failWrite(2);

    await press('Save a backup');
    await screen.findByText("Couldn't save – try again");
    await press('Save a backup');

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(services.backupFiles.savedFiles.size).toBe(1);
  });
});

describe('restoring a backup', () => {
  test('shows what it found before it changes anything', async () => {
    const { services, initialStorage } = await pickOnNewPhone(await createOldPhoneBackup());

    expect(await screen.findAllByText('Will be added')).toHaveLength(4);
    expect(await dumpStorage({ services })).toEqual(initialStorage);
  });

  test('adds the records and says how many', async () => {
    const { library } = await pickOnNewPhone(await createOldPhoneBackup());

    await press('Restore');

    await screen.findByText('Added 2 palettes, 1 custom paint, 1 recipe and 1 photo.');
    expect(await listPalettes(library)).toMatchObject([{ name: 'Studio', isActive: true }, {}]);
  });

  test('a photo whose file was missing opens again without a restart', async () => {
    const { library, services } = await createSeededServices((seededLibrary) =>
      seedPhoto(seededLibrary, encodePng(createStripedRaster(['#4C8C3A']))),
    );
    services.backupFiles.pickedBytes = await createBackupBytes({ ...library, services });
    services.photoStore.files.clear();
    await renderApp({ services, url: '/reference' });
    await screen.findByText('This photo can’t be opened');

    await openTab('Palette');
    for (const name of ['Settings', 'Backup and restore', 'Restore from a file', 'Restore']) {
      await press(name);
    }
    await screen.findByText('Added 1 photo.');
    await press('Back');
    await press('Back');
    await openTab('Reference');

    expect(await screen.findByRole('radio', { name: 'Values' })).toBeOnTheScreen();
  });

  test('a second restore has nothing to add', async () => {
    await pickOnNewPhone(await createOldPhoneBackup());
    await press('Restore');
    await screen.findByText('Backup restored');

    await press('Restore from a file');

    await screen.findByText('Everything in this backup is already on this phone.');
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test.each(['Restore', 'Cancel', 'Back'])('%s releases the picked file', async (buttonName) => {
    const { services } = await pickOnNewPhone(await createOldPhoneBackup());
    await screen.findByRole('heading', { name: 'Restore a backup' });

    await press(buttonName);

    await waitFor(() => expect(services.backupFiles.openFileCount).toBe(0));
  });

  test('a failed restore stays on the review, and a retry succeeds', async () => {
    const { services } = await pickOnNewPhone(await createOldPhoneBackup());
    services.failWrite(3);

    await press('Restore');
    await screen.findByText("Couldn't save – try again");
    await press('Restore');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('a truncated file is refused with the reason', async () => {
    await pickOnNewPhone((await createOldPhoneBackup()).slice(0, 500));

    expect(await screen.findByRole('alert')).toHaveTextContent(/damaged or incomplete/);
  });

  test('a foreign file is refused with the reason', async () => {
    await pickOnNewPhone(strToU8('A shopping list'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a backup from this app/);
  });

  test('a cancelled pick is silent', async () => {
    await pickOnNewPhone(null);

    await screen.findByRole('button', { name: 'Restore from a file', busy: false });

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
