import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertHexToLab } from '../color/lab';
import type { Paint } from '../paint';

const MAX_SIMILAR_PAINT_COUNT = 4;

const hasShimmer = (paint: Paint): boolean => paint.specialType !== 'none';

/**
 * Returns the `candidates` nearest to `paint` at full strength by CIEDE2000, nearest first.
 * A shimmering paint is no substitute for a matte one, so the two kinds are never paired.
 */
export function findSimilarPaints(paint: Paint, candidates: readonly Paint[]): Paint[] {
  const lab = convertHexToLab(paint.hex);
  return candidates
    .filter((candidate) => candidate.id !== paint.id && hasShimmer(candidate) === hasShimmer(paint))
    .map((candidate) => ({
      candidate,
      deltaE: computeDeltaE2000(lab, convertHexToLab(candidate.hex)),
    }))
    .sort((left, right) => left.deltaE - right.deltaE)
    .slice(0, MAX_SIMILAR_PAINT_COUNT)
    .map(({ candidate }) => candidate);
}
