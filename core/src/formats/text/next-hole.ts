import { getItem } from '../../collections';
import { formatCount, joinNames } from '../../format-text';
import { isNassau, type MatchPlayMatch } from '../../rounds/match';
import { getPlayer, getPlayerNames, type PublicRound } from '../../rounds/round';
import { getLeadingSide } from '../match-play';
import type { Bet, MatchPlayResult, MatchResult, RankedResult, VegasResult, WolfResult } from '../result';
import { findWolfPick, LONE_WOLF_POINTS } from '../wolf';
import { isScoredToPar } from './standing-text';

function getBetName(match: MatchPlayMatch, bet: Bet): string {
  if (!isNassau(match)) return 'the match';
  return bet.origin === 'original' ? `the ${bet.segment}` : 'a press';
}

function getLeaderName(round: PublicRound, sides: readonly string[][], lead: number): string {
  return joinNames(getPlayerNames(round, getLeadingSide(sides, lead)));
}

/** A bet is at stake when its leader, or either side when level, decides it by winning the next hole. */
function isAtStake({ lead, holesLeft }: Bet): boolean {
  return Math.abs(lead) + 1 > holesLeft - 1;
}

function describeMatchPlayStake(round: PublicRound, result: MatchPlayResult): string {
  const { match } = result;
  const openBets = result.bets.filter((bet) => !bet.isDecided && bet.startIndex <= result.holesCounted);
  if (openBets.length === 0) return 'no bet in play';
  const betsAtStake = openBets.filter(isAtStake);
  const mainBet = betsAtStake.find((bet) => bet.origin === 'original') ?? betsAtStake[0];
  if (mainBet) {
    const betName = getBetName(match, mainBet);
    if (mainBet.lead === 0) return `the winner takes ${betName}`;
    return `${getLeaderName(round, match.sides, mainBet.lead)} to win ${betName}`;
  }
  if (openBets.length > 1) {
    const newPresses = openBets.filter((bet) => bet.origin !== 'original' && bet.startIndex === result.holesCounted);
    const pressText = newPresses.length > 0 ? `${formatCount(newPresses.length, 'new press', 'new presses')}, ` : '';
    return `${pressText}${openBets.length} bets in play`;
  }
  const { lead } = getItem(openBets, 0);
  if (lead === 0) return 'for the lead';
  if (Math.abs(lead) === 1) return `${getLeaderName(round, match.sides, -lead)} to draw level`;
  return `${getLeaderName(round, match.sides, lead)} to go ${Math.abs(lead) + 1} UP`;
}

function describeWolfStake(round: PublicRound, result: WolfResult): string {
  const wolfId = result.wolfIds[result.holesCounted];
  if (!wolfId) return 'everyone has withdrawn';
  const wolfName = getPlayer(round, wolfId).name;
  const pick = findWolfPick(round, result.match, getItem(round.holes, result.holesCounted), wolfId);
  if (!pick) return `${wolfName} is the wolf`;
  if (pick.partnerId === null) return `${wolfName} alone, for ${LONE_WOLF_POINTS} points`;
  return `${wolfName} & ${getPlayer(round, pick.partnerId).name}, for a point each`;
}

function describeVegasStake(round: PublicRound, { match, margin }: VegasResult): string {
  if (margin === 0) return 'for the lead';
  return `${getLeaderName(round, match.sides, -margin)} need ${Math.abs(margin)} to draw level`;
}

/** Players may be on different holes, so the text names the gap at the top instead of a hole. */
function describeRankedStake(round: PublicRound, { match, standings, holesCounted }: RankedResult): string {
  const [leader, runnerUp] = [getItem(standings, 0), getItem(standings, 1)];
  const holesLeftText = `${round.holes.length - holesCounted} to play`;
  if (runnerUp.isWithdrawn || (isScoredToPar(match) && runnerUp.hasPickUp !== leader.hasPickUp)) return holesLeftText;
  if (runnerUp.rank === 1) return `The next hole is for the lead, ${holesLeftText}`;
  const gapText = formatCount(Math.abs(runnerUp.total - leader.total), isScoredToPar(match) ? 'shot' : 'point');
  return `${joinNames(getPlayerNames(round, runnerUp.playerIds))} ${gapText} back, ${holesLeftText}`;
}

/** Says what the next hole is for, as in "Hole 4: 3 skins" or "Hole 9: Sam to win the front". Null once final. */
export function describeNextHole(round: PublicRound, result: MatchResult): string | null {
  if (result.isFinal) return null;
  const prefix = `Hole ${round.holes[result.holesCounted]}: `;
  switch (result.kind) {
    case 'matchPlay':
      return prefix + describeMatchPlayStake(round, result);
    case 'skins':
      return prefix + formatCount(result.carriedSkinCount + 1, 'skin');
    case 'wolf':
      return prefix + describeWolfStake(round, result);
    case 'vegas':
      return prefix + describeVegasStake(round, result);
    case 'ranked':
      return describeRankedStake(round, result);
  }
}
