import { randomUUID } from 'node:crypto';
import { idSchema, removePlanMember, type RoundPlan } from '@golf/core';
import type { Knex } from 'knex';
import { authenticateToken } from '../accounts/sessions';
import type { ChannelAuthorizer, Feature } from '../feature';
import { requireEventMember } from './access';
import { exportEventData, removeAccountFromEvents, transferGuestEvents } from './account-changes';
import { announceEventChange } from './change-event';
import { getEventChannel } from './channel';
import { writePlan } from './plans';
import { createEventNotFoundError, getEvent, lockEvent } from './storage';

const authorizeEventChannel: ChannelAuthorizer = async (services, { key, token }) => {
  const { userId } = await authenticateToken(services, token);
  if (!idSchema.safeParse(key).success) throw createEventNotFoundError();
  requireEventMember(await getEvent(services.db, key, services.clock.now()), userId);
  return { channel: getEventChannel(key), userId };
};

/** A deleted round's id is a tombstone, so its plan gets a new one. Members who have left since the start drop out. */
async function reopenPlan(trx: Knex, eventId: string, roundId: string, now: Date): Promise<void> {
  const event = await lockEvent(trx, eventId, now);
  let plan: RoundPlan | undefined = event.rounds.find((candidate) => candidate.roundId === roundId);
  if (!plan) return;
  for (const member of event.members) if (member.hasLeft) plan = removePlanMember(plan, member.id, randomUUID);
  await writePlan(trx, eventId, plan);
  await trx('event_rounds').where('id', plan.id).update({ round_id: randomUUID() });
}

export const eventsFeature: Feature = {
  channels: { event: authorizeEventChannel },
  async onRoundChange({ clock }, trx, { roundId, before, after }) {
    const eventId = (after ?? before)?.round.eventId;
    if (!eventId || before?.result.status === after?.result.status) return;
    if (after === null) await reopenPlan(trx, eventId, roundId, clock.now());
    await announceEventChange(trx, eventId, clock.now());
  },
  exportUserData: exportEventData,
  onAccountDeletion: removeAccountFromEvents,
  onGuestClaim: transferGuestEvents,
};
