import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { createSessionTokens } from './accounts/session-tokens';
import { seedStarterCourses } from './courses/queries';
import { createDatabaseClient } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { FEATURES } from './features';
import { createApp } from './http/create-app';
import { startWorker } from './jobs/worker';
import { NotificationListener } from './realtime/listener';
import { SocketHub } from './realtime/socket-hub';
import type { ExternalServices, Services } from './services';

const MAX_SOCKET_MESSAGE_BYTES = 2048;
/** Longer than the 60 s for which proxies keep an idle connection, so that they never reuse one as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_GRACE_MS = 5000;

interface RunningServer {
  port: number;
  services: Services;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server, socketServer: WebSocketServer): Promise<void> {
  const closed = new Promise((resolve) => httpServer.close(resolve));
  for (const socket of socketServer.clients) socket.terminate();
  const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closed;
  clearTimeout(graceTimer);
}

/** Migrates the database, then starts the worker, the sockets and the API. */
export async function startServer(
  externalServices: ExternalServices,
  browserAppDirectory?: string,
): Promise<RunningServer> {
  const { settings, logger } = externalServices;
  const db = createDatabaseClient(settings.DATABASE_URL, logger);
  const sessionTokens = await createSessionTokens(settings.SESSION_SECRET);
  const services: Services = { ...externalServices, db, sessionTokens, features: FEATURES };
  await migrateDatabase(db);
  await seedStarterCourses(db);

  const worker = await startWorker(services);
  const hub = new SocketHub(services);
  const listener = new NotificationListener(services, hub);
  await listener.start();

  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTES });
  const app = createApp(services, hub, browserAppDirectory);
  const httpServer = serve({
    fetch: app.fetch,
    port: settings.PORT,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    websocket: { server: socketServer },
  }) as Server;
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    services,
    async stop() {
      await closeHttpServer(httpServer, socketServer);
      hub.stop();
      await Promise.all([listener.stop(), worker.stop()]);
      await services.apnsClient?.close();
      await db.destroy();
    },
  };
}
