import type { User } from '@golf/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSessionStore } from '../../account/context';
import { showError } from '../../ui/toasts';

/** A mutation whose reply replaces the cached user. Mutations run in order, so that the last choice wins. */
export function useUserMutation<Value>(
  saveValue: (value: Value) => Promise<User>,
): UseMutationResult<User, unknown, Value> {
  const sessionStore = useSessionStore();
  return useMutation({
    scope: { id: 'user' },
    mutationFn: saveValue,
    onSuccess: (user) => sessionStore.updateUser(user),
    onError: showError,
  });
}
