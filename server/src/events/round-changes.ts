import { randomUUID } from 'node:crypto';
import {
  applyRoundToPlan,
  getEventRoundStatus,
  normalizePlan,
  removePlanMember,
  type GolfEvent,
  type Round,
  type RoundPlan,
} from '@golf/core';
import type { Knex } from 'knex';
import type { RoundChange } from '../feature';
import type { Services } from '../services';
import { announceEventChange } from './change-event';
import { writePlan } from './plans';
import { lockEvent } from './storage';

function serializeLineup(round: Round | undefined): string {
  const groups = round?.players.map(({ id, group }) => [id, group]);
  return JSON.stringify([round?.courseId, round?.holes, round?.matches, groups]);
}

/** A deleted round's id is a tombstone, so its plan gets a new one. Members who have left since the start drop out. */
async function reopenPlan(trx: Knex, event: GolfEvent, playedPlan: RoundPlan): Promise<void> {
  let plan = normalizePlan(playedPlan, randomUUID);
  for (const member of event.members) if (member.hasLeft) plan = removePlanMember(plan, member.id, randomUUID);
  await writePlan(trx, event.id, plan);
  await trx('event_rounds').where('id', plan.id).update({ round_id: randomUUID() });
}

/** Keeps an event's schedule in step with its rounds. A score that changes no status runs no query. */
export async function handleRoundChange(
  { clock }: Services,
  trx: Knex.Transaction,
  { roundId, before, after }: RoundChange,
): Promise<void> {
  const eventId = (after ?? before)?.round.eventId;
  if (!eventId) return;
  const hasLineupChanged = serializeLineup(before?.round) !== serializeLineup(after?.round);
  const status = after && getEventRoundStatus(after.result);
  if (!hasLineupChanged && status === (before && getEventRoundStatus(before.result))) return;

  const event = await lockEvent(trx, eventId, clock.now());
  const plan = event.rounds.find((candidate) => candidate.roundId === roundId);
  if (!plan) return;
  await trx('event_rounds').where('id', plan.id).update({ round_status: status });
  if (after === null) await reopenPlan(trx, event, plan);
  else if (hasLineupChanged) await writePlan(trx, eventId, applyRoundToPlan(event, plan, after.round));
  await announceEventChange(trx, eventId, clock.now());
}
