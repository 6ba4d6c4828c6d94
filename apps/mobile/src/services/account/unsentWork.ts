import { countLocalOnlyFiles, listQueueStates } from '@/database/account/storageRepository';
import type { Queryable } from '@/database/database';
import { listLostMessages } from '@/database/messages/unconfirmedMessageRepository';
import { countChanges } from '@/database/sync/changeRepository';
import { getIntl } from '@/i18n/intl';
import { threadReadHandler } from '@/services/messages/catchUp/threadReads';
import { hasDraftContent } from '@/services/messages/draftService';
import { messageHandler } from '@/services/messages/messageHandler';

import type { Account } from './account';

const SYNC_TIMEOUT_MS = 2000;

interface SendCounts {
  messageCount: number;
  /** Every other change. */
  changeCount: number;
}

export interface UnsentWork extends SendCounts {
  /** Annotations that could not be written to the database. Closing the account loses them. */
  hasUnsavedAnnotations: boolean;
  /** The part of the counts that is sent by itself once the server can be reached. */
  pending: SendCounts;
  /** The part of the counts that the server rejected, or lost in a restore. */
  rejected: SendCounts;
  draftCount: number;
  localFileCount: number;
}

/** Makes a short attempt to send the library's changes. */
async function sendLibraryChanges({ librarySync }: Account): Promise<void> {
  if ((await librarySync.countPendingChanges()) === 0) return;
  const timeout = new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS));
  await Promise.race([librarySync.syncNow(), timeout]);
}

async function countSends(database: Queryable) {
  const counts = {
    pending: { messageCount: 0, changeCount: 0 },
    rejected: { messageCount: 0, changeCount: 0 },
  };
  for (const { kind, failure } of await listQueueStates(database)) {
    // A read receipt is not the user's work.
    if (kind === threadReadHandler.kind) continue;
    const field = kind === messageHandler.kind ? 'messageCount' : 'changeCount';
    counts[failure ? 'rejected' : 'pending'][field] += 1;
  }
  for (const { rejection, recordCount } of await countChanges(database)) {
    counts[rejection ? 'rejected' : 'pending'].changeCount += recordCount;
  }
  counts.rejected.messageCount += (await listLostMessages(database)).length;
  return counts;
}

export async function countUnsentWork(account: Account): Promise<UnsentWork> {
  const hasUnsavedAnnotations = !(await account.annotationWriter.flush());
  await sendLibraryChanges(account);
  const { pending, rejected } = await countSends(account.database);
  const drafts = Object.values(account.drafts.store.getState());
  return {
    hasUnsavedAnnotations,
    pending,
    rejected,
    messageCount: pending.messageCount + rejected.messageCount,
    changeCount: pending.changeCount + rejected.changeCount,
    draftCount: drafts.filter((draft) => draft && hasDraftContent(draft)).length,
    localFileCount: await countLocalOnlyFiles(account.database),
  };
}

/** Returns text such as "2 messages, 1 draft", or an empty string when every count is 0. */
export function describeUnsentWork(work: Partial<UnsentWork>): string {
  const { formatMessage } = getIntl();
  const { hasUnsavedAnnotations, messageCount, changeCount, draftCount, localFileCount } = work;
  return [
    hasUnsavedAnnotations &&
      formatMessage({ id: 'account.unsent.annotations', defaultMessage: 'your latest writing' }),
    messageCount &&
      formatMessage(
        {
          id: 'account.unsent.messages',
          defaultMessage: '{count, plural, one {# message} other {# messages}}',
        },
        { count: messageCount },
      ),
    changeCount &&
      formatMessage(
        {
          id: 'account.unsent.changes',
          defaultMessage: '{count, plural, one {# recent change} other {# recent changes}}',
        },
        { count: changeCount },
      ),
    draftCount &&
      formatMessage(
        {
          id: 'account.unsent.drafts',
          defaultMessage: '{count, plural, one {# draft} other {# drafts}}',
        },
        { count: draftCount },
      ),
    localFileCount &&
      formatMessage(
        {
          id: 'account.unsent.files',
          defaultMessage:
            '{count, plural, one {# handout, recording or video} other {# handouts, recordings or videos}}',
        },
        { count: localFileCount },
      ),
  ]
    .filter(Boolean)
    .join(', ');
}
