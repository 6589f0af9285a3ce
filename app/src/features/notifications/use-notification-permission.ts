import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useServices } from '../../services/context';
import type { NotificationPermission } from '../../services/notifications';
import { showError } from '../../ui/toasts';

interface PermissionState {
  /** Undefined while it is being read. */
  permission: NotificationPermission | undefined;
  requestPermission(): void;
}

export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const query = useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });
  useRefetchOnFocus(query);
  return {
    permission: query.data,
    requestPermission: () => void notifications.requestPermission().then(() => query.refetch(), showError),
  };
}
