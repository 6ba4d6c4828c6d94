import { LIMITS, pageIndexSchema } from '@deskleaf/api-client';
import { delay, groupBy, omit, union } from 'es-toolkit';
import { z } from 'zod';

import type { Queryable } from '@/database/database';
import {
  addPageIndexes,
  createPageOrder,
  getPageOrder,
  type NotebookPage,
} from '@/database/library/pageOrder';
import { listAnnotatedPageIds, listPageAnnotations } from '@/database/reader/annotationRepository';
import { annotationSchema, type Annotation } from '@/database/schema/annotations';
import { PAPERS, type Paper } from '@/database/schema/library';
import { getIntl } from '@/i18n/intl';
import { omitAttachmentImage } from '@/services/reader/clips/attachmentClips';
import { UserError } from '@/utils/common/userError';
import { isInPageRange, type PageRange } from '@/utils/library/bookPages';

import { compressPart, decompressPart } from './snapshotCompression';

const PLAIN_VERSION = 2;
const COMPRESSED_VERSION = 3;
/** About one full page. A smaller snapshot stays plain, so that an older app opens it. */
const PLAIN_MAX_BYTES = 256 * 1024;
/** The size limit of a whole snapshot in release 1.0.0, so every page from then fits in a part. */
export const PART_MAX_BYTES = 10 * 1024 ** 2;
/** More than `PART_MAX_BYTES` of valid annotations can hold. */
const PART_MAX_ANNOTATIONS = 100_000;
const VERSION_1_KINDS = ['pen', 'highlighter', 'note'];

const headerSchema = z.object({ version: z.int().min(1) });
// A sent copy has numbered pages, so a snapshot names each page by its index in the copy.
const snapshotAnnotationSchema = annotationSchema
  .omit({ pageId: true })
  .extend({ pageIndex: pageIndexSchema });
const entriesSchema = z.array(z.unknown()).max(PART_MAX_ANNOTATIONS);
const papersSchema = z.object({
  papers: z.array(z.enum(PAPERS)).optional(),
});
const compressedSchema = papersSchema.extend({
  /** Each page's annotations, compressed on their own. */
  parts: z.array(z.string()).max(LIMITS.bookMaxPages),
});
const plainSchema = papersSchema.extend({ annotations: entriesSchema });

type SnapshotAnnotation = z.infer<typeof snapshotAnnotationSchema>;

export interface Snapshot {
  annotations: Annotation[];
  /** Each page's paper, when the pages of a notebook differ in it. */
  papers?: Paper[];
}

export interface ParseOptions {
  /** Keeps only the annotations that show an image, and parses no part that has none. */
  isImagesOnly?: boolean;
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
function getPlainVersion(annotations: SnapshotAnnotation[], papers?: Paper[]): number {
  const hasNewerKind = annotations.some(({ content }) => !VERSION_1_KINDS.includes(content.kind));
  return hasNewerKind || papers ? PLAIN_VERSION : 1;
}

function assertSendable(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes <= maxBytes) return;
  throw new UserError(
    getIntl().formatMessage({
      id: 'reader.snapshot.tooLarge',
      defaultMessage: 'There is too much writing in this to send it.',
    }),
  );
}

/** Reads and compresses a page at a time, so that a long notebook neither fills memory nor blocks. */
async function encodePages(
  database: Queryable,
  itemId: string,
  { pageRange, pages, base }: SnapshotOptions,
) {
  const pageOrder = pages
    ? createPageOrder(pages.map(({ id }) => id))
    : await getPageOrder(database, itemId);
  const baseByPageId = groupBy(base?.annotations ?? [], ({ pageId }) => pageId);
  const pageIds = union(Object.keys(baseByPageId), await listAnnotatedPageIds(database, itemId));
  const pageRows = pageIds.map((pageId) => ({ pageId }));
  const parts: string[] = [];
  const leadingAnnotations: SnapshotAnnotation[] = [];
  let sizeBytes = 0;
  for (const { pageId, pageIndex } of addPageIndexes(pageOrder, pageRows)) {
    if (pageRange && !isInPageRange(pageRange, pageIndex)) continue;
    const annotations = (baseByPageId[pageId] ?? [])
      .concat(await listPageAnnotations(database, itemId, pageId))
      .map((annotation) => ({ ...omit(omitAttachmentImage(annotation), ['pageId']), pageIndex }));
    const bytes = new TextEncoder().encode(JSON.stringify(annotations));
    assertSendable(bytes.length, PART_MAX_BYTES);
    sizeBytes += bytes.length;
    assertSendable(sizeBytes, LIMITS.annotationSnapshotMaxDecompressedBytes);
    parts.push(compressPart(bytes));
    if (sizeBytes <= PLAIN_MAX_BYTES) leadingAnnotations.push(...annotations);
  }
  return sizeBytes <= PLAIN_MAX_BYTES ? { annotations: leadingAnnotations } : { parts };
}

/** Returns the text of the item's snapshot file, or `null` when the file would be empty. */
export async function createAnnotationSnapshot(
  database: Queryable,
  itemId: string,
  options: SnapshotOptions = {},
): Promise<string | null> {
  const pagePapers = options.pages?.map(({ paper }) => paper);
  const papers = new Set(pagePapers).size > 1 ? pagePapers : options.base?.papers;
  const { annotations, parts } = await encodePages(database, itemId, options);
  if (annotations) {
    if (annotations.length === 0 && !papers) return null;
    return JSON.stringify({ version: getPlainVersion(annotations, papers), annotations, papers });
  }
  const snapshot = JSON.stringify({ version: COMPRESSED_VERSION, parts, papers });
  // Base64 has one byte for each character.
  assertSendable(snapshot.length, LIMITS.annotationSnapshotMaxBytes);
  return snapshot;
}

/** Throws at the first invalid entry, where an array schema would collect an issue for each. */
function parseAnnotations(entries: unknown[], { isImagesOnly }: ParseOptions): Annotation[] {
  return entries.flatMap((entry) => {
    const { pageIndex, ...annotation } = snapshotAnnotationSchema.parse(entry);
    if (isImagesOnly && !('fileKey' in annotation.content)) return [];
    return { ...annotation, pageId: String(pageIndex) };
  });
}

async function decodeParts(parts: string[], options: ParseOptions): Promise<Annotation[]> {
  const pages: Annotation[][] = [];
  let remainingBytes: number = LIMITS.annotationSnapshotMaxDecompressedBytes;
  for (const part of parts) {
    const bytes = decompressPart(part, Math.min(remainingBytes, PART_MAX_BYTES));
    remainingBytes -= bytes.length;
    const json = new TextDecoder().decode(bytes);
    if (!options.isImagesOnly || json.includes('"fileKey"'))
      pages.push(parseAnnotations(entriesSchema.parse(JSON.parse(json)), options));
    // Lets touches and rendering run between pages.
    await delay(0);
  }
  return pages.flat();
}

/** Validates a snapshot from another device. It rejects with a `UserError` when it is unusable. */
export async function parseAnnotationSnapshot(
  snapshot: string,
  options: ParseOptions = {},
): Promise<Snapshot> {
  try {
    const json: unknown = JSON.parse(snapshot);
    const { version } = headerSchema.parse(json);
    if (version <= PLAIN_VERSION) {
      const { annotations, papers } = plainSchema.parse(json);
      return { annotations: parseAnnotations(annotations, options), papers };
    }
    if (version === COMPRESSED_VERSION) {
      const { parts, papers } = compressedSchema.parse(json);
      return { annotations: await decodeParts(parts, options), papers };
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
