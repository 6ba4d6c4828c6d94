import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Database } from '../../database/database.js';
import {
  bookCodes,
  catalogBooks,
  catalogExtras,
  catalogPages,
} from '../../database/schema/catalog.schema.js';
import { files } from '../../database/schema/files.schema.js';

// A statement can have at most 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

export interface BookRows {
  book: typeof catalogBooks.$inferInsert;
  files: (typeof files.$inferInsert)[];
  pages: (typeof catalogPages.$inferInsert)[];
  extras: (typeof catalogExtras.$inferInsert)[];
}

async function insertInBatches<Row>(
  rows: Row[],
  insertRows: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) await insertRows(batch);
}

export class BookImportRepository {
  constructor(private readonly database: Database) {}

  async insertBook(rows: BookRows): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await transaction.insert(catalogBooks).values(rows.book);
      await insertInBatches(rows.files, (batch) => transaction.insert(files).values(batch));
      await insertInBatches(rows.pages, (batch) => transaction.insert(catalogPages).values(batch));
      await insertInBatches(rows.extras, (batch) =>
        transaction.insert(catalogExtras).values(batch),
      );
    });
  }

  async hasBook(bookId: string): Promise<boolean> {
    return (await this.database.$count(catalogBooks, eq(catalogBooks.id, bookId))) > 0;
  }

  async insertCodes(catalogBookId: string, codes: string[]): Promise<void> {
    const rows = codes.map((code) => ({ code, catalogBookId }));
    await this.database.transaction((transaction) =>
      insertInBatches(rows, (batch) => transaction.insert(bookCodes).values(batch)),
    );
  }
}
