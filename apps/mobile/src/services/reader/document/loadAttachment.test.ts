import { upsertMessages } from '@/database/messages/messageRepository';
import { threads } from '@/database/schema/classroom';
import { createMessage, createThread } from '@test/classroomFixtures';
import { createAttachment } from '@test/fakeMessageServer';
import { createTestContext } from '@test/testAccount';

import { loadAttachment } from './loadAttachment';

const SUBMISSION = { id: 'submission', homeworkId: 'homework' };

it.each([
  { kind: 'submission', isSender: true, isReadOnly: true },
  { kind: 'submission', isSender: false, isReadOnly: false },
  { kind: 'return', isSender: true, isReadOnly: true },
  { kind: 'return', isSender: false, isReadOnly: false },
  { kind: 'message', isSender: true, isReadOnly: false },
])('sets isReadOnly $isReadOnly for kind $kind and isSender $isSender', async (testCase) => {
  const { kind, isSender, isReadOnly } = testCase;
  const account = await createTestContext();
  const attachment = createAttachment({ type: 'notebook', fileKey: null });
  const message = createMessage({
    kind,
    senderId: isSender ? account.session.profile.id : 'other',
    submission: kind === 'message' ? null : SUBMISSION,
    attachments: [attachment],
  });
  const data = createThread();
  await account.database.insert(threads).values({ id: data.id, data, isHomeworkStale: false });
  await upsertMessages(account.database, [message]);

  expect((await loadAttachment(account, attachment.id)).isReadOnly).toBe(isReadOnly);
});
