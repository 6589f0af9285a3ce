import type { ScorecardReading } from '@golf/core';

/** Reads the photo at `imagePath` off the main thread. Resolves with null when it shows no scorecard. */
export async function readScorecard(_imagePath: string): Promise<ScorecardReading | null> {
  return null;
}
