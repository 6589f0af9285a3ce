import { z } from 'zod';
import { hasDuplicates } from '../collections';
import { teeNameSchema } from '../courses/tee';
import { handicapIndexSchema } from '../handicaps/handicap-index';
import { idSchema, nameSchema } from '../input/schemas';
import { EVENT_LIMITS } from './limits';
import { eventPersonSchema, roundPlanSchema } from './planned-round';
import { eventSettingsSchema } from './settings';

export const MEMBER_LIMIT_MESSAGE = `An event has at most ${EVENT_LIMITS.members} members.`;
export const EVENT_ROUND_LIMIT_MESSAGE = `An event has at most ${EVENT_LIMITS.rounds} rounds.`;

/** `itemId` names a member, team, planned round or join request of the event with `id`. */
export const eventItemParamSchema = z.object({ id: idSchema, itemId: idSchema });

export const newEventSchema = z.object({ id: idSchema, settings: eventSettingsSchema });
export const eventSettingsUpdateSchema = z.object({ revision: z.int32(), settings: eventSettingsSchema });

const newMemberSchema = eventPersonSchema.safeExtend({ id: idSchema });

export const newMembersSchema = z.object({
  members: z.array(newMemberSchema).max(EVENT_LIMITS.members, MEMBER_LIMIT_MESSAGE),
});

/** Holds only the changed fields, so that organizers who edit different fields keep both edits. */
const memberUpdateSchema = z.object({
  id: idSchema,
  name: nameSchema.optional(),
  /** Null makes an account follow its profile again. */
  handicapIndex: handicapIndexSchema.nullable().optional(),
  role: z.enum(['organizer', 'player']).optional(),
  teamId: idSchema.nullable().optional(),
  teeName: teeNameSchema.nullable().optional(),
});

export const memberUpdatesSchema = z.object({
  updates: z.array(memberUpdateSchema).max(EVENT_LIMITS.members, MEMBER_LIMIT_MESSAGE),
});

export const roundPlansSchema = z.object({
  plans: z
    .array(roundPlanSchema)
    .max(EVENT_LIMITS.rounds, EVENT_ROUND_LIMIT_MESSAGE)
    .refine((plans) => !hasDuplicates(plans.map((plan) => plan.id)), 'Plan ids must be unique.'),
});

export const joinDecisionSchema = z.object({ status: z.enum(['approved', 'declined']) });

/** `memberId` names the member without an account whom the account replaces; null joins as a new member. */
export const eventInvitationAcceptanceSchema = z.object({ memberId: idSchema.nullable() });

export type NewMember = z.infer<typeof newMemberSchema>;
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;
export type JoinDecision = z.infer<typeof joinDecisionSchema>['status'];
