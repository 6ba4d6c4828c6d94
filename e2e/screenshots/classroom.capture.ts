import { createAccount, expect, getSampleAccount, test, unwrap, VIEWPORTS } from '../support';
import {
  createClassWithStudents,
  getButton,
  getThreadRow,
  openClassroom,
  postMessage,
  submitJoinCode,
} from '../support/classes';

test('teacher threads', async ({ createDevice, capture }) => {
  const device = await createDevice({ viewport: VIEWPORTS.landscape });
  const page = await openClassroom(device, await getSampleAccount('teacher'));
  await expect(getThreadRow(page, 'Explorers')).toBeVisible();
  await capture('classroom-teacher');

  await getThreadRow(page, 'Explorers').click();
  await page.getByRole('textbox', { name: /^Message/ }).fill('Great, that is clear now.');
  await device.goOffline();
  await getButton(page, 'Send').click();
  await expect(getThreadRow(page, 'Explorers')).toHaveAccessibleName(/waiting to send/);
  await capture('classroom-offline');
});

test('class management', async ({ device, page, capture }) => {
  await openClassroom(device, await getSampleAccount('teacher'));
  await getButton(page, /^Join code/).click();
  await capture('class-join-code');
  await getButton(page, 'Close').click();

  await getButton(page, 'Manage class').click();
  await capture('class-roster');
  await page.getByRole('radio', { name: 'Settings' }).click();
  await capture('class-settings');
  await page.getByRole('radio', { name: /^Groups/ }).click();
  await capture('class-groups');
  await getButton(page, /^Explorers \d/).click();
  await capture('group-form');
});

test('first class', async ({ device, page, capture }) => {
  await openClassroom(device, await createAccount('teacher'));
  await expect(page.getByText('Start a class')).toBeVisible();
  await capture('classroom-empty-teacher');

  await getButton(page, 'New class').click();
  await page.getByLabel('Class name').fill('Science 6B');
  await capture('class-new');
  await getButton(page, 'Create class').click();
  await expect(getThreadRow(page, 'Whole class')).toBeVisible();
  await capture('classroom-no-students');
});

test('long names, removal and archive', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  const displayName = 'Maria Alessandra Konstantinopoulou-Featherstonehaugh';
  const students = [
    await createAccount('student', { displayName }),
    await createAccount('student'),
  ];
  const name = 'Integrated Science and Technology for the Bilingual Year 6';
  const { id } = await createClassWithStudents(teacher, students, name);
  await postMessage(teacher, { classId: id, audienceType: 'class', audienceId: id, text: name });
  await openClassroom(device, teacher);
  await getButton(page, 'Manage class').click();
  await getButton(page, 'Options for Test student').click();
  await capture('class-student-menu');

  await getButton(page, 'Remove from class').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Removed students')).toBeVisible();
  await capture('class-removed-student');

  await getButton(page, 'Back').click();
  const params = { path: { id } };
  await unwrap(teacher.api.PATCH('/classes/{id}', { params, body: { archived: true } }));
  await getButton(page, 'Past classes').click();
  await capture('classroom-past-classes');
  await page.getByRole('dialog').getByRole('radio').click();
  await capture('classroom-archived');
});

test('student threads', async ({ device, page, capture }) => {
  await openClassroom(device, await getSampleAccount('sofia'));
  await expect(getThreadRow(page, 'Explorers')).toBeVisible();
  await capture('classroom-student');

  await getButton(page, 'Class info').click();
  await capture('class-info');
});

test('joining', async ({ device, page, capture }) => {
  await openClassroom(device, await createAccount('student'));
  await expect(page.getByRole('heading', { name: 'Join your class' })).toBeVisible();
  await capture('classroom-empty-student');

  await getButton(page, 'Join class').click();
  await submitJoinCode(page, 'K7M4Q0');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('class-join');
  await getButton(page, 'Scan QR code').click();
  await capture('class-join-scanner');
  await getButton(page, 'Deny the camera').click();
  await capture('class-join-camera-denied');
});
