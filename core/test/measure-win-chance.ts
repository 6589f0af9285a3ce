/**
 * Prints the Brier score of the win chance over the finished matches in the case file named on the command line,
 * beside that of a model in which every hole is 36% won, 28% halved and 36% lost. Lower is better.
 */
import { readFileSync } from 'node:fs';
import { getOverallBet, listWinChances, scoreRound, sumNumbers } from '../src/index';
import { toRound } from './cases';

const BASELINE_WIN = 0.36;
const BASELINE_HALVE = 0.28;
const CALIBRATION_BIN_COUNT = 5;

const baselineCache = new Map();

function getBaselineChance(lead, holesLeft) {
  if (holesLeft === 0) return (Math.sign(lead) + 1) / 2;
  const key = `${lead}/${holesLeft}`;
  if (!baselineCache.has(key)) {
    const decisive = getBaselineChance(lead + 1, holesLeft - 1) + getBaselineChance(lead - 1, holesLeft - 1);
    baselineCache.set(key, BASELINE_WIN * decisive + BASELINE_HALVE * getBaselineChance(lead, holesLeft - 1));
  }
  return baselineCache.get(key);
}

/** Lists one forecast for each tee on which the match was still undecided. */
function listForecasts({ given }) {
  const round = toRound(given);
  const [result] = scoreRound(round).matches;
  if (result.kind !== 'matchPlay' || !getOverallBet(result.bets).isDecided) return [];
  const chances = listWinChances(round, result);
  const outcome = chances.pop();
  return chances.map((chance, holesPlayed) => {
    const lead = sumNumbers(result.holeOutcomes.slice(0, holesPlayed));
    return { chance, baseline: getBaselineChance(lead, round.holes.length - holesPlayed), outcome };
  });
}

function formatMean(values) {
  return (sumNumbers(values) / values.length).toFixed(4);
}

const [path] = process.argv.slice(2);
if (!path) throw new Error('Usage: npx tsx core/test/measure-win-chance.ts CASE_FILE');
const forecasts = JSON.parse(readFileSync(path, 'utf8')).flatMap(listForecasts);

console.log(`${forecasts.length} forecasts`);
console.log(`Brier score, win chance: ${formatMean(forecasts.map(({ chance, outcome }) => (chance - outcome) ** 2))}`);
console.log(
  `Brier score, 36/28/36:   ${formatMean(forecasts.map(({ baseline, outcome }) => (baseline - outcome) ** 2))}`,
);
for (let bin = 0; bin < CALIBRATION_BIN_COUNT; bin++) {
  const binned = forecasts.filter(
    ({ chance }) => Math.min(Math.floor(chance * CALIBRATION_BIN_COUNT), CALIBRATION_BIN_COUNT - 1) === bin,
  );
  if (binned.length === 0) continue;
  const meanChance = formatMean(binned.map(({ chance }) => chance));
  console.log(`forecast ${meanChance}, outcome ${formatMean(binned.map(({ outcome }) => outcome))} (${binned.length})`);
}
