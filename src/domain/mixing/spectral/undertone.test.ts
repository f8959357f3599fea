import { estimateUndertone } from './undertone';

test('a violet ultramarine has more green than red in its undertone', () => {
  const [red, green] = estimateUndertone(['PB29'], [0.3, 0.25, 0.7]);
  expect(green).toBeGreaterThan(red);
});

test('a blend that contains ultramarine keeps its own hue', () => {
  expect(estimateUndertone(['PB29', 'PV19'], [0.3, 0.25, 0.7])).toEqual([0.3, 0.25, 0.7]);
});

test('a color that is not blue keeps its own hue, even with the code PB29', () => {
  expect(estimateUndertone(['PB29'], [0.8, 0.5, 0.3])).toEqual([0.8, 0.5, 0.3]);
});
