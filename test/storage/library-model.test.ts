import fc from 'fast-check';

import { readSnapshot } from '@/data/backup/read-snapshot';

import { openTestLibrary } from '../fixtures/open-test-library';
import { createEmptyModel, runStep, stepsArbitrary } from './library-operations';

test('the library equals the model and keeps its invariants after every operation', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const library = await openTestLibrary();
    const model = createEmptyModel();

    for (const step of steps) {
      await runStep(library, model, step);

      const { palettes, customPaints, photos, recipes } = await readSnapshot(library);
      expect({
        palettes,
        paints: customPaints,
        photos: photos.map(({ id, samples }) => ({
          id,
          sampleIds: samples.map((sample) => sample.id),
        })),
        recipes,
      }).toMatchObject(model);
      expect(palettes.filter((palette) => palette.isActive)).toHaveLength(
        Math.min(1, palettes.length),
      );
      expect(photos.filter((photo) => !photo.hasFile)).toEqual([]);
      expect(library.services.photoStore.files.size).toBe(photos.length);
      expect(await library.services.database.execute('pragma foreign_key_check', [])).toEqual([]);
    }
  });

  await fc.assert(property, { numRuns: 40 });
});
