import { EventEmitter } from 'node:events';
import { Logger, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import pg from 'pg';
import type { Services } from '../services';
import { startHeartbeat } from './heartbeat';

const CONCURRENCY = 4;
const POLL_INTERVAL_MS = 1000;

export interface Worker {
  stop(): Promise<void>;
}

export async function startWorker(services: Services): Promise<Worker> {
  const { features, logger, settings } = services;
  const taskList: TaskList = {};
  for (const [name, handleJob] of features.flatMap((feature) => Object.entries(feature.jobs ?? {}))) {
    taskList[name] = (payload) => handleJob(services, payload);
  }

  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Worker connection failed');
  const pgPool = new pg.Pool({ connectionString: settings.DATABASE_URL, max: CONCURRENCY });
  pgPool.on('error', logConnectionError);
  pgPool.on('connect', (client) => client.on('error', logConnectionError));

  let stopHeartbeat: (() => Promise<void>) | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => (stopHeartbeat = startHeartbeat(services, workerPool.id)));

  const runner = await run({
    events,
    pollInterval: POLL_INTERVAL_MS,
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList,
    crontab: features.flatMap((feature) => feature.crontab ?? []).join('\n'),
    logger: new Logger(() => (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message))),
  });
  return {
    async stop() {
      await runner.stop();
      await stopHeartbeat?.();
      await pgPool.end();
    },
  };
}
