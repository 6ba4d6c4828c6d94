import { unwrap } from '@deskleaf/api-client';

import { uploadSampleFile } from '../../dev/seed/classroom/uploadSampleFile';
import type { Device } from './device';
import { createClassWithStudent, openAttachment, openThread, postClassMessage } from './messages';
import { drawLineAt } from './submissions';

export const WORKSHEET_TITLE = 'Water cycle diagram';
export const INK_POINT = { x: 0.5, y: 0.4 };

/** Leaves the student in the Reader, on a received worksheet that has one stroke. */
export async function annotateWorksheet(device: Device) {
  const school = await createClassWithStudent();
  const { teacher, student, classId } = school;
  const attachments = [await uploadSampleFile(teacher, 'diagram')];
  const { id } = await postClassMessage(teacher, classId, { text: 'Label it', attachments });
  await device.signIn(student);
  await openThread(device.page);
  await openAttachment(device.page, WORKSHEET_TITLE);
  await drawLineAt(device.page, INK_POINT);
  const path = { id: classId, studentId: student.profile.id };
  return {
    ...school,
    removeMessage: () => unwrap(teacher.api.DELETE('/messages/{id}', { params: { path: { id } } })),
    removeStudent: () =>
      unwrap(teacher.api.DELETE('/classes/{id}/students/{studentId}', { params: { path } })),
  };
}
