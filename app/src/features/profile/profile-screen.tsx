import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useAccount, useUser } from '../../account/context';
import { useSignOut } from '../../account/use-sign-out';
import { IconButton } from '../../ui/button';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { showError } from '../../ui/toasts';
import { LinkedAccountsSection } from '../social-sign-in/linked-accounts-section';
import { SubscriptionSection } from '../subscriptions/subscription-section';
import { DeleteAccountSheet } from './delete-account-sheet';
import { ExportRow } from './export-row';
import { HandicapCard } from './handicap-card';
import { ProfileForm } from './profile-form';
import { ReminderSection } from './reminder-section';

function EditProfileSheet({ onClose }: { onClose(): void }): ReactNode {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Sheet title="Edit profile" hasUnsavedInput={isDirty} onClose={onClose}>
      <ProfileForm submitLabel="Save" onSaved={onClose} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

export function ProfileScreen(): ReactNode {
  const { refreshUser } = useAccount();
  const user = useUser();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen
      overline={`@${user.username}`}
      title={user.displayName}
      isTab
      onRefresh={() => refreshUser().catch(showError)}
      actions={<IconButton icon={Pencil} label="Edit profile" color="onBand" onPress={() => setOpenSheet('edit')} />}
    >
      <HandicapCard />
      <ReminderSection />
      <SubscriptionSection />
      <LinkedAccountsSection />
      <Section title="Account">
        <Panel>
          <ListRow icon={EyeOff} title="Hidden rounds" onPress={() => router.push('/hidden-rounds')} />
          <ExportRow />
          <ListRow icon={LogOut} title="Sign out" onPress={signOut} />
          <ListRow icon={Trash} title="Delete account" isDestructive onPress={() => setOpenSheet('delete')} />
        </Panel>
      </Section>
      {openSheet === 'edit' && <EditProfileSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
