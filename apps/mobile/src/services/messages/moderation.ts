import { LIMITS, unwrap } from '@deskleaf/api-client';

import type { Account } from '@/services/account/account';

// These need the network: a teacher must know at once whether students can still see a message.

export async function removeMessage({ api, classroomSync }: Account, id: string): Promise<void> {
  await unwrap(api.DELETE('/messages/{id}', { params: { path: { id } } }));
  await classroomSync.catchUp();
}

export async function removeMessages(
  { api, classroomSync }: Account,
  threadId: string,
  messageIds: string[],
): Promise<void> {
  const params = { path: { id: threadId } };
  for (let index = 0; index < messageIds.length; index += LIMITS.removalMaxMessages) {
    const body = { messageIds: messageIds.slice(index, index + LIMITS.removalMaxMessages) };
    await unwrap(api.POST('/threads/{id}/removals', { params, body }));
  }
  await classroomSync.catchUp();
}

export async function setRepliesEnabled(
  { api, classroomSync }: Account,
  id: string,
  repliesEnabled: boolean,
): Promise<void> {
  await unwrap(api.PATCH('/threads/{id}', { params: { path: { id } }, body: { repliesEnabled } }));
  await classroomSync.catchUp();
}
