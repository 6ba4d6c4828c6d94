import { findItem, type LibraryItem } from '@/database/library/libraryRepository';
import { listNotebookPages } from '@/database/library/notebookPageRepository';
import type { AttachmentContent, DraftAttachment } from '@/database/schema/messaging';
import { getIntl } from '@/i18n/intl';
import type { AccountContext } from '@/services/common/accountContext';
import {
  createAnnotationSnapshot,
  type SnapshotOptions,
} from '@/services/reader/annotations/annotationSnapshot';
import { createId } from '@/utils/common/createId';
import { UserError } from '@/utils/common/userError';
import { getPaperSize } from '@/utils/reader/paperSize';

import { getSnapshotPath } from './attachmentFiles';

export type AttachableItem = LibraryItem<'notebook' | 'handout' | 'media'>;

export interface SnapshotContext extends AccountContext {
  annotationWriter: { flush(): Promise<boolean> };
  librarySync: { ensureAnnotations(itemId: string): Promise<void> };
}

function getItemContent(item: AttachableItem): AttachmentContent {
  return {
    type: item.type === 'media' ? item.kind : item.type,
    itemId: item.id,
    title: item.title,
    fileKey: item.type === 'notebook' ? null : item.fileKey,
    snapshotKey: null,
    pageCount: item.type === 'media' ? null : item.pageCount,
    firstPageIndex: null,
    paper: item.type === 'notebook' ? item.paper : null,
    ...(item.type === 'notebook' &&
      item.pageHeight && { pageSizes: [getPaperSize(item.pageHeight)] }),
    durationSec: item.type === 'media' ? item.durationSec : null,
    extension: item.type === 'media' ? item.extension : null,
  };
}

/** A handout starts without its annotations, because they may be an answer key. */
export function createDraftAttachment(item: AttachableItem): DraftAttachment {
  return { ...getItemContent(item), selection: { includesAnnotations: item.type === 'notebook' } };
}

/** Waits until all of an item's annotations are in the database. */
export async function waitForAnnotations(context: SnapshotContext, itemId: string): Promise<void> {
  if (!(await context.annotationWriter.flush())) {
    throw new UserError(
      getIntl().formatMessage({
        id: 'messages.attachment.annotationsNotSaved',
        defaultMessage: 'Your latest writing is not saved yet. Free some space and try again.',
      }),
    );
  }
  await context.librarySync.ensureAnnotations(itemId);
}

/** Writes an item's annotations to a new file. Returns its key, or `null` when there are none. */
export async function writeSnapshot(
  context: SnapshotContext,
  itemId: string,
  options?: SnapshotOptions,
): Promise<string | null> {
  await waitForAnnotations(context, itemId);
  const snapshot = await createAnnotationSnapshot(context.database, itemId, options);
  if (snapshot === null) return null;
  const snapshotKey = createId();
  await context.adapters.files.write(getSnapshotPath(context, snapshotKey), snapshot);
  return snapshotKey;
}

async function listSelectedPages(
  { database }: SnapshotContext,
  { id, title }: AttachableItem,
  pageIds?: string[],
) {
  const allPages = await listNotebookPages(database, id);
  const pages = allPages.filter((page) => pageIds?.includes(page.id) ?? true);
  if (pages.length > 0) return pages;
  throw new UserError(
    getIntl().formatMessage(
      {
        id: 'messages.attachment.noPages',
        defaultMessage: 'Choose at least one page of “{title}”.',
      },
      { title },
    ),
  );
}

async function snapshotAttachment(
  context: SnapshotContext,
  { selection, ...content }: DraftAttachment,
): Promise<AttachmentContent> {
  const { type, itemId, title } = content;
  if (!selection || type === 'book') return content;
  const itemType = type === 'audio' || type === 'video' ? 'media' : type;
  const item = await findItem(context.database, itemType, itemId);
  if (!item || item.deletedAt !== null) {
    throw new UserError(
      getIntl().formatMessage(
        {
          id: 'messages.attachment.deleted',
          defaultMessage: '“{title}” is no longer in your library. Remove it, then send again.',
        },
        { title },
      ),
    );
  }
  const pages =
    item.type === 'notebook'
      ? await listSelectedPages(context, item, selection.pageIds)
      : undefined;
  const snapshotKey = selection.includesAnnotations
    ? await writeSnapshot(context, itemId, { pages })
    : null;
  return {
    ...getItemContent(item),
    ...(pages?.[0] && { pageCount: pages.length, paper: pages[0].paper }),
    snapshotKey,
  };
}

/** Snapshots the current content of the attachments. Call it outside a transaction. */
export function snapshotAttachments(
  context: SnapshotContext,
  attachments: DraftAttachment[],
): Promise<AttachmentContent[]> {
  return Promise.all(attachments.map((attachment) => snapshotAttachment(context, attachment)));
}
