import { joinNames, listRecentGroups, type RoundListItem } from '@golf/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { usePlayAgainMutation } from '../rounds/use-play-again';
import { useRoundDownload } from './use-round-download';

const MAX_GROUPS = 3;
const MAX_NAMES = 3;

function describeCompany(names: string[]): string {
  if (names.length === 0) return 'On your own';
  if (names.length <= MAX_NAMES) return joinNames(names);
  return joinNames([...names.slice(0, MAX_NAMES), `${names.length - MAX_NAMES} more`]);
}

function RecentGroupRow({ item }: { item: RoundListItem }): ReactNode {
  const { userId } = useAccount();
  const { id, players, matches, courseName } = item.summary;
  const { mutate, isPending } = usePlayAgainMutation(id);
  useRoundDownload(item);
  const company = describeCompany(players.filter((player) => player.userId !== userId).map((player) => player.name));
  return (
    <ListRow
      title={company}
      subtitle={[courseName, ...new Set(matches.map((match) => match.title))].join(' · ')}
      trailing={
        <Button
          label="Play again"
          accessibilityLabel={`Play again: ${company}`}
          variant="secondary"
          icon={RotateCw}
          isBusy={isPending}
          onPress={mutate}
        />
      }
    />
  );
}

export function RecentGroups({ items }: { items: RoundListItem[] }): ReactNode {
  const groupItems = listRecentGroups(items, useAccount().userId).slice(0, MAX_GROUPS);
  if (groupItems.length === 0) return null;
  return (
    <Section title="Recent groups">
      <Panel>
        {groupItems.map((item) => (
          <RecentGroupRow key={item.summary.id} item={item} />
        ))}
      </Panel>
    </Section>
  );
}
