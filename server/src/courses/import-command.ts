import type { Knex } from 'knex';
import { pino } from 'pino';
import { createDatabaseClient } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { importCourses, type ImportReport } from './import/import-courses';
import { readSource } from './import/read-source';

const USAGE = 'Usage: npm run courses:import -- FILE_OR_URL…\nDATABASE_URL names the database. See docs/courses.md.';
const MAX_PRINTED_REJECTIONS = 50;

function printReport({ completeCount, partialCount, rowCountsByGap, rejections }: ImportReport): void {
  console.log(`${completeCount} complete, ${partialCount} partial, ${rejections.length} rejected`);
  for (const [gap, rowCount] of Object.entries(rowCountsByGap)) console.log(`  partial: ${rowCount} with ${gap}`);
  for (const { lineNumber, reason } of rejections.slice(0, MAX_PRINTED_REJECTIONS))
    console.log(`  rejected: line ${lineNumber}: ${reason}`);
  if (rejections.length > MAX_PRINTED_REJECTIONS)
    console.log(`  rejected: ${rejections.length - MAX_PRINTED_REJECTIONS} more`);
}

function printFailure(subject: string, error: unknown): void {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`${subject}: ${message || code}`);
  process.exitCode = 1;
}

async function importSource(db: Knex, source: string): Promise<void> {
  console.error(`Reading ${source}`);
  // npm runs scripts in the project's root, and sets INIT_CWD to the directory of the caller.
  const content = await readSource(source, process.env.INIT_CWD ?? '.');
  const report = await importCourses(db, content, (savedCount, totalCount) =>
    console.error(`Saved ${savedCount} of ${totalCount} rows`),
  );
  printReport(report);
  if (report.completeCount + report.partialCount === 0) throw new Error('The file has no usable row');
}

async function importSources(databaseUrl: string, sources: string[]): Promise<void> {
  const db = createDatabaseClient(databaseUrl, pino({ level: 'silent' }));
  try {
    await migrateDatabase(db);
    for (const source of sources)
      await importSource(db, source).catch((error: unknown) => printFailure(`Cannot import ${source}`, error));
  } catch (error) {
    printFailure('Cannot use the database at DATABASE_URL', error);
  } finally {
    await db.destroy();
  }
}

const sources = process.argv.slice(2);
if (sources.includes('--help')) {
  console.log(USAGE);
} else if (sources.length === 0 || !process.env.DATABASE_URL) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  await importSources(process.env.DATABASE_URL, sources);
}
