import type { EventList } from '@golf/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';

export function useEventList(): UseQueryResult<EventList> {
  const { api } = useAccount();
  const query = useQuery({ queryKey: ['eventList'], queryFn: () => readJson(api.events.$get()) });
  useRefetchOnFocus(query);
  return query;
}
