import type { Person } from '@golf/core';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';

/** The prefix of every query whose answer holds a relationship. */
export const PEOPLE_KEY = 'people';

export function invalidatePeople(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [PEOPLE_KEY] });
}

/** Everyone on the Friends tab, with those played with most recently first. */
export function usePeople(): UseQueryResult<Person[]> {
  const { api } = useAccount();
  return useQuery({ queryKey: [PEOPLE_KEY, 'list'], queryFn: () => readJson(api.friends.$get()) });
}
