import { SplashScreen } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSessionStore } from '../../account/context';
import { useAppFonts } from '../../ui/fonts';
import { ToastHost } from '../../ui/toast-host';
import { AppStack } from './app-stack';

export const RootLayout = observer(function RootLayout(): ReactNode {
  const sessionStore = useSessionStore();
  const isReady = useAppFonts() && sessionStore.isLoaded;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <AppStack />
      <ToastHost />
    </GestureHandlerRootView>
  );
});
