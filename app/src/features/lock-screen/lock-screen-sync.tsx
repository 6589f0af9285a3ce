import { createLockScreenContent, type LockScreenContent } from '@golf/core';
import { useQuery } from '@tanstack/react-query';
import { compareStructural, reaction } from 'mobx';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { useServices } from '../../services/context';
import type { SyncedRound } from '../../sync/synced-round';
import { getTodayDate } from '../../ui/format-date';
import { getRoundPath } from '../rounds/round-paths';

interface Registration {
  roundId: string;
  pushToken: string;
}

function isBeingPlayed({ round, result, myPlayerId }: SyncedRound): boolean {
  return result?.status === 'live' && myPlayerId !== null && round?.date === getTodayDate();
}

function findContent({ round, result, myPlayerId }: SyncedRound): LockScreenContent | null {
  return round && result && myPlayerId ? createLockScreenContent(round, result, myPlayerId) : null;
}

/** Retries until the server has both the round and the token, since either can be created offline. */
function PushTokenRegistration({ registration }: { registration: Registration }): ReactNode {
  const { api } = useAccount();
  useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['liveActivity', registration],
    queryFn: () => readJson(api['live-activity'].$put({ json: registration })),
    retry: true,
  });
  return null;
}

/** Mirrors the newest round that the user is playing today on the Lock Screen. Unmounting is signing out. */
export function LockScreenSync(): ReactNode {
  const { lockScreen } = useServices();
  const { rounds } = useAccount();
  const [registration, setRegistration] = useState<Registration | null>(null);

  useEffect(() => {
    if (!lockScreen) return undefined;
    const showRound = (roundId: string | undefined): void => {
      const content = roundId && findContent(rounds.getRound(roundId));
      const update = content
        ? lockScreen.showRound({
            path: getRoundPath(roundId, 'live'),
            content,
            onPushToken: (pushToken) => setRegistration({ roundId, pushToken }),
          })
        : lockScreen.clear();
      update.catch(console.warn);
    };
    const stopReaction = reaction(
      () => {
        const liveRound = rounds.loadedRounds.filter(isBeingPlayed).pop();
        return liveRound && { roundId: liveRound.id, content: findContent(liveRound) };
      },
      // The round that just stopped being live is shown once more, with its final content.
      (current, previous) => showRound((current ?? previous)?.roundId),
      { equals: compareStructural, fireImmediately: true },
    );
    return () => {
      stopReaction();
      lockScreen.clear().catch(console.warn);
    };
  }, [lockScreen, rounds]);

  return registration && <PushTokenRegistration registration={registration} />;
}
