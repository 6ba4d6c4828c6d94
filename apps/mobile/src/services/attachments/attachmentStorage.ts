import { isTransientError } from '@deskleaf/api-client';
import { getTableName, isNotNull } from 'drizzle-orm';

import { listMessages } from '../../database/messageRepository';
import { messages } from '../../database/schema/classroom';
import { listThreadRows } from '../../database/threadRepository';
import type { AccountContext } from '../accountContext';
import { subscribeToForeground, subscribeToReconnect } from '../connectivity';
import { createTrigger } from '../createTrigger';
import type { PlaybackService } from '../playback/playbackService';
import { removeRevokedAttachments, removeUnusedSnapshots } from './attachmentCleanup';
import { downloadAttachment } from './attachmentFiles';

/** Returns the attachments of the homework that the student has yet to do, smallest first. */
async function listPendingAttachments({ database, session }: AccountContext) {
  const threadRows = await listThreadRows(database);
  const archivedIds = new Set(threadRows.filter(({ data }) => data.archived).map(({ id }) => id));
  return (await listMessages(database, isNotNull(messages.dueDate)))
    .filter(({ threadId }) => !archivedIds.has(threadId))
    .filter(({ homework }) => !homework?.doneBy.includes(session.profile.id))
    .flatMap((message) => message.attachments)
    .sort((first, second) => (first.sizeBytes ?? 0) - (second.sizeBytes ?? 0));
}

async function prefetchAttachments(context: AccountContext, storedIds: Set<string>) {
  if (context.session.profile.role !== 'student') return;
  for (const { id } of await listPendingAttachments(context)) {
    if (storedIds.has(id)) continue;
    try {
      await downloadAttachment(context, id);
      storedIds.add(id);
    } catch (error) {
      // Opening the attachment shows the cause, and the next run tries again.
      if (isTransientError(error) || context.signal.aborted) return;
    }
  }
}

/** Fetches the attachments of pending homework, and removes those the user has lost access to. */
export function startAttachmentStorage(context: AccountContext, playback: PlaybackService): void {
  const { database, connectivity, signal } = context;
  const storedIds = new Set<string>();
  const prefetch = createTrigger(context, () => prefetchAttachments(context, storedIds));
  const removeRevoked = createTrigger(context, async () => {
    for (const id of await removeRevokedAttachments(context)) {
      storedIds.delete(id);
      playback.stop(id);
    }
  });
  const unsubscribe = database.subscribe((tableNames) => {
    if (!tableNames.has(getTableName(messages))) return;
    removeRevoked();
    prefetch();
  });
  signal.addEventListener('abort', unsubscribe);
  subscribeToReconnect(connectivity, signal, prefetch);
  subscribeToForeground(signal, prefetch);
  createTrigger(context, () => removeUnusedSnapshots(context))();
  removeRevoked();
  prefetch();
}
