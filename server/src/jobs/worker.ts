import { Logger, run, type TaskList } from 'graphile-worker';
import pg from 'pg';
import type { Services } from '../services';

const CONCURRENCY = 4;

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

  const runner = await run({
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
      await pgPool.end();
    },
  };
}
