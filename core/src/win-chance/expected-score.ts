import { getItem, sumNumbers } from '../collections';
import { getDefaultAllowances } from '../handicaps/allowance';
import type { Match } from '../rounds/match';
import type { PlayerCard } from '../rounds/player-card';

/**
 * A handicap averages the best 8 of 20 rounds, so a typical round is worse than it: by about two and a half strokes
 * at scratch and four and a half at 20.
 */
const SCRATCH_MEAN_TO_PAR_PER_HOLE = 2.5 / 18;
const STROKES_PER_HANDICAP_STROKE = 1.1;

/** Strokes a hole that choosing the best shot saves scratch players, for each doubling of the side's size. */
const SCRAMBLE_SAVING_PER_HOLE = 5 / 18;
const SHAMBLE_SAVING_PER_HOLE = 1.5 / 18;

/** How much harder than average the hardest hole plays: a fixed part, and a part of the player's mean over par. */
const DIFFICULTY_STROKES = 0.15;
const DIFFICULTY_SHARE = 0.1;

/** Returns the course handicap of a single player who would score as the ball does. */
function getEquivalentHandicap(match: Match, cards: readonly PlayerCard[], sideSize: number): number {
  const handicaps = cards.map((card) => card.courseHandicap).sort((left, right) => left - right);
  const isBestShotChosen = sideSize > 1 && (match.format === 'scramble' || match.format === 'shamble');
  if (!isBestShotChosen) return sumNumbers(handicaps) / handicaps.length;
  const allowances = getDefaultAllowances(match, cards.length);
  return sumNumbers(handicaps.map((handicap, index) => (handicap * getItem(allowances, index)) / 100));
}

function getTeamSaving(match: Match, sideSize: number): number {
  if (match.format === 'scramble') return SCRAMBLE_SAVING_PER_HOLE * Math.log2(sideSize);
  return match.format === 'shamble' ? SHAMBLE_SAVING_PER_HOLE * Math.log2(sideSize) : 0;
}

/** Returns a ball's mean gross score against par on each hole, in playing order. `cards` are the ball's players. */
export function listMeansToPar(match: Match, cards: readonly PlayerCard[], sideSize: number): number[] {
  const { pars, holeRanks, totalPar } = getItem(cards, 0);
  const handicapStrokes = getEquivalentHandicap(match, cards, sideSize) * STROKES_PER_HANDICAP_STROKE;
  const scratchMean = SCRATCH_MEAN_TO_PAR_PER_HOLE - getTeamSaving(match, sideSize);

  return pars.map((par, holeIndex) => {
    const mean = scratchMean + (handicapStrokes * par) / totalPar;
    // 1 on the hardest hole and −1 on the easiest.
    const difficulty = 1 - (2 * (getItem(holeRanks, holeIndex) - 1)) / (pars.length - 1);
    return mean + difficulty * (DIFFICULTY_STROKES + DIFFICULTY_SHARE * mean);
  });
}
