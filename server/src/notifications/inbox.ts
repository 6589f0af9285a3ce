import type { InboxItem, InboxPage } from '@golf/core';
import type { Knex } from 'knex';

const PAGE_SIZE = 30;

function queryInbox(db: Knex, userId: string): Knex.QueryBuilder {
  return db('notifications').where('user_id', userId).whereNotNull('title');
}

export function queryInboxItems(db: Knex, userId: string): Knex.QueryBuilder {
  return queryInbox(db, userId)
    .orderBy('id', 'desc')
    .select('id', 'key', 'title', 'body', 'path', 'is_read as isRead', db.raw('to_json(created_at) as "createdAt"'));
}

/** `cursor` is the id of the last item of the previous page. */
export async function getInboxPage(db: Knex, userId: string, cursor: string | undefined): Promise<InboxPage> {
  const query = queryInboxItems(db, userId).limit(PAGE_SIZE + 1);
  if (cursor) query.where('id', '<', cursor);
  const rows: InboxItem[] = await query;
  const lastItem = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: lastItem?.id ?? null };
}

export async function countUnreadItems(db: Knex, userId: string): Promise<number> {
  const { count } = await queryInbox(db, userId).whereRaw('not is_read').count().first<{ count: string }>();
  return Number(count);
}

export async function markItemsRead(db: Knex, userId: string, newestId: string): Promise<void> {
  await queryInbox(db, userId).whereRaw('not is_read').where('id', '<=', newestId).update({ is_read: true });
}

/** Marks the items that open one of `paths` as read, which also keeps them from being shown on devices. */
export async function markPathsRead(db: Knex, userId: string, paths: readonly string[]): Promise<void> {
  await queryInbox(db, userId).whereRaw('not is_read').whereIn('path', paths).update({ is_read: true });
}
