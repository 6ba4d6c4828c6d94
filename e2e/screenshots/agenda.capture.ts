import { createAccount, expect, getSampleAccount, test, unwrap, VIEWPORTS } from '../support';
import { getDateFromToday, getHomeworkRow, openCalendarDay, postHomework } from '../support/agenda';
import { createClassWithStudents, getButton } from '../support/classes';
import { createLongNamedClass, LONG_TITLE } from '../support/longNames';
import { linkPages } from '../support/messages';

const STUDY_PLAN_TITLE = 'The water cycle';

test('diary', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await expect(getHomeworkRow(page, STUDY_PLAN_TITLE)).toBeVisible();
  await capture('desk-student');

  await openCalendarDay(page);
  await capture('diary');
  await getButton(page, 'Show').click();
  await capture('diary-overdue');
  await getButton(page, 'Close').click();

  await getHomeworkRow(page, STUDY_PLAN_TITLE).click();
  await capture('homework-student');
  await getButton(page, 'Back').click();

  await getButton(page, 'Today').click();
  await getButton(page, /Bring a clean glass jar/).click();
  await capture('message-detail');
});

test('agenda', async ({ device, page, capture }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await device.signIn(await getSampleAccount('teacher'));
  await expect(getHomeworkRow(page, STUDY_PLAN_TITLE)).toBeVisible();
  await capture('desk-teacher');

  await openCalendarDay(page);
  await page.getByRole('radio', { name: /6B/ }).click();
  await capture('agenda-calendar');
  await getHomeworkRow(page, STUDY_PLAN_TITLE).click();
  await capture('agenda');

  await page.setViewportSize(VIEWPORTS.phone);
  await getButton(page, 'Copy to classes').click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await capture('homework-copy');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await capture('homework-edit');
});

test('setting homework', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher', { books: ['Science 6'] });
  await device.signIn(teacher);
  await openCalendarDay(page, getDateFromToday(3));
  await getButton(page, 'New homework').click();
  await capture('set-homework-no-class');
  await getButton(page, 'Close').click();

  await createClassWithStudents(teacher, [await createAccount('student')]);
  await expect(getButton(page, 'Set homework for this day')).toBeVisible();
  await capture('agenda-empty-day');
  await getButton(page, 'Set homework for this day').click();
  await page.getByLabel('Homework title').fill('Clouds and rain');
  await getButton(page, 'Attach pages or a worksheet').click();
  await capture('attachment-picker-empty');
  await linkPages(page, 'Science 6', ['4', '500']);
  await expect(page.getByText('This book has no page')).toBeVisible();
  await capture('attachment-book-pages');
  await page.getByLabel('To page', { exact: true }).fill('5');
  await getButton(page, 'Attach pages').click();
  await getButton(page, 'Done').click();
  await capture('set-homework-from-agenda');
});

test('long names and withdrawal', async ({ device, page, capture }) => {
  const { teacher, classId } = await createLongNamedClass();
  const { id } = await postHomework(teacher, classId, {
    title: LONG_TITLE,
    steps: [LONG_TITLE, LONG_TITLE],
  });
  await device.signIn(teacher);
  await getHomeworkRow(page, LONG_TITLE).click();
  await capture('homework-long-names');

  await unwrap(teacher.api.DELETE('/messages/{id}', { params: { path: { id } } }));
  await expect(page.getByText('No longer here')).toBeVisible();
  await capture('homework-withdrawn');
});

test('loading, failing and offline', async ({ device, page, capture }) => {
  await device.holdRequests(/\/agenda\?/);
  await device.signIn(await createAccount('student'));
  await device.openTab('Diary');
  await capture('diary-loading');

  await device.failRequests(/\/agenda\?/);
  await getButton(page, 'Next month').click();
  await expect(page.getByText('This month did not load')).toBeVisible();
  await capture('diary-error');

  await device.goOffline();
  await capture('diary-empty-offline');
});
