const LOCK_NAME = 'golf-storage';

/** Resolves with true once the lock is granted, and then holds it until the page unloads. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const holdLock = (lock: Lock | null): Promise<never> | undefined => {
      resolve(lock !== null);
      return lock ? new Promise<never>(() => undefined) : undefined;
    };
    navigator.locks.request(LOCK_NAME, options, holdLock).catch(reject);
  });
}

/**
 * An unloaded page releases its lock slightly before its SQLite worker releases the files, and
 * SQLite deletes its storage pool when it fails to open them.
 */
function waitForFileRelease(): Promise<void> {
  return new Promise((resolve, reject) => {
    const worker = new Worker('/wait-for-files.js');
    worker.onmessage = ({ data }: MessageEvent<string | null>) => (data === null ? resolve() : reject(new Error(data)));
    worker.onerror = () => reject(new Error('Failed to load wait-for-files.js'));
  });
}

/** SQLite's files can be open in one tab only. When a tab takes over, the others reload and queue behind it. */
export async function acquireStorageLock(onLocked: (lock: { takeOver(): void }) => void): Promise<void> {
  const takeOverChannel = new BroadcastChannel(LOCK_NAME);
  takeOverChannel.onmessage = () => window.location.reload();
  if (!(await requestLock({ ifAvailable: true }))) {
    onLocked({ takeOver: () => takeOverChannel.postMessage(null) });
    await requestLock({});
  }
  await waitForFileRelease();
}
