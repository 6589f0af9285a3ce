import { findUserPlayer, type Round } from '../rounds/round';
import type { Op } from './op';
import { acceptOp, refuseOp, type OpResult } from './op-result';
import { addPress, removePress, setConcession, setWolfPick, writeScore } from './play-ops';
import { addPlayer, createRound, putMatch, removeMatch, removePlayer, setLayout, updatePlayer } from './setup-ops';

/** The author of an op: an account, or a guest who holds one player's personal link. */
export type Actor = { type: 'user'; userId: string } | { type: 'guest'; playerId: string };

export interface OpContext {
  roundId: string;
  actor: Actor;
}

const GUEST_OP_TYPES: readonly Op['type'][] = ['score', 'pick', 'press', 'removePress'];
const GUEST_REASON = 'A guest link can only enter scores. Ask a player with an account.';

export function findActorPlayerId(round: Round, actor: Actor): string | null {
  return actor.type === 'guest' ? actor.playerId : (findUserPlayer(round, actor.userId)?.id ?? null);
}

/**
 * Applies one op to `round`, which is null before its `create` op. The phone and the server both
 * call this. The caller has checked that `actor` has access to the round.
 */
export function applyOp(round: Round | null, op: Op, { roundId, actor }: OpContext): OpResult {
  if (actor.type === 'guest' && !GUEST_OP_TYPES.includes(op.type)) return refuseOp(GUEST_REASON);
  if (round === null) {
    if (op.type !== 'create' || actor.type !== 'user') return refuseOp('This round has not been created yet.');
    return createRound(roundId, actor.userId, op.setup);
  }

  switch (op.type) {
    case 'create':
      // Two phones can start the same planned round; the first set-up stands.
      return acceptOp(round);
    case 'setLayout':
      return setLayout(round, op.layout);
    case 'addPlayer':
      return addPlayer(round, op.player);
    case 'updatePlayer':
      return updatePlayer(round, op);
    case 'removePlayer':
      return removePlayer(round, op.playerId);
    case 'putMatch':
      return putMatch(round, op.match);
    case 'removeMatch':
      return removeMatch(round, op.matchId);
    case 'start':
      return round.players.length > 0 ? acceptOp({ ...round, isStarted: true }) : refuseOp('Add a player first.');
    case 'score':
      return writeScore(round, op, findActorPlayerId(round, actor));
    case 'pick':
      return setWolfPick(round, op.pick);
    case 'press':
      return addPress(round, op.press);
    case 'removePress':
      return removePress(round, op.press);
    case 'concede':
      return setConcession(round, op);
    case 'finish':
      return acceptOp({ ...round, ending: op.ending });
  }
}

/** Applies `ops` in order, skipping those that are refused or superseded. */
export function replayOps(baseRound: Round | null, ops: readonly Op[], context: OpContext): Round | null {
  let round = baseRound;
  for (const op of ops) {
    const result = applyOp(round, op, context);
    if (result.status === 'applied') round = result.round;
  }
  return round;
}
