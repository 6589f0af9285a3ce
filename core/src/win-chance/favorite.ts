import { joinNames } from '../format-text';
import { getOverallBet } from '../formats/bets';
import { getLeadingSide } from '../formats/match-play';
import type { MatchResult } from '../formats/result';
import type { Match } from '../rounds/match';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import { getWinChance } from './bet-chance';

/** An undecided match is never shown as certain. */
const MAX_LIVE_PERCENTAGE = 99;

export interface Favorite {
  /** Null when both sides round to 50%. */
  name: string | null;
  percentage: number;
}

/** Returns the likelier winner of the overall bet, or null unless `match` is match play that is still undecided. */
export function findFavorite(round: PublicRound, match: Match, result: MatchResult): Favorite | null {
  if (result.kind !== 'matchPlay' || !('nassau' in match)) return null;
  if (result.isFinal || getOverallBet(result.bets).isDecided) return null;
  const edge = getWinChance(round, match, result) - 0.5;
  const percentage = Math.min(50 + Math.round(Math.abs(edge) * 100), MAX_LIVE_PERCENTAGE);
  const name = percentage === 50 ? null : joinNames(getPlayerNames(round, getLeadingSide(match.sides, edge)));
  return { name, percentage };
}
