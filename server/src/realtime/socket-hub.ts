import {
  ApiError,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  SOCKET_REFUSED_CODE,
  type SocketMessage,
  type SubscribeMessage,
} from '@golf/core';
import type { ChannelAuthorizer, ChannelGrant } from '../feature';
import type { Services } from '../services';
import { getUserChannel, type RealtimeNotification } from './publish';

/** The longest time for which a grant is trusted without repeating its authorization. */
const GRANT_LIFETIME_MS = 10 * 60_000;
const MAX_SOCKETS_PER_USER = 50;
const TRY_AGAIN_CODE = 1013;

const SYNC_FRAME = JSON.stringify({ type: 'sync' } satisfies SocketMessage);
const HEARTBEAT_FRAME = JSON.stringify({ type: 'heartbeat' } satisfies SocketMessage);

export interface Socket {
  send(frame: string): void;
  close(code: number, reason: string): void;
}

interface Subscription {
  socket: Socket;
  requestGrant(): Promise<ChannelGrant>;
  channels: string[];
  /** Epoch milliseconds; 0 while an authorization is in progress. */
  grantExpiresAt: number;
  /** Identifies the newest authorization, so that the result of an older one is discarded. */
  authorizationCount: number;
  /** Sent once the authorization in progress succeeds. */
  heldFrames: string[];
}

/** Routes notifications to this process's sockets, and closes sockets whose access has ended. */
export class SocketHub {
  private readonly subscriptionsBySocket = new Map<Socket, Subscription>();
  private readonly subscriptionsByChannel = new Map<string, Set<Subscription>>();
  private readonly authorizersByKind: Map<string, ChannelAuthorizer>;
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeats(), SOCKET_HEARTBEAT_INTERVAL_MS);

  constructor(private readonly services: Services) {
    this.authorizersByKind = new Map(services.features.flatMap((feature) => Object.entries(feature.channels ?? {})));
  }

  subscribe(socket: Socket, { channel, token }: SubscribeMessage, clientAddress: string): void {
    const [kind = '', key = ''] = channel.split(':');
    const authorizeChannel = this.authorizersByKind.get(kind);
    if (!authorizeChannel || this.subscriptionsBySocket.has(socket)) {
      socket.close(SOCKET_REFUSED_CODE, 'invalid');
      return;
    }
    const subscription: Subscription = {
      socket,
      requestGrant: () => authorizeChannel(this.services, { key, token, clientAddress }),
      channels: [],
      grantExpiresAt: 0,
      authorizationCount: 0,
      heldFrames: [SYNC_FRAME],
    };
    this.subscriptionsBySocket.set(socket, subscription);
    void this.authorizeSubscription(subscription);
  }

  unsubscribe(socket: Socket): void {
    const subscription = this.subscriptionsBySocket.get(socket);
    if (subscription) this.setChannels(subscription, []);
    this.subscriptionsBySocket.delete(socket);
  }

  handleNotification(notification: RealtimeNotification): void {
    const subscriptions = this.subscriptionsByChannel.get(notification.channel);
    if (!subscriptions) return;
    if (notification.type === 'reauthorize') {
      for (const subscription of subscriptions) void this.authorizeSubscription(subscription);
      return;
    }
    const frame = JSON.stringify(notification.message);
    for (const subscription of subscriptions) {
      if (!this.sendIfAuthorized(subscription, frame)) subscription.heldFrames.push(frame);
    }
  }

  /** Prompts every socket to sync now, and to repeat its authorization before its next message. */
  resynchronizeAll(): void {
    const now = this.services.clock.now().getTime();
    for (const subscription of this.subscriptionsBySocket.values()) {
      subscription.grantExpiresAt = Math.min(subscription.grantExpiresAt, now);
      if (subscription.channels.length > 0) subscription.socket.send(SYNC_FRAME);
    }
  }

  stop(): void {
    clearInterval(this.heartbeatTimer);
  }

  private sendHeartbeats(): void {
    for (const subscription of this.subscriptionsBySocket.values())
      this.sendIfAuthorized(subscription, HEARTBEAT_FRAME);
  }

  private sendIfAuthorized(subscription: Subscription, frame: string): boolean {
    if (subscription.grantExpiresAt > this.services.clock.now().getTime()) {
      subscription.socket.send(frame);
      return true;
    }
    if (subscription.grantExpiresAt !== 0) void this.authorizeSubscription(subscription);
    return false;
  }

  private async authorizeSubscription(subscription: Subscription): Promise<void> {
    const { socket } = subscription;
    const authorizationCount = ++subscription.authorizationCount;
    subscription.grantExpiresAt = 0;
    try {
      const { channel, userId, expiresAt } = await subscription.requestGrant();
      if (authorizationCount !== subscription.authorizationCount || !this.subscriptionsBySocket.has(socket)) return;
      this.setChannels(subscription, userId ? [channel, getUserChannel(userId)] : [channel]);
      if (userId && (this.subscriptionsByChannel.get(getUserChannel(userId))?.size ?? 0) > MAX_SOCKETS_PER_USER) {
        throw new ApiError('rateLimited', `An account can hold at most ${MAX_SOCKETS_PER_USER} sockets.`);
      }
      subscription.grantExpiresAt = Math.min(
        expiresAt?.getTime() ?? Infinity,
        this.services.clock.now().getTime() + GRANT_LIFETIME_MS,
      );
      for (const frame of subscription.heldFrames.splice(0)) socket.send(frame);
    } catch (error) {
      this.unsubscribe(socket);
      if (error instanceof ApiError) {
        socket.close(SOCKET_REFUSED_CODE, error.code);
      } else {
        this.services.logger.warn({ err: error }, 'Socket authorization failed');
        socket.close(TRY_AGAIN_CODE, 'unavailable');
      }
    }
  }

  private setChannels(subscription: Subscription, channels: string[]): void {
    for (const channel of subscription.channels) {
      const subscriptions = this.subscriptionsByChannel.get(channel);
      subscriptions?.delete(subscription);
      if (subscriptions?.size === 0) this.subscriptionsByChannel.delete(channel);
    }
    subscription.channels = channels;
    for (const channel of channels) {
      const subscriptions = this.subscriptionsByChannel.get(channel) ?? new Set<Subscription>();
      this.subscriptionsByChannel.set(channel, subscriptions.add(subscription));
    }
  }
}
