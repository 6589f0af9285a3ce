import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../services/context';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { EmptyState, LoadingState } from '../ui/states';
import { LocalDatabase, prepareConnection } from './local-database';

interface LocalDatabaseGateProps {
  /** Identifies the account or guest whose rows `children` may use. */
  ownerId: string;
  children(database: LocalDatabase): ReactNode;
}

/** Opens SQLite once for the life of the app, and renders `children` when it is ready. */
export function LocalDatabaseGate({ ownerId, children }: LocalDatabaseGateProps): ReactNode {
  const { openDatabase } = useServices();
  const [lock, setLock] = useState<{ takeOver(): void } | null>(null);
  const {
    data: connection,
    error,
    refetch,
  } = useQuery({
    queryKey: ['localDatabase'],
    queryFn: async () => prepareConnection(await openDatabase('golf.sqlite', setLock)),
    staleTime: 'static',
  });
  const database = useMemo(() => connection && new LocalDatabase(connection, ownerId), [connection, ownerId]);
  if (database) return children(database);

  let content = <LoadingState />;
  if (error) {
    content = (
      <EmptyState
        title="Can’t open your saved rounds"
        message="Check that this device has free space. In a browser, leave private browsing and reload."
      >
        <Button label="Try again" onPress={refetch} />
      </EmptyState>
    );
  } else if (lock) {
    content = (
      <EmptyState
        title="Open in another tab"
        message="Only one tab can keep score at a time. Nothing is lost when you switch."
      >
        <Button label="Use this tab" onPress={lock.takeOver} />
      </EmptyState>
    );
  }
  return <Screen title="Golf Match">{content}</Screen>;
}
