import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  EVENT_LIMITS,
  EVENT_ROUND_LIMIT_MESSAGE,
  findPlanError,
  getPlannedRoundTitle,
  isSamePerson,
  roundPlanSchema,
  type GolfEvent,
  type PlannedRound,
  type RoundPlan,
} from '@golf/core';
import type { Knex } from 'knex';
import { deleteRound } from '../rounds/save-round';
import { lockRound } from '../rounds/storage';
import { requireEventOrganizer } from './access';
import { requirePlanningAccess, type EventChange } from './change-event';
import { authorizePeople } from './people';
import { listStartedRoundIds } from './storage';

const REMOVED_PLAN_MESSAGE = 'That round is no longer part of the event.';

/** Stores `plan` under its next revision, with no checks. */
export async function writePlan(trx: Knex, eventId: string, plan: RoundPlan): Promise<void> {
  const { id, revision, date, isSkipped, ...fields } = roundPlanSchema.parse(plan);
  const columns = { revision: revision + 1, date, is_skipped: isSkipped, plan: JSON.stringify(fields) };
  const savedRows = await trx('event_rounds')
    .insert({ id, event_id: eventId, ...columns })
    .onConflict('id')
    .merge(columns)
    .where({ 'event_rounds.event_id': eventId, 'event_rounds.is_removed': false })
    .returning('id');
  if (savedRows.length === 0) throw new ApiError('conflict', REMOVED_PLAN_MESSAGE);
}

function requireUnstartedPlan(event: GolfEvent, plan: PlannedRound): void {
  if (plan.roundStatus !== null)
    throw new ApiError('conflict', `${getPlannedRoundTitle(event, plan.id)} has started. Change it on its scorecard.`);
}

async function savePlan(change: EventChange, plan: RoundPlan): Promise<void> {
  const { trx, event } = change;
  const storedPlan = event.rounds.find(({ id }) => id === plan.id);
  if (storedPlan) {
    const isUnchanged = isDeepStrictEqual(roundPlanSchema.parse({ ...storedPlan, revision: plan.revision }), plan);
    if (isUnchanged) return;
    requireUnstartedPlan(event, storedPlan);
    if (storedPlan.revision !== plan.revision) {
      const title = getPlannedRoundTitle(event, plan.id);
      throw new ApiError('conflict', `${title} was just changed on another phone. Check it and try again.`);
    }
  } else if (plan.revision !== 0) {
    throw new ApiError('conflict', REMOVED_PLAN_MESSAGE);
  }
  const planError = findPlanError(event, plan);
  if (planError) throw new ApiError('invalid', planError);
  const newSubstitutes = plan.substitutes.filter(
    (substitute) => !storedPlan?.substitutes.some((stored) => isSamePerson(stored, substitute)),
  );
  await authorizePeople(change, newSubstitutes);
  await writePlan(trx, event.id, plan);
}

/** Adds or replaces `plans`, all or none. */
export async function savePlans(change: EventChange, plans: RoundPlan[]): Promise<void> {
  await requirePlanningAccess(change);
  const planIds = new Set([...change.event.rounds, ...plans].map((plan) => plan.id));
  if (planIds.size > EVENT_LIMITS.rounds) throw new ApiError('conflict', EVENT_ROUND_LIMIT_MESSAGE);
  for (const plan of plans) await savePlan(change, plan);
}

export async function removePlan(change: EventChange, planId: string): Promise<void> {
  await requirePlanningAccess(change);
  const plan = change.event.rounds.find(({ id }) => id === planId);
  if (!plan) return;
  requireUnstartedPlan(change.event, plan);
  await change.trx('event_rounds').where('id', planId).update({ is_removed: true });
}

/** Deletes a started round's scores, whoever owns the round. Its plan remains and can be started again. */
export async function deleteEventRound({ services, trx, event, userId }: EventChange, roundId: string): Promise<void> {
  requireEventOrganizer(event, userId);
  if (listStartedRoundIds(event).includes(roundId)) await deleteRound(services, trx, await lockRound(trx, roundId));
}
