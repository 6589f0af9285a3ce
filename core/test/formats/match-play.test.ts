import { createPlayingOrder, listAvailablePresses } from '../../src/index';
import {
  createSinglesScores,
  createTestRound,
  listPoints,
  PAIR_SIDES,
  parseScores,
  scoreFirstMatch,
  scoreTestMatch,
  SINGLES_SIDES,
} from './fixtures';

const SINGLES = { format: 'singles', sides: SINGLES_SIDES };
const NASSAU = { format: 'nassau', sides: SINGLES_SIDES };

describe('singles', () => {
  test.each([
    ['', 'Not started'],
    ['AB', 'All square thru 2'],
    ['B=B', 'B 2 UP thru 3'],
    ['AAAA==========', 'A 4 UP thru 14'],
    ['AAAA===========', 'A wins 4&3'],
    ['AAAA===========BBB', 'A wins 4&3'],
    ['AAAAAAAAAA', 'A wins 10&8'],
    ['=================A', 'A wins 1 UP'],
    ['================AA', 'A wins 2 UP'],
    ['================AB', 'Halved'],
  ])('%s reads %s', (holeWinners, expected) => {
    expect(scoreTestMatch(SINGLES, createSinglesScores(holeWinners)).status).toBe(expected);
  });

  test.each([
    ['a pick-up loses to any score', 'X|15', 'B 1 UP thru 1'],
    ['two pick-ups halve', 'X|X', 'All square thru 1'],
    ['a gap stops the count', '4 4 4|5 - 5', 'A 1 UP thru 1'],
  ])('%s', (_name, lines, expected) => {
    expect(scoreTestMatch(SINGLES, parseScores(lines)).status).toBe(expected);
  });
});

describe('team match play', () => {
  test.each([
    ['bestBall', parseScores('3 X|9 6|4 5|4 X'), [1, -1]],
    ['shamble', parseScores('4 5|5 5|4 6|6 6'), [0, 1]],
    ['alternateShot', { 'A+B': '4 X', 'C+D': '5 9' }, [1, -1]],
    ['scramble', { 'A+B': '4 3', 'C+D': '3 3' }, [-1, 0]],
  ])('%s counts each side’s best ball', (format, scores, expected) => {
    expect(scoreTestMatch({ format, sides: PAIR_SIDES }, scores).holeOutcomes).toEqual(expected);
  });

  test('a single against a pair wins the stake from each of them', () => {
    const result = scoreTestMatch({ format: 'bestBall', sides: [['A'], ['B', 'C']], stake: 3 }, parseScores('3|4|4'));
    expect(listPoints(result)).toEqual([6, -3, -3]);
  });
});

describe('Nassau', () => {
  const automatic = { pressRule: 'auto2down' };
  const frontPress = { presses: [{ segment: 'front', startHole: 3, bySide: 'B' }] };

  test.each([
    ['there are three bets', {}, 'AA', [18, 1], 'front 1, back 10, overall 1'],
    ['the front is the first nine played', {}, '', [18, 14], 'front 14, back 5, overall 14'],
    ['nine holes have the overall only', {}, '', [9, 10], 'overall 10'],
    ['automatic presses get pressed', automatic, 'AABB', [9, 1], 'overall 1, overall 3, overall 5'],
    ['no press opens without a hole left', automatic, '=======AA', [18, 1], 'front 1, back 10, overall 1, overall 10'],
    [
      'a house rule keeps presses off the overall',
      { ...automatic, canPressOverall: false },
      'AA',
      [18, 1],
      'front 1, front 3, back 10, overall 1',
    ],
    [
      'a manual and an automatic press on one hole are one bet',
      { ...automatic, ...frontPress },
      'AA',
      [18, 1],
      'front 1, front 3, back 10, overall 1, overall 3',
    ],
    ['a manual press survives a correction', frontPress, '==', [18, 1], 'front 1, front 3, back 10, overall 1'],
  ])('%s', (_name, options, holeWinners, playingOrder, expected) => {
    const { bets } = scoreTestMatch({ ...NASSAU, ...options }, createSinglesScores(holeWinners), {
      holes: createPlayingOrder(...playingOrder),
    });
    expect(bets.map((bet) => `${bet.segment} ${bet.startHole}`).join(', ')).toBe(expected);
  });

  test.each([
    ['==', []],
    ['A', ['B front 2', 'B overall 2']],
    ['BBBBBB', ['A front 7', 'A overall 7']],
    ['A========', ['B overall 10']],
    ['AA=======B', ['A back 11', 'B overall 11']],
  ])('after %s the available presses are %j', (holeWinners, expected) => {
    const round = createTestRound(NASSAU, createSinglesScores(holeWinners));
    const presses = listAvailablePresses(round, scoreFirstMatch(round));
    expect(presses.map((press) => `${press.bySide} ${press.segment} ${press.startHole}`)).toEqual(expected);
  });

  test.each([
    ['settle', 3],
    ['void', 1],
  ])('with the front won and the rest led, %s pays %i', (ended, expected) => {
    expect(scoreTestMatch(NASSAU, createSinglesScores('A========A'), { ended }).points.A).toBe(expected);
  });

  test('a concession loses the bets that were undecided, whatever is scored afterwards', () => {
    const round = createTestRound(NASSAU, createSinglesScores('A========AAAAAAAAA'));
    const { bets } = scoreFirstMatch({ ...round, concessions: [{ matchId: 'match', side: 'A', holesCounted: 10 }] });
    expect(bets.map((bet) => bet.payout)).toEqual([1, -1, -1]);
  });
});
