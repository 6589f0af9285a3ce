import type { ErrorCode, Op, RoundSnapshot } from '@golf/core';
import type { Notice } from './notices';

/** What the server last said about a round. */
export interface RoundRecord {
  /** Null until the first sync, and after the round is deleted. */
  snapshot: RoundSnapshot | null;
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffsetMs: number;
  /** Set when the server refused the whole round. Except for `gone`, the queue is kept, to send again. */
  refusal: { code: ErrorCode; message: string } | null;
}

export interface LocalRound {
  record: RoundRecord;
  /** Oldest first. */
  pendingOps: Op[];
  notices: Notice[];
}

/** One atomic change, applied to SQLite first and then to memory. */
export interface LocalRoundUpdate {
  record?: RoundRecord;
  addedOps?: Op[];
  removedOpIds?: string[];
  addedNotices?: Notice[];
  removedNoticeIds?: string[];
}

export const EMPTY_RECORD: RoundRecord = { snapshot: null, clockOffsetMs: 0, refusal: null };

function updateItems<Item extends { id: string }>(
  items: Item[],
  addedItems: Item[] = [],
  removedIds: string[] = [],
): Item[] {
  const replacedIds = new Set([...removedIds, ...addedItems.map((item) => item.id)]);
  return replacedIds.size === 0 ? items : [...items.filter((item) => !replacedIds.has(item.id)), ...addedItems];
}

export function applyLocalUpdate(local: LocalRound, update: LocalRoundUpdate): LocalRound {
  return {
    record: update.record ?? local.record,
    pendingOps: updateItems(local.pendingOps, update.addedOps, update.removedOpIds),
    notices: updateItems(local.notices, update.addedNotices, update.removedNoticeIds),
  };
}
