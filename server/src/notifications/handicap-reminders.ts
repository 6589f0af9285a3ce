import { findDueReminder } from '@golf/core';
import { queryRows } from '../database/query';
import type { Services } from '../services';
import { createNotifications } from './create-notification';

interface RemindedUserRow {
  userId: string;
  handicapIndex: number;
  updatedAt: Date;
  reminderDays: number;
}

/** Reminds each user for whom a new period has begun since their last confirmation and their last reminder. */
export function sendHandicapReminders(services: Services): Promise<void> {
  const now = services.clock.now();
  return services.db.transaction(async (trx) => {
    const users = await queryRows<RemindedUserRow>(
      trx,
      `update users set handicap_reminded_at = :now
       where username is not null
         and date_bin(make_interval(days => nullif(reminder_days, 0)), :now, handicap_updated_at)
           > greatest(handicap_updated_at, handicap_reminded_at)
       returning id as "userId", handicap_index as "handicapIndex", handicap_updated_at as "updatedAt",
         reminder_days as "reminderDays"`,
      { now },
    );
    const reminders = users.flatMap(({ userId, updatedAt, ...settings }) => {
      const reminder = findDueReminder({ ...settings, handicapUpdatedAt: updatedAt.toISOString() }, now.getTime());
      return reminder ? [{ ...reminder, userId }] : [];
    });
    await createNotifications(services, trx, reminders);
  });
}
