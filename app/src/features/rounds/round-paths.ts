import type { RoundStatus } from '@golf/core';

const SCREEN_BY_STATUS: Record<RoundStatus, string> = { setup: 'setup', live: 'score', final: 'result' };

/** Returns the path of the screen that suits a round in `status`. */
export function getRoundPath(roundId: string, status: RoundStatus): string {
  return `/round/${roundId}/${SCREEN_BY_STATUS[status]}`;
}
