import fc from 'fast-check';
import { createRecipeInput } from '../../test/fixtures/create-recipe-input';
import { searchRecipes } from './recipe-search';

function createRecipe(name: string, tags: string[] = []) {
  return { ...createRecipeInput({ name, tags }), id: name, createdAt: '', updatedAt: '' };
}

const RECIPES = [
  createRecipe('Payne’s shadow', ['Été']),
  createRecipe('100% sky', ['wet_in_wet', '🌧️']),
];

test.each([
  ['paynes', 'Payne’s shadow'],
  ["PAYNE'S", 'Payne’s shadow'],
  [' ete  shad ', 'Payne’s shadow'],
  ['%', '100% sky'],
  ['_', '100% sky'],
  ['🌧', '100% sky'],
])('%j finds only %j', (query, expectedName) => {
  expect(searchRecipes(RECIPES, query).map(({ name }) => name)).toEqual([expectedName]);
});

test('a blank query finds every recipe', () => {
  expect(searchRecipes(RECIPES, '  ')).toEqual(RECIPES);
});

test('any name finds its own recipe', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(searchRecipes([createRecipe(name)], name)).toHaveLength(1);
    }),
  );
});
