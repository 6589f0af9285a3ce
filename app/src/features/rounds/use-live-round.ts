import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { SyncedRound } from '../../sync/synced-round';
import { useChannel } from '../../sync/use-channel';

/** Keeps a round current over its channel while the screen has focus. Call from an `observer` component. */
export function useLiveRound(syncedRound: SyncedRound, channelName: string, token: string | undefined): void {
  const isFocused = useIsFocused();
  const canSubscribe = isFocused && syncedRound.snapshot !== null && syncedRound.refusal === null;
  useEffect(() => {
    if (isFocused) void syncedRound.requestSync();
  }, [isFocused, syncedRound]);
  useChannel(canSubscribe ? channelName : null, token, {
    onMessage: (message) => void syncedRound.receiveMessage(message),
    onSyncNeeded: () => void syncedRound.requestSync(),
  });
}
