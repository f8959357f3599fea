import { hasPaint } from '@/domain/catalog/palette-membership';
import type { Palette } from '@/domain/palette';

/**
 * Returns the palette whose other paints the editor offers. That is the active palette, unless only
 * another one holds both `paintIds`, as when the mix comes from that palette's chart.
 */
export function findSourcePalette(palettes: Palette[], paintIds: string[]): Palette | null {
  const candidates = palettes.filter((palette) =>
    paintIds.every((paintId) => hasPaint(palette, paintId)),
  );
  return (
    candidates.find(({ isActive }) => isActive) ??
    candidates.at(0) ??
    palettes.find(({ isActive }) => isActive) ??
    null
  );
}
