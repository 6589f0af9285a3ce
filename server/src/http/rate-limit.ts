import { createHash } from 'node:crypto';
import { ApiError } from '@golf/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Knex } from 'knex';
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

/** Adds the value of the SQL expression `hitCount` to the window of `:key`, or starts a new window with it. */
function createCountingSql(hitCount: string): string {
  return `insert into rate_limits as stored (key, hit_count, expires_at) values (:key, ${hitCount}, :expiresAt)
    on conflict (key) do update set
      hit_count = excluded.hit_count + case when stored.expires_at <= :now then 0 else stored.hit_count end,
      expires_at = case when stored.expires_at <= :now then excluded.expires_at else stored.expires_at end
    returning hit_count as "hitCount"`;
}

const COUNT_HITS = createCountingSql(':hitCount');

/** A row under `:valueKey` marks a value as counted. None is added past the limit, so that the rows are bounded. */
const COUNT_DISTINCT_HIT = `
  with new_values as (
    insert into rate_limits as stored (key, hit_count, expires_at)
    select :valueKey, 1, :expiresAt
    where not exists (select from rate_limits where key = :key and expires_at > :now and hit_count > :maxCount)
    on conflict (key) do update set expires_at = excluded.expires_at where stored.expires_at <= :now
    returning key
  ) ${createCountingSql('(select count(*) from new_values)')}`;

async function countHits(
  { db, clock }: Services,
  { maxCount, windowMinutes, message }: RateLimit,
  sql: string,
  bindings: Knex.ValueDict,
): Promise<void> {
  const now = clock.now();
  const expiresAt = addMinutes(now, windowMinutes);
  const [row] = await queryRows<{ hitCount: number }>(db, sql, { ...bindings, now, expiresAt, maxCount });
  if (row && row.hitCount > maxCount) throw new ApiError('rateLimited', message);
}

/** Counts `hitCount` hits for `subject`, and throws when they exceed `limit`. */
export function consumeRateLimit(services: Services, limit: RateLimit, subject: string, hitCount = 1): Promise<void> {
  return countHits(services, limit, COUNT_HITS, { key: createKey(limit, subject), hitCount });
}

/** Like `consumeRateLimit`, but a repeated `value` counts only once in a window. */
export function consumeDistinctRateLimit(
  services: Services,
  limit: RateLimit,
  subject: string,
  value: string,
): Promise<void> {
  const keys = { key: createKey(limit, subject), valueKey: createKey(limit, JSON.stringify([subject, value])) };
  return countHits(services, limit, COUNT_DISTINCT_HIT, keys);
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
