import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../input/schemas';
import type { PlayerCandidate } from '../rounds/new-player';

export const MAX_PEOPLE_SEARCH_LENGTH = 64;
const MAX_REPORT_DETAILS_LENGTH = 500;

export const peopleSearchSchema = z.object({ text: createOptionalTextSchema(MAX_PEOPLE_SEARCH_LENGTH) });

export const friendRequestAnswerSchema = z.object({ status: z.enum(['accepted', 'declined']) });

export const reportSchema = z.object({
  id: idSchema,
  reason: z.enum(['harassment', 'offensiveName', 'impersonation', 'spam', 'other'], 'Choose a reason.'),
  details: createOptionalTextSchema(MAX_REPORT_DETAILS_LENGTH),
});

export type FriendRequestAnswer = z.infer<typeof friendRequestAnswerSchema>['status'];
export type Report = z.infer<typeof reportSchema>;

/** How the signed-in user stands to another account. */
export type Relationship = 'friend' | 'requestSent' | 'requestReceived' | 'blocked' | 'none';

export interface AccountPerson {
  type: 'account';
  id: string;
  name: string;
  username: string;
  /** Null unless the account is a friend. */
  handicapIndex: number | null;
  relationship: Relationship;
}

export interface GuestPerson {
  type: 'guest';
  id: string;
  name: string;
  handicapIndex: number;
  /** True when the signed-in user is the guest's host. */
  isOwnGuest: boolean;
}

export type Person = AccountPerson | GuestPerson;

/** Keeps the friends and guests of `people`, in order. */
export function listPlayerCandidates(people: readonly Person[]): PlayerCandidate[] {
  return people.flatMap(({ type, id, name, handicapIndex }): PlayerCandidate[] => {
    if (handicapIndex === null) return [];
    return [{ name, handicapIndex, userId: type === 'account' ? id : null, guestId: type === 'guest' ? id : null }];
  });
}
