import type { OpOutcome } from '@golf/core';
import type { Knex } from 'knex';

interface OutcomeRow {
  id: string;
  status: OpOutcome['status'];
  reason: string;
}

/** Returns the stored outcomes, by op id, of those `opIds` that were already processed. */
export async function findOutcomes(
  trx: Knex.Transaction,
  roundId: string,
  opIds: string[],
): Promise<Map<string, OpOutcome>> {
  const rows = await trx('round_ops')
    .where('round_id', roundId)
    .whereIn('id', opIds)
    .select<OutcomeRow[]>('id', 'status', 'reason');
  return new Map(
    rows.map(({ id, status, reason }) => [
      id,
      status === 'refused' ? { opId: id, status, reason } : { opId: id, status },
    ]),
  );
}

export async function saveOutcomes(
  trx: Knex.Transaction,
  roundId: string,
  outcomes: readonly OpOutcome[],
): Promise<void> {
  if (outcomes.length === 0) return;
  await trx('round_ops').insert(outcomes.map(({ opId, ...outcome }) => ({ round_id: roundId, id: opId, ...outcome })));
}
