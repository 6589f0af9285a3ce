import {
  ApiError,
  findPlanError,
  findPlayedRound,
  findUserMember,
  isSamePerson,
  listPlayingMemberIds,
  replacePlanMember,
  type EventMember,
  type GolfEvent,
  type RoundPlan,
} from '@golf/core';
import type { Knex } from 'knex';
import type { Services } from '../services';
import { changeEventInTransaction, type EventChange } from './change-event';
import { closeJoinRequest } from './join-requests';
import { markMemberLeft } from './member-removal';
import { listPersonEventIds, updateSubstitutes } from './person-events';
import { writePlan } from './plans';
import { getEvent } from './storage';

function isInPlan(plan: RoundPlan, member: EventMember): boolean {
  return (
    [...listPlayingMemberIds(plan), ...plan.absentMemberIds].includes(member.id) ||
    plan.substitutes.some((substitute) => substitute.memberId === member.id || isSamePerson(substitute, member))
  );
}

function listPlayedTeamIds(event: GolfEvent, members: EventMember[]): string[] {
  if (event.scoringMode !== 'teamMatch') return [];
  const playedMembers = members.filter((member) => findPlayedRound(event, member.id));
  return [...new Set(playedMembers.flatMap((member) => member.teamId ?? []))];
}

/** Does nothing when the two have played for different teams, because merging would move points between teams. */
async function mergeMembers({ trx, event }: EventChange, guest: EventMember, account: EventMember): Promise<void> {
  const [playedTeamId, ...otherPlayedTeamIds] = listPlayedTeamIds(event, [guest, account]);
  if (otherPlayedTeamIds.length > 0) return;
  await trx('event_members').where('id', guest.id).update({ merged_into_id: account.id, guest_id: null });
  await trx('event_members')
    .where('id', account.id)
    .update({ team_id: playedTeamId ?? account.teamId ?? guest.teamId, has_left: account.hasLeft && guest.hasLeft });
  for (const plan of event.rounds) {
    if (isInPlan(plan, guest) && !isInPlan(plan, account))
      await writePlan(trx, event.id, replacePlanMember(plan, guest.id, account.id));
  }
}

/** An account without a member row takes over the guest's. Otherwise the guest is merged into it and leaves. */
async function transferGuestMember(change: EventChange, guestId: string): Promise<void> {
  const { services, trx, event, userId } = change;
  const reloadEvent = (): Promise<GolfEvent> => getEvent(trx, event.id, services.clock.now());
  const guest = event.members.find((member) => member.guestId === guestId);
  const account = event.members.find((member) => member.userId === userId);
  if (guest && account) {
    await mergeMembers(change, guest, account);
    await markMemberLeft({ ...change, event: await reloadEvent() }, guest);
  } else if (guest) {
    await trx('event_members').where('id', guest.id).update({ user_id: userId, guest_id: null });
  }
  await updateSubstitutes(change, { guestId }, { userId, guestId: null });

  const changedEvent = await reloadEvent();
  if (findUserMember(changedEvent, userId)) await closeJoinRequest(change, userId, 'approved');
  if (changedEvent.rounds.some((plan) => plan.roundStatus === null && findPlanError(changedEvent, plan) !== null))
    throw new ApiError('conflict', `You and this guest are down for the same round of ${event.name}.`);
}

export async function transferGuestEvents(
  services: Services,
  trx: Knex.Transaction,
  guestId: string,
  userId: string,
): Promise<void> {
  for (const eventId of await listPersonEventIds(trx, { guestId }))
    await changeEventInTransaction({ services, userId }, trx, eventId, (change) =>
      transferGuestMember(change, guestId),
    );
}
