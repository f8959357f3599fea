import { explainDifficulty } from './explain-difficulty';

test.each([
  ['darker', '#101010', '#606060'],
  ['lighter', '#FFFFFF', '#B0B0B0'],
  ['brighter', '#00A800', '#7A9A78'],
  ['greyer', '#777777', '#C84040'],
  ['bluer', '#1B2F8F', '#7A1420'],
  ['greener', '#40A040', '#C08020'],
  ['more violet', '#9040C0', '#D03030'],
])('says %s for target %s and nearest mix %s', (comparison, targetHex, nearestHex) => {
  expect(explainDifficulty(targetHex, nearestHex)).toBe(
    `It is ${comparison} than these paints reach.`,
  );
});

test('names two differences of similar size', () => {
  expect(explainDifficulty('#1B2F8F', '#F09080')).toMatch(/darker and bluer|bluer and darker/);
});
