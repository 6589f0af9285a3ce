import { sumNumbers } from '../collections';
import { FORMAT_IDS, type Format } from '../rounds/match';
import { countOutcomes, getStreakLength, listSharedMatches } from './meetings';
import type { Meeting, SharedRound, WinRecord } from './meetings';
import type { CardTotals } from './round-entry';
import type { StrokeSuggestion } from './stroke-suggestion';

const RECENT_MEETING_COUNT = 20;

export interface RivalStats {
  holesWon: number;
  birdieCount: number;
  /** Strokes per 18 holes; null without a round in which both played their own ball. */
  grossAverage: number | null;
  netAverage: number | null;
  biggestWin: Meeting | null;
}

export interface RecentMeeting extends Meeting {
  /** The points balance over all meetings up to and including this one. */
  runningPoints: number;
}

/** Two people's history, from the viewpoint of the first. */
export interface Rivalry {
  record: WinRecord;
  recordsByFormat: { format: Format; record: WinRecord }[];
  partnerRecord: WinRecord;
  points: number;
  /** Consecutive wins up to the last meeting: negative for losses, 0 after a half. */
  streak: number;
  own: RivalStats;
  other: RivalStats;
  /** Oldest first. */
  recentMeetings: RecentMeeting[];
}

export interface RivalryReply extends Rivalry {
  suggestion: StrokeSuggestion | null;
}

/** Rounds half away from zero, so that both rivals see the same magnitude. Adding 0 normalizes −0. */
function roundPoints(points: number): number {
  return (Math.sign(points) * Math.round(Math.abs(points) * 100)) / 100 + 0;
}

/** Among equal leads, the earlier close-out is bigger ("4&3" over "4&2"), and then the later meeting. */
function findBiggestWin(wins: readonly Meeting[]): Meeting | null {
  let biggest: Meeting | null = null;
  for (const win of wins) {
    const difference = biggest ? win.relativeMargin - biggest.relativeMargin : 1;
    if (difference > 0 || (difference === 0 && win.marginText >= (biggest?.marginText ?? ''))) biggest = win;
  }
  return biggest;
}

/** `sign` is 1 for the first person and −1 for the other. */
function getRivalStats(meetings: readonly Meeting[], cards: readonly CardTotals[], sign: number): RivalStats {
  const sumCards = (key: keyof CardTotals): number => sumNumbers(cards.map((card) => card[key]));
  const roundCount = sumCards('holeCount') / 18;
  return {
    holesWon: sumNumbers(meetings.map((meeting) => (sign > 0 ? meeting.holesWon : meeting.holesLost))),
    birdieCount: sumCards('birdieCount'),
    grossAverage: roundCount > 0 ? sumCards('gross') / roundCount : null,
    netAverage: roundCount > 0 ? sumCards('net') / roundCount : null,
    biggestWin: findBiggestWin(meetings.filter((meeting) => meeting.outcome === sign)),
  };
}

function listRecentMeetings(meetings: readonly Meeting[]): RecentMeeting[] {
  let balance = sumNumbers(meetings.slice(0, -RECENT_MEETING_COUNT).map((meeting) => meeting.points));
  return meetings.slice(-RECENT_MEETING_COUNT).map((meeting) => {
    balance += meeting.points;
    return { ...meeting, runningPoints: roundPoints(balance) };
  });
}

/** Folds `sharedRounds`, which are ordered oldest first. */
export function summarizeRivalry(sharedRounds: readonly SharedRound[]): Rivalry {
  const { meetings, partnerOutcomes } = listSharedMatches(sharedRounds);
  const outcomes = meetings.map((meeting) => meeting.outcome);
  const ownBallRounds = sharedRounds.filter(({ own, other }) => own.card.holeCount > 0 && other.card.holeCount > 0);
  const ownCards = ownBallRounds.map(({ own }) => own.card);
  const otherCards = ownBallRounds.map(({ other }) => other.card);
  return {
    record: countOutcomes(outcomes),
    recordsByFormat: FORMAT_IDS.flatMap((format) => {
      const formatOutcomes = meetings.filter((meeting) => meeting.format === format).map(({ outcome }) => outcome);
      return formatOutcomes.length > 0 ? [{ format, record: countOutcomes(formatOutcomes) }] : [];
    }),
    partnerRecord: countOutcomes(partnerOutcomes),
    points: roundPoints(sumNumbers(meetings.map((meeting) => meeting.points))),
    streak: (outcomes[outcomes.length - 1] ?? 0) * getStreakLength(outcomes),
    own: getRivalStats(meetings, ownCards, 1),
    other: getRivalStats(meetings, otherCards, -1),
    recentMeetings: listRecentMeetings(meetings),
  };
}
