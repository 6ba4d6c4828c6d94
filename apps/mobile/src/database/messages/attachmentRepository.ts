import type { Schemas } from '@deskleaf/api-client';
import { and, eq, not, notInArray, or, sql } from 'drizzle-orm';

import { listClasses } from '@/database/classes/classRepository';
import type { Queryable } from '@/database/database';
import { messages } from '@/database/schema/classroom';
import { handouts, libraryItems, mediaItems } from '@/database/schema/library';
import {
  annotatedAttachments,
  storedAttachments,
  unconfirmedMessages,
} from '@/database/schema/messaging';
import { getSender } from '@/utils/classes/personNames';

import { isFileWithdrawn, isInMessage, isKept } from './attachmentConditions';
import { findMessage, listMessages, type Message } from './messageRepository';

export type Attachment = Schemas['Attachment'];
export type StoredAttachment = typeof storedAttachments.$inferSelect;

/** The tables that decide whether an attachment is available, for `useLocalQuery`. */
export const ATTACHMENT_TABLES = [messages, storedAttachments, annotatedAttachments, libraryItems];

/** Returns the columns that describe `message` after it and its class have left the device. */
async function readMessageColumns(database: Queryable, message: Message) {
  const classRoom = (await listClasses(database)).find(({ id }) => id === message.classId);
  const isFromTeacher = getSender(message, classRoom).isTeacher;
  return { messageId: message.id, senderName: message.senderName, isFromTeacher };
}

export async function storeAttachments(database: Queryable, message: Message): Promise<void> {
  if (message.attachments.length === 0) return;
  const messageColumns = await readMessageColumns(database, message);
  const rows = message.attachments.map((data) => ({ id: data.id, ...messageColumns, data }));
  await database.insert(storedAttachments).values(rows).onConflictDoNothing();
}

async function findSavedAttachment(database: Queryable, id: string) {
  for (const table of [storedAttachments, annotatedAttachments]) {
    const [row] = await database.select().from(table).where(eq(table.id, id));
    if (!row) continue;
    return {
      row,
      isKept: (await database.$count(table, and(eq(table.id, id), isKept(table)))) > 0,
    };
  }
  return undefined;
}

/** Returns an attachment that the user can open: one of a message, or else a kept one. */
export async function findAttachment(database: Queryable, id: string) {
  const saved = await findSavedAttachment(database, id);
  if (saved?.isKept) return { ...saved.row, isKept: true };
  const message = await (saved
    ? findMessage(database, saved.row.messageId)
    : findAttachmentMessage(database, id));
  const data = message?.attachments.find((attachment) => attachment.id === id);
  if (!message || !data) return null;
  return { id, ...(await readMessageColumns(database, message)), data, isKept: false };
}

/** Records that an attachment's files may be on the device, so that a removal finds them. */
export async function claimAttachment(database: Queryable, row: StoredAttachment): Promise<void> {
  if ((await database.$count(storedAttachments, eq(storedAttachments.id, row.id))) > 0) return;
  await database.insert(storedAttachments).values(row).onConflictDoNothing();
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

/** Returns the attachments whose files have to leave the device. */
export function listRevokedAttachments(database: Queryable): Promise<StoredAttachment[]> {
  const table = storedAttachments;
  // The user may have to send these again.
  const unconfirmedIds = database.select({ id: unconfirmedMessages.id }).from(unconfirmedMessages);
  const isUnavailable = and(
    not(isInMessage(table)),
    not(isKept(table)),
    notInArray(table.messageId, unconfirmedIds),
  );
  return database
    .select()
    .from(table)
    .where(or(isUnavailable, isFileWithdrawn(table)));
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
