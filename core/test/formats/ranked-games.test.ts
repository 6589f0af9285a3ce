import { listPoints, listTotals, parseScores, scoreTestMatch } from './fixtures';

const STABLEFORD = { format: 'stableford', players: ['A', 'B', 'C'] };
const STROKE_PLAY = { format: 'strokePlay', players: ['A', 'B', 'C'] };

test.each([
  ['X', 0],
  ['8', 0],
  ['7', 0],
  ['6', 1],
  ['5', 2],
  ['4', 3],
  ['3', 4],
  ['2', 5],
  ['1', 6],
])('Stableford: %s with a stroke on a par 4 scores %i', (gross, expected) => {
  expect(listTotals(scoreTestMatch(STABLEFORD, { A: gross }, { players: { A: { index: 1 } } }))[0]).toBe(expected);
});

test('Stableford counts entries after a gap', () => {
  expect(listTotals(scoreTestMatch(STABLEFORD, parseScores('4 - 4|4|')))).toEqual([4, 2, 0]);
});

test('stroke play totals a pick-up as net double bogey', () => {
  expect(listTotals(scoreTestMatch(STROKE_PLAY, parseScores('X 3|4 4|4 4')))[0]).toBe(1);
});

test.each([
  ['the others pay the winner', '3|4|5', {}, [2, -1, -1]],
  ['those tied first share', '3|3|5', {}, [0.5, 0.5, -1]],
  ['nobody pays when all tie', '4|4|4', {}, [0, 0, 0]],
  ['a card with a pick-up ranks below every full card', 'X|9|10', {}, [-1, 2, -1]],
  ['a withdrawn player ranks last', '2|4|5', { players: { A: { withdrawn: true } } }, [-1, 2, -1]],
  ['settling counts the holes that everyone entered', '4 1|3 9|5', { ended: 'settle' }, [-1, 2, -1]],
  ['voiding pays nothing', '3|4|5', { ended: 'void' }, [0, 0, 0]],
])('stroke play: %s', (_name, lines, overrides, expected) => {
  expect(listPoints(scoreTestMatch(STROKE_PLAY, parseScores(lines), overrides))).toEqual(expected);
});

test.each([
  ['scramble', { 'A+B': '4', 'C+D': '3', 'E+F': '5' }],
  ['shamble', parseScores('4|4|X|3|5|4')],
])('a %s of three teams settles as stroke play', (format, scores) => {
  const sides = ['AB', 'CD', 'EF'].map((names) => [...names]);
  expect(listPoints(scoreTestMatch({ format, sides }, scores))).toEqual([-1, -1, 2, 2, -1, -1]);
});
