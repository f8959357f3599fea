import type { GrainLevel } from './texture-compensation';

/** The number of washes in the strip texture. */
export const MAX_STRIP_CELL_COUNT = 12;
/** One texture covers every color of a strip. It lifts black slightly, so a strip shows no mix. */
export const STRIP_GRAIN_LEVEL: GrainLevel = 'light';
