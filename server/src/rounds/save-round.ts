import { scoreRound, summarizeRound, type ChannelMessage, type Round, type ScoreMessage } from '@golf/core';
import type { Knex } from 'knex';
import type { RoundChange, ScoredRound } from '../feature';
import { deleteFollowCode, saveFollowCode } from '../follow/follow-codes';
import { createLinkToken } from '../http/link-token';
import { publishMessage, reauthorizeSockets } from '../realtime/publish';
import type { Services } from '../services';
import { listMemberIds, saveMembers } from './members';
import type { StoredRound } from './storage';

export type ScoreChange = Omit<ScoreMessage, 'type' | 'version'>;

export function getRoundChannel(roundId: string): string {
  return `round:${roundId}`;
}

function toScoredRound(round: Round): ScoredRound {
  return { round, result: scoreRound(round) };
}

async function announceChange(
  services: Services,
  trx: Knex.Transaction,
  change: RoundChange,
  scoreChange?: ScoreChange,
): Promise<void> {
  const { roundId, version } = change;
  for (const feature of services.features) await feature.onRoundChange?.(services, trx, change);
  const message: ChannelMessage = scoreChange
    ? { type: 'score', ...scoreChange, version }
    : { type: 'changed', version };
  await publishMessage(trx, getRoundChannel(roundId), message);
}

/**
 * The only writer of a round: stores `round` and its result under the next version, runs the
 * features' hooks and notifies sockets. `previous` is the locked row, or null for a new round.
 * `scoreChange` is set when one cell is all that changed.
 */
export async function saveRound(
  services: Services,
  trx: Knex.Transaction,
  previous: StoredRound | null,
  round: Round,
  scoreChange?: ScoreChange,
): Promise<StoredRound> {
  const now = services.clock.now();
  const before = previous && toScoredRound(previous.round);
  const after = toScoredRound(round);
  const version = (previous?.version ?? 0) + 1;
  const memberIds = listMemberIds(round);
  const previousMemberIds = previous ? listMemberIds(previous.round) : [];
  const hasLostMember = previousMemberIds.some((userId) => !memberIds.includes(userId));
  // A removed member must not rejoin through the link that they already hold.
  const invitationToken = previous && !hasLostMember ? previous.invitationToken : createLinkToken();

  const columns = {
    version,
    invitation_token: invitationToken,
    event_id: round.eventId,
    state: JSON.stringify(round),
    summary: JSON.stringify(summarizeRound(round, after.result)),
    updated_at: now,
  };
  if (previous) await trx('rounds').where('id', round.id).update(columns);
  else await trx('rounds').insert({ id: round.id, ...columns });

  if (before?.round.date !== round.date || previousMemberIds.join() !== memberIds.join()) await saveMembers(trx, round);
  const hasStatusChanged = before?.result.status !== after.result.status;
  const followCode = hasStatusChanged
    ? await saveFollowCode(trx, { type: 'round', id: round.id }, after.result.status === 'final' ? now : null, now)
    : (previous?.followCode ?? null);

  if (hasLostMember) await reauthorizeSockets(trx, getRoundChannel(round.id));
  await announceChange(services, trx, { roundId: round.id, version, before, after }, scoreChange);
  return { round, version, invitationToken, followCode };
}

/** Replaces the locked round with a tombstone. */
export async function deleteRound(
  services: Services,
  trx: Knex.Transaction,
  { round, version }: StoredRound,
): Promise<void> {
  const roundId = round.id;
  await trx('rounds')
    .where('id', roundId)
    .update({
      version: version + 1,
      state: null,
      summary: null,
      invitation_token: null,
      event_id: null,
      updated_at: services.clock.now(),
    });
  await trx('round_members').where('round_id', roundId).delete();
  await trx('round_ops').where('round_id', roundId).delete();
  await deleteFollowCode(trx, { type: 'round', id: roundId });
  await announceChange(services, trx, { roundId, version: version + 1, before: toScoredRound(round), after: null });
  await reauthorizeSockets(trx, getRoundChannel(roundId));
}
