import type { MixingModel, MixingModelId } from './mixing-model';
import { rgbModel } from './rgb-model';
import { spectralModel } from './spectral-model';

const MIXING_MODELS: Record<MixingModelId, MixingModel> = {
  spectral: spectralModel,
  rgb: rgbModel,
};

export function getMixingModel(id: MixingModelId): MixingModel {
  return MIXING_MODELS[id];
}
