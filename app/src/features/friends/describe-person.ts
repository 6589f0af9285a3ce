import { formatHandicapIndex, type Person } from '@golf/core';

/** Returns the line shown with a person's name, as in "@sam · Index 12.4". */
export function describePerson(person: Person): string {
  const identity = person.type === 'account' ? `@${person.username}` : 'Guest';
  if (person.type === 'account' && person.relationship === 'requestSent') return `${identity} · Request sent`;
  return person.handicapIndex === null ? identity : `${identity} · Index ${formatHandicapIndex(person.handicapIndex)}`;
}
