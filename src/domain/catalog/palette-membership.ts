import type { Palette } from '../palette';

export function hasPaint(palette: Palette, paintId: string): boolean {
  return palette.paints.some(({ id }) => id === paintId);
}
