import { z } from 'zod';

export const TRANSPARENCIES = ['transparent', 'semi', 'opaque'] as const;
export const STAINING_LEVELS = ['low', 'medium', 'high'] as const;
const SPECIAL_TYPES = ['none', 'iridescent', 'pearlescent'] as const;

/** A stored color: "#RRGGBB" in upper case. */
export const hexSchema = z.string().regex(/^#[0-9A-F]{6}$/);

/** Catalog and custom paints share this schema. */
export const paintSchema = z.strictObject({
  id: z.string().min(1),
  name: z.string().min(1),
  brand: z.string().nullable(),
  aliases: z.array(z.string()),
  collection: z.string().nullable(),
  /** The full-strength color, at water 0. */
  hex: hexSchema,
  colorSource: z.enum(['published', 'estimated', 'user']),
  /** Colour Index codes without spaces, such as "PB29" or "PB15:3". */
  pigments: z.array(z.string()),
  transparency: z.enum(TRANSPARENCIES),
  staining: z.enum(STAINING_LEVELS),
  granulating: z.boolean(),
  specialType: z.enum(SPECIAL_TYPES),
  lightfast: z.enum(['I', 'II', 'III', 'IV']).nullable(),
  note: z.string(),
  isCustom: z.boolean(),
});

export type Paint = z.infer<typeof paintSchema>;
