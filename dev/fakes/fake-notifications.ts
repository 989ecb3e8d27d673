import type { DownloadNotification, Notifications } from '@/services/notifications';

export interface FakeNotifications extends Notifications {
  /** How the user answers the permission prompt. */
  grantsPermission: boolean;
  visibleNotification: DownloadNotification | null;
}

export function createFakeNotifications(): FakeNotifications {
  let isGranted: boolean | null = null;
  const notifications: FakeNotifications = {
    grantsPermission: true,
    visibleNotification: null,
    requestPermission: async () => (isGranted ??= notifications.grantsPermission),
    async showDownloadProgress(notification) {
      if (isGranted) notifications.visibleNotification = notification;
    },
    async dismissDownloadProgress() {
      notifications.visibleNotification = null;
    },
  };
  return notifications;
}
