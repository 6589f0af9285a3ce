import { createDefaultMatch } from '@golf/core';
import { parseMatchDraft } from '../src/features/setup/match-draft';

function parseTexts(format, texts) {
  const match = createDefaultMatch('match', format, [...'ABCD']);
  return parseMatchDraft({ match, stakeText: '1', allowanceTexts: null, ...texts });
}

test.each([
  ['bestBall', {}, { stake: 1, allowancePct: null }],
  ['bestBall', { stakeText: ' 2,5 ' }, { stake: 2.5 }],
  ['bestBall', { allowanceTexts: ['85 %'] }, { allowancePct: 85 }],
  ['bestBall', { allowanceTexts: ['0'] }, { allowancePct: 0 }],
  ['scramble', { allowanceTexts: ['40', '10'] }, { allowancePct: [40, 10] }],
])('%s with %j gives %j', (format, texts, expected) => {
  expect(parseTexts(format, texts).match).toMatchObject(expected);
});

test.each([
  [{ stakeText: '' }, 'Enter a number of points, like 2.'],
  [{ stakeText: '1001' }, 'A stake runs from 0 to 1000 points.'],
  [{ stakeText: '1,000' }, 'Use at most two decimals, and no separator for thousands.'],
  [{ allowanceTexts: ['87.5'] }, 'An allowance is a whole percentage from 0 to 100.'],
])('%j is refused with "%s"', (texts, expected) => {
  expect(parseTexts('bestBall', texts).firstError).toBe(expected);
});
