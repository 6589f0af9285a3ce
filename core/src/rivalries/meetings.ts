import { formatCount } from '../format-text';
import type { Format } from '../rounds/match';
import { MARGIN_SCALES } from './margins';
import type { MatchEntry, RoundEntry } from './round-entry';

/** A round in which two people both have an entry. */
export interface SharedRound {
  roundId: string;
  date: string;
  courseName: string;
  own: RoundEntry;
  other: RoundEntry;
}

/** One match between two people, from the viewpoint of the `own` entry. */
export interface Meeting {
  roundId: string;
  matchIndex: number;
  date: string;
  courseName: string;
  format: Format;
  /** 1 for a win, −1 for a loss, 0 for a half. */
  outcome: number;
  /** "4&3" or "by 3 points". Empty for a half, and when a withdrawal or pick-up decided it. */
  marginText: string;
  /** The margin as a fraction of the format's `routMargin`. */
  relativeMargin: number;
  /** The points that passed between the two. */
  points: number;
  holesWon: number;
  holesLost: number;
}

export interface WinRecord {
  won: number;
  lost: number;
  halved: number;
}

export function countOutcomes(outcomes: readonly number[]): WinRecord {
  const won = outcomes.filter((outcome) => outcome > 0).length;
  const lost = outcomes.filter((outcome) => outcome < 0).length;
  return { won, lost, halved: outcomes.length - won - lost };
}

/** Formats as won–lost–halved: "5–3–1". */
export function formatWinRecord({ won, lost, halved }: WinRecord): string {
  return `${won}–${lost}–${halved}`;
}

/** Returns how many of the last `outcomes` equal the last one. */
export function getStreakLength(outcomes: readonly number[]): number {
  const lastOutcome = outcomes[outcomes.length - 1];
  let length = 0;
  while (length < outcomes.length && outcomes[outcomes.length - 1 - length] === lastOutcome) length++;
  return length;
}

function createMeeting({ roundId, date, courseName }: SharedRound, own: MatchEntry, other: MatchEntry): Meeting {
  const outcome = Math.sign(other.rank - own.rank);
  const { unit, routMargin } = MARGIN_SCALES[own.scoring];
  const margin = own.total === null || other.total === null ? 0 : Math.abs(own.total - other.total);
  const marginText = own.marginText ?? (margin > 0 ? `by ${formatCount(margin, unit)}` : '');
  return {
    roundId,
    matchIndex: own.index,
    date,
    courseName,
    format: own.format,
    outcome,
    marginText: outcome === 0 ? '' : marginText,
    relativeMargin: margin / routMargin,
    points: own.pointShare - other.pointShare,
    holesWon: own.holesWon ?? 0,
    holesLost: other.holesWon ?? 0,
  };
}

interface SharedMatches {
  meetings: Meeting[];
  /** The outcome of each match that the two played on the same side. */
  partnerOutcomes: number[];
}

/** Splits the matches that two people both played, keeping the order of `sharedRounds`. */
export function listSharedMatches(sharedRounds: readonly SharedRound[]): SharedMatches {
  const shared: SharedMatches = { meetings: [], partnerOutcomes: [] };
  for (const sharedRound of sharedRounds) {
    for (const own of sharedRound.own.matches) {
      const other = sharedRound.other.matches.find(({ index }) => index === own.index);
      if (!other) continue;
      if (other.team === own.team) shared.partnerOutcomes.push(own.outcome);
      else shared.meetings.push(createMeeting(sharedRound, own, other));
    }
  }
  return shared;
}
