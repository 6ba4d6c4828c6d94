export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  date: Date;
}

/** Notifications that the device shows by itself, without a push service. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a pending notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Returns the IDs of both pending and delivered notifications. */
  listIds(): Promise<string[]>;
  /** Removes a notification, whether it is pending or delivered. */
  remove(id: string): Promise<void>;
}
