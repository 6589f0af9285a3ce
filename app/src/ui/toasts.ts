import { ApiError } from '@golf/core';
import { router } from 'expo-router';
import { toast } from 'sonner-native';
import { describeError } from '../api/errors';

export function showToast(message: string, onUndo?: () => void): void {
  const undoAction = (): void => {
    toast.dismiss(toastId);
    onUndo?.();
  };
  const toastId = toast(message, onUndo && { action: { label: 'Undo', onClick: undoAction } });
}

export function openPaywallIfRequired(error: unknown): boolean {
  const isRequired = error instanceof ApiError && error.code === 'subscriptionRequired';
  if (isRequired) router.push('/paywall');
  return isRequired;
}

/** Reports a failed action: the Paywall for a paid feature, a toast for anything else. */
export function showError(error: unknown): void {
  if (!openPaywallIfRequired(error)) toast.error(describeError(error));
}
