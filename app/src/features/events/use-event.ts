import type { EventDetail } from '@golf/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';

/** Every query about one event starts with this key, so that one change refreshes them all. */
export function getEventQueryKey(eventId: string): string[] {
  return ['event', eventId];
}

/** The event's last answer is kept on the device, so that its rounds can start offline. */
export function useEvent(eventId: string): UseQueryResult<EventDetail> {
  const { api } = useAccount();
  return useQuery({
    queryKey: getEventQueryKey(eventId),
    queryFn: () => readJson(api.events[':id'].$get({ param: { id: encodeURIComponent(eventId) } })),
  });
}
