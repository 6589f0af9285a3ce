import type { NotificationContent } from '@golf/core';
import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { queryRows } from '../database/query';
import { publishMessage } from '../realtime/publish';
import type { Services } from '../services';

const DELIVERY_LIFETIME_HOURS = 72;

const deliveryJobSchema = z.object({ notificationIds: z.array(z.string()) });

export function getInboxChannel(userId: string): string {
  return `inbox:${userId}`;
}

/** Idempotent. The device is deleted with its session. */
export async function registerDevice({ db, clock }: Services, sessionId: string): Promise<void> {
  await db.raw(
    `insert into devices (session_id, registered_at)
     select id, :now from sessions where id = :sessionId for key share
     on conflict do nothing`,
    { sessionId, now: clock.now() },
  );
}

/** Queues each notification once for each of its user's devices, and prompts the open apps to fetch. */
export function deliverNotifications({ db, clock }: Services, payload: unknown): Promise<void> {
  const { notificationIds } = deliveryJobSchema.parse(payload);
  return db.transaction(async (trx) => {
    const recipients = await queryRows<{ userId: string; newestId: string }>(
      trx,
      `with delivered as (
         update notifications set is_delivered = true
         where id = any(:notificationIds) and not is_delivered and title is not null
         returning id, user_id
       ), queued as (
         insert into notification_deliveries (session_id, notification_id, expires_at)
         select session_id, delivered.id, :expiresAt
         from delivered join sessions using (user_id) join devices on session_id = sessions.id
       )
       select user_id as "userId", max(id) as "newestId" from delivered group by user_id`,
      { notificationIds, expiresAt: addHours(clock.now(), DELIVERY_LIFETIME_HOURS) },
    );
    for (const { userId, newestId } of recipients)
      await publishMessage(trx, getInboxChannel(userId), { type: 'changed', version: Number(newestId) });
  });
}

/**
 * Removes and returns the device's queued notifications, oldest first, without those that have
 * expired or been read. A withdrawn notification stays queued, in case it becomes true again.
 */
export function takeDeliveries({ db, clock }: Services, sessionId: string): Promise<NotificationContent[]> {
  return queryRows<NotificationContent>(
    db,
    `with taken as (
       delete from notification_deliveries using notifications
       where session_id = :sessionId and id = notification_id and title is not null
       returning *
     )
     select key, title, body, path from taken where expires_at > :now and not is_read order by id`,
    { sessionId, now: clock.now() },
  );
}
