import { isTransientError } from '@deskleaf/api-client';
import { getTableName, isNotNull } from 'drizzle-orm';

import { listKeptAttachments } from '@/database/messages/annotatedAttachmentRepository';
import { ATTACHMENT_TABLES } from '@/database/messages/attachmentRepository';
import { listMessages } from '@/database/messages/messageRepository';
import { listThreadRows } from '@/database/messages/threadRepository';
import { annotations } from '@/database/schema/annotations';
import { messages } from '@/database/schema/classroom';
import { unconfirmedMessages } from '@/database/schema/messaging';
import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';
import { createTrigger } from '@/services/common/createTrigger';
import type { PlaybackService } from '@/services/media/playbackService';
import { isUnauthenticatedError } from '@/services/sync/sendQueue/entrySender';
import { hasPermission } from '@/utils/account/permissions';

import { removeRevokedAttachments, removeUnusedSnapshots } from './attachmentCleanup';
import { downloadAttachment } from './attachmentFiles';
import { removeUnusedImageLists, removeUnusedImages, startImagePrefetch } from './imageStorage';
import { MessageLookups } from './messageLookups';
import { preserveAnnotations } from './preserveAnnotations';

const RECONCILED_TABLE_NAMES = [...ATTACHMENT_TABLES, unconfirmedMessages].map(getTableName);
// Strokes that follow each other closely share one run.
const ANNOTATION_DELAY_MS = 500;
const LOOKUP_INTERVAL_MS = 60_000;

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
  if (!hasPermission(context.session.profile, 'homework.complete')) return;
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

/** A former member gets no event for a removal, so the lookup is repeated while one matters. */
function startMessageLookups(context: AccountContext): () => void {
  const { database, connectivity, signal } = context;
  const lookups = new MessageLookups(context);
  const updateLookups = createTrigger(context, async () => {
    if (!connectivity.getState().isOnline) return;
    await lookups.update().catch((error: unknown) => {
      if (!isTransientError(error) && !isUnauthenticatedError(error)) throw error;
    });
  });
  const repeatLookups = () => {
    lookups.invalidate();
    updateLookups();
  };
  const pollLookups = createTrigger(context, async () => {
    if ((await listKeptAttachments(database)).length > 0) lookups.invalidate();
    updateLookups();
  });
  const timer = setInterval(pollLookups, LOOKUP_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  subscribeToReconnect(connectivity, signal, repeatLookups);
  subscribeToForeground(signal, repeatLookups);
  return updateLookups;
}

/**
 * Fetches the attachments of pending homework, and removes the files of those that the user has
 * lost access to. The user's annotations stay.
 */
export function startAttachmentStorage(context: AccountContext, playback: PlaybackService): void {
  const { database, connectivity, signal } = context;
  const storedIds = new Set<string>();
  const prefetchImages = startImagePrefetch(context);
  const prefetch = createTrigger(context, () =>
    prefetchAttachments(context, storedIds).then(prefetchImages),
  );
  const updateLookups = startMessageLookups(context);
  const reconcile = createTrigger(context, async () => {
    await database.runTransaction(preserveAnnotations);
    updateLookups();
    for (const id of await removeRevokedAttachments(context)) {
      storedIds.delete(id);
      playback.stop(id);
    }
  });
  let annotationTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = database.subscribe((tableNames) => {
    if (RECONCILED_TABLE_NAMES.some((name) => tableNames.has(name))) reconcile();
    if (tableNames.has(getTableName(messages))) prefetch();
    if (tableNames.has(getTableName(annotations))) {
      annotationTimer ??= setTimeout(() => {
        annotationTimer = undefined;
        reconcile();
      }, ANNOTATION_DELAY_MS);
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(annotationTimer);
  });
  subscribeToReconnect(connectivity, signal, prefetch);
  subscribeToForeground(signal, prefetch);
  createTrigger(context, async () => {
    await removeUnusedSnapshots(context);
    await removeUnusedImageLists(context);
    await removeUnusedImages(context);
  })();
  reconcile();
  prefetch();
}
