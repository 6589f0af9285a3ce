import { SOCKET_REFUSED_CODE, subscribeMessageSchema, type SubscribeMessage } from '@golf/core';
import { upgradeWebSocket } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { WebSocket } from 'ws';
import { getClientAddress } from '../http/client-address';
import type { AppEnv } from '../http/env';
import type { SocketHub } from './socket-hub';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
const MAX_SOCKETS_PER_ADDRESS = 2000;

function parseSubscribeMessage(data: unknown): SubscribeMessage | null {
  try {
    return subscribeMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Credentials arrive in the first message instead of the URL, which proxies write to their logs. */
export function createSocketHandler(hub: SocketHub): MiddlewareHandler<AppEnv> {
  const socketCountsByAddress = new Map<string, number>();
  const changeSocketCount = (address: string, change: number): number => {
    const socketCount = (socketCountsByAddress.get(address) ?? 0) + change;
    if (socketCount > 0) socketCountsByAddress.set(address, socketCount);
    else socketCountsByAddress.delete(address);
    return socketCount;
  };

  return upgradeWebSocket((context: Context<AppEnv>) => {
    const clientAddress = getClientAddress(context);
    let subscribeTimer: NodeJS.Timeout | undefined;
    return {
      onOpen: (_event, socket) => {
        if (changeSocketCount(clientAddress, 1) > MAX_SOCKETS_PER_ADDRESS)
          socket.close(SOCKET_REFUSED_CODE, 'rateLimited');
        subscribeTimer = setTimeout(() => socket.close(SOCKET_REFUSED_CODE, 'timeout'), SUBSCRIBE_TIMEOUT_MS);
      },
      onMessage: ({ data }, socket) => {
        clearTimeout(subscribeTimer);
        if (socket.readyState !== WebSocket.OPEN) return;
        const message = parseSubscribeMessage(data);
        if (message) hub.subscribe(socket, message, clientAddress);
        else socket.close(SOCKET_REFUSED_CODE, 'invalid');
      },
      onClose: (_event, socket) => {
        clearTimeout(subscribeTimer);
        changeSocketCount(clientAddress, -1);
        hub.unsubscribe(socket);
      },
    };
  });
}
