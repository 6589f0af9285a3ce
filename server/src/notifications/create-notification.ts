import type { Knex } from 'knex';
import type { Services } from '../services';

export interface NewNotification {
  userId: string;
  /** A user receives at most one notification for each key, such as `joinRequest:{id}`. */
  key: string;
  title: string;
  body: string;
  /** The app path that the notification opens, such as `/event/{id}`. */
  path: string;
}

/** Stores a notification and queues its delivery, in the caller's transaction. */
export async function createNotification(
  _services: Services,
  _trx: Knex,
  _notification: NewNotification,
): Promise<void> {}
