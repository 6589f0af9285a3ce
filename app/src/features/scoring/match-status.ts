import {
  describeBetTally,
  describeLineup,
  describeNextHole,
  describeWaiting,
  findPlayerSide,
  getMatchTitle,
  getPlayerNames,
  joinNames,
} from '@golf/core';
import type { MatchResult, PublicRound, Side } from '@golf/core';

export interface MatchViewProps {
  round: PublicRound;
  matchResult: MatchResult;
}

/** The texts of a match's banner or row. */
export interface MatchStatus {
  title: string;
  /** Null for a game without two sides, whose standings name the players. */
  lineup: string | null;
  headline: string;
  leaderNames: string;
  leadingSide: Side | null;
  /** What the match waits for, what its next hole is for, or a final Nassau's tally of bets. */
  caption: string | null;
  badge: 'Final' | 'Dormie' | null;
}

/** `shownWaitingText` is already on screen, so the caption keeps to the next hole instead of repeating it. */
export function createMatchStatus(
  round: PublicRound,
  matchResult: MatchResult,
  shownWaitingText?: string | null,
): MatchStatus {
  const { match, kind, headline, leaderIds, isFinal } = matchResult;
  const waitingText = describeWaiting(round, matchResult);
  const liveBadge = kind === 'matchPlay' && matchResult.isDormie ? 'Dormie' : null;
  return {
    title: `${match.isSide ? 'Side ' : ''}${getMatchTitle(match)}`,
    lineup: kind === 'matchPlay' || kind === 'vegas' ? describeLineup(round, match) : null,
    headline,
    leaderNames: joinNames(getPlayerNames(round, leaderIds)),
    leadingSide: findPlayerSide(match, leaderIds[0]),
    caption:
      (waitingText === shownWaitingText ? null : waitingText) ??
      describeNextHole(round, matchResult) ??
      describeBetTally(round, matchResult),
    badge: isFinal ? 'Final' : liveBadge,
  };
}
