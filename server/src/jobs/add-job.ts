import type { Knex } from 'knex';
import { prepareQuery } from '../database/query';

export interface JobOptions {
  /** Replaces a waiting job of the same name and key. */
  key?: string;
  runAt?: Date;
  maxAttempts?: number;
}

const insertJob = prepareQuery(
  'insertJob',
  `select from graphile_worker.add_job(
     :name, cast(:payload as json), job_key => :key, run_at => :runAt, max_attempts => :maxAttempts)`,
);

/** Queues a job. Passing a transaction makes the job commit or roll back with it. */
export async function addJob(
  db: Knex,
  name: string,
  payload: object,
  { key, runAt, maxAttempts }: JobOptions = {},
): Promise<void> {
  await insertJob(db, {
    name,
    payload: JSON.stringify(payload),
    // graphile-worker's keys are global across job names.
    key: key === undefined ? null : `${name}:${key}`,
    runAt: runAt ?? null,
    maxAttempts: maxAttempts ?? null,
  });
}
