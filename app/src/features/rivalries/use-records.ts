import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { WinRecord } from '@golf/core';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';

/** The user's record against each of their opponents, by user id or guest id. All callers share one request. */
export function useRecords(): UseQueryResult<Record<string, WinRecord>> {
  const { api } = useAccount();
  const query = useQuery({ queryKey: ['records'], queryFn: () => readJson(api.rivalries.$get()) });
  useRefetchOnFocus(query);
  return query;
}
