import { unwrap } from '@deskleaf/api-client';

import type { Thread } from '@/database/messages/threadRepository';
import type { Account } from '@/services/account/account';
import { enqueueMessage } from '@/services/messages/messageHandler';
import { prepareMessage } from '@/services/messages/sendMessage';
import { getTimeZone } from '@/utils/common/calendarDates';
import { pickChangedFields } from '@/utils/common/pickChangedFields';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';
import {
  createHomeworkRequest,
  getHomeworkValues,
  type HomeworkValues,
} from '@/utils/homework/homeworkValues';

interface HomeworkEdit {
  homework: HomeworkValues;
  text: string;
}

function getEditableFields({ homework, text }: HomeworkEdit) {
  const { title, dueDate, isStudyPlan, steps, stepIds } = createHomeworkRequest(homework);
  // These three are valid only together, so they count as one field.
  return { title, dueDate, text: text.trim(), plan: { isStudyPlan, steps, stepIds } };
}

/** Sends the fields of `values` that differ from `initialValues`. */
export async function updateHomework(
  { api, classroomSync }: Account,
  messageId: string,
  { values, initialValues }: { values: HomeworkEdit; initialValues: HomeworkEdit },
): Promise<void> {
  const changes = pickChangedFields(getEditableFields(values), getEditableFields(initialValues));
  if (Object.keys(changes).length === 0) return;
  const { plan, ...fields } = changes;
  const body = { ...fields, ...plan, timeZone: getTimeZone() };
  const message = await unwrap(
    api.PATCH('/homework/{id}', { params: { path: { id: messageId } }, body }),
  );
  await classroomSync.storeMessages([message]);
}

interface HomeworkCopy {
  /** The ID of the copy's message. */
  id: string;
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
    copies.map(({ id, thread, dueDate }) =>
      prepareMessage(account, { id, thread, text, attachments, homework: { ...values, dueDate } }),
    ),
  );
  await account.database.runTransaction(async (transaction) => {
    for (const outgoingMessage of outgoingMessages)
      await enqueueMessage(transaction, outgoingMessage);
  });
}
