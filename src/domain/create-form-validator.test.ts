import { createFormValidator } from './create-form-validator';
import { customPaintFormSchema } from './custom-paint';
import { recipeFormSchema } from './recipe';

test('valid values have no errors', () => {
  const validate = createFormValidator(recipeFormSchema);

  expect(validate({ name: 'Glaze', notes: 'x'.repeat(500), tags: ['sky'] })).toEqual({});
});

test('each invalid recipe field gets its own message', () => {
  const validate = createFormValidator(recipeFormSchema);

  expect(validate({ name: ' ', notes: 'x'.repeat(501), tags: ['x'.repeat(31)] })).toEqual({
    name: 'Enter a name',
    notes: 'Use 500 characters or fewer',
    tags: 'Keep each tag to 30 characters or fewer',
  });
});

test('a pigment error quotes the text that was not understood', () => {
  const validate = createFormValidator(customPaintFormSchema);
  const values = { name: 'Sky', hex: '#0000FF', transparency: 'semi', granulating: false };

  expect(validate({ ...values, pigments: 'PB29 blue' })).toEqual({
    pigments: "“blue” isn't a pigment code. Codes look like PB29 or PBr7",
  });
});
