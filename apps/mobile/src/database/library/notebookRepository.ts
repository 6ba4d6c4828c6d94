import type { Queryable } from '@/database/database';
import { libraryItems, notebooks } from '@/database/schema/library';

import type { LibraryItem } from './libraryRepository';

export type NewNotebook = Pick<
  LibraryItem<'notebook'>,
  'id' | 'title' | 'paper' | 'pageCount' | 'collectionId'
>;

export async function insertNotebook(
  transaction: Queryable,
  { id, title, collectionId, paper, pageCount }: NewNotebook,
  pageHeight: number | null = null,
): Promise<void> {
  const createdAt = Date.now();
  await transaction
    .insert(libraryItems)
    .values({ id, type: 'notebook', title, collectionId, createdAt });
  await transaction
    .insert(notebooks)
    .values({ id, paper, numberedPageCount: pageCount, pageHeight, updatedAt: createdAt });
}
