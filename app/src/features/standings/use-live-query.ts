import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { isAccessError } from '../../api/errors';
import { useChannel } from '../../sync/use-channel';

const RETRY_INTERVAL_MS = 4000;

interface LiveQueryOptions<Data> {
  channelName: string;
  token?: string;
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
}

/** A query that refetches on every message of its channel, and retries until access is refused. */
export function useLiveQuery<Data>({
  channelName,
  token,
  queryKey,
  queryFn,
}: LiveQueryOptions<Data>): UseQueryResult<Data> {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn,
    refetchInterval: ({ state }) => (state.error && !isAccessError(state.error) ? RETRY_INTERVAL_MS : false),
  });
  const refetchQuery = (): void => void queryClient.invalidateQueries({ queryKey, exact: true });
  // A refused follow code counts against a rate limit, so the socket opens only while the code is known to work.
  const hasAccess = query.data !== undefined && !isAccessError(query.error);
  useChannel(hasAccess ? channelName : null, token, { onSyncNeeded: refetchQuery, onMessage: refetchQuery });
  return query;
}
