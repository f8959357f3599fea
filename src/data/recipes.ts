import { sql } from 'kysely';

import { recipeInputSchema, type Recipe, type RecipeInput } from '@/domain/recipe';
import { createNotFoundError, parseInput } from '@/domain/rule-error';

import { getTimestamp, runTransaction, type Library } from './library';
import type { RecipeRow } from './tables';

export function convertRecipeToRow(recipe: Recipe): RecipeRow {
  return { ...recipe, tags: JSON.stringify(recipe.tags) };
}

function convertRowToRecipe(row: RecipeRow): Recipe {
  return { ...row, tags: JSON.parse(row.tags) as string[] };
}

/** Returns every recipe, newest first. */
export async function listRecipes({ db }: Library): Promise<Recipe[]> {
  const rows = await db
    .selectFrom('recipes')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return rows.map(convertRowToRecipe);
}

export async function findRecipe({ db }: Library, id: string): Promise<Recipe | null> {
  const row = await db.selectFrom('recipes').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? convertRowToRecipe(row) : null;
}

/** Validates `input`, and drops its link to a sample that was deleted while the form was open. */
async function validateRecipe({ db }: Library, input: RecipeInput): Promise<RecipeInput> {
  const recipe = parseInput(recipeInputSchema, input);
  if (recipe.sampleId === null) return recipe;
  const sample = await db
    .selectFrom('samples')
    .select('id')
    .where('id', '=', recipe.sampleId)
    .executeTakeFirst();
  return { ...recipe, sampleId: sample?.id ?? null };
}

/** Returns the new recipe's id. */
export function createRecipe(library: Library, input: RecipeInput): Promise<string> {
  return runTransaction(library, async (transaction) => {
    const id = library.services.createId();
    const timestamp = getTimestamp(library);
    const recipe = await validateRecipe(transaction, input);
    await transaction.db
      .insertInto('recipes')
      .values(convertRecipeToRow({ ...recipe, id, createdAt: timestamp, updatedAt: timestamp }))
      .execute();
    return id;
  });
}

export interface RecipeUpdate {
  id: string;
  changes: Partial<RecipeInput>;
}

export function updateRecipe(library: Library, { id, changes }: RecipeUpdate): Promise<void> {
  return runTransaction(library, async (transaction) => {
    const storedRecipe = await findRecipe(transaction, id);
    if (!storedRecipe) throw createNotFoundError('recipe', id);
    const input = await validateRecipe(transaction, { ...storedRecipe, ...changes });
    await transaction.db
      .updateTable('recipes')
      .set(convertRecipeToRow({ ...storedRecipe, ...input, updatedAt: getTimestamp(library) }))
      .where('id', '=', id)
      .execute();
  });
}

export async function deleteRecipe({ db }: Library, id: string): Promise<void> {
  await db.deleteFrom('recipes').where('id', '=', id).execute();
}
