/** Runs the case files named on the command line through `outcomeOf`. */
import { readFileSync } from 'node:fs';
import { listDifferences } from './case-comparison';
import { outcomeOf } from './cases';

const scoringCases = process.argv.slice(2).flatMap((path) => JSON.parse(readFileSync(path, 'utf8')));
let failureCount = 0;
for (const { name, given, expect: expected } of scoringCases) {
  const differences = listDifferences(outcomeOf(given), expected);
  if (differences.length === 0) continue;
  failureCount++;
  console.log([name, ...differences].join('\n  '));
}
console.log(`${scoringCases.length - failureCount} passed, ${failureCount} failed`);
process.exitCode = failureCount === 0 ? 0 : 1;
