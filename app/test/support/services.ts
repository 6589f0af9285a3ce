import { randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { location } from './location';
import { photos } from './photos';
import { notifications } from './notifications';
import { socialSignIn } from './social-sign-in';
import { dateTimePicker } from './date-time-picker';
import { purchases } from './purchases';

function openMemoryDatabase() {
  const database = new Database(':memory:');
  return {
    execute: async (sql, parameters = []) => ({ rows: database.prepare(sql).all(parameters) }),
    executeBatch: async (statements) =>
      database.transaction(() => statements.forEach(([sql, parameters]) => database.prepare(sql).run(parameters)))(),
  };
}

export function createTestUser(overrides = {}) {
  return {
    id: randomUUID(),
    username: 'alex',
    displayName: 'Alex',
    handicapIndex: 10,
    handicapUpdatedAt: new Date().toISOString(),
    reminderDays: 14,
    isPro: false,
    proExpiresAt: null,
    ...overrides,
  };
}

/** Services for a phone that is signed in as `user`, or signed out when `user` is null. */
export function createTestServices(user, overrides = {}) {
  let sessionJson = user && JSON.stringify({ token: randomUUID(), user });
  return {
    serverUrl: 'http://localhost',
    createId: () => randomUUID(),
    openDatabase: async () => openMemoryDatabase(),
    sessionStorage: {
      loadSession: async () => sessionJson,
      saveSession: async (json) => void (sessionJson = json),
      clearSession: async () => void (sessionJson = null),
    },
    network: { subscribeToOnline: () => () => undefined },
    sharing: { shareLink: jest.fn(async () => 'shared'), shareFile: jest.fn(async () => undefined) },
    device: {
      playScoreHaptic: jest.fn(),
      keepScreenAwake: jest.fn(() => jest.fn()),
      enterPresentationMode: jest.fn(() => jest.fn()),
    },
    lockScreen: null,
    location,
    photos,
    notifications,
    socialSignIn,
    dateTimePicker,
    purchases,
    ...overrides,
  };
}
