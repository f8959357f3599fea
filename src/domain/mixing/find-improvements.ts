import { convertHexToLab, type Lab } from '../color/lab';
import type { Paint } from '../paint';
import { mapInSteps, runTask, scaleProgress, type Task } from '../task';
import { getMaxDeltaE } from './match';
import type { MixTaskOptions } from './mix-index';
import type { MixingModel, MixingModelId, PreparedPaint } from './mixing-model';
import { getPreparedPaint } from './prepared-paint-cache';
import { ColorRanking, findNearestInList } from './search/color-ranking';
import {
  computePairColors,
  computeSinglePaintColors,
  createSuggestion,
  SETTING_COUNT,
} from './search/pair-colors';
import { sampleRatio, searchPair, type RatioSample } from './search/search-pair';
import { spectralModel } from './spectral-model';
import type { Suggestion } from './suggestion';

const MAX_IMPROVEMENT_COUNT = 3;
const MIN_GAIN_PCT = 5;

/** Tuned against the exhaustive search. The RGB model's mixes change more abruptly with the ratio. */
const BEND_FACTORS: Record<MixingModelId, number> = { spectral: 2.6, rgb: 8 };

export interface ImprovementQuery {
  palettePaints: readonly Paint[];
  catalogPaints: readonly Paint[];
  targetHex: string;
  currentMatchPct: number;
}

/** A paint on its own: one end of the ratio range of each of its pairs. */
interface RatioEnd {
  preparedPaint: PreparedPaint;
  sample: RatioSample;
}

export function excludePaints(paints: readonly Paint[], excluded: readonly Paint[]): Paint[] {
  const excludedIds = new Set(excluded.map((paint) => paint.id));
  return paints.filter((paint) => !excludedIds.has(paint.id));
}

/**
 * With few partners, no other pair makes up for a setting that the search skips, and there is time
 * to skip fewer.
 */
function computeBendAllowance(model: MixingModel, partnerCount: number): number {
  return BEND_FACTORS[model.id] / Math.sqrt(partnerCount);
}

function createRatioEnd(
  paint: Paint,
  ratioA: 0 | 100,
  targetLab: Lab,
  model: MixingModel,
): RatioEnd {
  const preparedPaint = getPreparedPaint(paint, model);
  const query = { model, paintA: preparedPaint, paintB: preparedPaint, targetLab };
  const { colorIndex } = findNearestInList(computeSinglePaintColors(paint, model), targetLab);
  return { preparedPaint, sample: sampleRatio(query, ratioA, colorIndex) };
}

function* findImprovementsInSteps(
  { palettePaints, catalogPaints, targetHex, currentMatchPct }: ImprovementQuery,
  model: MixingModel,
): Task<Suggestion[]> {
  const maxDeltaE = getMaxDeltaE(Math.ceil(currentMatchPct + MIN_GAIN_PCT));
  if (maxDeltaE < 0) return [];
  const targetLab = convertHexToLab(targetHex);
  const candidatePaints = excludePaints(catalogPaints, palettePaints);
  const partners = yield* scaleProgress(
    mapInSteps(palettePaints, (paint) => createRatioEnd(paint, 0, targetLab, model)),
    0,
    0.01,
  );
  const candidates = yield* scaleProgress(
    mapInSteps(candidatePaints, (paint) => createRatioEnd(paint, 100, targetLab, model)),
    0.01,
    0.1,
  );

  // The paints nearest the target go first, since their matches let the search skip the most.
  const searchOrder = candidates
    .map((_, index) => index)
    .sort(
      (first, second) =>
        candidates[first].sample.nearestWash.deltaE - candidates[second].sample.nearestWash.deltaE,
    );
  const ranking = new ColorRanking(candidates.length, {
    maxCount: MAX_IMPROVEMENT_COUNT,
    maxDeltaE,
  });
  const bendAllowance = computeBendAllowance(model, partners.length);
  for (const [position, candidateIndex] of searchOrder.entries()) {
    const candidate = candidates[candidateIndex];
    for (let partnerIndex = 0; partnerIndex < partners.length; partnerIndex++) {
      const partner = partners[partnerIndex];
      const match = searchPair(
        { model, paintA: candidate.preparedPaint, paintB: partner.preparedPaint, targetLab },
        partner.sample,
        candidate.sample,
        Math.min(ranking.maxDeltaE, ranking.deltaEByGroup[candidateIndex]),
        bendAllowance,
      );
      if (match) {
        const pairIndex = candidateIndex * partners.length + partnerIndex;
        ranking.addMatch(
          candidateIndex,
          pairIndex * SETTING_COUNT + match.colorIndex,
          match.deltaE,
        );
      }
      yield 0.1 + (0.9 * position) / candidates.length;
    }
  }

  return ranking.listMatches().map(({ colorIndex, deltaE }) => {
    const pairIndex = Math.floor(colorIndex / SETTING_COUNT);
    const pair = {
      paintA: candidatePaints[Math.floor(pairIndex / partners.length)],
      paintB: palettePaints[pairIndex % partners.length],
    };
    const match = { colorIndex: colorIndex % SETTING_COUNT, deltaE };
    return createSuggestion(pair, computePairColors(pair, model), match);
  });
}

/**
 * Returns up to three catalog paints outside the palette, best first, that beat `currentMatchPct`
 * by five points or more when mixed with a palette paint. Paint A is the catalog paint.
 */
export function findImprovements(
  query: ImprovementQuery,
  options: MixTaskOptions = {},
): Promise<Suggestion[]> {
  return runTask(findImprovementsInSteps(query, options.model ?? spectralModel), options);
}
