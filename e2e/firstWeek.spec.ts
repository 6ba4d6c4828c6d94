import { createAccount, expect, test, VIEWPORTS } from './support';
import { getDateFromToday, getHomeworkRow, openCalendarDay } from './support/agenda';
import { getButton, openClassroom, submitJoinCode } from './support/classes';
import { chooseFiles, SAMPLE_PATHS } from './support/imports';
import { getMessage, linkPages, openAttachment, sendText } from './support/messages';
import { drawLineAt, submitHomework, returnSubmission } from './support/submissions';

const DUE_DATE = getDateFromToday(3);

test('a new teacher and a new student get from no class to returned homework', async ({
  device: studentDevice,
  createDevice,
}) => {
  test.slow();
  const teacher = await createAccount('teacher', { displayName: 'Ms Reed', books: ['Science 6'] });
  const student = await createAccount('student', { displayName: 'Ada' });
  const teacherDevice = await createDevice({ viewport: VIEWPORTS.tablet });
  const teacherPage = await openClassroom(teacherDevice, teacher);
  const studentPage = await openClassroom(studentDevice, student);

  await test.step('the student joins the new class', async () => {
    await getButton(teacherPage, 'New class').click();
    await teacherPage.getByLabel('Class name').fill('Science 6B');
    await getButton(teacherPage, 'Create class').click();
    const joinCode = await teacherPage.getByText(/^[A-Z\d]{6}$/).innerText();
    await getButton(studentPage, 'Join class').click();
    await submitJoinCode(studentPage, joinCode);
    await expect(getButton(teacherPage, /^Join code · 1 student/)).toBeVisible();
  });

  await test.step('the teacher makes a group', async () => {
    await getButton(teacherPage, 'New group').click();
    await teacherPage.getByLabel('Group name').fill('Explorers');
    await teacherPage.getByRole('checkbox', { name: /Ada/ }).click();
    await getButton(teacherPage, 'Create group').click();
  });

  await test.step('the teacher sets pages and a new worksheet from the Agenda', async () => {
    await openCalendarDay(teacherPage, DUE_DATE);
    await getButton(teacherPage, 'Set homework for this day').click();
    await teacherPage.getByRole('radio', { name: 'Explorers' }).click();
    await teacherPage.getByLabel('Homework title').fill('Rain');
    await getButton(teacherPage, 'Attach pages or a worksheet').click();
    await linkPages(teacherPage, 'Science 6', ['4', '5']);
    await chooseFiles(teacherPage, 'Import PDF', [SAMPLE_PATHS.pdf]);
    await expect(teacherPage.getByText('2 of 5 chosen')).toBeVisible();
    await getButton(teacherPage, 'Done').click();
    await getButton(teacherPage, 'Set homework').click();
    await expect(getHomeworkRow(teacherPage, 'Rain')).toContainText('Explorers');
  });

  await test.step('the student asks a private question', async () => {
    await openCalendarDay(studentPage, DUE_DATE);
    await getHomeworkRow(studentPage, 'Rain').click();
    await expect(getButton(studentPage, /^Open Science 6, pages 4–5/)).toBeVisible();
    await getButton(studentPage, /Ask your teacher/).click();
    await sendText(studentPage, 'Both pages?');
    await teacherDevice.openTab('Desk');
    await getButton(teacherPage, /Ada.*Both pages/).click();
    await sendText(teacherPage, 'Only the first');
    await expect(getMessage(studentPage, 'Only the first')).toBeVisible();
    await getButton(studentPage, 'Back').click();
  });

  await test.step('the student hands the worksheet in', async () => {
    await openAttachment(studentPage, 'water-cycle-diagram');
    await drawLineAt(studentPage, { y: 0.3 });
    await submitHomework(studentPage);
    await getButton(studentPage, 'Back').click();
    await getButton(studentPage, 'Back').click();
    await expect(getHomeworkRow(studentPage, 'Rain')).toContainText('Handed in');
  });

  await test.step('the teacher returns it from the conversation', async () => {
    await getButton(teacherPage, 'Open work').click();
    await returnSubmission(teacherPage, 'Well done', 'Give feedback');
    await expect(getHomeworkRow(studentPage, 'Rain')).toContainText('Returned');
  });
});
