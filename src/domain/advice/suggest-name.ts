import { describeColor } from '../color/describe-color';
import { createNameKey } from '../text';
import { capitalize } from './capitalize';

const MIN_WASH_WATER = 30;
const MIN_TINT_WATER = 70;

/** Returns a name such as "Pale blue tint", numbered if one of `usedNames` equals it. */
export function suggestRecipeName(
  { predictedHex, water }: { predictedHex: string; water: number },
  usedNames: readonly string[],
): string {
  const strength = water >= MIN_TINT_WATER ? 'tint' : water >= MIN_WASH_WATER ? 'wash' : 'mix';
  const baseName = `${capitalize(describeColor(predictedHex))} ${strength}`;
  const usedKeys = new Set(usedNames.map(createNameKey));
  let name = baseName;
  for (let suffix = 2; usedKeys.has(createNameKey(name)); suffix++) name = `${baseName} ${suffix}`;
  return name;
}
