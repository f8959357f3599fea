import type { PaintEffect } from '@/domain/paint-effects';

export interface Wash {
  /** One hex is an even wash. Several are a graded wash, evenly spaced from left to right. */
  hexes: readonly string[];
  effects?: readonly PaintEffect[];
}

export function hasSheen(effects: readonly PaintEffect[]): boolean {
  return effects.includes('iridescent') || effects.includes('pearlescent');
}
