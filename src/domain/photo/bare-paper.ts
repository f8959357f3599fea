import { computeMatchPct } from '../mixing/match';
import { PAPER_HEX } from '../mixing/mix-settings';

/** True if unpainted paper, a watercolor's white, is nearer to `targetHex` than its best mix is. */
export function isBarePaperNearer(targetHex: string, bestMatchPct: number): boolean {
  return computeMatchPct(PAPER_HEX, targetHex) > bestMatchPct;
}
