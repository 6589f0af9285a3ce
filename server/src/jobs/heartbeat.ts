import type { Knex } from 'knex';
import type { Services } from '../services';

const HEARTBEAT_INTERVAL_MS = 1500;
const HEARTBEAT_LIFETIME = '5 seconds';

async function sendHeartbeat(db: Knex, poolId: string): Promise<void> {
  await db.raw(
    `with heartbeat as (
       insert into worker_heartbeats values (:poolId, now() + cast(:lifetime as interval))
       on conflict (pool_id) do update set expires_at = excluded.expires_at
     )
     select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_by <> :poolId and locked_at < now() - cast(:lifetime as interval)
       and locked_by not in (select pool_id from worker_heartbeats where expires_at > now())
     having count(*) > 0`,
    { poolId, lifetime: HEARTBEAT_LIFETIME },
  );
}

/**
 * Marks this worker pool as alive, and releases the jobs of pools that are not. Without this,
 * graphile-worker keeps a killed process's jobs locked for four hours. Returns the stop function.
 */
export function startHeartbeat({ db, logger }: Services, poolId: string): () => Promise<void> {
  let activeHeartbeat: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    activeHeartbeat ??= sendHeartbeat(db, poolId)
      .catch((error: unknown) => logger.warn({ err: error }, 'Worker heartbeat failed'))
      .finally(() => (activeHeartbeat = null));
  }, HEARTBEAT_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await activeHeartbeat;
  };
}
