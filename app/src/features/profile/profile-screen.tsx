import { formatHandicapIndex } from '@golf/core';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../account/context';
import { useSignOut } from '../../account/use-sign-out';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/format-date';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ProfileForm } from './profile-form';
import { SubscriptionSection } from '../subscriptions/subscription-section';
import { LinkedAccountsSection } from '../social-sign-in/linked-accounts-section';

export function ProfileScreen(): ReactNode {
  const user = useUser();
  const signOut = useSignOut();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen overline={`@${user.username}`} title={user.displayName} isTab>
      <Section title="Handicap index">
        <Panel isPadded>
          <Row>
            <Column gap="xxs" isFlexible>
              <Text variant="display">{formatHandicapIndex(user.handicapIndex)}</Text>
              <Text variant="caption" color="textMuted">
                Updated {formatDate(user.handicapUpdatedAt)}
              </Text>
            </Column>
            <Button
              label="Edit"
              accessibilityLabel="Edit profile"
              variant="secondary"
              icon={Pencil}
              onPress={() => setIsEditing(true)}
            />
          </Row>
        </Panel>
      </Section>
      <SubscriptionSection />
      <LinkedAccountsSection />
      <Section title="Account">
        <Panel>
          <ListRow icon={EyeOff} title="Hidden rounds" onPress={() => router.push('/hidden-rounds')} />
          <ListRow icon={LogOut} title="Sign out" onPress={signOut} />
        </Panel>
      </Section>
      {isEditing && (
        <Sheet title="Edit profile" hasUnsavedInput onClose={() => setIsEditing(false)}>
          <ProfileForm submitLabel="Save" onSaved={() => setIsEditing(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
