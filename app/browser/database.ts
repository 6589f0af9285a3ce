import { getItem } from '@golf/core';
import { openAsync } from '@op-engineering/op-sqlite';
import type { Services } from '../src/services/services';
import { enableWriteAheadLog, type SqliteConnection } from '../src/storage/local-database';
import { enableOfflineLoading } from './offline-loading';
import { acquireStorageLock } from './storage-lock';

let storageLock: Promise<void> | undefined;
let hasOpenFailed = false;

async function openConnection(name: string): Promise<SqliteConnection> {
  const database = await openAsync({ name });
  // Without shared memory, a write-ahead log needs an exclusive lock.
  await database.execute('pragma locking_mode = exclusive');
  return enableWriteAheadLog({
    execute: (sql, parameters) => database.execute(sql, parameters),
    // A single statement is atomic, and skipping BEGIN and COMMIT saves two round trips to the worker.
    executeBatch: (statements) =>
      statements.length === 1 ? database.execute(...getItem(statements, 0)) : database.executeBatch(statements),
  });
}

export const openDatabase: Services['openDatabase'] = async (name, onLocked) => {
  // op-sqlite never replaces a failed worker, and a deploy may have removed its script, so a retry needs a new page.
  if (hasOpenFailed) window.location.reload();
  try {
    storageLock ??= acquireStorageLock(onLocked);
    await storageLock;
    const connection = await openConnection(name);
    // Only visitors who keep score download the whole app; spectators do not.
    enableOfflineLoading().catch(console.warn);
    return connection;
  } catch (error) {
    hasOpenFailed = true;
    throw error;
  }
};
