import { countLocalOnlyFiles, listQueuedKinds } from '../../database/storageRepository';
import { formatCount } from '../../utils/format';
import type { Account } from '../account';
import { threadReadHandler } from '../classroom/threadReads';
import { hasDraftContent } from '../messages/draftService';
import { messageHandler } from '../messages/messageHandler';

const SYNC_TIMEOUT_MS = 2000;

export interface UnsentWork {
  /** Annotations that could not be written to the database. Closing the account loses them. */
  hasUnsavedWriting: boolean;
  messageCount: number;
  /** Other changes that leave by themselves once the server can be reached. */
  changeCount: number;
  draftCount: number;
  localFileCount: number;
}

/** Returns the number of library changes that remain after a short attempt to send them. */
async function sendLibraryChanges({ librarySync }: Account): Promise<number> {
  if ((await librarySync.countPendingChanges()) === 0) return 0;
  const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
  await Promise.race([librarySync.syncNow(), timeout]);
  return librarySync.countPendingChanges();
}

export async function countUnsentWork(account: Account): Promise<UnsentWork> {
  const hasUnsavedWriting = !(await account.annotationWriter.flush());
  const libraryChangeCount = await sendLibraryChanges(account);
  // A read receipt is not the user's work.
  const queuedKinds = (await listQueuedKinds(account.database)).filter(
    (kind) => kind !== threadReadHandler.kind,
  );
  const messageCount = queuedKinds.filter((kind) => kind === messageHandler.kind).length;
  const drafts = Object.values(account.drafts.store.getState());
  return {
    hasUnsavedWriting,
    messageCount,
    changeCount: queuedKinds.length - messageCount + libraryChangeCount,
    draftCount: drafts.filter((draft) => draft && hasDraftContent(draft)).length,
    localFileCount: await countLocalOnlyFiles(account.database),
  };
}

/** Returns text such as "2 messages, 1 draft", or an empty string when every count is 0. */
export function describeUnsentWork(work: Partial<UnsentWork>): string {
  const { hasUnsavedWriting, messageCount, changeCount, draftCount, localFileCount } = work;
  return [
    hasUnsavedWriting && 'your latest writing',
    messageCount && formatCount(messageCount, 'message'),
    changeCount && formatCount(changeCount, 'recent change'),
    draftCount && formatCount(draftCount, 'draft'),
    localFileCount &&
      formatCount(localFileCount, 'handout, recording or video', 'handouts, recordings or videos'),
  ]
    .filter(Boolean)
    .join(', ');
}
