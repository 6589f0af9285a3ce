import { readFileSync } from 'node:fs';
import { LIVE_ACTIVITY_NAME, LOCK_SCREEN_STALE_AFTER_MS, type LockScreenContent } from '@golf/core';
import apn from '@parse/node-apn';
import { readSettingGroup } from '../setting-group';
import type { Settings } from '../settings';

const SETTING_NAMES = ['APNS_URL', 'APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic', 'ExpiredToken', 'Unregistered'];

interface LiveActivityPush {
  pushToken: string;
  content: LockScreenContent;
  /** Epoch seconds. iOS discards a push whose timestamp is not newer than the last one. */
  timestamp: number;
  /** An urgent push (priority 10) spends the activity's hourly budget; priority 5 does not. */
  isUrgent: boolean;
  shouldDismiss: boolean;
}

export interface ApnsClient {
  /** Rejects when the push should be retried. */
  sendPush(push: LiveActivityPush): Promise<'sent' | 'invalidToken'>;
  close(): Promise<void>;
}

function createNotification(
  { content, timestamp, isUrgent, shouldDismiss }: LiveActivityPush,
  bundleId: string,
): apn.Notification {
  const staleDate = timestamp + LOCK_SCREEN_STALE_AFTER_MS / 1000;
  const aps = {
    timestamp,
    event: content.isFinal ? 'end' : 'update',
    'content-state': { name: LIVE_ACTIVITY_NAME, props: JSON.stringify(content) },
    'stale-date': content.isFinal ? undefined : staleDate,
    'dismissal-date': shouldDismiss ? timestamp : undefined,
  };
  return new apn.Notification({
    topic: `${bundleId}.push-type.liveactivity`,
    pushType: 'liveactivity',
    priority: isUrgent ? 10 : 5,
    expiry: staleDate,
    rawPayload: { aps },
  });
}

/** Returns null unless the settings name an APNs server. */
export function createApnsClient(allSettings: Settings): ApnsClient | null {
  const settings = readSettingGroup(allSettings, SETTING_NAMES, 'APNs');
  if (!settings) return null;
  const { hostname, port } = new URL(settings.APNS_URL);
  const provider = new apn.Provider({
    address: hostname,
    port: Number(port || 443),
    token: { key: readFileSync(settings.APNS_KEY_FILE), keyId: settings.APNS_KEY_ID, teamId: settings.APNS_TEAM_ID },
  });
  return {
    async sendPush(push) {
      const {
        failed: [failure],
      } = await provider.send(createNotification(push, settings.APNS_BUNDLE_ID), push.pushToken);
      if (!failure) return 'sent';
      if (INVALID_TOKEN_REASONS.includes(failure.response?.reason ?? '')) return 'invalidToken';
      throw new Error(`APNs push failed: ${failure.response?.reason ?? failure.error?.message}`);
    },
    close: () => provider.shutdown(),
  };
}
