import { createAccount, expect, getSampleAccount, test, unwrap, VIEWPORTS } from '../support';
import {
  createClassWithStudents,
  getButton,
  getThreadRow,
  openClassroom,
  postMessage,
  submitJoinCode,
} from '../support/classes';
import { createLongNamedClass, LONG_STUDENT_NAME, LONG_TITLE } from '../support/longNames';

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

  await getButton(page, 'Manage class').click();
  await capture('class-roster-empty');
  await page.getByRole('radio', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Students can join' }).click();
  await getButton(page, /^Joining is closed/).click();
  await capture('class-joining-closed');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: /^Groups/ }).click();
  await device.goOffline();
  await capture('class-groups-empty-offline');
  await getButton(page, 'New group').click();
  await expect(page.getByText('A group needs at least one student')).toBeVisible();
  await capture('group-form-no-students');
});

test('group form errors', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  await createClassWithStudents(teacher, [await createAccount('student')]);
  await openClassroom(device, teacher);
  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: /^Groups/ }).click();
  await device.goOffline();
  await getButton(page, 'New group').click();
  await getButton(page, 'Create group').click();
  await capture('group-form-errors');
});

test('loading and failing', async ({ device, page, capture }) => {
  await device.holdRequests(/\/threads$/);
  await openClassroom(device, await createAccount('student'));
  await capture('classroom-loading');

  await device.failRequests(/\/threads$/);
  await device.restart();
  await device.openTab('Classroom');
  await expect(page.getByText('Your classes could not be loaded')).toBeVisible();
  await capture('classroom-error');
});

test('long names, removal and archive', async ({ device, page, capture }) => {
  const { teacher, student, classId: id } = await createLongNamedClass();
  await postMessage(student, {
    classId: id,
    audienceType: 'class',
    audienceId: id,
    text: LONG_TITLE,
  });
  await openClassroom(device, teacher);
  await getButton(page, 'Manage class').click();
  await getButton(page, `Options for ${LONG_STUDENT_NAME}`).click();
  await capture('class-student-menu');

  await getButton(page, 'Remove from class').click();
  await capture('class-remove-confirmation');
  await getButton(page, 'Remove').click();
  await expect(page.getByText('Removed students')).toBeVisible();
  await capture('class-removed-student');

  await getButton(page, 'Back').click();
  const params = { path: { id } };
  await unwrap(teacher.api.PATCH('/classes/{id}', { params, body: { archived: true } }));
  await getButton(page, /^Past classes/).click();
  await capture('classroom-past-classes');
  await page.getByRole('dialog').getByRole('radio').click();
  await capture('classroom-archived');
  await getThreadRow(page, 'Whole class').click();
  await capture('thread-archived');
  await getButton(page, 'Back').click();
  await getButton(page, 'Manage class').click();
  await capture('class-archived');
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
