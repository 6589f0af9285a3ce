import { useMutation } from '@tanstack/react-query';
import { showError } from './toasts';

/** Runs a request for a button: `isBusy` while it runs, and a toast or the Paywall when it fails. */
export function useAction(): { runAction(action: () => Promise<unknown>): void; isBusy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onError: showError,
  });
  return { runAction: mutate, isBusy: isPending };
}
