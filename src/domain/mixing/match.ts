import { computeDeltaE2000 } from '../color/delta-e-2000';
import { convertHexToLab } from '../color/lab';

/** A best match below this percentage is flagged as difficult. */
export const GOOD_MATCH_PCT = 80;

export function convertDeltaEToMatchPct(deltaE: number): number {
  return Math.max(0, Math.round(100 - 2.5 * deltaE));
}

export function computeMatchPct(predictedHex: string, targetHex: string): number {
  const deltaE = computeDeltaE2000(convertHexToLab(predictedHex), convertHexToLab(targetHex));
  return convertDeltaEToMatchPct(deltaE);
}

/** Returns the largest ΔE that `convertDeltaEToMatchPct` maps to `matchPct` or more. */
export function getMaxDeltaE(matchPct: number): number {
  return matchPct <= 0 ? Infinity : (100.5 - matchPct) / 2.5;
}
