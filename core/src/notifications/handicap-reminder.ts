import type { User } from '../accounts';
import { createRange } from '../collections';
import { DAY_MS } from '../dates';
import { formatHandicapIndex } from '../handicaps/handicap-index';
import type { ScheduledNotification } from './notification';

export const HANDICAP_REMINDER_KIND = 'handicapReminder';
export const HANDICAP_REMINDER_PATH = '/profile';

const UPCOMING_REMINDER_COUNT = 12;

type ReminderSettings = Pick<User, 'handicapIndex' | 'handicapUpdatedAt' | 'reminderDays'>;

function countElapsedPeriods({ handicapUpdatedAt, reminderDays }: ReminderSettings, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(handicapUpdatedAt)) / (reminderDays * DAY_MS)));
}

function createReminder(settings: ReminderSettings, periodCount: number): ScheduledNotification {
  const dayCount = periodCount * settings.reminderDays;
  const dueAt = Date.parse(settings.handicapUpdatedAt) + dayCount * DAY_MS;
  return {
    key: `${HANDICAP_REMINDER_KIND}:${dueAt}`,
    title: `Still playing off ${formatHandicapIndex(settings.handicapIndex)}?`,
    body: `Your index is ${dayCount} days old. Confirm or update it to keep the strokes fair.`,
    path: HANDICAP_REMINDER_PATH,
    dueAt,
  };
}

/** Returns the latest reminder that is due at `now`, or null while the index is current or reminders are off. */
export function findDueReminder(settings: ReminderSettings, now: number): ScheduledNotification | null {
  if (settings.reminderDays === 0) return null;
  const periodCount = countElapsedPeriods(settings, now);
  return periodCount > 0 ? createReminder(settings, periodCount) : null;
}

/** Lists the reminders that fall due after `now` unless the index is confirmed, one for each period. */
export function listUpcomingReminders(settings: ReminderSettings, now: number): ScheduledNotification[] {
  if (settings.reminderDays === 0) return [];
  const periodCount = countElapsedPeriods(settings, now);
  return createRange(1, UPCOMING_REMINDER_COUNT).map((offset) => createReminder(settings, periodCount + offset));
}
