import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/connection';
import type { Services } from '../services';
import { NOTIFY_CHANNEL, type RealtimeNotification } from './publish';
import type { SocketHub } from './socket-hub';

const CHECK_INTERVAL_MS = 1000;

/** Holds the process's LISTEN connection, and replaces it when it fails. */
export class NotificationListener {
  private client: pg.Client | null = null;
  private checkTimer: NodeJS.Timeout | undefined;
  private activeCheck: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly hub: SocketHub,
  ) {}

  async start(): Promise<void> {
    await this.openConnection();
    this.scheduleCheck();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.checkTimer);
    await this.activeCheck;
    await this.client?.end();
  }

  private async openConnection(): Promise<void> {
    this.client = new pg.Client({
      connectionString: this.services.settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client.on('error', (error) => this.services.logger.warn({ err: error }, 'LISTEN connection failed'));
    this.client.on('notification', ({ payload }) => {
      if (payload) this.hub.handleNotification(JSON.parse(payload) as RealtimeNotification);
    });
    await this.client.connect();
    await this.client.query(`listen ${NOTIFY_CHANNEL}`);
  }

  private scheduleCheck(): void {
    if (this.isStopped) return;
    this.checkTimer = setTimeout(() => {
      this.activeCheck = this.checkConnection();
    }, CHECK_INTERVAL_MS);
  }

  /** The probe query also detects a connection that was dropped without a TCP reset. */
  private async checkConnection(): Promise<void> {
    try {
      if (this.client) {
        await this.client.query('select 1');
      } else {
        await this.openConnection();
        // PostgreSQL keeps no notifications for an absent listener.
        this.hub.resynchronizeAll();
      }
    } catch {
      void this.client?.end();
      this.client = null;
    }
    this.scheduleCheck();
  }
}
