import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { QueryStorage } from '../storage/query-storage';

/** Requests are always attempted: the network status triggers attempts and never forbids them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Spread into the options of a query whose answers are not worth keeping, such as a search. */
export const TRANSIENT_QUERY = { gcTime: 60_000, meta: { isTransient: true } };

/** Restores the stored answers, then stores each new one for offline reading. Returns the unsubscribe function. */
export async function persistQueries(queryClient: QueryClient, storage: QueryStorage): Promise<() => void> {
  for (const { key, data, updatedAt } of await storage.loadQueries()) {
    queryClient.setQueryData(JSON.parse(key) as QueryKey, data, { updatedAt });
  }
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.query.meta?.isTransient) return;
    const { queryHash, state } = event.query;
    storage.saveQuery({ key: queryHash, data: state.data, updatedAt: state.dataUpdatedAt }).catch(console.warn);
  });
}
