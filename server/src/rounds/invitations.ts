import { randomUUID } from 'node:crypto';
import {
  ApiError,
  FREE_PLAYER_LIMIT_MESSAGE,
  createRoundPlayer,
  findSetupError,
  findUserPlayer,
  type Round,
  type RoundPlayer,
} from '@golf/core';
import type { Knex } from 'knex';
import { requireProfile } from '../accounts/users';
import { isFollowCodeValid } from '../follow/follow-codes';
import { isBlockedFromRound } from '../friends/round-access';
import type { Services } from '../services';
import { isPlayerCountAllowed } from './access';
import { saveRound } from './save-round';
import { lockRound, type StoredRound } from './storage';

export interface Invitation {
  roundId: string;
  courseName: string;
  date: string;
  isJoined: boolean;
  players: { id: string; name: string; isGuest: boolean }[];
}

/** An invitation lasts as long as its round's follow code. */
async function lockInvitedRound(trx: Knex.Transaction, token: string, userId: string, now: Date): Promise<StoredRound> {
  const row = await trx('rounds').where('invitation_token', token).first<{ id: string } | undefined>('id');
  const storedRound = row && (await lockRound(trx, row.id));
  if (
    !storedRound?.followCode ||
    !isFollowCodeValid(storedRound.followCode, now) ||
    (await isBlockedFromRound(trx, storedRound.round, userId))
  ) {
    throw new ApiError('notFound', 'That invitation no longer works. Ask for a new link.');
  }
  return storedRound;
}

export async function getInvitation({ db, clock }: Services, token: string, userId: string): Promise<Invitation> {
  const { round } = await db.transaction((trx) => lockInvitedRound(trx, token, userId, clock.now()));
  return {
    roundId: round.id,
    courseName: round.courseName,
    date: round.date,
    isJoined: findUserPlayer(round, userId) !== undefined,
    players: round.players.map((player) => ({ id: player.id, name: player.name, isGuest: player.userId === null })),
  };
}

/** The player keeps the name and handicap index that the round's matches were agreed with. */
function linkGuestPlayer(round: Round, playerId: string, userId: string): RoundPlayer[] {
  if (!round.players.some((player) => player.id === playerId && player.userId === null)) {
    throw new ApiError('conflict', 'Someone else has already joined as that player.');
  }
  return round.players.map((player) => (player.id === playerId ? { ...player, userId, guestId: null } : player));
}

/** Joins as the guest `playerId`, or as a new player when it is null. Idempotent. Returns the round's id. */
export function acceptInvitation(
  services: Services,
  token: string,
  userId: string,
  playerId: string | null,
): Promise<string> {
  const now = services.clock.now();
  return services.db.transaction(async (trx) => {
    const previous = await lockInvitedRound(trx, token, userId, now);
    if (findUserPlayer(previous.round, userId)) return previous.round.id;

    const { displayName, handicapIndex } = await requireProfile(services, userId, trx);
    const players = playerId
      ? linkGuestPlayer(previous.round, playerId, userId)
      : [
          ...previous.round.players,
          createRoundPlayer(previous.round, randomUUID(), { name: displayName, handicapIndex, userId, guestId: null }),
        ];
    const round = { ...previous.round, players };

    const setupError = findSetupError(round);
    if (setupError) throw new ApiError('conflict', setupError);
    if (!playerId && !(await isPlayerCountAllowed(trx, round, userId, now)))
      throw new ApiError('subscriptionRequired', FREE_PLAYER_LIMIT_MESSAGE);
    await saveRound(services, trx, previous, round);
    return round.id;
  });
}
