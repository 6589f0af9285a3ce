import { summarizeRound, type RoundListFilter, type RoundListItem, type RoundSummary } from '@golf/core';
import { useIsFocused } from 'expo-router';
import { untracked } from 'mobx';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/use-paged-query';
import type { SyncedRound } from '../../sync/synced-round';
import { getRoundListKey } from './round-list-cache';

function findLocalSummary({ round, result }: SyncedRound): RoundSummary | null {
  return round && result && summarizeRound(round, result);
}

/** Prefers this device's copy of a round where it is newer, and adds the rounds that the server has not accepted yet. */
function mergeLocalRounds(serverItems: RoundListItem[], localRounds: SyncedRound[]): RoundListItem[] {
  const localRoundsById = new Map(localRounds.map((localRound) => [localRound.id, localRound]));
  const mergedItems = serverItems.flatMap((item) => {
    const localRound = localRoundsById.get(item.summary.id);
    localRoundsById.delete(item.summary.id);
    if (localRound?.refusal?.code === 'gone') return [];
    const isLocalNewer =
      localRound && (localRound.pendingOpCount > 0 || (localRound.snapshot?.version ?? 0) > item.version);
    return [isLocalNewer ? { ...item, summary: findLocalSummary(localRound) ?? item.summary } : item];
  });
  const unsentItems = [...localRoundsById.values()].flatMap((localRound) => {
    const summary = localRound.snapshot === null ? findLocalSummary(localRound) : null;
    return summary ? [{ summary, version: 0 }] : [];
  });
  return [...unsentItems, ...mergedItems];
}

/** Call from an `observer` component. `data` is undefined until there is an answer or a round that only this device has. */
export function useRoundList(filter: RoundListFilter): PagedQuery<RoundListItem> {
  const { api, rounds } = useAccount();
  const isFocused = useIsFocused();
  const query = usePagedQuery(getRoundListKey(filter), (cursor) =>
    readJson(api.rounds.$get({ query: { filter, cursor } })),
  );
  const serverItems = query.data ?? [];
  const mergeItems = (): RoundListItem[] =>
    filter === 'visible' ? mergeLocalRounds(serverItems, rounds.loadedRounds) : serverItems;
  // A list underneath the scoring screen must not re-render on every score.
  const items = isFocused ? mergeItems() : untracked(mergeItems);
  return { ...query, data: query.data || items.length > 0 ? items : undefined };
}
