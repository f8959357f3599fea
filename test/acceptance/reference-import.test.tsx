import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listPhotos } from '@/data/photos';
import { STRIPES, openReference, pickFile } from '../reference-queries';
import { press } from '../render-app';

test('a cancelled pick is silent', async () => {
  await openReference();

  await press('Pick photo');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByText('No reference photo yet')).toBeOnTheScreen();
});

test('progress shows while the photo is prepared', async () => {
  const { services } = await openReference();
  services.imageCompressor.compress = () => new Promise(() => undefined);
  services.photoPicker.queuePhoto(STRIPES);

  // `press` would wait for the import to finish.
  fireEvent.press(await screen.findByRole('button', { name: 'Pick photo' }));

  expect(await screen.findByLabelText('Preparing your photo…')).toBeOnTheScreen();
});

test.each([
  [/over 100 MB/, STRIPES, { byteCount: 101e6 }],
  [/over 250 megapixels/, STRIPES, { width: 30_000, height: 10_000 }],
  [/may be damaged/, Uint8Array.of(1, 2, 3), { width: 10, height: 10 }],
])('a refusal says %s and stores nothing', async (expectedMessage, file, overrides) => {
  const { services, library } = await pickFile(file, overrides);

  await screen.findByText(expectedMessage);

  expect(services.imageCompressor.hasCrashed).toBe(false);
  expect(services.photoStore.files.size).toBe(0);
  expect(await listPhotos(library)).toEqual([]);
});

test('a full disk shows the save error', async () => {
  const { services } = await openReference();
  services.photoStore.isDiskFull = true;
  services.photoPicker.queuePhoto(STRIPES);

  await press('Pick photo');

  expect(await screen.findByText("Couldn't save – try again")).toBeOnTheScreen();
});
