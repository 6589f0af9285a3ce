import {
  scoreRound,
  summarizeRound,
  type RoundListFilter,
  type RoundListItem,
  type RoundListPage,
  type RoundSnapshot,
} from '@golf/core';
import type { QueryClient } from '@tanstack/react-query';

const EMPTY_PAGE: RoundListPage = { items: [], nextCursor: null };

export function getRoundListKey(filter: RoundListFilter): string[] {
  return ['roundList', filter];
}

export function invalidateRoundLists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['roundList'] });
}

/** Edits the cached list, so that it is right even when the refetch that follows fails. */
function replaceListItem(queryClient: QueryClient, roundId: string, newItems: RoundListItem[]): void {
  queryClient.setQueryData<RoundListPage[]>(getRoundListKey('visible'), (pages = [EMPTY_PAGE]) =>
    pages.map((page, pageIndex) => ({
      ...page,
      items: [...(pageIndex === 0 ? newItems : []), ...page.items.filter((item) => item.summary.id !== roundId)],
    })),
  );
  void invalidateRoundLists(queryClient);
}

export function addToRoundList(queryClient: QueryClient, { round, version }: RoundSnapshot): void {
  replaceListItem(queryClient, round.id, [{ summary: summarizeRound(round, scoreRound(round)), version }]);
}

export function removeFromRoundList(queryClient: QueryClient, roundId: string): void {
  replaceListItem(queryClient, roundId, []);
}
