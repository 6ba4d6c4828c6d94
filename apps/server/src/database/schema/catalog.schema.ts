import {
  doublePrecision,
  bigint,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../columns.js';
import { profiles } from './auth.schema.js';

export const EXTRA_KINDS = ['listen', 'watch', 'play'] as const;
export const extraKindEnum = pgEnum('extra_kind', EXTRA_KINDS);

export const EXTRA_MEDIA_KINDS = ['audio', 'image', 'video'] as const;

export interface StoredOutlineEntry {
  title: string;
  pageIndex: number;
  depth: number;
}

export interface StoredExtraMedia {
  key: string;
  kind: (typeof EXTRA_MEDIA_KINDS)[number];
  mimeType: string;
  extension: string;
  sizeBytes: number;
  durationSec: number | null;
  caption: string | null;
}

// Every key below names a row of `files` whose catalogBookId is the book's ID.

export const catalogBooks = pgTable('catalog_books', {
  id: uuid().primaryKey().defaultRandom(),
  title: text().notNull(),
  subtitle: text(),
  subject: text().notNull(),
  grade: integer().notNull(),
  language: text().notNull(),
  coverKey: uuid().notNull(),
  pageCount: integer().notNull(),
  outline: jsonb().$type<StoredOutlineEntry[]>().notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

function createCatalogBookIdColumn() {
  return uuid()
    .notNull()
    .references(() => catalogBooks.id, { onDelete: 'cascade' });
}

export const catalogPages = pgTable(
  'catalog_pages',
  {
    catalogBookId: createCatalogBookIdColumn(),
    index: integer().notNull(),
    label: text().notNull(),
    width: doublePrecision().notNull(),
    height: doublePrecision().notNull(),
    imageKey: uuid().notNull(),
    zoomImageKey: uuid().notNull(),
    thumbnailKey: uuid().notNull(),
    sizeBytes: integer().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.catalogBookId, table.index] })],
);

export const catalogExtras = pgTable(
  'catalog_extras',
  {
    id: uuid().primaryKey().defaultRandom(),
    catalogBookId: createCatalogBookIdColumn(),
    /** The extra's index in book.json, which orders the extras of one page. */
    sortIndex: integer().notNull(),
    pageIndex: integer().notNull(),
    kind: extraKindEnum().notNull(),
    title: text().notNull(),
    markerPosition: doublePrecision(),
    media: jsonb().$type<StoredExtraMedia[]>().notNull(),
    gamePackageKey: uuid(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.catalogBookId)],
);

export const bookCodes = pgTable('book_codes', {
  /** In upper case, without separators. */
  code: text().primaryKey(),
  catalogBookId: createCatalogBookIdColumn(),
  redeemedBy: uuid().references(() => profiles.id),
  /** Tells a retry of the redeeming request from a new entry of the code. */
  redeemRequestId: uuid(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export const bookLicences = pgTable(
  'book_licences',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    catalogBookId: createCatalogBookIdColumn(),
    addedAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [unique('book_licences_owner_book_unique').on(table.ownerId, table.catalogBookId)],
);

export type CatalogBookRow = typeof catalogBooks.$inferSelect;
export type BookLicenceRow = typeof bookLicences.$inferSelect;
export type CatalogExtraRow = typeof catalogExtras.$inferSelect;
