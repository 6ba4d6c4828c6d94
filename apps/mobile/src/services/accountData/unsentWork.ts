import { countLocalOnlyFiles, listQueuedKinds } from '../../database/storageRepository';
import { formatCount } from '../../utils/format';
import type { Account } from '../account';
import { hasDraftContent } from '../messages/draftService';
import { messageHandler } from '../messages/messageHandler';

export interface UnsentWork {
  messageCount: number;
  /** Other changes that leave by themselves once the server can be reached. */
  changeCount: number;
  draftCount: number;
  localFileCount: number;
}

export async function countUnsentWork(account: Account): Promise<UnsentWork> {
  await account.annotationWriter.flush();
  const queuedKinds = await listQueuedKinds(account.database);
  const messageCount = queuedKinds.filter((kind) => kind === messageHandler.kind).length;
  const drafts = Object.values(account.drafts.store.getState());
  return {
    messageCount,
    changeCount: queuedKinds.length - messageCount,
    draftCount: drafts.filter((draft) => draft && hasDraftContent(draft)).length,
    localFileCount: await countLocalOnlyFiles(account.database),
  };
}

/** Returns text such as "2 messages, 1 draft", or an empty string when every count is 0. */
export function describeUnsentWork(work: Partial<UnsentWork>): string {
  const { messageCount, changeCount, draftCount, localFileCount } = work;
  return [
    messageCount && formatCount(messageCount, 'message'),
    changeCount && formatCount(changeCount, 'recent change'),
    draftCount && formatCount(draftCount, 'draft'),
    localFileCount &&
      formatCount(localFileCount, 'handout, recording or video', 'handouts, recordings or videos'),
  ]
    .filter(Boolean)
    .join(', ');
}
