import { joinNames } from '../format-text';
import { getOverallBet } from '../formats/bets';
import { getLeadingSide } from '../formats/match-play';
import type { MatchResult } from '../formats/result';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import { getWinChance } from './bet-chance';

/** An undecided match is never shown as certain. */
const MAX_LIVE_PERCENTAGE = 99;

interface Favorite {
  /** Null when both sides round to 50%. */
  name: string | null;
  percentage: number;
}

/** Returns the likelier winner of the overall bet, or null unless `result` is match play that is still undecided. */
export function findFavorite(round: PublicRound, result: MatchResult): Favorite | null {
  if (result.kind !== 'matchPlay' || result.isFinal || getOverallBet(result.bets).isDecided) return null;
  const edge = getWinChance(round, result) - 0.5;
  const percentage = Math.min(50 + Math.round(Math.abs(edge) * 100), MAX_LIVE_PERCENTAGE);
  const name = percentage === 50 ? null : joinNames(getPlayerNames(round, getLeadingSide(result.match.sides, edge)));
  return { name, percentage };
}
