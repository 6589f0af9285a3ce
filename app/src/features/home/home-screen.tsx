import type { RoundListItem, RoundSummary } from '@golf/core';
import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { UpcomingEvents } from '../events/upcoming-events';
import { InboxButton } from '../notifications/inbox-button';
import { NewRoundButton } from '../rounds/new-round-button';
import { RoundCard } from '../rounds/round-card';
import { SyncNotices } from '../rounds/sync-notices';
import { useLiveRound } from '../rounds/use-live-round';
import { useRoundList } from '../rounds/use-round-list';
import { RecentGroups } from './recent-groups';
import { useRoundDownload } from './use-round-download';

const MAX_ROUNDS_PER_SECTION = 5;

const ActiveRoundCard = observer(function ActiveRoundCard({ summary }: { summary: RoundSummary }): ReactNode {
  const { rounds, token } = useAccount();
  useLiveRound(rounds.getRound(summary.id), `round:${summary.id}`, token);
  return <RoundCard summary={summary} />;
});

function ResultCard({ item }: { item: RoundListItem }): ReactNode {
  useRoundDownload(item);
  return <RoundCard summary={item.summary} />;
}

function RoundSections({ items }: { items: RoundListItem[] }): ReactNode {
  const activeItems = items.filter((item) => item.summary.status !== 'final').slice(0, MAX_ROUNDS_PER_SECTION);
  const finalItems = items.filter((item) => item.summary.status === 'final').slice(0, MAX_ROUNDS_PER_SECTION);
  return (
    <>
      {activeItems.length > 0 && (
        <Section title="Active rounds">
          {activeItems.map(({ summary }) => (
            <ActiveRoundCard key={summary.id} summary={summary} />
          ))}
        </Section>
      )}
      <UpcomingEvents />
      {items.length === 0 && (
        <EmptyState
          title="Start your first round."
          message="Pick a course, add who’s playing and choose a game. We’ll do the strokes and the sums."
        />
      )}
      <RecentGroups items={items} />
      {finalItems.length > 0 && (
        <Section title="Latest results">
          {finalItems.map((item) => (
            <ResultCard key={item.summary.id} item={item} />
          ))}
        </Section>
      )}
    </>
  );
}

export const HomeScreen = observer(function HomeScreen(): ReactNode {
  const { rounds } = useAccount();
  const roundList = useRoundList('visible');
  return (
    <Screen
      title="Golf Match"
      isTab
      onRefresh={roundList.refetch}
      actions={
        <>
          <IconButton icon={Radio} label="Follow with a code" color="onBand" onPress={() => router.push('/follow')} />
          <InboxButton />
        </>
      }
      footer={<NewRoundButton />}
    >
      {rounds.loadedRounds.map((syncedRound) => (
        <SyncNotices key={syncedRound.id} syncedRound={syncedRound} />
      ))}
      <QueryView query={roundList}>{(items) => <RoundSections items={items} />}</QueryView>
    </Screen>
  );
});
