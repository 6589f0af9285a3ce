import Eye from 'lucide-react-native/icons/eye';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { RoundCard } from './round-card';
import { useRoundVisibilityMutation } from './use-round-actions';
import { useRoundList } from './use-round-list';

function UnhideButton({ roundId }: { roundId: string }): ReactNode {
  const { mutate, isPending } = useRoundVisibilityMutation(roundId);
  return (
    <Button
      label="Unhide"
      variant="secondary"
      icon={Eye}
      isBusy={isPending}
      onPress={() => mutate({ isHidden: false })}
    />
  );
}

export const HiddenRoundsScreen = observer(function HiddenRoundsScreen(): ReactNode {
  const roundList = useRoundList('hidden');
  return (
    <Screen title="Hidden rounds" layout="fixed" onBack={goBack}>
      <PagedList
        query={roundList}
        getKey={(item) => item.summary.id}
        renderItem={({ summary }) => (
          <RoundCard summary={summary} action={<UnhideButton key={summary.id} roundId={summary.id} />} />
        )}
        emptyState={
          <EmptyState
            title="Nothing hidden"
            message="A round that you hide leaves your lists on all your devices, and still counts for everyone else."
          />
        }
      />
    </Screen>
  );
});
