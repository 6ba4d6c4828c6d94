import { randomUUID } from 'node:crypto';

import { uploadSampleFile } from '../../dev/seed/classroom/uploadSampleFile';
import { expect, getSampleAccount, test, unwrap } from '../support';
import { getHomeworkRow, openCalendarDay, postHomework } from '../support/agenda';
import { getButton } from '../support/classes';
import { rejectUploads } from '../support/imports';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { createLongNamedClass, LONG_TITLE } from '../support/longNames';
import { createClassWithStudent } from '../support/messages';
import { drawLineAt, submitHomework, openSetHomeworkSheet } from '../support/submissions';

test('handing in', async ({ device, page, capture }) => {
  test.slow();
  const { teacher, student, classId } = await createLongNamedClass();
  const attachments = [await uploadSampleFile(teacher, 'diagram')];
  const { id } = await postHomework(teacher, classId, { title: LONG_TITLE }, attachments);
  await device.signIn(student);
  await openCalendarDay(page);
  await getHomeworkRow(page, LONG_TITLE).click();
  await getButton(page, 'Hand in').click();
  await expect(page.getByText('You have not written on it yet')).toBeVisible();
  await capture('hand-in-sheet-blank');

  await getButton(page, /You have not written on it yet/).click();
  await drawLineAt(page, { y: 0.4 });
  await expect(page.getByText('Stylus found')).toBeHidden();
  await capture('hand-in-reader');
  await device.goOffline();
  await getButton(page, 'Hand in').click();
  await capture('hand-in-sheet-offline');
  await getButton(page, 'Close').click();
  await submitHomework(page);
  await getButton(page, 'Back').click();
  await capture('hand-in-offline');
  await getButton(page, 'Back').click();
  await capture('diary-hand-in-offline');
  await getHomeworkRow(page, LONG_TITLE).click();

  await device.goOnline();
  await expect(page.getByText('As you handed it in')).toBeVisible();
  const params = { path: { id } };
  const [submission] = await unwrap(teacher.api.GET('/homework/{id}/submissions', { params }));
  const body = { id: randomUUID(), text: 'Good labels. Look again at condensation.' };
  const path = { id: submission?.id ?? '' };
  await unwrap(teacher.api.POST('/submissions/{id}/return', { params: { path }, body }));
  await expect(page.getByText(/^Returned by/)).toBeVisible();
  await capture('hand-in-returned');
  await getButton(page, /Ask your teacher/).click();
  await capture('thread-returned-work');
});

test('a refused notebook', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postHomework(teacher, classId, { title: 'Cloud diary' });
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Answers');
  await getShelfItem(page, 'Answers').click();
  await drawLineAt(page, { y: 0.4 });
  await getButton(page, 'More').click();
  await page.getByRole('dialog').getByText('Hand in').click();
  await expect(page.getByText('Stylus found')).toBeHidden();
  await capture('hand-in-choose-homework');

  await rejectUploads(page);
  await getButton(page, /^Cloud diary/).click();
  await getButton(page, 'Hand in').click();
  await getButton(page, 'Back').click();
  await openCalendarDay(page);
  await getButton(page, /^Cloud diary.*Not sent/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('hand-in-refused');
});

test('correcting', async ({ device, page, capture }) => {
  test.slow();
  await device.signIn(await getSampleAccount('teacher'));
  await getButton(page, /^See all: To correct/).click();
  await capture('correct-list');
  await getButton(page, /Hugo/).click();
  await drawLineAt(page, { y: 0.5 });
  await capture('correct-reader');
  await getButton(page, 'Return').click();
  await capture('correct-return');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /Leila/).click();
  await capture('correct-recording');
});

test('nothing to correct', async ({ device, page, capture }) => {
  await device.signIn((await createClassWithStudent()).teacher);
  await getButton(page, 'See all: To correct').click();
  await capture('correct-list-empty');
});

test('setting book pages', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('teacher'));
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await openSetHomeworkSheet(page);
  await page.getByRole('radio', { name: /6B/ }).click();
  await capture('set-homework');
});
