export interface SpectralParameters {
  /** The most reflectance that a dry coat's surface returns without entering the paint. */
  maxSurfaceReflectance: number;
  /** The most of a paint's white content that is attributed to its surface, from 0 to 1. */
  maxSurfaceShare: number;
  /** The least reflectance of the paint body in any band. It bounds K/S. */
  minBodyReflectance: number;
  /** The scattering of an opaque paint relative to a transparent paint of the same color. */
  opaqueScattering: number;
  /** Scattering falls with mean K/S by this exponent: dark paints are dark partly by scattering less. */
  darknessExponent: number;
}

/** The output of `npm run fit:model`, on all measured mixes. */
export const FITTED_PARAMETERS: SpectralParameters = {
  maxSurfaceReflectance: 0.0659,
  maxSurfaceShare: 0.905,
  minBodyReflectance: 0.000253,
  opaqueScattering: 2.72,
  darknessExponent: 0.25,
};
