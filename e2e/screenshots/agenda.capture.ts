import { createAccount, expect, getSampleAccount, test, VIEWPORTS } from '../support';
import { getHomeworkRow, openCalendarDay } from '../support/agenda';
import { getButton } from '../support/classes';

const STUDY_PLAN_TITLE = 'The water cycle';

test('diary', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await expect(getHomeworkRow(page, STUDY_PLAN_TITLE)).toBeVisible();
  await capture('desk-student');

  await openCalendarDay(page);
  await capture('diary');

  await getHomeworkRow(page, STUDY_PLAN_TITLE).click();
  await capture('homework-student');
});

test('agenda', async ({ device, page, capture }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await device.signIn(await getSampleAccount('teacher'));
  await expect(getHomeworkRow(page, STUDY_PLAN_TITLE)).toBeVisible();
  await capture('desk-teacher');

  await openCalendarDay(page);
  await page.getByRole('radio', { name: /6B/ }).click();
  await getHomeworkRow(page, STUDY_PLAN_TITLE).click();
  await capture('agenda');

  await page.setViewportSize(VIEWPORTS.phone);
  await getHomeworkRow(page, STUDY_PLAN_TITLE).click();
  await getButton(page, 'Copy to classes').click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await capture('homework-copy');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit').click();
  await capture('homework-edit');
});

test('empty diary, offline', async ({ device, capture }) => {
  await device.signIn(await createAccount('student'));
  await device.goOffline();
  await device.openTab('Diary');
  await capture('diary-empty-offline');
});
