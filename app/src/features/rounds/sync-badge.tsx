import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { SyncedRound } from '../../sync/synced-round';
import { Tag } from '../../ui/tag';

function getTagProps({ refusal, pendingOpCount, isOffline }: SyncedRound): ComponentProps<typeof Tag> {
  if (refusal) return { label: 'Not sent', tone: 'sideA', icon: TriangleAlert };
  const queuedLabel = `${pendingOpCount} queued`;
  if (isOffline) return { label: pendingOpCount > 0 ? queuedLabel : 'Offline', tone: 'accent', icon: CloudOff };
  if (pendingOpCount > 0) return { label: queuedLabel, tone: 'band', icon: RefreshCw };
  return { label: 'Synced', tone: 'band', icon: CloudCheck };
}

export const SyncBadge = observer(function SyncBadge({ syncedRound }: { syncedRound: SyncedRound }): ReactNode {
  return (
    <View testID="sync-badge">
      <Tag {...getTagProps(syncedRound)} />
    </View>
  );
});
