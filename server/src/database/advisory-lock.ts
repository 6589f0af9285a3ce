import type { Knex } from 'knex';

/** Serializes transactions that share `key`, for rows that may not exist yet. The lock ends with `trx`. */
export async function acquireAdvisoryLock(trx: Knex.Transaction, key: string): Promise<void> {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [key]);
}
