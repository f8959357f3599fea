import { hasPaint } from '@/domain/catalog/palette-membership';
import { describeColor } from '@/domain/color/describe-color';
import type { Paint } from '@/domain/paint';
import { listPaintEffects } from '@/domain/paint-effects';
import { MAX_PALETTE_PAINT_COUNT, type Palette } from '@/domain/palette';

export const ALREADY_IN_PALETTE_MESSAGE = 'Already in this palette';
export const PALETTE_LIMIT_MESSAGE = `A palette holds up to ${MAX_PALETTE_PAINT_COUNT} paints`;

export function getPaintOrigin({ brand, isCustom }: Paint): string {
  if (isCustom) return 'Custom paint';
  return brand ?? 'Any brand';
}

/** The accessible name of a control that shows `paint` with its swatch. */
export function describePaint(paint: Paint, status?: string): string {
  return [
    paint.name,
    status,
    describeColor(paint.hex),
    getPaintOrigin(paint),
    ...paint.pigments,
    ...listPaintEffects([paint]),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns a mark such as "In Studio", or undefined if `palette` does not hold `paint`. */
export function getPaletteStatus(paint: Paint, palette?: Palette | null): string | undefined {
  return palette && hasPaint(palette, paint.id) ? `In ${palette.name}` : undefined;
}
