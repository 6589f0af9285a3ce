import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { dirname, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { ScorecardReading } from '@golf/core';

const ENTRY_PATH = fileURLToPath(new URL('reader-process.ts', import.meta.url));
/** Far above the usual few seconds, because the process yields the CPU to everything else. */
const TIMEOUT_MS = 120_000;

let queueTail: Promise<unknown> = Promise.resolve();

async function runReaderProcess(imagePath: string): Promise<ScorecardReading | null> {
  const result = promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_PATH, resolve(imagePath)], {
    cwd: dirname(ENTRY_PATH),
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  if (result.child.pid !== undefined) setPriority(result.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  return JSON.parse((await result).stdout) as ScorecardReading | null;
}

/**
 * Reads the photo at `imagePath` in a low-priority child process, one photo at a time. Resolves with null when it
 * shows no scorecard. Rejects when the file is not a readable image or the process times out.
 */
export function readScorecard(imagePath: string): Promise<ScorecardReading | null> {
  const reading = queueTail.then(() => runReaderProcess(imagePath));
  queueTail = Promise.allSettled([reading]);
  return reading;
}
