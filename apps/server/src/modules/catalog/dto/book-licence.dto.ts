import { ApiProperty } from '@nestjs/swagger';
import { CodeField, RequestIdField } from '../../../common/validation/field.decorators.js';
import type { BookLicenceRow } from '../../../database/schema/catalog.schema.js';
import { BookSummary, type BookSummaryRow, toBookSummary } from './catalog-book.dto.js';

export class RedeemCodeRequest {
  @CodeField({ reason: 'book_code_required' })
  code!: string;

  @RequestIdField()
  requestId?: string;
}

export class BookLicence {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  ownerId!: string;

  @ApiProperty({ format: 'uuid' })
  catalogBookId!: string;

  @ApiProperty({ type: String, format: 'uuid', nullable: true })
  collectionId!: string | null;

  @ApiProperty()
  hidden!: boolean;

  @ApiProperty()
  addedAt!: Date;

  @ApiProperty()
  book!: BookSummary;
}

export interface LicensedBookRow {
  licence: BookLicenceRow;
  book: BookSummaryRow;
}

export function toBookLicence({ licence, book }: LicensedBookRow): BookLicence {
  // GET /library adds the synced collection and hidden state.
  return { ...licence, collectionId: null, hidden: false, book: toBookSummary(book) };
}
