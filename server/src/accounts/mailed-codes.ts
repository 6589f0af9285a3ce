import { createHmac, randomInt } from 'node:crypto';
import { ApiError } from '@golf/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { Services } from '../services';

export const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS = 5;

function hashCode({ settings }: Services, email: string, code: string): string {
  return createHmac('sha256', settings.SESSION_SECRET).update(`${email}:${code}`).digest('base64url');
}

/** Creates a six-digit code for `email`, replacing any earlier one. */
export async function issueCode(services: Services, email: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await services
    .db('mailed_codes')
    .insert({
      email,
      code_hash: hashCode(services, email, code),
      attempt_count: 0,
      expires_at: addMinutes(services.clock.now(), CODE_LIFETIME_MINUTES),
    })
    .onConflict('email')
    .merge();
  return code;
}

/** Counts the attempt before comparing, so that concurrent guesses cannot exceed `MAX_ATTEMPTS`. */
export async function consumeCode(services: Services, email: string, code: string): Promise<void> {
  const { db, clock } = services;
  const updatedCount = await db('mailed_codes')
    .where({ email })
    .where('expires_at', '>', clock.now())
    .where('attempt_count', '<', MAX_ATTEMPTS)
    .increment('attempt_count');
  if (updatedCount === 0) throw new ApiError('invalid', 'That code no longer works. Send a new one.', 'code');

  const deletedCount = await db('mailed_codes')
    .where({ email, code_hash: hashCode(services, email, code) })
    .delete();
  if (deletedCount === 0)
    throw new ApiError('invalid', 'That isn’t the code we sent. Check the newest e-mail.', 'code');
}
