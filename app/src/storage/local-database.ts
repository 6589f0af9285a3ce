import { SerialQueue } from './serial-queue';

type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

/** The part of an opened op-sqlite database that the app uses. */
export interface SqliteConnection {
  execute(sql: string, parameters?: SqlValue[]): Promise<{ rows: unknown[] }>;
  /** Runs the statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<unknown>;
}

const TABLE_NAMES = ['rounds', 'pending_ops', 'notices', 'cached_queries', 'pending_course_edits'];

/** Append only: the statements at index N upgrade a database from `user_version` N to N + 1. */
const MIGRATIONS: string[][] = [
  [
    `create table rounds (owner_id text not null, id text not null, updated_at integer not null, record text not null, primary key (owner_id, id))`,
    `create table pending_ops (sequence integer primary key, owner_id text not null, id text not null, round_id text not null, payload text not null, unique (owner_id, id))`,
    `create table notices (sequence integer primary key, owner_id text not null, id text not null, round_id text not null, payload text not null, unique (owner_id, id))`,
    `create table cached_queries (owner_id text not null, key text not null, updated_at integer not null, payload text not null, primary key (owner_id, key))`,
    `create table pending_course_edits (sequence integer primary key, owner_id text not null, payload text not null)`,
  ],
];

/** The rows of one account, or of all guests. Owners share one file, because a browser's SQLite holds six files at most. */
export class LocalDatabase {
  constructor(
    private readonly connection: SqliteConnection,
    readonly ownerId: string,
  ) {}

  async readRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const { rows } = await this.connection.execute(sql, parameters);
    return rows as Row[];
  }

  deleteOwnRows(): Promise<void> {
    return this.runTransaction(TABLE_NAMES.map((name) => [`delete from ${name} where owner_id = ?`, [this.ownerId]]));
  }

  async runTransaction(statements: SqlStatement[]): Promise<void> {
    if (statements.length > 0) await this.connection.executeBatch(statements);
  }
}

/** A commit then takes one flush to disk, and still survives a power loss. */
export async function enableWriteAheadLog(connection: SqliteConnection): Promise<SqliteConnection> {
  await connection.execute('pragma journal_mode = wal');
  await connection.execute('pragma synchronous = full');
  return connection;
}

/** Migrates the file. The returned connection runs one call at a time, because op-sqlite rejects overlapping transactions. */
export async function prepareConnection(connection: SqliteConnection): Promise<SqliteConnection> {
  const { rows } = await connection.execute('select user_version from pragma_user_version');
  const [{ user_version: version }] = rows as [{ user_version: number }];
  const statements = MIGRATIONS.slice(version).flat();
  if (statements.length > 0) {
    await connection.executeBatch(
      [...statements, `pragma user_version = ${MIGRATIONS.length}`].map((sql) => [sql, []]),
    );
  }
  const queue = new SerialQueue();
  return {
    execute: (sql, parameters) => queue.runTask(() => connection.execute(sql, parameters)),
    executeBatch: (batch) => queue.runTask(() => connection.executeBatch(batch)),
  };
}
