import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${getValue}`);
    await sleep(20);
  }
}

/** Waits until no job is running or due. */
export function waitForJobs(server) {
  return waitUntil(async () => !(await server.db('graphile_worker.jobs').whereRaw('run_at <= now()').first('id')));
}
