import type { Person, Relationship } from '@golf/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { RivalsArt } from '../../ui/rivals-art';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { SPACING } from '../../ui/theme';
import { AllJoinRequests } from '../events/people/all-join-requests';
import { PersonRow } from './person-row';
import { usePeople } from './use-people';

const SECTIONS: { group: Relationship | 'guest'; title: string }[] = [
  { group: 'requestReceived', title: 'Friend requests' },
  { group: 'friend', title: 'Your friends' },
  { group: 'none', title: 'You’ve played with' },
  { group: 'requestSent', title: 'Waiting for an answer' },
  { group: 'guest', title: 'Past guests' },
  { group: 'blocked', title: 'Blocked' },
];

type ListItem = Person | { type: 'heading'; id: string; title: string };

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },

  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});

function createListItems(people: readonly Person[]): ListItem[] {
  return SECTIONS.flatMap(({ group, title }): ListItem[] => {
    const members = people.filter((person) => (person.type === 'guest' ? 'guest' : person.relationship) === group);
    return members.length > 0 ? [{ type: 'heading', id: group, title }, ...members] : [];
  });
}

function renderListItem({ item }: { item: ListItem }): ReactElement {
  if (item.type !== 'heading') return <PersonRow person={item} />;
  return (
    <View style={styles.heading}>
      <Section title={item.title}>{null}</Section>
    </View>
  );
}

export function FriendsScreen(): ReactNode {
  const query = usePeople();
  useRefetchOnFocus(query);
  return (
    <Screen
      title="Friends"
      layout="fixed"
      isTab
      footer={<Button label="Add a friend" icon={UserPlus} onPress={() => router.push('/add-friend')} />}
    >
      <FlashList
        data={createListItems(query.data ?? [])}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderListItem}
        ListHeaderComponent={
          <Column gap="lg">
            <AllJoinRequests />
            <QueryView query={query}>
              {(people) =>
                people.length === 0 && (
                  <EmptyState
                    title="No friends yet"
                    art={RivalsArt}
                    message="Add the people you play. They join your rounds in one tap, and every match goes on the record."
                  />
                )
              }
            </QueryView>
          </Column>
        }

        onRefresh={() => void query.refetch()}
        refreshing={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
