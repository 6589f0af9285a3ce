import {
  SOCKET_HEARTBEAT_INTERVAL_MS,
  SOCKET_REFUSED_CODE,
  type ChannelMessage,
  type SocketMessage,
  type SubscribeMessage,
} from '@golf/core';
import { getRetryDelay } from './request-loop';

export const POLL_INTERVAL_MS = 15_000;
const CONNECT_TIMEOUT_MS = 8000;
const IDLE_TIMEOUT_MS = SOCKET_HEARTBEAT_INTERVAL_MS * 2 + 5000;

export interface ChannelListener {
  onMessage(message: ChannelMessage): void;
  /** Called on subscribing, on losing the socket, and every 15 s while it is down. */
  onSyncNeeded(): void;
}

/** A socket subscription that reconnects by itself and falls back to polling. */
export class Channel {
  private socket: WebSocket | null = null;
  /** The idle timeout while a socket exists, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly pollTimer = setInterval(() => this.pollIfDown(), POLL_INTERVAL_MS);
  private isSubscribed = false;
  private failureCount = 0;

  constructor(
    private readonly serverUrl: string,
    private readonly subscription: SubscribeMessage,
    private readonly listener: ChannelListener,
  ) {
    this.reconnect();
  }

  reconnect(): void {
    this.dropSocket();
    const socket = new WebSocket(`${this.serverUrl.replace(/^http/, 'ws')}/api/socket`);
    socket.onopen = () => socket.send(JSON.stringify(this.subscription));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(String(data)) as SocketMessage);
    socket.onclose = ({ code }) => this.handleClose(code === SOCKET_REFUSED_CODE);
    // An error is always followed by a close event.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.setTimer(() => this.handleClose(false), CONNECT_TIMEOUT_MS);
  }

  close(): void {
    clearInterval(this.pollTimer);
    this.dropSocket();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private pollIfDown(): void {
    if (!this.isSubscribed) this.listener.onSyncNeeded();
  }

  private handleMessage(message: SocketMessage): void {
    this.isSubscribed = true;
    this.failureCount = 0;
    this.setTimer(() => this.handleClose(false), IDLE_TIMEOUT_MS);
    if (message.type === 'sync') this.listener.onSyncNeeded();
    else if (message.type !== 'heartbeat') this.listener.onMessage(message);
  }

  private handleClose(isRefused: boolean): void {
    const wasSubscribed = this.isSubscribed;
    this.dropSocket();
    this.failureCount++;
    this.setTimer(() => this.reconnect(), isRefused ? POLL_INTERVAL_MS : getRetryDelay(this.failureCount));
    if (wasSubscribed || isRefused) this.listener.onSyncNeeded();
  }

  private dropSocket(): void {
    clearTimeout(this.timer);
    this.isSubscribed = false;
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
