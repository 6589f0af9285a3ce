import { ApiError, type Subscription } from '@golf/core';
import { addDays } from 'date-fns/addDays';
import type { Knex } from 'knex';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';
import { applyReport } from './apply-report';
import { getStore, type NotificationRequest } from './store';

/** Longer than either store retries a notification. */
const NOTIFICATION_RETENTION_DAYS = 45;

const PURCHASE_CHECKS_PER_USER: RateLimit = {
  name: 'purchaseCheck',
  maxCount: 60,
  windowMinutes: 60,
  message: 'Purchases were checked too often. Try again in an hour.',
};

type SubscriptionRow = Omit<Subscription, 'storeName'> & { expiresAt: Date };

/** The latest to expire comes first. */
export function listSubscriptions(db: Knex, userId: string): Promise<SubscriptionRow[]> {
  return db('subscriptions')
    .where('user_id', userId)
    .orderBy('expires_at', 'desc')
    .select('store', 'phase', 'will_renew as willRenew', 'expires_at as expiresAt');
}

export async function findActiveSubscription(
  { db, clock, stores }: Services,
  userId: string,
): Promise<Subscription | null> {
  const [latest] = await listSubscriptions(db, userId);
  if (!latest || latest.expiresAt <= clock.now()) return null;
  const { store, phase, willRenew } = latest;
  return { store, storeName: stores.get(store)?.listing.storeName ?? 'the store', phase, willRenew };
}

export async function submitPurchase(services: Services, userId: string, store: string, token: string): Promise<void> {
  await consumeRateLimit(services, PURCHASE_CHECKS_PER_USER, userId);
  const report = await getStore(services.stores, store).verifyPurchase(token);
  const ownerId = await services.db.transaction((trx) => applyReport(trx, store, report, userId));
  if (ownerId !== userId)
    throw new ApiError('conflict', 'That subscription belongs to another Golf Match account. Sign in to that one.');
}

/** Any failure rejects, so that the store delivers the notification again. */
export async function receiveNotification(
  { db, clock, stores }: Services,
  store: string,
  request: NotificationRequest,
): Promise<void> {
  const notification = await getStore(stores, store).verifyNotification(request);
  if (!notification) return;
  await db.transaction(async (trx) => {
    const insertedRows = await trx('store_notifications')
      .insert({ store, id: notification.id, expires_at: addDays(clock.now(), NOTIFICATION_RETENTION_DAYS) }, 'id')
      .onConflict()
      .ignore();
    const isDuplicate = insertedRows.length === 0;
    if (!isDuplicate) await applyReport(trx, store, notification.report, null);
  });
}
