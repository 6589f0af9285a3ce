import { joinNames, PICKED_UP, type Cell, type Gross, type Op, type Round } from '@golf/core';

/** Tells the user that a change of theirs is not on the card. It stays until dismissed. */
export interface Notice {
  /** The id of the op concerned. */
  id: string;
  message: string;
  /** Set for a refused op, which can be sent again. */
  refusedOp: Op | null;
}

const OP_DESCRIPTIONS: Record<Exclude<Op['type'], 'score'>, string> = {
  create: 'The new round',
  setLayout: 'The change of tees or holes',
  addPlayer: 'The added player',
  updatePlayer: 'The change to a player',
  removePlayer: 'Removing a player',
  putMatch: 'The change to a match',
  removeMatch: 'Removing a match',
  start: 'Starting the round',
  pick: 'The wolf’s pick',
  press: 'The press',
  removePress: 'Taking back the press',
  concede: 'The concession',
  finish: 'Ending the round',
};

function describeGross(gross: Gross): string {
  if (gross === null) return 'no score';
  return gross === PICKED_UP ? 'a pick-up' : String(gross);
}

/** The ball's players may have been removed from `round`. */
function describeBall(round: Round, ballId: string): string {
  return joinNames(
    ballId.split('+').map((playerId) => round.players.find((player) => player.id === playerId)?.name ?? 'a player'),
  );
}

export function createRefusalNotice(round: Round, op: Op, reason: string): Notice {
  const subject =
    op.type === 'score'
      ? `Entering ${describeGross(op.gross)} for ${describeBall(round, op.ballId)} on hole ${op.hole}`
      : OP_DESCRIPTIONS[op.type];
  return { id: op.id, message: `${subject} wasn’t accepted. ${reason}`, refusedOp: op };
}

export interface OwnEntry extends Pick<Cell, 'gross' | 'opId'> {
  ballId: string;
  hole: number;
}

export function createOverwriteNotice(round: Round, entry: OwnEntry, cell: Cell): Notice {
  const author = cell.enteredBy ? describeBall(round, cell.enteredBy) : 'The organizer';
  const message = `${author} entered ${describeGross(cell.gross)} for ${describeBall(round, entry.ballId)} on hole ${entry.hole}. You had ${describeGross(entry.gross)}.`;
  return { id: entry.opId, message, refusedOp: null };
}
