import { SOCKET_REFUSED_CODE, subscribeMessageSchema, type SubscribeMessage } from '@golf/core';
import { upgradeWebSocket } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { getClientAddress } from '../http/client-address';
import type { AppEnv } from '../http/env';
import type { SocketHub } from './socket-hub';

const SUBSCRIBE_TIMEOUT_MS = 10_000;

function parseSubscribeMessage(data: unknown): SubscribeMessage | null {
  try {
    return subscribeMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Credentials arrive in the first message instead of the URL, which proxies write to their logs. */
export function createSocketHandler(hub: SocketHub): MiddlewareHandler<AppEnv> {
  return upgradeWebSocket((context: Context<AppEnv>) => {
    const clientAddress = getClientAddress(context);
    let subscribeTimer: NodeJS.Timeout | undefined;
    return {
      onOpen: (_event, socket) => {
        subscribeTimer = setTimeout(() => socket.close(SOCKET_REFUSED_CODE, 'timeout'), SUBSCRIBE_TIMEOUT_MS);
      },
      onMessage: ({ data }, socket) => {
        clearTimeout(subscribeTimer);
        const message = parseSubscribeMessage(data);
        if (message) hub.subscribe(socket, message, clientAddress);
        else socket.close(SOCKET_REFUSED_CODE, 'invalid');
      },
      onClose: (_event, socket) => {
        clearTimeout(subscribeTimer);
        hub.unsubscribe(socket);
      },
    };
  });
}
