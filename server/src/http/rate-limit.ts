import { createHash } from 'node:crypto';
import { ApiError } from '@golf/core';
import { addMinutes } from 'date-fns/addMinutes';
import { queryRows } from '../database/query';
import type { Services } from '../services';

/** A fixed-window limit, counted in PostgreSQL so that all processes share it. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
  /** Shown to the user when the limit is exceeded. */
  message: string;
}

function createKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${createHash('sha256').update(subject).digest('base64url')}`;
}

/** Counts one hit for `subject`, and throws when the hit exceeds `limit`. */
export async function consumeRateLimit({ db, clock }: Services, limit: RateLimit, subject: string): Promise<void> {
  const now = clock.now();
  const [row] = await queryRows<{ hitCount: number }>(
    db,
    `insert into rate_limits as stored (key, hit_count, expires_at) values (:key, 1, :expiresAt)
     on conflict (key) do update set
       hit_count = case when stored.expires_at <= :now then 1 else stored.hit_count + 1 end,
       expires_at = case when stored.expires_at <= :now then excluded.expires_at else stored.expires_at end
     returning hit_count as "hitCount"`,
    { key: createKey(limit, subject), now, expiresAt: addMinutes(now, limit.windowMinutes) },
  );
  if (row && row.hitCount > limit.maxCount) throw new ApiError('rateLimited', limit.message);
}

/** Throws when `subject` has used up `limit`, without counting a hit. */
export async function checkRateLimit({ db, clock }: Services, limit: RateLimit, subject: string): Promise<void> {
  const exhaustedRow = await db('rate_limits')
    .where('key', createKey(limit, subject))
    .where('expires_at', '>', clock.now())
    .where('hit_count', '>=', limit.maxCount)
    .first('key');
  if (exhaustedRow) throw new ApiError('rateLimited', limit.message);
}

/** Takes back one hit, for limits that count only failures. */
export async function refundRateLimit({ db }: Services, limit: RateLimit, subject: string): Promise<void> {
  await db('rate_limits').where('key', createKey(limit, subject)).decrement('hit_count');
}
