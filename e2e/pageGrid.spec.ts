import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import { createAccount, expect, test, unwrap } from './support';
import { getDateFromToday } from './support/agenda';
import { getButton } from './support/classes';
import { getShelfItem, openLibraryTab } from './support/library';
import {
  attachItem,
  createClassWithStudent,
  getSendButton,
  openAttachment,
  openThread,
  postClassMessage,
} from './support/messages';
import { createLine, sendStylusEvent } from './support/pointers';
import { expectPage, jumpToPage } from './support/reader';
import { drawLineAt } from './support/submissions';
import { syncWrittenNotebook } from './sync/writtenNotebook';

const HOLD_DURATION_MS = 700;

function getGridPage(page: Page, label: string): Locator {
  return page.getByTestId('page-grid').getByRole('button', { name: `Page ${label}`, exact: true });
}

async function getCenter(locator: Locator) {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

test('a page that is dragged in the grid takes its writing along', async ({ device, page }) => {
  const student = await createAccount('student');
  await syncWrittenNotebook(student, 'Maths', [5, 0, 0]);
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Maths').click();
  await getButton(page, 'All pages').click();
  await expect(getGridPage(page, '1').getByTestId('sketch-path')).toBeAttached();
  const end = await getCenter(getGridPage(page, '3'));
  const start = await getCenter(getGridPage(page, '1'));

  await sendStylusEvent(page, 'mousePressed', start);
  await setTimeout(HOLD_DURATION_MS);
  for (const point of createLine(start, end)) await sendStylusEvent(page, 'mouseMoved', point);
  await sendStylusEvent(page, 'mouseReleased', end);

  await expect(getGridPage(page, '3').getByTestId('sketch-path')).toBeAttached();
  await expect(getGridPage(page, '1').getByTestId('sketch-path')).toHaveCount(0);
});

test('Hand in sends only the pages written on since the homework was set', async ({
  device,
  page,
}) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await syncWrittenNotebook(student, 'Maths', [5, 5, 0, 0]);
  const homework = {
    title: 'Angles',
    dueDate: getDateFromToday(1),
    isStudyPlan: false,
    steps: [],
    timeZone: 'UTC',
  };
  const { id } = await postClassMessage(teacher, classId, { text: '', homework });
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Maths').click();
  await jumpToPage(page, '3');
  await drawLineAt(page, { y: 0.3 });

  await getButton(page, 'More').click();
  await page.getByRole('dialog').getByText('Hand in').click();
  const sheet = page.getByRole('dialog', { name: 'Hand in' });
  await sheet.getByRole('button', { name: /^Angles/ }).click();
  await expect(sheet.getByText('Page 3', { exact: true })).toBeVisible();
  await sheet.getByRole('button', { name: 'Hand in', exact: true }).click();

  await expect
    .poll(() => unwrap(teacher.api.GET('/homework/{id}/submissions', { params: { path: { id } } })))
    .toMatchObject([{ attachments: [{ title: 'Maths', pageCount: 1 }] }]);
});

test('a copy of chosen pages opens on its first written page', async ({ device, page }) => {
  const { student } = await createClassWithStudent();
  await syncWrittenNotebook(student, 'Maths', [5, 0, 5]);
  await device.signIn(student);
  await openThread(page);
  await attachItem(page, 'Notebooks', 'Maths');
  await getButton(page, /Choose pages/).click();
  await page.getByRole('checkbox', { name: 'Page 1' }).click();
  await getButton(page, 'Done').click();
  await getSendButton(page).click();

  await openAttachment(page, 'Maths');

  await expectPage(page, '2');
  await expect(page.getByText('2 / 2')).toBeVisible();
});
