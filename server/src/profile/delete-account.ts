import { ANONYMOUS_PLAYER_NAME, type Round } from '@golf/core';
import { revokeSessions } from '../accounts/sessions';
import { runRetriedTransaction } from '../database/transaction';
import { eraseUnusedGuests, registerAnonymousGuest } from '../guests/guests';
import { listMemberIds } from '../rounds/members';
import { deleteRound, saveRound } from '../rounds/save-round';
import { lockRound } from '../rounds/storage';
import type { Services } from '../services';

function anonymizeRound(round: Round, userId: string): Round {
  return {
    ...round,
    ownerId: round.ownerId === userId ? null : round.ownerId,
    players: round.players.map((player) =>
      player.userId === userId ? { ...player, name: ANONYMOUS_PLAYER_NAME, userId: null, guestId: userId } : player,
    ),
  };
}

/** Deletes the account and the rounds that nobody else can open. In all other rounds the user becomes an anonymous guest. */
export function deleteAccount(services: Services, userId: string): Promise<void> {
  return runRetriedTransaction(services.db, async (trx) => {
    // The lock keeps concurrent transactions from adding the user to a round.
    const lockedUser = await trx('users').where('id', userId).forUpdate().first('id');
    if (!lockedUser) return;
    await registerAnonymousGuest(trx, userId);
    for (const feature of services.features) await feature.onAccountDeletion?.(services, trx, userId);

    const roundIds: string[] = await trx('round_members')
      .where('user_id', userId)
      .orderBy('round_id')
      .pluck('round_id');
    for (const roundId of roundIds) {
      const previous = await lockRound(trx, roundId);
      const round = anonymizeRound(previous.round, userId);
      if (round.eventId === null && listMemberIds(round).length === 0) await deleteRound(services, trx, previous);
      else await saveRound(services, trx, previous, round);
    }

    await eraseUnusedGuests(trx, userId);
    await revokeSessions(trx, userId);
    await trx('users').where('id', userId).delete();
  });
}
