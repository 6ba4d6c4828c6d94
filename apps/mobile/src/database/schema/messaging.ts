import type { Schemas } from '@deskleaf/api-client';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HomeworkValues } from '@/utils/homework/homeworkValues';

/** What a sent attachment and one that is still on the device have in common. */
export type AttachmentContent = Omit<
  Schemas['Attachment'],
  'id' | 'pageSizes' | 'sizeBytes' | 'mimeType'
> &
  Partial<Pick<Schemas['Attachment'], 'pageSizes'>> &
  Pick<Schemas['AttachmentRequest'], 'imageKeys'>;

export interface DraftAttachment extends AttachmentContent {
  /** Set while the attachment follows its library item. Without it, the content is frozen. */
  selection?: {
    includesAnnotations: boolean;
    /** The pages of a notebook to send. By default, all of them. */
    pageIds?: string[];
  };
}

export interface Draft {
  text: string;
  attachments: DraftAttachment[];
  isHomework: boolean;
  /** Kept while `isHomework` is false, so that turning the toggle off loses nothing. */
  homework: HomeworkValues | null;
}

export const drafts = sqliteTable('drafts', {
  threadId: text().primaryKey(),
  data: text({ mode: 'json' }).$type<Draft>().notNull(),
  /** Set when the thread leaves the device. */
  threadTitle: text(),
});

function createAttachmentColumns() {
  return {
    id: text().primaryKey(),
    messageId: text().notNull(),
    senderName: text().notNull(),
    isFromTeacher: integer({ mode: 'boolean' }).notNull().default(false),
    data: text({ mode: 'json' }).$type<Schemas['Attachment']>().notNull(),
  };
}

/** The attachments whose files may be on the device. A row can outlive its message. */
export const storedAttachments = sqliteTable('stored_attachments', createAttachmentColumns());

/** `lost` means that the server no longer has the attachment, as after a restore. */
export type AttachmentAccess = Schemas['MessageAccess'] | 'lost';

/** Synced, so that each of the user's devices can show the annotations without the message. */
export const annotatedAttachments = sqliteTable('annotated_attachments', {
  ...createAttachmentColumns(),
  /** Not synced. `null` while the message is on the device, and until the server has answered. */
  access: text().$type<AttachmentAccess>(),
});

/** The user's own messages from purged threads, until the server confirms that it has them. */
export const unconfirmedMessages = sqliteTable('unconfirmed_messages', {
  id: text().primaryKey(),
  threadTitle: text().notNull(),
  data: text({ mode: 'json' }).$type<Schemas['Message']>().notNull(),
  isLost: integer({ mode: 'boolean' }).notNull().default(false),
});
