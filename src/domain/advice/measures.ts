import type { Suggestion } from '../mixing/suggestion';

export type MixSetting = Pick<Suggestion, 'ratioA' | 'water'>;

/** More brushloads than this are hard to count, unless one paint is a single touch. */
const MAX_PART_TOTAL = 10;
const MAX_SINGLE_PART_TOTAL = 20;

/** Each consistency covers water strengths up to its limit. Anything thinner is tea. */
const CONSISTENCIES = [
  { maxWater: 0, name: 'butter' },
  { maxWater: 20, name: 'cream' },
  { maxWater: 40, name: 'milk' },
  { maxWater: 60, name: 'coffee' },
];

/** Returns the countable whole parts nearest to `ratioA` (5–95), in lowest terms. */
export function convertRatioToParts(ratioA: number): { partsA: number; partsB: number } {
  let nearestParts = { partsA: 1, partsB: 1 };
  let minError = Infinity;
  for (let total = 2; total <= MAX_SINGLE_PART_TOTAL; total++) {
    const partsA = Math.round((total * ratioA) / 100);
    const smallerPart = Math.min(partsA, total - partsA);
    const isCountable = smallerPart === 1 || (smallerPart > 1 && total <= MAX_PART_TOTAL);
    const error = Math.abs((100 * partsA) / total - ratioA);
    if (isCountable && error < minError) {
      nearestParts = { partsA, partsB: total - partsA };
      minError = error;
    }
  }
  return nearestParts;
}

export function formatPartCount(partCount: number): string {
  return partCount === 1 ? '1 part' : `${partCount} parts`;
}

/** Returns, for example, "about 7 parts to 3". */
export function describeParts(ratioA: number): string {
  const { partsA, partsB } = convertRatioToParts(ratioA);
  return partsA === partsB ? 'equal parts' : `about ${formatPartCount(partsA)} to ${partsB}`;
}

/** Returns, for example, "like cream". */
export function describeConsistency(water: number): string {
  return `like ${CONSISTENCIES.find(({ maxWater }) => water <= maxWater)?.name ?? 'tea'}`;
}

/** Returns, for example, "70:30". */
export function formatRatio(ratioA: number): string {
  return `${ratioA}:${100 - ratioA}`;
}

/** Returns, for example, "70:30 · 20% water". */
export function formatSetting({ ratioA, water }: MixSetting): string {
  return `${formatRatio(ratioA)} · ${water}%\u00A0water`;
}
