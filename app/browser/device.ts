import type { Device } from '../src/services/services';

/** A browser may refuse a wake lock or full screen, and the page works without either. */
function ignoreRefusal(): null {
  return null;
}

export const device: Device = {
  playScoreHaptic() {
    navigator.vibrate?.(10);
  },
  keepScreenAwake() {
    const wakeLocks: Promise<WakeLockSentinel | null>[] = [];
    // The browser releases a wake lock whenever the page is hidden.
    const requestWakeLock = (): void => {
      if (!document.hidden && 'wakeLock' in navigator)
        wakeLocks.push(navigator.wakeLock.request('screen').catch(ignoreRefusal));
    };
    requestWakeLock();
    document.addEventListener('visibilitychange', requestWakeLock);
    return () => {
      document.removeEventListener('visibilitychange', requestWakeLock);
      for (const wakeLock of wakeLocks) void wakeLock.then((sentinel) => sentinel?.release());
    };
  },
  enterPresentationMode() {
    document.documentElement.requestFullscreen?.().catch(ignoreRefusal);
    return () => {
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  },
};
