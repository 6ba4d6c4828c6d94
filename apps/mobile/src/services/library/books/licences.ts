import { ApiError, isTransientError, unwrap, type Schemas } from '@deskleaf/api-client';
import { createStore } from 'zustand/vanilla';

import { insertNewLicences } from '@/database/library/bookRepository';
import { updateItem } from '@/database/library/libraryRepository';
import { markSyncsCompleted } from '@/database/sync/completedSyncRepository';
import { insertNewUploads } from '@/database/sync/itemRecords';
import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';
import { RetryTimer } from '@/services/common/retryTimer';

import type { BookDownloads } from './bookDownloads';

type LicenceContext = Pick<AccountContext, 'api' | 'database'>;

async function refreshLicences({ api, database }: LicenceContext): Promise<void> {
  const library = await unwrap(api.GET('/library'));
  await database.runTransaction((transaction) => insertNewLicences(transaction, library.books));
  await database.runTransaction((transaction) => insertNewUploads(transaction, library));
  await markSyncsCompleted(database, ['licences']);
}

/** Copies the server's licences and uploads to the device now, on reconnect and in the foreground. */
export function mirrorLicences(context: AccountContext) {
  const { connectivity, signal } = context;
  /** `error` is why the latest refresh failed, or `null`. */
  const status = createStore<{ error: unknown }>(() => ({ error: null }));
  const retryTimer = new RetryTimer(signal);

  function startRefresh(): void {
    refreshLicences(context).then(
      () => {
        retryTimer.reset();
        status.setState({ error: null });
      },
      (error: unknown) => {
        status.setState({ error });
        // While offline, the reconnect is the retry.
        if (isTransientError(error) && connectivity.getState().isOnline) {
          retryTimer.schedule(startRefresh);
        }
      },
    );
  }

  subscribeToReconnect(connectivity, signal, startRefresh);
  subscribeToForeground(signal, startRefresh);
  startRefresh();
  return { status, refresh: startRefresh };
}

/** A 409 can mean that the user owns a book which this device has hidden or has not synced. */
async function revealOwnedBook(context: LicenceContext, conflict: ApiError): Promise<void> {
  await refreshLicences(context).catch(() => undefined);
  const bookId = conflict.details?.catalogBookId;
  if (typeof bookId === 'string') await updateItem(context.database, bookId, { deletedAt: null });
}

/** Exchanges a code for a licence, puts the book on the shelf and starts its download. */
export async function redeemCode(
  account: LicenceContext & { bookDownloads: BookDownloads },
  body: Schemas['RedeemCodeRequest'],
): Promise<Schemas['BookSummary']> {
  try {
    const licence = await unwrap(account.api.POST('/codes/redeem', { body }));
    await account.database.runTransaction((transaction) =>
      insertNewLicences(transaction, [licence]),
    );
    await account.bookDownloads.startDownload(licence.book.id);
    return licence.book;
  } catch (error) {
    if (error instanceof ApiError && error.statusCode === 409)
      await revealOwnedBook(account, error);
    throw error;
  }
}
