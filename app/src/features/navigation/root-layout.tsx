import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSessionStore } from '../../account/context';
import { useAppFonts } from '../../ui/fonts';
import { useColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast-host';

export const RootLayout = observer(function RootLayout(): ReactNode {
  const colors = useColors();
  const sessionStore = useSessionStore();
  const isReady = useAppFonts() && sessionStore.isLoaded;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }} />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
});
