import { createRange, scoreRound } from '../../src/index';
import { toRound } from '../cases';

/** Every hole is a par 4 whose hole handicap is its number, and a course handicap equals the rounded index. */
export const FLAT_TEE = { rating: 72, slope: 113, pars: new Array(18).fill(4), holeHandicaps: createRange(1, 18) };
export const SINGLES_SIDES = [['A'], ['B']];
export const PAIR_SIDES = [
  ['A', 'B'],
  ['C', 'D'],
];

/** The players are those of `match`, at index 0 unless `players` overrides their fields by name. */
export function createTestRound(match, scores = {}, { players = {}, ...overrides } = {}) {
  const names = match.sides?.flat() ?? match.players;
  return toRound({
    tees: { White: FLAT_TEE },
    players: names.map((name) => ({ name, index: 0, ...players[name] })),
    match,
    scores,
    ...overrides,
  });
}

export function scoreFirstMatch(round) {
  return scoreRound(round).matches[0];
}

export function scoreTestMatch(match, scores, overrides) {
  return scoreFirstMatch(createTestRound(match, scores, overrides));
}

/** `holeWinners` has one character a hole: A, B, or = for a half. */
export function createSinglesScores(holeWinners) {
  const createLine = (opponent) => [...holeWinners].map((winner) => (winner === opponent ? 5 : 4)).join(' ');
  return { A: createLine('B'), B: createLine('A') };
}

/** `lines` gives the scores of A, B, C and so on, separated by "|". */
export function parseScores(lines) {
  return Object.fromEntries(lines.split('|').map((line, index) => ['ABCDEF'[index], line]));
}

/** Returns the totals in alphabetical order of player. */
export function listTotals({ standings }) {
  return [...standings]
    .sort((left, right) => left.playerIds[0].localeCompare(right.playerIds[0]))
    .map(({ total }) => total);
}

/** Returns the points in alphabetical order of player. */
export function listPoints({ points }) {
  return Object.keys(points)
    .sort()
    .map((playerId) => points[playerId]);
}
