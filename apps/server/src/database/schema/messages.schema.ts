import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Paper } from '../../common/papers.js';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';
import { files } from './files.schema.js';
import { threads } from './threads.schema.js';

export const MESSAGE_KINDS = [
  'message',
  'studentLeft',
  'submission',
  'return',
  'studentRejoined',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const ATTACHMENT_TYPES = ['notebook', 'handout', 'audio', 'video', 'book'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const messageKindEnum = pgEnum('message_kind', MESSAGE_KINDS);
export const attachmentTypeEnum = pgEnum('attachment_type', ATTACHMENT_TYPES);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    senderId: uuid()
      .notNull()
      .references(() => profiles.id),
    kind: messageKindEnum().notNull().default('message'),
    text: text().notNull(),
    sentAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
    /** Students who join before this instant also receive the message. Infinite for an announcement. */
    deliverableUntil: createTimestampColumn(),
    removed: boolean().notNull().default(false),
    /** When the content of a student's removed message is erased. */
    purgeAt: createTimestampColumn(),
    /** The name of a sender who deleted their account, which the teacher sees until purgeAt. */
    retainedSenderName: text(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.sentAt),
    uniqueIndex().on(table.threadId, table.updatedAt),
    index().on(table.purgeAt).where(isNotNull(table.purgeAt)),
    // Lets an unread count skip the table.
    index('messages_unread')
      .on(table.threadId, table.sentAt, table.senderId, table.deliverableUntil)
      .where(sql`not ${table.removed} and ${table.kind} <> 'submission'`),
  ],
);

/** A snapshot: it refers to immutable files and never to the sender's library item. */
export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey().defaultRandom(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    position: integer().notNull(),
    type: attachmentTypeEnum().notNull(),
    itemId: uuid().notNull(),
    title: text().notNull(),
    fileKey: uuid().references(() => files.key),
    snapshotKey: uuid().references(() => files.key),
    /** Notebooks only. */
    paper: text().$type<Paper>(),
    /** Notebooks only: in points at the width of A4, or null for A4. */
    pageHeight: integer(),
    /** Notebooks and books. The other types are described by their file. */
    pageCount: integer(),
    /** Books only. itemId is then the catalogue book, and none of its content is attached. */
    firstPageIndex: integer(),
  },
  (table) => [
    uniqueIndex().on(table.messageId, table.position),
    index().on(table.fileKey).where(isNotNull(table.fileKey)),
    index().on(table.snapshotKey).where(isNotNull(table.snapshotKey)),
  ],
);

/** The images that the annotations in an attachment's snapshot show. */
export const attachmentImages = pgTable(
  'attachment_images',
  {
    attachmentId: uuid()
      .notNull()
      .references(() => attachments.id, { onDelete: 'cascade' }),
    fileKey: uuid()
      .notNull()
      .references(() => files.key),
  },
  (table) => [
    primaryKey({ columns: [table.attachmentId, table.fileKey] }),
    index().on(table.fileKey),
  ],
);

export type NewAttachment = Omit<typeof attachments.$inferInsert, 'id' | 'messageId'> & {
  imageKeys?: string[];
};
