import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { goBack } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { ConfirmSheet } from '../../ui/sheet';

interface EditorScreenProps {
  title: string;
  overline?: string;
  hasUnsavedInput: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that asks before going back would discard input. */
export function EditorScreen({ hasUnsavedInput, children, ...screenProps }: EditorScreenProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen {...screenProps} onBack={hasUnsavedInput ? () => setIsConfirming(true) : goBack}>
      <Stack.Screen options={{ gestureEnabled: !hasUnsavedInput }} />
      {children}
      {isConfirming && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          onConfirm={goBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
