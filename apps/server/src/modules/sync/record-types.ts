import { z } from 'zod';
import { LIMITS } from '../../common/limits.js';
import { PAPERS } from '../../common/papers.js';
import type { RecordType } from '../../database/schema/sync.schema.js';
import {
  annotationDataSchema,
  colorSchema,
  pageIdSchema,
  pageIndexSchema,
} from './annotation-schema.js';
import type { SyncChange } from './dto/sync.dto.js';

export const COLLECTION_TABS = ['books', 'notebooks', 'handouts'] as const;

/** The data of an erased annotation. Unlike null, it is final. */
export const ERASED_DATA = JSON.stringify({ isErased: true });

const MAX_DATE_MS = 8.64e15;
const BOOK_TITLE_MAX_LENGTH = 1000;
const SORT_KEY_MAX_LENGTH = 2000;

const idSchema = z.uuid().lowercase();
const timestampSchema = z.int().min(-MAX_DATE_MS).max(MAX_DATE_MS);

/** `maxLength` counts code points, as the validators of the other routes do. */
function createNameSchema(maxLength: number) {
  return z.string().regex(new RegExp(`^[^\\0]{1,${maxLength}}$`, 'u'));
}

const itemBaseSchema = z.object({
  title: createNameSchema(LIMITS.titleMaxLength),
  collectionId: idSchema.nullable(),
  createdAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

const fileItemSchema = itemBaseSchema.extend({ fileKey: idSchema, sizeBytes: z.int().min(0) });

// Devices build a file path from it.
const extensionSchema = z.string().regex(/^[a-z0-9]{1,10}$/i);
const pageSizesSchema = z.array(
  z.object({ width: z.number().positive(), height: z.number().positive() }),
);

const itemSchema = z.discriminatedUnion('type', [
  itemBaseSchema.extend({
    type: z.literal('book'),
    title: createNameSchema(BOOK_TITLE_MAX_LENGTH),
  }),
  itemBaseSchema.extend({
    type: z.literal('notebook'),
    paper: z.enum(PAPERS),
    // The count of numbered pages, deleted ones included.
    // A notebook that replaces a removed attachment has that attachment's page count and shape.
    pageCount: z.int().min(1).max(LIMITS.handoutMaxPages),
    pageHeight: z.int().min(1).max(LIMITS.notebookMaxPageHeight).nullish(),
    coverColor: colorSchema.nullish(),
    updatedAt: timestampSchema,
  }),
  fileItemSchema.extend({
    type: z.literal('handout'),
    pageCount: z.int().min(1).max(LIMITS.handoutMaxPages),
    pageSizes: pageSizesSchema,
  }),
  fileItemSchema.extend({
    type: z.literal('media'),
    kind: z.enum(['audio', 'video']),
    extension: extensionSchema,
    durationSec: z.number().min(0),
  }),
]);

// API version 1 has only numbered pages, which it names by `pageIndex`.
const version1PageSchema = z.object({ pageIndex: pageIndexSchema });

const annotationSchema = z.union([
  z.object({ isErased: z.literal(true) }),
  annotationDataSchema.extend({
    revision: z.int32().min(1).optional(),
    editedAt: timestampSchema.optional(),
  }),
  version1PageSchema.extend(annotationDataSchema.pick({ zIndex: true, content: true }).shape),
]);

const readingPositionSchema = z.union([
  z.object({ pageId: pageIdSchema, openedAt: timestampSchema }),
  version1PageSchema.extend({ openedAt: timestampSchema }),
]);

const notebookPageSchema = z.object({
  // Devices calculate with it, and fractional-indexing throws on a key of any other form.
  sortKey: z
    .string()
    .max(SORT_KEY_MAX_LENGTH)
    .regex(/^(c[0-9A-Za-z]{3}|d[0-9A-Za-z]{4}|e[0-9A-Za-z]{5})([0-9A-Za-z]*[1-9A-Za-z])?$/),
  paper: z.enum(PAPERS),
  isDeleted: z.boolean(),
});

const collectionSchema = z.object({
  tab: z.enum(COLLECTION_TABS),
  name: createNameSchema(LIMITS.collectionNameMaxLength),
  createdAt: timestampSchema,
});

/** Describes an attachment that the user annotated, so that it opens without its message. */
const annotatedAttachmentSchema = z.object({
  messageId: idSchema,
  senderName: z.string(),
  isFromTeacher: z.boolean().default(false),
  data: z.object({
    id: idSchema,
    type: z.enum(['notebook', 'handout', 'book']),
    itemId: idSchema,
    title: createNameSchema(LIMITS.titleMaxLength),
    fileKey: idSchema.nullable(),
    snapshotKey: idSchema.nullable(),
    pageCount: z.int().min(1).nullable(),
    firstPageIndex: pageIndexSchema.nullable(),
    pageSizes: pageSizesSchema.nullable(),
    paper: z.enum(PAPERS).nullable(),
    durationSec: z.int().nullable(),
    sizeBytes: z.int().min(0).nullable(),
    mimeType: z.string().nullable(),
    extension: extensionSchema.nullable(),
  }),
});

/** A new synced table needs one line here and a RecordType. Its records then merge by order of arrival. */
const DATA_SCHEMAS = {
  item: itemSchema.nullable(),
  collection: collectionSchema.nullable(),
  annotation: annotationSchema,
  notebookPage: notebookPageSchema,
  readingPosition: readingPositionSchema.nullable(),
  bookmark: z.object({}).nullable(),
  annotatedAttachment: annotatedAttachmentSchema.nullable(),
} satisfies Record<RecordType, z.ZodType>;

export type ItemData = z.infer<typeof itemSchema>;
export type PageData = z.infer<typeof notebookPageSchema>;
export type CollectionData = z.infer<typeof collectionSchema>;

/** A change whose `data` has passed its type's schema. */
export type ValidChange = SyncChange & { type: RecordType };

function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(DATA_SCHEMAS, type);
}

/** Returns the page ID within the ID of a bookmark or page record. */
export function getRecordPageId(recordId: string): string {
  return recordId.slice(recordId.indexOf(':') + 1);
}

/** An annotation has an ID of its own, and that of a bookmark or page is `<itemId>:<pageId>`. */
function hasValidIds({ type, id, itemId }: SyncChange): boolean {
  if (!idSchema.safeParse(itemId).success) return false;
  if (type === 'annotation') return idSchema.safeParse(id).success;
  if (type === 'bookmark' || type === 'notebookPage') {
    return id.startsWith(`${itemId}:`) && pageIdSchema.safeParse(getRecordPageId(id)).success;
  }
  return id === itemId;
}

/** Returns the change with its data in canonical form, or undefined when it is invalid. */
export function validateChange(change: SyncChange): ValidChange | undefined {
  const { type } = change;
  const json = change.data ?? 'null';
  if (!isRecordType(type) || !hasValidIds(change)) return undefined;
  try {
    const value = DATA_SCHEMAS[type].parse(JSON.parse(json));
    const data = value && JSON.stringify(value);
    // The canonical form can be the longer one (1e6 becomes 1000000), and must fit in a page.
    if (Buffer.byteLength(data ?? '') > LIMITS.syncRecordMaxBytes) return undefined;
    return { ...change, type, data };
  } catch {
    return undefined;
  }
}

/** Captures the page ID in an annotation's canonical data, which starts with it. Also valid in SQL. */
export const ANNOTATION_PAGE_PATTERN = /^\{"page(?:Id|Index)":"?([^",]+)/;

/** Returns undefined for an erased annotation. */
export function getAnnotationPageId(data: string): string | undefined {
  return ANNOTATION_PAGE_PATTERN.exec(data)?.[1];
}

/** Returns how often an annotation was updated. The text search spares parsing each stroke. */
export function getRevision(data: string | null): number {
  if (!data?.includes('"revision":')) return 0;
  return (JSON.parse(data) as { revision?: number }).revision ?? 0;
}

export function parseItemData(data: string | null | undefined): ItemData | null {
  return data ? (JSON.parse(data) as ItemData) : null;
}
