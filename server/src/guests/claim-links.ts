import { getItem, getPlayer, type GuestLinkTarget } from '@golf/core';
import { addHours } from 'date-fns/addHours';
import type { Knex } from 'knex';
import { hasBlock } from '../friends/blocks';
import { createPersonNotFoundError } from '../friends/people';
import { isBlockedFromRound } from '../friends/round-access';
import { createLinkToken } from '../http/link-token';
import type { Services } from '../services';
import { createUnknownLinkError, resolvePersonalLink } from './personal-links';

const CLAIM_LINK_LIFETIME_HOURS = 7 * 24;

export interface HistoryClaim {
  scope: 'history';
  guestName: string;
  guestId: string;
  hostId: string;
}

export interface RoundClaim extends GuestLinkTarget {
  scope: 'round';
  guestName: string;
}

/** Returns null unless `hostId` is the host of the unclaimed guest `guestId`. */
async function findHistoryClaim(db: Knex, guestId: string | null, hostId: string | null): Promise<HistoryClaim | null> {
  if (guestId === null || hostId === null) return null;
  const guest = await db('guests')
    .where({ id: guestId, host_id: hostId, claimed_by: null })
    .first<{ name: string } | undefined>('name');
  return guest ? { scope: 'history', guestName: guest.name, guestId, hostId } : null;
}

/** Returns the token of a link that claims the guest's history and scores nothing. Asking again extends it. */
export async function issueClaimLink({ db, clock }: Services, hostId: string, guestId: string): Promise<string> {
  if (!(await findHistoryClaim(db, guestId, hostId))) throw createPersonNotFoundError();
  const now = clock.now();
  await db('guest_claim_links').where('guest_id', guestId).where('expires_at', '<=', now).delete();
  const links = await db('guest_claim_links')
    .insert({ token: createLinkToken(), guest_id: guestId, expires_at: addHours(now, CLAIM_LINK_LIFETIME_HOURS) })
    .onConflict('guest_id')
    .merge(['expires_at'])
    .returning<{ token: string }[]>('token');
  return getItem(links, 0).token;
}

async function findClaim(
  db: Knex,
  token: string,
  userId: string,
  now: Date,
): Promise<HistoryClaim | RoundClaim | null> {
  const claimLink = await db('guest_claim_links')
    .join('guests', 'id', 'guest_id')
    .where({ token })
    .where('expires_at', '>', now)
    .first<{ guest_id: string; host_id: string | null } | undefined>('guest_id', 'host_id');
  if (claimLink) return findHistoryClaim(db, claimLink.guest_id, claimLink.host_id);

  const { round, playerId, issuerId } = await resolvePersonalLink(db, token, now);
  if (await isBlockedFromRound(db, round, userId)) return null;
  const { guestId, name } = getPlayer(round, playerId);
  const roundClaim: RoundClaim = { scope: 'round', guestName: name, roundId: round.id, playerId };
  return (await findHistoryClaim(db, guestId, issuerId)) ?? roundClaim;
}

/**
 * Resolves the token of a claim link or a personal link. Only a link from the guest's host claims
 * the whole history; another player's link claims the one round that this player can open.
 */
export async function resolveClaim(
  db: Knex,
  token: string,
  userId: string,
  now: Date,
): Promise<HistoryClaim | RoundClaim> {
  const claim = await findClaim(db, token, userId, now);
  if (!claim || (claim.scope === 'history' && (await hasBlock(db, userId, [claim.hostId]))))
    throw createUnknownLinkError();
  return claim;
}
