import { combineNineRankings, createRange, listRepeatedHandicapHoles } from '../src';

const ODD_VALUES = [1, 3, 5, 7, 9, 11, 13, 15, 17];
const EVEN_VALUES = ODD_VALUES.map((value) => value + 1);

test('unknown hole handicaps are not repeats', () => {
  expect(listRepeatedHandicapHoles([5, null, 3, null, 5])).toEqual([1, 5]);
});

test.each([
  ['1 to 9', createRange(1, 9)],
  ['odd', ODD_VALUES],
])('two nines that are both ranked %s combine to odd, then even', (_ranking, values) => {
  expect(combineNineRankings([...values, ...values.toReversed()])).toEqual([
    ...ODD_VALUES,
    ...EVEN_VALUES.toReversed(),
  ]);
});

test.each([
  ['an 18-hole ranking', createRange(1, 18)],
  ['one nine', createRange(1, 9)],
])('%s is not combined', (_description, holeHandicaps) => {
  expect(combineNineRankings(holeHandicaps)).toBeNull();
});
