import { LIMITS, pageIndexSchema } from '@deskleaf/api-client';
import { omit } from 'es-toolkit';
import { z } from 'zod';

import type { Queryable } from '@/database/database';
import {
  addPageIndexes,
  createPageOrder,
  getPageOrder,
  type NotebookPage,
} from '@/database/library/pageOrder';
import { listItemAnnotations } from '@/database/reader/annotationRepository';
import { annotationSchema, type Annotation } from '@/database/schema/annotations';
import { PAPERS, type Paper } from '@/database/schema/library';
import { getIntl } from '@/i18n/intl';
import { UserError } from '@/utils/common/userError';
import { isInPageRange, type PageRange } from '@/utils/library/bookPages';

const SNAPSHOT_VERSION = 2;
const VERSION_1_KINDS = ['pen', 'highlighter', 'note'];

const headerSchema = z.object({ version: z.int().min(1) });
// A sent copy has numbered pages, so a snapshot names each page by its index in the copy.
const snapshotSchema = z.object({
  annotations: z.array(
    annotationSchema.omit({ pageId: true }).extend({ pageIndex: pageIndexSchema }),
  ),
  papers: z.array(z.enum(PAPERS)).optional(),
});

export interface Snapshot {
  annotations: Annotation[];
  /** Each page's paper, when the pages of a notebook differ in it. */
  papers?: Paper[];
}

export interface SnapshotOptions {
  /** Leaves out the annotations of all other pages. */
  pageRange?: PageRange;
  /** The notebook pages that the copy consists of, in order. By default, all of them. */
  pages?: NotebookPage[];
  /** Somebody else's snapshot, whose annotations go under the item's own. */
  base?: Snapshot;
}

/** Uses the oldest version that can hold the content, so that an older app opens what it can show. */
function getSnapshotVersion({ annotations, papers }: Snapshot): number {
  const hasNewerKind = annotations.some(({ content }) => !VERSION_1_KINDS.includes(content.kind));
  return hasNewerKind || papers ? SNAPSHOT_VERSION : 1;
}

/** Returns the text of the item's snapshot file, or `null` when the file would be empty. */
export async function createAnnotationSnapshot(
  database: Queryable,
  itemId: string,
  { pageRange, pages, base }: SnapshotOptions = {},
): Promise<string | null> {
  const pageOrder = pages
    ? createPageOrder(pages.map(({ id }) => id))
    : await getPageOrder(database, itemId);
  const pagePapers = pages?.map(({ paper }) => paper);
  const papers = new Set(pagePapers).size > 1 ? pagePapers : base?.papers;
  const annotations = addPageIndexes(pageOrder, [
    ...(base?.annotations ?? []),
    ...(await listItemAnnotations(database, itemId)),
  ]).filter(({ pageIndex }) => !pageRange || isInPageRange(pageRange, pageIndex));
  if (annotations.length === 0 && !papers) return null;
  const snapshot = JSON.stringify({
    version: getSnapshotVersion({ annotations, papers }),
    annotations: annotations.map((annotation) => omit(annotation, ['pageId'])),
    papers,
  });
  if (new TextEncoder().encode(snapshot).length > LIMITS.annotationSnapshotMaxBytes) {
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.snapshot.tooLarge',
        defaultMessage: 'There is too much writing in this to send it.',
      }),
    );
  }
  return snapshot;
}

/** Validates a snapshot from another device. It throws a `UserError` when it is unusable. */
export function parseAnnotationSnapshot(snapshot: string): Snapshot {
  try {
    const json: unknown = JSON.parse(snapshot);
    if (headerSchema.parse(json).version <= SNAPSHOT_VERSION) {
      const { annotations, papers } = snapshotSchema.parse(json);
      return {
        annotations: annotations.map(({ pageIndex, ...annotation }) => ({
          ...annotation,
          pageId: String(pageIndex),
        })),
        papers,
      };
    }
  } catch (cause) {
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.snapshot.damaged',
        defaultMessage: 'The writing on this copy is damaged. Ask the sender to send it again.',
      }),
      {
        cause,
      },
    );
  }
  throw new UserError(
    getIntl().formatMessage({
      id: 'reader.snapshot.updateRequired',
      defaultMessage: 'Update Deskleaf to open this copy.',
    }),
  );
}
