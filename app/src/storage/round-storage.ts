import type { Op } from '@golf/core';
import type { Notice } from '../sync/notices';
import { EMPTY_RECORD, type LocalRound, type LocalRoundUpdate, type RoundRecord } from '../sync/local-round';
import type { LocalDatabase, SqlStatement } from './local-database';

const RECENT_ROUND_COUNT = 20;

type ItemTable = 'pending_ops' | 'notices';

function createItemStatements(
  table: ItemTable,
  roundId: string,
  addedItems: { id: string }[] = [],
  removedIds: string[] = [],
): SqlStatement[] {
  return [
    ...removedIds.map((id): SqlStatement => [`delete from ${table} where id = ?`, [id]]),
    ...addedItems.map((item): SqlStatement => [
      `insert or replace into ${table} (id, round_id, payload) values (?, ?, ?)`,
      [item.id, roundId, JSON.stringify(item)],
    ]),
  ];
}

/** Each round's last snapshot, queue of ops and notices. */
export class RoundStorage {
  constructor(private readonly database: LocalDatabase) {}

  /** Lists the rounds to load at start-up, oldest first: the recent ones, and all that have queued ops or notices. */
  async listStartupRoundIds(): Promise<string[]> {
    const rows = await this.database.readRows<{ id: string }>(
      `select id from (
         select id from (select id from rounds order by updated_at desc limit ?)
         union select round_id from pending_ops union select round_id from notices
       ) as startup left join rounds using (id)
       order by updated_at nulls last, (select min(sequence) from pending_ops where round_id = startup.id), rounds.rowid`,
      [RECENT_ROUND_COUNT],
    );
    return rows.map((row) => row.id);
  }

  async loadRound(roundId: string): Promise<LocalRound> {
    const [row] = await this.database.readRows<{ record: string }>('select record from rounds where id = ?', [roundId]);
    return {
      record: row ? (JSON.parse(row.record) as RoundRecord) : EMPTY_RECORD,
      pendingOps: await this.loadItems<Op>('pending_ops', roundId),
      notices: await this.loadItems<Notice>('notices', roundId),
    };
  }

  /** Writes all parts of `update` in one transaction. */
  saveUpdate(roundId: string, update: LocalRoundUpdate, now: number): Promise<void> {
    const statements = [
      ...createItemStatements('pending_ops', roundId, update.addedOps, update.removedOpIds),
      ...createItemStatements('notices', roundId, update.addedNotices, update.removedNoticeIds),
    ];
    if (update.record)
      statements.push([
        'insert or replace into rounds values (?, ?, ?)',
        [roundId, JSON.stringify(update.record), now],
      ]);
    return this.database.runTransaction(statements);
  }

  private async loadItems<Item>(table: ItemTable, roundId: string): Promise<Item[]> {
    const rows = await this.database.readRows<{ payload: string }>(
      `select payload from ${table} where round_id = ? order by sequence`,
      [roundId],
    );
    return rows.map((row) => JSON.parse(row.payload) as Item);
  }
}
