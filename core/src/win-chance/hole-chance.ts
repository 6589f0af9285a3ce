import { getItem } from '../collections';
import { getSideBalls, type ScoredBall } from '../formats/scored-ball';
import type { MatchPlayMatch } from '../rounds/match';
import { createPlayerCards, getPlayerCard, type PlayerCard } from '../rounds/player-card';
import type { PublicRound } from '../rounds/round';
import { createCertainChance, type Chance } from './chance';
import { listMeansToPar } from './expected-score';
import { createScoreDistribution, LOWEST_TO_PAR, type ScoreDistribution } from './score-distribution';

interface BallModel {
  ball: ScoredBall;
  meansToPar: number[];
}

interface NetDistribution {
  lowestScore: number;
  probabilities: ScoreDistribution;
}

function createNetDistribution({ ball, meansToPar }: BallModel, holeIndex: number): NetDistribution {
  return {
    lowestScore: getItem(ball.pars, holeIndex) + LOWEST_TO_PAR - getItem(ball.strokes, holeIndex),
    probabilities: createScoreDistribution(getItem(meansToPar, holeIndex)),
  };
}

/** Returns the probability that every ball scores at least each score, from `lowestScore` up. */
function listSurvivalProbabilities(
  distributions: readonly NetDistribution[],
  lowestScore: number,
  scoreCount: number,
): number[] {
  const survivals = new Array<number>(scoreCount + 1).fill(1);
  for (const distribution of distributions) {
    let ballSurvival = 1;
    for (let index = 0; index <= scoreCount; index++) {
      survivals[index] = getItem(survivals, index) * Math.max(ballSurvival, 0);
      const offset = lowestScore + index - distribution.lowestScore;
      if (offset >= 0) ballSurvival -= distribution.probabilities[offset] ?? 0;
    }
  }
  return survivals;
}

/** Compares the best net ball of each side. A side with no ball left loses the hole. */
function compareSides(firstSide: readonly NetDistribution[], secondSide: readonly NetDistribution[]): Chance {
  if (firstSide.length === 0 || secondSide.length === 0) {
    return createCertainChance(firstSide.length - secondSide.length);
  }
  const distributions = [...firstSide, ...secondSide];
  const lowestScore = Math.min(...distributions.map((distribution) => distribution.lowestScore));
  const endScore = Math.max(...distributions.map((item) => item.lowestScore + item.probabilities.length));
  const scoreCount = endScore - lowestScore;
  const first = listSurvivalProbabilities(firstSide, lowestScore, scoreCount);
  const second = listSurvivalProbabilities(secondSide, lowestScore, scoreCount);

  let win = 0;
  let lose = 0;
  for (let index = 0; index < scoreCount; index++) {
    win += (getItem(first, index) - getItem(first, index + 1)) * getItem(second, index + 1);
    lose += (getItem(second, index) - getItem(second, index + 1)) * getItem(first, index + 1);
  }
  return { win, halve: Math.max(1 - (win + lose), 0), lose };
}

function createSideModels(
  match: MatchPlayMatch,
  side: readonly string[],
  balls: readonly ScoredBall[],
  cards: Map<string, PlayerCard>,
): BallModel[] {
  return getSideBalls(balls, side)
    .filter((ball) => !ball.isWithdrawn)
    .map((ball) => {
      const ballCards = ball.playerIds.map((id) => getPlayerCard(cards, id));
      return { ball, meansToPar: listMeansToPar(match, ballCards, side.length) };
    });
}

/** Returns the first side's chance on each hole from `startIndex` up to `endIndex` (exclusive), before it is played. */
export function listHoleChances(
  round: PublicRound,
  match: MatchPlayMatch,
  balls: readonly ScoredBall[],
  startIndex: number,
  endIndex: number,
): Chance[] {
  const cards = createPlayerCards(round);
  const firstSide = createSideModels(match, getItem(match.sides, 0), balls, cards);
  const secondSide = createSideModels(match, getItem(match.sides, 1), balls, cards);
  const chances: Chance[] = [];
  for (let holeIndex = startIndex; holeIndex < endIndex; holeIndex++) {
    chances.push(
      compareSides(
        firstSide.map((model) => createNetDistribution(model, holeIndex)),
        secondSide.map((model) => createNetDistribution(model, holeIndex)),
      ),
    );
  }
  return chances;
}
