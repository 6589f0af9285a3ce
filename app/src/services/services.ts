import type { SqliteConnection } from '../storage/local-database';
import type { LocationService } from './location';
import type { LockScreen } from './lock-screen';
import type { PhotoService } from './photos';
import type { NotificationService } from './notifications';
import type { SocialSignInService } from './social-sign-in';
import type { DateTimePickerService } from './date-time-picker';
import type { PurchaseService } from './purchases';

export interface SessionStorage {
  loadSession(): Promise<string | null>;
  saveSession(json: string): Promise<void>;
  clearSession(): Promise<void>;
}

export interface Network {
  /** Calls `listener` when a connection becomes available. Returns the unsubscribe function. */
  subscribeToOnline(listener: () => void): () => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface Sharing {
  shareLink(url: string): Promise<'shared' | 'copied'>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface Device {
  playScoreHaptic(): void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  /** Enters landscape on a phone and full screen in a browser, which needs a tap. Returns the function that leaves it. */
  enterPresentationMode(): () => void;
}

/** Everything platform-specific. Each entry point builds one and hands it to `startApp`. */
export interface Services {
  /** The origin of the API and of shared links, without a trailing slash. */
  serverUrl: string;
  createId(): string;
  /** Calls `onLocked` when another browser tab holds the storage; the promise resolves once it lets go. */
  openDatabase(fileName: string, onLocked: (lock: { takeOver(): void }) => void): Promise<SqliteConnection>;
  sessionStorage: SessionStorage;
  network: Network;
  sharing: Sharing;
  device: Device;
  /** Null in a browser. */
  lockScreen: LockScreen | null;
  location: LocationService;
  photos: PhotoService;
  notifications: NotificationService;
  socialSignIn: SocialSignInService;
  dateTimePicker: DateTimePickerService;
  purchases: PurchaseService;
}
