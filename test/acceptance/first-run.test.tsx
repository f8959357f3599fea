import { screen } from 'expo-router/testing-library';
import { openTab, renderApp } from '../render-app';

test.each([
  ['Palette', 'No palettes yet'],
  ['Reference', 'Pick photo'],
  ['Mixing Book', 'Save a mix to see it here.'],
])('check 1: on a fresh install, the %s tab shows its empty state', async (tab, expectedText) => {
  await renderApp();
  await openTab(tab);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
