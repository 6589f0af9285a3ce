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
  const refetchQueries = (...keyParts: string[]): void =>
    void queryClient.invalidateQueries({ queryKey: [...getEventQueryKey(id), ...keyParts] });
  useChannel(`event:${id}`, token, {
    onSyncNeeded: () => refetchQueries(),
    onMessage: ({ version }) => (version === SCORES_ONLY_VERSION ? refetchQueries('standings') : refetchQueries()),
  });
  return <Stack screenOptions={{ headerShown: false }} />;
}
