import { convertLabToLch, convertLinearRgbToLab } from '../color/lab';
import { convertHexToLinearRgb } from '../color/srgb';
import { PAPER_HEX } from './mix-settings';
import type { MixingModel } from './mixing-model';

const [RED_WEIGHTS, GREEN_WEIGHTS, BLUE_WEIGHTS] = [
  [0.07117, -0.06031, -0.20633, -0.21026, 0.1562, 0.5601, 0.68944],
  [-0.07389, 0.02675, 0.21999, 0.43025, 0.34229, 0.09756, -0.04296],
  [0.65285, 0.39919, 0.06168, -0.037, -0.04484, -0.02331, -0.00857],
];
const BAND_BASIS = [
  [0, 0, 1],
  [0, 0.1, 0.9],
  [0, 0.7, 0.3],
  [0, 1, 0],
  [0.1, 0.9, 0],
  [0.8, 0.2, 0],
  [1, 0, 0],
];
const BAND_COUNT = BAND_BASIS.length;
const STRENGTH_INDEX = BAND_COUNT;
const RESIDUAL_INDEX = BAND_COUNT + 1;
const OPACITIES = { transparent: 0, semi: 0.5, opaque: 1 };
const PAPER = convertHexToLinearRgb(PAPER_HEX);

/** Kubelka-Munk per wavelength band, with Beer-Lambert dilution toward the paper. */
export const spectralModel: MixingModel = {
  id: 'spectral',

  preparePaint(paint) {
    const rgb = convertHexToLinearRgb(paint.hex);
    const prepared = new Float64Array(BAND_COUNT + 4);
    prepared.set(rgb, RESIDUAL_INDEX);
    BAND_BASIS.forEach(([red, green, blue], band) => {
      const reflectance = Math.max(0.01, red * rgb[0] + green * rgb[1] + blue * rgb[2]);
      prepared[band] = (1 - reflectance) ** 2 / (2 * reflectance);
      prepared[RESIDUAL_INDEX] -= RED_WEIGHTS[band] * reflectance;
      prepared[RESIDUAL_INDEX + 1] -= GREEN_WEIGHTS[band] * reflectance;
      prepared[RESIDUAL_INDEX + 2] -= BLUE_WEIGHTS[band] * reflectance;
    });
    const { lightness, chroma } = convertLabToLch(convertLinearRgbToLab(rgb));
    const luminance = ((lightness + 16) / 116) ** 3;
    prepared[STRENGTH_INDEX] = Math.exp(
      OPACITIES[paint.transparency] - (chroma / 100) ** 2 * (1 - luminance),
    );
    return prepared;
  },

  mixWashes(paintA, paintB, ratioA, waters, linearRgb) {
    const amountA = ratioA * paintA[STRENGTH_INDEX];
    const shareA = amountA / (amountA + (100 - ratioA) * paintB[STRENGTH_INDEX]);
    const rgb = [0, 1, 2].map(
      (channel) =>
        shareA * paintA[RESIDUAL_INDEX + channel] + (1 - shareA) * paintB[RESIDUAL_INDEX + channel],
    );
    for (let band = 0; band < BAND_COUNT; band++) {
      const kOverS = shareA * paintA[band] + (1 - shareA) * paintB[band];
      const reflectance = 1 + kOverS - Math.sqrt(kOverS * kOverS + 2 * kOverS);
      rgb[0] += RED_WEIGHTS[band] * reflectance;
      rgb[1] += GREEN_WEIGHTS[band] * reflectance;
      rgb[2] += BLUE_WEIGHTS[band] * reflectance;
    }
    for (let channel = 0; channel < 3; channel++) {
      const transmittance = Math.max(rgb[channel], 0.0001) / PAPER[channel];
      for (let index = 0; index < waters.length; index++) {
        linearRgb[3 * index + channel] =
          PAPER[channel] * transmittance ** (1 - waters[index] / 100);
      }
    }
  },
};
