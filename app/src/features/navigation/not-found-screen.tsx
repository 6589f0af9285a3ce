import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { goHome } from '../../ui/navigation';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Golf Match">
      <EmptyState title="Out of bounds" message="That link doesn’t lead anywhere. Check it, or start from Home.">
        <Button label="Go to Home" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
