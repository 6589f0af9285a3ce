import { createPlayingOrder } from '../../src/index';
import { listPoints, listTotals, PAIR_SIDES, parseScores, scoreTestMatch } from './fixtures';

const WITHDRAWN = { withdrawn: true };

describe('skins', () => {
  const skins = { format: 'skins', players: ['A', 'B', 'C'] };

  test.each([
    ['a tie carries the skin', '5 5 4 3|4 5 4 4|5 4 5 4', {}, [2, 1, 1]],
    ['carried skins count for nobody while live', '4 4|4 4|5 5', {}, [0, 0, 0]],
    [
      'settling splits the carry among those lowest on the last hole',
      '4 4 5|4 4 4|5 5 4',
      { ended: 'settle' },
      [0, 1.5, 1.5],
    ],
    ['voiding drops the carry and keeps skins won', '3 4|4 4|4 4', { ended: 'void' }, [1, 0, 0]],
    ['a hole that everyone picks up carries', 'X 3|X 4|X 4', {}, [2, 0, 0]],
    ['a stroke breaks a tie', '4|4|5', { players: { B: { index: 1 } } }, [0, 1, 0]],
    ['a pick-up wins nothing against withdrawn players', 'X', { players: { B: WITHDRAWN, C: WITHDRAWN } }, [0, 0, 0]],
  ])('%s', (_name, lines, overrides, expected) => {
    expect(listTotals(scoreTestMatch(skins, parseScores(lines), overrides))).toEqual(expected);
  });

  test('every pair settles the difference', () => {
    expect(listPoints(scoreTestMatch({ ...skins, stake: 2 }, parseScores('3 3 4|4 4 3|4 4 4')))).toEqual([6, 0, -6]);
  });
});

describe('wolf', () => {
  const wolf = { format: 'wolf', players: ['A', 'B', 'C', 'D'] };

  test.each([
    ['a winning pair earns 1 each', 'B', '5|3|4|4', [1, 1, 0, 0]],
    ['winning opponents earn 1 each', 'B', '5|5|4|9', [0, 0, 1, 1]],
    ['a winning lone wolf earns 2', 'alone', '3|4|4|4', [2, 0, 0, 0]],
    ['a losing lone wolf gives the others 1 each', 'alone', '4|3|5|5', [0, 1, 1, 1]],
    ['a tie earns nothing', 'alone', '4|4|5|5', [0, 0, 0, 0]],
    ['a missing pick stops the count', '- alone', '3 4|4 3|4 4|4 4', [0, 0, 0, 0]],
  ])('%s', (_name, picks, lines, expected) => {
    expect(listTotals(scoreTestMatch({ ...wolf, picks }, parseScores(lines)))).toEqual(expected);
  });

  test('the wolf rotates to the end', () => {
    expect(scoreTestMatch(wolf).wolfIds.join('')).toBe('ABCDABCDABCDABCDAB');
  });

  test('by house rule, last place is the wolf on a hole left over', () => {
    const pars = '4 4 4 4 4 4';
    const scores = parseScores(`3 4 ${pars}|4 3 ${pars}|4 4 ${pars}|4 4 ${pars}`);
    const match = { ...wolf, isLastPlaceWolf: true, picks: 'B D A A B A A A' };
    expect(scoreTestMatch(match, scores, { holes: createPlayingOrder(9, 1) }).wolfIds[8]).toBe('C');
  });

  test('a withdrawn player’s turn passes to the next in the tee order', () => {
    const { wolfIds } = scoreTestMatch(wolf, parseScores('4'), { players: { A: WITHDRAWN } });
    expect(wolfIds.slice(0, 6).join('')).toBe('ABCDBB');
  });

  test('a withdrawn player earns nothing on a hole that they did not play', () => {
    const result = scoreTestMatch({ ...wolf, picks: 'alone' }, parseScores('5|4|4'), { players: { D: WITHDRAWN } });
    expect(listTotals(result)).toEqual([0, 1, 1, 0]);
  });
});

describe('Vegas', () => {
  const vegas = { format: 'vegas', sides: PAIR_SIDES };

  test.each([
    ['5|4|4|6', 'tenPlus', [45, 46]],
    ['4|10|4|5', 'tenPlus', [104, 54]],
    ['4|10|4|5', 'none', [104, 45]],
    ['12|10|4|5', 'none', [1012, 45]],
    ['3|5|4|6', 'tenPlus', [35, 46]],
    ['3|5|4|6', 'birdie', [35, 64]],
    ['3|5|3|6', 'birdie', [53, 63]],
    ['X|4|4|5', 'tenPlus', [46, 45]],
    ['X|4|4|8', 'tenPlus', [48, 48]],
  ])('%s with flip %s makes %j', (lines, flip, expected) => {
    const [numbers] = scoreTestMatch({ ...vegas, flip }, parseScores(lines)).holes;
    expect(numbers.map(({ value }) => value)).toEqual(expected);
  });

  test('a net score counts as at least 1', () => {
    expect(scoreTestMatch(vegas, parseScores('2|4|4|4'), { players: { A: { index: 54 } } }).holes[0][0].value).toBe(14);
  });

  test('each point of margin is worth the stake', () => {
    expect(listPoints(scoreTestMatch({ ...vegas, stake: 0.5 }, parseScores('4|5|5|5')))).toEqual([5, 5, -5, -5]);
  });
});
