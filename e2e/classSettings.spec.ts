import type { Page } from '@playwright/test';

import { createAccount, type Device, expect, test, unwrap, VIEWPORTS } from './support';
import {
  createClassWithStudents,
  getButton,
  getThreadRow,
  openClassroom,
  postMessage,
} from './support/classes';

async function createSchool() {
  const teacher = await createAccount('teacher');
  const student = await createAccount('student', { displayName: 'Ada Sample' });
  const { id: classId, joinCode } = await createClassWithStudents(teacher, [student]);
  return { teacher, student, classId, joinCode };
}

async function openSettings(page: Page) {
  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: 'Settings' }).click();
}

/** Lets the next POST to `path` reach the server, and then fails it for the app. */
async function dropNextResponse({ page }: Device, path: string) {
  let isDropped = false;
  await page.route(`**${path}`, async (route) => {
    if (isDropped || route.request().method() !== 'POST') return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

test('a student sees the new name of a renamed class', async ({ createDevice }) => {
  const { teacher, student } = await createSchool();
  const studentPage = await openClassroom(await createDevice(), student);
  const page = await openClassroom(await createDevice(), teacher);
  await openSettings(page);

  await getButton(page, 'Rename class').click();
  await page.getByRole('textbox', { name: 'Class name' }).fill('Biology 6B');
  await getButton(page, 'Save').click();

  await expect(studentPage.getByRole('radio', { name: 'Biology 6B' })).toBeVisible();
});

test('an archived class is read-only until it is unarchived', async ({ createDevice }) => {
  const { teacher, student } = await createSchool();
  const studentPage = await openClassroom(await createDevice(), student);
  await getThreadRow(studentPage, 'Whole class').click();
  const page = await openClassroom(await createDevice(), teacher);
  await openSettings(page);

  await getButton(page, 'Archive class').click();
  await getButton(page, 'Archive').click();
  await expect(studentPage.getByText('This class is archived')).toBeVisible();
  await expect(getButton(studentPage, 'Send')).toBeHidden();
  await getButton(page, 'Unarchive class').click();

  await expect(getButton(studentPage, 'Send')).toBeVisible();
});

test('resetting the join code invalidates the previous one', async ({ device, page }) => {
  const { teacher, student, joinCode } = await createSchool();
  await openSettings(await openClassroom(device, teacher));

  await getButton(page, 'Reset join code').click();
  await getButton(page, 'Reset code').click();

  await expect
    .poll(async () => (await student.api.POST('/classes/join', { body: { joinCode } })).error?.code)
    .toBe('join_code_invalid');
});

test('creating a class again after a lost response leaves one class', async ({ device, page }) => {
  const teacher = await createAccount('teacher');
  await openClassroom(device, teacher);
  await dropNextResponse(device, '/classes');
  await getButton(page, 'New class').click();
  await page.getByRole('textbox', { name: 'Class name' }).fill('Maths 6A');
  await getButton(page, 'Create class').click();
  await expect(page.getByRole('dialog').getByText('offline')).toBeVisible();

  await expect(async () => {
    await getButton(page, 'Create class').click({ timeout: 2000 });
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 5000 });
  }).toPass();

  expect(await unwrap(teacher.api.GET('/classes'))).toMatchObject([{ name: 'Maths 6A' }]);
});

test("a former student's message can be removed, and stays for the teacher", async ({
  createDevice,
}) => {
  const { teacher, student, classId } = await createSchool();
  const studentId = student.profile.id;
  await postMessage(student, {
    classId,
    audienceType: 'student',
    audienceId: studentId,
    text: 'Unkind words',
  });
  const params = { path: { id: classId, studentId } };
  await unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params }));
  const page = await openClassroom(await createDevice(), teacher);

  await getThreadRow(page, 'Ada Sample').click();
  await getButton(page, /^Options for the message/).click();
  await getButton(page, 'Remove message').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Removed. Only you can see it, for 30 days.')).toBeVisible();

  const newDevice = await createDevice({ viewport: VIEWPORTS.landscape });
  const newPage = await openClassroom(newDevice, teacher);
  await getThreadRow(newPage, 'Ada Sample').click();
  await expect(newPage.getByText('Unkind words')).toBeVisible();
});

test('a new class takes the school year that the teacher enters', async ({ device, page }) => {
  const teacher = await createAccount('teacher');
  await openClassroom(device, teacher);
  await getButton(page, 'New class').click();
  await page.getByLabel('Class name').fill('Science 7A');
  await page.getByLabel('School year').fill('2031/32');

  await getButton(page, 'Create class').click();

  await expect
    .poll(() => unwrap(teacher.api.GET('/classes')))
    .toMatchObject([{ name: 'Science 7A', schoolYear: '2031/32' }]);
});
