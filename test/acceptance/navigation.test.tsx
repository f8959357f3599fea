import { router } from 'expo-router';
import { screen, waitFor } from 'expo-router/testing-library';
import { openTab, press, renderApp } from '../render-app';

test('start-up mounts the tabs once', async () => {
  await renderApp();
  await screen.findByText('No palettes yet');
  expect(screen.getAllByText('Mixing Book', { includeHiddenElements: true })).toHaveLength(1);
});

test('Back on the first screen is left to the system', async () => {
  await renderApp();
  await screen.findByText('No palettes yet');
  expect(router.canGoBack()).toBe(false);
});

const getSelectedTabName = () =>
  screen.getByRole('tab', { selected: true }).props.accessibilityLabel;

test('a tapped tab is highlighted', async () => {
  await renderApp();
  await openTab('Catalogue');
  expect(getSelectedTabName()).toBe('Catalogue');
});

test('the highlight follows a link that leaves the tapped tab', async () => {
  await renderApp();
  await openTab('Mix');
  await press('Go to Palette');
  expect(getSelectedTabName()).toBe('Palette');
});

test('a tap on the selected tab returns to its first screen', async () => {
  await renderApp({ url: '/catalog' });
  await press(/^Hansa Yellow Light,/);
  await screen.findByText('At the brush');

  await openTab('Catalogue');

  await waitFor(() => expect(screen).toHavePathname('/catalog'));
});
