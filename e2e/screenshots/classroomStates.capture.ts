import { randomUUID } from 'node:crypto';

import type { SampleFileName } from '../../dev/seed/classroom/sampleClasses';
import { uploadSampleFile } from '../../dev/seed/classroom/uploadSampleFile';
import { type Account, createAccount, expect, test, unwrap } from '../support';
import { getDateFromToday, getHomeworkRow, openCalendarDay, postHomework } from '../support/agenda';
import { createClassWithStudents, getButton } from '../support/classes';
import { ITEM_LIST_STATEMENT } from '../support/library';
import { LONG_STUDENT_NAME } from '../support/longNames';
import { createClassWithStudent, openAttachment, openThread } from '../support/messages';
import { drawLineAt, returnSubmission } from '../support/submissions';

const TITLE = 'Cloud diary';
const MESSAGE_STATEMENT = /from "messages" where "messages"\."id" =/;
const SUBMISSIONS_STATEMENT = /where "messages"\."submission_homework_id" =/;
const TO_CORRECT_STATEMENT = /from messages later/;
const KEPT_ITEMS_STATEMENT = /^select .* from "drafts"/;

async function submitSampleFile(student: Account, id: string, fileName: SampleFileName) {
  const attachments = [await uploadSampleFile(student, fileName)];
  const body = { id: randomUUID(), attachments, submittedAt: new Date().toISOString() };
  await unwrap(student.api.POST('/homework/{id}/submissions', { params: { path: { id } }, body }));
}

test('homework detail while loading and failing', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postHomework(teacher, classId, { title: TITLE });
  await device.signIn(student);
  await expect(getHomeworkRow(page, TITLE)).toBeVisible();
  await device.holdStatements(MESSAGE_STATEMENT);
  await getHomeworkRow(page, TITLE).click();
  await capture('homework-loading');

  await device.failStatements(MESSAGE_STATEMENT);
  await expect(page.getByText('This did not open')).toBeVisible();
  await capture('homework-error');
});

test('To correct while failing', async ({ device, page, capture }) => {
  const { teacher, classId } = await createClassWithStudent();
  await device.signIn(teacher);
  await getButton(page, 'See all: To correct').click();
  await device.failStatements(TO_CORRECT_STATEMENT);
  // A new message invalidates the screen's query.
  await postHomework(teacher, classId, { title: TITLE });
  await expect(page.getByText('The list did not load')).toBeVisible();
  await capture('correct-list-error');
});

test('a submission while loading and failing', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postHomework(teacher, classId, { title: TITLE });
  await submitSampleFile(student, id, 'spokenAnswer');
  await device.signIn(teacher);
  const submissionRow = getButton(page, new RegExp(`${student.profile.displayName}.*${TITLE}`));
  await expect(submissionRow.first()).toBeVisible();
  await device.holdStatements(SUBMISSIONS_STATEMENT);
  await submissionRow.first().click();
  await capture('submission-loading');

  await device.failStatements(SUBMISSIONS_STATEMENT);
  await expect(page.getByText('This did not open')).toBeVisible();
  await capture('submission-error');
});

test('the attachment picker while loading and failing', async ({ device, page, capture }) => {
  await device.signIn((await createClassWithStudent()).student);
  await openThread(page);
  await device.holdStatements(ITEM_LIST_STATEMENT);
  await getButton(page, 'Attach').click();
  await capture('attachment-picker-loading');

  await device.failStatements(ITEM_LIST_STATEMENT);
  await expect(page.getByRole('dialog').getByText('Your library did not load')).toBeVisible();
  await capture('attachment-picker-error');
});

test('late and missing work', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  const lateStudent = await createAccount('student', { displayName: LONG_STUDENT_NAME });
  const missingStudent = await createAccount('student', { displayName: 'Hugo Martin' });
  const { id: classId } = await createClassWithStudents(teacher, [lateStudent, missingStudent]);
  const dueDate = getDateFromToday(-1);
  const fields = { title: TITLE, dueDate, createdDate: dueDate };
  const { id } = await postHomework(teacher, classId, fields);
  await submitSampleFile(lateStudent, id, 'spokenAnswer');
  await device.signIn(teacher);
  await openCalendarDay(page, dueDate);
  await getHomeworkRow(page, TITLE).click();
  await expect(page.getByText('Missing · 1')).toBeVisible();
  await capture('homework-late-and-missing');
  await getButton(page, /Handed in .* received/).click();
  await capture('submission-late');
});

test('a return with corrected pages', async ({ device, page, createDevice, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postHomework(teacher, classId, { title: TITLE });
  await submitSampleFile(student, id, 'diagram');
  await device.signIn(teacher);
  await getButton(page, new RegExp(`${student.profile.displayName}.*${TITLE}`))
    .first()
    .click();
  await drawLineAt(page, { y: 0.5 });
  await returnSubmission(page, 'Look again at the arrow that I underlined.');

  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await openCalendarDay(studentDevice.page);
  await getHomeworkRow(studentDevice.page, TITLE).click();
  await expect(getButton(studentDevice.page, /With corrections/)).toBeVisible();
  await capture('hand-in-corrected');
  await getButton(studentDevice.page, /With corrections/).click();
  await expect(getButton(studentDevice.page, 'Hand in again')).toBeVisible();
  await capture('hand-in-corrected-reader');
});

test('kept copies', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const attachments = [await uploadSampleFile(teacher, 'diagram')];
  await postHomework(teacher, classId, { title: TITLE }, attachments);
  await device.signIn(student);
  await openThread(page);
  await openAttachment(page, 'Water cycle diagram');
  await drawLineAt(page, { y: 0.4 });
  await getButton(page, 'Back').click();
  const path = { id: classId, studentId: student.profile.id };
  await unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params: { path } }));
  await getButton(page, /^Kept for you/).click();
  await expect(page.getByText('Copies that you wrote on')).toBeVisible();
  await expect(page.getByText('Stylus found')).toBeHidden();
  await capture('kept-copies');

  // A new thread invalidates the screen's query.
  await device.failStatements(KEPT_ITEMS_STATEMENT);
  await createClassWithStudents(teacher, [student], 'Maths 6B');
  await expect(page.getByText('This did not load')).toBeVisible();
  await capture('kept-items-error');
});

test('homework that is set offline', async ({ device, page, capture }) => {
  await device.signIn((await createClassWithStudent()).teacher);
  await openCalendarDay(page);
  await expect(page.getByRole('radio', { name: 'Science 6B' })).toBeVisible();
  await device.goOffline();
  await getButton(page, 'New homework').click();
  await page.getByLabel('Homework title').fill(TITLE);
  await getButton(page, 'Set homework').click();
  await expect(getHomeworkRow(page, TITLE)).toContainText('Waiting');
  await capture('agenda-waiting-homework');
  await device.openTab('Desk');
  await capture('desk-waiting-homework');
});
