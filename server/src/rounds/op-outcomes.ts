import type { OpOutcome, SyncRequest } from '@golf/core';
import type { Knex } from 'knex';
import { prepareQuery } from '../database/query';
import {
  lockRoundForCreation,
  SELECT_ROUND_FOR_UPDATE,
  toStoredRound,
  type RoundRow,
  type StoredRound,
} from './storage';

interface OutcomeRow {
  id: string;
  status: OpOutcome['status'];
  reason: string;
}

interface OpenedBatch {
  /** Null when the round does not exist yet. */
  storedRound: StoredRound | null;
  /** The outcomes, by op id, of the ops that an earlier batch processed. */
  knownOutcomes: Map<string, OpOutcome>;
}

// The primary key decides which ops are new. A select here would miss those committed while it waited for the lock.
const lockRoundAndInsertOps = prepareQuery<RoundRow & { new_op_ids: string[] }>(
  'lockRoundAndInsertOps',
  `with locked_round as (${SELECT_ROUND_FOR_UPDATE}), new_ops as (
     insert into round_ops (round_id, id, status)
     select :roundId, unnest(cast(:opIds as uuid[])), 'applied'
     where :hasCreateOp or exists (select from locked_round)
     on conflict do nothing
     returning id
   )
   select *, array(select id from new_ops) as new_op_ids from locked_round`,
);

async function findOutcomes(trx: Knex.Transaction, roundId: string, opIds: string[]): Promise<Map<string, OpOutcome>> {
  if (opIds.length === 0) return new Map();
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

/**
 * Locks the round and records the new ones of `ops` as applied, in one statement for an ordinary score. The caller
 * must pass their real outcomes to `correctOutcomes` before `trx` commits.
 */
export async function openBatch(trx: Knex.Transaction, roundId: string, ops: SyncRequest['ops']): Promise<OpenedBatch> {
  const opIds = ops.map((op) => op.id);
  const hasCreateOp = ops.some((op) => op.type === 'create');
  if (hasCreateOp) await lockRoundForCreation(trx, roundId);
  const [row] = await lockRoundAndInsertOps(trx, { roundId, opIds, hasCreateOp });
  if (!row && hasCreateOp) return { storedRound: null, knownOutcomes: new Map() };

  const storedRound = toStoredRound(row);
  const newOpIds = new Set(row?.new_op_ids);
  const knownOpIds = opIds.filter((opId) => !newOpIds.has(opId));
  return { storedRound, knownOutcomes: await findOutcomes(trx, roundId, knownOpIds) };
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
