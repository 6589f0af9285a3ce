import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RivalryReply } from '@golf/core';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnChange } from '../../api/use-refetch-on-change';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';

/** `opponentId` is a user id or a guest id. The record is fetched again whenever `roundVersion` changes. */
export function useRivalry(opponentId: string, roundVersion?: number): UseQueryResult<RivalryReply> {
  const { api } = useAccount();
  const queryKey = ['rivalry', opponentId];
  const query = useQuery({
    queryKey,
    queryFn: () => readJson(api.rivalries[':id'].$get({ param: { id: opponentId } })),
  });
  useRefetchOnFocus(query);
  useRefetchOnChange(queryKey, roundVersion);
  return query;
}
