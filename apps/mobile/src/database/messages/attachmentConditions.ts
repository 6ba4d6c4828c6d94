import { and, not, sql, type SQL } from 'drizzle-orm';

import { annotations } from '@/database/schema/annotations';
import { messages } from '@/database/schema/classroom';
import { libraryItems } from '@/database/schema/library';
import { annotatedAttachments, type storedAttachments } from '@/database/schema/messaging';

type AttachmentTable = typeof storedAttachments | typeof annotatedAttachments;

function hasMessage({ messageId }: AttachmentTable, condition: SQL): SQL {
  return sql`exists (select 1 from ${messages} where ${messages.id} = ${messageId} and ${condition})`;
}

export function isInMessage(table: AttachmentTable): SQL {
  return hasMessage(table, sql`instr(${messages.data}, ${table.id}) > 0`);
}

/** A submission or return loses its file when the homework that the file is from is withdrawn. */
export function isFileWithdrawn(table: AttachmentTable): SQL {
  const isKeyMissing = sql`instr(${messages.data}, ${table.data} ->> 'fileKey') = 0`;
  return sql`(${isInMessage(table)} and ${hasMessage(table, isKeyMissing)})`;
}

export function isAnnotated({ id }: AttachmentTable): SQL {
  return sql`exists (select 1 from ${annotations} where ${annotations.itemId} = ${id})`;
}

/** The notebook that replaces a removed attachment has the attachment's ID. */
export function hasNotebook({ id }: AttachmentTable): SQL {
  return sql`exists (select 1 from ${libraryItems} where ${libraryItems.id} = ${id})`;
}

/** A tombstone, the server's answer and another device's notebook each prove a removal. */
export function isRemoved(table: AttachmentTable): SQL {
  const hasTombstone = hasMessage(
    table,
    sql`json_array_length(${messages.data}, '$.attachments') = 0`,
  );
  const isMarkedRemoved = sql`exists (
    select 1 from ${annotatedAttachments} as marked
    where marked.id = ${table.id} and marked.access = 'removed')`;
  return sql`(not ${isInMessage(table)}
    and (${hasTombstone} or ${isMarkedRemoved} or ${hasNotebook(table)}))`;
}

/** Whether the attachment stays, for the user's annotations, although its message has gone. */
export function isKept(table: AttachmentTable): SQL {
  return sql`(${and(not(isInMessage(table)), not(isRemoved(table)), isAnnotated(table))})`;
}
