import { followCodeSchema, handicapIndexTextSchema, nameSchema, normalizeSearchText } from '../src/index';

test.each([
  ['12.4', 12.4],
  ['12,4', 12.4],
  [' + 2.1 ', -2.1],
  ['+0', 0],
  ['54', 54],
  [',5', 0.5],
  ['12.40', 12.4],
])('the handicap index %j is %d', (text, expectedIndex) =>
  expect(handicapIndexTextSchema.parse(text)).toBe(expectedIndex),
);

test.each([
  ['-2.1', /plus sign/],
  ['', /Enter a handicap/],
  ['12.45', /one decimal/],
  ['54.1', /\+10 to 54/],
  ['+10.1', /\+10 to 54/],
])('the handicap index %j is refused', (text, expectedMessage) =>
  expect(handicapIndexTextSchema.safeParse(text).error.issues[0].message).toMatch(expectedMessage),
);

test('a follow code ignores case, spaces and hyphens', () => {
  expect(followCodeSchema.parse(' abc-234 ')).toBe('ABC234');
});

test.each(['A\u0000', '\ud83d', '   '])('the name %j is refused', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('search text drops case, accents and punctuation', () => {
  expect(normalizeSearchText('  Søren O’Brien-MÜLLER ')).toBe('soren obrien muller');
});
