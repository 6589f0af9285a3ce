import { randomUUID } from 'node:crypto';
import { ACCOUNTS, EVERYONE, listAccountsExcept, NOBODY, PLAYERS } from './roles';
import { PASSWORD } from './scenario';

const createRequesterInput = ({ requester }) => ({ params: [requester.id] });

export const ACCOUNT_ROWS = [
  { route: 'GET /.well-known/apple-app-site-association', allowed: EVERYONE },
  { route: 'GET /.well-known/assetlinks.json', allowed: EVERYONE },
  { route: 'GET /api/health', allowed: EVERYONE },

  {
    route: 'POST /api/auth/code',
    allowed: EVERYONE,
    createInput: () => ({ body: { email: `${randomUUID()}@example.com`, purpose: 'signUp' } }),
  },
  {
    route: 'POST /api/auth/confirmation',
    allowed: EVERYONE,
    createInput: ({ confirmation }) => ({ body: confirmation }),
  },
  {
    route: 'POST /api/auth/session',
    allowed: EVERYONE,
    createInput: () => ({ body: { email: 'owner@example.com', password: PASSWORD } }),
  },
  { route: 'DELETE /api/auth/session', allowed: ACCOUNTS },

  { route: 'GET /api/social/providers', allowed: EVERYONE },
  { route: 'POST /api/social/nonce', allowed: EVERYONE },
  { route: 'POST /api/social/session', allowed: EVERYONE, createInput: ({ credential }) => ({ body: credential }) },
  { route: 'GET /api/social/identities', allowed: ACCOUNTS },
  { route: 'POST /api/social/identities', allowed: ACCOUNTS, createInput: ({ credential }) => ({ body: credential }) },
  {
    route: 'DELETE /api/social/identities/:provider',
    allowed: listAccountsExcept('free'),
    conflict: ['free'],
    createInput: () => ({ params: ['google'] }),
  },
  {
    route: 'POST /api/social/email',
    allowed: ['free'],
    conflict: listAccountsExcept('free'),
    createInput: ({ confirmation }) => ({ body: confirmation }),
  },

  { route: 'GET /api/me', allowed: ACCOUNTS },
  {
    route: 'PUT /api/me',
    allowed: ACCOUNTS,
    createInput: () => ({ body: { username: 'alex', displayName: 'Alex', handicapIndex: 8.4 } }),
  },
  { route: 'PUT /api/me/handicap', allowed: ACCOUNTS, createInput: () => ({ body: { handicapIndex: 8.4 } }) },
  { route: 'PUT /api/me/reminders', allowed: ACCOUNTS, createInput: () => ({ body: { reminderDays: 14 } }) },
  { route: 'GET /api/profile/export', allowed: ACCOUNTS },
  { route: 'POST /api/profile/deletion', allowed: ACCOUNTS, createInput: () => ({ body: { confirmation: 'DELETE' } }) },

  { route: 'GET /api/subscriptions/status', allowed: ACCOUNTS },
  {
    route: 'GET /api/subscriptions/listings/:store',
    allowed: ACCOUNTS,
    createInput: () => ({ params: ['pretendStore'] }),
  },
  {
    route: 'POST /api/subscriptions/purchases',
    allowed: ACCOUNTS,
    createInput: ({ sender }) => ({ body: { store: 'pretendStore', token: `paid.${sender.id}.${randomUUID()}` } }),
  },
  {
    route: 'POST /api/subscriptions/notifications/:store',
    variant: 'not from the store',
    allowed: NOBODY,
    createInput: () => ({ params: ['pretendStore'], body: { signedPayload: 'a.b.c' } }),
  },

  { route: 'GET /api/notifications', allowed: ACCOUNTS, createInput: () => ({ query: { cursor: '1000' } }) },
  { route: 'GET /api/notifications/unread', allowed: ACCOUNTS },
  { route: 'PUT /api/notifications/read', allowed: ACCOUNTS, createInput: () => ({ body: { newestId: '1000' } }) },
  { route: 'PUT /api/notifications/device', allowed: ACCOUNTS },
  { route: 'POST /api/notifications/deliveries', allowed: ACCOUNTS },

  { route: 'GET /api/friends', allowed: ACCOUNTS },
  { route: 'GET /api/friends/search', allowed: ACCOUNTS, createInput: () => ({ query: { text: 'member' } }) },
  { route: 'GET /api/friends/:id', allowed: ACCOUNTS, createInput: createRequesterInput },
  {
    route: 'GET /api/friends/:id',
    variant: 'a guest',
    allowed: PLAYERS,
    createInput: ({ round }) => ({ params: [round.guestId] }),
  },
  { route: 'DELETE /api/friends/:id', allowed: ACCOUNTS, createInput: createRequesterInput },
  {
    route: 'PUT /api/friends/:id/request',
    allowed: listAccountsExcept('owner', 'blocked'),
    invalid: ['owner'],
    createInput: ({ owner }) => ({ params: [owner.id] }),
  },
  {
    route: 'PUT /api/friends/:id/answer',
    allowed: ['owner'],
    createInput: ({ requester }) => ({ params: [requester.id], body: { status: 'accepted' } }),
  },
  { route: 'PUT /api/friends/:id/block', allowed: ACCOUNTS, createInput: createRequesterInput },
  { route: 'DELETE /api/friends/:id/block', allowed: ACCOUNTS, createInput: createRequesterInput },
  {
    route: 'POST /api/friends/:id/reports',
    allowed: ACCOUNTS,
    createInput: ({ requester }) => ({
      params: [requester.id],
      body: { id: randomUUID(), reason: 'spam', details: 'Adverts' },
    }),
  },
  { route: 'GET /api/rivalries', allowed: ACCOUNTS },
  { route: 'GET /api/rivalries/:id', allowed: ACCOUNTS, createInput: ({ player }) => ({ params: [player.id] }) },
];
