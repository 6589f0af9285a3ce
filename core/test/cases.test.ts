import { readFileSync } from 'node:fs';
import { listDifferences } from './case-comparison';
import { outcomeOf } from './cases';

describe.each(['worked', 'published'])('%s cases', (fileName) => {
  const scoringCases = JSON.parse(readFileSync(new URL(`cases/${fileName}.json`, import.meta.url), 'utf8'));

  test.each(scoringCases)('$name', ({ given, expect: expected }) => {
    expect(listDifferences(outcomeOf(given), expected)).toEqual([]);
  });
});
