import { Mutex } from 'async-mutex';
import dayjs from 'dayjs';
import { getTableName } from 'drizzle-orm';

import { areRemindersEnabled } from '@/database/homework/reminderRepository';
import { messages, threads } from '@/database/schema/classroom';
import { reminderSettings } from '@/database/schema/reminders';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { getIntl, intlStore } from '@/i18n/intl';
import type { LocalNotification, LocalNotifications } from '@/platform/notifications';
import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground } from '@/services/common/connectivity';
import { createTrigger } from '@/services/common/createTrigger';
import { listOpenHomework } from '@/services/homework/agendaEntries';
import { hasPermission } from '@/utils/account/permissions';
import { addDays, getToday } from '@/utils/common/calendarDates';

export const REMINDER_HOUR = 16;
// iOS keeps 64 pending notifications for an app.
const MAX_REMINDER_COUNT = 64;
const LOOKAHEAD_DAY_COUNT = 366;
const TABLE_NAMES: string[] = [messages, threads, sendQueueEntries, reminderSettings].map(
  getTableName,
);

// Accounts share the device's notifications: a sign-out must wait for an update in progress.
const notificationMutex = new Mutex();

/** Returns the reminders that should exist, delivered ones included, earliest first. */
async function listReminders({
  database,
  adapters,
  session,
}: AccountContext): Promise<LocalNotification[]> {
  if (!hasPermission(session.profile, 'homework.complete')) return [];
  if (!(await areRemindersEnabled(database))) return [];
  if ((await adapters.notifications.getPermission()) !== 'granted') return [];
  const today = getToday();
  const entries = await listOpenHomework(database, addDays(today, LOOKAHEAD_DAY_COUNT));
  return entries
    .filter(({ date }) => date >= today)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ date, message, thread }) => ({
      // The date is part of the ID, so a new due date also removes a delivered reminder.
      id: `${message.id}:${date}`,
      title: getIntl().formatMessage({
        id: 'homework.reminders.notificationTitle',
        defaultMessage: 'Homework due tomorrow',
      }),
      body: `${message.homework?.title} · ${thread.className}`,
      date: dayjs(date).subtract(1, 'day').hour(REMINDER_HOUR).toDate(),
    }));
}

async function replaceReminders(notifications: LocalNotifications, reminders: LocalNotification[]) {
  for (const id of await notifications.listIds()) {
    if (!reminders.some((reminder) => reminder.id === id)) await notifications.remove(id);
  }
  for (const reminder of reminders) {
    if (reminder.date.getTime() > Date.now()) await notifications.schedule(reminder);
  }
}

/** Removes pending and delivered reminders. Closing the app must not: they outlive it. */
export function clearReminders(notifications: LocalNotifications): Promise<void> {
  return notificationMutex.runExclusive(() => replaceReminders(notifications, []));
}

/** Keeps one reminder for each homework that the student has yet to do. */
export function startHomeworkReminders(context: AccountContext): void {
  const { database, adapters, signal } = context;
  let appliedJson: string | null = null;
  const updateReminders = createTrigger(context, async () => {
    const reminders = await listReminders(context);
    const json = JSON.stringify(reminders);
    await notificationMutex.runExclusive(async () => {
      if (signal.aborted || json === appliedJson) return;
      appliedJson = null;
      await replaceReminders(adapters.notifications, reminders);
      appliedJson = json;
    });
  });
  const unsubscribe = database.subscribe((tableNames) => {
    if (TABLE_NAMES.some((name) => tableNames.has(name))) updateReminders();
  });
  signal.addEventListener('abort', unsubscribe);
  // The system stores a reminder's text, so a change of language schedules it again.
  signal.addEventListener(
    'abort',
    intlStore.subscribe(() => updateReminders()),
  );
  // The permission and the time zone can change while the app is in the background.
  subscribeToForeground(signal, updateReminders);
  updateReminders();
}
