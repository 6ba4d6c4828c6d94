import type { Page } from '@playwright/test';

import { createAccount, expect, getSampleAccount, test, unwrap } from '../support';
import { importStudent } from '../support/accountCodes';
import { getHomeworkRow, postHomework } from '../support/agenda';
import { getButton, openClassroom } from '../support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { createLongNamedClass } from '../support/longNames';
import {
  attachItem,
  createClassWithStudent,
  getMessage,
  openThread,
  postClassMessage,
  sendText,
} from '../support/messages';
import { drawLineAt } from '../support/submissions';

/** Reports 40% of each upload as received, and leaves the request for the rest unanswered. */
async function stallUploads(page: Page): Promise<void> {
  await page.route('**/files/*?kind=*', async (route) => {
    const sizeBytes = route.request().headers()['content-range']?.split('*/')[1];
    if (!sizeBytes) return;
    await route.fulfill({ json: { receivedBytes: Math.round(Number(sizeBytes) * 0.4) } });
  });
}

test('class settings', async ({ device, page, capture }) => {
  await openClassroom(device, (await createLongNamedClass()).teacher);
  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: 'Settings' }).click();
  await getButton(page, 'Reset join code').click();
  await capture('class-reset-code-confirmation');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Archive class').click();
  await capture('class-archive-confirmation');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Rename class').click();
  await capture('class-rename');
  await page.getByLabel('Class name').fill('Science 6C');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await capture('class-discard-confirmation');
});

test('deleting a group', async ({ device, page, capture }) => {
  await openClassroom(device, await getSampleAccount('teacher'));
  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: /^Groups/ }).click();
  await getButton(page, /^Explorers \d/).click();
  await getButton(page, 'Delete group').click();
  await capture('group-delete-confirmation');
});

test("resetting a student's password", async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  await importStudent(teacher.email);
  await openClassroom(device, teacher);
  await getButton(page, 'Manage class').click();
  await getButton(page, 'Options for Sofia Bianchi').click();
  await getButton(page, 'Reset password').click();
  await expect(getButton(page, 'Create a code')).toBeVisible();
  await capture('class-reset-password-start');
});

test('leaving and losing a class', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createLongNamedClass();
  await openClassroom(device, student);
  await getButton(page, 'Class info').click();
  await getButton(page, 'Leave class').click();
  await capture('class-leave-confirmation');
  await getButton(page, 'Cancel').click();

  const path = { id: classId, studentId: student.profile.id };
  await unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params: { path } }));
  await expect(page.getByText('This is no longer available')).toBeVisible();
  await capture('class-missing');
});

test('withdrawing and removing', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postHomework(teacher, classId, { title: 'Cloud diary' });
  await postClassMessage(student, classId, { text: 'The answer is 42' });
  await device.signIn(teacher);
  await getHomeworkRow(page, 'Cloud diary').click();
  await getButton(page, 'Withdraw').click();
  await capture('homework-withdraw-confirmation');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await openThread(page);
  await getMessage(page, 'Cloud diary').getByRole('button', { name: 'Options' }).click();
  await getButton(page, 'Withdraw homework').click();
  await capture('thread-withdraw-confirmation');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await getMessage(page, 'The answer is 42').getByRole('button', { name: 'Options' }).click();
  await getButton(page, 'Remove message').click();
  await capture('thread-remove-confirmation');
});

test('cancelling an upload', async ({ device, page, capture }) => {
  await device.signIn((await createClassWithStudent()).student);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Answers');
  await getShelfItem(page, 'Answers').click();
  await drawLineAt(page, { y: 0.4 });
  await expect(page.getByText('Stylus found')).toBeHidden();
  await getButton(page, 'Back').click();
  await openThread(page);
  await stallUploads(page);
  await attachItem(page, 'Notebooks', 'Answers');
  await sendText(page, 'Is this one right?');
  await expect(page.getByText(/^Uploading/)).toBeVisible();
  await capture('thread-uploading');
  await getButton(page, 'Cancel').click();
  await capture('thread-discard-confirmation');
});
