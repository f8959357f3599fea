import { findBestSinglePaint } from '../mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '../mixing/match';
import type { MixIndex } from '../mixing/mix-index';
import type { SinglePaintSuggestion, Suggestion } from '../mixing/suggestion';
import { isBarePaperNearer } from '../photo/bare-paper';
import { explainDifficulty } from './explain-difficulty';

/** One paint is mentioned when it is at most this many points short of the best mix. */
const MAX_SINGLE_PAINT_DEFICIT_PCT = 2;

export interface TargetAssessment {
  heading: string;
  /** Null when the suggestions need no comment. */
  message: string | null;
}

/** Returns the best wash of one paint if it rivals the best mix, or else null. */
function findRivalWash(
  index: MixIndex,
  targetHex: string,
  bestMix: Suggestion,
): (SinglePaintSuggestion & { name: string }) | null {
  const wash = findBestSinglePaint(index, targetHex);
  const paint = index.paints.find(({ id }) => id === wash?.paintId);
  // A match is clamped at 0, where it no longer tells which color is nearer.
  if (!wash || !paint || wash.matchPct === 0) return null;
  const isRival = wash.matchPct >= bestMix.matchPct - MAX_SINGLE_PAINT_DEFICIT_PCT;
  return isRival ? { ...wash, name: paint.name } : null;
}

/** Returns what to say above the suggestions, of which `bestMix` is the first. */
export function assessTarget(
  index: MixIndex,
  targetHex: string,
  bestMix: Suggestion,
): TargetAssessment {
  const wash = findRivalWash(index, targetHex, bestMix);
  const paintedMatchPct = Math.max(bestMix.matchPct, wash?.matchPct ?? 0);
  // Paper that is nearer but still a poor match leaves the target difficult.
  if (isBarePaperNearer(targetHex, Math.max(paintedMatchPct, GOOD_MATCH_PCT - 1))) {
    return {
      heading: 'Leave the paper bare',
      message: 'Unpainted paper is nearer than any of these mixes.',
    };
  }
  if (paintedMatchPct < GOOD_MATCH_PCT) {
    const reason = explainDifficulty(targetHex, bestMix.predictedHex);
    return {
      heading: 'A difficult colour',
      message: wash ? `${reason} ${wash.name} alone gives ${wash.matchPct}%.` : reason,
    };
  }
  if (wash) {
    const strength = wash.water === 0 ? 'at full strength' : `with ${wash.water}% water`;
    return {
      heading: 'One paint will do',
      message: `${wash.name} alone, ${strength}: ${wash.matchPct}%`,
    };
  }
  return { heading: 'Best mixes from your paints', message: null };
}
