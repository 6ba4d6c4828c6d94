import { ApiError, LIMITS, unwrap } from '@deskleaf/api-client';

import { upsertMessages, type Message } from '@/database/messages/messageRepository';
import {
  clearStaleHomeworkFlags,
  findThreadRow,
  updateThreadRow,
  type ThreadRow,
} from '@/database/messages/threadRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { includesFirstUnread } from '@/utils/messages/unreadMessages';

// Bounds a thread's first fetch. Beyond it, the unread divider appears as older pages load.
const MAX_INITIAL_MESSAGE_COUNT = 1000;

type PageContext = Pick<AccountContext, 'api' | 'database' | 'session'>;
type Cursors = Partial<Pick<ThreadRow, 'syncCursor' | 'historyCursor'>>;

function fetchPage(
  { api }: PageContext,
  id: string,
  query: { since?: string; before?: string; limit?: number },
) {
  return unwrap(api.GET('/threads/{id}/messages', { params: { path: { id }, query } }));
}

/** Stores a page with its cursors, unless the thread was purged or reset during the request. */
function storePage({ database }: PageContext, row: ThreadRow, items: Message[], cursors: Cursors) {
  return database.runTransaction(async (transaction) => {
    const currentRow = await findThreadRow(transaction, row.id);
    if (currentRow?.data.joinedAt !== row.data.joinedAt) return;
    await upsertMessages(transaction, items);
    await updateThreadRow(transaction, row.id, cursors);
  });
}

function getHistoryCursor({ items, hasMore }: { items: Message[]; hasMore: boolean }) {
  return hasMore ? (items[0]?.sentAt ?? null) : null;
}

/** Fetches the newest page, and older ones as far as the first unread message, where a thread opens. */
async function fetchNewestPages(context: PageContext, row: ThreadRow): Promise<void> {
  let page = await fetchPage(context, row.id, {});
  while (
    page.hasMore &&
    page.items.length < MAX_INITIAL_MESSAGE_COUNT &&
    !includesFirstUnread(page.items, row.data, context.session.profile.id)
  ) {
    const query = { before: page.items[0]?.sentAt, limit: LIMITS.messagePageMaxSize };
    const older = await fetchPage(context, row.id, query);
    page = { items: [...older.items, ...page.items], hasMore: older.hasMore };
  }
  const cursors = { syncCursor: row.data.updatedAt, historyCursor: getHistoryCursor(page) };
  await storePage(context, row, page.items, cursors);
}

async function fetchChanges(context: PageContext, row: ThreadRow, since: string): Promise<void> {
  const limit = LIMITS.messagePageMaxSize;
  const { items, hasMore } = await fetchPage(context, row.id, { since, limit });
  const lastChangedAt = items.at(-1)?.changedAt ?? since;
  const { updatedAt } = row.data;
  const syncCursor = hasMore || lastChangedAt > updatedAt ? lastChangedAt : updatedAt;
  await storePage(context, row, items, { syncCursor });
  if (hasMore) await fetchChanges(context, row, syncCursor);
}

export function isThreadBehind({ data, syncCursor }: ThreadRow): boolean {
  return syncCursor === null || data.updatedAt > syncCursor;
}

export async function catchUpThread(context: PageContext, row: ThreadRow): Promise<void> {
  try {
    if (row.syncCursor === null) await fetchNewestPages(context, row);
    else await fetchChanges(context, row, row.syncCursor);
  } catch (error) {
    // Access ended after the thread list was fetched. The event that follows purges the thread.
    if (!(error instanceof ApiError && error.statusCode === 404)) throw error;
  }
}

export async function fetchOlderPage(context: PageContext, threadId: string): Promise<void> {
  const row = await findThreadRow(context.database, threadId);
  if (!row?.historyCursor) return;
  const page = await fetchPage(context, threadId, { before: row.historyCursor });
  await storePage(context, row, page.items, { historyCursor: getHistoryCursor(page) });
}

/** Fetches all homework that is not yet due or not done, however old its message is. */
export async function fetchOpenHomework(context: PageContext, afterId?: string): Promise<void> {
  const { api, database } = context;
  const { items, hasMore } = await unwrap(api.GET('/homework', { params: { query: { afterId } } }));
  await database.runTransaction(async (transaction) => {
    await upsertMessages(transaction, items);
    if (!hasMore) await clearStaleHomeworkFlags(transaction);
  });
  if (hasMore) await fetchOpenHomework(context, items.at(-1)?.id);
}
