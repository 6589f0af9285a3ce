import { getItem } from '../collections';
import { formatWinners, joinNames } from '../format-text';
import type { MatchPlayMatch, Side } from '../rounds/match';
import { getPlayerNames, type PublicRound } from '../rounds/round';
import { countBetHoles, formatBetMargin, getOverallBet, listBets } from './bets';
import { NO_RESULT, NOT_STARTED } from './ranking';
import type { Bet, MatchPlayResult } from './result';
import { countEnteredHoles, getBestNetScore, getSideBalls, type ScoredBall } from './scored-ball';
import { settleSides } from './settlement';

/** Returns the first side's players for a positive `lead`, the second side's for a negative one. */
export function getLeadingSide(sides: readonly string[][], lead: number): string[] {
  return lead === 0 ? [] : getItem(sides, lead > 0 ? 0 : 1);
}

/** Returns "A" for a positive `lead`, "B" for a negative one, and null when level. */
export function getSideOfLead(lead: number): Side | null {
  if (lead === 0) return null;
  return lead > 0 ? 'A' : 'B';
}

/** Formats a bet as "A 2 UP thru 7", "All square thru 7", "A wins 4&3" or "Halved". */
export function formatBetStatus(round: PublicRound, match: MatchPlayMatch, bet: Bet): string {
  const holesPlayed = countBetHoles(bet);
  if (holesPlayed === 0) return NOT_STARTED;
  if (bet.lead === 0) return bet.isDecided ? 'Halved' : `All square thru ${holesPlayed}`;
  const names = getPlayerNames(round, getLeadingSide(match.sides, bet.lead));
  if (bet.isDecided) return `${formatWinners(names)} ${formatBetMargin(bet)}`;
  return `${joinNames(names)} ${formatBetMargin(bet)} thru ${holesPlayed}`;
}

/** Formats an overall bet that a concession or an early end stopped before the scores decided it. */
function formatStoppedBet(round: PublicRound, match: MatchPlayMatch, bet: Bet, isConceded: boolean): string {
  const holesPlayed = countBetHoles(bet);
  if (bet.payout === 0) return `Halved thru ${holesPlayed}`;
  const winners = formatWinners(getPlayerNames(round, getLeadingSide(match.sides, bet.payout)));
  return isConceded ? `${winners} by concession` : `${winners} ${formatBetMargin(bet)} thru ${holesPlayed}`;
}

/** Scores every two-sided match-play format, with or without Nassau bets. */
export function scoreMatchPlay(round: PublicRound, match: MatchPlayMatch, balls: ScoredBall[]): MatchPlayResult {
  const concession = round.concessions.find(({ matchId }) => matchId === match.id) ?? null;
  const holesCounted = Math.min(
    countEnteredHoles(balls, round.holes.length),
    concession?.holesCounted ?? round.holes.length,
  );
  const firstSideBalls = getSideBalls(balls, getItem(match.sides, 0));
  const secondSideBalls = getSideBalls(balls, getItem(match.sides, 1));
  const holeOutcomes: number[] = [];
  for (let holeIndex = 0; holeIndex < holesCounted; holeIndex++) {
    holeOutcomes.push(
      Math.sign(getBestNetScore(secondSideBalls, holeIndex) - getBestNetScore(firstSideBalls, holeIndex)),
    );
  }

  const bets = listBets(round, match, holeOutcomes, concession);
  const overallBet = getOverallBet(bets);
  const isConceded = concession !== null;
  const isStopped = isConceded || round.ending !== null;
  const isVoid = isStopped && !isConceded && !overallBet.isDecided && (round.ending === 'void' || holesCounted === 0);
  const status = formatBetStatus(round, match, overallBet);
  let headline = status;
  if (isVoid) headline = bets.some((bet) => bet.payout !== 0) ? 'No overall result' : NO_RESULT;
  else if (isStopped && !overallBet.isDecided) headline = formatStoppedBet(round, match, overallBet, isConceded);

  return {
    kind: 'matchPlay',
    match,
    balls,
    holesCounted,
    isFinal: isStopped || bets.every((bet) => bet.isDecided),
    isVoid,
    status,
    headline,
    leaderIds: getLeadingSide(match.sides, overallBet.payout),
    points: settleSides(
      match.sides,
      bets.reduce((betsWon, bet) => betsWon + bet.payout, 0),
      match.stake,
    ),
    holeOutcomes,
    bets,
    isDormie: !isStopped && !overallBet.isDecided && Math.abs(overallBet.lead) === overallBet.holesLeft,
    concession,
  };
}
