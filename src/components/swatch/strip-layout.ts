import type { GrainLevel } from './texture-compensation';

/** The number of washes in the strip texture. */
export const MAX_STRIP_CELL_COUNT = 12;
/** Applies to every color of a strip and lightens black slightly, so use WashSwatch for a mix. */
export const STRIP_GRAIN_LEVEL: GrainLevel = 'light';
