import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Database, type Transaction } from '../../database/database.js';
import {
  bookCodes,
  type BookLicenceRow,
  bookLicences,
  catalogBooks,
} from '../../database/schema/catalog.schema.js';
import type { LicensedBookRow } from './dto/book-licence.dto.js';

const { id, title, subtitle, subject, grade, language, coverKey, pageCount } = catalogBooks;
const bookSummaryColumns = { id, title, subtitle, subject, grade, language, coverKey, pageCount };

@Injectable()
export class LicencesRepository {
  constructor(private readonly database: Database) {}

  findByOwner(ownerId: string): Promise<LicensedBookRow[]> {
    return this.database
      .select({ licence: bookLicences, book: bookSummaryColumns })
      .from(bookLicences)
      .innerJoin(catalogBooks, eq(catalogBooks.id, bookLicences.catalogBookId))
      .where(eq(bookLicences.ownerId, ownerId))
      .orderBy(desc(bookLicences.addedAt));
  }

  async findLicence(
    transaction: Transaction,
    ownerId: string,
    catalogBookId: string,
  ): Promise<BookLicenceRow | undefined> {
    const [licence] = await transaction
      .select()
      .from(bookLicences)
      .where(and(eq(bookLicences.ownerId, ownerId), eq(bookLicences.catalogBookId, catalogBookId)));
    return licence;
  }

  async lockCode(transaction: Transaction, code: string) {
    const [bookCode] = await transaction
      .select({
        redeemedBy: bookCodes.redeemedBy,
        redeemRequestId: bookCodes.redeemRequestId,
        book: bookSummaryColumns,
      })
      .from(bookCodes)
      .innerJoin(catalogBooks, eq(catalogBooks.id, bookCodes.catalogBookId))
      .where(eq(bookCodes.code, code))
      .for('update', { of: bookCodes });
    return bookCode;
  }

  async markCodeRedeemed(
    transaction: Transaction,
    code: string,
    ownerId: string,
    requestId?: string,
  ): Promise<void> {
    await transaction
      .update(bookCodes)
      .set({ redeemedBy: ownerId, redeemRequestId: requestId })
      .where(eq(bookCodes.code, code));
  }

  /** Resolves to undefined when the owner already holds a licence for the book. */
  async insertLicence(
    transaction: Transaction,
    ownerId: string,
    catalogBookId: string,
  ): Promise<BookLicenceRow | undefined> {
    const [licence] = await transaction
      .insert(bookLicences)
      .values({ ownerId, catalogBookId })
      .onConflictDoNothing()
      .returning();
    return licence;
  }
}
