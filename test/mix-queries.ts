import { fireEvent, screen } from 'expo-router/testing-library';
import type { Library } from '@/data/library';
import { createSeededServices } from './fixtures/create-seeded-services';
import { renderApp } from './render-app';

const SUGGESTION_NAME = /% match, .*% water/;

export async function renderSeededApp<Seeded>(
  url: string,
  seed: (library: Library) => Promise<Seeded>,
) {
  const seededApp = await createSeededServices(seed);
  await renderApp({ services: seededApp.services, url });
  return seededApp;
}

/** Returns the accessible names of the suggestion cards, or of the recipe rows, on screen. */
export async function listMixLabels(): Promise<string[]> {
  const cards = await screen.findAllByRole('button', { name: SUGGESTION_NAME });
  return cards.map((card) => card.props.accessibilityLabel);
}

export async function pressFirst(name: RegExp) {
  const [button] = await screen.findAllByRole('button', { name });
  fireEvent.press(button);
}

export function openFirstMix() {
  return pressFirst(SUGGESTION_NAME);
}

export function parseMatchPct(label: string) {
  return Number(/(\d+)% match/.exec(label)[1]);
}

/** Returns the match that the editor or the recipe detail shows. */
export async function getShownMatchPct() {
  return parseMatchPct((await screen.findByRole('status')).props['aria-label']);
}

export function getSliderValue(name: string): number {
  return screen.getByRole('slider', { name }).props['aria-valuenow'];
}

export async function stepSlider(name: string, actionName: 'increment' | 'decrement', count = 1) {
  const slider = await screen.findByRole('slider', { name });
  for (let step = 0; step < count; step++) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
}
