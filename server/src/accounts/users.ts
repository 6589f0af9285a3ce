import { randomUUID } from 'node:crypto';
import { ApiError, normalizeSearchText, type Profile, type User } from '@golf/core';
import type { Knex } from 'knex';
import { isUniqueViolation } from '../database/connection';
import type { Services } from '../services';

interface UserRow {
  id: string;
  username: string | null;
  display_name: string;
  handicap_index: number;
  handicap_updated_at: Date;
  reminder_days: number;
  pro_expires_at: Date | null;
}

export async function createUser(db: Knex, now: Date): Promise<string> {
  const id = randomUUID();
  await db('users').insert({ id, handicap_updated_at: now, created_at: now });
  return id;
}

/** Pass `trx` inside a transaction: a second pooled connection there can deadlock the pool. */
export async function getUser({ db, clock }: Services, userId: string, trx: Knex = db): Promise<User> {
  const row = await trx<UserRow>('users').where('id', userId).first();
  if (!row) throw new ApiError('notFound', 'That account no longer exists.');
  return {
    id: row.id,
    username: row.username,
    displayName: row.display_name,
    handicapIndex: row.handicap_index,
    handicapUpdatedAt: row.handicap_updated_at.toISOString(),
    reminderDays: row.reminder_days,
    isPro: row.pro_expires_at !== null && row.pro_expires_at > clock.now(),
    proExpiresAt: row.pro_expires_at?.toISOString() ?? null,
  };
}

/** Like `getUser`, and throws `forbidden` until the first-run profile is saved. */
export async function requireProfile(services: Services, userId: string, trx: Knex): Promise<User> {
  const user = await getUser(services, userId, trx);
  if (user.username === null) throw new ApiError('forbidden', 'Finish your profile first.');
  return user;
}

/** Saving also confirms the handicap index, whether or not it changed. */
export async function saveProfile({ db, clock }: Services, userId: string, profile: Profile): Promise<void> {
  try {
    await db('users')
      .where('id', userId)
      .update({
        username: profile.username,
        display_name: profile.displayName,
        search_text: normalizeSearchText(`${profile.displayName} ${profile.username}`),
        handicap_index: profile.handicapIndex,
        handicap_updated_at: clock.now(),
      });
  } catch (error) {
    if (isUniqueViolation(error)) throw new ApiError('conflict', 'That username is taken. Try another.', 'username');
    throw error;
  }
}

/** Saving an unchanged `handicapIndex` confirms it, which restarts the reminder period. */
export async function saveHandicapIndex({ db, clock }: Services, userId: string, handicapIndex: number): Promise<void> {
  await db('users').where('id', userId).update({ handicap_index: handicapIndex, handicap_updated_at: clock.now() });
}

export async function saveReminderDays(db: Knex, userId: string, reminderDays: number): Promise<void> {
  await db('users').where('id', userId).update({ reminder_days: reminderDays });
}
