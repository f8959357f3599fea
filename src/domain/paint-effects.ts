import type { Paint } from './paint';

const PAINT_EFFECTS = ['granulating', 'iridescent', 'pearlescent'] as const;

/** A behavior on paper that a screen cannot reproduce. */
export type PaintEffect = (typeof PAINT_EFFECTS)[number];

/** Returns each effect that at least one of `paints` has, once and in a fixed order. */
export function listPaintEffects(
  paints: readonly Pick<Paint, 'granulating' | 'specialType'>[],
): PaintEffect[] {
  return PAINT_EFFECTS.filter((effect) =>
    paints.some((paint) =>
      effect === 'granulating' ? paint.granulating : paint.specialType === effect,
    ),
  );
}
