import type { NotificationSubject } from '@/domain/alert';
import type { PermissionState } from '@/lib/device/contracts';
import type { DeviceNotifications } from './deviceContract';

const tapListeners = new Set<(subject: NotificationSubject) => void>();

async function getPermission(): Promise<PermissionState> {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const deviceNotifications: DeviceNotifications = {
  getPermission,

  async requestPermission() {
    if (typeof Notification !== 'undefined') await Notification.requestPermission();
    return getPermission();
  },

  async show({ id, title, body, subject }) {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      for (const onTap of tapListeners) onTap(subject);
    };
  },

  // Browsers cannot schedule notifications. The server's reminder is shown when it arrives.
  replaceScheduled: async () => [],

  addTapListener(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
