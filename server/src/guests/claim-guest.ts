import { ApiError, findUserPlayer, formatCount, type GuestClaimPreview, type RoundPlayer, type User } from '@golf/core';
import type { Knex } from 'knex';
import { getUser, requireProfile } from '../accounts/users';
import { runRetriedTransaction } from '../database/transaction';
import { createFriendship } from '../friends/friendships';
import { createNotification } from '../notifications/create-notification';
import { markPathsRead } from '../notifications/inbox';
import { saveRound } from '../rounds/save-round';
import { lockRound } from '../rounds/storage';
import type { Services } from '../services';
import { resolveClaim, type HistoryClaim, type RoundClaim } from './claim-links';
import { listGuestRoundIds } from './guest-rounds';
import { createUnknownLinkError } from './personal-links';

function createFellowPlayerError(guestName: string): ApiError {
  return new ApiError('conflict', `You and ${guestName} are on the same card. This link is for them to open.`);
}

export async function previewClaim(services: Services, token: string, userId: string): Promise<GuestClaimPreview> {
  const { db, clock } = services;
  const claim = await resolveClaim(db, token, userId, clock.now());
  const roundIds = claim.scope === 'history' ? await listGuestRoundIds(db, claim.guestId) : [claim.roundId];
  const sharedRound = await db('rounds')
    .whereIn('id', roundIds)
    .whereRaw(`(summary -> 'players')::jsonb @> ?`, [JSON.stringify([{ userId }])])
    .first('id');
  if (sharedRound) throw createFellowPlayerError(claim.guestName);

  const host = claim.scope === 'history' && claim.hostId !== userId ? await getUser(services, claim.hostId) : null;
  return { guestName: claim.guestName, hostName: host?.displayName ?? null, roundCount: roundIds.length };
}

/** The player keeps the name and handicap index that the round's matches were agreed with. */
async function assignPlayer(
  services: Services,
  trx: Knex.Transaction,
  roundId: string,
  userId: string,
  isClaimedPlayer: (player: RoundPlayer) => boolean,
): Promise<void> {
  const previous = await lockRound(trx, roundId);
  const { round } = previous;
  const claimedPlayer = round.players.find((player) => player.userId === null && isClaimedPlayer(player));
  if (!claimedPlayer) throw createUnknownLinkError();
  if (findUserPlayer(round, userId)) throw createFellowPlayerError(claimedPlayer.name);
  const players = round.players.map((player) =>
    player === claimedPlayer ? { ...player, userId, guestId: null } : player,
  );
  await saveRound(services, trx, previous, { ...round, players });
}

async function claimRound(services: Services, trx: Knex.Transaction, claim: RoundClaim, user: User): Promise<string[]> {
  await assignPlayer(services, trx, claim.roundId, user.id, (player) => player.id === claim.playerId);
  return [claim.roundId];
}

async function claimHistory(
  services: Services,
  trx: Knex.Transaction,
  { guestId, guestName, hostId }: HistoryClaim,
  user: User,
): Promise<string[]> {
  const unclaimedGuest = await trx('guests').where({ id: guestId, claimed_by: null }).forUpdate().first('id');
  if (!unclaimedGuest) throw createUnknownLinkError();
  await trx('guests').where('id', guestId).update({ claimed_by: user.id });
  for (const feature of services.features) await feature.onGuestClaim?.(services, trx, guestId, user.id);

  const roundIds = await listGuestRoundIds(trx, guestId);
  for (const roundId of roundIds)
    await assignPlayer(services, trx, roundId, user.id, (player) => player.guestId === guestId);
  if (hostId === user.id) return roundIds;

  await createFriendship(trx, user.id, hostId, services.clock.now());
  await createNotification(services, trx, {
    userId: hostId,
    key: `guestClaimed:${guestId}`,
    title: `${guestName} has joined`,
    body: `@${user.username} claimed ${formatCount(roundIds.length, 'round')} and is now your friend.`,
    path: `/friend/${user.id}`,
    namedUserId: user.id,
  });
  return roundIds;
}

/** Moves all that `token` claims to the account, or nothing. Returns the claimed rounds' ids, newest first. */
export function claimGuest(services: Services, token: string, userId: string): Promise<string[]> {
  return runRetriedTransaction(services.db, async (trx) => {
    const claim = await resolveClaim(trx, token, userId, services.clock.now());
    const user = await requireProfile(services, userId, trx);
    const roundIds =
      claim.scope === 'history'
        ? await claimHistory(services, trx, claim, user)
        : await claimRound(services, trx, claim, user);
    const roundPaths = roundIds.map((roundId) => `/round/${roundId}`);
    // Results from before the claim are not news.
    await markPathsRead(trx, userId, roundPaths);
    return roundIds;
  });
}
