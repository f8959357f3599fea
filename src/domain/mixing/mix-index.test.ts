import fc from 'fast-check';
import { BLUE, CLASSIC_PAINTS, GREEN, RED, YELLOW } from '../../../test/fixtures/search-inputs';
import { buildMixIndex, type MixIndex } from './mix-index';
import { RATIO_STEPS } from './mix-settings';
import { rgbModel } from './rgb-model';
import { spectralModel } from './spectral-model';

function describeEntries({ grid }: MixIndex) {
  return { colors: grid.colors.join(), cells: grid.cells.join() };
}

test('reusing any earlier index gives the same entries as a cold build', async () => {
  const paletteArbitrary = fc.shuffledSubarray(CLASSIC_PAINTS.slice(0, 6));
  await fc.assert(
    fc.asyncProperty(paletteArbitrary, paletteArbitrary, async (previousPaints, paints) => {
      const previousIndex = await buildMixIndex(previousPaints);
      const index = await buildMixIndex(paints, { previousIndex });
      expect(describeEntries(index)).toEqual(describeEntries(await buildMixIndex(paints)));
    }),
    { numRuns: 15 },
  );
});

test('adding a paint mixes only its pairs', async () => {
  const model = { ...spectralModel, mixWashes: jest.fn(spectralModel.mixWashes) };
  const previousIndex = await buildMixIndex([RED, YELLOW, BLUE], { model });
  model.mixWashes.mockClear();
  await buildMixIndex([RED, GREEN, YELLOW, BLUE], { model, previousIndex });
  const pairCalls = model.mixWashes.mock.calls.filter(([paintA, paintB]) => paintA !== paintB);
  expect(pairCalls).toHaveLength(3 * RATIO_STEPS.length);
});

test('an edited paint is mixed again', async () => {
  const paints = [RED, { ...BLUE, hex: '#2080C0' }];
  const index = await buildMixIndex(paints, { previousIndex: await buildMixIndex([RED, BLUE]) });
  expect(describeEntries(index)).toEqual(describeEntries(await buildMixIndex(paints)));
});

test('a copy of a paint is mixed with its original', async () => {
  const paints = [RED, BLUE, { ...BLUE, id: 'copy' }];
  const index = await buildMixIndex(paints, { previousIndex: await buildMixIndex([RED, BLUE]) });
  expect(describeEntries(index)).toEqual(describeEntries(await buildMixIndex(paints)));
});

test("another model's index is not reused", async () => {
  const previousIndex = await buildMixIndex([RED, BLUE], { model: rgbModel });
  const index = await buildMixIndex([RED, BLUE], { previousIndex });
  expect(describeEntries(index)).toEqual(describeEntries(await buildMixIndex([RED, BLUE])));
});

test('an aborted build rejects', async () => {
  const build = buildMixIndex([RED, BLUE], { signal: AbortSignal.abort() });
  await expect(build).rejects.toMatchObject({ name: 'AbortError' });
});
