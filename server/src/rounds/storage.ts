import { ApiError, type Round } from '@golf/core';
import type { Knex } from 'knex';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import { prepareQuery } from '../database/query';
import type { FollowCode } from '../follow/follow-codes';

export interface StoredRound {
  round: Round;
  version: number;
  invitationToken: string;
  followCode: FollowCode | null;
}

export interface RoundRow {
  state: Round | null;
  version: number;
  invitation_token: string;
  code: string | null;
  expires_at: Date | null;
}

const SELECT_ROUND = `
  select state, version, invitation_token, code, expires_at
  from rounds left join follow_codes on target_id = rounds.id and target_type = 'round'
  where rounds.id = :roundId`;
export const SELECT_ROUND_FOR_UPDATE = `${SELECT_ROUND} for no key update of rounds`;

const selectRound = prepareQuery<RoundRow>('selectRound', SELECT_ROUND);
const selectRoundForUpdate = prepareQuery<RoundRow>('selectRoundForUpdate', SELECT_ROUND_FOR_UPDATE);

export function createRoundNotFoundError(): ApiError {
  return new ApiError('notFound', 'We couldn’t find that round.');
}

/** Throws `notFound` without a row, or `gone` for a deleted round. */
export function toStoredRound(row: RoundRow | undefined): StoredRound {
  if (!row) throw createRoundNotFoundError();
  if (row.state === null) throw new ApiError('gone', 'This round was deleted.');
  return {
    round: row.state,
    version: row.version,
    invitationToken: row.invitation_token,
    followCode: row.code === null ? null : { code: row.code, expiresAt: row.expires_at },
  };
}

/** Throws `notFound`, or `gone` for a deleted round. */
export async function getStoredRound(db: Knex, roundId: string): Promise<StoredRound> {
  const [row] = await selectRound(db, { roundId });
  return toStoredRound(row);
}

/** Like `getStoredRound`, and holds the row lock until `trx` ends. */
export async function lockRound(trx: Knex.Transaction, roundId: string): Promise<StoredRound> {
  const [row] = await selectRoundForUpdate(trx, { roundId });
  return toStoredRound(row);
}

/** Locks `roundId` whether or not its row exists, so that concurrent creates run one after the other. */
export async function lockRoundForCreation(trx: Knex.Transaction, roundId: string): Promise<void> {
  await acquireAdvisoryLock(trx, roundId);
  await selectRoundForUpdate(trx, { roundId });
}
