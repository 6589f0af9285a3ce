import { z } from 'zod';
import { createRange, requireDefined } from '../collections';
import { courseNameSchema, teesSchema } from '../courses/course';
import type { Tee } from '../courses/tee';
import { handicapIndexSchema } from '../handicaps/handicap-index';
import { dateSchema, idSchema, nameSchema } from '../input/schemas';
import { LIMITS, MAX_GROSS_SCORE } from '../limits';
import { matchSchema, segmentSchema, sideSchema, type Match, type Side } from './match';

export const PICKED_UP = 'X';

const SCORE_MESSAGE = `A score runs from 1 to ${MAX_GROSS_SCORE}.`;

export const holeSchema = z.int().min(1).max(18);
export const endingSchema = z.enum(['settle', 'void']);

/** A gross score, a pick-up, or null for an empty cell. */
export const grossSchema = z
  .union([z.int().min(1, SCORE_MESSAGE).max(MAX_GROSS_SCORE, SCORE_MESSAGE), z.literal(PICKED_UP)], SCORE_MESSAGE)
  .nullable();

/** Returns the hole numbers in playing order. Nine holes stay within the nine of `startHole`. */
export function createPlayingOrder(holeCount: 9 | 18, startHole: number): number[] {
  const firstHole = holeCount === 9 && startHole > 9 ? 10 : 1;
  return [...createRange(startHole, firstHole + holeCount - 1), ...createRange(firstHole, startHole - 1)];
}

export const playingOrderSchema = z
  .array(holeSchema)
  .pipe(
    z
      .array(z.int())
      .refine(
        (holes) => createPlayingOrder(holes.length === 9 ? 9 : 18, holes[0] ?? 1).join() === holes.join(),
        'A round is 18 holes, the front nine or the back nine, played in order from any starting hole.',
      ),
  );

export const playerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  handicapIndex: handicapIndexSchema,
  teeId: idSchema,
  /** The playing group, counted from 1. */
  group: z.int().min(1).max(LIMITS.playersPerRound),
  isWithdrawn: z.boolean(),
});

export const roundPlayerSchema = playerSchema.extend({
  userId: idSchema.nullable(),
  /** A guest's identity across their host's rounds. */
  guestId: idSchema.nullable(),
});

export const roundLayoutSchema = z.object({
  courseId: idSchema,
  courseName: courseNameSchema,
  date: dateSchema,
  tees: teesSchema,
  holes: playingOrderSchema,
});

export const roundSetupSchema = roundLayoutSchema.extend({
  eventId: idSchema.nullable(),
  players: z
    .array(roundPlayerSchema)
    .max(LIMITS.playersPerRound, `A round has at most ${LIMITS.playersPerRound} players.`),
  matches: z.array(matchSchema).max(LIMITS.matchesPerRound, `A round has at most ${LIMITS.matchesPerRound} matches.`),
  isStarted: z.boolean(),
});

export const pressSchema = z.object({
  matchId: idSchema,
  segment: segmentSchema,
  startHole: holeSchema,
  bySide: sideSchema,
});

/** A null `partnerId` means that the wolf plays alone. */
export const wolfPickSchema = z.object({
  matchId: idSchema,
  hole: holeSchema,
  wolfId: idSchema,
  partnerId: idSchema.nullable(),
});

export type Gross = z.infer<typeof grossSchema>;
export type Ending = z.infer<typeof endingSchema>;
export type Player = z.infer<typeof playerSchema>;
export type RoundPlayer = z.infer<typeof roundPlayerSchema>;
export type RoundLayout = z.infer<typeof roundLayoutSchema>;
export type RoundSetup = z.infer<typeof roundSetupSchema>;
export type Press = z.infer<typeof pressSchema>;
export type WolfPick = z.infer<typeof wolfPickSchema>;

export interface Concession {
  matchId: string;
  side: Side;
  /** Holes counted when the side conceded; holes scored later for other games do not count. */
  holesCounted: number;
  /** Milliseconds since the Unix epoch, on the server's clock. */
  concededAt: number;
}

export interface Cell {
  gross: Gross;
  /** Milliseconds since the Unix epoch, on the server's clock. */
  updatedAt: number;
  /** The op that wrote this value. */
  opId: string;
  /** The id of the player who entered it; null for an organizer who is not playing. */
  enteredBy: string | null;
}

/** All that scoring needs and all that a spectator may see: it holds no account or guest ids. */
export interface PublicRound {
  courseName: string;
  date: string;
  tees: Tee[];
  /** Hole numbers in playing order. */
  holes: number[];
  players: Player[];
  matches: Match[];
  /** By ball id, then by hole number. */
  scores: Record<string, Record<number, Cell>>;
  presses: Press[];
  wolfPicks: WolfPick[];
  concessions: Concession[];
  isStarted: boolean;
  ending: Ending | null;
}

export interface Round extends PublicRound {
  id: string;
  /** Null once the owner's account is deleted. */
  ownerId: string | null;
  courseId: string;
  eventId: string | null;
  players: RoundPlayer[];
}

export function createUnplayedRound(setup: RoundSetup): Omit<Round, 'id' | 'ownerId'> {
  return { ...setup, scores: {}, presses: [], wolfPicks: [], concessions: [], ending: null };
}

export function getPlayer<RoundMember extends Player>(
  round: { players: RoundMember[] },
  playerId: string,
): RoundMember {
  return requireDefined(
    round.players.find((player) => player.id === playerId),
    'the player with playerId',
  );
}

export function getPlayerNames(round: PublicRound, playerIds: readonly string[]): string[] {
  return playerIds.map((playerId) => getPlayer(round, playerId).name);
}

export function findUserPlayer(round: Round, userId: string): RoundPlayer | undefined {
  return round.players.find((player) => player.userId === userId);
}

type PersonIds = Pick<RoundPlayer, 'userId' | 'guestId'>;

export function isSamePerson(first: PersonIds, second: PersonIds): boolean {
  return (
    (first.userId !== null && first.userId === second.userId) ||
    (first.guestId !== null && first.guestId === second.guestId)
  );
}

export function getTee(round: Pick<PublicRound, 'tees'>, teeId: string): Tee {
  return requireDefined(
    round.tees.find((tee) => tee.id === teeId),
    'the tee with teeId',
  );
}

/** Returns a copy of `round` with one cell replaced. */
export function setCell<AnyRound extends PublicRound>(
  round: AnyRound,
  ballId: string,
  hole: number,
  cell: Cell,
): AnyRound {
  return { ...round, scores: { ...round.scores, [ballId]: { ...round.scores[ballId], [hole]: cell } } };
}

/** Copies the allow-listed fields for spectators. */
export function toPublicRound(round: Round): PublicRound {
  const { courseName, date, tees, holes, matches, scores, presses, wolfPicks, concessions, isStarted, ending } = round;
  const players = round.players.map(({ id, name, handicapIndex, teeId, group, isWithdrawn }) => ({
    id,
    name,
    handicapIndex,
    teeId,
    group,
    isWithdrawn,
  }));
  return {
    courseName,
    date,
    tees,
    holes,
    players,
    matches,
    scores,
    presses,
    wolfPicks,
    concessions,
    isStarted,
    ending,
  };
}
