import { randomUUID } from 'node:crypto';

import { type Schemas, unwrap } from '@deskleaf/api-client';
import { expect, type Page } from '@playwright/test';
import dayjs from 'dayjs';

import type { Account } from '../../dev/stack/api';

export function getDateFromToday(dayCount: number): string {
  return dayjs().add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Sets homework for a whole class through the API. It is due tomorrow unless `fields` say otherwise. */
export function postHomework(
  teacher: Account,
  classId: string,
  fields: Partial<Schemas['HomeworkRequest']> & { title: string },
  attachments: Schemas['AttachmentRequest'][] = [],
) {
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const homework = {
    dueDate: getDateFromToday(1),
    isStudyPlan: !!fields.steps,
    steps: [],
    timeZone,
    ...fields,
  };
  const audience = { classId, audienceType: 'class', audienceId: classId } as const;
  const body = { id: randomUUID(), ...audience, text: '', attachments, homework };
  return unwrap(teacher.api.POST('/messages', { body }));
}

/** Opens the Agenda or the Diary on `date`, which is in the shown month or an adjacent one. */
export async function openCalendarDay(page: Page, date = getDateFromToday(1)): Promise<void> {
  await page.getByRole('tab', { name: /^(Agenda|Diary)$/ }).click();
  const monthButtonName = date < getDateFromToday(0) ? 'Previous month' : 'Next month';
  const monthButton = page.getByRole('button', { name: monthButtonName });
  await expect(monthButton).toBeVisible();
  const day = page.getByRole('radio', { name: new RegExp(dayjs(date).format(' D MMMM YYYY')) });
  if (await day.isHidden()) await monthButton.click();
  await day.click();
}

export function getHomeworkRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}
