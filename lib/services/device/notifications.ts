import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '@/lib/i18n/i18n';

import type { NotificationPermission, Notifications, ScheduledNotification } from '../types';

const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders:channelName'),
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function mapPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function scheduleNotification(notification: ScheduledNotification): Promise<string> {
  const { id, title, body, path, triggerAt } = notification;
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(path);
  }

  // A tap that launched the app happened before any listener existed.
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createLocalNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => mapPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return mapPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async replaceScheduled(notifications) {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await createChannel();
      await Promise.all(notifications.map(scheduleNotification));
    },

    subscribeToTaps,
  };
}
