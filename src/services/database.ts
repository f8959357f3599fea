export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One SQLite connection. */
export interface Database {
  /** Runs one statement with its `?` placeholders bound to `parameters`, and returns its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}
