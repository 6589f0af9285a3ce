import * as SecureStore from 'expo-secure-store';
import type { SessionStorage } from '../src/services/services';

const SESSION_KEY = 'session';

/** Readable by background tasks while the phone is locked, and never restored to another device. */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStorage: SessionStorage = {
  loadSession: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  saveSession: (json) => SecureStore.setItemAsync(SESSION_KEY, json, OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
