import type { CardRow } from '../../src/scorecard-reader/card/card-row';
import { decodeHoleHandicaps } from '../../src/scorecard-reader/card/hole-handicaps';
import { findScoreRows, type Notation } from '../../src/scorecard-reader/card/notations';
import { decodePars } from '../../src/scorecard-reader/card/pars';
import { decodeScores } from '../../src/scorecard-reader/card/scores';

const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4, ...Array(9).fill(null)];

/** "5" is a clear cell, "6|5" one that slightly favours 6 over 5, "?" an illegible one and "." a blank one. */
function createCell(token = '.') {
  if (token === '.') return null;
  const [first, second] = token.split('|');
  const entries =
    second === undefined
      ? [[first, 1]]
      : [
          [first, 0.55],
          [second, 0.45],
        ];
  return { views: [{ weight: 1, probabilities: new Map(entries as [string, number][]) }] };
}

/** `text` holds the front nine's cells, then OUT. */
function createRow(text: string) {
  const tokens = text.split(' ');
  const nine = { cells: tokens.slice(0, 9).map(createCell), sum: createCell(tokens[9]), total: null };
  return { label: '', nines: [nine, undefined] } as CardRow;
}

function decodeRow(text: string, notation: Notation = 'gross') {
  return decodeScores({ row: createRow(text), notation, isAmbiguous: false }, PARS);
}

describe('the first score', () => {
  test.each([
    ['is flagged when two values are about as likely', '6|5 4 4 4 4 4 4 4 4', { value: 5, isDoubtful: true }],
    ['follows the written sum when it is unclear', '5|8 4 4 4 4 4 4 4 4 40', { value: 8 }],
    ['outweighs a wrong sum when it is clear', '5 4 4 4 4 4 4 4 4 38', { value: 5, isDoubtful: false }],
    ['can be far over par', '10 4 4 4 4 4 4 4 4', { value: 10 }],
    ['ignores putts written after it', '52 4 4 4 4 4 4 4 4', { value: 5 }],
    ['is null when blank, whatever the sum', '. 4 4 4 4 4 4 4 4 37', { value: null, isDoubtful: false }],
    ['is null and flagged when illegible', '? 4 4 4 4 4 4 4 4', { value: null, isDoubtful: true }],
  ])('%s', (_title, text, expected) => {
    expect(decodeRow(text)[0]).toMatchObject(expected);
  });
});

test('scores written against par become gross scores', () => {
  const scores = decodeRow('0 1 -1 +2 E 0 0 3 1', 'toPar').slice(0, 9);
  expect(scores.map(({ value }) => value)).toEqual([4, 5, 2, 7, 4, 4, 3, 8, 5]);
});

test.each([
  ['putts under gross scores', ['5 4 4 6 5 4 3 7 5', '2 1 2 2 2 2 1 3 2'], ['gross']],
  ['points under gross scores', ['5 4 4 6 5 4 3 7 5', '2 3 1 2 0 3 3 1 2'], ['gross']],
  ['putts under scores against par', ['1 0 1 -1 0 0 2 1 0', '2 1 2 2 2 2 1 3 2'], ['toPar']],
  ['match status under scores against par', ['1 0 1 -1 0 0 2 1 0', '-1 -1 -2 -3 -2 -2 -3 -4 -4'], ['toPar']],
  ['two rows against par', ['1 0 1 -1 0 0 2 1 0', '0 2 0 1 3 0 1 1 0'], ['toPar', 'toPar']],
  ['stray marks', ['? ? 1 ? . . . . .'], []],
])('finds the rows of scores among %s', (_title, texts, expected) => {
  expect(findScoreRows(texts.map(createRow), PARS).map(({ notation }) => notation)).toEqual(expected);
});

test("takes the men's par from 4/5", () => {
  expect(decodePars(createRow('4/5 4 3 5 4 4 3 5 4 36/37'))[0]).toEqual({ value: 4, isDoubtful: false });
});

test('an unclear hole handicap takes the value that no other hole has', () => {
  expect(decodeHoleHandicaps(createRow('3|13 3 1 5 7 9 11 15 17'))[0]).toEqual({ value: 13, isDoubtful: true });
});
