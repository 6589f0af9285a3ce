import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/states';
import { createThemedStyles } from '../../ui/theme';

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={useStyles().screen}>
      <EmptyState title="Something went wrong" message="Your saved scores are still on this device.">
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
