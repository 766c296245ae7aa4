import type { View } from 'react-native';

// Each interface has a phone implementation, `name.ts`, and a browser implementation, `name.web.ts`.

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface DeviceFiles {
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a cached copy made by the camera, the picker or the image converter. */
  deleteTemporaryFile(uri: string): void;
  /** Deletes the copies that `showPdf` and the exports left behind. */
  deleteExports(): void;
  showPdf(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Lets the user save or share `html` as a PDF. `fileName` has no extension. */
  exportPdf(fileName: string, html: string): Promise<void>;
  exportCsv(fileName: string, csv: string): Promise<void>;
  /** Lets the user save or share a picture of `view`, which must not be collapsable. */
  exportImage(fileName: string, view: View): Promise<void>;
}

export interface CalendarEvent {
  /** The same ID updates the event, where the platform supports that. */
  id: string;
  title: string;
  startsAt: number;
  endsAt: number;
  location: string;
  notes: string;
}

/** Resolves with false if the user has denied access to the calendar. */
export type AddCalendarEvent = (event: CalendarEvent) => Promise<boolean>;

export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** In device time. */
  at: number;
}

export interface DeviceLocation {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  watchPosition(onPosition: (position: DevicePosition) => void): Promise<() => void>;
}

export interface BackgroundHandlers {
  refreshData(): Promise<void>;
  reportPosition(position: DevicePosition): Promise<void>;
}

export interface BackgroundTasks {
  /** Must run while the entry module loads: the system can start the app only to run a task. */
  define(loadHandlers: () => Promise<BackgroundHandlers>): void;
  scheduleRefresh(): Promise<void>;
  startPositionUpdates(): Promise<void>;
  stopPositionUpdates(): Promise<void>;
}

/** Asks before the page is reloaded or closed. Returns a function that removes the warning. */
export type UnloadWarning = () => (() => void) | undefined;

/** Opens the share sheet. A browser that has none copies `text` instead. */
export type ShareText = (text: string) => Promise<'shared' | 'copied'>;
