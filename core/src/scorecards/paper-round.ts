import { normalizeSearchText } from '../input/search-text';
import { getBallName, listRoundBalls, type Ball } from '../rounds/ball';
import type { PlayerCandidate } from '../rounds/new-player';
import { createPlayingOrder, type Gross, type PublicRound } from '../rounds/round';
import type { OpPayload } from '../sync/op';

/** The rows of a paper card by player id, each with 18 entries in hole order. */
export type PaperScores = Record<string, Gross[]>;

function listScoredHoles(rows: readonly Gross[][]): number[] {
  return createPlayingOrder(18, 1).filter((hole) => rows.some((row) => row[hole - 1] !== null));
}

/** Returns 0 for a card without scores. */
export function getLastScoredHole(rows: readonly Gross[][]): number {
  return Math.max(0, ...listScoredHoles(rows));
}

/** Returns one nine when all the scores lie in it, and otherwise all 18 holes. */
export function listPaperHoles(rows: readonly Gross[][]): number[] {
  const scoredHoles = listScoredHoles(rows);
  if (scoredHoles.every((hole) => hole <= 9)) return createPlayingOrder(9, 1);
  return scoredHoles.every((hole) => hole > 9) ? createPlayingOrder(9, 10) : createPlayingOrder(18, 1);
}

/**
 * Finds a blank up to the card's last scored hole, in a row that has scores. Matches stop counting at a blank, so it
 * would silently shorten them.
 */
export function findMissingPaperScore(rows: readonly Gross[][]): { rowIndex: number; hole: number } | null {
  const lastScoredHole = getLastScoredHole(rows);
  const holes = listPaperHoles(rows).filter((hole) => hole <= lastScoredHole);
  for (const [rowIndex, row] of rows.entries()) {
    const hole = holes.find((playedHole) => row[playedHole - 1] === null);
    if (hole !== undefined && row.some((gross) => gross !== null)) return { rowIndex, hole };
  }
  return null;
}

/** A shared ball's score can be written in the row of any of its players. */
function listDistinctScores(scores: PaperScores, ball: Ball, hole: number): Gross[] {
  return [...new Set(ball.playerIds.flatMap((playerId) => scores[playerId]?.[hole - 1] ?? []))];
}

/** Returns the user-facing reason why `scores` do not fit the games of `round`, or null. */
export function findPaperScoresError(round: PublicRound, scores: PaperScores): string | null {
  for (const ball of listRoundBalls(round)) {
    const countScores = (hole: number): number => listDistinctScores(scores, ball, hole).length;
    const name = getBallName(round, ball);
    if (round.holes.every((hole) => countScores(hole) === 0)) return `The card has no scores for ${name}.`;
    const conflictHole = round.holes.find((hole) => countScores(hole) > 1);
    if (conflictHole) return `${name} share one ball in this game, but their scores differ on hole ${conflictHole}.`;
  }
  return null;
}

export function createPaperScoreOps(round: PublicRound, scores: PaperScores): OpPayload[] {
  return listRoundBalls(round).flatMap((ball) =>
    round.holes.flatMap((hole): OpPayload[] => {
      const [gross] = listDistinctScores(scores, ball, hole);
      return gross ? [{ type: 'score', ballId: ball.id, hole, gross, seenOpId: null }] : [];
    }),
  );
}

/** Returns the only candidate whose full name, one name or initials equal `writtenName`, or null. */
export function findCandidateByName(
  writtenName: string,
  candidates: readonly PlayerCandidate[],
): PlayerCandidate | null {
  const writtenText = normalizeSearchText(writtenName).replace(/ /g, '');
  const [candidate, ...otherCandidates] = candidates.filter(({ name }) => {
    const words = normalizeSearchText(name).split(' ');
    return [...words, words.join(''), words.map((word) => word.charAt(0)).join('')].includes(writtenText);
  });
  return writtenText.length > 1 && candidate && otherCandidates.length === 0 ? candidate : null;
}
