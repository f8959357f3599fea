import { describeColor } from '../color/describe-color';
import { findBestSinglePaint } from '../mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '../mixing/match';
import type { MixIndex } from '../mixing/mix-index';
import type { Suggestion } from '../mixing/suggestion';
import { explainDifficulty } from './explain-difficulty';

/** One paint is mentioned when it is at most this many points short of the best mix. */
const MAX_SINGLE_PAINT_DEFICIT_PCT = 2;

export interface TargetAssessment {
  kind: 'mixable' | 'single-paint' | 'difficult';
  message: string;
}

function describeSinglePaint(index: MixIndex, targetHex: string, bestPct: number): string | null {
  const wash = findBestSinglePaint(index, targetHex);
  const paint = index.paints.find(({ id }) => id === wash?.paintId);
  if (!wash || !paint || wash.matchPct < bestPct - MAX_SINGLE_PAINT_DEFICIT_PCT) return null;
  const strength = wash.water === 0 ? 'at full strength' : `with ${wash.water}% water`;
  return `${paint.name} alone, ${strength}, reaches ${wash.matchPct}%.`;
}

/** Returns what to say above the suggestions, of which `bestMix` is the first. */
export function assessTarget(
  index: MixIndex,
  targetHex: string,
  bestMix: Suggestion,
): TargetAssessment {
  const singlePaintText = describeSinglePaint(index, targetHex, bestMix.matchPct);
  if (bestMix.matchPct < GOOD_MATCH_PCT) {
    const reason = explainDifficulty(targetHex, bestMix.predictedHex);
    return { kind: 'difficult', message: [reason, singlePaintText].filter(Boolean).join(' ') };
  }
  if (singlePaintText) {
    return { kind: 'single-paint', message: `${singlePaintText} The best mixes are below.` };
  }
  return {
    kind: 'mixable',
    message: `This ${describeColor(targetHex)} is within reach. Tap a mix to tune its ratio and water, or to save it.`,
  };
}
