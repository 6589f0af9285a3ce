import type { Knex } from 'knex';
import { addJob } from '../jobs/add-job';

export const REFRESH_STANDINGS_JOB = 'refreshStandings';

/** The job has no key, because a key would make all of an event's writers lock one job row. */
export function queueStandingsRefresh(trx: Knex, eventId: string): Promise<void> {
  return addJob(trx, REFRESH_STANDINGS_JOB, { eventId }, { maxAttempts: 3 });
}
