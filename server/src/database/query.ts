import type { Knex } from 'knex';

/** Runs SQL with `:name` bindings and returns its rows. */
export async function queryRows<Row>(db: Knex, sql: string, bindings: Knex.ValueDict = {}): Promise<Row[]> {
  const { rows } = await db.raw<{ rows: Row[] }>(sql, bindings);
  return rows;
}

export type PreparedQuery<Row> = (db: Knex, bindings: Knex.ValueDict) => Promise<Row[]>;

/**
 * Like `queryRows`, for a statement that runs with every score: each connection parses it once under `name`, and
 * PostgreSQL may reuse its plan. Use it only where the best plan does not depend on the bound values.
 */
export function prepareQuery<Row>(name: string, sql: string): PreparedQuery<Row> {
  return async (db, bindings) => {
    const { rows } = await db.raw<{ rows: Row[] }>(sql, bindings).options({ name });
    return rows;
  };
}
