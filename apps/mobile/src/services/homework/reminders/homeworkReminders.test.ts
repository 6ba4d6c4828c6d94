import { waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { saveRemindersEnabled } from '@/database/homework/reminderRepository';
import { upsertMessages } from '@/database/messages/messageRepository';
import { threads } from '@/database/schema/classroom';
import { setLocale } from '@/i18n/intl';
import { setHomeworkDone } from '@/services/homework/homeworkProgress';
import { addDays, getToday } from '@/utils/common/calendarDates';
import { createHomeworkMessage, createThread } from '@test/classroomFixtures';
import { createTestContext } from '@test/testAccount';

import { clearReminders, startHomeworkReminders } from './homeworkReminders';

function createHomework(dueInDays: number, id = 'homework-1') {
  return createHomeworkMessage({ dueDate: addDays(getToday(), dueInDays) }, { id });
}

function getAfternoon(dayCount: number) {
  return dayjs().add(dayCount, 'day').startOf('day').hour(16).toDate();
}

async function setUp(messages = [createHomework(3)]) {
  const context = await createTestContext();
  const { database, adapters } = context;
  const { notifications } = adapters;
  await database
    .insert(threads)
    .values({ id: 'thread-1', data: createThread(), isHomeworkStale: false });
  await upsertMessages(database, messages);
  await notifications.requestPermission();
  startHomeworkReminders(context);
  await waitFor(() => expect(notifications.listNotifications()).not.toEqual([]));
  return { ...context, notifications };
}

it('schedules a reminder for the afternoon before the due date', async () => {
  const { notifications } = await setUp();

  expect(notifications.listNotifications()).toMatchObject([
    { body: 'Fractions · Science 6B', date: getAfternoon(2) },
  ]);
});

it('follows a changed due date', async () => {
  const { database, notifications } = await setUp();

  await upsertMessages(database, [createHomework(5)]);

  await waitFor(() =>
    expect(notifications.listNotifications()).toMatchObject([{ date: getAfternoon(4) }]),
  );
});

it('schedules the reminder again in a new language', async () => {
  const { notifications } = await setUp();

  setLocale({ language: 'it', locale: 'it-IT' });

  await waitFor(() =>
    expect(notifications.listNotifications()).toMatchObject([{ title: 'Compito per domani' }]),
  );
});

it.each([
  ['done', (database) => setHomeworkDone(database, 'homework-1', true)],
  ['withdrawn', (database) => upsertMessages(database, [{ ...createHomework(3), removed: true }])],
  ['turned off', (database) => saveRemindersEnabled(database, false)],
])('removes the reminder once %s', async (_description, change) => {
  const { database, notifications } = await setUp();

  await change(database);

  await waitFor(() => expect(notifications.listNotifications()).toEqual([]));
});

it('schedules only the earliest 64', async () => {
  const { notifications } = await setUp(
    Array.from({ length: 70 }, (_, index) => createHomework(index + 2, `homework-${index}`)),
  );

  expect(notifications.listNotifications()).toHaveLength(64);
  expect(notifications.listNotifications().at(-1).date).toEqual(getAfternoon(64));
});

it('keeps reminders when the app closes', async () => {
  const { abort, notifications } = await setUp();

  abort();

  expect(await notifications.listIds()).toHaveLength(1);
});

it('removes every reminder at sign-out', async () => {
  const { abort, notifications } = await setUp();

  abort();
  await clearReminders(notifications);

  expect(await notifications.listIds()).toEqual([]);
});
