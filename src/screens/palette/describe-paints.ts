import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';

export function describePaintCount(paintCount: number): string {
  if (paintCount === 0) return 'No paints yet';
  return paintCount === 1 ? '1 paint' : `${paintCount} paints`;
}

/** Returns a summary such as "12 paints · 7 granulating". */
export function describePaints(paints: readonly Paint[]): string {
  const granulatingCount = paints.filter((paint) => paint.granulating).length;
  const countText = describePaintCount(paints.length);
  return granulatingCount === 0 ? countText : `${countText} · ${granulatingCount} granulating`;
}

/** Returns a paint's pigment codes followed by its effects, such as ["PB29", "granulating"]. */
export function listPaintTraits(paint: Paint): string[] {
  return [...paint.pigments, ...listPaintEffects([paint])];
}
