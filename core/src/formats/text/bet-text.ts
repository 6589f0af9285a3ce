import { formatCount, formatWinners } from '../../format-text';
import { isNassau, type MatchPlayMatch, type Segment } from '../../rounds/match';
import { getPlayerNames, type PublicRound } from '../../rounds/round';
import { formatBetStatus, getLeadingSide } from '../match-play';
import type { Bet, MatchPlayResult, MatchResult } from '../result';

export const SEGMENT_NAMES: Record<Segment, string> = { front: 'Front', back: 'Back', overall: 'Overall' };

/** Returns "Front", "Back press from 14", or "The match" outside a Nassau. */
export function getBetTitle(match: MatchPlayMatch, bet: Bet): string {
  if (!isNassau(match)) return 'The match';
  const segmentName = SEGMENT_NAMES[bet.segment];
  if (bet.origin === 'original') return segmentName;
  return `${segmentName} ${bet.origin === 'autoPress' ? 'automatic press' : 'press'} from ${bet.startHole}`;
}

/** Returns the bet's status, and how a concession or an early end settled it. */
export function describeBet(round: PublicRound, { match, concession }: MatchPlayResult, bet: Bet): string {
  const status = formatBetStatus(round, match, bet);
  if (bet.isDecided) return status;
  if (concession) {
    return `${formatWinners(getPlayerNames(round, getLeadingSide(match.sides, bet.payout)))} by concession`;
  }
  if (round.ending === null) return status;
  return `${status}, ${round.ending === 'void' ? 'then voided' : 'settled as it stood'}`;
}

/** Returns "A wins 3 bets to 2" for a final match of several bets, whose headline covers only the overall. */
export function describeBetTally(round: PublicRound, result: MatchResult): string | null {
  if (result.kind !== 'matchPlay' || result.bets.length === 1 || !result.isFinal) return null;
  const countBets = (payout: number): number => result.bets.filter((bet) => bet.payout === payout).length;
  const lead = Math.sign(countBets(1) - countBets(-1));
  if (lead === 0) return countBets(1) === 0 ? 'No bets won' : `${formatCount(countBets(1), 'bet')} each`;
  const winners = formatWinners(getPlayerNames(round, getLeadingSide(result.match.sides, lead)));
  return `${winners} ${formatCount(countBets(lead), 'bet')} to ${countBets(-lead)}`;
}
