import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { addJob } from '../jobs/add-job';
import type { Services } from '../services';

export interface NewNotification {
  userId: string;
  /** A user receives at most one notification for each key, such as `joinRequest:{id}`. */
  key: string;
  title: string;
  body: string;
  /** The app path that the notification opens, such as `/event/{id}`. */
  path: string;
  /** The account whose name is in the text. Deleting that account deletes the notification. */
  namedUserId?: string;
}

/** Stores notifications and queues their delivery. A known key gets the new text and is not delivered again. */
export async function createNotifications(
  { clock }: Services,
  trx: Knex,
  notifications: readonly NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const rows = await queryRows<{ id: string }>(
    trx,
    `insert into notifications (user_id, key, title, body, path, named_user_id, created_at)
     select *, :now from json_to_recordset(:notifications)
       as input ("userId" uuid, key text, title text, body text, path text, "namedUserId" uuid)
     on conflict (user_id, key) do update set title = excluded.title, body = excluded.body
     returning id`,
    { notifications: JSON.stringify(notifications), now: clock.now() },
  );
  await addJob(trx, 'deliverNotifications', { notificationIds: rows.map((row) => row.id) });
}

/** Stores a notification and queues its delivery, in the caller's transaction. */
export function createNotification(services: Services, trx: Knex, notification: NewNotification): Promise<void> {
  return createNotifications(services, trx, [notification]);
}

/** Erases the text of notifications that are no longer true, which takes them out of the inbox. */
export async function withdrawNotifications(
  trx: Knex,
  notifications: readonly Pick<NewNotification, 'userId' | 'key'>[],
): Promise<void> {
  if (notifications.length === 0) return;
  const userKeys = notifications.map(({ userId, key }) => [userId, key]);
  await trx('notifications').whereIn(['user_id', 'key'], userKeys).update({ title: null, body: null });
}
