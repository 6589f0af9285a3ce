import type { Points, RoundResult, RoundStatus } from '../formats/result';
import { describeRoundWinner, hasOverallWinner } from '../formats/text/standing-text';
import { findPlayerSide, getMatchPlayerIds, getMatchTitle, type Side } from './match';
import type { Round } from './round';

interface MatchSummary {
  id: string;
  title: string;
  playerIds: string[];
  headline: string;
  isFinal: boolean;
  leaderIds: string[];
  /** Null when the match is level or does not have exactly two sides. */
  leadingSide: Side | null;
}

/** The stored result of a round, and all that a list row shows. */
export interface RoundSummary {
  id: string;
  courseName: string;
  date: string;
  status: RoundStatus;
  holeCount: number;
  players: { id: string; name: string; userId: string | null }[];
  matches: MatchSummary[];
  points: Points;
  /** The winner on points of a final round with several matches; otherwise null. */
  overallHeadline: string | null;
}

export function summarizeRound(round: Round, result: RoundResult): RoundSummary {
  const matches = result.matches.map(({ match, headline, isFinal, leaderIds }): MatchSummary => ({
    id: match.id,
    title: getMatchTitle(match),
    playerIds: getMatchPlayerIds(match),
    headline,
    isFinal,
    leaderIds,
    leadingSide: findPlayerSide(match, leaderIds[0]),
  }));
  return {
    id: round.id,
    courseName: round.courseName,
    date: round.date,
    status: result.status,
    holeCount: round.holes.length,
    players: round.players.map(({ id, name, userId }) => ({ id, name, userId })),
    matches,
    points: result.points,
    overallHeadline: hasOverallWinner(result) ? describeRoundWinner(round, result) : null,
  };
}
