import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function FriendsScreen(): ReactNode {
  return (
    <Screen title="Friends" isTab>
      <EmptyState title="No friends yet" message="The people you play against appear here." />
    </Screen>
  );
}
