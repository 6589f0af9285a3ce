import type { LocalDatabase } from './local-database';

const MAX_CACHED_QUERIES = 300;

export interface CachedQuery {
  /** The query key as JSON. */
  key: string;
  data: unknown;
  updatedAt: number;
}

/** The last answer of each ordinary request. */
export class QueryStorage {
  constructor(private readonly database: LocalDatabase) {}

  /** Also evicts the oldest answers beyond `MAX_CACHED_QUERIES`. */
  async loadQueries(): Promise<CachedQuery[]> {
    await this.database.runTransaction([
      [
        'delete from cached_queries where key not in (select key from cached_queries order by updated_at desc limit ?)',
        [MAX_CACHED_QUERIES],
      ],
    ]);
    const rows = await this.database.readRows<{ key: string; payload: string; updated_at: number }>(
      'select * from cached_queries',
    );
    return rows.map((row) => ({ key: row.key, data: JSON.parse(row.payload), updatedAt: row.updated_at }));
  }

  saveQuery({ key, data, updatedAt }: CachedQuery): Promise<void> {
    return this.database.runTransaction([
      ['insert or replace into cached_queries values (?, ?, ?)', [key, JSON.stringify(data), updatedAt]],
    ]);
  }
}
