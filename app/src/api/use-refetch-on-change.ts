import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** Refetches a query when `revision` changes. Putting `revision` in the key would lose the answer cached for offline use. */
export function useRefetchOnChange(queryKey: QueryKey, revision: unknown): void {
  const queryClient = useQueryClient();
  const fetchedRevision = useRef(revision);
  useEffect(() => {
    if (fetchedRevision.current === revision) return;
    fetchedRevision.current = revision;
    // A first request that is still in flight would otherwise be reused, and it may predate the change.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.refetchQueries({ queryKey }));
  }, [queryClient, queryKey, revision]);
}
