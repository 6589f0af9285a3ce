import { findRatingPairs } from '../../src/scorecard-reader/tees/ratings';
import { createTees } from '../../src/scorecard-reader/tees/tees';

/** Each of `rows` is one row of a table, with "|" between its detected lines. */
function createLines(rows: string[]) {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, columnIndex) => ({
      text,
      box: { center: { x: 100 * columnIndex, y: 30 * rowIndex }, width: 90, height: 20, angle: 0 },
      characters: [...text].map((character, index) => ({
        text: character,
        probability: 1,
        position: index / text.length,
      })),
    })),
  );
}

test.each([
  [['Blue 71.2/125'], ['Blue 71.2 125']],
  [['BLUE TEES|71 / 124'], ['Blue 71 124']],
  [['Blue 125/71.2'], ['Blue 71.2 125']],
  [['Blue Rating: 71.2 Slope: 125'], ['Blue 71.2 125']],
  [['Tee|Rating|Slope', 'Gold|66.5|98'], ['Gold 66.5 98']],
  [
    ['Tee|Blue|Red', 'Rating|71.2|68.0', 'Slope|125|117'],
    ['Blue 71.2 125', 'Red 68 117'],
  ],
  [['White 67.8/10372.9/122'], ['White 67.8 103', 'White (women) 72.9 122']],
  [['RedL74.3/129'], ['Red (women) 74.3 129']],
  [['Red|70.77119346278441'], ['Red 70.7 119']],
  [['Blue|35.4/124|71.2/125'], ['Blue 71.2 125']],
  [['Par|36/37|72/74', 'Total 45.90'], []],
])('%j holds the tees %j', (rows, expected) => {
  const lines = createLines(rows);
  const tees = createTees(findRatingPairs(lines), lines, []);
  expect(tees.map(({ name, rating, slope }) => `${name} ${rating.value} ${slope.value}`)).toEqual(expected);
});
