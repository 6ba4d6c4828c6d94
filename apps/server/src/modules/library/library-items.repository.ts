import { Injectable } from '@nestjs/common';
import { desc, eq, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../database/database.js';
import { type FileRow, files } from '../../database/schema/files.schema.js';
import { type LibraryItemRow, libraryItems } from '../../database/schema/library.schema.js';

export interface ItemWithFile {
  item: LibraryItemRow;
  file: FileRow;
}

@Injectable()
export class LibraryItemsRepository {
  constructor(private readonly database: Database) {}

  findByOwner(ownerId: string): Promise<ItemWithFile[]> {
    return this.selectItems()
      .where(eq(libraryItems.ownerId, ownerId))
      .orderBy(desc(libraryItems.createdAt));
  }

  async findItem(id: string): Promise<ItemWithFile | undefined> {
    const [row] = await this.selectItems().where(eq(libraryItems.id, id));
    return row;
  }

  async insertItem(
    transaction: Transaction,
    values: typeof libraryItems.$inferInsert,
  ): Promise<void> {
    await transaction.insert(libraryItems).values(values);
  }

  async setTitle(id: string, title: string): Promise<void> {
    await this.database
      .update(libraryItems)
      .set({ title, updatedAt: sql`now()` })
      .where(eq(libraryItems.id, id));
  }

  /** Resolves to whether the item existed. */
  async deleteItem(transaction: Transaction, id: string): Promise<boolean> {
    const { rowCount } = await transaction.delete(libraryItems).where(eq(libraryItems.id, id));
    return rowCount === 1;
  }

  private selectItems() {
    return this.database
      .select({ item: libraryItems, file: files })
      .from(libraryItems)
      .innerJoin(files, eq(files.key, libraryItems.fileKey));
  }
}
