import { ApiError, LIMITS, type Actor, type Round } from '@golf/core';
import type { Knex } from 'knex';
import { hasSubscription } from '../accounts/subscription';
import { listMemberIds } from './members';

export const PLAYER_LIMIT_MESSAGE = `Rounds of more than ${LIMITS.freePlayersPerRound} players need Pro.`;

export async function requireRoundAccess(_db: Knex, round: Round, actor: Actor): Promise<void> {
  const hasAccess =
    actor.type === 'guest'
      ? round.players.some((player) => player.id === actor.playerId && player.userId === null)
      : listMemberIds(round).includes(actor.userId);
  if (!hasAccess) throw new ApiError('forbidden', 'You’re not in this round. Ask a player for its invitation link.');
}

/** A large round needs the subscription of its owner or of the user who adds the player. */
export async function isPlayerCountAllowed(db: Knex, round: Round, userId: string, now: Date): Promise<boolean> {
  if (round.players.length <= LIMITS.freePlayersPerRound) return true;
  return hasSubscription(db, [round.ownerId ?? userId, userId], now);
}

/**
 * Turns each added player whose account `userId` may not add into a guest. Refusing the op
 * instead would also refuse that player's scores; as a guest they can still join by invitation.
 */
export async function unlinkUnauthorizedAccounts(
  _db: Knex,
  previousRound: Round | null,
  round: Round,
  userId: string,
): Promise<Round> {
  const allowedIds = new Set([userId, ...(previousRound ? listMemberIds(previousRound) : [])]);
  const players = round.players.map((player) =>
    player.userId === null || allowedIds.has(player.userId) ? player : { ...player, userId: null },
  );
  return { ...round, players };
}
