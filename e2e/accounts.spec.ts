import { readFile } from 'node:fs/promises';

import { LIMITS } from '@deskleaf/api-client';
import type { Page } from '@playwright/test';

import { createAccount, type Device, expect, test, unwrap } from './support';
import {
  createResetCode,
  importStudent,
  NEW_PASSWORD,
  submitSignInCode,
} from './support/accountCodes';
import { getButton, getThreadRow } from './support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import {
  createClassWithStudent,
  getMessage,
  listMessageTexts,
  openThread,
  postClassMessage,
  sendText,
} from './support/messages';

async function confirmDialog(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

async function deleteAccount(device: Device, password: string) {
  const { page } = device;
  await device.openTab('Profile');
  await getButton(page, 'Delete my account').click();
  await page.getByLabel('Your password').fill(password);
  await getButton(page, 'Delete my account').click();
  await confirmDialog(page, 'Delete');
}

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signOut(device: Device) {
  await device.openTab('Profile');
  await getButton(device.page, 'Sign out').click();
  await confirmDialog(device.page, 'Sign out');
  await expect(getButton(device.page, 'Sign in')).toBeVisible();
}

/** Returns an array that receives the bearer token of each later request. */
function recordTokens(page: Page) {
  const tokens: string[] = [];
  page.on('request', (request) => {
    const token = request.headers().authorization?.split(' ')[1];
    if (token) tokens.push(token);
  });
  return tokens;
}

test.describe('a shared device with a notebook and a queued message', () => {
  let school: Awaited<ReturnType<typeof createClassWithStudent>>;
  let tokens: string[];
  const listSentTexts = () => listMessageTexts(school.teacher, school.threadId);

  test.beforeEach(async ({ device, page }) => {
    school = await createClassWithStudent();
    await postClassMessage(school.teacher, school.classId, { text: 'Welcome', attachments: [] });
    tokens = recordTokens(page);
    await device.signIn(school.student);
    await openLibraryTab(page, 'Notebooks');
    await createNotebook(page, 'Private diary');
    await openThread(page);
    await expect(getMessage(page, 'Welcome')).toBeVisible();
    await device.goOffline();
    await sendText(page, 'Sent later');
    await expect(getMessage(page, 'Sent later')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  test('names the queued message before the sign-out', async ({ device, page }) => {
    await device.openTab('Profile');

    await getButton(page, 'Sign out').click();

    await expect(page.getByText(/Not sent yet: 1 message/)).toBeVisible();
  });

  test('stores no token after the sign-out', async ({ device, page }) => {
    await signOut(device);

    expect(tokens).not.toEqual([]);
    expect(await readLocalStorage(page)).not.toContain(tokens[0]);
  });

  test("shows the next user none of the first user's data", async ({ device, page }) => {
    const nextStudent = await createAccount('student');
    await signOut(device);
    await device.goOnline();

    await device.signIn(nextStudent);

    await openLibraryTab(page, 'Notebooks');
    await expect(page.getByText('No notebooks yet')).toBeVisible();
    await device.openTab('Classroom');
    await expect(getButton(page, 'Join class').first()).toBeVisible();
    await device.openTab('Profile');
    await expect(page.getByText(nextStudent.email)).toBeVisible();
  });

  test("sends nothing of the first user in the next user's session", async ({ device, page }) => {
    await signOut(device);
    await device.goOnline();
    const laterTokens = recordTokens(page);

    await device.signIn(await createAccount('student'));
    await expect(getButton(page, 'Join class')).toBeVisible();
    await signOut(device);

    expect(laterTokens).not.toContain(tokens[0]);
    expect(await listSentTexts()).toEqual(['Welcome']);
  });

  test("resumes the owner's account after another user and a restart", async ({ device, page }) => {
    await signOut(device);
    await device.goOnline();
    await device.signIn(await createAccount('student'));
    await signOut(device);
    await device.restart();

    await device.signIn(school.student);

    await expect.poll(listSentTexts).toEqual(['Welcome', 'Sent later']);
    await openLibraryTab(page, 'Notebooks');
    await expect(getShelfItem(page, 'Private diary')).toBeVisible();
  });
});

test('a restart after a sign-out signs nobody in', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await signOut(device);

  await device.restart();

  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('');
});

test('a remote sign-out asks for the password and loses no queued send', async ({
  device,
  page,
}) => {
  const { teacher, student, threadId } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await device.goOffline();
  await sendText(page, 'Still here');
  await expect(getMessage(page, 'Still here')).toBeVisible();

  const [, { id }] = await unwrap(student.api.GET('/auth/sessions'));
  await unwrap(student.api.DELETE('/auth/sessions/{id}', { params: { path: { id } } }));
  await device.goOnline();

  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(student.email);
  await device.signIn(student);
  await expect.poll(() => listMessageTexts(teacher, threadId)).toEqual(['Still here']);
});

test('removing data names the changes that are not backed up', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await device.goOffline();
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry');
  await device.openTab('Profile');

  await getButton(page, 'Remove my data from this device').click();

  await expect(page.getByText(/Not backed up: 1 recent change/)).toBeVisible();
});

test('a backed-up notebook returns after its owner removes their data', async ({
  device,
  page,
}) => {
  const student = await createAccount('student');
  await device.signIn(student);
  await device.goOffline();
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry');
  await device.openTab('Profile');

  await device.goOnline();
  await getButton(page, 'Remove my data from this device').click();
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('Your data was removed from this device.')).toBeVisible();

  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await expect(getShelfItem(page, 'Geometry')).toBeVisible();
});

test('a changed name greets the user after an offline restart', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await device.openTab('Profile');
  await getButton(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Amina');
  await confirmDialog(page, 'Save');
  await expect(getButton(page, /^Name.*Amina/)).toBeVisible();

  await device.goOffline();
  await device.restart();

  await expect(page.getByRole('heading', { name: /Amina/ })).toBeVisible();
});

test('wrong passwords elsewhere do not block a device that has signed in', async ({ device }) => {
  const student = await createAccount('student');
  await device.signIn(student);
  await signOut(device);
  const body = { email: student.email, password: 'wrong' };
  for (let count = 0; count < LIMITS.signInMaxAttempts; count++) {
    await student.api.POST('/auth/signin', { body });
  }
  expect((await student.api.POST('/auth/signin', { body })).response.status).toBe(429);

  await device.signIn(student);
});

test('a code from the CLI resets a forgotten password', async ({ page }) => {
  const { email, api } = await createAccount('student');
  await getButton(page, 'Forgot your password?').click();
  await expect(page.getByText(/doesn’t send codes by email/)).toBeVisible();
  await getButton(page, 'I have a code').click();

  await submitSignInCode(page, { email, code: (await createResetCode(email)).toLowerCase() });

  await expect(page.getByRole('tab', { name: 'Desk' })).toBeVisible();
  const { response } = await api.POST('/auth/signin', { body: { email, password: NEW_PASSWORD } });
  expect(response.status).toBe(200);
});

test('a roster code signs a student in to their class', async ({ device, page }) => {
  const login = await importStudent((await createAccount('teacher')).email);
  await getButton(page, 'First time? Use your school code').click();

  await submitSignInCode(page, login);

  await device.openTab('Classroom');
  await expect(getThreadRow(page, 'Whole class')).toBeVisible();
});

test('the exported archive is saved as a ZIP file', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await device.openTab('Profile');
  await getButton(page, 'Export my data').click();
  await getButton(page, 'Create the file').click();

  const downloading = page.waitForEvent('download');
  await getButton(page, 'Save or share').click();

  expect(await readFile(await (await downloading).path(), 'latin1')).toMatch(/^PK.*profile\.json/s);
});

test("deleting an account removes its messages from the teacher's device", async ({
  device,
  page,
  createDevice,
}) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postClassMessage(student, classId, { text: 'My answer', attachments: [] });
  const teacherDevice = await createDevice();
  await teacherDevice.signIn(teacher);
  await openThread(teacherDevice.page);
  await expect(getMessage(teacherDevice.page, 'My answer')).toBeVisible();

  await device.signIn(student);
  await deleteAccount(device, student.password);

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(
    teacherDevice.page.getByText('A message was removed', { exact: true }).last(),
  ).toBeVisible();
  await expect(teacherDevice.page.getByText('My answer')).toHaveCount(0);
});

test("removes the device's data when the response to a deletion is lost", async ({
  device,
  page,
}) => {
  const student = await createAccount('student');
  await device.signIn(student);
  await page.route('**/account/deletion', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(device, student.password);

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});

test('an offline sign-out is revoked on the server later', async ({ device }) => {
  const student = await createAccount('student');
  const countSessions = async () => (await unwrap(student.api.GET('/auth/sessions'))).length;
  const initialCount = await countSessions();
  await device.signIn(student);
  await device.goOffline();
  await signOut(device);

  await device.goOnline();
  await device.restart();

  await expect.poll(countSessions).toBe(initialCount);
});

test('a new name reaches the open conversation of a student', async ({ device, page }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postClassMessage(teacher, classId, { text: 'Welcome', attachments: [] });
  await device.signIn(student);
  await openThread(page);
  await expect(getMessage(page, 'Welcome')).toBeVisible();

  await unwrap(teacher.api.PATCH('/auth/me', { body: { displayName: 'Renamed Teacher' } }));

  await expect(page.getByText(/^Renamed Teacher · /).last()).toBeVisible();
});
