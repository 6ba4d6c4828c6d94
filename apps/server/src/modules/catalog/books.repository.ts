import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import {
  bookLicences,
  type CatalogBookRow,
  catalogBooks,
  type CatalogExtraRow,
  catalogExtras,
  catalogPages,
} from '../../database/schema/catalog.schema.js';
import type { PageText } from './dto/book-text.dto.js';
import type { PageRef } from './dto/catalog-book.dto.js';

@Injectable()
export class BooksRepository {
  constructor(private readonly database: Database) {}

  async findLicensedBook(ownerId: string, bookId: string): Promise<CatalogBookRow | undefined> {
    const [book] = await this.database
      .select(getTableColumns(catalogBooks))
      .from(catalogBooks)
      .innerJoin(bookLicences, eq(bookLicences.catalogBookId, catalogBooks.id))
      .where(and(eq(catalogBooks.id, bookId), eq(bookLicences.ownerId, ownerId)));
    return book;
  }

  findPages(bookId: string): Promise<PageRef[]> {
    const { index, label, width, height, imageKey, zoomImageKey, thumbnailKey, sizeBytes } =
      catalogPages;
    return this.database
      .select({ index, label, width, height, imageKey, zoomImageKey, thumbnailKey, sizeBytes })
      .from(catalogPages)
      .where(eq(catalogPages.catalogBookId, bookId))
      .orderBy(index);
  }

  findPageTexts(bookId: string): Promise<PageText[]> {
    return this.database
      .select({ index: catalogPages.index, text: catalogPages.text })
      .from(catalogPages)
      .where(eq(catalogPages.catalogBookId, bookId))
      .orderBy(catalogPages.index);
  }

  findExtras(bookId: string): Promise<CatalogExtraRow[]> {
    return this.database
      .select()
      .from(catalogExtras)
      .where(eq(catalogExtras.catalogBookId, bookId))
      .orderBy(catalogExtras.pageIndex, catalogExtras.sortIndex);
  }
}
