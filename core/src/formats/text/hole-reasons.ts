import { getItem } from '../../collections';
import { formatCount, formatToPar, formatWinners, joinNames } from '../../format-text';
import { getBallName } from '../../rounds/ball';
import type { Side } from '../../rounds/match';
import { getPlayerNames, type PublicRound } from '../../rounds/round';
import { getLeadingSide, getSideOfLead } from '../match-play';
import type { Bet, MatchPlayResult, MatchResult, RankedResult, RankedStanding } from '../result';
import type { SkinsResult, VegasNumber, VegasResult, WolfResult } from '../result';
import { getBestNetScore, getSideBalls, listLowestBalls, OUT_OF_HOLE, type ScoredBall } from '../scored-ball';
import { isScoredToPar } from './standing-text';

const MAX_NAMED_BALLS = 3;
const NOBODY_HOLED_OUT = 'Nobody holed out';

export interface HoleReason {
  hole: number;
  /** What the hole gave, as in "Sam wins" or "2 points". */
  outcome: string;
  /** The scores behind `outcome`, as in "Sam’s 5, net 4, beat 5". */
  reason: string;
  /** Null unless one of two fixed sides won the hole. */
  winningSide: Side | null;
}

/** Returns "5", "5, net 4" or "a pick-up". `netSuffix` follows the net score only. */
function describeScore(ball: ScoredBall, holeIndex: number, netSuffix = ''): string {
  const gross = ball.grossScores[holeIndex];
  if (typeof gross !== 'number') return gross === null ? 'a withdrawal' : 'a pick-up';
  const netScore = getItem(ball.netScores, holeIndex);
  return netScore === gross ? String(gross) : `${gross}, net ${netScore}${netSuffix}`;
}

function getBestBall(balls: readonly ScoredBall[], holeIndex: number): ScoredBall {
  return listLowestBalls(balls, holeIndex)[0] ?? getItem(balls, 0);
}

/** Compares the best of `sideBalls` with the best of the other `balls`. */
function describeContest(
  round: PublicRound,
  balls: readonly ScoredBall[],
  sideBalls: readonly ScoredBall[],
  holeIndex: number,
): string {
  if (getBestNetScore(balls, holeIndex) === OUT_OF_HOLE) return NOBODY_HOLED_OUT;
  const opposingBalls = balls.filter((ball) => !sideBalls.includes(ball));
  const [sideBest, opposingBest] = [getBestBall(sideBalls, holeIndex), getBestBall(opposingBalls, holeIndex)];
  const margin = getItem(opposingBest.netScores, holeIndex) - getItem(sideBest.netScores, holeIndex);
  const [lower, higher] = margin >= 0 ? [sideBest, opposingBest] : [opposingBest, sideBest];
  const verb = margin === 0 ? `tied ${getBallName(round, higher)}’s` : 'beat';
  const subject = `${getBallName(round, lower)}’s ${describeScore(lower, holeIndex, ',')}`;
  return `${subject} ${verb} ${describeScore(higher, holeIndex)}`;
}

function explainMatchPlayHoles(round: PublicRound, { match, balls, holeOutcomes }: MatchPlayResult): HoleReason[] {
  const firstSideBalls = getSideBalls(balls, getItem(match.sides, 0));
  return holeOutcomes.map((lead, holeIndex) => ({
    hole: getItem(round.holes, holeIndex),
    outcome: lead === 0 ? 'Halved' : formatWinners(getPlayerNames(round, getLeadingSide(match.sides, lead))),
    reason: describeContest(round, balls, firstSideBalls, holeIndex),
    winningSide: getSideOfLead(lead),
  }));
}

function describeTie(round: PublicRound, tiedBalls: readonly ScoredBall[], holeIndex: number): string {
  const netScore = getBestNetScore(tiedBalls, holeIndex);
  if (netScore === OUT_OF_HOLE) return NOBODY_HOLED_OUT;
  const names = tiedBalls.map((ball) => getBallName(round, ball));
  const subject = names.length > MAX_NAMED_BALLS ? `${names.length} players` : joinNames(names);
  return `${subject} tied on ${tiedBalls.some((ball) => ball.strokes[holeIndex] !== 0) ? 'net ' : ''}${netScore}`;
}

function explainSkinsHoles(round: PublicRound, { balls, holes }: SkinsResult): HoleReason[] {
  return holes.map(({ winnerId, skinCount }, holeIndex) => {
    const lowestBalls = listLowestBalls(balls, holeIndex);
    const skinsText = formatCount(skinCount, 'skin');
    return {
      hole: getItem(round.holes, holeIndex),
      outcome: winnerId ? `${formatWinners(getPlayerNames(round, [winnerId]))} ${skinsText}` : `${skinsText} carried`,
      reason: winnerId
        ? describeContest(round, balls, lowestBalls, holeIndex)
        : describeTie(round, lowestBalls, holeIndex),
      winningSide: null,
    };
  });
}

function explainWolfHoles(round: PublicRound, { balls, holes }: WolfResult): HoleReason[] {
  return holes.map(({ wolfId, partnerId, winnerIds, pointsPerWinner }, holeIndex) => {
    const wolfSideIds = partnerId === null ? [wolfId] : [wolfId, partnerId];
    const [wolfName, partnerName] = getPlayerNames(round, wolfSideIds);
    const pickText = partnerName === undefined ? `${wolfName} went alone` : `${wolfName} picked ${partnerName}`;
    const pointsText = `${formatCount(pointsPerWinner, 'point')}${winnerIds.length > 1 ? ' each' : ''}`;
    return {
      hole: getItem(round.holes, holeIndex),
      outcome: winnerIds.length === 0 ? 'Tied' : `${formatWinners(getPlayerNames(round, winnerIds))} ${pointsText}`,
      reason: `${pickText}. ${describeContest(round, balls, getSideBalls(balls, wolfSideIds), holeIndex)}`,
      winningSide: null,
    };
  });
}

function describeVegasScores(
  round: PublicRound,
  sideBalls: readonly ScoredBall[],
  number: VegasNumber,
  holeIndex: number,
): string[] {
  return sideBalls.map((ball, index) => {
    const countedScore = getItem(number.netScores, index);
    const adjustment = ball.netScores[holeIndex] === countedScore ? '' : `, counted as ${countedScore}`;
    return `${getBallName(round, ball)} ${describeScore(ball, holeIndex)}${adjustment}`;
  });
}

function explainVegasHoles(round: PublicRound, { match, balls, holes }: VegasResult): HoleReason[] {
  return holes.map((numbers, holeIndex) => {
    const margin = numbers[1].value - numbers[0].value;
    const scoreTexts = numbers.flatMap((number, sideIndex) =>
      describeVegasScores(round, getSideBalls(balls, getItem(match.sides, sideIndex)), number, holeIndex),
    );
    const numberTexts = numbers.map(({ value, isFlipped }) => `${value}${isFlipped ? ' (flipped)' : ''}`);
    if (margin < 0) numberTexts.reverse();
    const winnerNames = getPlayerNames(round, getLeadingSide(match.sides, margin));
    return {
      hole: getItem(round.holes, holeIndex),
      outcome: margin === 0 ? 'Tied' : `${formatWinners(winnerNames)} ${formatCount(Math.abs(margin), 'point')}`,
      reason: `${numberTexts.join(margin === 0 ? ' tied ' : ' beat ')}: ${scoreTexts.join('; ')}`,
      winningSide: getSideOfLead(margin),
    };
  });
}

/** Returns one reason for each counted hole of a hole-by-hole game, in playing order. */
export function explainHoles(round: PublicRound, result: Exclude<MatchResult, RankedResult>): HoleReason[] {
  switch (result.kind) {
    case 'matchPlay':
      return explainMatchPlayHoles(round, result);
    case 'skins':
      return explainSkinsHoles(round, result);
    case 'wolf':
      return explainWolfHoles(round, result);
    case 'vegas':
      return explainVegasHoles(round, result);
  }
}

/** Keeps the holes that counted in `bet`. `holes` are those of `explainHoles`. */
export function sliceBetHoles(holes: readonly HoleReason[], bet: Bet): HoleReason[] {
  return holes.slice(bet.startIndex, bet.endIndex - bet.holesLeft);
}

function describeScoreAgainstPar(round: PublicRound, balls: readonly ScoredBall[], holeIndex: number): string {
  if (getBestNetScore(balls, holeIndex) === OUT_OF_HOLE) return 'A pick-up counts as net double bogey';
  const getNetToPar = (ball: ScoredBall): number => getItem(ball.netScores, holeIndex) - getItem(ball.pars, holeIndex);
  const bestBall = balls.reduce((best, ball) => (getNetToPar(ball) < getNetToPar(best) ? ball : best));
  return `${getBallName(round, bestBall)}’s ${describeScore(bestBall, holeIndex, ',')} on a par ${bestBall.pars[holeIndex]}`;
}

/** Returns one reason for each hole that counts towards `standing`. */
export function explainStandingHoles(round: PublicRound, result: RankedResult, standing: RankedStanding): HoleReason[] {
  const balls = getSideBalls(result.balls, standing.playerIds);
  return standing.holeValues.flatMap((value, holeIndex) => {
    if (value === null) return [];
    return {
      hole: getItem(round.holes, holeIndex),
      outcome: isScoredToPar(result.match) ? formatToPar(value) : formatCount(value, 'point'),
      reason: describeScoreAgainstPar(round, balls, holeIndex),
      winningSide: null,
    };
  });
}
