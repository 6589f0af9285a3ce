import { getItem, requireDefined } from '../collections';
import { isNassau, type MatchPlayMatch, type Segment } from '../rounds/match';
import type { Concession, PublicRound } from '../rounds/round';
import type { Bet } from './result';

const AUTO_PRESS_DEFICIT = 2;

interface SegmentRange {
  segment: Segment;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export function listSegmentRanges(match: MatchPlayMatch, holeCount: number): SegmentRange[] {
  const overall: SegmentRange = { segment: 'overall', startIndex: 0, endIndex: holeCount };
  if (!isNassau(match) || holeCount < 18) return [overall];
  return [{ segment: 'front', startIndex: 0, endIndex: 9 }, { segment: 'back', startIndex: 9, endIndex: 18 }, overall];
}

export function canPressSegment(match: MatchPlayMatch, segment: Segment): boolean {
  return isNassau(match) && (segment !== 'overall' || match.canPressOverall);
}

type BetProgress = Pick<Bet, 'lead' | 'holesLeft' | 'isDecided'>;

/** Accumulates hole outcomes until the lead exceeds the holes left; later holes cannot change it. */
export function getBetProgress(holeOutcomes: readonly number[], startIndex: number, endIndex: number): BetProgress {
  const countedEndIndex = Math.min(endIndex, holeOutcomes.length);
  let lead = 0;
  let holesLeft = endIndex - startIndex;
  for (let holeIndex = startIndex; holeIndex < countedEndIndex && Math.abs(lead) <= holesLeft; holeIndex++) {
    lead += getItem(holeOutcomes, holeIndex);
    holesLeft--;
  }
  return { lead, holesLeft, isDecided: holesLeft === 0 || Math.abs(lead) > holesLeft };
}

type BetStart = Pick<Bet, 'startIndex' | 'origin'>;

/** Lists the segment's original bet, its stored presses and its derived presses, in playing order. */
function listBetStarts(
  round: PublicRound,
  match: MatchPlayMatch,
  range: SegmentRange,
  holeOutcomes: readonly number[],
): BetStart[] {
  const starts: BetStart[] = [{ startIndex: range.startIndex, origin: 'original' }];
  if (!canPressSegment(match, range.segment)) return starts;

  const manualStartIndexes = round.presses
    .filter((press) => press.matchId === match.id && press.segment === range.segment)
    .map((press) => round.holes.indexOf(press.startHole));
  let newestBetLead = 0;
  for (let startIndex = range.startIndex + 1; startIndex < range.endIndex; startIndex++) {
    newestBetLead += holeOutcomes[startIndex - 1] ?? 0;
    const isAutomatic = match.pressRule === 'auto2down' && Math.abs(newestBetLead) >= AUTO_PRESS_DEFICIT;
    if (isAutomatic || manualStartIndexes.includes(startIndex)) {
      starts.push({ startIndex, origin: isAutomatic ? 'autoPress' : 'manualPress' });
      newestBetLead = 0;
    }
  }
  return starts;
}

function getPayout(round: PublicRound, progress: BetProgress, concession: Concession | null): number {
  if (progress.isDecided) return Math.sign(progress.lead);
  if (concession) return concession.side === 'A' ? -1 : 1;
  return round.ending === 'void' ? 0 : Math.sign(progress.lead);
}

export function listBets(
  round: PublicRound,
  match: MatchPlayMatch,
  holeOutcomes: readonly number[],
  concession: Concession | null,
): Bet[] {
  const bets: Bet[] = [];
  for (const range of listSegmentRanges(match, round.holes.length)) {
    for (const { startIndex, origin } of listBetStarts(round, match, range, holeOutcomes)) {
      const progress = getBetProgress(holeOutcomes, startIndex, range.endIndex);
      bets.push({
        segment: range.segment,
        origin,
        startHole: getItem(round.holes, startIndex),
        startIndex,
        endIndex: range.endIndex,
        lead: progress.lead,
        holesLeft: progress.holesLeft,
        isDecided: progress.isDecided,
        payout: getPayout(round, progress, concession),
      });
    }
  }
  return bets;
}

export function getOverallBet(bets: readonly Bet[]): Bet {
  return requireDefined(
    bets.find((bet) => bet.segment === 'overall'),
    'the overall bet',
  );
}

export function countBetHoles(bet: Bet): number {
  return bet.endIndex - bet.startIndex - bet.holesLeft;
}

/** Returns the number of holes from the first one played to the last one that counted in any of `bets`. */
export function countMatchHoles(bets: readonly Bet[]): number {
  return Math.max(0, ...bets.filter((bet) => countBetHoles(bet) > 0).map((bet) => bet.endIndex - bet.holesLeft));
}

/** Formats the size of a non-zero lead: "2 UP", or "4&3" when the bet was closed out early. */
export function formatBetMargin({ lead, holesLeft, isDecided }: BetProgress): string {
  return isDecided && holesLeft > 0 ? `${Math.abs(lead)}&${holesLeft}` : `${Math.abs(lead)} UP`;
}
