import { getItem, requireDefined } from '../../collections';
import { formatCount, formatDecimal, joinNames } from '../../format-text';
import { getMatchPlayerIds } from '../../rounds/match';
import { getPlayerNames, type PublicRound } from '../../rounds/round';
import type { MatchPlayResult, MatchResult, RankedResult, SkinsResult } from '../result';
import type { Standing, VegasResult, WolfResult } from '../result';
import { settleSides } from '../settlement';
import { describeBet, getBetTitle } from './bet-text';
import { explainHoles, explainStandingHoles, sliceBetHoles, type HoleReason } from './hole-reasons';
import { formatStandingTotal, isScoredToPar } from './standing-text';

/** One part of a player's points in a match: a bet, a skin, an opponent or a finishing position. */
interface PointReason {
  title: string;
  reason: string;
  points: number;
  holes: HoleReason[];
}

function getStanding<Row extends Standing>(standings: readonly Row[], playerId: string): Row {
  const standing = standings.find(({ playerIds }) => playerIds.includes(playerId));
  return requireDefined(standing, 'the standing of playerId');
}

function explainBetPoints(round: PublicRound, result: MatchPlayResult, playerId: string): PointReason[] {
  const { match } = result;
  const holes = explainHoles(round, result);
  return result.bets.map((bet) => ({
    title: getBetTitle(match, bet),
    reason: describeBet(round, result, bet),
    points: settleSides(match.sides, bet.payout, match.stake)[playerId] ?? 0,
    holes: sliceBetHoles(holes, bet),
  }));
}

/** Pairwise settlement equals every other player paying each winner the stake for each skin of their share. */
function getSkinsPoints(result: SkinsResult, playerId: string, winnerIds: string[], skinCount: number): number {
  if (winnerIds.length === 0) return 0;
  const share = winnerIds.includes(playerId) ? skinCount / winnerIds.length : 0;
  return (share * result.balls.length - skinCount) * result.match.stake;
}

function describeCarry(round: PublicRound, { carrySharerIds, isFinal }: SkinsResult): string {
  if (carrySharerIds.length === 0) return isFinal ? 'Voided' : 'Still to be won';
  return `Split by ${joinNames(getPlayerNames(round, carrySharerIds))}, lowest on the last hole counted`;
}

function explainSkinsPoints(round: PublicRound, result: SkinsResult, playerId: string): PointReason[] {
  const holes = explainHoles(round, result);
  const reasons = result.holes.flatMap(({ winnerId, skinCount }, holeIndex) => {
    if (winnerId === null) return [];
    const { hole, outcome } = getItem(holes, holeIndex);
    return {
      title: `Hole ${hole}: ${outcome}`,
      reason: `${formatCount(skinCount * result.match.stake, 'point')} from each other player`,
      points: getSkinsPoints(result, playerId, [winnerId], skinCount),
      holes: holes.slice(holeIndex + 1 - skinCount, holeIndex + 1),
    };
  });
  if (result.carriedSkinCount > 0) {
    reasons.push({
      title: `${formatCount(result.carriedSkinCount, 'skin')} carried`,
      reason: describeCarry(round, result),
      points: getSkinsPoints(result, playerId, result.carrySharerIds, result.carriedSkinCount),
      holes: holes.slice(-result.carriedSkinCount),
    });
  }
  return reasons;
}

function explainWolfPoints(round: PublicRound, result: WolfResult, playerId: string): PointReason[] {
  const { match, standings } = result;
  const holes = explainHoles(round, result);
  const ownTotal = getStanding(standings, playerId).total;
  return match.playerIds
    .filter((opponentId) => opponentId !== playerId)
    .map((opponentId) => {
      const opponentTotal = getStanding(standings, opponentId).total;
      return {
        title: `Against ${joinNames(getPlayerNames(round, [opponentId]))}`,
        reason: `${ownTotal} to ${opponentTotal} in wolf points, at a stake of ${formatDecimal(match.stake)}`,
        points: (ownTotal - opponentTotal) * match.stake,
        holes: holes.filter((_hole, holeIndex) => {
          const { winnerIds } = getItem(result.holes, holeIndex);
          return winnerIds.includes(playerId) !== winnerIds.includes(opponentId);
        }),
      };
    });
}

function explainVegasPoints(round: PublicRound, result: VegasResult, playerId: string): PointReason {
  return {
    title: 'The margin',
    reason: `${Math.abs(result.margin)}, at a stake of ${formatDecimal(result.match.stake)}`,
    points: result.points[playerId] ?? 0,
    holes: explainHoles(round, result),
  };
}

function describePot({ match, leaderIds }: RankedResult, playerId: string): string {
  if (leaderIds.length === 0) return 'Without a winner, nobody pays';
  const stakeText = formatCount(match.stake, 'point');
  if (!leaderIds.includes(playerId)) return `Pays ${stakeText} to first place`;
  const payersText = formatCount(getMatchPlayerIds(match).length - leaderIds.length, 'player');
  return `${stakeText} each from ${payersText}${leaderIds.length > 1 ? `, shared by ${leaderIds.length}` : ''}`;
}

function explainRankedPoints(round: PublicRound, result: RankedResult, playerId: string): PointReason {
  const standing = getStanding(result.standings, playerId);
  const pickUpText = standing.hasPickUp && isScoredToPar(result.match) ? ', with a pick-up' : '';
  const totalText = standing.isWithdrawn
    ? 'withdrawn'
    : `on ${formatStandingTotal(result.match, standing.total)}${pickUpText}`;
  return {
    title: `Place ${standing.rank} of ${result.standings.length}, ${totalText}`,
    reason: describePot(result, playerId),
    points: result.points[playerId] ?? 0,
    holes: explainStandingHoles(round, result, standing),
  };
}

/** Splits the points of `playerId`, who is in the match, into parts that sum to them. */
export function explainPoints(round: PublicRound, result: MatchResult, playerId: string): PointReason[] {
  switch (result.kind) {
    case 'matchPlay':
      return explainBetPoints(round, result, playerId);
    case 'skins':
      return explainSkinsPoints(round, result, playerId);
    case 'wolf':
      return explainWolfPoints(round, result, playerId);
    case 'vegas':
      return [explainVegasPoints(round, result, playerId)];
    case 'ranked':
      return [explainRankedPoints(round, result, playerId)];
  }
}
