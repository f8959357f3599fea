import fc from 'fast-check';

import {
  countCharacters,
  createNameKey,
  createNameSchema,
  createUniqueName,
  isUniqueNameOf,
  normalizeName,
} from './text';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', size: 'medium' }),
);

test.each([
  ['Studio', ' studio '],
  ['Sap green', 'Sap\u00A0 green'],
  ['Été', 'E\u0301TE\u0301'],
  ['Straße', 'STRASSE'],
  ["Payne's", 'Payne’s'],
  ['Studio', 'Stu\u200Bdio'],
  ['Studio', 'Ｓｔｕｄｉｏ'],
])('%j and %j have the same key', (name, otherName) => {
  expect(createNameKey(name)).toBe(createNameKey(otherName));
});

test('names that differ by an accent have different keys', () => {
  expect(createNameKey('Rose')).not.toBe(createNameKey('Rosé'));
});

test('normalizing a name twice changes nothing more', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      (text) => normalizeName(normalizeName(text)) === normalizeName(text),
    ),
  );
});

test('a name limit counts a joined emoji as one character', () => {
  const schema = createNameSchema(40);

  expect(schema.safeParse('👩‍🎨'.repeat(40)).success).toBe(true);
  expect(schema.safeParse('👩‍🎨'.repeat(41)).success).toBe(false);
});

test.each(['', '   ', '\u200B', '\u200D'])('%j is not a name', (text) => {
  expect(createNameSchema(40).safeParse(text).error?.issues[0].message).toBe('Enter a name');
});

test('a unique name is unused, within the limit and recognized as derived from its name', () => {
  fc.assert(
    fc.property(textArbitrary.map(normalizeName), (name) => {
      const usedKeys = new Set([createNameKey(createUniqueName(name, 'copy', 20, new Set()))]);

      const uniqueName = createUniqueName(name, 'copy', 20, usedKeys);

      expect(usedKeys).not.toContain(createNameKey(uniqueName));
      expect(countCharacters(uniqueName)).toBeLessThanOrEqual(20);
      expect(isUniqueNameOf(uniqueName, name, 'copy', 20)).toBe(true);
    }),
  );
});
