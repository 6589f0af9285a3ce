import type { Session } from '@golf/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { FirstRunScreen } from '../features/auth/first-run-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { useServices } from '../services/context';
import type { LocalDatabase } from '../storage/local-database';
import { LocalDatabaseGate } from '../storage/local-database-gate';
import { Screen } from '../ui/screen';
import { LoadingState } from '../ui/states';
import { openAccount, type Account } from './account';
import { AccountContext, UserContext, useSessionStore } from './context';

interface AccountProviderProps {
  session: Session;
  database: LocalDatabase;
  children: ReactNode;
}

function AccountProvider({ session: { token, user }, database, children }: AccountProviderProps): ReactNode {
  const services = useServices();
  const sessionStore = useSessionStore();
  const [account, setAccount] = useState<Account | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);

  useEffect(() => {
    const opening = openAccount({ services, sessionStore, database, userId: user.id, token });
    opening.then(setAccount, setOpenError);
    return () => void opening.then((openedAccount) => openedAccount.close(), console.warn);
  }, [services, sessionStore, database, user.id, token]);

  if (openError) throw openError;
  if (!account)
    return (
      <Screen title="Golf Match">
        <LoadingState />
      </Screen>
    );
  return (
    <AccountContext value={account}>
      <UserContext value={user}>
        <QueryClientProvider client={account.queryClient}>
          {user.username === null ? <FirstRunScreen /> : children}
        </QueryClientProvider>
      </UserContext>
    </AccountContext>
  );
}

/** Shows sign-in and first run in place of `children`, keeping the URL, so that a link resumes afterwards. */
export const AccountGate = observer(function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const { session } = useSessionStore();
  if (!session) return <SignInScreen />;
  return (
    <LocalDatabaseGate key={session.token} ownerId={session.user.id}>
      {(database) => (
        <AccountProvider session={session} database={database}>
          {children}
        </AccountProvider>
      )}
    </LocalDatabaseGate>
  );
});
