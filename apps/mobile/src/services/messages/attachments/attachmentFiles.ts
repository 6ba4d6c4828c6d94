import { ApiError } from '@deskleaf/api-client';

import {
  claimAttachment,
  findAttachment,
  type Attachment,
} from '@/database/messages/attachmentRepository';
import type { Paper } from '@/database/schema/library';
import type { AttachmentContent } from '@/database/schema/messaging';
import type { QueuedFile } from '@/database/schema/sendQueue';
import { getIntl } from '@/i18n/intl';
import type { AccountContext } from '@/services/common/accountContext';
import { downloadFile } from '@/services/common/downloadFile';
import { getAccountFilePath, getBackupKey } from '@/services/common/filePaths';
import { getHandoutPath } from '@/services/library/itemFiles';
import {
  parseAnnotationSnapshot,
  type ParseOptions,
  type Snapshot,
} from '@/services/reader/annotations/annotationSnapshot';
import { UserError } from '@/utils/common/userError';

type PathContext = Pick<AccountContext, 'directoryPath'>;

export function getSnapshotDirectoryPath({ directoryPath }: PathContext): string {
  return `${directoryPath}/snapshots`;
}

export function getSnapshotPath(context: PathContext, snapshotKey: string): string {
  return `${getSnapshotDirectoryPath(context)}/${snapshotKey}`;
}

/** Linked pages open the user's own book. Pages with annotations open as a copy of their own. */
export function isBookLink({ type, snapshotKey }: AttachmentContent): boolean {
  return type === 'book' && snapshotKey === null;
}

/** Returns the sender's annotations of a downloaded attachment. */
export async function readSnapshot(
  context: AccountContext,
  { snapshotKey }: Pick<AttachmentContent, 'snapshotKey'>,
  options?: ParseOptions,
): Promise<Snapshot> {
  if (!snapshotKey) return { annotations: [] };
  return parseAnnotationSnapshot(
    await context.adapters.files.readText(getSnapshotPath(context, snapshotKey)),
    options,
  );
}

/** Returns each page's paper, for an attachment that opens on paper. */
export function listAttachmentPapers(
  { pageCount, paper }: AttachmentContent,
  { papers }: Snapshot,
): Paper[] {
  return Array.from({ length: pageCount ?? 1 }, (_, index) => papers?.[index] ?? paper ?? 'ruled');
}

/** Returns the PDF, audio or video file. It has the path of the library item with the same key. */
export function getContentFile(
  context: PathContext,
  { type, fileKey, extension }: AttachmentContent,
): QueuedFile | null {
  if (type === 'notebook' || type === 'book' || !fileKey) return null;
  const path =
    type === 'handout'
      ? getHandoutPath(context, fileKey)
      : getAccountFilePath(context, fileKey, extension ?? type);
  return { key: fileKey, kind: type, path };
}

export function listAttachmentFiles(
  context: PathContext,
  attachment: AttachmentContent,
): QueuedFile[] {
  const { snapshotKey: key } = attachment;
  const snapshotFile: QueuedFile | null = key
    ? { key, kind: 'annotationSnapshot', path: getSnapshotPath(context, key) }
    : null;
  return [getContentFile(context, attachment), snapshotFile].filter((file) => file !== null);
}

/** Resolves to false when the server has neither the file nor the user's backup of it. */
async function downloadKeptFile(context: AccountContext, { key, path }: QueuedFile) {
  for (const fileKey of [key, getBackupKey(context, key)]) {
    try {
      await downloadFile(context, { fileKey, path });
      return true;
    } catch (error) {
      if (!(error instanceof ApiError && error.statusCode === 404)) throw error;
    }
  }
  return false;
}

/** The annotations of a kept attachment still open when its files are gone, on paper. */
async function downloadKeptFiles(context: AccountContext, attachment: Attachment) {
  const keys: (string | null)[] = [];
  for (const file of listAttachmentFiles(context, attachment)) {
    if (await downloadKeptFile(context, file)) keys.push(file.key);
  }
  const getKey = (key: string | null) => (keys.includes(key) ? key : null);
  const { fileKey, snapshotKey } = attachment;
  return { ...attachment, fileKey: getKey(fileKey), snapshotKey: getKey(snapshotKey) };
}

/** Throws a `UserError` when the user can no longer open the attachment. */
export async function requireAttachment({ database }: AccountContext, attachmentId: string) {
  const row = await findAttachment(database, attachmentId);
  if (!row)
    throw new UserError(
      getIntl().formatMessage({
        id: 'messages.attachment.unavailable',
        defaultMessage: 'This attachment is no longer available.',
      }),
    );
  return row;
}

/** Returns a sent or received attachment once all its files are on the device. */
export async function downloadAttachment(
  context: AccountContext,
  attachmentId: string,
): Promise<Attachment> {
  const row = await requireAttachment(context, attachmentId);
  await claimAttachment(context.database, row);
  try {
    if (row.isKept) return await downloadKeptFiles(context, row.data);
    for (const { key, path } of listAttachmentFiles(context, row.data)) {
      await downloadFile(context, { fileKey: key, path });
    }
    return row.data;
  } finally {
    // A removal during the download has deleted the row before the last bytes were written.
    await claimAttachment(context.database, row);
  }
}
