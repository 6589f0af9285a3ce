import type { LocalDatabase } from './local-database';

export const MAX_CACHED_QUERIES = 300;

export interface CachedQuery {
  /** The query key as JSON. */
  key: string;
  data: unknown;
  updatedAt: number;
}

/** The last answer of each ordinary request. Answers are evicted, so unsent data does not belong here. */
export class QueryStorage {
  constructor(private readonly database: LocalDatabase) {}

  /** Also evicts the oldest answers beyond `MAX_CACHED_QUERIES`. */
  async loadQueries(): Promise<CachedQuery[]> {
    const { ownerId } = this.database;
    await this.database.runTransaction([
      [
        `delete from cached_queries where rowid in
           (select rowid from cached_queries where owner_id = ? order by updated_at desc limit -1 offset ?)`,
        [ownerId, MAX_CACHED_QUERIES],
      ],
    ]);
    const rows = await this.database.readRows<{ key: string; payload: string; updated_at: number }>(
      'select key, payload, updated_at from cached_queries where owner_id = ?',
      [ownerId],
    );
    return rows.map((row) => ({ key: row.key, data: JSON.parse(row.payload), updatedAt: row.updated_at }));
  }

  saveQuery({ key, data, updatedAt }: CachedQuery): Promise<void> {
    return this.database.runTransaction([
      [
        'insert or replace into cached_queries (owner_id, key, updated_at, payload) values (?, ?, ?, ?)',
        [this.database.ownerId, key, updatedAt, JSON.stringify(data)],
      ],
    ]);
  }
}
