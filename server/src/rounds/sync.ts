import { ApiError, FREE_PLAYER_LIMIT_MESSAGE, applyOp, opSchema } from '@golf/core';
import type { Op, OpContext, OpOutcome, OpResult, Round, RoundSnapshot, SyncReply, SyncRequest } from '@golf/core';
import type { Knex } from 'knex';
import { detachFromDeletedEvent } from '../events/round-access';
import { isFollowCodeValid } from '../follow/follow-codes';
import { describeValidationError } from '../http/validation';
import type { Services } from '../services';
import {
  canEditRound,
  isPlayerCountAllowed,
  requireRoundEditAccess,
  requireRoundAccess,
  authorizeAddedPlayers,
} from './access';
import { consumeBatchLimits } from './batch-limits';
import { correctOutcomes, openBatch } from './op-outcomes';
import { saveRound, type ScoreChange } from './save-round';
import { createRoundNotFoundError, getStoredRound, type StoredRound } from './storage';

function toSnapshot(
  { round, version, followCode, invitationToken }: StoredRound,
  canInvite: boolean,
  now: Date,
): RoundSnapshot {
  return {
    round,
    version,
    followCode: followCode && isFollowCodeValid(followCode, now) ? followCode.code : null,
    invitationToken: canInvite ? invitationToken : null,
  };
}

/** Moves `updatedAt` from the sender's clock to the server's, and caps it at `now`. */
function correctClock(op: Op, sentAt: number, now: Date): Op {
  const ageMs = Math.max(0, sentAt - op.updatedAt);
  return { ...op, updatedAt: Math.max(0, now.getTime() - ageMs) };
}

/** Runs `applyOp`, then the checks that need the database. */
async function applyAuthorizedOp(
  trx: Knex.Transaction,
  round: Round | null,
  op: Op,
  context: OpContext,
  now: Date,
): Promise<OpResult> {
  const result = applyOp(round, op, context);
  const { actor } = context;
  const addsPlayers = round === null || op.type === 'addPlayer';
  if (result.status !== 'applied' || !addsPlayers || actor.type !== 'user') return result;

  const nextRound = round ? result.round : await detachFromDeletedEvent(trx, result.round);
  if (!(await isPlayerCountAllowed(trx, nextRound, actor.userId, now)))
    return { status: 'refused', reason: FREE_PLAYER_LIMIT_MESSAGE };
  return { status: 'applied', round: await authorizeAddedPlayers(trx, round, nextRound, actor.userId, now) };
}

/** A round that cannot be created whole is not created at all, so that the phone keeps its entire queue. */
function throwIfCreationRefused(round: Round | null, reason: string): void {
  if (reason === FREE_PLAYER_LIMIT_MESSAGE) throw new ApiError('subscriptionRequired', reason);
  if (round === null) throw new ApiError('invalid', reason);
}

function findScoreChange(round: Round, appliedOps: readonly Op[]): ScoreChange | undefined {
  const [op] = appliedOps;
  if (appliedOps.length !== 1 || op?.type !== 'score') return undefined;
  const cell = round.scores[op.ballId]?.[op.hole];
  return cell && { roundPlayerId: op.ballId, hole: op.hole, ...cell };
}

async function applyBatch(
  services: Services,
  trx: Knex.Transaction,
  context: OpContext,
  request: SyncRequest,
  now: Date,
): Promise<SyncReply> {
  const { roundId, actor } = context;
  const { storedRound: previous, knownOutcomes } = await openBatch(trx, roundId, request.ops);
  if (previous) await requireRoundEditAccess(trx, previous.round, actor);

  const outcomesByOpId = new Map(knownOutcomes);
  const newOutcomes: OpOutcome[] = [];
  const appliedOps: Op[] = [];
  let round = previous?.round ?? null;
  for (const rawOp of request.ops) {
    if (outcomesByOpId.has(rawOp.id)) continue;
    const { data: op, error } = opSchema.safeParse(rawOp);
    const result: OpResult = op
      ? await applyAuthorizedOp(trx, round, correctClock(op, request.sentAt, now), context, now)
      : { status: 'refused', reason: describeValidationError(error) };
    if (result.status === 'refused' && !previous) throwIfCreationRefused(round, result.reason);
    if (result.status === 'applied' && op) {
      round = result.round;
      appliedOps.push(op);
    }
    const outcome: OpOutcome =
      result.status === 'refused' ? { opId: rawOp.id, ...result } : { opId: rawOp.id, status: result.status };
    outcomesByOpId.set(rawOp.id, outcome);
    newOutcomes.push(outcome);
  }

  const current =
    round && appliedOps.length > 0
      ? await saveRound(services, trx, previous, round, findScoreChange(round, appliedOps))
      : previous;
  if (!current) throw createRoundNotFoundError();
  await correctOutcomes(trx, roundId, newOutcomes);
  const outcomes = request.ops.flatMap((op) => outcomesByOpId.get(op.id) ?? []);
  return { outcomes, snapshot: toSnapshot(current, actor.type === 'user', now), serverTime: now.getTime() };
}

/** Applies a batch of ops and their acknowledgements in one transaction. An empty batch only reads. */
export async function syncRound(services: Services, context: OpContext, request: SyncRequest): Promise<SyncReply> {
  const now = services.clock.now();
  await consumeBatchLimits(services, context, request.ops);
  if (request.ops.length > 0) return services.db.transaction((trx) => applyBatch(services, trx, context, request, now));

  const storedRound = await getStoredRound(services.db, context.roundId);
  await requireRoundAccess(services.db, storedRound.round, context.actor);
  const canInvite =
    context.actor.type === 'user' && (await canEditRound(services.db, storedRound.round, context.actor));
  return { outcomes: [], snapshot: toSnapshot(storedRound, canInvite, now), serverTime: now.getTime() };
}
