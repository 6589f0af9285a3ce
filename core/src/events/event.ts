import { z } from 'zod';
import { requireDefined } from '../collections';
import { createTextSchema, idSchema } from '../input/schemas';
import { LIMITS } from '../limits';
import type { PlannedRound } from './planned-round';
import type { EventSettings } from './settings';

export const TEAM_COLORS = ['red', 'blue', 'green', 'orange', 'purple', 'teal', 'pink', 'slate'] as const;

export const eventTeamSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.nameLength, 'Name the team.'),
  color: z.enum(TEAM_COLORS),
});

export type EventTeam = z.infer<typeof eventTeamSchema>;
export type TeamColor = EventTeam['color'];

/** An event has one `owner`, who is also an organizer. */
type EventRole = 'owner' | 'organizer' | 'player';

export interface EventMember {
  /** Survives leaving, rejoining, a guest's claim and account deletion. Also the member's player id in planned rounds. */
  id: string;
  name: string;
  handicapIndex: number;
  /** False when `handicapIndex` follows the account's profile. */
  hasFixedHandicap: boolean;
  userId: string | null;
  guestId: string | null;
  role: EventRole;
  teamId: string | null;
  /** The member plays the tee of this name on every course that has one. */
  teeName: string | null;
  /** A member who left or was removed keeps their points and expenses. */
  hasLeft: boolean;
  /** Set on a guest who was claimed by an account that already had a member of its own. */
  mergedIntoId: string | null;
}

export interface GolfEvent extends EventSettings {
  id: string;
  /** Rises with every change; `changed` messages on the event's channel carry it. */
  version: number;
  /** Counts the saves of the settings. A save must carry the stored revision. */
  settingsRevision: number;
  /** Opens the TV board. Null once expired. */
  followCode: string | null;
  /** In order of joining, including those who left. */
  members: EventMember[];
  teams: EventTeam[];
  /** By date, then by first tee time. */
  rounds: PlannedRound[];
}

type Membership = Pick<GolfEvent, 'members'>;

export function listCurrentMembers(event: Membership): EventMember[] {
  return event.members.filter((member) => !member.hasLeft);
}

export function getEventMember(event: Membership, memberId: string): EventMember {
  return requireDefined(
    event.members.find((member) => member.id === memberId),
    'the member with memberId',
  );
}

/** Returns the member who gets the points and the expenses of `member`. */
export function getCreditedMember(event: Membership, member: EventMember): EventMember {
  return member.mergedIntoId ? getEventMember(event, member.mergedIntoId) : member;
}

/** Returns undefined when the user never joined or has left. */
export function findUserMember(event: Membership, userId: string): EventMember | undefined {
  return event.members.find((member) => member.userId === userId && !member.hasLeft);
}

export function isOrganizer(member: EventMember | undefined): boolean {
  return member !== undefined && member.role !== 'player';
}

/** True when at least one round was played and every round is final or skipped. */
export function isEventFinished(event: Pick<GolfEvent, 'rounds'>): boolean {
  const rounds = event.rounds.filter((round) => !round.isSkipped);
  return rounds.length > 0 && rounds.every((round) => round.roundStatus === 'final');
}
