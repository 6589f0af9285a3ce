import { getItem } from '../collections';
import type { ScoredBall } from '../formats/scored-ball';
import { createSubject, describeGrossScore, type Narrator } from './narrator';
import { spellNumber } from './phrasing';

const NOTABLE_BIRDIE_COUNT = 3;

/** Mentions the card's best eagle or better, or else a haul of birdies. Returns null when it has neither. */
export function describeBestScore(narrator: Narrator, balls: readonly ScoredBall[]): string | null {
  const nameBall = (ball: ScoredBall): string => createSubject(narrator.round, ball.playerIds).name;
  const underParScores = balls.flatMap((ball) =>
    ball.grossScores.flatMap((gross, holeIndex) => {
      const toPar = typeof gross === 'number' ? gross - getItem(ball.pars, holeIndex) : 0;
      return toPar < 0 ? { ball, holeIndex, toPar, isAce: gross === 1 } : [];
    }),
  );
  const [best] = underParScores.sort(
    (left, right) => Number(right.isAce) - Number(left.isAce) || left.toPar - right.toPar,
  );
  if (best && best.toPar <= -2) {
    const feat = `${nameBall(best.ball)} made ${describeGrossScore(best.ball, best.holeIndex)} at ${narrator.nameHole(best.holeIndex)}`;
    return narrator.pickPhrase(`One for the scrapbook: ${feat}.`, `Let the record show that ${feat}.`);
  }

  const countBirdies = (ball: ScoredBall): number => underParScores.filter((score) => score.ball === ball).length;
  const [leadingBall] = [...balls].sort((left, right) => countBirdies(right) - countBirdies(left));
  if (!leadingBall || countBirdies(leadingBall) < NOTABLE_BIRDIE_COUNT) return null;
  return `${nameBall(leadingBall)} had ${spellNumber(countBirdies(leadingBall))} birdies on the card.`;
}
