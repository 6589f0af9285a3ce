import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from './sheet';

interface DiscardConfirmation {
  /** Calls `onDiscard`, after asking when there is unsaved input. */
  requestDiscard(): void;
  discardSheet: ReactNode;
}

export function useDiscardConfirmation(hasUnsavedInput: boolean, onDiscard: () => void): DiscardConfirmation {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  // The iOS back swipe would leave the route without asking.
  useEffect(() => {
    if (hasUnsavedInput) navigation.setOptions({ gestureEnabled: false });
  }, [hasUnsavedInput, navigation]);

  return {
    requestDiscard: () => (hasUnsavedInput ? setIsAsking(true) : onDiscard()),
    discardSheet: isAsking && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        confirmLabel="Discard"
        onConfirm={onDiscard}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}
