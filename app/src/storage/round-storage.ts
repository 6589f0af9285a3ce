import type { Op } from '@golf/core';
import type { Notice } from '../sync/notices';
import { EMPTY_RECORD, type LocalRound, type LocalRoundUpdate, type RoundRecord } from '../sync/local-round';
import type { LocalDatabase, SqlStatement } from './local-database';

const RECENT_ROUND_COUNT = 20;
export const MAX_STORED_ROUNDS = 200;

type ItemTable = 'pending_ops' | 'notices';

/** Each round's last snapshot, queue of ops and notices. */
export class RoundStorage {
  constructor(private readonly database: LocalDatabase) {}

  /** Deletes the least recently synced rounds beyond `MAX_STORED_ROUNDS`, except those with queued ops or notices. */
  pruneRounds(): Promise<void> {
    return this.database.runTransaction([
      [
        `delete from rounds
         where rowid in (select rowid from rounds where owner_id = ? order by updated_at desc limit -1 offset ?)
           and (owner_id, id) not in (select owner_id, round_id from pending_ops)
           and (owner_id, id) not in (select owner_id, round_id from notices)`,
        [this.database.ownerId, MAX_STORED_ROUNDS],
      ],
    ]);
  }

  /** Lists the rounds to load at start-up, oldest first: the recent ones, and all that have queued ops or notices. */
  async listStartupRoundIds(): Promise<string[]> {
    const { ownerId } = this.database;
    const rows = await this.database.readRows<{ id: string }>(
      `select id from (
         select * from (select owner_id, id from rounds where owner_id = ? order by updated_at desc limit ?)
         union select owner_id, round_id from pending_ops union select owner_id, round_id from notices
       ) as startup left join rounds using (owner_id, id)
       where owner_id = ?
       order by updated_at nulls last,
         (select min(sequence) from pending_ops where owner_id = startup.owner_id and round_id = startup.id),
         rounds.rowid`,
      [ownerId, RECENT_ROUND_COUNT, ownerId],
    );
    return rows.map((row) => row.id);
  }

  /** Uses one statement, because start-up loads many rounds and each statement is a round trip to SQLite's thread. */
  async loadRound(roundId: string): Promise<LocalRound> {
    const roundKey = [this.database.ownerId, roundId];
    const rows = await this.database.readRows<{ field: keyof LocalRound; payload: string }>(
      `select 'record' as field, record as payload, 0 as sequence from rounds where owner_id = ? and id = ?
       union all select 'pendingOps', payload, sequence from pending_ops where owner_id = ? and round_id = ?
       union all select 'notices', payload, sequence from notices where owner_id = ? and round_id = ?
       order by sequence`,
      [...roundKey, ...roundKey, ...roundKey],
    );
    const parseRows = <Item>(field: keyof LocalRound): Item[] =>
      rows.filter((row) => row.field === field).map((row) => JSON.parse(row.payload) as Item);
    return {
      record: parseRows<RoundRecord>('record')[0] ?? EMPTY_RECORD,
      pendingOps: parseRows<Op>('pendingOps'),
      notices: parseRows<Notice>('notices'),
    };
  }

  /** Writes all parts of `update` in one transaction. */
  saveUpdate(roundId: string, update: LocalRoundUpdate, now: number): Promise<void> {
    const statements = [
      ...this.createItemStatements('pending_ops', roundId, update.addedOps, update.removedOpIds),
      ...this.createItemStatements('notices', roundId, update.addedNotices, update.removedNoticeIds),
    ];
    if (update.record)
      statements.push([
        'insert or replace into rounds (owner_id, id, updated_at, record) values (?, ?, ?, ?)',
        [this.database.ownerId, roundId, now, JSON.stringify(update.record)],
      ]);
    return this.database.runTransaction(statements);
  }

  private createItemStatements(
    table: ItemTable,
    roundId: string,
    addedItems: { id: string }[] = [],
    removedIds: string[] = [],
  ): SqlStatement[] {
    const { ownerId } = this.database;
    const insertions = addedItems.map((item): SqlStatement => [
      `insert or replace into ${table} (owner_id, id, round_id, payload) values (?, ?, ?, ?)`,
      [ownerId, item.id, roundId, JSON.stringify(item)],
    ]);
    if (removedIds.length === 0) return insertions;
    const deletion: SqlStatement = [
      `delete from ${table} where owner_id = ? and id in (select value from json_each(?))`,
      [ownerId, JSON.stringify(removedIds)],
    ];
    return [deletion, ...insertions];
  }
}
