import { expect, test, unwrap } from './support';
import { getDateFromToday, getHomeworkRow, openCalendarDay, postHomework } from './support/agenda';
import { createClassWithStudents, getButton } from './support/classes';
import { createClassWithStudent } from './support/messages';

async function listDoneBy(teacher, id) {
  const message = await unwrap(teacher.api.GET('/messages/{id}', { params: { path: { id } } }));
  return message.homework.doneBy;
}

test('homework marked done offline survives a restart and reaches the teacher', async ({
  device,
  page,
}) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const { id } = await postHomework(teacher, classId, { title: 'Fractions' });
  const doneCheckbox = page.getByRole('checkbox', { name: 'Done: Fractions' });
  await device.signIn(student);
  await openCalendarDay(page);
  await expect(doneCheckbox).toBeVisible();
  await device.goOffline();

  await doneCheckbox.click();
  await expect(doneCheckbox).toBeChecked();
  await device.restart();
  await openCalendarDay(page);
  await expect(doneCheckbox).toBeChecked();
  await device.goOnline();

  await expect.poll(() => listDoneBy(teacher, id)).toEqual([student.profile.id]);
});

test('a correction reaches a student who was offline', async ({ createDevice }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  await postHomework(teacher, classId, { title: 'Exercise 4' });
  const studentDevice = await createDevice();
  await studentDevice.signIn(student);
  await expect(getHomeworkRow(studentDevice.page, 'Exercise 4')).toBeVisible();
  await studentDevice.goOffline();
  const teacherDevice = await createDevice();
  await teacherDevice.signIn(teacher);

  await getHomeworkRow(teacherDevice.page, 'Exercise 4').click();
  await getButton(teacherDevice.page, 'Edit').click();
  await teacherDevice.page.getByLabel('Homework title').fill('Exercise 5');
  await getButton(teacherDevice.page, 'Save changes').click();
  await expect(teacherDevice.page.getByRole('heading', { name: 'Exercise 5' })).toBeVisible();
  await studentDevice.goOnline();

  await expect(getHomeworkRow(studentDevice.page, 'Exercise 5')).toBeVisible();
});

test('a teacher copies homework to another class', async ({ device, page }) => {
  const { teacher, classId } = await createClassWithStudent();
  await createClassWithStudents(teacher, [], 'Science 7A');
  await postHomework(teacher, classId, { title: 'Fractions' });
  await device.signIn(teacher);

  await getHomeworkRow(page, 'Fractions').click();
  await getButton(page, 'Copy to classes').click();
  await page.getByRole('checkbox', { name: /Science 7A/ }).click();
  await getButton(page, 'Send copies').click();

  await getButton(page, 'Back').click();
  await openCalendarDay(page);
  await expect(getHomeworkRow(page, 'Fractions')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Science 7A' }).click();
  await expect(getHomeworkRow(page, 'Fractions')).toHaveText(/Science 7A/);
});

test('withdrawn homework leaves the agenda', async ({ device, page }) => {
  const { teacher, classId } = await createClassWithStudent();
  await postHomework(teacher, classId, { title: 'Fractions' });
  await device.signIn(teacher);

  await getHomeworkRow(page, 'Fractions').click();
  await getButton(page, 'Withdraw').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();

  await expect(page.getByText('The next seven days are clear')).toBeVisible();
});

for (const timezoneId of ['Europe/Rome', 'America/Los_Angeles', 'Pacific/Auckland']) {
  test(`homework is on its due date in ${timezoneId}`, async ({ createDevice }) => {
    const { teacher, student, classId } = await createClassWithStudent();
    const dueDate = getDateFromToday(3);
    await postHomework(teacher, classId, { title: 'Fractions', dueDate });
    const device = await createDevice({ timezoneId });
    await device.signIn(student);

    await openCalendarDay(device.page, dueDate);

    await expect(getHomeworkRow(device.page, 'Fractions')).toBeVisible();
  });
}
