import { unwrap } from '@deskleaf/api-client';

import { expect, test } from '../support';
import { createAccount } from '../support/accounts';
import { createClassWithStudents, getThreadRow } from '../support/classes';
import { getMessage, openThread, postClassMessage } from '../support/messages';

test('moderation', async ({ device, page, capture }) => {
  const [teacher, student, namesake] = await Promise.all([
    createAccount('teacher'),
    createAccount('student'),
    createAccount('student'),
  ]);
  const { id: classId } = await createClassWithStudents(teacher, [student, namesake]);
  await postClassMessage(namesake, classId, { text: 'Is the test on Friday?' });
  for (const text of ['No test!', 'No school either'])
    await postClassMessage(student, classId, { text });
  await device.signIn(teacher);
  await device.openTab('Classroom');
  await expect(getThreadRow(page, 'Whole class')).toBeVisible();
  await capture('classroom-namesakes');

  await openThread(page);
  await getMessage(page, 'No test!').getByRole('button', { name: 'Options' }).click();
  await capture('thread-student-message-options');
  await page.getByRole('button', { name: 'Select 2 from this student' }).click();
  await capture('thread-selection');
});

test('muted student', async ({ device, page, capture }) => {
  const [teacher, student] = await Promise.all([
    createAccount('teacher'),
    createAccount('student'),
  ]);
  const { id } = await createClassWithStudents(teacher, [student]);
  await postClassMessage(teacher, id, { text: 'The test is on Friday.' });
  const params = { path: { id, studentId: student.profile.id } };
  await unwrap(
    teacher.api.PATCH('/classes/{id}/students/{studentId}', { params, body: { isMuted: true } }),
  );
  await device.signIn(student);
  await device.openTab('Classroom');
  await expect(getThreadRow(page, 'Whole class')).toContainText('Friday');
  await capture('classroom-teacher-preview');

  await openThread(page);
  await expect(getMessage(page, 'Friday')).toBeVisible();
  await capture('thread-muted');
});
