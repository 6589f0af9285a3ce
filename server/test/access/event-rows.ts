import { randomUUID } from 'node:crypto';
import { createGuest, createPlan, EVENT_SETTINGS, getMemberId } from '../support/events';
import { ACCOUNTS, EVERYONE, listAccountsExcept, MEMBERS, NOBODY, ORGANIZERS, SUBSCRIBERS } from './roles';
import { createExpense } from './scenario';

const RACE_SETTINGS = { ...EVENT_SETTINGS, scoringMode: 'pointsRace', bonuses: [5, 3], bestN: 2 };
const CONVERSION = { targetCurrency: 'USD', rates: [{ currency: 'EUR', rate: 1.1 }] };

const createEventInput = ({ event }) => ({ params: [event.id] });

function createPlanWithSubstitute(event) {
  const plan = createPlan(event, { lineups: [[['member'], ['Kit']]], firstTeeTime: '08:30' });
  return { ...plan, substitutes: [{ ...createGuest('Sol'), memberId: getMemberId(event, 'member') }] };
}

/** Returns the rows of a change that needs an organizer, and an organizer's subscription. */
function createPlanningRows(route, createInput) {
  return [
    { route, allowed: ORGANIZERS, createInput: ({ event }) => createInput(event) },
    {
      route,
      variant: 'lapsed',
      allowed: NOBODY,
      subscriptionRequired: ['lapsed'],
      createInput: ({ lapsedEvent }) => createInput(lapsedEvent),
    },
  ];
}

/** Returns the rows of a read that is open to members, also after a lapse. */
function createReadingRows(route) {
  return [
    { route, allowed: MEMBERS, createInput: createEventInput },
    {
      route,
      variant: 'lapsed',
      allowed: ['lapsed', 'member'],
      createInput: ({ lapsedEvent }) => ({ params: [lapsedEvent.id] }),
    },
  ];
}

export const EVENT_ROWS = [
  { route: 'GET /api/events', allowed: ACCOUNTS },
  {
    route: 'POST /api/events',
    allowed: SUBSCRIBERS,
    subscriptionRequired: listAccountsExcept(...SUBSCRIBERS),
    createInput: () => ({ body: { id: randomUUID(), settings: RACE_SETTINGS } }),
  },
  {
    route: 'POST /api/events',
    variant: 'an id in use',
    allowed: ['owner', 'player'],
    subscriptionRequired: listAccountsExcept(...SUBSCRIBERS),
    createInput: ({ event }) => ({ body: { id: event.id, settings: EVENT_SETTINGS } }),
  },
  ...createReadingRows('GET /api/events/:id'),
  { route: 'DELETE /api/events/:id', allowed: ['owner'], createInput: createEventInput },

  {
    route: 'GET /api/events/invitations/:token',
    allowed: listAccountsExcept('blocked'),
    createInput: ({ event }) => ({ params: [event.invitationToken] }),
  },
  {
    route: 'POST /api/events/invitations/:token',
    allowed: listAccountsExcept('blocked', 'formerMember'),
    conflict: ['formerMember'],
    createInput: ({ event }) => ({ params: [event.invitationToken], body: { memberId: getMemberId(event, 'Kit') } }),
  },
  {
    route: 'POST /api/events/invitations/:token',
    variant: 'from before a removal',
    allowed: NOBODY,
    createInput: ({ event }) => ({ params: [event.replacedInvitationToken], body: { memberId: null } }),
  },
  { route: 'POST /api/events/:id/requests', allowed: [...MEMBERS, 'friend'], createInput: createEventInput },
  {
    route: 'PUT /api/events/:id/requests/:itemId',
    allowed: ORGANIZERS,
    createInput: ({ event }) => ({ params: [event.id, event.joinRequests[0].id], body: { status: 'approved' } }),
  },
  {
    route: 'DELETE /api/events/:id/members/:itemId',
    allowed: [...ORGANIZERS, 'member'],
    createInput: ({ event }) => ({ params: [event.id, getMemberId(event, 'member')] }),
  },
  {
    route: 'DELETE /api/events/:id/members/:itemId',
    variant: 'the owner',
    allowed: ['owner'],
    createInput: ({ event }) => ({ params: [event.id, getMemberId(event, 'owner')] }),
  },
  {
    route: 'PUT /api/events/:id/members',
    variant: 'a promotion',
    allowed: ORGANIZERS,
    createInput: ({ event }) => ({
      params: [event.id],
      body: { updates: [{ id: getMemberId(event, 'member'), role: 'organizer' }] },
    }),
  },
  {
    route: 'DELETE /api/events/:id/rounds/:itemId',
    allowed: ORGANIZERS,
    createInput: ({ event }) => ({ params: [event.id, event.startedRound.id] }),
  },

  ...createPlanningRows('PUT /api/events/:id/settings', (event) => ({
    params: [event.id],
    body: { revision: event.settingsRevision, settings: RACE_SETTINGS },
  })),
  ...createPlanningRows('POST /api/events/:id/members', (event) => ({
    params: [event.id],
    body: { members: [{ id: randomUUID(), ...createGuest('Noor') }] },
  })),
  ...createPlanningRows('PUT /api/events/:id/members', (event) => {
    const update = {
      id: getMemberId(event, 'Kit'),
      name: 'Kitty',
      handicapIndex: 4,
      teamId: event.teams[1].id,
      teeName: 'White',
    };
    return { params: [event.id], body: { updates: [update] } };
  }),
  ...createPlanningRows('PUT /api/events/:id/teams', (event) => ({
    params: [event.id],
    body: { ...event.teams[0], name: 'Greens' },
  })),
  ...createPlanningRows('DELETE /api/events/:id/teams/:itemId', (event) => ({ params: [event.id, event.teams[1].id] })),
  ...createPlanningRows('PUT /api/events/:id/plans', (event) => ({
    params: [event.id],
    body: { plans: [createPlanWithSubstitute(event)] },
  })),
  ...createPlanningRows('DELETE /api/events/:id/plans/:itemId', (event) => ({
    params: [event.id, event.rounds[1].id],
  })),

  ...createReadingRows('GET /api/standings/:id'),
  ...createReadingRows('GET /api/standings/:id/csv'),
  {
    route: 'GET /api/standings/:id/rounds/:roundId',
    allowed: MEMBERS,
    createInput: ({ event }) => ({ params: [event.id, event.startedRound.id] }),
  },
  {
    route: 'GET /api/standings/:id/rounds/:roundId',
    variant: 'a round outside the event',
    allowed: NOBODY,
    createInput: ({ event, round }) => ({ params: [event.id, round.id] }),
  },
  {
    route: 'GET /api/standings/board/:code',
    allowed: EVERYONE,
    createInput: ({ event }) => ({ params: [event.followCode] }),
  },
  {
    route: 'GET /api/standings/board/:code',
    variant: 'expired',
    allowed: NOBODY,
    createInput: ({ expiredEvent }) => ({ params: [expiredEvent.followCode] }),
  },
  {
    route: 'GET /api/standings/board/:code',
    variant: 'one round’s code',
    allowed: NOBODY,
    createInput: ({ event }) => ({ params: [event.startedRound.followCode] }),
  },
  {
    route: 'GET /api/standings/board/:code/rounds/:roundId',
    allowed: EVERYONE,
    createInput: ({ event }) => ({ params: [event.followCode, event.startedRound.id] }),
  },
  {
    route: 'GET /api/standings/board/:code/rounds/:roundId',
    variant: 'a round outside the event',
    allowed: NOBODY,
    createInput: ({ event, round }) => ({ params: [event.followCode, round.id] }),
  },

  ...createReadingRows('GET /api/expenses/:id'),
  ...createReadingRows('GET /api/expenses/:id/csv'),
  {
    route: 'PUT /api/expenses/:id/conversion',
    allowed: ORGANIZERS,
    createInput: ({ event }) => ({ params: [event.id], body: { conversion: CONVERSION } }),
  },
  {
    route: 'PUT /api/expenses/:id/entries/:expenseId',
    variant: 'new',
    allowed: MEMBERS,
    createInput: ({ event }) => ({ params: [event.id, randomUUID()], body: createExpense(event, 'Kit') }),
  },
  {
    route: 'PUT /api/expenses/:id/entries/:expenseId',
    variant: 'an edit',
    allowed: [...ORGANIZERS, 'player'],
    createInput: ({ event }) => ({
      params: [event.id, event.expenseId],
      body: { ...createExpense(event, 'member'), revision: 1 },
    }),
  },
  {
    route: 'PUT /api/expenses/:id/entries/:expenseId',
    variant: 'lapsed',
    allowed: NOBODY,
    subscriptionRequired: ['lapsed', 'member'],
    createInput: ({ lapsedEvent }) => ({
      params: [lapsedEvent.id, randomUUID()],
      body: createExpense(lapsedEvent, 'Kit'),
    }),
  },
  {
    route: 'DELETE /api/expenses/:id/entries/:expenseId',
    allowed: [...ORGANIZERS, 'player'],
    createInput: ({ event }) => ({ params: [event.id, event.expenseId] }),
  },
];
