import { randomUUID } from 'node:crypto';
import { ApiError, type FriendRequestAnswer } from '@golf/core';
import type { Knex } from 'knex';
import { getUser } from '../accounts/users';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import { createNotification, withdrawNotifications } from '../notifications/create-notification';
import { markPathsRead } from '../notifications/inbox';
import type { Services } from '../services';
import { hasBlock } from './blocks';
import { createPersonNotFoundError } from './people';

const REQUESTS_PER_USER: RateLimit = {
  name: 'friendRequest',
  maxCount: 100,
  windowMinutes: 24 * 60,
  message: 'That’s 100 friend requests in a day. Try again tomorrow.',
};

interface FriendshipRow {
  id: string;
  requester_id: string;
  addressee_id: string;
  status: 'pending' | FriendRequestAnswer;
}

/** Serializes all changes between two accounts until `trx` ends, and returns their friendship if they have one. */
async function lockPair(trx: Knex.Transaction, userId: string, otherId: string): Promise<FriendshipRow | undefined> {
  if (userId === otherId) throw new ApiError('invalid', 'That’s your own account.');
  const pairIds = [userId, otherId].sort();
  await acquireAdvisoryLock(trx, pairIds.join());
  const foundIds = await trx('users').whereIn('id', pairIds).whereNotNull('username').forKeyShare().pluck('id');
  if (!foundIds.includes(userId)) throw new ApiError('forbidden', 'Finish your profile first.');
  if (!foundIds.includes(otherId)) throw createPersonNotFoundError();
  return trx<FriendshipRow>('friendships').whereIn('requester_id', pairIds).whereIn('addressee_id', pairIds).first();
}

async function acceptRequest(services: Services, trx: Knex.Transaction, request: FriendshipRow): Promise<void> {
  await trx('friendships').where('id', request.id).update({ status: 'accepted' });
  const addressee = await getUser(services, request.addressee_id, trx);
  await createNotification(services, trx, {
    userId: request.requester_id,
    key: `friendAccepted:${request.id}`,
    title: 'New friend',
    body: `${addressee.displayName} accepted your request.`,
    path: `/friend/${addressee.id}`,
    namedUserId: addressee.id,
  });
}

async function deleteFriendship(trx: Knex.Transaction, friendship: FriendshipRow | undefined): Promise<void> {
  if (!friendship) return;
  await trx('friendships').where('id', friendship.id).delete();
  await withdrawNotifications(trx, [{ userId: friendship.addressee_id, key: `friendRequest:${friendship.id}` }]);
}

/** Idempotent. A request to someone who has already asked accepts theirs. */
export async function sendFriendRequest(services: Services, userId: string, otherId: string): Promise<void> {
  await consumeRateLimit(services, REQUESTS_PER_USER, userId);
  await services.db.transaction(async (trx) => {
    const friendship = await lockPair(trx, userId, otherId);
    if (await hasBlock(trx, userId, [otherId])) throw new ApiError('forbidden', 'You can’t add this player.');
    if (friendship) {
      if (friendship.addressee_id === userId && friendship.status !== 'accepted')
        await acceptRequest(services, trx, friendship);
      return;
    }

    const request: FriendshipRow = { id: randomUUID(), requester_id: userId, addressee_id: otherId, status: 'pending' };
    await trx('friendships').insert({ ...request, created_at: services.clock.now() });
    const { displayName, username } = await getUser(services, userId, trx);
    await createNotification(services, trx, {
      userId: otherId,
      key: `friendRequest:${request.id}`,
      title: 'Friend request',
      body: `${displayName} (@${username}) wants to be friends.`,
      path: `/friend/${userId}`,
      namedUserId: userId,
    });
  });
}

export function answerFriendRequest(
  services: Services,
  userId: string,
  requesterId: string,
  status: FriendRequestAnswer,
): Promise<void> {
  return services.db.transaction(async (trx) => {
    const request = await lockPair(trx, userId, requesterId);
    if (request?.addressee_id !== userId) throw new ApiError('notFound', 'That request is no longer open.');
    if (request.status === 'accepted') return;
    await markPathsRead(trx, userId, [`/friend/${requesterId}`]);
    if (status === 'accepted') await acceptRequest(services, trx, request);
    else await trx('friendships').where('id', request.id).update({ status });
  });
}

/** Makes two accounts friends without a request. The caller has both users' consent and has checked for blocks. */
export async function createFriendship(
  trx: Knex.Transaction,
  userId: string,
  otherId: string,
  now: Date,
): Promise<void> {
  const friendship = await lockPair(trx, userId, otherId);
  if (friendship) await trx('friendships').where('id', friendship.id).update({ status: 'accepted' });
  else
    await trx('friendships').insert({
      requester_id: userId,
      addressee_id: otherId,
      status: 'accepted',
      created_at: now,
    });
}

/** Removes a friend, or cancels a request. */
export function removeFriendship(db: Knex, userId: string, otherId: string): Promise<void> {
  return db.transaction(async (trx) => deleteFriendship(trx, await lockPair(trx, userId, otherId)));
}

/** Also ends any friendship or request between the two accounts. */
export function blockUser(db: Knex, userId: string, otherId: string): Promise<void> {
  return db.transaction(async (trx) => {
    await deleteFriendship(trx, await lockPair(trx, userId, otherId));
    await trx('blocks').insert({ blocker_id: userId, blocked_id: otherId }).onConflict().ignore();
  });
}
