/** Probabilities of consecutive scores against par. Index 0 is `LOWEST_TO_PAR`; the last entry holds the tail. */
export type ScoreDistribution = number[];

export const LOWEST_TO_PAR = -1;
const SCORE_COUNT = 12;

/**
 * The product of the mean strokes gained and the mean strokes dropped on a hole. It gives a scratch player about
 * two and a half birdies a round, and an 18 handicap one in four rounds.
 */
const GAIN_DROP_PRODUCT = 0.075;
/** The share of dropped strokes that are a routine bogey, which happens at most once on a hole. */
const ROUTINE_BOGEY_SHARE = 0.35;
const MAX_EVENT_PROBABILITY = 0.9;

/**
 * Models a hole's score as par, less at most one stroke gained, plus at most one routine bogey, plus a
 * Poisson-distributed number of mistakes. The result is skewed towards high scores and widens as `meanToPar` rises.
 */
export function createScoreDistribution(meanToPar: number): ScoreDistribution {
  const meanDropped = (meanToPar + Math.sqrt(meanToPar ** 2 + 4 * GAIN_DROP_PRODUCT)) / 2;
  const gainProbability = Math.min(meanDropped - meanToPar, MAX_EVENT_PROBABILITY);
  const bogeyProbability = Math.min(meanDropped * ROUTINE_BOGEY_SHARE, MAX_EVENT_PROBABILITY);
  const meanMistakes = meanDropped - bogeyProbability;

  const birdieWeight = gainProbability * (1 - bogeyProbability);
  const bogeyWeight = (1 - gainProbability) * bogeyProbability;
  const parWeight = 1 - birdieWeight - bogeyWeight;

  const mistakeProbabilities: number[] = [];
  const distribution: ScoreDistribution = [];
  let mistakeProbability = Math.exp(-meanMistakes);
  let tailProbability = 1;
  for (let index = 0; index < SCORE_COUNT - 1; index++) {
    mistakeProbabilities.push(mistakeProbability);
    const probability =
      birdieWeight * mistakeProbability +
      parWeight * (mistakeProbabilities[index - 1] ?? 0) +
      bogeyWeight * (mistakeProbabilities[index - 2] ?? 0);
    distribution.push(probability);
    tailProbability -= probability;
    mistakeProbability *= meanMistakes / (index + 1);
  }
  distribution.push(Math.max(tailProbability, 0));
  return distribution;
}
