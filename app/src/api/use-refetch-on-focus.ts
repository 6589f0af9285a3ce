import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../services/context';
import { subscribeToReconnect } from '../services/reconnect';

/** Refetches a query when its screen gains focus, and on foregrounding or the network's return while it has focus. */
export function useRefetchOnFocus({ refetch }: { refetch(options: { cancelRefetch: boolean }): unknown }): void {
  const { network } = useServices();
  useFocusEffect(
    useCallback(() => {
      const refetchQuery = (): void => void refetch({ cancelRefetch: false });
      refetchQuery();
      return subscribeToReconnect(network, refetchQuery);
    }, [network, refetch]),
  );
}
