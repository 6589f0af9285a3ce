import { joinNames } from '../format-text';
import { countBetHoles, formatBetMargin, getOverallBet } from '../formats/bets';
import type { MatchPlayResult, MatchResult } from '../formats/result';
import { getMatchTitle } from '../rounds/match';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import { isMatchStarted } from './contests';
import { listTeamIds, type MembersByPlayerId } from './outcomes';

export type PlayState = 'upcoming' | 'live' | 'final';

export interface EventMatchSide {
  name: string;
  teamId: string | null;
  /** True for the side that is ahead, or that won once the match is final. */
  isLeading: boolean;
}

/** A match as a leaderboard shows it. It holds no account or guest ids. */
export interface EventMatch {
  id: string;
  title: string;
  state: PlayState;
  headline: string;
  isVoid: boolean;
  /** Empty unless the match has exactly two sides. */
  sides: EventMatchSide[];
  /** "2 UP", "4&3" or "by 12". Null when level, conceded or without two sides. */
  margin: string | null;
  holesPlayed: number;
  /** The most holes by which the leading side was once down. */
  deficitOvercome: number;
}

function getMatchState(result: MatchResult): PlayState {
  if (result.isFinal) return 'final';
  return isMatchStarted(result) ? 'live' : 'upcoming';
}

function formatMargin(result: MatchResult): string | null {
  if (result.leaderIds.length === 0) return null;
  if (result.kind === 'vegas') return `by ${Math.abs(result.margin)}`;
  if (result.kind !== 'matchPlay') return null;
  const bet = getOverallBet(result.bets);
  return result.concession && !bet.isDecided ? null : formatBetMargin(bet);
}

function getDeficitOvercome({ bets, holeOutcomes }: MatchPlayResult): number {
  const bet = getOverallBet(bets);
  let deficit = 0;
  let maxDeficit = 0;
  for (const outcome of holeOutcomes.slice(0, countBetHoles(bet))) {
    deficit -= outcome * bet.payout;
    maxDeficit = Math.max(maxDeficit, deficit);
  }
  return maxDeficit;
}

export function createEventMatch(
  round: PublicRound,

  result: MatchResult,
  members: MembersByPlayerId,
): EventMatch {
  const { match } = result;
  const sides = 'sides' in match && match.sides.length === 2 ? match.sides : [];
  const isMatchPlay = result.kind === 'matchPlay';
  return {
    id: match.id,
    title: getMatchTitle(match),
    state: getMatchState(result),
    headline: result.headline,
    isVoid: result.isVoid,
    sides: sides.map((playerIds) => {
      const [teamId = null, ...otherTeamIds] = listTeamIds(playerIds, members);
      return {
        name: joinNames(getPlayerNames(round, playerIds)),
        teamId: otherTeamIds.length === 0 ? teamId : null,
        isLeading: playerIds.some((playerId) => result.leaderIds.includes(playerId)),
      };
    }),
    margin: formatMargin(result),
    holesPlayed: isMatchPlay ? countBetHoles(getOverallBet(result.bets)) : result.holesCounted,
    deficitOvercome: isMatchPlay ? getDeficitOvercome(result) : 0,
  };
}
