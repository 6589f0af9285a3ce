import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useServices } from '../../services/context';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { showError } from '../../ui/toasts';
import { useNotificationPermission } from './use-notification-permission';

/** Offers to turn system notifications on. Renders nothing when they are on or unsupported. */
export function PermissionPrompt(): ReactNode {
  const { openSettings } = useServices().notifications;
  const { permission, requestPermission } = useNotificationPermission();
  if (permission !== 'undetermined' && permission !== 'denied') return null;
  return (
    <Panel>
      {permission === 'undetermined' ? (
        <ListRow
          icon={BellRing}
          title="Turn on notifications"
          subtitle="For results, requests and reminders"
          onPress={requestPermission}
        />
      ) : (
        <ListRow
          icon={BellOff}
          title="Notifications are off"
          subtitle={`Everything still arrives in your inbox. Allow them in ${openSettings ? 'Settings' : 'your browser’s site settings'}.`}
          onPress={openSettings ? () => openSettings().catch(showError) : undefined}
        />
      )}
    </Panel>
  );
}
