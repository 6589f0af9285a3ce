import type { RoundListItem } from '@golf/core';
import { useEffect } from 'react';
import { useAccount } from '../../account/context';

/** Downloads the round unless this device has its version, so that its card and course are available offline. */
export function useRoundDownload({ summary, version }: RoundListItem): void {
  const syncedRound = useAccount().rounds.getRound(summary.id);
  useEffect(() => {
    void syncedRound.loading.then(() =>
      (syncedRound.snapshot?.version ?? 0) < version ? syncedRound.requestSync() : undefined,
    );
  }, [syncedRound, version]);
}
