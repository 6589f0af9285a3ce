import type { Network, Services, SessionStorage } from '../src/services/services';
import { openDatabase } from './database';
import { device } from './device';
import { location } from './location';
import { photos } from './photos';
import { notifications } from './notifications';
import { socialSignIn } from './social-sign-in';
import { dateTimePicker } from './date-time-picker';
import { purchases } from './purchases';
import { sharing } from './sharing';

const SESSION_KEY = 'session';

const sessionStorage: SessionStorage = {
  loadSession: async () => localStorage.getItem(SESSION_KEY),
  saveSession: async (json) => localStorage.setItem(SESSION_KEY, json),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

const network: Network = {
  subscribeToOnline(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
};

export function createBrowserServices(): Services {
  return {
    serverUrl: window.location.origin,
    createId: () => crypto.randomUUID(),
    openDatabase,
    sessionStorage,
    network,
    sharing,
    device,
    lockScreen: null,
    location,
    photos,
    notifications,
    socialSignIn,
    dateTimePicker,
    purchases,
  };
}
