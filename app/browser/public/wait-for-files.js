/** A worker that posts null once no file in the origin's private file system is locked, or an error message. */
const RETRY_DELAY_MS = 50;

async function waitForFile(fileHandle) {
  for (;;) {
    try {
      (await fileHandle.createSyncAccessHandle()).close();
      return;
    } catch (error) {
      // Safari reports a locked file as InvalidStateError.
      if (error.name !== 'NoModificationAllowedError' && error.name !== 'InvalidStateError') throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

async function waitForDirectory(directoryHandle) {
  for await (const handle of directoryHandle.values()) {
    await (handle.kind === 'directory' ? waitForDirectory(handle) : waitForFile(handle));
  }
}

navigator.storage
  .getDirectory()
  .then(waitForDirectory)
  .then(
    () => null,
    (error) => String(error),
  )
  .then((errorMessage) => {
    self.postMessage(errorMessage);
    self.close();
  });
