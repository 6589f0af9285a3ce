import { replaceEqualDeep, useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRefetchOnFocus } from './use-refetch-on-focus';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagedQuery<Item> {
  data: Item[] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
  loadNextPage(): void;
}

/**
 * A list that is cached as an array of pages. Unlike `useInfiniteQuery`, a refetch requests only the first page. The
 * later pages stay, which keeps the scroll position, unless the first page changed or the query was invalidated.
 */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const getCachedPages = (): Page<Item>[] => queryClient.getQueryData(queryKey) ?? [];
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const isInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated;
      const firstPage = await fetchPage();
      const cachedPages = getCachedPages();
      const isUnchanged = replaceEqualDeep(cachedPages[0], firstPage) === cachedPages[0];
      return isUnchanged && !isInvalidated ? cachedPages : [firstPage];
    },
  });
  useRefetchOnFocus(query);

  const nextPage = useMutation({
    mutationFn: (cursor: string) => fetchPage(cursor),
    onSuccess: (page, cursor) => {
      const cachedPages = getCachedPages();
      // A refetch may have replaced the page that `cursor` came from.
      if (cachedPages.at(-1)?.nextCursor === cursor) queryClient.setQueryData(queryKey, [...cachedPages, page]);
    },
  });

  const pages = query.data;
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: query.error ?? (nextPage.submittedAt > query.dataUpdatedAt ? nextPage.error : null),
    refetch: () => queryClient.invalidateQueries({ queryKey }),
    loadNextPage: () => {
      const cursor = pages?.at(-1)?.nextCursor;
      if (cursor && !nextPage.isPending) nextPage.mutate(cursor);
    },
  };
}
