import { requireDefined, type User } from '@golf/core';
import { createContext, useContext, useMemo } from 'react';
import { createApiClient, type ApiClient } from '../api/client';
import { useServices } from '../services/context';
import type { Account } from './account';
import type { SessionStore } from './session-store';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

export function useSessionStore(): SessionStore {
  return requireDefined(useContext(SessionStoreContext), 'SessionStoreContext');
}

export function useAccount(): Account {
  return requireDefined(useContext(AccountContext), 'AccountContext');
}

export function useUser(): User {
  return requireDefined(useContext(UserContext), 'UserContext');
}

/** An API client without a token, for screens that need no account. */
export function usePublicApi(): ApiClient {
  const { serverUrl } = useServices();
  return useMemo(() => createApiClient({ serverUrl }), [serverUrl]);
}
