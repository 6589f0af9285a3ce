import { createMatch, createRange, createStandings, scoreEventRound } from '../../src/index';
import { toRound } from '../cases';

const TEE = { rating: 72, slope: 113, pars: Array(18).fill(4), holeHandicaps: createRange(1, 18) };

/** Names serve as ids. A, B and C play for Reds; X, Y and Z for Blues. */
export function createEvent(overrides = {}) {
  const members = [...'ABCXYZ'].map((name) => ({
    id: name,
    name,
    userId: null,
    guestId: null,
    teamId: 'ABC'.includes(name) ? 'Reds' : 'Blues',
    hasLeft: false,
  }));
  const teams = ['Reds', 'Blues'].map((name) => ({ id: name, name, color: 'red' }));
  const settings = {
    scoringMode: 'teamMatch',
    winPts: 1,
    halvePts: 0.5,
    nassauCounting: 'overall',
    bonuses: [],
    bestN: null,
  };
  return { ...settings, members, teams, ...overrides };
}

/**
 * `lineup` is like "AB v XY". `holes` has one character a hole: W when the first side wins it, L when it loses it
 * and = for a half. `enteredAt` is the time of every score.
 */
export function playMatch(lineup, holes, { format = 'bestBall', enteredAt = 0, ...options } = {}) {
  const sides = lineup.split(' v ').map((side) => [...side]);
  const createLine = (lostHole) => [...holes].map((hole) => (hole === lostHole ? 5 : 4)).join(' ');
  const scores = sides.flatMap((side, index) => side.map((name) => [name, createLine(index === 0 ? 'L' : 'W')]));
  return {
    match: { ...createMatch(lineup, format, sides), ...options },
    scores: Object.fromEntries(scores),
    enteredAt,
  };
}

export const WIN = 'WWWWWWWWWW';
export const LOSS = 'LLLLLLLLLL';
export const HALF = '='.repeat(18);

/** Each total is reached over 18 holes with pars and either birdies or bogeys; `holeCount` of them are entered. */
export function playStableford(totalsByName, holeCount = 18) {
  const createLine = (total) =>
    createRange(1, holeCount)
      .map((hole) => (hole <= Math.abs(total - 36) ? 4 - Math.sign(total - 36) : 4))
      .join(' ');
  const names = Object.keys(totalsByName);
  const scores = Object.fromEntries(names.map((name) => [name, createLine(totalsByName[name])]));
  return { match: createMatch(names.join(), 'stableford', [names]), scores, enteredAt: 0 };
}

export function createRound(playedMatches, overrides = {}) {
  const round = toRound({
    tees: { White: TEE },
    players: [...'ABCXYZ'].map((name) => ({ name, index: 0 })),
    scores: Object.assign({}, ...playedMatches.map(({ scores }) => scores)),
    match: { format: 'singles' },
  });
  for (const { scores, enteredAt } of playedMatches) {
    for (const cell of Object.keys(scores).flatMap((name) => Object.values(round.scores[name])))
      cell.updatedAt = enteredAt;
  }
  return { ...round, courseName: 'Heath', matches: playedMatches.map(({ match }) => match), ...overrides };
}

/** Each of `rounds` is a round, or the list of its played matches. */
export function foldRounds(event, ...rounds) {
  return createStandings(
    event,
    rounds.map((round, index) => ({
      label: `Round ${index + 1}`,
      roundId: `round${index + 1}`,
      ...scoreEventRound(event, Array.isArray(round) ? createRound(round) : round),
    })),
  );
}

export function getTotals(rows) {
  return Object.fromEntries(rows.map(({ name, total }) => [name, total]));
}
