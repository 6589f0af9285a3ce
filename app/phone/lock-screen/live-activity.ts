import { LOCK_SCREEN_STALE_AFTER_MS, type LockScreenContent } from '@golf/core';
import { createURL } from 'expo-linking';
import type { LiveActivity } from 'expo-widgets';
import type { LockScreen, LockScreenRound } from '../../src/services/lock-screen';
import { SerialQueue } from '../../src/storage/serial-queue';
import { roundActivity } from './round-activity';

/** The Lock Screen on iOS. */
export function createLiveActivityLockScreen(): LockScreen {
  const queue = new SerialQueue();
  let current: { path: string; activity: LiveActivity<LockScreenContent> } | null = null;

  /** Also ends the activities that an earlier launch of the app started. */
  async function endAllActivities(): Promise<void> {
    current = null;
    await Promise.all(roundActivity.getInstances().map((activity) => activity.end('immediate')));
  }

  async function showRound({ path, content, onPushToken }: LockScreenRound): Promise<void> {
    const staleDate = new Date(Date.now() + LOCK_SCREEN_STALE_AFTER_MS);
    if (content.isFinal) {
      const endedActivity = current?.activity;
      current = null;
      await endedActivity?.end('default', content);
    } else if (current?.path === path) {
      await current.activity.update(content, staleDate);
    } else {
      await endAllActivities();
      const activity = roundActivity.start(content, createURL(path), staleDate);
      current = { path, activity };
      activity.addPushTokenListener(({ pushToken }) => onPushToken(pushToken));
      const pushToken = await activity.getPushToken();
      if (pushToken) onPushToken(pushToken);
    }
  }

  return { showRound: (round) => queue.runTask(() => showRound(round)), clear: () => queue.runTask(endAllActivities) };
}
