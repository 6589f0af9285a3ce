import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, readJson, type ApiClient } from '../api/client';
import { createQueryClient, persistQueries } from '../api/query-client';
import { addToRoundList } from '../features/rounds/round-list-cache';
import { subscribeToReconnect } from '../services/reconnect';
import type { Services } from '../services/services';
import type { LocalDatabase } from '../storage/local-database';
import { QueryStorage } from '../storage/query-storage';
import { RoundStorage } from '../storage/round-storage';
import { CourseEditQueue } from '../sync/course-edit-queue';
import { RoundStore } from '../sync/round-store';
import { createOpSender } from '../sync/send-ops';
import { showError } from '../ui/toasts';
import type { SessionStore } from './session-store';

/** All state that belongs to one signed-in account. */
export interface Account {
  userId: string;
  token: string;
  api: ApiClient;
  queryClient: QueryClient;
  rounds: RoundStore;
  courseEdits: CourseEditQueue;
  /** Fetches the user again and updates the cached session. */
  refreshUser(): Promise<void>;
  /** Stops syncing and empties the account's local store, after the account is deleted. */
  eraseLocalData(): Promise<void>;
  close(): void;
}

interface AccountOptions {
  services: Services;
  sessionStore: SessionStore;
  database: LocalDatabase;
  userId: string;
  token: string;
}

export async function openAccount({
  services,
  sessionStore,
  database,
  userId,
  token,
}: AccountOptions): Promise<Account> {
  const api = createApiClient({
    serverUrl: services.serverUrl,
    token,
    onUnauthorized: () => void sessionStore.endSession(token, 'tokenRefused'),
  });
  const queryClient = createQueryClient();
  const stopPersistingQueries = await persistQueries(queryClient, new QueryStorage(database));
  const rounds = new RoundStore({
    actor: { type: 'user', userId },
    storage: new RoundStorage(database),
    sendOps: createOpSender(api),
    createId: services.createId,
    getTime: () => Date.now(),
    onRoundCreated: (snapshot) => addToRoundList(queryClient, snapshot),
  });
  await rounds.start();

  const courseEdits = new CourseEditQueue(database, (request) => api.courses[':id'].$put(request), showError);
  // The edits stay queued when a request fails.
  const sendCourseEditsInBackground = (): void => void courseEdits.sendEdits().catch(() => undefined);
  sendCourseEditsInBackground();

  const refreshUser = async (): Promise<void> => sessionStore.updateUser(await readJson(api.me.$get()));
  // The cached user stays in use when the request fails.
  const refreshUserInBackground = (): void => void refreshUser().catch(() => undefined);
  refreshUserInBackground();
  const unsubscribeFromReconnect = subscribeToReconnect(services.network, () => {
    void rounds.sendQueues();
    sendCourseEditsInBackground();
    refreshUserInBackground();
  });

  return {
    userId,
    token,
    api,
    queryClient,
    rounds,
    courseEdits,
    refreshUser,
    eraseLocalData() {
      stopPersistingQueries();
      rounds.stop();
      return database.deleteOwnRows();
    },
    close() {
      unsubscribeFromReconnect();
      stopPersistingQueries();
      rounds.stop();
      queryClient.clear();
    },
  };
}
