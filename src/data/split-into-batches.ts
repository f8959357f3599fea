/** Keeps a multi-row insert of the widest table (19 columns) under SQLite's 32,766 parameters. */
const BATCH_ROW_COUNT = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROW_COUNT) }, (_, index) =>
    rows.slice(index * BATCH_ROW_COUNT, (index + 1) * BATCH_ROW_COUNT),
  );
}
