import { getItem, sumNumbers } from '../collections';
import { isRankedMatch, type Match } from '../rounds/match';
import type { PlayerCard } from '../rounds/player-card';
import { getAllowances } from './allowance';
import { COURSE_HANDICAP_DENOMINATOR, roundFraction } from './course-handicap';

const PLAYING_HANDICAP_DENOMINATOR = COURSE_HANDICAP_DENOMINATOR * 100;

export interface BallHandicap {
  /** After the allowance and `parAdjustment`. */
  playingHandicap: number;
  /** For display only: no stroke is derived from this floating-point value. */
  unroundedPlayingHandicap: number;
  /** Strokes added because the ball plays a tee with a higher par. */
  parAdjustment: number;
  /** Strokes received in this match; negative when strokes are given back. */
  strokeCount: number;
}

function getPlayingHandicapNumerator(match: Match, cards: readonly PlayerCard[]): number {
  const numerators = cards.map((card) =>
    match.rounding === 'whs2024' ? card.courseHandicapNumerator : card.courseHandicap * COURSE_HANDICAP_DENOMINATOR,
  );
  numerators.sort((left, right) => left - right);
  const allowances = getAllowances(match, cards.length);
  return sumNumbers(numerators.map((numerator, index) => numerator * getItem(allowances, index)));
}

export function isDifferenceRoundedOnce(match: Match): boolean {
  if (match.rounding !== 'whs2024' || !('sides' in match)) return false;
  return match.sides.length === 2 && match.sides.some((side) => side.length > 1);
}

/** Returns each ball's handicap in `match`. `cardsByBall` lists the players of each ball. */
export function getBallHandicaps(match: Match, cardsByBall: readonly PlayerCard[][]): BallHandicap[] {
  let lowestPar = Infinity;
  for (const cards of cardsByBall) for (const card of cards) lowestPar = Math.min(lowestPar, card.totalPar);

  const playingHandicaps = cardsByBall.map((cards) => {
    const parExcess = sumNumbers(cards.map((card) => card.totalPar - lowestPar));
    const parAdjustment = isRankedMatch(match) ? 0 : roundFraction(parExcess, cards.length);
    const numerator = getPlayingHandicapNumerator(match, cards) + parAdjustment * PLAYING_HANDICAP_DENOMINATOR;
    return { numerator, parAdjustment };
  });
  const lowestNumerator = Math.min(...playingHandicaps.map(({ numerator }) => numerator));

  return playingHandicaps.map(({ numerator, parAdjustment }) => ({
    playingHandicap: roundFraction(numerator, PLAYING_HANDICAP_DENOMINATOR),
    unroundedPlayingHandicap: numerator / PLAYING_HANDICAP_DENOMINATOR,
    parAdjustment,
    strokeCount: getStrokeCount(match, numerator, lowestNumerator),
  }));
}

function getStrokeCount(match: Match, numerator: number, lowestNumerator: number): number {
  if (match.handicapMode === 'gross') return 0;
  const playingHandicap = roundFraction(numerator, PLAYING_HANDICAP_DENOMINATOR);
  if (match.handicapMode === 'netFull') return playingHandicap;
  if (isDifferenceRoundedOnce(match)) return roundFraction(numerator - lowestNumerator, PLAYING_HANDICAP_DENOMINATOR);
  return playingHandicap - roundFraction(lowestNumerator, PLAYING_HANDICAP_DENOMINATOR);
}
