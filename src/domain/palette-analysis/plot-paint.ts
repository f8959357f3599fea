import { convertHexToLch } from '../color/lab';
import { WATER_STEPS } from '../mixing/mix-settings';
import type { MixingModel } from '../mixing/mixing-model';
import { predictWashes } from '../mixing/predict-washes';
import type { Paint } from '../paint';
import type { WheelPoint } from './range-outline';
import { getValueBand, type ValueBand } from './value-band';

export interface PlottedPaint extends WheelPoint {
  paint: Paint;
  /** False if no wash of the paint has the band's value, as with a yellow among the darks. */
  isInBand: boolean;
}

/** Plots `paint` at its most colorful wash in `band`, or at full strength if it has none there. */
export function plotPaint(paint: Paint, band: ValueBand, model: MixingModel): PlottedPaint {
  const washesInBand = predictWashes(paint, WATER_STEPS, model)
    .map(convertHexToLch)
    .filter(({ lightness }) => getValueBand(lightness) === band)
    .sort((first, second) => second.chroma - first.chroma);
  const { hue, chroma } = washesInBand[0] ?? convertHexToLch(paint.hex);
  return { paint, hue, chroma, isInBand: washesInBand.length > 0 };
}
