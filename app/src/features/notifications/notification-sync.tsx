import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useAccount, useSessionStore, useUser } from '../../account/context';
import { useServices } from '../../services/context';
import { useChannel } from '../../sync/use-channel';
import { invalidatePeople, usePeople } from '../friends/use-people';
import { scheduleHandicapReminders, showNewNotifications } from './sync-device';
import { invalidateInbox } from './use-inbox';
import { useNotificationPermission } from './use-notification-permission';

/** Registers this device, shows what arrives for it, schedules reminders and opens tapped notifications. */
export function NotificationSync(): ReactNode {
  const { notifications } = useServices();
  const { api, queryClient, token, userId } = useAccount();
  const sessionStore = useSessionStore();
  const user = useUser();
  const { permission } = useNotificationPermission();
  const isRegistered = useRef(false);
  // Keeps friends and past guests cached, so that they can be added to a round offline.
  usePeople();

  useEffect(() => {
    notifications.start().catch(console.warn);
    return () => {
      // Replacing the account's screens with a public one also unmounts this component.
      if (sessionStore.session?.token !== token) notifications.stop().catch(console.warn);
    };
  }, [notifications, sessionStore, token]);

  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);

  useEffect(() => {
    if (permission === 'granted') scheduleHandicapReminders(notifications, user).catch(console.warn);
  }, [notifications, permission, user]);

  const syncDevice = async (): Promise<void> => {
    if (!isRegistered.current) await api.notifications.device.$put();
    isRegistered.current = true;
    await Promise.all([
      showNewNotifications(api, notifications),
      invalidateInbox(queryClient),
      invalidatePeople(queryClient),
    ]);
  };
  // After a failure the deliveries stay queued for the channel's next prompt.
  const requestSync = (): void => void syncDevice().catch(() => undefined);
  useChannel(`inbox:${userId}`, token, { onMessage: requestSync, onSyncNeeded: requestSync });

  return null;
}
