import { formatToPar, getMatchTitle, getPlayerNames, isBallWithdrawn, joinNames, sumGrossScores } from '@golf/core';
import type { Ball, Match, MatchResult, PublicRound } from '@golf/core';

export interface HoleStrokes {
  /** Null when `strokeCount` is the same in all of the ball's matches. */
  matchLabel: string | null;
  strokeCount: number;
}

/** A singles match is named by its opponent, because a player often has several. */
function getMatchLabel(round: PublicRound, match: Match, ball: Ball): string {
  if (match.format !== 'singles') return getMatchTitle(match);
  const opponentIds = match.sides.flat().filter((playerId) => playerId !== ball.id);
  return `v ${joinNames(getPlayerNames(round, opponentIds))}`;
}

/** Lists the non-zero strokes that `ball` has on `hole` in each of `matchResults`. */
export function listHoleStrokes(
  round: PublicRound,
  matchResults: MatchResult[],
  ball: Ball,
  hole: number,
): HoleStrokes[] {
  const entries = matchResults.flatMap(({ match, balls }) => {
    const strokeCount = balls.find(({ id }) => id === ball.id)?.strokes[round.holes.indexOf(hole)];
    return strokeCount === undefined ? [] : { matchLabel: getMatchLabel(round, match, ball), strokeCount };
  });
  const strokeCount = entries[0]?.strokeCount ?? 0;
  const isUniform = entries.every((entry) => entry.strokeCount === strokeCount);
  return (isUniform ? [{ matchLabel: null, strokeCount }] : entries).filter((entry) => entry.strokeCount !== 0);
}

/** Returns the ball's running score and who entered its cell, as in "+3 · by Sam". */
export function describeBallProgress(round: PublicRound, ball: Ball, hole: number): string {
  if (isBallWithdrawn(round, ball)) return 'Withdrawn';
  const { toPar, holedCount } = sumGrossScores(round, ball, round.holes);
  const cell = round.scores[ball.id]?.[hole];
  const author = cell?.gross ? round.players.find((player) => player.id === cell.enteredBy) : undefined;
  return [holedCount > 0 && formatToPar(toPar), author && `by ${author.name}`].filter(Boolean).join(' · ');
}
