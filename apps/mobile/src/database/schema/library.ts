import type { Schemas } from '@deskleaf/api-client';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Timestamps are epoch milliseconds from the device clock; they order lists and decide nothing else.

export type LibraryItemType = 'book' | 'notebook' | 'handout' | 'media';
export const PAPERS = ['ruled', 'squared'] as const;
export type Paper = (typeof PAPERS)[number];
/** `uploading` lasts from entering the send queue, even offline, until the server answers. */
export type UploadState = 'local' | 'uploading' | 'synced' | 'failed';

/** The `deletedAt` of an item that is deleted for good. Its rows stay until the server agrees. */
export const PURGE_REQUESTED = 0;

export interface PageSize {
  width: number;
  height: number;
}

export const collections = sqliteTable('collections', {
  id: text().primaryKey(),
  tab: text().$type<'books' | 'notebooks' | 'handouts'>().notNull(),
  name: text().notNull(),
  createdAt: integer().notNull(),
});

/** What every shelf item has. The table of its `type` holds the rest under the same ID. */
export const libraryItems = sqliteTable(
  'library_items',
  {
    id: text().primaryKey(),
    type: text().$type<LibraryItemType>().notNull(),
    title: text().notNull(),
    collectionId: text().references(() => collections.id, { onDelete: 'set null' }),
    createdAt: integer().notNull(),
    /** Set on a deleted item and on a hidden book. */
    deletedAt: integer(),
  },
  (table) => [index('library_items_type_index').on(table.type, table.createdAt)],
);

function createItemIdColumn() {
  return text()
    .primaryKey()
    .references(() => libraryItems.id, { onDelete: 'cascade' });
}

/** A licensed book. Its ID is the catalogue book's ID. */
export const books = sqliteTable('books', {
  id: createItemIdColumn(),
  licenceId: text().notNull(),
  subtitle: text(),
  subject: text().notNull(),
  grade: integer().notNull(),
  language: text().notNull(),
  coverKey: text().notNull(),
  pageCount: integer().notNull(),
  /** True from the request for a download until it completes, so that a restart resumes it. */
  isDownloadPending: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Kept apart from `books` so that listing the shelf never reads a book's page list. */
export const bookContents = sqliteTable('book_contents', {
  id: createItemIdColumn(),
  content: text({ mode: 'json' })
    .$type<Pick<Schemas['CatalogBook'], 'pages' | 'outline' | 'extras'>>()
    .notNull(),
});

export const notebooks = sqliteTable('notebooks', {
  id: createItemIdColumn(),
  paper: text().$type<Paper>().notNull(),
  /** In points at the width of A4, or `null` for A4. */
  pageHeight: integer(),
  /** `null` for the colour that follows from the notebook's ID. */
  coverColor: text(),
  /** Counts the pages with the IDs "0", "1" and so on, deleted ones included. */
  numberedPageCount: integer('page_count').notNull(),
  updatedAt: integer().notNull(),
});

/** Has a row for each inserted page, and for each numbered page that the user has changed. */
export const notebookPages = sqliteTable(
  'notebook_pages',
  {
    itemId: text().notNull(),
    id: text().notNull(),
    /** A fractional index. Equal keys are ordered by `id`. */
    sortKey: text().notNull(),
    paper: text().$type<Paper>().notNull(),
    /** A deleted page keeps its annotations, so that it can return. */
    isDeleted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.id] })],
);

export const handouts = sqliteTable('handouts', {
  id: createItemIdColumn(),
  fileKey: text().notNull(),
  sizeBytes: integer().notNull(),
  pageCount: integer().notNull(),
  /** In points, as displayed: after each page's crop box and rotation. */
  pageSizes: text({ mode: 'json' }).$type<PageSize[]>().notNull(),
  uploadState: text().$type<UploadState>().notNull(),
});

export const mediaItems = sqliteTable('media_items', {
  id: createItemIdColumn(),
  kind: text().$type<'audio' | 'video'>().notNull(),
  fileKey: text().notNull(),
  /** Without the dot. iOS selects a decoder by the file name's extension. */
  extension: text().notNull(),
  sizeBytes: integer().notNull(),
  durationSec: real().notNull(),
  shared: integer({ mode: 'boolean' }).notNull(),
  uploadState: text().$type<UploadState>().notNull(),
});

/** `itemId` is a library item or a received attachment. */
export const readingPositions = sqliteTable('reading_positions', {
  itemId: text().primaryKey(),
  pageId: text().notNull(),
  openedAt: integer().notNull(),
});
