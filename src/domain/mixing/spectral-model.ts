import type { MixingModel } from './mixing-model';
import { mixSpectralWashes } from './spectral/mix-washes';
import { FITTED_PARAMETERS, type SpectralParameters } from './spectral/parameters';
import { prepareSpectralPaint } from './spectral/prepare-paint';

export function createSpectralModel(parameters: SpectralParameters): MixingModel {
  return {
    id: 'spectral',
    preparePaint: (paint) => prepareSpectralPaint(paint, parameters),
    mixWashes: mixSpectralWashes,
  };
}

/** Kubelka-Munk per wavelength band, diluted by lowering the concentration of pigment. */
export const spectralModel = createSpectralModel(FITTED_PARAMETERS);
