import type { ChannelMessage } from '@golf/core';
import type { Knex } from 'knex';
import { prepareQuery } from '../database/query';

export const NOTIFY_CHANNEL = 'realtime';
/** The SQL expression that sends `:notification`, the JSON of a `RealtimeNotification`. */
export const NOTIFY_EXPRESSION = `pg_notify('${NOTIFY_CHANNEL}', :notification)`;

const notifyListeners = prepareQuery('notifyListeners', `select ${NOTIFY_EXPRESSION}`);

export type RealtimeNotification =
  { type: 'message'; channel: string; message: ChannelMessage } | { type: 'reauthorize'; channel: string };

export function getUserChannel(userId: string): string {
  return `user:${userId}`;
}

async function sendNotification(db: Knex, notification: RealtimeNotification): Promise<void> {
  await notifyListeners(db, { notification: JSON.stringify(notification) });
}

/** Sends `message` to the channel's sockets on every process, once the transaction commits. */
export function publishMessage(db: Knex, channel: string, message: ChannelMessage): Promise<void> {
  return sendNotification(db, { type: 'message', channel, message });
}

/** Makes the channel's sockets repeat their authorization. A user's channel covers all of that user's sockets. */
export function reauthorizeSockets(db: Knex, channel: string): Promise<void> {
  return sendNotification(db, { type: 'reauthorize', channel });
}
