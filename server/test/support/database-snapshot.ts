import { waitForJobs } from './wait-until';

/** Counters and caches, which a read or a refused request may write. */
const BOOKKEEPING_TABLES = ['rate_limits', 'mailed_codes', 'event_standings', 'event_round_results'];

async function listTables(db) {
  const { rows } = await db.raw(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns join information_schema.tables using (table_schema, table_name)
     where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
       and table_name !~ '^(knex|worker)_'
     group by table_name`,
  );
  return rows;
}

/** Foreign keys are checked at the end of a statement, so the order of `statements` does not matter. */
function combineStatements(statements) {
  return `with ${statements.map((statement, index) => `step_${index} as (${statement})`).join(', ')} select`;
}

/** Copies the rows of the server's tables, to compare with later or to restore. */
export async function createDatabaseSnapshot(server) {
  const { db } = server;
  await waitForJobs(server);
  const tables = await listTables(db);
  await db.raw('create schema snapshot');
  for (const { name, columns } of tables)
    await db.raw(`create table snapshot.${name} as select ${columns} from ${name}`);

  const comparedNames = tables.map(({ name }) => name).filter((name) => !BOOKKEEPING_TABLES.includes(name));
  const hashColumns = comparedNames.map(
    (name) => `(select sum(hashtext(stored::text)) from ${name} stored) as ${name}`,
  );
  const fetchHashes = async () => (await db.raw(`select ${hashColumns.join(', ')}`)).rows[0];
  const originalHashes = await fetchHashes();
  const deletions = tables.map(({ name }) => `delete from ${name}`);
  const insertions = tables.map(
    ({ name, columns }) => `insert into ${name} (${columns}) overriding system value table snapshot.${name}`,
  );

  return {
    async listChangedTables() {
      const hashes = await fetchHashes();
      return comparedNames.filter((name) => hashes[name] !== originalHashes[name]);
    },
    async restoreRows() {
      await waitForJobs(server);
      await db.raw(`${combineStatements(deletions)}; ${combineStatements(insertions)}`);
    },
  };
}
