import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function EventsScreen(): ReactNode {
  return (
    <Screen title="Events" isTab>
      <EmptyState title="No events yet" message="Trips and seasons that you organize or join appear here." />
    </Screen>
  );
}
