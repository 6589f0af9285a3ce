import { z } from 'zod';
import { getItem } from './collections';
import { formatSigned, formatToPar } from './format-text';
import { getOverallBet } from './formats/bets';
import type { MatchResult, RoundResult } from './formats/result';
import { idSchema } from './input/schemas';
import { createBall } from './rounds/ball';
import { sortResultsForPlayer } from './rounds/groups';
import { findPlayerSide, getMatchTitle, type Side } from './rounds/match';
import type { PublicRound } from './rounds/round';
import { sumGrossScores } from './rounds/scorecard';

/** These keep the content within a Live Activity's 160-point height and 4 KB payload. */
const MAX_MATCH_COUNT = 3;
const MAX_LINE_LENGTH = 70;

/** The `name` in a Live Activity's content state, which selects its layout. */
export const LIVE_ACTIVITY_NAME = 'RoundActivity';

/** The age at which the Lock Screen marks its content as out of date: about three holes. */
export const LOCK_SCREEN_STALE_AFTER_MS = 45 * 60_000;

export const liveActivityRegistrationSchema = z.object({
  roundId: idSchema,
  pushToken: z.string().regex(/^[0-9a-f]{16,512}$/, 'Expected a hexadecimal push token.'),
});

export interface LockScreenContent {
  title: string;
  /** "thru 7", or "Final". */
  progress: string;
  /** The player's own position in a few characters, such as "2 UP", "1 DN", "AS" or "T2". */
  compactStatus: string;
  matches: { title: string; status: string; leadingSide: Side | null }[];
  isFinal: boolean;
}

/** Keeps the end of the line, which holds the score. */
function truncateLine(line: string): string {
  const characters = Array.from(line);
  return characters.length <= MAX_LINE_LENGTH ? line : `…${characters.slice(1 - MAX_LINE_LENGTH).join('')}`;
}

function formatCompactStatus(result: MatchResult, playerId: string): string {
  if ('standings' in result) {
    const rank = result.standings.find((standing) => standing.playerIds.includes(playerId))?.rank;
    return `${result.standings.filter((standing) => standing.rank === rank).length > 1 ? 'T' : '#'}${rank}`;
  }
  const sign = findPlayerSide(result.match, playerId) === 'A' ? 1 : -1;
  if (result.kind === 'vegas') return formatSigned(sign * result.margin);
  const { lead, payout, isDecided } = getOverallBet(result.bets);
  if (result.isFinal || isDecided) return getItem(['Lost', 'AS', 'Won'], sign * payout + 1);
  if (lead === 0) return 'AS';
  return `${Math.abs(lead)} ${sign * lead > 0 ? 'UP' : 'DN'}`;
}

/** Builds what the Lock Screen shows for one player. The phone and the server's push job both call this. */
export function createLockScreenContent(
  round: PublicRound,
  roundResult: RoundResult,
  playerId: string,
): LockScreenContent {
  const ownResults = sortResultsForPlayer(roundResult.matches, playerId)
    .filter(({ points }) => playerId in points)
    .slice(0, MAX_MATCH_COUNT);
  const [main] = ownResults;
  const { toPar, holedCount } = sumGrossScores(round, createBall([playerId]), round.holes);
  const isFinal = roundResult.status === 'final';
  return {
    title: round.courseName,
    progress: isFinal ? 'Final' : `thru ${main ? main.holesCounted : holedCount}`,
    compactStatus: main ? formatCompactStatus(main, playerId) : formatToPar(toPar),
    matches: ownResults.map((result) => ({
      title: getMatchTitle(result.match),
      status: truncateLine(result.headline),
      leadingSide: findPlayerSide(result.match, result.leaderIds[0]),
    })),
    isFinal,
  };
}
