import { getItem } from '../collections';
import type { Press, PublicRound } from '../rounds/round';
import { canPressSegment, getBetProgress, listSegmentRanges } from './bets';
import type { MatchPlayResult } from './result';

/** Lists the presses that the rules allow from the hole at `startIndex`, whether or not they are open already. */
export function listLegalPresses(
  round: PublicRound,

  result: MatchPlayResult,
  startIndex: number,
): Press[] {
  if (startIndex > result.holesCounted) return [];
  const { match } = result;
  const earlierOutcomes = result.holeOutcomes.slice(0, startIndex);
  const presses: Press[] = [];
  for (const { segment, startIndex: segmentStartIndex, endIndex } of listSegmentRanges(match, round.holes.length)) {
    if (!canPressSegment(match, segment) || startIndex <= segmentStartIndex || startIndex >= endIndex) continue;
    const earlierBets = result.bets.filter((bet) => bet.segment === segment && bet.startIndex < startIndex);
    const newestBet = getItem(earlierBets, earlierBets.length - 1);
    const { lead } = getBetProgress(earlierOutcomes, newestBet.startIndex, endIndex);
    if (lead === 0) continue;
    presses.push({
      matchId: match.id,
      segment,
      startHole: getItem(round.holes, startIndex),
      bySide: lead < 0 ? 'A' : 'B',
    });
  }
  return presses;
}

/** Lists the presses that can be opened now, from the next hole. */
export function listAvailablePresses(round: PublicRound, result: MatchPlayResult): Press[] {
  if (round.ending !== null || result.concession) return [];
  return listLegalPresses(round, result, result.holesCounted).filter(
    (press) => !result.bets.some((bet) => bet.segment === press.segment && bet.startHole === press.startHole),
  );
}
