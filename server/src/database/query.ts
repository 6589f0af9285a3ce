import type { Knex } from 'knex';

/** Runs SQL with `:name` bindings and returns its rows. */
export async function queryRows<Row>(db: Knex, sql: string, bindings: Knex.ValueDict = {}): Promise<Row[]> {
  const { rows } = await db.raw<{ rows: Row[] }>(sql, bindings);
  return rows;
}
