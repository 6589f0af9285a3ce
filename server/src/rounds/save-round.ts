import { scoreRound, summarizeRound, type Round, type ScoreMessage } from '@golf/core';
import type { Knex } from 'knex';
import { prepareQuery } from '../database/query';
import type { RoundChange, ScoredRound } from '../feature';
import { deleteFollowCode, isFollowCodeValid, saveFollowCode } from '../follow/follow-codes';
import { createLinkToken } from '../http/link-token';
import { NOTIFY_EXPRESSION, publishMessage, reauthorizeSockets, type RealtimeNotification } from '../realtime/publish';
import type { Services } from '../services';
import { listMemberIds, saveMembers } from './members';
import type { StoredRound } from './storage';

export type ScoreChange = Omit<ScoreMessage, 'type' | 'version'>;

// Both statements also notify the round's sockets, which saves a round trip for each score.
const insertRound = prepareQuery(
  'insertRound',
  `insert into rounds (id, version, invitation_token, event_id, state, summary, updated_at)
   values (:roundId, :version, :invitationToken, :eventId, :state, :summary, :now)
   returning ${NOTIFY_EXPRESSION}`,
);
const updateRound = prepareQuery(
  'updateRound',
  `update rounds set version = :version, invitation_token = :invitationToken, event_id = :eventId,
     state = :state, summary = :summary, updated_at = :now
   where id = :roundId
   returning ${NOTIFY_EXPRESSION}`,
);

export function getRoundChannel(roundId: string): string {
  return `round:${roundId}`;
}

function toScoredRound(round: Round): ScoredRound {
  return { round, result: scoreRound(round) };
}

async function runFeatureHooks(services: Services, trx: Knex.Transaction, change: RoundChange): Promise<void> {
  for (const feature of services.features) await feature.onRoundChange?.(services, trx, change);
}

function createChangeNotification(roundId: string, version: number, scoreChange?: ScoreChange): RealtimeNotification {
  return {
    type: 'message',
    channel: getRoundChannel(roundId),
    message: scoreChange ? { type: 'score', ...scoreChange, version } : { type: 'changed', version },
  };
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
  // A removed member must not rejoin through the link that they already hold, and an expired link must stay expired.
  const canKeepToken = previous?.followCode && isFollowCodeValid(previous.followCode, now) && !hasLostMember;
  const invitationToken = canKeepToken ? previous.invitationToken : createLinkToken();

  if (hasLostMember) await reauthorizeSockets(trx, getRoundChannel(round.id));
  await (previous ? updateRound : insertRound)(trx, {
    roundId: round.id,
    version,
    invitationToken,
    eventId: round.eventId,
    state: JSON.stringify(round),
    summary: JSON.stringify(summarizeRound(round, after.result)),
    now,
    notification: JSON.stringify(createChangeNotification(round.id, version, scoreChange)),
  });

  if (before?.round.date !== round.date || previousMemberIds.join() !== memberIds.join()) await saveMembers(trx, round);
  const hasStatusChanged = before?.result.status !== after.result.status;
  const followCode = hasStatusChanged
    ? await saveFollowCode(trx, { type: 'round', id: round.id }, after.result.status === 'final' ? now : null, now)
    : (previous?.followCode ?? null);

  await runFeatureHooks(services, trx, { roundId: round.id, version, before, after });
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
  await runFeatureHooks(services, trx, { roundId, version: version + 1, before: toScoredRound(round), after: null });
  await publishMessage(trx, getRoundChannel(roundId), { type: 'changed', version: version + 1 });
  await reauthorizeSockets(trx, getRoundChannel(roundId));
}
