import type { InboxItem } from '@golf/core';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/use-paged-query';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';

const INBOX_KEY = 'inbox';
const UNREAD_COUNT_KEY = [INBOX_KEY, 'unreadCount'];

export function invalidateInbox(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [INBOX_KEY] });
}

export function useUnreadCount(): number {
  const { api } = useAccount();
  const query = useQuery({ queryKey: UNREAD_COUNT_KEY, queryFn: () => readJson(api.notifications.unread.$get()) });
  useRefetchOnFocus(query);
  return query.data?.unreadCount ?? 0;
}

/** Marks the items as read once they are on screen. They keep their unread look until the next fetch. */
export function useInbox(): PagedQuery<InboxItem> {
  const { api, queryClient } = useAccount();
  const query = usePagedQuery([INBOX_KEY, 'items'], (cursor) =>
    readJson(api.notifications.$get({ query: { cursor } })),
  );

  const isFocused = useIsFocused();
  const newestUnreadId = query.data?.find((item) => !item.isRead)?.id;
  useEffect(() => {
    if (!isFocused || newestUnreadId === undefined) return;
    // After a failure the items stay unread, and the next visit marks them.
    api.notifications.read.$put({ json: { newestId: newestUnreadId } }).then(
      () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
      () => undefined,
    );
  }, [api, queryClient, isFocused, newestUnreadId]);

  return query;
}
