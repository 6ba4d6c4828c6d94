import { createAccount, expect, test, unwrap } from '../support';
import { getHomeworkRow, openCalendarDay } from '../support/agenda';
import { createClassWithStudents } from '../support/classes';
import { importHandouts, SAMPLE_PATHS } from '../support/imports';
import { openLibraryTab } from '../support/library';
import {
  attachItem,
  composeHomework,
  getSendButton,
  openAttachment,
  openThread,
} from '../support/messages';
import { expectPage } from '../support/reader';

const HANDOUT_TITLE = 'water-cycle-diagram';

test('group homework reaches only the grouped student, and its handout opens in the Reader', async ({
  createDevice,
}) => {
  const [teacher, member, classmate] = await Promise.all([
    createAccount('teacher'),
    createAccount('student'),
    createAccount('student'),
  ]);
  const { id: classId } = await createClassWithStudents(teacher, [member, classmate]);
  await unwrap(
    teacher.api.POST('/groups', {
      body: { classId, name: 'Explorers', studentIds: [member.profile.id] },
    }),
  );
  const teacherDevice = await createDevice();
  await teacherDevice.signIn(teacher);
  await openLibraryTab(teacherDevice.page, 'Handouts');
  await importHandouts(teacherDevice.page, SAMPLE_PATHS.pdf);
  await expect(
    teacherDevice.page.getByRole('button', { name: `Options for ${HANDOUT_TITLE}` }),
  ).toBeVisible();

  await openThread(teacherDevice.page, 'Explorers');
  await attachItem(teacherDevice.page, 'Handouts', HANDOUT_TITLE);
  await composeHomework(teacherDevice.page, { title: 'Label the diagram', dueInDays: 1 });
  await getSendButton(teacherDevice.page).click();

  const memberDevice = await createDevice();
  await memberDevice.signIn(member);
  await openCalendarDay(memberDevice.page);
  await getHomeworkRow(memberDevice.page, 'Label the diagram').click();
  await openAttachment(memberDevice.page, HANDOUT_TITLE);
  await expectPage(memberDevice.page, '1');

  const classmateDevice = await createDevice();
  await classmateDevice.signIn(classmate);
  await openCalendarDay(classmateDevice.page);
  await expect(classmateDevice.page.getByText('No homework or messages.')).toBeVisible();
  await expect(classmateDevice.page.getByText('Label the diagram')).toHaveCount(0);
});
