import * as Notifications from 'expo-notifications';
import type { LockScreen, LockScreenRound } from '../../src/services/lock-screen';
import { SerialQueue } from '../../src/storage/serial-queue';

/** Names both the channel and the notification, which is replaced by posting the same identifier again. */
const LIVE_ROUND_ID = 'live-round';

async function preparePosting(): Promise<void> {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(LIVE_ROUND_ID, {
    name: 'Live round',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await Notifications.requestPermissionsAsync();
}

function dismissNotification(): Promise<void> {
  return Notifications.dismissNotificationAsync(LIVE_ROUND_ID);
}

/** The Lock Screen on Android. */
export function createOngoingNotificationLockScreen(): LockScreen {
  const queue = new SerialQueue();
  let isPrepared = false;

  async function showRound({ path, content }: LockScreenRound): Promise<void> {
    if (content.isFinal) return dismissNotification();
    if (!isPrepared) await preparePosting();
    isPrepared = true;
    // The user can grant the permission in Settings while the app runs.
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: LIVE_ROUND_ID,
      content: {
        title: `${content.compactStatus} ${content.progress} · ${content.title}`,
        body: content.matches.map((match) => `${match.title}: ${match.status}`).join('\n'),
        data: { path },
        sticky: true,
        autoDismiss: false,
        sound: false,
      },
      trigger: { channelId: LIVE_ROUND_ID },
    });
  }

  return {
    showRound: (round) => queue.runTask(() => showRound(round)),
    clear: () => queue.runTask(dismissNotification),
  };
}
