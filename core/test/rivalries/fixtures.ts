import fc from 'fast-check';
import {
  createPlayingOrder,
  createRoundEntries,
  listMatchBalls,
  scoreRound,
  STARTER_COURSES,
  writeRoundStories,
} from '../../src/index';
import { toRound } from '../cases';

/** Its slope is 113 and its rating equals par, so a course handicap equals the rounded index. */
const NEUTRAL_TEES = { White: STARTER_COURSES[1].tees[0] };

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 400 };
export const PAIRS = [
  ['Ann', 'Ben'],
  ['Cal', 'Dev'],
];
const SINGLES = [['Ann'], ['Ben']];

/** `indexes` holds handicap indexes by name; the other options are those of a scoring case. */
export function createTestRound(match, { indexes = {}, ...given } = {}) {
  const names = match.players ?? match.sides.flat();
  const players = names.map((name) => ({ name, index: indexes[name] ?? 0 }));
  const round = toRound({ tees: NEUTRAL_TEES, players, match, ...given });
  return { ...round, players: round.players.map((player) => ({ ...player, userId: player.id })) };
}

/** `holeWinners` has one character a hole: A for Ann, B for Ben, or = for a half. */
export function createSinglesRound(holeWinners, { match = {}, ...options } = {}) {
  const createLine = (opponent) => [...holeWinners].map((winner) => (winner === opponent ? 5 : 4)).join(' ');
  const scores = { Ann: createLine('B'), Ben: createLine('A') };
  return createTestRound({ format: 'singles', sides: SINGLES, ...match }, { scores, ...options });
}

export function concedeMatch(round, side) {
  const [{ match, holesCounted }] = scoreRound(round).matches;
  return { ...round, concessions: [{ matchId: match.id, side, holesCounted, concededAt: 0 }] };
}

/** Gives each of `rounds` its index as its id, as the server would store them. */
export function toSharedRounds(rounds, ownId = 'Ann', otherId = 'Ben') {
  return rounds.flatMap((round, index) => {
    const entries = createRoundEntries(round, scoreRound(round));
    const { date, courseName } = round;
    const [own, other] = [entries.get(ownId), entries.get(otherId)];
    return own && other ? { roundId: String(index), date, courseName, own, other } : [];
  });
}

export function writeStoryText(round) {
  const [{ headline, paragraphs }] = writeRoundStories(round, scoreRound(round));
  return [headline, ...paragraphs].join('\n');
}

export const MATCH_PLAY_MATCHES = [
  { format: 'singles', sides: SINGLES },
  { format: 'nassau', sides: SINGLES, pressRule: 'auto2down' },
  { format: 'nassau', sides: [['Ann'], ['Ben', 'Cal']] },
  ...['bestBall', 'alternateShot', 'scramble', 'shamble'].map((format) => ({ format, sides: PAIRS })),
];

export const TOTALS_MATCHES = [
  ...['skins', 'wolf', 'stableford', 'strokePlay'].map((format) => ({ format, players: PAIRS.flat() })),
  ...['skins', 'strokePlay'].map((format) => ({ format, players: SINGLES.flat() })),
  { format: 'vegas', sides: PAIRS, flip: 'birdie' },
  ...['scramble', 'shamble'].map((format) => ({ format, sides: [...PAIRS, ['Eve', 'Fay']] })),
];

function createWeightedArbitrary(...weightedValues) {
  return fc.noBias(fc.constantFrom(...weightedValues.flatMap(([value, weight]) => Array(weight).fill(value))));
}

const grossArbitrary = createWeightedArbitrary(
  [1, 1],
  [2, 2],
  [3, 15],
  [4, 40],
  [5, 40],
  [6, 15],
  [8, 4],
  [11, 1],
  ['X', 2],
);

const cardArbitrary = fc.record({
  holeCount: fc.constantFrom(9, 18),
  startHole: fc.integer({ min: 1, max: 18 }),
  indexes: fc.array(fc.integer({ min: -3, max: 14 }), { minLength: 6, maxLength: 6 }),
  lines: fc.array(fc.array(grossArbitrary, { minLength: 18, maxLength: 18 }), { minLength: 6, maxLength: 6 }),
  partnerOffsets: fc.array(fc.nat(3), { minLength: 18, maxLength: 18 }),
  ending: createWeightedArbitrary([null, 5], ['settle', 1], ['void', 1], ['concede', 1]),
  stopCount: fc.nat(17),
  withdrawalCount: createWeightedArbitrary([null, 10], [0, 1], [6, 1]),
});

function createFinalRound(match, card) {
  const names = match.players ?? match.sides.flat();
  const holes = createPlayingOrder(card.holeCount, card.startHole);
  const playedCount = card.ending === null ? holes.length : card.stopCount % holes.length;
  // A withdrawal changes the wolf rotation, which the generated picks do not follow.
  const withdrawnName = card.withdrawalCount === null || match.format === 'wolf' ? null : 'Ben';
  const scores = listMatchBalls(createTestRound(match).matches[0]).map(({ id }, ballIndex) => {
    const scoreCount = id === withdrawnName ? Math.min(card.withdrawalCount, playedCount) : playedCount;
    return [id, card.lines[ballIndex].slice(0, scoreCount).join(' ')];
  });
  const picks = holes.map((_hole, index) => {
    const offset = card.partnerOffsets[index];
    return offset === 0 ? 'alone' : names[(index + offset) % names.length];
  });
  const round = createTestRound(match.format === 'wolf' ? { ...match, picks: picks.join(' ') } : match, {
    holes,
    scores: Object.fromEntries(scores),
    indexes: Object.fromEntries(names.map((name, index) => [name, card.indexes[index]])),
  });
  round.players = round.players.map((player) => ({ ...player, isWithdrawn: player.name === withdrawnName }));
  if (card.ending !== 'concede') return { ...round, ending: card.ending };
  return MATCH_PLAY_MATCHES.includes(match) ? concedeMatch(round, 'A') : { ...round, ending: 'settle' };
}

/** Generates a round with one of `matches`, which is complete, conceded, settled or void. */
export function createFinalRoundArbitrary(matches) {
  return fc.tuple(fc.constantFrom(...matches), cardArbitrary).map(([match, card]) => createFinalRound(match, card));
}
