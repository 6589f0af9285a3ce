import { getItem, requireDefined, sumNumbers } from '../collections';
import { scoreRound } from '../formats/score-round';
import { createScoredBalls, type ScoredBall } from '../formats/scored-ball';
import { allocateStrokes } from '../handicaps/stroke-allocation';
import { createPlayerCards, type PlayerCard } from '../rounds/player-card';
import { getPlayer, type Cell, type Round } from '../rounds/round';
import { countOutcomes, type Meeting, type WinRecord } from './meetings';
import { createRoundEntries, findPersonId } from './round-entry';

const RUN_LENGTH = 6;
const LOPSIDED_BALANCE = 3;
const MAX_EXTRA_STROKES = 36;

export interface StrokeSuggestion {
  /** Strokes per 18 holes beyond those that were played with: positive for the first person, negative for the other. */
  extraStrokes: number;
  /** The first person's record over the run, as played and with `extraStrokes`. */
  actualRecord: WinRecord;
  replayedRecord: WinRecord;
}

/** Returns the last meetings when one person won at least `LOPSIDED_BALANCE` more of them, otherwise none. */
export function findLopsidedRun(meetings: readonly Meeting[]): Meeting[] {
  const run = meetings.slice(-RUN_LENGTH);
  return Math.abs(sumNumbers(run.map((meeting) => meeting.outcome))) >= LOPSIDED_BALANCE ? run : [];
}

/** Returns the ball's cells with `strokeChange` taken off the gross scores, on the holes where those strokes fall. */
function adjustCells(
  round: Round,
  cards: Map<string, PlayerCard>,
  ball: ScoredBall,
  strokeChange: number,
): Record<number, Cell> {
  const { holeRanks } = requireDefined(cards.get(getItem(ball.playerIds, 0)), 'the card of a match player');
  const strokes = allocateStrokes(ball.strokeCount + strokeChange, holeRanks);
  const cells = { ...round.scores[ball.id] };
  round.holes.forEach((hole, holeIndex) => {
    const cell = cells[hole];
    if (typeof cell?.gross !== 'number') return;
    cells[hole] = { ...cell, gross: cell.gross - getItem(strokes, holeIndex) + getItem(ball.strokes, holeIndex) };
  });
  return cells;
}

/** Returns a function that gives the receiver's outcome over the holes played, with extra strokes per 18 holes. */
function createReplay(round: Round, meeting: Meeting, receiverId: string, giverId: string): (extra: number) => number {
  const match = getItem(round.matches, meeting.matchIndex);
  const cards = createPlayerCards(round);
  const balls = createScoredBalls(round, match, cards);
  const getBall = (personId: string): ScoredBall =>
    requireDefined(
      balls.find((ball) => ball.playerIds.some((playerId) => findPersonId(getPlayer(round, playerId)) === personId)),
      'the ball of a rival',
    );
  const receiver = getBall(receiverId);
  const giver = getBall(giverId);

  return (extraStrokes) => {
    const strokeCount = Math.round((extraStrokes * round.holes.length) / 18);
    // Strokes that the giver was receiving are removed before the receiver gets any.
    const removedCount = Math.min(strokeCount, Math.max(giver.strokeCount - receiver.strokeCount, 0));
    const scores = {
      ...round.scores,
      [giver.id]: adjustCells(round, cards, giver, -removedCount),
      [receiver.id]: adjustCells(round, cards, receiver, strokeCount - removedCount),
    };
    const replayed: Round = { ...round, scores, matches: [match], concessions: [], ending: 'settle' };
    const entries = createRoundEntries(replayed, scoreRound(replayed));
    const getRank = (personId: string): number => entries.get(personId)?.matches[0]?.rank ?? 1;
    return Math.sign(getRank(giverId) - getRank(receiverId));
  };
}

/**
 * Replays `run` with more and more strokes for whoever lost it, and returns the fewest that bring it closest to level.
 * Returns null when strokes would not have brought it closer.
 */
export function suggestStrokes(
  run: readonly Meeting[],
  roundsById: ReadonlyMap<string, Round>,
  ownId: string,
  otherId: string,
): StrokeSuggestion | null {
  const actualOutcomes = run.map((meeting) => meeting.outcome);
  const sign = sumNumbers(actualOutcomes) < 0 ? 1 : -1;
  const [receiverId, giverId] = sign > 0 ? [ownId, otherId] : [otherId, ownId];
  const replays = run.map((meeting) =>
    createReplay(requireDefined(roundsById.get(meeting.roundId), 'a meeting’s round'), meeting, receiverId, giverId),
  );

  let suggestion: StrokeSuggestion | null = null;
  let balance = sumNumbers(replays.map((replay) => replay(0)));
  let smallestImbalance = Math.abs(balance);
  for (let extraStrokes = 1; extraStrokes <= MAX_EXTRA_STROKES && balance < 0; extraStrokes++) {
    const outcomes = replays.map((replay) => replay(extraStrokes));
    balance = sumNumbers(outcomes);
    if (Math.abs(balance) >= smallestImbalance) continue;
    smallestImbalance = Math.abs(balance);
    suggestion = {
      extraStrokes: extraStrokes * sign,
      actualRecord: countOutcomes(actualOutcomes),
      replayedRecord: countOutcomes(outcomes.map((outcome) => outcome * sign)),
    };
  }
  return suggestion;
}
