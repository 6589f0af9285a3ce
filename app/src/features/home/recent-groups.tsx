import { joinNames, listRecentGroups, type RoundListItem } from '@golf/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../account/context';
import { Button } from '../../ui/button';
import { Column, Panel, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { usePlayAgainMutation } from '../rounds/use-play-again';
import { useRoundDownload } from './use-round-download';

const MAX_GROUPS = 3;
const MAX_NAMES = 3;

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });

function formatGroupName(names: string[]): string {
  if (names.length === 0) return 'On your own';
  if (names.length <= MAX_NAMES) return joinNames(names);
  return joinNames([...names.slice(0, MAX_NAMES), `${names.length - MAX_NAMES} more`]);
}

function RecentGroupCard({ item }: { item: RoundListItem }): ReactNode {
  const { userId } = useAccount();
  const { id, players, matches, courseName } = item.summary;
  const { mutate, isPending } = usePlayAgainMutation(id);
  useRoundDownload(item);
  const groupName = formatGroupName(players.filter((player) => player.userId !== userId).map((player) => player.name));
  return (
    <Panel isPadded>
      <Row gap="md" isWrapping>
        <Column gap="xxs" style={styles.texts}>
          <Text variant="bodyStrong">{groupName}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {courseName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {[...new Set(matches.map((match) => match.title))].join(' · ') || 'Card only'}
          </Text>
        </Column>
        <Button
          label="Play again"
          accessibilityLabel={`Play again: ${groupName}`}
          variant="secondary"
          icon={RotateCw}
          isBusy={isPending}
          onPress={mutate}
        />
      </Row>
    </Panel>
  );
}

export function RecentGroups({ items }: { items: RoundListItem[] }): ReactNode {
  const groupItems = listRecentGroups(items, useAccount().userId).slice(0, MAX_GROUPS);
  if (groupItems.length === 0) return null;
  return (
    <Section title="Recent groups">
      {groupItems.map((item) => (
        <RecentGroupCard key={item.summary.id} item={item} />
      ))}
    </Section>
  );
}
