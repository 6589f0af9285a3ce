import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { NewRoundButton } from './new-round-button';
import { RoundCard } from './round-card';
import { useRoundList } from './use-round-list';

export const RoundsScreen = observer(function RoundsScreen(): ReactNode {
  const roundList = useRoundList('visible');
  return (
    <Screen title="Rounds" layout="fixed" isTab footer={<NewRoundButton />}>
      <PagedList
        query={roundList}
        header={
          <Button label="Upload a scorecard" variant="secondary" icon={Camera} onPress={() => router.push('/upload')} />
        }
        getKey={(item) => item.summary.id}
        renderItem={(item) => <RoundCard summary={item.summary} />}
        emptyState={
          <EmptyState title="No rounds yet" message="Every round you play is kept here, with its card and result." />
        }
      />
    </Screen>
  );
});
