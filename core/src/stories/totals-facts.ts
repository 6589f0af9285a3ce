import { createRange, getItem } from '../collections';
import type { MatchPlayResult, MatchResult, SkinsResult, Standing } from '../formats/result';
import { getSideBalls, type ScoredBall } from '../formats/scored-ball';
import { getScoring, MARGIN_SCALES, type Scoring } from '../rivalries/margins';
import type { PublicRound } from '../rounds/round';
import { createSubject, type Subject } from './narrator';

/** A game decided by totals: skins, wolf, Vegas, Stableford, stroke play, and scrambles or shambles of many teams. */
export type TotalsResult = Exclude<MatchResult, MatchPlayResult>;

interface Row extends Standing {
  /** What each hole added, in playing order. Higher is better in every game. */
  gains: number[];
  /** Why the row ranks below others whatever its total. */
  penalty: 'withdrawal' | 'pickUp' | null;
}

export interface Entrant extends Omit<Row, 'playerIds'>, Subject {
  balls: ScoredBall[];
  /** The sum of `gains` after each number of holes, starting with 0. */
  runningTotals: number[];
}

export interface TotalsFacts {
  scoring: Scoring;
  /** The entrants ranked by their totals alone, best first. */
  contenders: Entrant[];
  /** The entrants whom a withdrawal or a pick-up ranks below the contenders. */
  excluded: Entrant[];
  winners: Entrant[];
  /** The length of the part of the playing order in which holes counted. */
  holeCount: number;
  /** The first contender's margin over the best of the others after each number of holes; empty without others. */
  margins: number[];
  /** The margin that is one-sided over the round's holes. */
  routMargin: number;
}

function listSkinsGains(result: SkinsResult, playerId: string): number[] {
  return result.holes.map((hole, holeIndex) => {
    const isSharer = holeIndex === result.holes.length - 1 && result.carrySharerIds.includes(playerId);
    if (isSharer) return result.carriedSkinCount / result.carrySharerIds.length;
    return hole.winnerId === playerId ? hole.skinCount : 0;
  });
}

function listRows(result: TotalsResult): Row[] {
  if (result.kind === 'vegas') {
    const rows = result.match.sides.map((playerIds, sideIndex): Row => {
      const sign = sideIndex === 0 ? 1 : -1;
      const gains = result.holes.map(([first, second]) => Math.max((second.value - first.value) * sign, 0));
      return { playerIds, total: result.margin * sign, rank: result.margin * sign < 0 ? 2 : 1, gains, penalty: null };
    });
    return rows.sort((left, right) => left.rank - right.rank);
  }
  if (result.kind === 'ranked') {
    const isStableford = result.match.format === 'stableford';
    return result.standings.map(({ playerIds, total, rank, holeValues, isWithdrawn, hasPickUp }) => {
      const gains = holeValues.map((value) => (isStableford ? (value ?? 0) : 0 - (value ?? 0)));
      const pickUpPenalty = hasPickUp && !isStableford ? 'pickUp' : null;
      return { playerIds, total, rank, gains, penalty: isWithdrawn ? 'withdrawal' : pickUpPenalty };
    });
  }
  return result.standings.map((standing) => {
    const playerId = getItem(standing.playerIds, 0);
    const gains =
      result.kind === 'skins'
        ? listSkinsGains(result, playerId)
        : result.holes.map((hole) => (hole.winnerIds.includes(playerId) ? hole.pointsPerWinner : 0));
    return { ...standing, gains, penalty: null };
  });
}

function createEntrant(round: PublicRound, result: TotalsResult, row: Row): Entrant {
  const runningTotals = [0];
  row.gains.forEach((gain, holeIndex) => runningTotals.push(getItem(runningTotals, holeIndex) + gain));
  const balls = getSideBalls(result.balls, row.playerIds);
  return { ...row, ...createSubject(round, row.playerIds), balls, runningTotals };
}

function getHoleCount(result: TotalsResult): number {
  if (result.kind !== 'ranked') return result.holesCounted;
  return (
    getItem(result.standings, 0)
      .holeValues.map((value) => value !== null)
      .lastIndexOf(true) + 1
  );
}

/** Lists the entrants with the best running total after `holesPlayed` holes. */
export function listLeaders(entrants: readonly Entrant[], holesPlayed: number): Entrant[] {
  const bestTotal = Math.max(...entrants.map((entrant) => getItem(entrant.runningTotals, holesPlayed)));
  return entrants.filter((entrant) => entrant.runningTotals[holesPlayed] === bestTotal);
}

/** Returns the margin of `entrant` over the best other contender after `holesPlayed` holes, to two decimals. */
export function getMargin(contenders: readonly Entrant[], entrant: Entrant, holesPlayed: number): number {
  const others = contenders.filter((other) => other !== entrant);
  const { runningTotals } = getItem(listLeaders(others, holesPlayed), 0);
  return Math.round((getItem(entrant.runningTotals, holesPlayed) - getItem(runningTotals, holesPlayed)) * 100) / 100;
}

export function getTotalsFacts(round: PublicRound, result: TotalsResult): TotalsFacts {
  const entrants = listRows(result).map((row) => createEntrant(round, result, row));
  const first = getItem(entrants, 0);
  const contenders = entrants.filter((entrant) => entrant.penalty === first.penalty);
  const scoring = getScoring(result);
  const holeCount = getHoleCount(result);
  return {
    scoring,
    contenders,
    excluded: entrants.filter((entrant) => entrant.penalty !== first.penalty),
    winners: entrants.filter((entrant) => entrant.rank === 1),
    holeCount,
    margins:
      contenders.length > 1 ? createRange(0, holeCount).map((played) => getMargin(contenders, first, played)) : [],
    // A margin's spread grows with the square root of the number of holes.
    routMargin: MARGIN_SCALES[scoring].routMargin * Math.sqrt(round.holes.length / 18),
  };
}
