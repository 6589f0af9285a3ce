import type { IndividualMatch, Match, MatchPlayMatch, Segment, VegasMatch, WolfMatch } from '../rounds/match';
import type { Concession } from '../rounds/round';
import type { ScoredBall } from './scored-ball';

/** Points by player id. They sum to zero. */
export type Points = Record<string, number>;

interface BaseResult {
  balls: ScoredBall[];
  /** The number of holes that count for every ball. */
  holesCounted: number;
  isFinal: boolean;
  /** True when the round ended with nothing decided in this match: it is no win, loss or half. */
  isVoid: boolean;
  /** The line that players see: the live status, or the result once final. */
  headline: string;
  /** The player ids in the lead, or the winners once final. Empty when all are level or `isVoid`. */
  leaderIds: string[];
  /** Provisional until `isFinal`. */
  points: Points;
}

export interface Bet {
  segment: Segment;
  origin: 'original' | 'manualPress' | 'autoPress';
  startHole: number;
  /** The first hole's index in playing order. */
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** Positive when the first side is up. Frozen once `isDecided`. */
  lead: number;
  holesLeft: number;
  /** True when decided by the scores, as opposed to a concession or an early end. */
  isDecided: boolean;
  /** The side that the bet pays, provisionally while open: 1 is the first side, −1 the second, 0 neither. */
  payout: number;
}

export interface MatchPlayResult extends BaseResult {
  kind: 'matchPlay';
  match: MatchPlayMatch;
  /** The overall bet's status on the course, which ignores concessions and early endings. */
  status: string;
  /** For each counted hole: 1 when the first side won it, −1 for the second side, 0 for a half. */
  holeOutcomes: number[];
  /** Ordered front, back, overall, then by `startIndex`. */
  bets: Bet[];
  isDormie: boolean;
  concession: Concession | null;
}

/** A player's or team's row in a ranking. Ties share a rank. */
export interface Standing {
  playerIds: string[];
  total: number;
  rank: number;
}

export interface SkinsHole {
  /** Null when the hole was tied. */
  winnerId: string | null;
  /** The skins at stake, including those carried to this hole. */
  skinCount: number;
}

export interface SkinsResult extends BaseResult {
  kind: 'skins';
  match: IndividualMatch;
  holes: SkinsHole[];
  /** Skins left over after the last counted hole. */
  carriedSkinCount: number;
  /** The players who split `carriedSkinCount`; empty while live or after a void ending. */
  carrySharerIds: string[];
  standings: Standing[];
}

export interface WolfHole {
  wolfId: string;
  partnerId: string | null;
  winnerIds: string[];
  pointsPerWinner: number;
}

export interface WolfResult extends BaseResult {
  kind: 'wolf';
  match: WolfMatch;
  holes: WolfHole[];
  /** The wolf of each hole in playing order; null while it depends on holes not yet counted. */
  wolfIds: (string | null)[];
  standings: Standing[];
}

export interface VegasNumber {
  /** The partners' counted net scores, in side order. */
  netScores: number[];
  isFlipped: boolean;
  value: number;
}

export interface VegasResult extends BaseResult {
  kind: 'vegas';
  match: VegasMatch;
  /** Both sides' numbers on each counted hole. */
  holes: [VegasNumber, VegasNumber][];
  /** Positive when the first side is ahead. */
  margin: number;
}

export interface RankedStanding extends Standing {
  /** Stableford points or net to par, in playing order; null where the hole does not count. */
  holeValues: (number | null)[];
  holesPlayed: number;
  hasPickUp: boolean;
  isWithdrawn: boolean;
}

/** Stableford, stroke play, and scrambles or shambles of more than two teams. */
export interface RankedResult extends BaseResult {
  kind: 'ranked';
  match: Match;
  standings: RankedStanding[];
}

export type MatchResult = MatchPlayResult | SkinsResult | WolfResult | VegasResult | RankedResult;

export type RoundStatus = 'setup' | 'live' | 'final';

export interface RoundResult {
  status: RoundStatus;
  /** By player id. */
  courseHandicaps: Record<string, number>;
  /** In the order of `round.matches`. */
  matches: MatchResult[];
  /** Each player's net points across all matches. */
  points: Points;
}
