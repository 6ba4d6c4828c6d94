import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { libraryItems, notebooks } from '@/database/schema/library';

import type { LibraryItem } from './libraryRepository';

export type NewNotebook = Pick<
  LibraryItem<'notebook'>,
  'id' | 'title' | 'paper' | 'pageCount' | 'collectionId'
> & { coverColor?: string };

export async function insertNotebook(
  transaction: Queryable,
  { id, title, collectionId, paper, pageCount, coverColor }: NewNotebook,
  pageHeight: number | null = null,
): Promise<void> {
  const createdAt = Date.now();
  await transaction
    .insert(libraryItems)
    .values({ id, type: 'notebook', title, collectionId, createdAt });
  await transaction.insert(notebooks).values({
    id,
    paper,
    numberedPageCount: pageCount,
    pageHeight,
    coverColor,
    updatedAt: createdAt,
  });
}

export async function setCoverColor(
  database: Queryable,
  notebookId: string,
  coverColor: string,
): Promise<void> {
  await database.update(notebooks).set({ coverColor }).where(eq(notebooks.id, notebookId));
}
