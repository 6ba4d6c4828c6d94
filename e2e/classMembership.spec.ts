import { createAccount, expect, test, unwrap, VIEWPORTS } from './support';
import {
  createClassWithStudents,
  getButton,
  getThreadRow,
  openClassroom,
  postMessage,
  submitJoinCode,
} from './support/classes';

async function createSchool({ hasJoined }: { hasJoined: boolean }) {
  const teacher = await createAccount('teacher');
  const student = await createAccount('student', { displayName: 'Ada Sample' });
  const { id, joinCode } = await createClassWithStudents(teacher, hasJoined ? [student] : []);
  return { teacher, student, classId: id, joinCode };
}

test('a removed student rejoins only after the teacher allows it', async ({ createDevice }) => {
  const { teacher, student, joinCode } = await createSchool({ hasJoined: true });
  const teacherPage = await openClassroom(await createDevice(), teacher);
  const studentPage = await openClassroom(await createDevice(), student);
  await expect(getThreadRow(studentPage, 'Whole class')).toBeVisible();

  await getButton(teacherPage, 'Manage class').click();
  await getButton(teacherPage, 'Options for Ada Sample').click();
  await getButton(teacherPage, 'Remove from class').click();
  await getButton(teacherPage, 'Remove').click();
  await expect(studentPage.getByRole('heading', { name: 'Join your class' })).toBeVisible();
  await getButton(studentPage, 'Join class').click();
  await submitJoinCode(studentPage, joinCode);
  await expect(studentPage.getByText('Ask your teacher to let you join')).toBeVisible();

  await getButton(teacherPage, 'Allow Ada Sample back').click();
  await expect(teacherPage.getByText('Ada Sample can join again')).toBeVisible();
  await getButton(studentPage, 'Join').click();

  await expect(getThreadRow(studentPage, 'Whole class')).toBeVisible();
  await expect(getButton(teacherPage, 'Options for Ada Sample')).toBeVisible();
});

test('a student who leaves keeps only the private thread', async ({ device, page }) => {
  const { teacher, student, classId } = await createSchool({ hasJoined: true });
  await postMessage(teacher, { classId, audienceType: 'class', audienceId: classId, text: 'Hi' });
  await openClassroom(device, student);

  await getButton(page, 'Class info').click();
  await getButton(page, 'Leave class').click();
  await getButton(page, 'Leave').click();
  await getButton(page, 'Past classes').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Science 6B' }).click();

  await expect(getThreadRow(page, 'Test teacher')).toBeVisible();
  await expect(getThreadRow(page, 'Whole class')).toBeHidden();
});

test('joins by scanning the QR code', async ({ device, page }) => {
  const { student, joinCode } = await createSchool({ hasJoined: false });
  await openClassroom(device, student);

  await getButton(page, 'Join class').click();
  await getButton(page, 'Scan QR code').click();
  await page.getByPlaceholder('Simulated QR code').fill(joinCode);
  await page.keyboard.press('Enter');

  await expect(getThreadRow(page, 'Whole class')).toBeVisible();
});

test('joining offline fails and keeps the code', async ({ device, page }) => {
  const { student, joinCode } = await createSchool({ hasJoined: false });
  await openClassroom(device, student);
  await getButton(page, 'Join class').click();

  await device.goOffline();
  await submitJoinCode(page, joinCode);

  await expect(page.getByRole('dialog').getByText('You are offline')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Join code' })).toHaveValue(joinCode);
});

test('the tab badge counts a message that arrived while offline', async ({ device, page }) => {
  const { teacher, student, classId } = await createSchool({ hasJoined: true });
  await openClassroom(device, student);
  await expect(getThreadRow(page, 'Whole class')).toBeVisible();

  await device.goOffline();
  await postMessage(teacher, { classId, audienceType: 'class', audienceId: classId, text: 'Hi' });
  await device.goOnline();

  await expect(page.getByRole('tab', { name: 'Classroom, 1 unread' })).toBeVisible();
});

test('closing joining hides the code from the projector', async ({ device, page }) => {
  const { teacher } = await createSchool({ hasJoined: false });
  await openClassroom(device, teacher);

  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Students can join' }).click();
  await getButton(page, /^Joining is closed/).click();

  await expect(getButton(page, 'Open joining')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeHidden();
});

test('a deleted group keeps its messages under past conversations', async ({ createDevice }) => {
  const { teacher, student, classId } = await createSchool({ hasJoined: true });
  const body = { classId, name: 'Explorers', studentIds: [student.profile.id] };
  const group = await unwrap(teacher.api.POST('/groups', { body }));
  await postMessage(teacher, { classId, audienceType: 'group', audienceId: group.id, text: 'Hi' });
  const page = await openClassroom(await createDevice({ viewport: VIEWPORTS.landscape }), teacher);

  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: /^Groups/ }).click();
  await getButton(page, /^Explorers 1 student/).click();
  await getButton(page, 'Delete group').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No groups')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Past conversations' })).toBeVisible();
  await expect(getThreadRow(page, 'Explorers')).toBeVisible();
});
