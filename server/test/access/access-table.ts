import { ACCOUNT_ROWS } from './account-rows';
import { COURSE_ROWS } from './course-rows';
import { EVENT_ROWS } from './event-rows';
import { EVERYONE, MEMBERS, NOBODY, PLAYERS } from './roles';
import { ROUND_ROWS } from './round-rows';

/**
 * A row's `createInput` builds a valid request from the scenario. The row lists the roles that are `allowed`, and any
 * that get the error `subscriptionRequired`, `conflict` or `invalid`. Every other role must be refused.
 */
export const ROUTE_ROWS = [...ACCOUNT_ROWS, ...COURSE_ROWS, ...ROUND_ROWS, ...EVENT_ROWS];

export const CHANNEL_ROWS = [
  { kind: 'round', allowed: PLAYERS, getKey: ({ round }) => round.id },
  { kind: 'round', variant: 'an event round', allowed: MEMBERS, getKey: ({ event }) => event.startedRound.id },
  { kind: 'event', allowed: MEMBERS, getKey: ({ event }) => event.id },
  { kind: 'event', variant: 'lapsed', allowed: ['lapsed', 'member'], getKey: ({ lapsedEvent }) => lapsedEvent.id },
  { kind: 'inbox', allowed: ['owner'], getKey: ({ owner }) => owner.id },
  { kind: 'follow', variant: 'a round', allowed: EVERYONE, getKey: ({ round }) => round.followCode },
  { kind: 'follow', variant: 'an event', allowed: EVERYONE, getKey: ({ event }) => event.followCode },
  {
    kind: 'follow',
    variant: 'an expired round',
    allowed: NOBODY,
    getKey: ({ expiredRound }) => expiredRound.followCode,
  },
  {
    kind: 'follow',
    variant: 'an expired event',
    allowed: NOBODY,
    getKey: ({ expiredEvent }) => expiredEvent.followCode,
  },
  { kind: 'guest', allowed: EVERYONE, getKey: ({ round }) => round.guestToken },
  { kind: 'guest', variant: 'expired', allowed: NOBODY, getKey: ({ expiredRound }) => expiredRound.guestToken },
  { kind: 'guest', variant: 'a claim link', allowed: NOBODY, getKey: ({ round }) => round.claimToken },
  { kind: 'user', variant: 'internal', allowed: NOBODY, getKey: ({ owner }) => owner.id },
];

export function getRowName({ route, kind, variant }) {
  return [route ?? `channel ${kind}`, variant].filter(Boolean).join(', ');
}
