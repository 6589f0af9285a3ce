import { getBallTee, getPlayer, listRoundBalls, STARTER_COURSES } from '@golf/core';
import { enterScores } from '../../../server/test/support/rounds';
import { createRandom } from '../random';

export const COURSES = [
  { ...STARTER_COURSES[0], name: 'Pine Hollow' },
  { ...STARTER_COURSES[1], name: 'Gorse Point Links' },
  { ...STARTER_COURSES[1], name: 'The Championship Course at Royal Auchtermuchty Golf & Country Club' },
];

/** Averages two strokes a round over the handicap, with nothing better than a birdie. */
function drawScoreToPar(random, handicapIndex) {
  const deviation = 2 * (random.nextFraction() - random.nextFraction());
  return Math.max(-1, Math.round((handicapIndex + 2) / 18 + deviation));
}

/** Enters seeded scores that suit each ball's handicap, on the first `holeCount` holes. */
export function playHoles(account, snapshot, seed, holeCount = snapshot.round.holes.length) {
  const { round } = snapshot;
  const random = createRandom(seed);
  const createLine = (ball) => {
    const { handicapIndex } = getPlayer(round, ball.playerIds[0]);
    const { pars } = getBallTee(round, ball);
    const holes = round.holes.slice(0, holeCount);
    return holes.map((hole) => pars[hole - 1] + drawScoreToPar(random, handicapIndex)).join(' ');
  };
  const lines = listRoundBalls(round).map((ball) => [ball.id, createLine(ball)]);
  return enterScores(account, snapshot, Object.fromEntries(lines));
}

/** Returns the date `dayOffset` days from today, as YYYY-MM-DD. */
export function getRelativeDate(dayOffset) {
  return new Date(Date.now() + dayOffset * 24 * 60 * 60_000).toISOString().slice(0, 10);
}
