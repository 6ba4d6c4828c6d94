import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { BooksRepository } from './books.repository.js';
import type { CatalogBookRow } from '../../database/schema/catalog.schema.js';
import type { BookText } from './dto/book-text.dto.js';
import { type CatalogBook, toBookSummary, toExtra } from './dto/catalog-book.dto.js';

@Injectable()
export class BooksService {
  constructor(private readonly books: BooksRepository) {}

  async getBook(userId: string, bookId: string): Promise<CatalogBook> {
    const book = await this.getLicensedBook(userId, bookId);
    const [pages, extras] = await Promise.all([
      this.books.findPages(bookId),
      this.books.findExtras(bookId),
    ]);
    return { ...toBookSummary(book), pages, outline: book.outline, extras: extras.map(toExtra) };
  }

  async getBookText(userId: string, bookId: string): Promise<BookText> {
    await this.getLicensedBook(userId, bookId);
    return { pages: await this.books.findPageTexts(bookId) };
  }

  private async getLicensedBook(userId: string, bookId: string): Promise<CatalogBookRow> {
    const book = await this.books.findLicensedBook(userId, bookId);
    if (!book) throw new ApiException('book_not_found');
    return book;
  }
}
