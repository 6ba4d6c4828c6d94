import { findMessage } from '@/database/messages/messageRepository';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestContext } from '@test/testAccount';

import { ClassroomSync } from './classroomSync';

it("applies a sender's new name to their stored messages", async () => {
  const server = installFakeClassroomServer();
  const { id } = server.addMessage('Good morning', { senderId: 'teacher-1' });
  const context = await createTestContext();
  const sync = new ClassroomSync(context);
  await sync.catchUp();
  server.state.classes[0].teacherName = 'Ms Rossi';

  await sync.catchUp({ includeClasses: true });

  expect((await findMessage(context.database, id))?.senderName).toBe('Ms Rossi');
});
