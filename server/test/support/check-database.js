import { tsImport } from 'tsx/esm/api';

/** Fails the run with one clear line, instead of once for each test, when PostgreSQL is unusable. */
export default async function checkDatabase() {
  const database = await tsImport('../../dev/database.ts', import.meta.url);
  try {
    await database.createDatabaseIfMissing(database.getSiblingDatabaseUrl('postgres'));
  } catch (error) {
    console.error(`\n${database.describeDatabaseError(error)}`);
    process.exit(1);
  }
}
