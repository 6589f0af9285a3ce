import { z } from 'zod';

const notificationIdSchema = z.string().regex(/^\d{1,15}$/, 'Expected the id of a notification.');

export const inboxQuerySchema = z.object({ cursor: notificationIdSchema.optional() });

/** Marks the notification `newestId` and all older ones as read. */
export const inboxReadSchema = z.object({ newestId: notificationIdSchema });

export interface NotificationContent {
  /** `{kind}:{subject}`, unique for each user. */
  key: string;
  title: string;
  body: string;
  /** The app path that the notification opens. */
  path: string;
}

export interface ScheduledNotification extends NotificationContent {
  /** Milliseconds since the Unix epoch. */
  dueAt: number;
}

export interface InboxItem extends NotificationContent {
  id: string;
  createdAt: string;
  isRead: boolean;
}

export interface InboxPage {
  /** Newest first. */
  items: InboxItem[];
  nextCursor: string | null;
}

export function getNotificationKind({ key }: Pick<NotificationContent, 'key'>): string {
  return key.replace(/:.*/, '');
}
