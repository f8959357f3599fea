export const PAPER_HEX = '#F8F6F0';

export const RATIO_RANGE = { min: 5, max: 95, step: 5 } as const;
export const WATER_RANGE = { min: 0, max: 90, step: 10 } as const;

export interface StepRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

function listSteps({ min, max, step }: StepRange): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

export const RATIO_STEPS: readonly number[] = listSteps(RATIO_RANGE);
export const WATER_STEPS: readonly number[] = listSteps(WATER_RANGE);
