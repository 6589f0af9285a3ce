import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { SessionStoreContext } from './account/context';
import { SessionStore } from './account/session-store';
import { createQueryClient } from './api/query-client';
import { ServicesContext } from './services/context';
import type { Services } from './services/services';

type AppRootProps = { services: Services } & Pick<ComponentProps<typeof ExpoRoot>, 'context' | 'location'>;

export function AppRoot({ services, ...routerProps }: AppRootProps): ReactNode {
  const [sessionStore] = useState(() => new SessionStore(services.sessionStorage));
  // Serves screens without an account; each account has a client of its own.
  const [publicQueryClient] = useState(createQueryClient);
  useEffect(() => void sessionStore.loadSession().catch(console.warn), [sessionStore]);
  return (
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        <QueryClientProvider client={publicQueryClient}>
          <ExpoRoot {...routerProps} />
        </QueryClientProvider>
      </SessionStoreContext>
    </ServicesContext>
  );
}
