import type { GuestLinkTarget } from '@golf/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePublicApi } from '../../account/context';
import { readJson, type ApiClient } from '../../api/client';
import { useServices } from '../../services/context';
import { subscribeToReconnect } from '../../services/reconnect';
import type { LocalDatabase } from '../../storage/local-database';
import { QueryStorage } from '../../storage/query-storage';
import { RoundStorage } from '../../storage/round-storage';
import { RoundStore } from '../../sync/round-store';
import type { SyncedRound } from '../../sync/synced-round';

interface GuestRound {
  /** Null until the link is resolved. */
  syncedRound: SyncedRound | null;
  error: unknown;
  retry(): void;
}

/** A token's target never changes, so it is fetched once and then read from SQLite, which works offline. */
async function loadLinkTarget(api: ApiClient, storage: QueryStorage, token: string): Promise<GuestLinkTarget> {
  const key = JSON.stringify(['guestLink', token]);
  const cachedQuery = (await storage.loadQueries()).find((query) => query.key === key);
  if (cachedQuery) return cachedQuery.data as GuestLinkTarget;
  const target = await readJson(api.guests.links[':token'].$get({ param: { token } }));
  await storage.saveQuery({ key, data: target, updatedAt: Date.now() });
  return target;
}

/** Opens the round of a personal link, with the same offline queue as an account's rounds. */
export function useGuestRound(database: LocalDatabase, token: string): GuestRound {
  const api = usePublicApi();
  const { createId, network } = useServices();
  const [syncedRound, setSyncedRound] = useState<SyncedRound | null>(null);
  const targetQuery = useQuery({
    queryKey: ['guestLink', token],
    queryFn: () => loadLinkTarget(api, new QueryStorage(database), token),
  });
  const target = targetQuery.data;

  useEffect(() => {
    if (!target) return undefined;
    const rounds = new RoundStore({
      actor: { type: 'guest', playerId: target.playerId },
      storage: new RoundStorage(database),
      sendOps: (_roundId, json, signal) =>
        readJson(api.guests.links[':token'].sync.$post({ param: { token }, json }, { init: { signal } })),
      createId,
      getTime: () => Date.now(),
    });
    // `rounds.start()` would also send the queues of other links' rounds, under this token.
    setSyncedRound(rounds.getRound(target.roundId));
    const unsubscribeFromReconnect = subscribeToReconnect(network, () => void rounds.sendQueues());
    return () => {
      unsubscribeFromReconnect();
      rounds.stop();
    };
  }, [api, createId, database, network, target, token]);

  return { syncedRound, error: targetQuery.error, retry: () => void targetQuery.refetch() };
}
