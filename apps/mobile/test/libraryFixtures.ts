import type { Schemas } from '@deskleaf/api-client';
import { randomUUID } from 'node:crypto';

import { insertNewLicences } from '@/database/library/bookRepository';
import type { Database } from '@/database/database';
import { insertNotebook, type NewNotebook } from '@/database/library/notebookRepository';
import { createRangeResponse, installFakeServer } from './fakeServer';

export const BOOK_FILE_BYTES = 100;

/** A licence whose book has the file keys `cover`, `screen-0`, `thumbnail-0`, `zoom-0` and so on. */
export function createLicence(book: Partial<Schemas['BookSummary']> = {}): Schemas['BookLicence'] {
  const bookId = book.id ?? randomUUID();
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    catalogBookId: bookId,
    collectionId: null,
    hidden: false,
    addedAt: '2027-01-01T00:00:00.000Z',
    book: {
      id: bookId,
      title: 'Science 6',
      subtitle: null,
      subject: 'Science',
      grade: 6,
      language: 'en',
      coverKey: 'cover',
      coverUrl: '/files/cover',
      pageCount: 3,
      ...book,
    },
  };
}

function createCatalogBook(book: Schemas['BookSummary']): Schemas['CatalogBook'] {
  const pages = Array.from({ length: book.pageCount }, (_, index) => ({
    index,
    label: String(index + 1),
    width: 450,
    height: 600,
    imageKey: `screen-${index}`,
    thumbnailKey: `thumbnail-${index}`,
    zoomImageKey: `zoom-${index}`,
    sizeBytes: 3 * BOOK_FILE_BYTES,
  }));
  return { ...book, pages, outline: [], extras: [] };
}

function getLastPathSegment(request: Request): string {
  return request.url.slice(request.url.lastIndexOf('/') + 1);
}

/** A server that has `licences` and their files. `onFileRequest` can delay or replace an answer. */
export function installBookServer(licences: Schemas['BookLicence'][]) {
  const files = {
    servedKeys: [] as string[],
    onFileRequest: (_fileKey: string): unknown => undefined,
  };
  const server = installFakeServer({
    'GET /library': () => ({ books: licences, handouts: [], media: [] }),
    'GET /books/:id': (request) => {
      const licence = licences.find(({ book }) => book.id === getLastPathSegment(request));
      return licence && createCatalogBook(licence.book);
    },
    'GET /books/:id/text': () => ({ pages: [{ index: 0, text: 'The water cycle' }] }),
    'GET /files/:key': async (request) => {
      const fileKey = getLastPathSegment(request);
      const response = await files.onFileRequest(fileKey);
      if (response instanceof Response) return response;
      files.servedKeys.push(fileKey);
      return createRangeResponse(request, new Uint8Array(BOOK_FILE_BYTES));
    },
  });
  return Object.assign(server, { files });
}

export function addLicence(database: Database, licence: Schemas['BookLicence']): Promise<void> {
  return database.runTransaction((transaction) => insertNewLicences(transaction, [licence]));
}

export async function addNotebook(database: Database, values: Partial<NewNotebook> = {}) {
  const notebook: NewNotebook = {
    id: randomUUID(),
    title: 'Geometry',
    paper: 'ruled',
    pageCount: 20,
    collectionId: null,
    ...values,
  };
  await database.runTransaction((transaction) => insertNotebook(transaction, notebook));
  return notebook;
}
