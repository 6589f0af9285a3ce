import {
  ApiError,
  findUserMember,
  isOrganizer,
  listCurrentMembers,
  type EventMember,
  type GolfEvent,
} from '@golf/core';
import type { Knex } from 'knex';
import { requireSubscription } from '../accounts/subscription';

/** Returns the user's member, or throws `forbidden`. Reads need nothing more, so they stay open after a lapse. */
export function requireEventMember(event: GolfEvent, userId: string): EventMember {
  const member = findUserMember(event, userId);
  if (!member) throw new ApiError('forbidden', 'You’re not a member of that event.');
  return member;
}

export function requireEventOrganizer(event: GolfEvent, userId: string): EventMember {
  const member = requireEventMember(event, userId);
  if (!isOrganizer(member)) throw new ApiError('forbidden', 'Only an organizer of the event can do that.');
  return member;
}

export function listOrganizerIds(event: GolfEvent): string[] {
  return listCurrentMembers(event)
    .filter(isOrganizer)
    .flatMap((member) => member.userId ?? []);
}

/** Throws `subscriptionRequired` unless one of the event's organizers has the paid tier. */
export function requireEventSubscription(db: Knex, event: GolfEvent, now: Date): Promise<void> {
  return requireSubscription(db, listOrganizerIds(event), now, 'An organizer needs Pro to change this event.');
}
