import { fileURLToPath } from 'node:url';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from './advisory-lock';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(db: Knex): Promise<void> {
  // knex's own lock fails instead of waiting, so an advisory lock queues processes that start together.
  await db.transaction(async (lockHolder) => {
    await lockHolder.raw('set local idle_in_transaction_session_timeout = 0');
    await acquireAdvisoryLock(lockHolder, 'migrations');
    await db.migrate.latest({ directory: MIGRATIONS_DIRECTORY, loadExtensions: ['.ts'] });
  });
}
