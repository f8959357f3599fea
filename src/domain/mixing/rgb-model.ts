import { convertHexToLinearRgb } from '../color/srgb';
import { PAPER_HEX } from './mix-settings';
import type { MixingModel } from './mixing-model';

const MIN_REFLECTANCE = 0.001;
const PAPER_REFLECTANCE = convertHexToLinearRgb(PAPER_HEX);

/** Kubelka-Munk on the three linear RGB channels, diluted by a linear blend toward the paper. */
export const rgbModel: MixingModel = {
  id: 'rgb',

  preparePaint(paint) {
    return Float64Array.from(convertHexToLinearRgb(paint.hex), (channel) => {
      const reflectance = Math.max(channel, MIN_REFLECTANCE);
      return (1 - reflectance) ** 2 / (2 * reflectance);
    });
  },

  mixWashes(paintA, paintB, ratioA, waters, linearRgb) {
    const shareA = ratioA / 100;
    for (let channel = 0; channel < 3; channel++) {
      const kOverS = shareA * paintA[channel] + (1 - shareA) * paintB[channel];
      const reflectance = 1 + kOverS - Math.sqrt(kOverS * kOverS + 2 * kOverS);
      const distanceToPaper = PAPER_REFLECTANCE[channel] - reflectance;
      for (let index = 0; index < waters.length; index++) {
        linearRgb[3 * index + channel] = reflectance + (waters[index] / 100) * distanceToPaper;
      }
    }
  },
};
