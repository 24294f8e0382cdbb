const LOCK_NAME = 'lupini.preview.tab';

/** After a reload, the previous document can hold the lock for a moment. */
const RELEASE_TIMEOUT_MS = 1000;

/** Resolves to whether the lock was granted. A granted lock is held until the document unloads. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, options, lock => {
      resolve(lock !== null);
      return new Promise(() => {});
    });
  });
}

/** Resolves once no other tab runs the app. Calls `onBlocked` if it has to wait for one. */
export async function acquireTabLock(onBlocked: () => void): Promise<void> {
  const isGranted = await requestLock({ ifAvailable: true });
  if (!isGranted) {
    const timeoutId = setTimeout(onBlocked, RELEASE_TIMEOUT_MS);
    await requestLock({});
    clearTimeout(timeoutId);
  }
}
