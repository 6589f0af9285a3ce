import type { ReactNode } from 'react';
import { AppStack } from '../../src/features/navigation/app-stack';
import { useAppFonts } from '../../src/ui/fonts';

export { CrashScreen as ErrorBoundary } from '../../src/features/navigation/crash-screen';

/** Renders while the fonts load. It has no toast host, whose animation libraries are a fifth of the app's code. */
export default function SpectatorLayout(): ReactNode {
  useAppFonts();
  return <AppStack />;
}
