import { SerialQueue } from './serial-queue';

type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

/** The part of an opened op-sqlite database that the app uses. */
export interface SqliteConnection {
  execute(sql: string, parameters?: SqlValue[]): Promise<{ rows: unknown[] }>;
  /** Runs the statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<unknown>;
}

/** Append only: the statements at index N upgrade a database from `user_version` N to N + 1. */
const MIGRATIONS: string[][] = [
  [
    `create table rounds (id text primary key, record text not null, updated_at integer not null)`,
    `create table pending_ops (sequence integer primary key autoincrement, id text not null unique, round_id text not null, payload text not null)`,
    `create table notices (sequence integer primary key autoincrement, id text not null unique, round_id text not null, payload text not null)`,
    `create table cached_queries (key text primary key, payload text not null, updated_at integer not null)`,
  ],
];

/** One account's SQLite database. Statements run one at a time, because op-sqlite rejects overlapping transactions. */
export class LocalDatabase {
  private readonly queue = new SerialQueue();

  constructor(private readonly connection: SqliteConnection) {}

  async readRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const { rows } = await this.queue.runTask(() => this.connection.execute(sql, parameters));
    return rows as Row[];
  }

  async deleteAllRows(): Promise<void> {
    const tables = await this.readRows<{ name: string }>(`select name from sqlite_master where type = 'table'`);
    await this.runTransaction(tables.map(({ name }) => [`delete from ${name}`, []]));
  }

  async runTransaction(statements: SqlStatement[]): Promise<void> {
    if (statements.length > 0) await this.queue.runTask(() => this.connection.executeBatch(statements));
  }
}

export async function migrateLocalDatabase(connection: SqliteConnection): Promise<LocalDatabase> {
  const database = new LocalDatabase(connection);
  const [row] = await database.readRows<{ user_version: number }>('select user_version from pragma_user_version');
  const statements = MIGRATIONS.slice(row?.user_version ?? 0).flat();
  if (statements.length > 0) {
    await database.runTransaction(
      [...statements, `pragma user_version = ${MIGRATIONS.length}`].map((sql) => [sql, []]),
    );
  }
  return database;
}
