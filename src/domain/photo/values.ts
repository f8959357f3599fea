import { convertHexToLab, convertLabToHex } from '../color/lab';

/** The number of equal L* bands in the Values view; 0 keeps the continuous scale. */
export type ValueStepCount = 0 | 3 | 5;

const STEP_NAMES = {
  3: ['Dark', 'Middle', 'Light'],
  5: ['Darkest', 'Dark', 'Middle', 'Light', 'Lightest'],
};

export interface TonalValue {
  /** L* divided by 10: 0 is black and 10 is white, close to Munsell value. */
  value: number;
  /** The gray that the Values view draws for the color. */
  grayHex: string;
  /** Null on the continuous scale. */
  stepName: string | null;
}

export function computeTonalValue(hex: string, stepCount: ValueStepCount): TonalValue {
  const [lightness] = convertHexToLab(hex);
  const value = lightness / 10;
  if (stepCount === 0) {
    return { value, grayHex: convertLabToHex([lightness, 0, 0]), stepName: null };
  }
  const stepIndex = Math.min(stepCount - 1, Math.floor((lightness / 100) * stepCount));
  const stepLightness = (100 * (stepIndex + 0.5)) / stepCount;
  return {
    value,
    grayHex: convertLabToHex([stepLightness, 0, 0]),
    stepName: STEP_NAMES[stepCount][stepIndex],
  };
}
