import { z } from 'zod';
import { parseHexInput } from '@/domain/color/parse-hex-input';
import { RATIO_RANGE, WATER_RANGE, type StepRange } from '@/domain/mixing/mix-settings';
import type { MixRouteParams } from '../routes';

const idSchema = z.string().min(1);
const targetSchema = z.string().transform(parseHexInput).pipe(z.string());

function createIntegerSchema({ min, max }: StepRange): z.ZodType<number> {
  return z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(min).max(max));
}

const handoverSchema = z.object({ target: targetSchema, sampleId: idSchema.optional() });

const mixSchema = handoverSchema.extend({
  paintAId: idSchema,
  paintBId: idSchema,
  ratioA: createIntegerSchema(RATIO_RANGE),
  water: createIntegerSchema(WATER_RANGE),
  recipeId: idSchema.optional(),
});

/** Returns the target handed to the Mix screen, or null if it is absent or malformed. */
export function parseHandoverParams(params: unknown): z.infer<typeof handoverSchema> | null {
  return handoverSchema.safeParse(params).data ?? null;
}

/** Returns null if a parameter is missing, malformed or out of range. */
export function parseMixParams(params: unknown): MixRouteParams | null {
  const { data } = mixSchema.safeParse(params);
  if (!data) return null;
  const { target, ...mix } = data;
  return { ...mix, targetHex: target };
}

export function parseRecipeId(params: unknown): string | undefined {
  return z.object({ recipeId: idSchema }).safeParse(params).data?.recipeId;
}
