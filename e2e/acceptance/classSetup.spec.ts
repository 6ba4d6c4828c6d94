import { createAccount, expect, test, VIEWPORTS } from '../support';
import { getButton, getThreadRow, openClassroom, submitJoinCode } from '../support/classes';

test('7. Class setup: two students join by code and one of them is put in a group', async ({
  createDevice,
}) => {
  const teacherDevice = await createDevice({ viewport: VIEWPORTS.landscape });
  const page = await openClassroom(teacherDevice, await createAccount('teacher'));
  await getButton(page, 'New class').click();
  await page.getByLabel('Class name').fill('Science 6B');
  await getButton(page, 'Create class').click();
  const joinCode = await getButton(page, /^Join code/)
    .getByText(/^[A-Z2-9]{6}$/)
    .innerText();

  for (const displayName of ['Ada Sample', 'Ben Sample']) {
    const student = await createAccount('student', { displayName });
    const studentPage = await openClassroom(await createDevice(), student);
    await getButton(studentPage, 'Join class').click();
    await submitJoinCode(studentPage, joinCode);
    await expect(getThreadRow(studentPage, 'Whole class')).toBeVisible();
  }

  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill('Explorers');
  await page.getByRole('checkbox', { name: 'Ada Sample' }).click();
  await getButton(page, 'Create group').click();
  await getButton(page, 'Manage class').click();

  await expect(page.getByRole('radio', { name: 'Students · 2' })).toBeVisible();
  await expect(getButton(page, /^Options for (Ada|Ben) Sample/)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Groups · 1' }).click();
  await expect(getButton(page, 'Explorers 1 student Ada Sample')).toBeVisible();
});
