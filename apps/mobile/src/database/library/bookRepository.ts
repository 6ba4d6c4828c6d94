import type { Schemas } from '@deskleaf/api-client';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { bookContents, books, libraryItems } from '@/database/schema/library';

export type BookContent = (typeof bookContents.$inferSelect)['content'];

/** Adds the books that the device does not have. Existing books keep their local state. */
export async function insertNewLicences(
  transaction: Queryable,
  licences: Schemas['BookLicence'][],
): Promise<void> {
  const existingRows = await transaction.select({ id: books.id }).from(books);
  const existingIds = new Set(existingRows.map(({ id }) => id));
  for (const { id: licenceId, addedAt, book } of licences) {
    if (existingIds.has(book.id)) continue;
    await transaction
      .insert(libraryItems)
      .values({ id: book.id, type: 'book', title: book.title, createdAt: Date.parse(addedAt) });
    await transaction.insert(books).values({ ...book, licenceId });
  }
}

export async function findBookContent(
  database: Queryable,
  bookId: string,
): Promise<BookContent | null> {
  const [row] = await database.select().from(bookContents).where(eq(bookContents.id, bookId));
  return row?.content ?? null;
}

export async function insertBookContent(
  database: Queryable,
  bookId: string,
  content: BookContent,
): Promise<void> {
  await database.insert(bookContents).values({ id: bookId, content }).onConflictDoNothing();
}

export async function setDownloadPending(
  database: Queryable,
  bookId: string,
  isDownloadPending: boolean,
): Promise<void> {
  await database.update(books).set({ isDownloadPending }).where(eq(books.id, bookId));
}

export async function listPendingDownloadIds(database: Queryable): Promise<string[]> {
  const rows = await database
    .select({ id: books.id })
    .from(books)
    .where(eq(books.isDownloadPending, true));
  return rows.map(({ id }) => id);
}
