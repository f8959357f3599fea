import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { listPalettePaintIds } from '@/data/palette-paints';
import { createPalette } from '@/data/palettes';
import catalog from '../../assets/catalog.json';
import { createSeededServices } from '../fixtures/create-seeded-services';
import { press, renderApp, typeInto } from '../render-app';

async function renderPicker(paintIds = []) {
  const { services, library, seeded } = await createSeededServices((library) =>
    createPalette(library, { name: 'Studio', paintIds }),
  );
  await renderApp({ services, url: `/add-paints?paletteId=${seeded}` });
  return { services, listStoredPaintIds: () => listPalettePaintIds(library, seeded) };
}

async function selectPaint(name) {
  await typeInto('Name, brand or pigment', name);
  await press(new RegExp(`^${name},`), 'checkbox');
}

const waitForPickerToClose = () =>
  waitFor(() => expect(screen.queryByText('Add paints')).toBeNull());

describe('picker mode', () => {
  it('adds paints in the order of selection, across searches', async () => {
    const { listStoredPaintIds } = await renderPicker();
    for (const name of ['Viridian', 'Lemon Yellow', 'Moonglow']) await selectPaint(name);
    await press('Add 3 paints');
    await waitForPickerToClose();
    expect(await listStoredPaintIds()).toEqual(['ds-viridian', 'ds-lemon-yellow', 'ds-moonglow']);
  });

  it('deselects a paint from the tray', async () => {
    await renderPicker();
    for (const name of ['Viridian', 'Moonglow']) await selectPaint(name);
    await press('Deselect Viridian');
    expect(await screen.findByRole('button', { name: 'Add 1 paint' })).toBeEnabled();
  });

  it('check 3: refuses a paint that the palette already holds', async () => {
    await renderPicker(['ds-viridian']);
    await selectPaint('Viridian');
    expect(await screen.findByRole('alert')).toHaveTextContent('Already in this palette');
    expect(screen.getByRole('button', { name: 'Choose paints to add' })).toBeDisabled();
  });

  it('refuses the 61st paint and states the limit', async () => {
    await renderPicker(catalog.paints.slice(-59).map(({ id }) => id));
    for (const name of ['Viridian', 'Moonglow']) await selectPaint(name);
    expect(await screen.findByRole('alert')).toHaveTextContent('A palette holds up to 60 paints');
    expect(screen.getByRole('button', { name: 'Add 1 paint' })).toBeEnabled();
  });

  it('keeps the selection after a failed write', async () => {
    const { services, listStoredPaintIds } = await renderPicker();
    await selectPaint('Viridian');
    services.failWrite();
    await press('Add 1 paint');
    await screen.findByText("Couldn't save – try again");
    await press('Add 1 paint');
    await waitForPickerToClose();
    expect(await listStoredPaintIds()).toEqual(['ds-viridian']);
  });

  it('adds once on a double tap', async () => {
    const { listStoredPaintIds } = await renderPicker();
    await selectPaint('Viridian');
    const addButton = screen.getByRole('button', { name: 'Add 1 paint' });
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await waitForPickerToClose();
    expect(await listStoredPaintIds()).toEqual(['ds-viridian']);
  });

  it('keeps the selection while a custom paint is created', async () => {
    await renderPicker();
    await selectPaint('Viridian');
    await press('Clear search');
    await press('New custom paint');
    await typeInto('Paint name', 'River mud');
    await press('Save paint');
    expect(await screen.findByText('Studio · 2 of 60')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add 1 paint' })).toBeEnabled();
  });

  it('asks before discarding a selection', async () => {
    await renderPicker();
    await selectPaint('Viridian');
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown palette', async () => {
    await renderApp({ url: '/add-paints?paletteId=missing' });
    expect(await screen.findByText('This palette isn’t here')).toBeOnTheScreen();
  });
});
