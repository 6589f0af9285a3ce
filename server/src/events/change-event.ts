import { isEventFinished, type GolfEvent } from '@golf/core';
import type { Knex } from 'knex';
import { runRetriedTransaction } from '../database/transaction';
import { saveFollowCode } from '../follow/follow-codes';
import type { Services } from '../services';
import { queueStandingsRefresh } from '../standings/queue-refresh';
import { requireEventOrganizer, requireEventSubscription } from './access';
import { publishEventChange } from './channel';
import { findEvent, lockEvent } from './storage';

/** A locked event, and the user who changes it. */
export interface EventChange {
  services: Services;
  trx: Knex.Transaction;
  event: GolfEvent;
  userId: string;
}

/** The variables of a signed-in request. */
export interface Requester {
  services: Services;
  userId: string;
}

/** Notifies sockets, and starts or stops the expiry of the follow code when the event finishes or reopens. */
export async function announceEventChange(trx: Knex.Transaction, eventId: string, now: Date): Promise<void> {
  await publishEventChange(trx, eventId);
  const event = await findEvent(trx, eventId, now);
  if (!event) return;
  const finishedAt = isEventFinished(event) ? now : null;
  const updatedCount = await trx('events')
    .where('id', eventId)
    .whereRaw('(finished_at is null) = ?', [finishedAt !== null])
    .update({ finished_at: finishedAt });
  if (updatedCount > 0) await saveFollowCode(trx, { type: 'event', id: eventId }, finishedAt, now);
}

/** Runs `applyChange` on the locked event in `trx`. `applyChange` checks the user's access. */
export async function changeEventInTransaction(
  { services, userId }: Requester,
  trx: Knex.Transaction,
  eventId: string,
  applyChange: (change: EventChange) => Promise<void>,
): Promise<void> {
  const now = services.clock.now();
  // A round write locks its round and then the event, so the same order is used here.
  await trx('rounds').where('event_id', eventId).orderBy('id').forNoKeyUpdate().select('id');
  await applyChange({ services, trx, userId, event: await lockEvent(trx, eventId, now) });
  await announceEventChange(trx, eventId, now);
  await queueStandingsRefresh(trx, eventId);
}

export function changeEvent(
  requester: Requester,
  eventId: string,
  applyChange: (change: EventChange) => Promise<void>,
): Promise<void> {
  return runRetriedTransaction(requester.services.db, (trx) =>
    changeEventInTransaction(requester, trx, eventId, applyChange),
  );
}

/** Throws unless the user is an organizer and one of the organizers has the paid tier. */
export async function requirePlanningAccess({ services, trx, event, userId }: EventChange): Promise<void> {
  requireEventOrganizer(event, userId);
  await requireEventSubscription(trx, event, services.clock.now());
}
