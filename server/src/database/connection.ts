import knex, { type Knex } from 'knex';
import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 10;
/** Releases the row locks of a process that vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
export const CONNECTION_TIMEOUT_MS = 5000;

// A `date` column stays a YYYY-MM-DD string; the default parser would shift it by the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createDatabaseClient(databaseUrl: string, logger: Logger): Knex {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    pool: { min: 0, max: POOL_SIZE },
    // Keeps bound values, which include users' data, out of error messages and logs.
    compileSqlOnError: false,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
