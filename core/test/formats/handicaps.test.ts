import { createPlayingOrder, explainStrokes, getCourseHandicap } from '../../src/index';
import { createTestRound, FLAT_TEE, PAIR_SIDES, scoreFirstMatch, scoreTestMatch, SINGLES_SIDES } from './fixtures';

const SINGLES = { format: 'singles', sides: SINGLES_SIDES };
const MIXED_TEES = { White: FLAT_TEE, Red: { ...FLAT_TEE, rating: 74, pars: [5, 5, ...FLAT_TEE.pars.slice(2)] } };

function createPlayerOverrides(indexes) {
  return Object.fromEntries(indexes.map((index, playerIndex) => ['ABCD'[playerIndex], { index }]));
}

test.each([
  [11.3, 122, 70.3, 18, 11],
  [2.5, 113, 72, 18, 3],
  [-2.5, 113, 72, 18, -2],
  [14.9, 113, 72, 9, 8],
  [10, 113, 68, 9, 3],
])(
  'index %d on slope %i, rating %d and %i holes is course handicap %i',
  (index, slope, rating, holeCount, expected) => {
    expect(getCourseHandicap(index, { ...FLAT_TEE, slope, rating }, holeCount)).toBe(expected);
  },
);

test.each([
  [{ format: 'bestBall' }, [0, 9, 4, 13]],
  [{ format: 'bestBall', rounding: 'whs2024' }, [0, 10, 5, 14]],
  [{ format: 'bestBall', handicapMode: 'netFull' }, [5, 14, 9, 18]],
  [{ format: 'bestBall', handicapMode: 'gross' }, [0, 0, 0, 0]],
  [{ format: 'bestBall', allowancePct: 50 }, [0, 5, 2, 7]],
  [{ format: 'nassau' }, [0, 9, 4, 13]],
  [{ format: 'shamble', nassau: true }, [0, 9, 4, 12]],
  [{ format: 'vegas' }, [0, 11, 5, 15]],
  [{ format: 'stableford' }, [5, 15, 10, 19]],
  [{ format: 'alternateShot', handicapMode: 'netFull' }, [11, 15]],
  [{ format: 'scramble', handicapMode: 'netFull' }, [4, 7]],
])('%j gives handicaps 5, 16, 10 and 20 the strokes %j', (match, expected) => {
  const { balls } = scoreTestMatch(
    { ...match, sides: PAIR_SIDES },
    {},
    { players: createPlayerOverrides([5, 16, 10, 20]) },
  );
  expect(balls.map((ball) => ball.strokeCount)).toEqual(expected);
});

test.each([
  [20, [18, 1], '221111111111111111'],
  [-2, [18, 1], '0000000000000000-1-1'],
  [2, [18, 10], '000000000110000000'],
  [6, [9, 10], '111000000'],
])('index %i over %j falls as %s', (index, playingOrder, expected) => {
  const overrides = { players: { A: { index } }, holes: createPlayingOrder(...playingOrder) };
  expect(scoreTestMatch({ ...SINGLES, handicapMode: 'netFull' }, {}, overrides).balls[0].strokes.join('')).toBe(
    expected,
  );
});

test.each([
  ['singles', 2],
  ['strokePlay', 0],
])('in %s a tee with a par 2 higher adds %i strokes', (format, expected) => {
  const { balls } = scoreTestMatch(
    { format, sides: SINGLES_SIDES },
    {},
    { tees: MIXED_TEES, players: { B: { tee: 'Red' } } },
  );
  expect(balls[1].strokeCount).toBe(expected);
});

test.each([
  [2, 2],
  [3, 0],
])('in a scramble of %i teams a tee with a par 2 higher adds %i strokes', (teamCount, expected) => {
  const { balls } = scoreTestMatch(
    { format: 'scramble', sides: [...PAIR_SIDES, ['E', 'F']].slice(0, teamCount) },
    {},
    { tees: MIXED_TEES, players: { A: { tee: 'Red' }, B: { tee: 'Red' } } },
  );
  expect(balls[0].strokeCount).toBe(expected);
});

test('the arithmetic runs from the index to the holes', () => {
  const players = { A: { index: -1 }, B: { index: 2.6, tee: 'Red' } };
  const round = createTestRound({ ...SINGLES, allowancePct: 50 }, {}, { tees: MIXED_TEES, players });
  const result = scoreFirstMatch(round);
  expect(explainStrokes(round, result, result.balls[1]).map((step) => step.text)).toEqual([
    'Index 2.6 × slope 113 ÷ 113 + (rating 74.0 − par 74) = 2.6, so 3',
    '50% of 3 + 2 for the higher par = 3.5, so 4',
    '4 − 0 = 4',
    'On 1, 2, 3, 4',
  ]);
});
