import { suggestRecipeName } from './suggest-name';

const PALE_BLUE = { predictedHex: '#B4D2F5', water: 80 };

test('names the color and the strength', () => {
  expect(suggestRecipeName(PALE_BLUE, [])).toBe('Pale blue tint');
});

test('numbers a name that is in use', () => {
  expect(suggestRecipeName(PALE_BLUE, ['pale blue tint', 'Pale blue tint 2'])).toBe(
    'Pale blue tint 3',
  );
});
