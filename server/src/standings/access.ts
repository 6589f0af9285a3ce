import { ApiError, toPublicRound, type PublicRound } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { createEventNotFoundError } from '../events/storage';
import { createUnknownCodeError, resolveFollowCode } from '../follow/follow-codes';
import { createRoundNotFoundError, getStoredRound } from '../rounds/storage';
import type { Services } from '../services';

/** Checks membership without loading the event, whose plans are larger than its standings. */
export async function requireStandingsAccess(db: Knex, eventId: string, userId: string): Promise<void> {
  const [row] = await queryRows<{ isMember: boolean }>(
    db,
    `select exists(select from event_members where event_id = events.id and user_id = :userId and not has_left) as "isMember"
     from events where id = :eventId`,
    { eventId, userId },
  );
  if (!row) throw createEventNotFoundError();
  if (!row.isMember) throw new ApiError('forbidden', 'You’re not a member of that event.');
}

/** Returns the id of the event that `code` opens. */
export async function resolveEventCode(services: Services, code: string, clientAddress: string): Promise<string> {
  const target = await resolveFollowCode(services, code, clientAddress);
  if (target.type !== 'event') throw createUnknownCodeError();
  return target.id;
}

/** Throws `notFound` unless the round belongs to the event. */
export async function getPublicEventRound(db: Knex, eventId: string, roundId: string): Promise<PublicRound> {
  const { round } = await getStoredRound(db, roundId);
  if (round.eventId !== eventId) throw createRoundNotFoundError();
  return toPublicRound(round);
}
