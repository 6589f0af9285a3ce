import {
  findActorPlayerId,
  formatCount,
  type Actor,
  type ApiError,
  type Op,
  type OpOutcome,
  type Round,
  type RoundSnapshot,
} from '@golf/core';
import type { LocalRound, LocalRoundUpdate } from './local-round';
import { createOverwriteNotice, createRefusalNotice, type Notice, type OwnEntry } from './notices';

/** Returns the actor's newest answered entry in each cell that has no newer entry still queued. */
function listOwnEntries(
  previousRound: Round | undefined,
  actor: Actor,
  answeredOps: Op[],
  queuedOps: Op[],
): OwnEntry[] {
  const entriesByCell = new Map<string, OwnEntry>();
  const playerId = previousRound && findActorPlayerId(previousRound, actor);
  for (const [ballId, cells] of Object.entries(previousRound?.scores ?? {})) {
    for (const [hole, { gross, opId, enteredBy }] of Object.entries(cells)) {
      if (enteredBy === playerId) entriesByCell.set(`${ballId}:${hole}`, { ballId, hole: Number(hole), gross, opId });
    }
  }
  for (const op of answeredOps) {
    if (op.type === 'score')
      entriesByCell.set(`${op.ballId}:${op.hole}`, { ballId: op.ballId, hole: op.hole, gross: op.gross, opId: op.id });
  }
  for (const op of queuedOps) {
    if (op.type === 'score') entriesByCell.delete(`${op.ballId}:${op.hole}`);
  }
  return [...entriesByCell.values()];
}

function listOverwriteNotices(round: Round, ownEntries: OwnEntry[]): Notice[] {
  return ownEntries.flatMap((entry) => {
    const cell = round.scores[entry.ballId]?.[entry.hole];
    return cell && entry.gross !== null && cell.gross !== entry.gross
      ? [createOverwriteNotice(round, entry, cell)]
      : [];
  });
}

/** Adopts `snapshot`, removes the ops that `outcomes` answer, and reports every own change that is not on the card. */
export function reconcileSnapshot(
  local: LocalRound,
  actor: Actor,
  snapshot: RoundSnapshot,
  outcomes: OpOutcome[],
  clockOffsetMs: number,
): LocalRoundUpdate {
  const outcomesByOpId = new Map(outcomes.map((outcome) => [outcome.opId, outcome]));
  const refusalNotices: Notice[] = [];
  const answeredOps: Op[] = [];
  const queuedOps: Op[] = [];
  for (const op of local.pendingOps) {
    const outcome = outcomesByOpId.get(op.id);
    if (!outcome) queuedOps.push(op);
    else if (outcome.status === 'refused') refusalNotices.push(createRefusalNotice(snapshot.round, op, outcome.reason));
    else answeredOps.push(op);
  }
  const ownEntries = listOwnEntries(local.record.snapshot?.round, actor, answeredOps, queuedOps);
  return {
    record: { snapshot, clockOffsetMs, refusal: null },
    removedOpIds: [...outcomesByOpId.keys()],
    addedNotices: [...refusalNotices, ...listOverwriteNotices(snapshot.round, ownEntries)],
  };
}

/** Only `gone` deletes local data. Any other refusal keeps the card and the queue. */
export function reconcileRefusal(
  { record, pendingOps }: LocalRound,
  { code, message }: ApiError,
  courseName: string | undefined,
): LocalRoundUpdate {
  const refusal = { code, message };
  if (code !== 'gone') return { record: { ...record, refusal } };

  const [firstOp] = pendingOps;
  const noticeMessage = `The round at ${courseName} was deleted before ${formatCount(pendingOps.length, 'change')} from this phone reached it.`;
  return {
    record: { ...record, snapshot: null, refusal },
    removedOpIds: pendingOps.map((op) => op.id),
    addedNotices: firstOp ? [{ id: firstOp.id, message: noticeMessage, refusedOp: null }] : [],
  };
}
