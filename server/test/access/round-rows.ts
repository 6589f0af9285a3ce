import { randomUUID } from 'node:crypto';
import { createPlannedRoundSetup } from '@golf/core';
import { createOp, createScoreOp, createSetup } from '../support/rounds';
import { createEditOps } from './op-batch';
import { ACCOUNTS, EVERYONE, listAccountsExcept, MEMBERS, NOBODY, ORGANIZERS, PLAYERS, SUBSCRIBERS } from './roles';

const SYNC_ROUTE = 'POST /api/rounds/:id/sync';

function createSyncInput(param, ops) {
  return { params: [param], body: { sentAt: Date.now(), ops } };
}

function createScoreInput(param, { playerIds }) {
  return createSyncInput(param, [createScoreOp(playerIds[0], 1, 4)]);
}

function createCreationInput(roundId, setup) {
  return createSyncInput(roundId, [createOp({ type: 'create', setup })]);
}

function createStartInput(event) {
  return createCreationInput(event.rounds[1].roundId, createPlannedRoundSetup(event, event.rounds[1]));
}

function createGuestLinkInput({ id, playerIds }) {
  return { body: { roundId: id, playerId: playerIds.at(-1) } };
}

export const ROUND_ROWS = [
  {
    route: 'GET /api/rounds',
    allowed: ACCOUNTS,
    createInput: () => ({ query: { filter: 'visible', cursor: '2199-01-01_1' } }),
  },
  { route: SYNC_ROUTE, variant: 'read', allowed: PLAYERS, createInput: ({ round }) => createSyncInput(round.id, []) },
  {
    route: SYNC_ROUTE,
    variant: 'every edit',
    allowed: PLAYERS,
    createInput: ({ round }) => createSyncInput(round.id, createEditOps(round)),
  },
  {
    route: SYNC_ROUTE,
    variant: 'create',
    allowed: ACCOUNTS,
    createInput: () => createCreationInput(randomUUID(), createSetup([...'AB'])),
  },
  {
    route: SYNC_ROUTE,
    variant: 'create with nine players',
    allowed: SUBSCRIBERS,
    subscriptionRequired: listAccountsExcept(...SUBSCRIBERS),
    createInput: () => createCreationInput(randomUUID(), createSetup([...'ABCDEFGHI'])),
  },
  {
    route: SYNC_ROUTE,
    variant: 'create under an id in use',
    allowed: PLAYERS,
    createInput: ({ round }) => createCreationInput(round.id, createSetup([...'AB'])),
  },
  {
    route: SYNC_ROUTE,
    variant: 'create a private round under a planned round’s id',
    allowed: NOBODY,
    createInput: ({ event }) => createCreationInput(event.rounds[1].roundId, createSetup([...'AB'])),
  },
  {
    route: SYNC_ROUTE,
    variant: 'create an event round that is not planned',
    allowed: NOBODY,
    createInput: ({ event }) => createCreationInput(randomUUID(), createSetup([...'AB'], { eventId: event.id })),
  },
  {
    route: SYNC_ROUTE,
    variant: 'start a planned round',
    allowed: MEMBERS,
    createInput: ({ event }) => createStartInput(event),
  },
  {
    route: SYNC_ROUTE,
    variant: 'read an event round',
    allowed: MEMBERS,
    createInput: ({ event }) => createSyncInput(event.startedRound.id, []),
  },
  {
    route: SYNC_ROUTE,
    variant: 'score an event round',
    allowed: [...ORGANIZERS, 'player'],
    createInput: ({ event: { startedRound } }) => createScoreInput(startedRound.id, startedRound),
  },
  {
    route: SYNC_ROUTE,
    variant: 'score a lapsed event’s round',
    allowed: ['lapsed', 'member'],
    createInput: ({ lapsedEvent: { startedRound } }) => createScoreInput(startedRound.id, startedRound),
  },
  {
    route: 'PUT /api/rounds/:id/visibility',
    allowed: PLAYERS,
    createInput: ({ round }) => ({ params: [round.id], body: { isHidden: true } }),
  },
  { route: 'DELETE /api/rounds/:id', allowed: ['owner'], createInput: ({ round }) => ({ params: [round.id] }) },
  {
    route: 'PUT /api/live-activity',
    allowed: PLAYERS,
    createInput: ({ round }) => ({ body: { roundId: round.id, pushToken: 'ab'.repeat(32) } }),
  },
  {
    route: 'GET /api/stories/rounds/:id',
    allowed: ['owner', 'player'],
    subscriptionRequired: ['free', 'lapsed'],
    createInput: ({ finalRound }) => ({ params: [finalRound.id] }),
  },

  { route: 'GET /api/follow/:code', allowed: EVERYONE, createInput: ({ round }) => ({ params: [round.followCode] }) },
  {
    route: 'GET /api/follow/:code',
    variant: 'expired',
    allowed: NOBODY,
    createInput: ({ expiredRound }) => ({ params: [expiredRound.followCode] }),
  },
  {
    route: 'GET /api/invitations/:token',
    allowed: listAccountsExcept('blocked'),
    createInput: ({ round }) => ({ params: [round.invitationToken] }),
  },
  {
    route: 'POST /api/invitations/:token',
    allowed: listAccountsExcept('blocked'),
    createInput: ({ round }) => ({ params: [round.invitationToken], body: { playerId: null } }),
  },
  {
    route: 'POST /api/invitations/:token',
    variant: 'expired',
    allowed: NOBODY,
    createInput: ({ expiredRound }) => ({ params: [expiredRound.invitationToken], body: { playerId: null } }),
  },

  { route: 'POST /api/guests/links', allowed: PLAYERS, createInput: ({ round }) => createGuestLinkInput(round) },
  {
    route: 'POST /api/guests/links',
    variant: 'an event round',
    allowed: [...ORGANIZERS, 'player'],
    createInput: ({ event }) => createGuestLinkInput(event.startedRound),
  },
  {
    route: 'GET /api/guests/links/:token',
    allowed: EVERYONE,
    createInput: ({ round }) => ({ params: [round.guestToken] }),
  },
  {
    route: 'POST /api/guests/links/:token/sync',
    allowed: EVERYONE,
    createInput: ({ round }) => createScoreInput(round.guestToken, round),
  },
  {
    route: 'POST /api/guests/links/:token/sync',
    variant: 'expired',
    allowed: NOBODY,
    createInput: ({ expiredRound }) => createScoreInput(expiredRound.guestToken, expiredRound),
  },
  {
    route: 'POST /api/guests/links/:token/sync',
    variant: 'a claim link',
    allowed: NOBODY,
    createInput: ({ round }) => createScoreInput(round.claimToken, round),
  },
  {
    route: 'GET /api/guests/claims/:token',
    allowed: listAccountsExcept('blocked', ...PLAYERS),
    conflict: PLAYERS,
    createInput: ({ round }) => ({ params: [round.guestToken] }),
  },
  {
    route: 'POST /api/guests/claims/:token',
    allowed: listAccountsExcept('blocked', ...PLAYERS),
    conflict: PLAYERS,
    createInput: ({ round }) => ({ params: [round.claimToken] }),
  },
  {
    route: 'POST /api/guests/claims/:token',
    variant: 'expired',
    allowed: NOBODY,
    createInput: ({ expiredRound }) => ({ params: [expiredRound.claimToken] }),
  },
  {
    route: 'POST /api/guests/:id/claim-link',
    allowed: ['owner'],
    createInput: ({ round }) => ({ params: [round.guestId] }),
  },
];
