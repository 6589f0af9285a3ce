import { z } from 'zod';
import { courseNameSchema, teesSchema } from '../courses/course';
import type { RoundStatus } from '../formats/result';
import { handicapIndexSchema } from '../handicaps/handicap-index';
import { dateSchema, idSchema, nameSchema } from '../input/schemas';
import { LIMITS } from '../limits';
import { allowanceSchema, createMatch, FORMAT_IDS, handicapModeSchema, type Match } from '../rounds/match';
import { playingOrderSchema } from '../rounds/round';
import { EVENT_LIMITS } from './limits';

const formatSchema = z.enum(FORMAT_IDS);
const memberIdsSchema = z.array(idSchema).max(EVENT_LIMITS.members);

/** HH:MM on the course's clock. */
const teeTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a tee time, like 08:30.');

const matchupSchema = z.object({
  /** Also the id of the match in the started round. */
  id: idSchema,
  /** Differs from the round's format where odd numbers require it. */
  format: formatSchema,
  /** Member ids. A game without sides has one list. */
  sides: z.array(memberIdsSchema).max(EVENT_LIMITS.members),
});

const plannedGroupSchema = z.object({ teeTime: teeTimeSchema.nullable(), memberIds: memberIdsSchema });

/** An account or a guest. */
export const eventPersonSchema = z
  .object({
    name: nameSchema,
    handicapIndex: handicapIndexSchema,
    userId: idSchema.nullable(),
    guestId: idSchema.nullable(),
  })
  .refine(({ userId, guestId }) => (userId === null) !== (guestId === null), 'Expected either a userId or a guestId.');

/** Plays off their own handicap for the points of the member with `memberId`. */
const substituteSchema = eventPersonSchema.safeExtend({ memberId: idSchema });

export const roundPlanSchema = z.object({
  id: idSchema,
  /** Counts the saves of this plan; 0 before the first. A save must carry the stored revision. */
  revision: z.int32().min(0),
  date: dateSchema,
  courseId: idSchema,
  courseName: courseNameSchema,
  tees: teesSchema,
  /** The tee of every member who has no `teeName` on this course. */
  teeId: idSchema,
  holes: playingOrderSchema,
  format: formatSchema,
  /** The players on each side of a scramble or shamble; other formats ignore it. */
  sideSize: z.int().min(2).max(4),
  isNassau: z.boolean(),
  /** Null selects the format's default, here and in `allowancePct`. */
  handicapMode: handicapModeSchema.nullable(),
  allowancePct: allowanceSchema.nullable(),
  /** With `teeIntervalMinutes`, gives the tee time of every group that has none of its own. */
  firstTeeTime: teeTimeSchema.nullable(),
  teeIntervalMinutes: z.int().min(0).max(60),
  /** Members who cannot play. Generated matchups leave them out. */
  absentMemberIds: memberIdsSchema,
  substitutes: z.array(substituteSchema).max(EVENT_LIMITS.members),
  /** Holds everyone who plays. A member who is in no group and not absent has a bye. */
  groups: z.array(plannedGroupSchema).max(EVENT_LIMITS.members),
  matchups: z.array(matchupSchema).max(LIMITS.matchesPerRound),
  /** A skipped round is not played and offers no points. */
  isSkipped: z.boolean(),
});

export type Matchup = z.infer<typeof matchupSchema>;
export type PlannedGroup = z.infer<typeof plannedGroupSchema>;
export type Substitute = z.infer<typeof substituteSchema>;
export type RoundPlan = z.infer<typeof roundPlanSchema>;

export interface PlannedRound extends RoundPlan {
  /** The id under which any phone starts the round. Deleting the round assigns a new one. */
  roundId: string;
  /** Null until the round is started. From then on the plan follows the round and cannot be edited. */
  roundStatus: RoundStatus | null;
}

/** True when the round is still to be started, so that its plan can be edited. */
export function isAwaitingStart(plannedRound: PlannedRound): boolean {
  return plannedRound.roundStatus === null && !plannedRound.isSkipped;
}

export function listPlayingMemberIds(plan: Pick<RoundPlan, 'groups'>): string[] {
  return plan.groups.flatMap((group) => group.memberIds);
}

/** Returns the first started round in which the member, or a substitute for them, plays. */
export function findPlayedRound(event: { rounds: PlannedRound[] }, memberId: string): PlannedRound | undefined {
  return event.rounds.find((plan) => plan.roundStatus !== null && listPlayingMemberIds(plan).includes(memberId));
}

/** Returns -1 when the member is in no group. */
export function findGroupIndex(plan: RoundPlan, memberId: string): number {
  return plan.groups.findIndex((group) => group.memberIds.includes(memberId));
}

export function findSubstitute(plan: RoundPlan, memberId: string): Substitute | undefined {
  return plan.substitutes.find((substitute) => substitute.memberId === memberId);
}

/** Returns HH:MM, or null when the round has no tee times. */
export function getTeeTime(plan: RoundPlan, groupIndex: number): string | null {
  const ownTeeTime = plan.groups[groupIndex]?.teeTime ?? null;
  if (ownTeeTime !== null || plan.firstTeeTime === null) return ownTeeTime;
  const offsetMs = groupIndex * plan.teeIntervalMinutes * 60_000;
  return new Date(Date.parse(`1970-01-01T${plan.firstTeeTime}:00Z`) + offsetMs).toISOString().slice(11, 16);
}

/** Returns the match that `matchup` becomes. Its player ids are member ids. */
export function createPlannedMatch(plan: RoundPlan, matchup: Matchup): Match {
  const defaultMatch = createMatch(matchup.id, matchup.format, matchup.sides);
  const match = {
    ...defaultMatch,
    handicapMode: plan.handicapMode ?? defaultMatch.handicapMode,
    allowancePct: matchup.format === plan.format ? plan.allowancePct : null,
  };
  return 'nassau' in match && match.sides.length === 2 ? { ...match, nassau: plan.isNassau } : match;
}
