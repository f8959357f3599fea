import { findBestMix } from '@/domain/mixing/find-suggestions';
import { GOOD_MATCH_PCT } from '@/domain/mixing/match';
import type { MixIndex } from '@/domain/mixing/mix-index';
import type { Suggestion } from '@/domain/mixing/suggestion';
import type { Paint } from '@/domain/paint';
import { isBarePaperNearer } from '@/domain/photo/bare-paper';

export interface BestMix extends Suggestion {
  /** Paint A, then paint B. */
  paints: Paint[];
  /** True if leaving the paper unpainted matches the target well, and better than this mix. */
  prefersBarePaper: boolean;
}

/** Returns null while `index` is null or has fewer than two paints. */
export function findBestMixWithPaints(index: MixIndex | null, targetHex: string): BestMix | null {
  const mix = index && findBestMix(index, targetHex);
  if (!index || !mix) return null;
  const paints = [mix.paintAId, mix.paintBId].flatMap((paintId) =>
    index.paints.filter(({ id }) => id === paintId),
  );
  // Bare paper is no answer for a color that it matches badly, even if every mix is worse.
  const prefersBarePaper = isBarePaperNearer(targetHex, Math.max(mix.matchPct, GOOD_MATCH_PCT));
  return { ...mix, paints, prefersBarePaper };
}
