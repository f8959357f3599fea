import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertPackedRgbToLab, type Lab } from '../color/lab';
import type { MixingModel } from '../mixing/mixing-model';
import { computePairColors, type PaintPair } from '../mixing/search/pair-colors';
import type { Paint } from '../paint';
import { mapInSteps, scaleProgress, type Task } from '../task';

/** Two dark paints can look alike at full strength and differ as washes, so both are compared. */
const COMPARED_WATERS = [0, 30, 60];
/** A 90% match. */
const MAX_DUPLICATE_DELTA_E = 4;

export interface NearDuplicate extends PaintPair {
  /** The largest difference between the two paints at equal water. */
  deltaE: number;
}

function listWashLabs(paint: Paint, model: MixingModel): Lab[] {
  const colors = computePairColors({ paintA: paint, paintB: paint }, model, [100], COMPARED_WATERS);
  return Array.from(colors, (color) => convertPackedRgbToLab(color));
}

function compareWashes(washesA: Lab[], washesB: Lab[]): number {
  return Math.max(...washesA.map((lab, index) => computeDeltaE2000(lab, washesB[index])));
}

export function areNearDuplicates(paintA: Paint, paintB: Paint, model: MixingModel): boolean {
  const deltaE = compareWashes(listWashLabs(paintA, model), listWashLabs(paintB, model));
  return deltaE <= MAX_DUPLICATE_DELTA_E;
}

/** Returns the pairs of `paints` that look alike at every strength, most alike first. */
export function* findNearDuplicates(
  paints: readonly Paint[],
  model: MixingModel,
): Task<NearDuplicate[]> {
  const washes = yield* scaleProgress(
    mapInSteps(paints, (paint) => listWashLabs(paint, model)),
    0,
    0,
  );
  const duplicates: NearDuplicate[] = [];
  for (let indexA = 0; indexA < paints.length; indexA++) {
    for (let indexB = indexA + 1; indexB < paints.length; indexB++) {
      const deltaE = compareWashes(washes[indexA], washes[indexB]);
      if (deltaE <= MAX_DUPLICATE_DELTA_E) {
        duplicates.push({ paintA: paints[indexA], paintB: paints[indexB], deltaE });
      }
    }
    yield indexA / paints.length;
  }
  return duplicates.sort((first, second) => first.deltaE - second.deltaE);
}
