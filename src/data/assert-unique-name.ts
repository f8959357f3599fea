import { RuleError } from '@/domain/rule-error';
import { createNameKey } from '@/domain/text';

import type { Library } from './library';

/** Catalog paints have a null nameKey, so only custom paints can clash. */
const RECORD_NOUNS = { paints: 'custom paint', palettes: 'palette' };

/** Throws a 'duplicate-name' RuleError if a row of `table` other than `id` has `name`'s key. */
export async function assertUniqueName(
  { db }: Library,
  table: keyof typeof RECORD_NOUNS,
  { id, name }: { id: string; name: string },
): Promise<void> {
  const nameKey = createNameKey(name);
  const duplicate = await db
    .selectFrom(table)
    .select('name')
    .where('nameKey', '=', nameKey)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (duplicate) {
    throw new RuleError(
      'duplicate-name',
      `A ${RECORD_NOUNS[table]} with nameKey "${nameKey}" exists`,
      `You already have a ${RECORD_NOUNS[table]} called “${duplicate.name}”`,
    );
  }
}
