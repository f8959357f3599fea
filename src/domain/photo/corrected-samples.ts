import type { ReferencePhoto, Sample } from '../photo';
import { correctHex, getPhotoGains } from './white-correction';

/** A sample as the painter sees it. */
export interface CorrectedSample extends Omit<Sample, 'hex'> {
  /** Counts from 1, in the order that the samples were placed. */
  number: number;
  /** The color after the photo's white point correction. */
  hex: string;
}

export interface SampledPhoto extends ReferencePhoto {
  samples: CorrectedSample[];
}

export function correctSamples(photo: ReferencePhoto, samples: Sample[]): CorrectedSample[] {
  const gains = getPhotoGains(photo.whitePoint);
  return samples.map((sample, index) => ({
    ...sample,
    number: index + 1,
    hex: correctHex(sample.hex, gains),
  }));
}
