import { z } from 'zod';

import { RATIO_RANGE, WATER_RANGE } from './mixing/mix-settings';
import { MIXING_MODEL_IDS } from './mixing/mixing-model';
import { hexSchema } from './paint';
import {
  createNameKey,
  createNameSchema,
  isWithinLength,
  normalizeName,
  normalizeText,
} from './text';

export const MAX_RECIPE_NAME_LENGTH = 60;
export const MAX_RECIPE_NOTES_LENGTH = 500;
const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 20;

/** Returns `tags` normalized, without blanks, keeping the first spelling of each duplicate. */
export function normalizeTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = createNameKey(tag);
    if (key !== '' && !tagsByKey.has(key)) tagsByKey.set(key, normalizeName(tag));
  }
  return [...tagsByKey.values()];
}

export const recipeFormSchema = z.object({
  name: createNameSchema(MAX_RECIPE_NAME_LENGTH),
  notes: z
    .string()
    .overwrite(normalizeText)
    .refine(
      (notes) => isWithinLength(notes, MAX_RECIPE_NOTES_LENGTH),
      `Use ${MAX_RECIPE_NOTES_LENGTH} characters or fewer`,
    ),
  tags: z
    .array(z.string())
    .overwrite(normalizeTags)
    .max(MAX_TAG_COUNT, `Use up to ${MAX_TAG_COUNT} tags`)
    .refine(
      (tags) => tags.every((tag) => isWithinLength(tag, MAX_TAG_LENGTH)),
      `Keep each tag to ${MAX_TAG_LENGTH} characters or fewer`,
    ),
});

export type RecipeFormValues = z.infer<typeof recipeFormSchema>;

/** A recipe is a snapshot: it draws without its paints, which may be edited or deleted later. */
export const recipeInputSchema = recipeFormSchema.extend({
  targetHex: hexSchema,
  paintAId: z.string().min(1),
  paintAName: z.string().min(1),
  paintAHex: hexSchema,
  paintBId: z.string().min(1),
  paintBName: z.string().min(1),
  paintBHex: hexSchema,
  ratioA: z.int().min(RATIO_RANGE.min).max(RATIO_RANGE.max),
  water: z.int().min(WATER_RANGE.min).max(WATER_RANGE.max),
  predictedHex: hexSchema,
  matchPct: z.int().min(0).max(100),
  modelId: z.enum(MIXING_MODEL_IDS),
  sampleId: z.string().nullable(),
});

export type RecipeInput = z.infer<typeof recipeInputSchema>;

export interface Recipe extends RecipeInput {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** Returns the distinct tags of `recipes`, in order of first use. */
export function listTags(recipes: readonly Recipe[]): string[] {
  return normalizeTags([...new Set(recipes.flatMap((recipe) => recipe.tags))]);
}
