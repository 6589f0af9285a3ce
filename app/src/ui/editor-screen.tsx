import type { ReactNode } from 'react';
import { goBack } from './navigation';
import { Screen } from './screen';
import { useDiscardConfirmation } from './use-discard-confirmation';

interface EditorScreenProps {
  title: string;
  overline?: string;
  hasUnsavedInput: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that asks before going back would discard input. */
export function EditorScreen({ hasUnsavedInput, children, ...screenProps }: EditorScreenProps): ReactNode {
  const { requestDiscard, discardSheet } = useDiscardConfirmation(hasUnsavedInput, goBack);
  return (
    <Screen {...screenProps} onBack={requestDiscard}>
      {children}
      {discardSheet}
    </Screen>
  );
}
