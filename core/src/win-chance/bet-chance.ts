import { createRange } from '../collections';
import { getBetProgress, getOverallBet } from '../formats/bets';
import type { Bet, MatchPlayResult } from '../formats/result';
import type { PublicRound } from '../rounds/round';
import { convolveChances, createCertainChance, type Chance } from './chance';
import { listHoleChances } from './hole-chance';

/**
 * No handicap is exact and form varies, by about three strokes a round for each side. These are the three-point
 * Gauss-Hermite nodes of that difference, as factors on the odds of winning every hole.
 */
const FORM_SCENARIOS = [
  { weight: 1 / 6, factor: 1.35 },
  { weight: 2 / 3, factor: 1 },
  { weight: 1 / 6, factor: 1 / 1.35 },
];

const SHARE_PRECISION = 1e12;

function applyForm({ win, halve, lose }: Chance, factor: number): Chance {
  const total = win * factor + halve + lose / factor;
  return { win: (win * factor) / total, halve: halve / total, lose: lose / factor / total };
}

/** Holes after a close-out cannot change the sign of the lead, so the lead after the last hole decides the bet. */
function getChanceFromLead(lead: number, holeChances: readonly Chance[]): Chance {
  if (Math.abs(lead) > holeChances.length || holeChances.length === 0) return createCertainChance(lead);
  const chance = { win: 0, halve: 0, lose: 0 };
  for (const { weight, factor } of FORM_SCENARIOS) {
    const scenarioChances = holeChances.map((holeChance) => applyForm(holeChance, factor));
    const { win, halve, lose } = convolveChances(lead, scenarioChances);
    chance.win += weight * win;
    chance.halve += weight * halve;
    chance.lose += weight * lose;
  }
  return chance;
}

/**
 * Returns the first side's chance in one of `result.bets`. A bet that is decided, conceded or ended early is certain;
 * a void bet pays neither side, so it is reported as halved.
 */
export function getBetChance(round: PublicRound, result: MatchPlayResult, bet: Bet): Chance {
  if (bet.isDecided || result.isFinal) return createCertainChance(bet.payout);
  const holeChances = listHoleChances(round, result.match, result.balls, bet.endIndex - bet.holesLeft, bet.endIndex);
  return getChanceFromLead(bet.lead, holeChances);
}

/** Reduces `chance` to one figure from 0 to 1, in which a half counts 0.5. */
function getExpectedShare({ win, lose }: Chance): number {
  // Rounding removes floating-point error, so that an even match is exactly 0.5.
  return Math.round((0.5 + (win - lose) / 2) * SHARE_PRECISION) / SHARE_PRECISION;
}

/** Returns the first side's expected share of the overall bet. */
export function getWinChance(round: PublicRound, result: MatchPlayResult): number {
  return getExpectedShare(getBetChance(round, result, getOverallBet(result.bets)));
}

/** Returns the first side's win chance on the first tee and after each hole that counted in the overall bet. */
export function listWinChances(round: PublicRound, result: MatchPlayResult): number[] {
  const { endIndex, holesLeft } = getOverallBet(result.bets);
  const startingBalls = result.balls.map((ball) => ({ ...ball, isWithdrawn: false }));
  const chancesBeforeWithdrawals = listHoleChances(round, result.match, startingBalls, 0, endIndex);
  const chancesAfterWithdrawals = listHoleChances(round, result.match, result.balls, 0, endIndex);

  return createRange(0, endIndex - holesLeft).map((holesPlayed) => {
    const isBeforeWithdrawals = result.balls.some((ball) => ball.isWithdrawn && ball.grossScores[holesPlayed]);
    const holeChances = isBeforeWithdrawals ? chancesBeforeWithdrawals : chancesAfterWithdrawals;
    const { lead } = getBetProgress(result.holeOutcomes.slice(0, holesPlayed), 0, endIndex);
    return getExpectedShare(getChanceFromLead(lead, holeChances.slice(holesPlayed)));
  });
}
