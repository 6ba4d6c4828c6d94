import { Injectable } from '@nestjs/common';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { libraryItems } from '../../database/schema/library.schema.js';

type FileItem = Pick<typeof libraryItems.$inferSelect, 'id' | 'ownerId' | 'title' | 'fileKey'>;

/** Keeps the rows behind `/handouts` and `/media` consistent with their synced records. */
@Injectable()
export class FileItemsRepository {
  /** Resolves to whether the row is new. */
  async saveItem(transaction: Transaction, item: FileItem): Promise<boolean> {
    const { id, ownerId, title } = libraryItems;
    await transaction
      .update(libraryItems)
      .set({ title: item.title, updatedAt: sql`now()` })
      .where(and(eq(id, item.id), eq(ownerId, item.ownerId), ne(title, item.title)));
    const { rowCount } = await transaction.insert(libraryItems).values(item).onConflictDoNothing();
    return rowCount === 1;
  }

  /** Resolves to whether no item uses the file any more. */
  async deleteItem(transaction: Transaction, item: Omit<FileItem, 'title'>): Promise<boolean> {
    const usesFile = eq(libraryItems.fileKey, item.fileKey);
    await transaction
      .delete(libraryItems)
      .where(and(eq(libraryItems.id, item.id), eq(libraryItems.ownerId, item.ownerId), usesFile));
    return (await transaction.$count(libraryItems, usesFile)) === 0;
  }
}
