import { randomUUID } from 'node:crypto';

import { uploadSampleFile } from '../dev/seed/classroom/uploadSampleFile';
import { createAccount, expect, test, unwrap } from './support';
import { getDateFromToday, getHomeworkRow, openCalendarDay, postHomework } from './support/agenda';
import { createClassWithStudents, getButton } from './support/classes';
import { openAttachment } from './support/messages';
import { drawLineAt, submitHomework } from './support/submissions';

test('the Diary lists homework after a student is removed from a group while it is covered', async ({
  device,
  page,
}) => {
  const teacher = await createAccount('teacher');
  const student = await createAccount('student');
  const { id: classId } = await createClassWithStudents(teacher, [student]);
  const group = await unwrap(
    teacher.api.POST('/groups', {
      body: { classId, name: 'Readers', studentIds: [student.profile.id] },
    }),
  );
  const { homework } = await postHomework(teacher, classId, {
    title: 'Fractions',
    dueDate: getDateFromToday(2),
  });
  await unwrap(
    teacher.api.POST('/messages', {
      body: {
        id: randomUUID(),
        classId,
        audienceType: 'group',
        audienceId: group.id,
        text: '',
        attachments: [await uploadSampleFile(teacher, 'diagram')],
        homework: {
          title: 'Poems',
          dueDate: getDateFromToday(1),
          isStudyPlan: false,
          steps: [],
          timeZone: 'UTC',
        },
      },
    }),
  );
  // The fault needs rows of two heights, which make FlashList's running average inexact.
  const longTitle = 'Extra long title about rivers and the water cycle in mountains';
  await postHomework(teacher, classId, { title: longTitle, dueDate: getDateFromToday(3) });
  await device.signIn(student);
  await openCalendarDay(page, getDateFromToday(3));
  await expect(getHomeworkRow(page, longTitle)).toBeVisible();
  await openCalendarDay(page);
  await getHomeworkRow(page, 'Poems').click();
  await openAttachment(page, 'Water cycle diagram');
  await drawLineAt(page, { y: 0.3 });
  await getButton(page, 'Back').click();
  await submitHomework(page);
  await expect(page.getByText('As you handed it in')).toBeVisible();

  const params = { path: { id: group.id } };
  await unwrap(teacher.api.PATCH('/groups/{id}', { params, body: { studentIds: [] } }));
  await expect(page.getByText('No longer here')).toBeVisible();
  await getButton(page, 'Back').click();
  await openCalendarDay(page, homework.dueDate);

  await expect(getHomeworkRow(page, 'Fractions')).toBeVisible();
});
