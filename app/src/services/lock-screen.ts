import type { LockScreenContent } from '@golf/core';

export interface LockScreenRound {
  /** The app path that a tap opens. It also identifies the round. */
  path: string;
  content: LockScreenContent;
  /** Receives each APNs token that iOS issues for the Live Activity. */
  onPushToken(pushToken: string): void;
}

export interface LockScreen {
  /** Starts or updates the display, replacing that of any other round. Final content ends it. */
  showRound(round: LockScreenRound): Promise<void>;
  clear(): Promise<void>;
}
