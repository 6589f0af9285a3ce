import {
  describeBetTally,
  describeNextHole,
  describeRoundWinner,
  describeWaiting,
  explainHoles,
  explainPoints,
  scoreRound,
} from '../../src/index';
import {
  createSinglesScores,
  createTestRound,
  PAIR_SIDES,
  parseScores,
  scoreFirstMatch,
  SINGLES_SIDES,
} from './fixtures';

const SINGLES = { format: 'singles', sides: SINGLES_SIDES };
const NASSAU = { format: 'nassau', sides: SINGLES_SIDES };
const SKINS = { format: 'skins', players: ['A', 'B', 'C'] };
const WOLF = { format: 'wolf', players: ['A', 'B', 'C'] };
const VEGAS = { format: 'vegas', sides: PAIR_SIDES };
const STABLEFORD = { format: 'stableford', players: ['A', 'B'] };

test.each([
  ['Hole 1: for the lead', SINGLES, {}],
  ['Hole 2: B to draw level', SINGLES, createSinglesScores('A')],
  ['Hole 3: A to go 3 UP', SINGLES, createSinglesScores('AA')],
  ['Hole 10: A to win the match', SINGLES, createSinglesScores('AAAAAAAA=')],
  ['Hole 8: B to win the front', NASSAU, createSinglesScores('B======')],
  ['Hole 9: the winner takes the front', NASSAU, createSinglesScores('========')],
  ['Hole 3: 2 new presses, 4 bets in play', { ...NASSAU, pressRule: 'auto2down' }, createSinglesScores('AA')],
  [
    'Hole 16: no bet in play',
    { ...NASSAU, presses: [{ segment: 'back', startHole: 18, bySide: 'B' }] },
    createSinglesScores('A'.repeat(15)),
  ],
  ['Hole 3: 3 skins', SKINS, parseScores('4 4|4 4|4 4')],
  ['Hole 1: A is the wolf', WOLF, {}],
  ['Hole 1: A alone, for 2 points', { ...WOLF, picks: 'alone' }, {}],
  ['Hole 2: C & D need 10 to draw level', VEGAS, parseScores('4|5|5|5')],
  ['B 2 points back, 17 to play', STABLEFORD, parseScores('3|5')],
  [null, SINGLES, createSinglesScores('AAAAAAAAAA')],
])('the next hole reads %j', (expected, match, scores) => {
  const round = createTestRound(match, scores);
  expect(describeNextHole(round, scoreFirstMatch(round))).toBe(expected);
});

test.each([
  [null, SKINS, '4|4|4'],
  ['Waiting for C on 2', SKINS, '4 4 4|4 4 4|4 - 4'],
  ['Waiting for A’s pick on 1', WOLF, '4|4|4'],
])('the wait reads %j', (expected, match, lines) => {
  const round = createTestRound(match, parseScores(lines));
  expect(describeWaiting(round, scoreFirstMatch(round))).toBe(expected);
});

test.each([
  ['A wins', 'A’s 5, net 4, beat 5', SINGLES, '5|5'],
  ['B wins', 'B’s 4 beat 6, net 5', SINGLES, '6|4'],
  ['B wins', 'B’s 9 beat a pick-up', SINGLES, 'X|9'],
  ['Halved', 'A’s 5, net 4, tied B’s 4', SINGLES, '5|4'],
  ['Halved', 'Nobody holed out', SINGLES, 'X|X'],
  ['C wins 1 skin', 'C’s 3 beat 4', SKINS, '6|4|3'],
  ['1 skin carried', 'A & B tied on net 4', SKINS, '5|4|5'],
  ['A & C win 1 point each', 'A picked C. C’s 3 beat 4', { ...WOLF, picks: 'C' }, '6|4|3'],
  ['C & D win 50 points', '54 (flipped) beat 104: A 5, net 4; B 10; C 4; D 5', VEGAS, '5|10|4|5'],
])('with a stroke for A, a hole reads "%s: %s"', (outcome, reason, match, lines) => {
  const round = createTestRound(match, parseScores(lines), { players: { A: { index: 1 } } });
  expect(explainHoles(round, scoreFirstMatch(round))).toMatchObject([{ hole: 1, outcome, reason }]);
});

test('a voided Nassau says why each bet pays or does not', () => {
  const round = createTestRound(NASSAU, createSinglesScores('AAAAA====A'), { ended: 'void' });
  expect(explainPoints(round, scoreFirstMatch(round), 'B')).toMatchObject([
    { title: 'Front', reason: 'A wins 5&4', points: -1 },
    { title: 'Back', reason: 'A 1 UP thru 1, then voided', points: 0 },
    { title: 'Overall', reason: 'A 6 UP thru 10, then voided', points: 0 },
  ]);
});

test.each([
  ['3|4|4', 'A wins with +2 points'],
  ['3 4|4 3|4 4', 'A & B tie with +1 point'],
  ['4|4|4', 'All level on points'],
])('skins of %s end as "%s"', (lines, expected) => {
  const round = createTestRound(SKINS, parseScores(lines), { ended: 'settle' });
  expect(describeRoundWinner(round, scoreRound(round))).toBe(expected);
});

test.each([
  ['B wins 2 bets to 1', NASSAU, 'A========BB'],
  ['1 bet each', NASSAU, 'A========B'],
  ['No bets won', NASSAU, '='],
  [null, SINGLES, 'A'],
])('the bet tally reads %j', (expected, match, holeWinners) => {
  const round = createTestRound(match, createSinglesScores(holeWinners), { ended: 'settle' });
  expect(describeBetTally(round, scoreFirstMatch(round))).toBe(expected);
});
