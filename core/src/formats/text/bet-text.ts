import { formatWinners } from '../../format-text';
import { isNassau, type MatchPlayMatch, type Segment } from '../../rounds/match';
import { getPlayerNames, type PublicRound } from '../../rounds/round';
import { formatBetStatus, getLeadingSide } from '../match-play';
import type { Bet } from '../result';

export const SEGMENT_NAMES: Record<Segment, string> = { front: 'Front', back: 'Back', overall: 'Overall' };

/** Returns "Front", "Back press from 14", or "The match" outside a Nassau. */
export function getBetTitle(match: MatchPlayMatch, bet: Bet): string {
  if (!isNassau(match)) return 'The match';
  const segmentName = SEGMENT_NAMES[bet.segment];
  if (bet.origin === 'original') return segmentName;
  return `${segmentName} ${bet.origin === 'autoPress' ? 'automatic press' : 'press'} from ${bet.startHole}`;
}

/** Returns the bet's status, and how a concession or an early end settled it. */
export function describeBet(round: PublicRound, match: MatchPlayMatch, bet: Bet): string {
  const status = formatBetStatus(round, match, bet);
  if (bet.isDecided) return status;
  if (round.concessions.some(({ matchId }) => matchId === match.id)) {
    return `${formatWinners(getPlayerNames(round, getLeadingSide(match.sides, bet.payout)))} by concession`;
  }
  if (round.ending === null) return status;
  return `${status}, ${round.ending === 'void' ? 'then voided' : 'settled as it stood'}`;
}
