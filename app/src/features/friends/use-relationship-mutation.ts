import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { match } from 'ts-pattern';
import { useAccount } from '../../account/context';
import type { ApiClient } from '../../api/client';
import { showError } from '../../ui/toasts';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { invalidatePeople } from './use-people';

export type RelationshipAction = 'request' | 'accept' | 'decline' | 'remove' | 'block' | 'unblock';

function sendAction(api: ApiClient, accountId: string, action: RelationshipAction): Promise<unknown> {
  const route = api.friends[':id'];
  const param = { id: accountId };
  return match(action)
    .with('request', () => route.request.$put({ param }))
    .with('accept', () => route.answer.$put({ param, json: { status: 'accepted' } }))
    .with('decline', () => route.answer.$put({ param, json: { status: 'declined' } }))
    .with('remove', () => route.$delete({ param }))
    .with('block', () => route.block.$put({ param }))
    .with('unblock', () => route.block.$delete({ param }))
    .exhaustive();
}

/** Changes the user's relationship with `accountId`. It stays pending until the visible lists show the change. */
export function useRelationshipMutation(accountId: string): UseMutationResult<unknown, unknown, RelationshipAction> {
  const { api, queryClient } = useAccount();
  const { permission, requestPermission } = useNotificationPermission();
  return useMutation({
    mutationFn: (action: RelationshipAction) => sendAction(api, accountId, action),
    onSuccess: (_reply, action) => {
      // A first friend is the first reason to expect notifications.
      if (permission === 'undetermined' && (action === 'request' || action === 'accept')) requestPermission();
    },
    onError: showError,
    onSettled: () => invalidatePeople(queryClient),
  });
}
