import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useSessionStore, useUser } from '../../account/context';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useServices } from '../../services/context';
import type { Entitlements, EntitlementStatus } from '../../services/purchases';

export function useEntitlements(): Entitlements {
  const { purchases, network } = useServices();
  const { api, userId } = useAccount();
  const sessionStore = useSessionStore();
  return useMemo(
    () =>
      purchases.createEntitlements({
        userId,
        api,
        network,
        getCachedUser: () => sessionStore.session?.user,
        updateCachedUser: (user) => sessionStore.updateUser(user),
      }),
    [purchases, userId, api, network, sessionStore],
  );
}

/** Refreshes the status, and with it `useUser().isPro`, whenever the screen gains focus. */
export function useEntitlementStatus(): UseQueryResult<EntitlementStatus> {
  const entitlements = useEntitlements();
  const query = useQuery({
    queryKey: ['entitlementStatus', useUser().proExpiresAt],
    queryFn: entitlements.getStatus,
    ...TRANSIENT_QUERY,
  });
  useRefetchOnFocus(query);
  return query;
}
