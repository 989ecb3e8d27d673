import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DownloadNotification, Notifications } from '@/services/notifications';

import { createTaskQueue } from './task-queue';

const NOTIFICATION_ID = 'download-progress';
const CHANNEL_ID = 'downloads';

export function createDeviceNotifications(): Notifications {
  // A dismissal must not overtake an update that is still in flight.
  const enqueueTask = createTaskQueue();
  // Without a handler, a notification from the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    requestPermission,
    showDownloadProgress: (notification) => enqueueTask(() => presentNotification(notification)),
    dismissDownloadProgress: () =>
      enqueueTask(() => ExpoNotifications.dismissNotificationAsync(NOTIFICATION_ID)),
  };
}

async function requestPermission(): Promise<boolean> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
}

async function presentNotification(notification: DownloadNotification): Promise<void> {
  if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
  const isAndroid = Platform.OS === 'android';
  if (isAndroid) {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: notification.channelName,
      importance: ExpoNotifications.AndroidImportance.LOW,
      showBadge: false,
    });
  }
  // Not sticky: it could not be dismissed after the system has killed the app.
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: notification.title,
      body: notification.body,
      sound: false,
      interruptionLevel: 'passive',
    },
    trigger: isAndroid ? { channelId: CHANNEL_ID } : null,
  });
}
