import fc from 'fast-check';
import { createPlayingOrder, describeRivalryEffect, formatOrdinal } from '../../src/index';
import { getShortName } from '../../src/stories/short-name';
import {
  concedeMatch,
  createFinalRoundArbitrary,
  createSinglesRound,
  createTestRound,
  writeStoryText,
} from './fixtures';
import { MATCH_PLAY_MATCHES, PROPERTY_OPTIONS, TOTALS_MATCHES } from './fixtures';

const COMEBACK = 'BBB=========AAA==A';

test('a comeback names its low point', () => {
  expect(writeStoryText(createSinglesRound(COMEBACK))).toContain('3 down with six to play');
});

test('a comeback turns where the deficit began to shrink', () => {
  expect(writeStoryText(createSinglesRound(COMEBACK))).toMatch(/(turned|began|started) at the 13th/);
});

test('holes are named by number from any starting hole', () => {
  const round = createSinglesRound(COMEBACK, { holes: createPlayingOrder(18, 10) });
  expect(writeStoryText(round)).toMatch(/(turned|began|started) at the 4th/);
});

test('a rout says how little the loser won', () => {
  expect(writeStoryText(createSinglesRound('A'.repeat(10)))).toContain('Ben did not win a hole');
});

test('a concession says how the match stood', () => {
  const text = writeStoryText(concedeMatch(createSinglesRound('AA='), 'A'));
  expect(text).toContain('Ann gave up the match after three holes with Ann 2 up.');
});

test('a void match names no winner', () => {
  expect(writeStoryText(createSinglesRound('AA=', { ended: 'void' }))).toContain('It has no winner');
});

test('a skins story tells the biggest pot', () => {
  const scores = { Ann: '4 4 4 3', Ben: '4 4 4 4' };
  const round = createTestRound({ format: 'skins', players: ['Ann', 'Ben'] }, { scores, ended: 'settle' });
  expect(writeStoryText(round)).toMatch(/our skins.* the 4th/);
});

test('the same result is worded differently in different matches', () => {
  const texts = ['a', 'b', 'c', 'd', 'e'].map((id) => writeStoryText(createSinglesRound(COMEBACK, { match: { id } })));
  expect(new Set(texts).size).toBe(texts.length);
});

test('every final match has well-formed text', () => {
  const property = fc.property(createFinalRoundArbitrary([...MATCH_PLAY_MATCHES, ...TOTALS_MATCHES]), (round) => {
    const text = writeStoryText(round);
    expect(text).toMatch(/^[A-Z].*[^.](\n[A-Z0-9].*\.)+$/);
    expect(text).not.toMatch(/undefined|NaN|null|Infinity| {2}| [.,]|\b0 (up|down)|\b(an? |net )(0|99)\b|-\d|\. [a-z]/);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3000 });
});

test.each([
  [[1], /first meeting of Ann and Ben|starts Ann 1, Ben 0/],
  [[0], /first meeting of Ann and Ben, and it calls for a second/],
  [[0, 0], /After two meetings, neither Ann nor Ben had beaten the other/],
  [[-1, 0], /That kept Ben ahead of Ann in their rivalry, 1–0, with one halved/],
  [[1, -1, 0], /That left Ann and Ben level at 1–1, with one halved/],
  [[-1, -1, 1], /gap closed to 2–1. It was a first win for Ann, at the third attempt/],
  [[1, -1, -1, 1], /pulled Ann level with Ben at 2–2. It ended a run of two wins for Ben/],
  [[1, -1, -1], /put Ben ahead of Ann in their rivalry, 2–1. That was two wins running for Ben/],
  [[1, 1], /Ann moved further ahead of Ben in their rivalry, 2–0.$/],
])('the rivalry paragraph for the outcomes %j', (outcomes, expected) => {
  expect(describeRivalryEffect('match', [{ name: 'Ann' }, { name: 'Ben' }], outcomes)).toMatch(expected);
});

test.each([
  ['Ann Lee', 'Ben', 'Ann'],
  ['Ann Lee', 'ann Roe', 'Ann Lee'],
  ['Big Al', 'Ben', 'Big Al'],
  ['J. Smith', 'Ben', 'J. Smith'],
  ['Former player', 'Ben', 'Former player'],
])('%s, playing with %s, is called %s', (name, otherName, expected) => {
  const players = [
    { id: 'first', name },
    { id: 'second', name: otherName },
  ];
  expect(getShortName({ players }, 'first')).toBe(expected);
});

test('ordinals take the right suffix', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 112].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 112th',
  );
});
