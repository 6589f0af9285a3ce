import { getItem, requireDefined, sumNumbers } from '../collections';
import { scoreRound } from '../formats/score-round';
import { createScoredBalls, type ScoredBall } from '../formats/scored-ball';
import { allocateStrokes } from '../handicaps/stroke-allocation';
import { createPlayerCards, getPlayerCard, type PlayerCard } from '../rounds/player-card';
import { getPlayer, type Cell, type Round } from '../rounds/round';
import { countOutcomes, listSharedMatches, type Meeting, type WinRecord } from './meetings';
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

type ReplayResult = Pick<Meeting, 'outcome' | 'relativeMargin'>;

/** A run replayed with `extraStrokes`, from the receiver's viewpoint. */
interface Trial {
  extraStrokes: number;
  outcomes: number[];
  balance: number;
  margin: number;
}

/** Negative when `left` is closer to level. */
function compareTrials(left: Trial, right: Trial): number {
  return Math.abs(left.balance) - Math.abs(right.balance) || Math.abs(left.margin) - Math.abs(right.margin);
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
  const { holeRanks } = getPlayerCard(cards, getItem(ball.playerIds, 0));
  const strokes = allocateStrokes(ball.strokeCount + strokeChange, holeRanks);
  const cells = { ...round.scores[ball.id] };
  round.holes.forEach((hole, holeIndex) => {
    const cell = cells[hole];
    if (typeof cell?.gross !== 'number') return;
    cells[hole] = { ...cell, gross: cell.gross - getItem(strokes, holeIndex) + getItem(ball.strokes, holeIndex) };
  });
  return cells;
}

/** Returns a function that gives the receiver's result over the holes played, with extra strokes per 18 holes. */
function createReplay(
  round: Round,
  meeting: Meeting,
  receiverId: string,
  giverId: string,
): (extraStrokes: number) => ReplayResult {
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
    const [own, other] = [entries.get(receiverId), entries.get(giverId)];
    // A match conceded before any hole was counted has nothing to replay.
    if (!own || !other) return { outcome: 0, relativeMargin: 0 };
    return getItem(listSharedMatches([{ ...meeting, own, other }]).meetings, 0);
  };
}

/**
 * Replays `run` with more and more strokes for whoever lost it, and returns the number that brings its record, and
 * then its total margin, closest to level. Returns null when strokes would not have brought the record closer.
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

  const runTrial = (extraStrokes: number): Trial => {
    const results = replays.map((replay) => replay(extraStrokes));
    const outcomes = results.map(({ outcome }) => outcome);
    const margin = sumNumbers(results.map(({ outcome, relativeMargin }) => outcome * relativeMargin));
    return { extraStrokes, outcomes, balance: sumNumbers(outcomes), margin };
  };

  const asPlayed = runTrial(0);
  let best = asPlayed;
  let trial = asPlayed;
  while (trial.balance <= 0 && trial.extraStrokes < MAX_EXTRA_STROKES) {
    trial = runTrial(trial.extraStrokes + 1);
    if (compareTrials(trial, best) < 0) best = trial;
  }
  if (Math.abs(best.balance) === Math.abs(asPlayed.balance)) return null;
  return {
    extraStrokes: best.extraStrokes * sign,
    actualRecord: countOutcomes(actualOutcomes),
    replayedRecord: countOutcomes(best.outcomes.map((outcome) => outcome * sign)),
  };
}
