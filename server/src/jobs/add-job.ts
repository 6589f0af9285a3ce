import type { Knex } from 'knex';

export interface JobOptions {
  /** Replaces a waiting job of the same name and key. */
  key?: string;
  runAt?: Date;
  maxAttempts?: number;
}

/** Queues a job. Passing a transaction makes the job commit or roll back with it. */
export async function addJob(
  db: Knex,
  name: string,
  payload: object,
  { key, runAt, maxAttempts }: JobOptions = {},
): Promise<void> {
  await db.raw('select graphile_worker.add_job(?, ?::json, job_key => ?, run_at => ?, max_attempts => ?)', [
    name,
    JSON.stringify(payload),
    // graphile-worker's keys are global across job names.
    key === undefined ? null : `${name}:${key}`,
    runAt ?? null,
    maxAttempts ?? null,
  ]);
}
