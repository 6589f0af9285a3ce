import { openAsync } from '@op-engineering/op-sqlite';
import type { Services } from '../src/services/services';
import { enableOfflineLoading } from './offline-loading';
import { acquireStorageLock } from './storage-lock';

let storageLock: Promise<void> | undefined;

export const openDatabase: Services['openDatabase'] = async (name, onLocked) => {
  storageLock ??= acquireStorageLock(onLocked);
  await storageLock;
  const connection = await openAsync({ name });
  // Only visitors who keep score download the whole app; spectators do not.
  enableOfflineLoading().catch(console.warn);
  return connection;
};
