import { z } from 'zod';

import type { Paint } from './paint';
import { createNameSchema } from './text';

export const MAX_PALETTE_NAME_LENGTH = 40;
export const MAX_PALETTE_PAINT_COUNT = 60;

export const paletteNameSchema = createNameSchema(MAX_PALETTE_NAME_LENGTH);
export const paletteFormSchema = z.object({ name: paletteNameSchema });

export interface Palette {
  id: string;
  name: string;
  isActive: boolean;
  /** In the painter's order. */
  paints: Paint[];
  createdAt: string;
  updatedAt: string;
}

/** True if a palette, or the index of one, has the two paints that a mix takes. */
export function canMix({ paints }: { paints: readonly Paint[] }): boolean {
  return paints.length >= 2;
}
