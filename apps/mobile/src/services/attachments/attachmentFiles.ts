import { claimAttachment, type Attachment } from '../../database/attachmentRepository';
import type { Annotation } from '../../database/schema/annotations';
import type { AttachmentContent } from '../../database/schema/messaging';
import type { QueuedFile } from '../../database/schema/sendQueue';
import { UserError } from '../../utils/userError';
import type { AccountContext } from '../accountContext';
import { parseAnnotationSnapshot } from '../annotations/annotationSnapshot';
import { downloadFile } from '../downloadFile';
import { getAccountFilePath } from '../filePaths';
import { getHandoutPath } from '../library/itemFiles';

type PathContext = Pick<AccountContext, 'directoryPath'>;

export function getSnapshotDirectoryPath({ directoryPath }: PathContext): string {
  return `${directoryPath}/snapshots`;
}

export function getSnapshotPath(context: PathContext, snapshotKey: string): string {
  return `${getSnapshotDirectoryPath(context)}/${snapshotKey}`;
}

/** Linked pages open the user's own book. Pages that carry writing open as a copy of their own. */
export function isBookLink({ type, snapshotKey }: AttachmentContent): boolean {
  return type === 'book' && snapshotKey === null;
}

/** Returns the sender's annotations of a downloaded attachment. */
export async function readSnapshot(
  context: AccountContext,
  { snapshotKey }: AttachmentContent,
): Promise<Annotation[]> {
  if (!snapshotKey) return [];
  return parseAnnotationSnapshot(
    await context.adapters.files.readText(getSnapshotPath(context, snapshotKey)),
  );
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

/** Returns a sent or received attachment once all its files are on the device. */
export async function downloadAttachment(
  context: AccountContext,
  attachmentId: string,
): Promise<Attachment> {
  const attachment = await context.database.runTransaction((transaction) =>
    claimAttachment(transaction, attachmentId),
  );
  if (!attachment) throw new UserError('This attachment is no longer available.');
  for (const { key, path } of listAttachmentFiles(context, attachment)) {
    await downloadFile(context, { fileKey: key, path });
  }
  return attachment;
}
