import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { catalogBooks, catalogPages } from '../../src/database/schema/catalog.schema.js';
import { createCliRunner } from '../support/cli.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import {
  createBlankPdf,
  createCroppedRotatedPdf,
  createSilentWav,
} from '../support/upload-fixtures.js';
import { createBookDirectory, createPng, createTextbookPdf } from './book-fixtures.js';

const UNKNOWN_BOOK_ID = '3f2b8c1e-7a4d-4e9b-8c5f-1d2e3f4a5b6c';

const server = useTestServer();
const runCli = createCliRunner(server);

/** Imports a book and fetches it as a student who has redeemed one of its codes. */
async function importAndRedeem(...importArguments: string[]) {
  const bookId = (await runCli(['import-book', ...importArguments])).stdout.trim();
  const code = (await runCli(['create-codes', bookId, '1'])).stdout.trim();
  const client = server.createClient(await createUser(server));
  await client.post('/codes/redeem').send({ code }).expect(201);
  return { client, book: (await client.get(`/books/${bookId}`).expect(200)).body };
}

async function importTextbook() {
  return importAndRedeem(await createBookDirectory({}, { 'book.pdf': await createTextbookPdf() }));
}

async function countStoredItems() {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  return {
    fileCount: paths.filter((path) => /[\da-f-]{36}/.test(path)).length,
    bookCount: await server.database.$count(catalogBooks),
  };
}

describe('import-book', () => {
  it('prints only the book ID', async () => {
    const result = await runCli(['import-book', await createBookDirectory()]);

    expect(result).toEqual({
      exitCode: 0,
      stdout: expect.stringMatching(/^[\da-f-]{36}\n$/),
      stderr: '',
    });
  });

  it('stores the page labels', async () => {
    const { book } = await importTextbook();

    expect(book.pages).toMatchObject([{ label: 'i' }, { label: '1' }]);
  });

  it('stores the outline', async () => {
    const { book } = await importTextbook();

    expect(book.outline).toEqual([
      { title: 'Water', pageIndex: 1, depth: 0 },
      { title: 'Évaporation', pageIndex: 1, depth: 1 },
    ]);
  });

  it('stores the text of a page column by column', async () => {
    const { book } = await importTextbook();

    const pages = await server.database
      .select()
      .from(catalogPages)
      .where(eq(catalogPages.catalogBookId, book.id))
      .orderBy(catalogPages.index);
    expect(pages.map(({ text }) => text)).toEqual([
      '',
      'Left top\nLeft bottom\nRight top\nRight bottom',
    ]);
  });

  it('renders three sizes of a page after crop and rotation', async () => {
    const { book, client } = await importAndRedeem(
      await createBookDirectory({}, { 'book.pdf': await createCroppedRotatedPdf() }),
    );

    const { thumbnailKey, imageKey, zoomImageKey, width, height } = book.pages[1];
    const images = await Promise.all(
      [thumbnailKey, imageKey, zoomImageKey].map(async (key) =>
        sharp((await client.get(`/files/${key}`)).body).metadata(),
      ),
    );
    expect([{ width, height }, ...images]).toMatchObject([
      { width: 500, height: 300 },
      { width: 320, height: 192, format: 'webp' },
      { width: 1600, height: 960, format: 'webp' },
      { width: 4096, height: 2458, format: 'webp' },
    ]);
  });

  it('stores the extras with their media and game packages', async () => {
    const extras = [
      {
        page: 1,
        kind: 'listen',
        title: 'Reading',
        markerPosition: 0.2,
        media: [{ file: 'a.wav' }],
      },
      { page: 1, kind: 'watch', title: 'Clouds', media: [{ file: 'a.png', caption: 'Cumulus' }] },
      { page: 1, kind: 'play', title: 'Game', game: 'game' },
    ];
    const files = {
      'a.wav': createSilentWav(3),
      'a.png': await createPng(),
      'game/index.html': '',
    };

    const { book, client } = await importAndRedeem(await createBookDirectory({ extras }, files));

    expect(book.extras).toMatchObject([
      { pageIndex: 0, markerPosition: 0.2, media: [{ kind: 'audio', durationSec: 3 }] },
      { markerPosition: null, media: [{ kind: 'image', extension: 'webp', caption: 'Cumulus' }] },
      { kind: 'play', media: [] },
    ]);
    await client.get(`/games/${book.extras[2].gamePackageKey}.zip`).expect(200);
  });

  it('takes the details of a bare PDF from the options', async () => {
    const pdfPath = join(await createBookDirectory(), 'book.pdf');

    const { book } = await importAndRedeem(
      pdfPath,
      '--title=Logica',
      '--subject=Filosofia',
      '--grade=12',
      '--language=it',
    );

    expect(book).toMatchObject({
      title: 'Logica',
      subject: 'Filosofia',
      grade: 12,
      language: 'it',
    });
  });

  it('prints one line per fault and exits with 1', async () => {
    const directory = await createBookDirectory({ pdf: 'a.pdf', cover: 'a.png' });

    const result = await runCli(['import-book', directory]);

    const manifestPath = join(directory, 'book.json');
    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `${manifestPath}: pdf "a.pdf": does not exist\n${manifestPath}: cover "a.png": does not exist\n`,
    });
  });

  it('leaves no row or file when the database rejects a row', async () => {
    await server.database.execute(
      sql`alter table catalog_pages add constraint reject_rows check (false) not valid`,
    );
    onTestFinished(async () => {
      await server.database.execute(sql`alter table catalog_pages drop constraint reject_rows`);
    });
    const initialCounts = await countStoredItems();

    const { stderr } = await runCli(['import-book', await createBookDirectory()]);

    expect(stderr).toContain('reject_rows');
    expect(await countStoredItems()).toEqual(initialCounts);
  });

  it('leaves no row or file after Ctrl-C', async () => {
    const directory = await createBookDirectory({}, { 'book.pdf': await createBlankPdf(500) });
    const initialCounts = await countStoredItems();
    const interrupt = new AbortController();

    const result = runCli(['import-book', directory], interrupt.signal);
    await vi.waitUntil(
      async () => (await countStoredItems()).fileCount > initialCounts.fileCount,
      50_000,
    );
    interrupt.abort();

    expect(await result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('cancelled'),
    });
    expect(await countStoredItems()).toEqual(initialCounts);
  });
});

describe('create-codes', () => {
  it('prints distinct 12-character codes without look-alike characters', async () => {
    const bookId = (await runCli(['import-book', await createBookDirectory()])).stdout.trim();

    const { stdout } = await runCli(['create-codes', bookId, '2500']);

    expect(new Set(stdout.match(/^[A-HJKMNP-Z2-9]{12}$/gm)).size).toBe(2500);
  });

  it.each([
    [UNKNOWN_BOOK_ID, '1', 'bookId: no book has the ID'],
    ['science', '1', 'bookId: no book has the ID "science"'],
    [UNKNOWN_BOOK_ID, '0', 'count: must be an integer from 1 to 100000'],
    [UNKNOWN_BOOK_ID, 'ten', 'count: must be an integer from 1 to 100000'],
  ])('rejects the book ID %s with the count %s', async (bookId, count, expectedFault) => {
    const result = await runCli(['create-codes', bookId, count]);

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedFault),
    });
  });
});
