import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { renderApp } from '../render-app';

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
