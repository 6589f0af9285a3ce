import { ApiError } from '@golf/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../account/context';
import { goHome } from '../../ui/navigation';
import { showError } from '../../ui/toasts';
import { invalidateRoundLists, removeFromRoundList } from './round-list-cache';

export function useRoundVisibilityMutation(
  roundId: string,
): UseMutationResult<unknown, unknown, { isHidden: boolean }> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (json) => api.rounds[':id'].visibility.$put({ param: { id: roundId }, json }),
    onSuccess: (_response, { isHidden }) =>
      isHidden ? removeFromRoundList(queryClient, roundId) : invalidateRoundLists(queryClient),
    onError: showError,
  });
}

function ignoreMissingRound(error: unknown): void {
  const isMissing = error instanceof ApiError && (error.code === 'gone' || error.code === 'notFound');
  if (!isMissing) throw error;
}

export function useDeleteRoundMutation(roundId: string): UseMutationResult<void, unknown, void> {
  const { api, queryClient, rounds } = useAccount();
  return useMutation({
    mutationFn: async () => {
      await api.rounds[':id'].$delete({ param: { id: roundId } }).catch(ignoreMissingRound);
      removeFromRoundList(queryClient, roundId);
      await rounds.getRound(roundId).discardLocalCopy();
    },
    onSuccess: goHome,
    onError: showError,
  });
}
