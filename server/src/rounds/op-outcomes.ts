import type { OpOutcome } from '@golf/core';
import type { Knex } from 'knex';
import { prepareQuery } from '../database/query';

interface OutcomeRow {
  id: string;
  status: OpOutcome['status'];
  reason: string;
}

// A statement does not see its own inserts, so the select returns only the rows of earlier batches.
const insertOps = prepareQuery<OutcomeRow>(
  'insertOps',
  `with new_ops as (
     insert into round_ops (round_id, id, status)
     select :roundId, unnest(cast(:opIds as uuid[])), 'applied'
     on conflict do nothing
   )
   select id, status, reason from round_ops where round_id = :roundId and id = any(:opIds)`,
);

/**
 * Records the new ones of `opIds` as applied, and returns the stored outcomes of the others by op id. `trx` must hold
 * the round's lock, and must pass the new ops' outcomes to `correctOutcomes` before it commits.
 */
export async function recordOps(
  trx: Knex.Transaction,
  roundId: string,
  opIds: string[],
): Promise<Map<string, OpOutcome>> {
  const rows = await insertOps(trx, { roundId, opIds });
  return new Map(
    rows.map(({ id, status, reason }) => [
      id,
      status === 'refused' ? { opId: id, status, reason } : { opId: id, status },
    ]),
  );
}

/** Stores those of `outcomes` that are not `applied`. */
export async function correctOutcomes(
  trx: Knex.Transaction,
  roundId: string,
  outcomes: readonly OpOutcome[],
): Promise<void> {
  const rows = outcomes
    .filter(({ status }) => status !== 'applied')
    .map(({ opId, ...outcome }) => ({ round_id: roundId, id: opId, ...outcome }));
  if (rows.length > 0) await trx('round_ops').insert(rows).onConflict(['round_id', 'id']).merge();
}
