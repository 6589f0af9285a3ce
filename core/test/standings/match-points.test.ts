import { getEventRoundStatus, scoreRound } from '../../src/index';
import {
  createEvent,
  createRound,
  foldRounds,
  getTotals,
  HALF,
  LOSS,
  playMatch,
  playStableford,
  WIN,
} from './fixtures';

/** The first side wins the front by one hole, and loses the back by three and so the overall. */
const SPLIT_NASSAU = playMatch('A v X', 'W========LLL======', { format: 'nassau', pressRule: 'auto2down' });

function getTeamTotals(settings, ...rounds) {
  return getTotals(foldRounds(createEvent(settings), ...rounds).leaderboard.teamRows);
}

function getMemberRows(settings, ...rounds) {
  return foldRounds(createEvent({ scoringMode: 'individual', ...settings }), ...rounds).leaderboard.memberRows;
}

describe('team match points', () => {
  test.each([
    ['a pair’s win counts once', [playMatch('AB v XY', WIN)], 3, 0],
    ['a half gives both teams halvePts', [playMatch('A v X', HALF)], 1, 1],
    ['the second team may be the first side', [playMatch('X v A', WIN)], 0, 3],
    ['a live match gives nothing', [playMatch('A v X', 'WW')], 0, 0],
    ['a side match gives nothing', [playMatch('A v X', WIN, { isSide: true })], 0, 0],
    ['a match within one team gives nothing', [playMatch('A v B', WIN)], 0, 0],
    ['a match with mixed sides gives nothing', [playMatch('AX v BC', LOSS)], 0, 0],
    ['a Nassau counts by its overall bet', [SPLIT_NASSAU], 0, 3],
    ['Vegas goes to the side ahead', [playMatch('AB v XY', `L${HALF.slice(1)}`, { format: 'vegas' })], 0, 3],
    ['teammates who share first win for their team', [playStableford({ A: 38, B: 38, X: 30 })], 3, 0],
    ['opponents who share first halve', [playStableford({ A: 38, B: 30, X: 38 })], 1, 1],
  ])('%s', (_title, matches, Reds, Blues) => {
    expect(getTeamTotals({ winPts: 3, halvePts: 1 }, matches)).toEqual({ Reds, Blues });
  });

  test('a Nassau counted by bet gives three results, without its presses', () => {
    expect(getTeamTotals({ nassauCounting: 'eachBet' }, [SPLIT_NASSAU])).toEqual({ Reds: 1, Blues: 2 });
  });

  test.each([
    ['void', 'W========L', { Reds: 1, Blues: 0 }],
    ['settle', 'W========L', { Reds: 1.5, Blues: 1.5 }],
    ['settle', 'W===', { Reds: 2, Blues: 0 }],
  ])('a Nassau ended by %s after %s counts %j', (ending, holes, expectedTotals) => {
    const round = createRound([playMatch('A v X', holes, { format: 'nassau' })], { ending });
    expect(getTeamTotals({ nassauCounting: 'eachBet' }, round)).toEqual(expectedTotals);
  });

  test('a match conceded before the first hole is a win', () => {
    const concessions = [{ matchId: 'A v X', side: 'A', holesCounted: 0 }];
    expect(getTeamTotals({}, createRound([playMatch('A v X', '')], { concessions }))).toEqual({ Reds: 0, Blues: 1 });
  });
});

describe('individual points', () => {
  test('each player of a side gets the side’s points, and ties share a rank', () => {
    const rows = getMemberRows({}, [playMatch('AB v XY', WIN), playMatch('C v Z', HALF)]);
    expect(rows.map(({ rank, name, total }) => `${rank} ${name} ${total}`)).toEqual([
      '1 A 1',
      '1 B 1',
      '3 C 0.5',
      '3 Z 0.5',
      '5 X 0',
      '5 Y 0',
    ]);
  });

  test('a shared first in a game without sides is a half', () => {
    expect(getTotals(getMemberRows({}, [playStableford({ A: 38, B: 38, X: 30 })]))).toMatchObject({
      A: 0.5,
      B: 0.5,
      X: 0,
    });
  });

  test('three halves at 0.1 tie with one win at 0.3', () => {
    const half = playMatch('A v X', HALF);
    const rows = getMemberRows({ winPts: 0.3, halvePts: 0.1 }, [half], [half], [half, playMatch('B v Y', WIN)]);
    expect(rows.filter((row) => row.rank === 1).map((row) => row.name)).toEqual(['A', 'B', 'X']);
  });

  test('the projection counts live matches as they stand, and not those yet to start', () => {
    const rows = getMemberRows({}, [playMatch('A v X', 'W'), playMatch('B v Y', '='), playMatch('C v Z', '')]);
    expect(rows.map((row) => row.projection.total)).toEqual([1, 0.5, 0, 0, 0.5, 0]);
  });

  test('a member who left is listed only with a result', () => {
    const members = createEvent().members.map((member) => ({ ...member, hasLeft: true }));
    expect(getTotals(getMemberRows({ members }, [playMatch('A v X', WIN)]))).toEqual({ A: 1, X: 0 });
  });
});

test('an unfinished side match does not keep a round live for its event', () => {
  const round = createRound([playMatch('A v X', WIN), playMatch('B v Y', 'W', { isSide: true })]);
  expect(getEventRoundStatus(scoreRound(round))).toBe('final');
});
