import type { Schemas } from '@deskleaf/api-client';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HomeworkValues } from '../../utils/homeworkValues';

/** What a sent attachment and one that is still on the device have in common. */
export type AttachmentContent = Omit<
  Schemas['Attachment'],
  'id' | 'pageSizes' | 'sizeBytes' | 'mimeType'
>;

export interface DraftAttachment extends AttachmentContent {
  /** Set while the attachment follows its library item. Without it, the content is frozen. */
  selection?: { includesAnnotations: boolean };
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
});

/** The attachments whose files may be on the device. A row can outlive its message. */
export const storedAttachments = sqliteTable('stored_attachments', {
  id: text().primaryKey(),
  messageId: text().notNull(),
  senderName: text().notNull(),
  data: text({ mode: 'json' }).$type<Schemas['Attachment']>().notNull(),
});
