import { SCORES_ONLY_VERSION } from '@golf/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { useChannel } from '../../sync/use-channel';
import { getEventQueryKey } from './use-event';

/** Holds one socket for all of an event's screens. */
export function EventLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { queryClient, token } = useAccount();
  // A request in flight may predate the change. It is awaited, because cancelling on every score would starve a slow connection.
  const refetchQueries = async (...keyParts: string[]): Promise<void> => {
    const filters = { queryKey: [...getEventQueryKey(id), ...keyParts] };
    if (queryClient.isFetching(filters) > 0)
      await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  };
  useChannel(`event:${id}`, token, {
    onSyncNeeded: () => void refetchQueries(),
    onMessage: ({ version }) => void (version === SCORES_ONLY_VERSION ? refetchQueries('standings') : refetchQueries()),
  });
  return <Stack screenOptions={{ headerShown: false }} />;
}
