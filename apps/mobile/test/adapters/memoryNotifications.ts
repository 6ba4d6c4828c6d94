import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '@/platform/notifications';

/** Keeps notifications in memory and never shows them. A request for permission is granted. */
export function createMemoryNotifications() {
  const notificationsById = new Map<string, LocalNotification>();
  let permission: NotificationPermission = 'undetermined';
  const adapter: LocalNotifications = {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = 'granted';
      return Promise.resolve(permission);
    },
    schedule(notification) {
      notificationsById.set(notification.id, notification);
      return Promise.resolve();
    },
    listIds: () => Promise.resolve([...notificationsById.keys()]),
    remove(id) {
      notificationsById.delete(id);
      return Promise.resolve();
    },
  };
  return { ...adapter, listNotifications: () => [...notificationsById.values()] };
}
