import { ApiError, isSamePerson, listCurrentMembers, type PlayerCandidate } from '@golf/core';
import { listFriendIds } from '../friends/round-access';
import { registerGuest } from '../guests/guests';
import type { EventChange } from './change-event';

/** An organizer may name current members, their own friends and their own guests. New guests are registered. */
export async function authorizePeople({ trx, event, userId }: EventChange, people: PlayerCandidate[]): Promise<void> {
  const members = listCurrentMembers(event);
  const newPeople = people.filter((person) => !members.some((member) => isSamePerson(member, person)));
  const friendIds = newPeople.length > 0 ? await listFriendIds(trx, userId) : [];
  for (const person of newPeople) {
    const isAllowed =
      person.guestId === null
        ? friendIds.some((friendId) => friendId === person.userId)
        : await registerGuest(trx, userId, { ...person, id: person.guestId });
    if (!isAllowed)
      throw new ApiError('forbidden', `${person.name} isn’t your friend or guest. Send them the invitation link.`);
  }
}
