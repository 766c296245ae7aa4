import type { AppNotification, NotificationSubject } from '@/domain/alert';
import type { PermissionState } from '@/lib/device/contracts';

export interface DeviceNotifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  show(notification: AppNotification): Promise<void>;
  /** Schedules `notifications` for their `createdAt`, and cancels all others. Returns the scheduled IDs. */
  replaceScheduled(notifications: readonly AppNotification[]): Promise<string[]>;
  addTapListener(onTap: (subject: NotificationSubject) => void): () => void;
}
