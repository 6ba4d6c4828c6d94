import { unwrap } from '@deskleaf/api-client';

import type { Thread } from '../../database/threadRepository';
import type { HomeworkMessage } from '../../utils/homeworkStatus';
import {
  createHomeworkRequest,
  getHomeworkValues,
  type HomeworkValues,
} from '../../utils/homeworkValues';
import type { Account } from '../account';
import { enqueueMessage } from '../messages/messageHandler';
import { prepareMessage } from '../messages/sendMessage';

export async function correctHomework(
  { api, classroomSync }: Account,
  messageId: string,
  correction: { homework: HomeworkValues; text: string },
): Promise<void> {
  const body = { ...createHomeworkRequest(correction.homework), text: correction.text.trim() };
  const message = await unwrap(
    api.PATCH('/homework/{id}', { params: { path: { id: messageId } }, body }),
  );
  await classroomSync.storeMessages([message]);
}

interface HomeworkCopy {
  thread: Thread;
  dueDate: string;
}

/** Queues every copy or none, so that trying again cannot send one class the homework twice. */
export async function copyHomework(
  account: Account,
  message: HomeworkMessage,
  copies: HomeworkCopy[],
): Promise<void> {
  const { text, attachments } = message;
  const values = getHomeworkValues(message.homework);
  const outgoingMessages = await Promise.all(
    copies.map(({ thread, dueDate }) =>
      prepareMessage(account, { thread, text, attachments, homework: { ...values, dueDate } }),
    ),
  );
  await account.database.runTransaction(async (transaction) => {
    for (const outgoingMessage of outgoingMessages)
      await enqueueMessage(transaction, outgoingMessage);
  });
}
