import {
  findActorPlayerId,
  formatCount,
  type Actor,
  type ApiError,
  type Cell,
  type Op,
  type OpOutcome,
  type Round,
  type RoundSnapshot,
} from '@golf/core';
import type { LocalRound, LocalRoundUpdate } from './local-round';
import { createOverwriteNotice, createRefusalNotice, type Notice, type OwnEntry } from './notices';

function listCells(round: Round | undefined): (Cell & OwnEntry)[] {
  return Object.entries(round?.scores ?? {}).flatMap(([ballId, cells]) =>
    Object.entries(cells).map(([hole, cell]) => ({ ballId, hole: Number(hole), ...cell })),
  );
}

/** Returns the actor's newest answered entry in each cell that has no newer entry still queued. */
function listOwnEntries(
  previousRound: Round | undefined,
  actor: Actor,
  answeredOps: Op[],
  queuedOps: Op[],
): OwnEntry[] {
  const entriesByCell = new Map<string, OwnEntry>();
  const playerId = previousRound && findActorPlayerId(previousRound, actor);
  for (const cell of listCells(previousRound)) {
    if (cell.enteredBy === playerId) entriesByCell.set(`${cell.ballId}:${cell.hole}`, cell);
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

/**
 * A cell's `updatedAt` never decreases, unless the server was restored from a backup. Such cells are
 * queued again under their original op ids, so that copies from several phones are applied once.
 */
function listRolledBackScores(previousRound: Round | undefined, round: Round, clockOffsetMs: number): Op[] {
  return listCells(previousRound)
    .filter(({ ballId, hole, updatedAt }) => (round.scores[ballId]?.[hole]?.updatedAt ?? -1) < updatedAt)
    .map(({ ballId, hole, gross, opId, updatedAt }) => ({
      type: 'score',
      id: opId,
      updatedAt: updatedAt - clockOffsetMs,
      ballId,
      hole,
      gross,
      seenOpId: null,
    }));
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
  const previousRound = local.record.snapshot?.round;
  const addedOps = listRolledBackScores(previousRound, snapshot.round, clockOffsetMs);
  const ownEntries = listOwnEntries(previousRound, actor, answeredOps, [...queuedOps, ...addedOps]);
  return {
    record: { snapshot, clockOffsetMs, refusal: null },
    addedOps,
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
