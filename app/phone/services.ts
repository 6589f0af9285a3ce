import { openAsync } from '@op-engineering/op-sqlite';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Services } from '../src/services/services';
import { enableWriteAheadLog } from '../src/storage/local-database';
import { createLiveActivityLockScreen } from './lock-screen/live-activity';
import { createOngoingNotificationLockScreen } from './lock-screen/ongoing-notification';
import { createNetwork } from './network';
import { getServerUrl } from './server-url';
import { sessionStorage } from './session-storage';
import { device } from './device';
import { location } from './location';
import { photos } from './photos';
import { notifications } from './notifications';
import { socialSignIn } from './social-sign-in';
import { dateTimePicker } from './date-time-picker';
import { purchases } from './purchases';
import { sharing } from './sharing';

export function createPhoneServices(): Services {
  return {
    serverUrl: getServerUrl(),
    createId: randomUUID,
    openDatabase: (name) => openAsync({ name }).then(enableWriteAheadLog),
    sessionStorage,
    network: createNetwork(),
    sharing,
    device,
    lockScreen: Platform.OS === 'ios' ? createLiveActivityLockScreen() : createOngoingNotificationLockScreen(),
    location,
    photos,
    notifications,
    socialSignIn,
    dateTimePicker,
    purchases,
  };
}
