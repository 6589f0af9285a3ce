import { ApiError, exceedsFreePlayerLimit, type Actor, type Round } from '@golf/core';
import type { Knex } from 'knex';
import { hasSubscription } from '../accounts/subscription';
import { authorizeEventRound, canOpenEventRound, canScoreEventRound, listEventUserIds } from '../events/round-access';
import { listFriendIds } from '../friends/round-access';
import { resolveAddedGuests } from '../guests/round-access';
import { listMemberIds } from './members';

const NO_ACCESS_MESSAGE = 'You’re not in this round. Ask a player for its invitation link.';

function isParticipant(round: Round, actor: Actor): boolean {
  if (actor.type === 'user') return listMemberIds(round).includes(actor.userId);
  return round.players.some((player) => player.id === actor.playerId && player.userId === null);
}

/** Participants and the members of the round's event may read it. */
export async function requireRoundAccess(db: Knex, round: Round, actor: Actor): Promise<void> {
  if (isParticipant(round, actor) || (actor.type === 'user' && (await canOpenEventRound(db, round, actor.userId))))
    return;
  throw new ApiError('forbidden', NO_ACCESS_MESSAGE);
}

/** Participants and the organizers of the round's event may change it. */
export async function canEditRound(db: Knex, round: Round, actor: Actor): Promise<boolean> {
  return isParticipant(round, actor) || (actor.type === 'user' && canScoreEventRound(db, round, actor.userId));
}

export async function requireRoundEditAccess(db: Knex, round: Round, actor: Actor): Promise<void> {
  if (!(await canEditRound(db, round, actor))) throw new ApiError('forbidden', NO_ACCESS_MESSAGE);
}

/** A large round needs an event, or the subscription of its owner or of the user who adds the player. */
export async function isPlayerCountAllowed(db: Knex, round: Round, userId: string, now: Date): Promise<boolean> {
  if (!exceedsFreePlayerLimit(round)) return true;
  return hasSubscription(db, [round.ownerId ?? userId, userId], now);
}

/**
 * Turns each added player whose account `userId` may not add into a guest. Refusing the op
 * instead would also refuse that player's scores; as a guest they can still join by invitation.
 */
export async function authorizeAddedPlayers(
  trx: Knex,
  previousRound: Round | null,
  round: Round,
  userId: string,
  now: Date,
): Promise<Round> {
  if (previousRound === null && round.eventId !== null) return authorizeEventRound(trx, round, userId, now);

  const allowedIds = new Set([
    userId,
    ...(previousRound ? listMemberIds(previousRound) : []),
    ...(await listFriendIds(trx, userId)),
    ...(round.eventId ? await listEventUserIds(trx, round.eventId) : []),
  ]);
  const players = round.players.map((player) =>
    player.userId === null || allowedIds.has(player.userId) ? player : { ...player, userId: null },
  );
  return resolveAddedGuests(trx, previousRound, { ...round, players }, userId);
}
