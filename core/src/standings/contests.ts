import { countBetHoles } from '../formats/bets';
import type { Bet, MatchResult } from '../formats/result';
import type { EventSettings } from '../events/settings';
import type { PublicRound } from '../rounds/round';

export interface Entrant {
  playerIds: string[];
  rank: number;
}

/** The unit that is worth one win: a match, or one bet of a Nassau. */
export interface Contest {
  /** Ranked as they stand. */
  entrants: Entrant[];
  isStarted: boolean;
  /** Null outside match play. */
  bet: Bet | null;
}

/** `lead` is positive when the first side is ahead. */
function rankSides(sides: readonly string[][], lead: number): Entrant[] {
  return sides.map((playerIds, index) => ({ playerIds, rank: (index === 0 ? lead : -lead) < 0 ? 2 : 1 }));
}

export function isMatchStarted(result: MatchResult): boolean {
  if (result.kind === 'ranked') return result.standings.some((standing) => standing.holesPlayed > 0);
  return result.holesCounted > 0;
}

/** A conceded bet has a payout even when none of its holes was played. */
function isBetStarted(bet: Bet): boolean {
  return bet.payout !== 0 || countBetHoles(bet) > 0;
}

function isBetVoid(round: PublicRound, bet: Bet): boolean {
  if (round.ending === null || bet.isDecided || bet.payout !== 0) return false;
  return round.ending === 'void' || !isBetStarted(bet);
}

/** Lists the contests of a match, without presses and without anything void. */
export function listContests(
  round: PublicRound,

  result: MatchResult,
  nassauCounting: EventSettings['nassauCounting'],
): Contest[] {
  const sides = 'sides' in result.match ? result.match.sides : [];
  if (result.kind === 'matchPlay') {
    return result.bets
      .filter((bet) => bet.origin === 'original' && (nassauCounting === 'eachBet' || bet.segment === 'overall'))
      .filter((bet) => !isBetVoid(round, bet))
      .map((bet) => ({ entrants: rankSides(sides, bet.payout), isStarted: isBetStarted(bet), bet }));
  }
  if (result.isVoid) return [];
  const entrants = result.kind === 'vegas' ? rankSides(sides, result.margin) : result.standings;
  return [{ entrants, isStarted: isMatchStarted(result), bet: null }];
}
