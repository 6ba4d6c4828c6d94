import { expect, test, VIEWPORTS } from './support';
import { getHomeworkRow, openCalendarDay, postHomework } from './support/agenda';
import { getButton, getThreadRow, openClassroom } from './support/classes';
import { connectMicrophone } from './support/imports';
import { createClassWithStudent, getMessageInput, openThread } from './support/messages';

test.use({ viewport: VIEWPORTS.landscape });

/** Crosses both breakpoints in both directions, and runs `assertState` at each size. */
async function resizeThroughBreakpoints(page, assertState) {
  for (const size of ['tablet', 'phone', 'tablet', 'landscape']) {
    await page.setViewportSize(VIEWPORTS[size]);
    // The resize event and its render come before the second frame.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await assertState();
  }
}

test('a recording in a thread continues through changes of layout', async ({ device, page }) => {
  const { student } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await connectMicrophone(page);
  await getButton(page, 'Attach').click();
  await getButton(page, 'Record audio').click();
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Stop recording')).toBeVisible();

  await resizeThroughBreakpoints(page, () =>
    expect(getButton(page, 'Stop recording')).toBeVisible(),
  );
});

test('Back leads from a thread to its list after a rotation', async ({ device, page }) => {
  const { student } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);
  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getMessageInput(page)).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getThreadRow(page, 'Whole class')).toBeVisible();
});

test('the Edit sheet keeps its input through changes of layout', async ({ device, page }) => {
  const { teacher, classId } = await createClassWithStudent();
  await postHomework(teacher, classId, { title: 'Exercise 4' });
  await device.signIn(teacher);
  await openCalendarDay(page);
  await getHomeworkRow(page, 'Exercise 4').first().click();
  await getButton(page, 'Edit').click();
  const titleField = page.getByLabel('Homework title');
  await titleField.fill('Exercise 5');

  await resizeThroughBreakpoints(page, () => expect(titleField).toHaveValue('Exercise 5'));
});

test('the group form keeps its input through changes of layout', async ({ device, page }) => {
  const { teacher } = await createClassWithStudent();
  await openClassroom(device, teacher);
  await getButton(page, 'New group').first().click();
  const nameField = page.getByLabel('Group name');
  await nameField.fill('Readers');

  await resizeThroughBreakpoints(page, () => expect(nameField).toHaveValue('Readers'));
});

test("a student's menu stays open when a rotation returns to the settings", async ({
  device,
  page,
}) => {
  const { teacher, student } = await createClassWithStudent();
  await page.setViewportSize(VIEWPORTS.phone);
  await openClassroom(device, teacher);
  await getButton(page, 'Manage class').click();
  await page.getByRole('radio', { name: 'Settings' }).click();
  await page.setViewportSize(VIEWPORTS.landscape);
  await getButton(page, new RegExp(student.profile.displayName)).first().click();

  await resizeThroughBreakpoints(page, () => expect(page.getByRole('dialog')).toBeVisible());
});
