import { summarizeRound, type RoundListFilter, type RoundListItem, type RoundSummary } from '@golf/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { untracked } from 'mobx';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import type { SyncedRound } from '../../sync/synced-round';
import { getRoundListKey } from './round-list-cache';

export interface RoundList {
  /** Undefined until there is a cached or fetched answer, or a round that exists only on this device. */
  data: RoundListItem[] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
  loadNextPage(): void;
}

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

/** Call from an `observer` component. */
export function useRoundList(filter: RoundListFilter): RoundList {
  const { api, rounds } = useAccount();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: getRoundListKey(filter),
    queryFn: ({ pageParam }) => readJson(api.rounds.$get({ query: { filter, cursor: pageParam ?? undefined } })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  useRefetchOnFocus(query);

  const serverItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  const mergeItems = (): RoundListItem[] =>
    filter === 'visible' ? mergeLocalRounds(serverItems, rounds.loadedRounds) : serverItems;
  // A list underneath the scoring screen must not re-render on every score.
  const items = isFocused ? mergeItems() : untracked(mergeItems);
  return {
    data: query.data || items.length > 0 ? items : undefined,
    error: query.error,
    refetch: query.refetch,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
