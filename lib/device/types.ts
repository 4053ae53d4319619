import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** A file that the device can read: one that the user picked, or a finished download. */
export interface LocalFile {
  uri: string;
  name: string;
  /** As declared by the picker or the server; `null` when unknown. */
  mimeType: string | null;
  sizeBytes: number;
}

export interface SecureStorageAdapter {
  /** Keys may hold letters, digits, `.`, `-` and `_`. Values must stay under 2 KB. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticFeedback = 'selection' | 'light' | 'success' | 'error';

export interface HapticsAdapter {
  play(feedback: HapticFeedback): void;
}

export interface SharingAdapter {
  /** Opens the share sheet. A URL goes inside `message`, which both platforms deliver. */
  shareText(message: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<void>;
}

export interface LinkingAdapter {
  /** Hands `url` to another app. Resolves to `false` when no app handles it. */
  openUrl(url: string): Promise<boolean>;
  openInAppBrowser(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

export type PickResult =
  { status: 'picked'; files: LocalFile[] } | { status: 'canceled' } | { status: 'denied' };

interface PickFilesOptions {
  mimeTypes: readonly string[];
  allowsMultiple: boolean;
}

export interface FilePickerAdapter {
  takePhoto(): Promise<PickResult>;
  pickPhotos(): Promise<PickResult>;
  pickFiles(options: PickFilesOptions): Promise<PickResult>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart part named `file`. */
  file: LocalFile;
  fields: Record<string, string>;
  /**
   * Receives the fraction sent so far, from 0 to 1. Omit it for a route that may take over a minute
   * to reply: the uploader that reports progress fails after 60 s without traffic.
   */
  onProgress?: (fraction: number) => void;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface FileTransferAdapter {
  /** Resolves for any HTTP status. Rejects when the connection fails or `signal` aborts. */
  upload(request: UploadRequest): Promise<UploadResponse>;
  /** Streams the body of `response` into the downloads directory. */
  saveDownload(response: Response, fileName: string): Promise<LocalFile>;
  /** Writes `text` as UTF-8 into the downloads directory. */
  saveTextFile(options: { text: string; fileName: string; mimeType: string }): Promise<LocalFile>;
  /** Deletes every download and every copy that a picker made. */
  clearLocalFiles(): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  url: string;
  notes: string;
}

/** Android's calendar does not report whether the user saved the event, hence `unknown`. */
type CalendarResult = 'saved' | 'canceled' | 'denied' | 'unknown';

export interface CalendarAdapter {
  /** Opens the system's event editor, filled in. Nothing is written unless the user saves. */
  addEvent(event: CalendarEvent): Promise<CalendarResult>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** The app route that a tap opens. */
  href: string;
}

export interface NotificationsAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Makes `notifications` the whole schedule. iOS keeps at most 64. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Cancels the schedule and dismisses the notifications already delivered. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (href: string) => void): Unsubscribe;
}

export interface BiometricsAdapter {
  /** Whether the phone has a sensor with a face or fingerprint enrolled. */
  isAvailable(): Promise<boolean>;
  /** Falls back to the phone's passcode. Resolves to `false` on failure or cancellation. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface AppSwitcherAdapter {
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface AppearanceAdapter {
  /** Applies the app's theme to native interfaces, such as pickers and the share sheet. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}

export interface NetworkAdapter {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateAdapter {
  /** System overlays, such as the Face ID prompt, do not count as leaving the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/**
 * Mount the picker under its field while it is open. iOS draws it inline and reports each change;
 * Android opens a dialog, which reports the choice and then `onDismiss`.
 *
 * Values are wall-clock text with no time zone: `yyyy-MM-dd` for dates and `HH:mm` for times.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface DeviceAdapters {
  appearance: AppearanceAdapter;
  appState: AppStateAdapter;
  appSwitcher: AppSwitcherAdapter;
  biometrics: BiometricsAdapter;
  calendar: CalendarAdapter;
  clipboard: ClipboardAdapter;
  filePicker: FilePickerAdapter;
  fileTransfer: FileTransferAdapter;
  haptics: HapticsAdapter;
  linking: LinkingAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  secureStorage: SecureStorageAdapter;
  sharing: SharingAdapter;
  createUuid: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
