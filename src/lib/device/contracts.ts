import type { AppNotification, NotificationSubject } from '@/domain/alert/notification';
import type { Position } from '@/domain/sos/sos';

// Each interface has a phone implementation, `name.ts`, and a browser implementation, `name.web.ts`.

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface DeviceFiles {
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a cached copy made by the camera, the picker or the image converter. */
  deleteTemporaryFile(uri: string): void;
  /** Deletes the copies that `showPdf` and `exportPdf` left behind. */
  deletePdfs(): void;
  showPdf(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Lets the user save or share `html` as a PDF. `fileName` has no extension. */
  exportPdf(fileName: string, html: string): Promise<void>;
}

export interface DeviceNotifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  show(notification: AppNotification): Promise<void>;
  /** Schedules `notifications` for their `createdAt`, and cancels all others. Returns the scheduled IDs. */
  replaceScheduled(notifications: readonly AppNotification[]): Promise<string[]>;
  addTapListener(onTap: (subject: NotificationSubject) => void): () => void;
}

/** `Position.at` is in device time. */
export interface DeviceLocation {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  watchPosition(onPosition: (position: Position) => void): Promise<() => void>;
}

export interface BackgroundHandlers {
  checkNotices(): Promise<void>;
  reportPosition(position: Position): Promise<void>;
}

export interface BackgroundTasks {
  /** Must run while the entry module loads: the system can start the app only to run a task. */
  define(loadHandlers: () => Promise<BackgroundHandlers>): void;
  scheduleNoticeCheck(): Promise<void>;
  startPositionUpdates(): Promise<void>;
  stopPositionUpdates(): Promise<void>;
}

/** Asks before the page is reloaded or closed. Returns a function that removes the warning. */
export type UnloadWarning = () => (() => void) | undefined;
