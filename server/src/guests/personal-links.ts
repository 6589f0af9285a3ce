import { ApiError, type GuestLinkTarget, type Round, type RoundPlayer } from '@golf/core';
import type { Knex } from 'knex';
import type { RoundChange } from '../feature';
import { isFollowCodeValid } from '../follow/follow-codes';
import { createLinkToken } from '../http/link-token';
import { reauthorizeSockets } from '../realtime/publish';
import { canEditRound, requireRoundEditAccess } from '../rounds/access';
import { getRoundChannel } from '../rounds/save-round';
import { getStoredRound, lockRound } from '../rounds/storage';
import type { Services } from '../services';

interface PersonalLinkRow extends GuestLinkTarget {
  issuerId: string;
  expiresAt: Date | null;
}

export function createUnknownLinkError(): ApiError {
  return new ApiError(
    'notFound',
    'This link has expired or has been claimed. Ask a player in the round for a new one.',
  );
}

function listGuestPlayers(round: Round | undefined): RoundPlayer[] {
  return round?.players.filter((player) => player.userId === null) ?? [];
}

/** Returns the token of the link that `issuerId` hands to the guest. Each issuer has a token of their own. */
export function issuePersonalLink(
  { db, clock }: Services,
  issuerId: string,
  { roundId, playerId }: GuestLinkTarget,
): Promise<string> {
  return db.transaction(async (trx) => {
    const { round, followCode } = await lockRound(trx, roundId);
    await requireRoundEditAccess(trx, round, { type: 'user', userId: issuerId });
    if (!listGuestPlayers(round).some((player) => player.id === playerId))
      throw new ApiError('notFound', 'That player isn’t a guest in this round.');
    if (!followCode || !isFollowCodeValid(followCode, clock.now()))
      throw new ApiError('conflict', 'Guest links end a week after the round.');

    const linkColumns = { round_id: roundId, player_id: playerId, issuer_id: issuerId };
    const existingLink = await trx('guest_links').where(linkColumns).first<{ token: string } | undefined>('token');
    if (existingLink) return existingLink.token;
    const token = createLinkToken();
    await trx('guest_links').insert({ ...linkColumns, token, follow_code: followCode.code });
    return token;
  });
}

/** Throws `notFound` unless the link is unexpired and its issuer can still score the round. */
export async function resolvePersonalLink(
  db: Knex,
  token: string,
  now: Date,
): Promise<PersonalLinkRow & { round: Round }> {
  const link = await db('guest_links')
    .join('follow_codes', 'code', 'follow_code')
    .where({ token })
    .first<PersonalLinkRow | undefined>(
      'round_id as roundId',
      'player_id as playerId',
      'issuer_id as issuerId',
      'expires_at as expiresAt',
    );
  if (!link || !isFollowCodeValid(link, now)) throw createUnknownLinkError();

  const { round } = await getStoredRound(db, link.roundId);
  if (!(await canEditRound(db, round, { type: 'user', userId: link.issuerId }))) throw createUnknownLinkError();
  return { ...link, round };
}

/** Deletes the links of each guest who has left the round, become an account or changed identity, and closes their sockets. */
export async function revokeStaleLinks(trx: Knex.Transaction, { roundId, before, after }: RoundChange): Promise<void> {
  const guestIdsByPlayerId = new Map(listGuestPlayers(after?.round).map((player) => [player.id, player.guestId]));
  const stalePlayerIds = listGuestPlayers(before?.round)
    .filter((player) => guestIdsByPlayerId.get(player.id) !== player.guestId)
    .map((player) => player.id);
  if (stalePlayerIds.length === 0) return;
  await trx('guest_links').where('round_id', roundId).whereIn('player_id', stalePlayerIds).delete();
  await reauthorizeSockets(trx, getRoundChannel(roundId));
}
