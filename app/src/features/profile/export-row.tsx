import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useServices } from '../../services/context';
import { getTodayDate } from '../../ui/format-date';
import { ListRow } from '../../ui/list-row';
import { showError } from '../../ui/toasts';

export function ExportRow(): ReactNode {
  const { api } = useAccount();
  const { sharing } = useServices();
  const exportData = async (): Promise<void> => {
    const content = JSON.stringify(await readJson(api.profile.export.$get()), null, 2);
    const fileName = `golf-match-${getTodayDate()}.json`;
    await sharing.shareFile({ fileName, mimeType: 'application/json', content, encoding: 'utf8' });
  };
  const mutation = useMutation({ mutationFn: exportData, onError: showError });
  return (
    <ListRow
      icon={Download}
      title="Export my data"
      subtitle={mutation.isPending ? 'Preparing your file…' : 'Your account, rounds and events in one file'}
      onPress={mutation.isPending ? undefined : mutation.mutate}
    />
  );
}
