import fc from 'fast-check';
import {
  createPlayingOrder,
  findFavorite,
  getBetChance,
  getWinChance,
  listWinChances,
  scoreRound,
  sumNumbers,
} from '../../src/index';
import { createScoreDistribution, LOWEST_TO_PAR } from '../../src/win-chance/score-distribution';
import { concedeMatch, createFinalRoundArbitrary, createSinglesRound, createTestRound } from './fixtures';
import { MATCH_PLAY_MATCHES, PAIRS, PROPERTY_OPTIONS } from './fixtures';

function getChance(round) {
  return getWinChance(round, scoreRound(round).matches[0]);
}

function listBetChances(round) {
  const [result] = scoreRound(round).matches;
  return result.bets.map((bet) => getBetChance(round, result, bet));
}

const reopenedRoundArbitrary = createFinalRoundArbitrary(MATCH_PLAY_MATCHES).map((round) => ({
  ...round,
  ending: null,
  concessions: [],
}));

test.each([-0.5, 0.14, 1.25, 3])('the score distribution for a mean of %d to par has that mean', (meanToPar) => {
  const terms = createScoreDistribution(meanToPar).map((probability, index) => probability * (index + LOWEST_TO_PAR));
  expect(sumNumbers(terms)).toBeCloseTo(meanToPar, 2);
});

test.each(['bestBall', 'alternateShot', 'scramble', 'shamble'])('equal sides start %s even', (format) => {
  expect(getChance(createTestRound({ format, sides: PAIRS }))).toBe(0.5);
});

test.each(['bestBall', 'alternateShot', 'scramble', 'shamble'])('the better side is favoured in gross %s', (format) => {
  const round = createTestRound({ format, sides: PAIRS, handicapMode: 'gross' }, { indexes: { Cal: 18, Dev: 18 } });
  expect(getChance(round)).toBeGreaterThan(0.8);
});

test('full strokes make unequal players about even', () => {
  expect(Math.abs(getChance(createSinglesRound('', { indexes: { Ann: 6, Ben: 18 } })) - 0.5)).toBeLessThan(0.08);
});

test('two balls are favoured over one', () => {
  expect(getChance(createTestRound({ format: 'bestBall', sides: [['Ann', 'Ben'], ['Cal']] }))).toBeGreaterThan(0.8);
});

test('a stroke on the last hole favours its receiver when all square', () => {
  // Starting on the 12th puts the hardest hole, the 11th, last.
  const round = createSinglesRound('='.repeat(17), { indexes: { Ben: 1 }, holes: createPlayingOrder(18, 12) });
  expect(getChance(round)).toBeLessThan(0.35);
});

test('a lead is worth more with fewer holes left', () => {
  expect(getChance(createSinglesRound('A=============='))).toBeGreaterThan(getChance(createSinglesRound('A==')));
});

test('a dormie side cannot lose', () => {
  expect(listBetChances(createSinglesRound('AAAA=========='))[0].lose).toBe(0);
});

test.each([
  ['won', createSinglesRound('A'.repeat(10)), 1],
  ['halved', createSinglesRound('='.repeat(18)), 0.5],
  ['conceded while ahead', concedeMatch(createSinglesRound('AA'), 'A'), 0],
  ['settled', createSinglesRound('B', { ended: 'settle' }), 0],
])('a %s match is certain', (_name, round, expected) => {
  expect(getChance(round)).toBe(expected);
});

test('each Nassau bet has its own chance', () => {
  const [front, back] = listBetChances(createSinglesRound('AAAAA', { match: { format: 'nassau' } }));
  expect(front.win).toBe(1);
  expect(back.win).toBeCloseTo(back.lose);
});

test('an undecided match is shown as at most 99%', () => {
  const round = createSinglesRound('B'.repeat(9));
  expect(findFavorite(round, scoreRound(round).matches[0])).toEqual({ name: 'Ben', percentage: 99 });
});

test('the extreme handicaps give a valid chance', () => {
  const chance = getChance(createSinglesRound('', { indexes: { Ann: -10, Ben: 54 } }));
  expect(chance).toBeGreaterThan(0.2);
  expect(chance).toBeLessThan(0.9);
});

test('the swing repeats the chance that was shown after each hole', () => {
  const holeWinners = 'AB=BBA=';
  const createRoundAfter = (holeCount) => createSinglesRound(holeWinners.slice(0, holeCount), { indexes: { Ben: 5 } });
  const round = createRoundAfter(holeWinners.length);
  const liveChances = [...Array(holeWinners.length + 1).keys()].map((count) => getChance(createRoundAfter(count)));
  expect(listWinChances(round, scoreRound(round).matches[0])).toEqual(liveChances);
});

test('every bet’s probabilities sum to 1', () => {
  const property = fc.property(reopenedRoundArbitrary, (round) => {
    for (const { win, halve, lose } of listBetChances(round)) {
      expect(Math.min(win, halve, lose)).toBeGreaterThanOrEqual(0);
      expect(win + halve + lose).toBeCloseTo(1, 9);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('swapping the sides gives the complement', () => {
  const property = fc.property(reopenedRoundArbitrary, (round) => {
    const matches = round.matches.map((match) => ({ ...match, sides: [...match.sides].reverse() }));
    expect(getChance({ ...round, matches })).toBeCloseTo(1 - getChance(round), 9);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
