import { paintSchema } from '@/domain/paint';

import { runTransaction, type Library } from './library';
import { convertPaintToRow } from './paint-rows';
import { splitIntoBatches } from './split-into-batches';

/** The shape of assets/catalog.json. Its paints are validated only when they are imported. */
export interface CatalogFile {
  version: number;
  paints: readonly unknown[];
}

/**
 * Adds or updates the catalog's paints if its version is not the stored one. Never deletes a
 * paint, since palettes may hold it.
 */
export async function importCatalog(library: Library, catalog: CatalogFile): Promise<void> {
  const { catalogVersion } = await library.db
    .selectFrom('settings')
    .select('catalogVersion')
    .executeTakeFirstOrThrow();
  if (catalogVersion === catalog.version) return;

  const rows = catalog.paints.map((paint) => convertPaintToRow(paintSchema.parse(paint)));
  const updatedColumns = paintSchema.omit({ id: true }).keyof().options;
  await runTransaction(library, async ({ db }) => {
    for (const batch of splitIntoBatches(rows)) {
      await db
        .insertInto('paints')
        .values(batch)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet(({ ref }) =>
              Object.fromEntries(updatedColumns.map((name) => [name, ref(`excluded.${name}`)])),
            ),
        )
        .execute();
    }
    await db.updateTable('settings').set({ catalogVersion: catalog.version }).execute();
  });
}
