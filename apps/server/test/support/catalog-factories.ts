import { randomBytes, randomUUID } from 'node:crypto';
import { bookCodes, bookLicences, catalogBooks } from '../../src/database/schema/catalog.schema.js';
import type { TestServer } from './test-server.js';

export async function createBook(server: TestServer) {
  const [book] = await server.database
    .insert(catalogBooks)
    .values({
      title: 'Test book',
      subject: 'Science',
      grade: 6,
      language: 'en',
      coverKey: randomUUID(),
      pageCount: 2,
      outline: [{ title: 'Chapter 1', pageIndex: 1, depth: 0 }],
    })
    .returning();
  return book!;
}

export async function createBookCode(
  server: TestServer,
  catalogBookId: string,
  code = randomBytes(6).toString('hex').toUpperCase(),
) {
  await server.database.insert(bookCodes).values({ code, catalogBookId });
  return code;
}

export async function createLicensedBook(server: TestServer, ownerId: string) {
  const book = await createBook(server);
  await server.database.insert(bookLicences).values({ ownerId, catalogBookId: book.id });
  return book;
}
