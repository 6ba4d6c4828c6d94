import * as Notifications from 'expo-notifications';

import { createNativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'pending' }],
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'delivered' } }],
}));

it('schedules a dated notification on the homework channel', async () => {
  const date = new Date(2027, 0, 11, 16);

  await createNativeNotifications().schedule({ id: 'a', title: 'Due', body: 'Rain', date });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Due', body: 'Rain' },
    trigger: { type: 'date', date, channelId: 'homework' },
  });
});

it('lists pending and delivered notifications', async () => {
  expect(await createNativeNotifications().listIds()).toEqual(['pending', 'delivered']);
});

it('dismisses a delivered notification as well as cancelling it', async () => {
  await createNativeNotifications().remove('a');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('a');
});
