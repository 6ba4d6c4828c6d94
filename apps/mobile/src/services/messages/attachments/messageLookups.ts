import { LIMITS, unwrap, type Schemas } from '@deskleaf/api-client';

import type { Queryable } from '@/database/database';
import {
  insertAnnotatedAttachment,
  listDetachedAttachments,
  listOrphanedItemIds,
  setAttachmentAccess,
} from '@/database/messages/annotatedAttachmentRepository';
import type { StoredAttachment } from '@/database/messages/attachmentRepository';
import { listThreadRows } from '@/database/messages/threadRepository';
import {
  deleteUnconfirmedMessage,
  listUnconfirmedMessageIds,
  markMessageLost,
} from '@/database/messages/unconfirmedMessageRepository';
import type { AccountContext } from '@/services/common/accountContext';

import { enqueueBackup } from './attachmentBackups';

type Lookup = Schemas['MessageLookup'];

/** What the device holds without a message to explain it. */
async function readSubjects(transaction: Queryable) {
  return {
    detached: await listDetachedAttachments(transaction),
    orphanedIds: await listOrphanedItemIds(transaction),
    unconfirmedIds: await listUnconfirmedMessageIds(transaction),
  };
}

type Subjects = Awaited<ReturnType<typeof readSubjects>>;

function createRequest({ detached, orphanedIds, unconfirmedIds }: Subjects) {
  return {
    messageIds: [...detached.map(({ messageId }) => messageId), ...unconfirmedIds],
    attachmentIds: [...detached.map(({ id }) => id), ...orphanedIds],
  };
}

async function fetchLookups({ api }: AccountContext, request: Schemas['MessageLookupRequest']) {
  const lookups: Lookup[] = [];
  const idCount = Math.max(request.messageIds.length, request.attachmentIds.length);
  for (let start = 0; start < idCount; start += LIMITS.messageLookupMaxIds) {
    const getPage = (ids: string[]) => ids.slice(start, start + LIMITS.messageLookupMaxIds);
    const body = {
      messageIds: getPage(request.messageIds),
      attachmentIds: getPage(request.attachmentIds),
    };
    lookups.push(...(await unwrap(api.POST('/message-lookups', { body }))));
  }
  return lookups;
}

/** Deleting an account erases its attachments, and leaves their messages as removed. */
function getAccess(lookups: Lookup[], { id, messageId }: StoredAttachment) {
  const lookup = lookups.find(
    (each) =>
      each.id === messageId &&
      (each.access === 'removed' || each.attachments.some((attachment) => attachment.id === id)),
  );
  return lookup?.access ?? 'lost';
}

async function storeLookups(transaction: Queryable, subjects: Subjects, lookups: Lookup[]) {
  const adopted = lookups
    .flatMap(({ id: messageId, senderName, isFromTeacher, attachments }) =>
      attachments.map((data) => ({ id: data.id, messageId, senderName, isFromTeacher, data })),
    )
    .filter(({ id }) => subjects.orphanedIds.includes(id));
  for (const row of adopted) await insertAnnotatedAttachment(transaction, row);
  for (const row of [...subjects.detached, ...adopted]) {
    await setAttachmentAccess(transaction, row.id, getAccess(lookups, row));
  }
  const storedIds = new Set(lookups.map(({ id }) => id));
  for (const id of subjects.unconfirmedIds) {
    if (storedIds.has(id)) await deleteUnconfirmedMessage(transaction, id);
    else await markMessageLost(transaction, id);
  }
}

/**
 * Asks the server about messages that catch-up does not cover: whether they were removed after
 * the user left their thread, or lost in a restore.
 */
export class MessageLookups {
  private answeredKey = '';
  private readonly backedUpIds = new Set<string>();

  constructor(private readonly context: AccountContext) {}

  /** Makes the next `update` repeat a question that the server has answered. */
  invalidate(): void {
    this.answeredKey = '';
  }

  async update(): Promise<void> {
    const { database } = this.context;
    const subjects = await database.runTransaction(readSubjects);
    const request = createRequest(subjects);
    if (request.messageIds.length + request.attachmentIds.length === 0) return;
    const memberships = (await listThreadRows(database)).map(({ id, data }) => [id, data.joinedAt]);
    const key = JSON.stringify([request, memberships]);
    if (key === this.answeredKey) return;

    const lookups = await fetchLookups(this.context, request);
    await database.runTransaction((transaction) => storeLookups(transaction, subjects, lookups));
    for (const row of subjects.detached) {
      if (getAccess(lookups, row) !== 'lost' || this.backedUpIds.has(row.id)) continue;
      await enqueueBackup(this.context, row.data);
      this.backedUpIds.add(row.id);
    }
    this.answeredKey = key;
  }
}
