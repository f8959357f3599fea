import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { formatPaintCount } from '../shared/format-paint-count';

/** The room on a tile's last line, and the room that each badge takes from it, in characters. */
const TILE_LINE_LENGTH = 14;
const BADGE_LENGTH = 4;

export function describePaintCount(paintCount: number): string {
  return paintCount === 0 ? 'No paints yet' : formatPaintCount(paintCount);
}

/** Returns a summary such as "12 paints · 7 granulating". */
export function describePaints(paints: readonly Paint[]): string {
  const granulatingCount = paints.filter((paint) => paint.granulating).length;
  const countText = describePaintCount(paints.length);
  return granulatingCount === 0 ? countText : `${countText} · ${granulatingCount}\u00A0granulating`;
}

/** Returns a paint's pigment codes followed by its effects, such as ["PB29", "granulating"]. */
export function listPaintTraits(paint: Paint): string[] {
  return [...paint.pigments, ...listPaintEffects([paint])];
}

/** Returns the pigment codes for one line of a tile: "PY97 PY110", or "PO48 +2" if they are long. */
export function abbreviatePigments(paint: Paint): string {
  const codesText = paint.pigments.join(' ');
  const maxLength = TILE_LINE_LENGTH - BADGE_LENGTH * listPaintEffects([paint]).length;
  if (paint.pigments.length <= 1 || codesText.length <= maxLength) return codesText;
  return `${paint.pigments[0]} +${paint.pigments.length - 1}`;
}
