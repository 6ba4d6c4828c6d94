import type { Queryable } from '@/database/database';
import { findItem } from '@/database/library/libraryRepository';
import { ATTACHMENT_TABLES, findAttachment } from '@/database/messages/attachmentRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';

async function readAttachmentState(database: Queryable, attachmentId: string) {
  const attachment = await findAttachment(database, attachmentId);
  const notebook = attachment ? null : await findItem(database, 'notebook', attachmentId);
  return {
    isAvailable: attachment !== null,
    fileKey: attachment?.data.fileKey ?? null,
    hasNotebook: notebook?.deletedAt === null,
  };
}

/** Follows an open attachment, which its sender can remove at any time. */
export function useAttachmentState(attachmentId: string | undefined) {
  return useLocalQuery({
    queryKey: ['attachmentState', attachmentId],
    tables: ATTACHMENT_TABLES,
    read: (database) => readAttachmentState(database, attachmentId ?? ''),
    enabled: attachmentId !== undefined,
    gcTime: 0,
  });
}
