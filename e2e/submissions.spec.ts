import { randomUUID } from 'node:crypto';

import { uploadSampleFile } from '../dev/seed/classroom/uploadSampleFile';
import { createAccount, createBookCode, expect, getBookId, test, unwrap } from './support';
import { getDateFromToday, getHomeworkRow, openCalendarDay } from './support/agenda';
import { createClassWithStudents, getButton } from './support/classes';
import { connectMicrophone, recordAudio } from './support/imports';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import {
  createClassWithStudent,
  openAttachment,
  openThread,
  postClassMessage,
} from './support/messages';
import { expectInk, expectNoInk, expectPage, jumpToPage, PEN_RED } from './support/reader';
import {
  drawLineAt,
  submitHomework,
  openSetHomeworkSheet,
  returnSubmission,
} from './support/submissions';

const ANSWER_POINT = { x: 0.5, y: 0.3 };
const CORRECTION_POINT = { x: 0.5, y: 0.6 };
const PAGES_TITLE = 'Science 6, pages 4–5';
const HOMEWORK = {
  title: 'Rain',
  dueDate: getDateFromToday(1),
  isStudyPlan: false,
  steps: [],
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
};

async function createClassWithBook() {
  const teacher = await createAccount('teacher', { books: ['Science 6'] });
  const student = await createAccount('student', { displayName: 'Ada', books: ['Science 6'] });
  const { id: classId } = await createClassWithStudents(teacher, [student]);
  return { teacher, student, classId };
}

async function postBookHomework(teacher, classId: string) {
  const itemId = await getBookId('Science 6');
  const pages = {
    type: 'book',
    itemId,
    title: PAGES_TITLE,
    firstPageIndex: 3,
    pageCount: 2,
  } as const;
  await postClassMessage(teacher, classId, { text: '', attachments: [pages], homework: HOMEWORK });
}

/** Leaves the teacher on the Desk, and the student on page 4 with a stroke at `ANSWER_POINT`. */
async function annotateBookHomework(teacherDevice, studentDevice, { isOffline = false } = {}) {
  const { teacher, student, classId } = await createClassWithBook();
  await postBookHomework(teacher, classId);
  await Promise.all([teacherDevice.signIn(teacher), studentDevice.signIn(student)]);
  await openCalendarDay(studentDevice.page);
  await getButton(studentDevice.page, `Open ${PAGES_TITLE}`).click();
  await expectPage(studentDevice.page, '4');
  if (isOffline) await studentDevice.goOffline();
  await drawLineAt(studentDevice.page, ANSWER_POINT);
}

function openSubmission(teacherPage) {
  return getButton(teacherPage, /^Ada.*Rain/)
    .first()
    .click();
}

test('a teacher sets a page range from the Reader', async ({ device, page }) => {
  const { teacher, student } = await createClassWithBook();
  await device.signIn(teacher);
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');

  await openSetHomeworkSheet(page);
  await page.getByLabel('To page', { exact: true }).fill('5');
  await page.getByLabel('Homework title').fill('Rain');
  await getButton(page, 'Set homework').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(async () => (await unwrap(student.api.GET('/homework'))).items)
    .toMatchObject([
      {
        homework: { title: 'Rain', dueDate: HOMEWORK.dueDate },
        attachments: [{ title: PAGES_TITLE, firstPageIndex: 3, pageCount: 2 }],
      },
    ]);
});

test('an offline submission reaches the teacher after a reconnect', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const studentDevice = await createDevice();
  await annotateBookHomework(device, studentDevice, { isOffline: true });
  await submitHomework(studentDevice.page);
  await expect(studentDevice.page.getByText('Not sent yet')).toBeVisible();
  await expect(page.getByText('Nothing waiting')).toBeVisible();

  await studentDevice.goOnline();

  await expect(studentDevice.page.getByText('Not sent yet')).toBeHidden();
  await openSubmission(page);
  await expect(page.getByText(/Handed in .* received/)).toBeVisible();
  await expectInk(page, ANSWER_POINT);
});

test('a submission has only the annotations of the linked pages', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const studentDevice = await createDevice();
  await annotateBookHomework(device, studentDevice);
  await jumpToPage(studentDevice.page, '6');
  await drawLineAt(studentDevice.page, ANSWER_POINT);
  await jumpToPage(studentDevice.page, '4');

  await submitHomework(studentDevice.page);

  await openSubmission(page);
  await expectInk(page, ANSWER_POINT);
  await jumpToPage(page, '6');
  await expectNoInk(page, ANSWER_POINT);
});

test('a corrected copy is returned and can be submitted again', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const studentDevice = await createDevice();
  const studentPage = studentDevice.page;
  await annotateBookHomework(device, studentDevice);
  await submitHomework(studentPage);
  await openSubmission(page);
  await expectInk(page, ANSWER_POINT);
  await drawLineAt(page, CORRECTION_POINT);
  await returnSubmission(page, 'Check the second arrow');
  await getButton(page, 'Back').click();
  await expect(page.getByText('Nothing waiting')).toBeVisible();

  await getButton(studentPage, /^Rain.*Returned: Check the second arrow/).click();
  await getButton(studentPage, `Open ${PAGES_TITLE}, With corrections`).click();
  await expectInk(studentPage, ANSWER_POINT);
  await expectInk(studentPage, CORRECTION_POINT, PEN_RED);
  await drawLineAt(studentPage, { y: 0.8 });
  await submitHomework(studentPage, 'Hand in again');

  await expect(page.getByText('To correct · 1')).toBeVisible();
});

test('a classmate can reach neither the submission nor its return', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const teacher = await createAccount('teacher');
  const [student, classmate] = [await createAccount('student'), await createAccount('student')];
  const { id: classId } = await createClassWithStudents(teacher, [student, classmate]);
  const attachments = [await uploadSampleFile(teacher, 'diagram')];
  const homework = await postClassMessage(teacher, classId, {
    text: '',
    attachments,
    homework: HOMEWORK,
  });
  const classmateDevice = await createDevice();
  await classmateDevice.signIn(classmate);
  await openThread(classmateDevice.page);

  await device.signIn(student);
  await getHomeworkRow(page, 'Rain').click();
  await openAttachment(page, 'Water cycle diagram');
  await drawLineAt(page, ANSWER_POINT);
  await submitHomework(page);
  await expect(getButton(page, /^Rain.*Handed in/)).toBeVisible();
  const params = { path: { id: homework.id } };
  const [submission] = await unwrap(teacher.api.GET('/homework/{id}/submissions', { params }));
  const submissionParams = { path: { id: submission!.id } };
  const body = { id: randomUUID(), text: 'Only for you' };
  await unwrap(teacher.api.POST('/submissions/{id}/return', { params: submissionParams, body }));
  await postClassMessage(teacher, classId, { text: 'For everyone' });

  const { api } = classmate;
  const results = await Promise.all([
    api.GET('/messages/{id}', { params: submissionParams }),
    api.GET('/messages/{id}', { params: { path: { id: body.id } } }),
    api.GET('/threads/{id}/messages', { params: { path: { id: submission!.threadId } } }),
    api.GET('/files/{key}', {
      params: { path: { key: submission!.attachments[0]!.snapshotKey! } },
    }),
  ]);
  expect(results.map(({ response }) => response.status)).toEqual([404, 404, 404, 404]);
  expect(await unwrap(api.GET('/homework/{id}/submissions', { params }))).toEqual([]);
  await expect(classmateDevice.page.getByText('For everyone').last()).toBeVisible();
  await expect(classmateDevice.page.getByText(/Handed in|Returned|Only for you/)).toHaveCount(0);
});

test('a student without the book redeems a code and arrives at the page', async ({
  device,
  page,
}) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await unwrap(
    teacher.api.POST('/codes/redeem', { body: { code: await createBookCode('Science 6') } }),
  );
  await postBookHomework(teacher, classId);
  await device.signIn(student);

  await getButton(page, `Open ${PAGES_TITLE}`).click();
  const codeField = page.getByRole('dialog', { name: 'Redeem code' }).getByRole('textbox');
  await codeField.fill(await createBookCode('Science 6'));
  await codeField.press('Enter');

  await expectPage(page, '4');
});

test("a notebook is submitted from the Reader's menu", async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postClassMessage(teacher, classId, { text: '', homework: HOMEWORK });
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Answers');
  await getShelfItem(page, 'Answers').click();
  await drawLineAt(page, ANSWER_POINT);

  await getButton(page, 'More').click();
  await page.getByRole('dialog').getByText('Hand in').click();
  const sheet = page.getByRole('dialog', { name: 'Hand in' });
  await sheet.getByRole('button', { name: /^Rain/ }).click();
  await sheet.getByRole('button', { name: 'Hand in', exact: true }).click();

  const params = { path: { id } };
  await expect
    .poll(() => unwrap(teacher.api.GET('/homework/{id}/submissions', { params })))
    .toMatchObject([{ attachments: [{ title: 'Answers', snapshotKey: expect.any(String) }] }]);
});

test('a spoken answer is recorded and submitted', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postClassMessage(teacher, classId, { text: '', homework: HOMEWORK });
  await device.signIn(student);
  await connectMicrophone(page);
  await getHomeworkRow(page, 'Rain').click();

  await getButton(page, 'Hand in').click();
  await page.getByRole('button', { name: 'Record answer' }).click();
  await recordAudio(page, 'My answer');
  await getButton(page, 'Add').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hand in', exact: true }).click();

  await expect
    .poll(() => unwrap(teacher.api.GET('/homework/{id}/submissions', { params: { path: { id } } })))
    .toMatchObject([{ attachments: [{ type: 'audio', title: 'My answer' }] }]);
});
