import { getItem } from '../collections';
import { getMatchPlayerIds, type Match } from '../rounds/match';
import type { PublicRound } from '../rounds/round';
import { formatRankingHeadline, getLeaderIds, NO_RESULT, NOT_STARTED, rankWithdrawnLast } from './ranking';
import type { RankedResult, RankedStanding } from './result';
import { getSideBalls, isHoleEntered, NET_DOUBLE_BOGEY, OUT_OF_HOLE, type ScoredBall } from './scored-ball';
import { settlePot } from './settlement';

type Entrant = Omit<RankedStanding, 'rank'>;

/** The parts in which Stableford and stroke play differ. */
export interface RankingRules {
  getHoleValue(netToPar: number): number;
  /** Negative when `left` ranks above `right`. */
  compareEntrants(left: Entrant, right: Entrant): number;
  formatTotal(total: number): string;
}

/** Returns null when every ball is out of the hole. */
function findBestNetToPar(balls: readonly ScoredBall[], holeIndex: number): number | null {
  let bestNetToPar: number | null = null;
  for (const ball of balls) {
    const netScore = getItem(ball.netScores, holeIndex);
    if (netScore === OUT_OF_HOLE) continue;
    const netToPar = netScore - getItem(ball.pars, holeIndex);
    if (bestNetToPar === null || netToPar < bestNetToPar) bestNetToPar = netToPar;
  }
  return bestNetToPar;
}

function createEntrant(
  playerIds: string[],
  balls: readonly ScoredBall[],
  eligibleHoles: readonly boolean[],
  rules: RankingRules,
): Entrant {
  const isWithdrawn = balls.every((ball) => ball.isWithdrawn);
  const entrant: Entrant = { playerIds, total: 0, holeValues: [], holesPlayed: 0, hasPickUp: false, isWithdrawn };
  for (let holeIndex = 0; holeIndex < eligibleHoles.length; holeIndex++) {
    if (!eligibleHoles[holeIndex] || !isHoleEntered(balls, holeIndex)) {
      entrant.holeValues.push(null);
      continue;
    }
    const netToPar = findBestNetToPar(balls, holeIndex);
    const holeValue = rules.getHoleValue(netToPar ?? NET_DOUBLE_BOGEY);
    entrant.holeValues.push(holeValue);
    entrant.total += holeValue;
    entrant.holesPlayed++;
    if (netToPar === null) entrant.hasPickUp = true;
  }
  return entrant;
}

export function scoreRankedMatch(
  round: PublicRound,
  match: Match,
  balls: ScoredBall[],
  rules: RankingRules,
): RankedResult {
  const enteredByAll = round.holes.map((_hole, holeIndex) => isHoleEntered(balls, holeIndex));
  const eligibleHoles = round.ending === 'settle' ? enteredByAll : round.holes.map(() => true);
  const entrants =
    'sides' in match
      ? match.sides.map((side) => createEntrant(side, getSideBalls(balls, side), eligibleHoles, rules))
      : balls.map((ball) => createEntrant(ball.playerIds, [ball], eligibleHoles, rules));
  const standings = rankWithdrawnLast(entrants, rules.compareEntrants);

  const holesCounted = enteredByAll.filter(Boolean).length;
  const isComplete = holesCounted === round.holes.length;
  const isFinal = isComplete || round.ending !== null;
  const isVoid = isFinal && !isComplete && (round.ending === 'void' || holesCounted === 0);
  const isStarted = entrants.some((entrant) => entrant.holesPlayed > 0);
  const leaderIds = isVoid || !isStarted ? [] : getLeaderIds(standings);
  let headline: string;
  if (isVoid) headline = NO_RESULT;
  else if (!isStarted) headline = NOT_STARTED;
  else headline = formatRankingHeadline(round, standings, isFinal, rules.formatTotal(getItem(standings, 0).total));

  return {
    kind: 'ranked',
    match,
    balls,
    holesCounted,
    isFinal,
    isVoid,
    headline,
    leaderIds,
    points: settlePot(getMatchPlayerIds(match), leaderIds, match.stake),
    standings,
  };
}
