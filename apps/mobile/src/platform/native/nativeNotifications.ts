import * as Notifications from 'expo-notifications';

import { getIntl } from '@/i18n/intl';
import type { LocalNotifications, NotificationPermission } from '@/platform/notifications';

const CHANNEL_ID = 'homework';

/** Android drops a notification without a channel, and prompts only once one exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: getIntl().formatMessage({
      id: 'account.preferences.reminders',
      defaultMessage: 'Homework reminders',
    }),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// Android can report `denied` before the first prompt, so `canAskAgain` decides.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNativeNotifications(): LocalNotifications {
  // Without a handler, a reminder that falls due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async schedule({ id, title, body, date }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    async listIds() {
      const pending = await Notifications.getAllScheduledNotificationsAsync();
      const delivered = await Notifications.getPresentedNotificationsAsync();
      return [...pending, ...delivered.map(({ request }) => request)].map(
        ({ identifier }) => identifier,
      );
    },

    async remove(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
  };
}
