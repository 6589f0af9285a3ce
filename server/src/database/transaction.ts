import type { Knex } from 'knex';
import pg from 'pg';

const DEADLOCK_CODE = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs `applyChange` again when PostgreSQL aborts it to break a deadlock. A round write locks its round before any
 * event, guest or user, so a transaction that must lock one of those to find its rounds can deadlock with it.
 */
export async function runRetriedTransaction<Result>(
  db: Knex,
  applyChange: (trx: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await db.transaction(applyChange);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_CODE;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
