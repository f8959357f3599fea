import { createPaint } from '../../../test/fixtures/create-paint';
import { getBriefEffectCaution, getEffectCaution, getFadingCaution } from './cautions';

test('a caution names every effect', () => {
  expect(getEffectCaution(['granulating', 'iridescent', 'pearlescent'])).toBe(
    'Granulation, iridescence and pearlescence vary on paper.',
  );
});

test('a brief caution names a single effect', () => {
  expect(getBriefEffectCaution(['pearlescent'])).toBe('Pearlescence varies');
});

test.each(['I', 'II', null] as const)('lightfastness %s needs no caution', (lightfast) => {
  expect(getFadingCaution(createPaint('#AA0000', { lightfast }))).toBeNull();
});

test.each(['III', 'IV'] as const)('lightfastness %s has a caution', (lightfast) => {
  expect(getFadingCaution(createPaint('#AA0000', { name: 'Madder', lightfast }))).toMatch(
    /^Madder .*fade/,
  );
});
