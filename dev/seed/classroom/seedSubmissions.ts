import { randomUUID } from 'node:crypto';

import { type Schemas, unwrap } from '@deskleaf/api-client';

import type { Account } from '../../stack/api';
import type { PersonName } from './sampleClasses';
import { uploadBytes, uploadSampleFile } from './uploadSampleFile';

const HOMEWORK_TITLE = 'The water cycle';

/** Returns the homework's worksheet with the student's answer as a text note on its first page. */
async function answerWorksheet(
  student: Account,
  { type, itemId, title, fileKey }: Schemas['Attachment'],
  text: string,
): Promise<Schemas['AttachmentRequest']> {
  const content = { kind: 'note', x: 1200, y: 2400, text };
  const annotations = [{ id: randomUUID(), pageIndex: 0, zIndex: 1, content }];
  const bytes = Buffer.from(JSON.stringify({ version: 1, annotations }));
  const snapshotKey = await uploadBytes(student, 'annotationSnapshot', bytes);
  return { type, itemId, title, fileKey, snapshotKey };
}

/** Gives the sample teacher three pieces of work to correct. */
export async function seedSubmissions(people: Record<PersonName, Account>): Promise<void> {
  const { teacher, chiara, hugo, leila } = people;
  const { items } = await unwrap(teacher.api.GET('/homework'));
  const message = items.find(({ homework }) => homework?.title === HOMEWORK_TITLE);
  const worksheet = message?.attachments[0];
  if (!worksheet) throw new Error(`The homework "${HOMEWORK_TITLE}" has no worksheet`);

  const work = [
    [chiara, await answerWorksheet(chiara, worksheet, 'The sun warms the sea and it evaporates.')],
    [hugo, await answerWorksheet(hugo, worksheet, 'Clouds are made of steam.')],
    [leila, await uploadSampleFile(leila, 'spokenAnswer')],
  ] as const;
  const params = { path: { id: message.id } };
  for (const [{ api }, attachment] of work) {
    const body = {
      id: randomUUID(),
      submittedAt: new Date().toISOString(),
      attachments: [attachment],
    };
    await unwrap(api.POST('/homework/{id}/submissions', { params, body }));
  }
}
