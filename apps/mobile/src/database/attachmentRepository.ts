import type { Schemas } from '@deskleaf/api-client';
import { and, eq, exists, isNull, not, or, sql } from 'drizzle-orm';

import type { Queryable } from './database';
import { listMessages, type Message } from './messageRepository';
import { annotations } from './schema/annotations';
import { messages } from './schema/classroom';
import { handouts, mediaItems } from './schema/library';
import { storedAttachments } from './schema/messaging';

export type Attachment = Schemas['Attachment'];
type StoredAttachment = typeof storedAttachments.$inferSelect;

export async function storeAttachments(database: Queryable, message: Message): Promise<void> {
  if (message.attachments.length === 0) return;
  const { id: messageId, senderName } = message;
  const rows = message.attachments.map((data) => ({ id: data.id, messageId, senderName, data }));
  await database.insert(storedAttachments).values(rows).onConflictDoNothing();
}

/** Returns an attachment, and records that its files are about to be stored. */
export async function claimAttachment(
  transaction: Queryable,
  id: string,
): Promise<Attachment | null> {
  const [row] = await transaction
    .select()
    .from(storedAttachments)
    .where(eq(storedAttachments.id, id));
  if (row) return row.data;
  const message = await findAttachmentMessage(transaction, id);
  if (message) await storeAttachments(transaction, message);
  return message?.attachments.find((attachment) => attachment.id === id) ?? null;
}

export async function findAttachmentMessage(
  database: Queryable,
  attachmentId: string,
): Promise<Message | undefined> {
  const candidates = await listMessages(
    database,
    sql`instr(${messages.data}, ${attachmentId}) > 0`,
  );
  return candidates.find(({ attachments }) => attachments.some(({ id }) => id === attachmentId));
}

export function listStoredAttachments(database: Queryable): Promise<StoredAttachment[]> {
  return database.select().from(storedAttachments);
}

function selectWithMessages(database: Queryable) {
  return database
    .select({ attachment: storedAttachments })
    .from(storedAttachments)
    .leftJoin(messages, eq(messages.id, storedAttachments.messageId));
}

function isAnnotated(database: Queryable) {
  return exists(
    database.select().from(annotations).where(eq(annotations.itemId, storedAttachments.id)),
  );
}

/** Returns the copies that the user annotated and whose messages are no longer on the device. */
export async function listKeptAttachments(database: Queryable): Promise<StoredAttachment[]> {
  const rows = await selectWithMessages(database).where(
    and(isNull(messages.id), isAnnotated(database)),
  );
  return rows.map((row) => row.attachment);
}

/** Returns the attachments of removed messages, and the unannotated ones of purged messages. */
export async function listRevokedAttachments(database: Queryable): Promise<StoredAttachment[]> {
  const isTombstone = sql`json_array_length(${messages.data}, '$.attachments') = 0`;
  const rows = await selectWithMessages(database).where(
    or(isTombstone, and(isNull(messages.id), not(isAnnotated(database)))),
  );
  return rows.map((row) => row.attachment);
}

export async function deleteStoredAttachment(database: Queryable, id: string): Promise<void> {
  await database.delete(storedAttachments).where(eq(storedAttachments.id, id));
}

export async function listLibraryFileKeys(database: Queryable): Promise<string[]> {
  const rows = [
    ...(await database.select({ fileKey: handouts.fileKey }).from(handouts)),
    ...(await database.select({ fileKey: mediaItems.fileKey }).from(mediaItems)),
  ];
  return rows.map((row) => row.fileKey);
}

/** Returns the ID of the item that has the printed pages: the book for attached book pages. */
export async function getPageSourceId(database: Queryable, itemId: string): Promise<string> {
  const [row] = await database
    .select({ data: storedAttachments.data })
    .from(storedAttachments)
    .where(eq(storedAttachments.id, itemId));
  return row?.data.type === 'book' ? row.data.itemId : itemId;
}
