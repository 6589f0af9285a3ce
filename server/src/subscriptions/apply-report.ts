import { idSchema } from '@golf/core';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import { addJob } from '../jobs/add-job';
import type { SubscriptionReport } from './store';

interface StoredSubscription {
  userId: string | null;
  periodStartedAt: Date;
  reportedAt: Date;
}

async function lockSubscription(
  trx: Knex.Transaction,
  store: string,
  purchaseId: string,
): Promise<StoredSubscription | undefined> {
  await acquireAdvisoryLock(trx, `subscription:${store}:${purchaseId}`);
  return trx('subscriptions')
    .where({ store, purchase_id: purchaseId })
    .first('user_id as userId', 'period_started_at as periodStartedAt', 'reported_at as reportedAt');
}

/** The period is compared first, because a store can report on a past period, such as its refund, at any time. */
function isNewerReport(report: SubscriptionReport, stored: StoredSubscription): boolean {
  const periodDifference = report.periodStartedAt.getTime() - stored.periodStartedAt.getTime();
  return periodDifference === 0 ? report.reportedAt > stored.reportedAt : periodDifference > 0;
}

async function findBuyerId(trx: Knex.Transaction, { accountId }: SubscriptionReport): Promise<string | undefined> {
  if (!idSchema.safeParse(accountId).success) return undefined;
  const buyer = await trx('users').where({ id: accountId }).first<{ id: string } | undefined>('id');
  return buyer?.id;
}

async function saveReport(trx: Knex.Transaction, store: string, report: SubscriptionReport): Promise<void> {
  await trx('subscriptions')
    .insert({
      store,
      purchase_id: report.purchaseId,
      phase: report.phase,
      will_renew: report.willRenew,
      expires_at: report.expiresAt,
      period_started_at: report.periodStartedAt,
      reported_at: report.reportedAt,
    })
    .onConflict(['store', 'purchase_id'])
    .merge();
}

/** Ends the purchase that `report` supersedes, once `report` itself gives access. Returns that purchase's owner. */
async function endReplacedPurchase(
  trx: Knex.Transaction,
  store: string,
  { replacedPurchaseId, expiresAt, reportedAt }: SubscriptionReport,
): Promise<string | null> {
  if (!replacedPurchaseId || expiresAt <= reportedAt) return null;
  const replaced = await lockSubscription(trx, store, replacedPurchaseId);
  await trx('subscriptions')
    .where({ store, purchase_id: replacedPurchaseId })
    .where('expires_at', '>', reportedAt)
    .update({ expires_at: reportedAt, reported_at: reportedAt, will_renew: false });
  return replaced?.userId ?? null;
}

async function updateProExpiry(trx: Knex.Transaction, userIds: string[]): Promise<void> {
  // Locking in a statement of its own lets the update see a concurrent change to the user's other subscriptions.
  await trx('users').whereIn('id', userIds).orderBy('id').forNoKeyUpdate().select('id');
  await trx('users')
    .whereIn('id', userIds)
    .update({ pro_expires_at: trx.raw('(select max(expires_at) from subscriptions where user_id = users.id)') });
}

/**
 * Stores `report` unless a newer one is known, and updates `users.pro_expires_at`. Returns the id of the
 * subscription's one owner: the account that paid for its latest period or, failing that, the first `claimantId`.
 */
export async function applyReport(
  trx: Knex.Transaction,
  store: string,
  report: SubscriptionReport,
  claimantId: string | null,
): Promise<string | null> {
  const { purchaseId } = report;
  const stored = await lockSubscription(trx, store, purchaseId);
  const isNewest = !stored || isNewerReport(report, stored);
  if (isNewest) await saveReport(trx, store, report);
  const replacedOwnerId = await endReplacedPurchase(trx, store, report);

  const buyerId = isNewest ? await findBuyerId(trx, report) : undefined;
  const ownerId = buyerId ?? stored?.userId ?? replacedOwnerId ?? claimantId;
  if (!ownerId) return null;

  await trx('subscriptions').where({ store, purchase_id: purchaseId }).update({ user_id: ownerId });
  const affectedUserIds = [ownerId, stored?.userId, replacedOwnerId].filter((userId) => typeof userId === 'string');
  await updateProExpiry(trx, affectedUserIds);
  if (report.needsAcknowledgement) await addJob(trx, 'acknowledgePurchase', { store, purchaseId });
  return ownerId;
}
