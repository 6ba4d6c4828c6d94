import { randomUUID } from 'node:crypto';
import { isUUID } from 'class-validator';
import { sumBy } from 'es-toolkit';
import { InputError } from '../../common/errors/input-error.js';
import { generateCode } from '../../common/generate-code.js';
import { LIMITS } from '../../common/limits.js';
import type { FileStorage } from '../../storage/file-storage.js';
import type { ExtraMedia } from '../catalog/dto/catalog-book.dto.js';
import { convertImage, COVER_MAX_PIXELS, createWebpAsset } from './book-assets.js';
import { BookFileWriter } from './book-file-writer.js';
import type { BookImportRepository, BookRows } from './book-import.repository.js';
import type { BookSource, SourceExtra } from './book-source.js';
import { renderPages } from './pdf/pdf-workers.js';
import type { RenderedPage } from './pdf/pdf.worker.js';

interface ImportOptions {
  signal: AbortSignal;
  onPageStored: () => void;
}

async function storePage(
  writer: BookFileWriter,
  page: RenderedPage,
  index: number,
): Promise<BookRows['pages'][number]> {
  const { thumbnail, image, zoomImage, ...fields } = page;
  return {
    ...fields,
    catalogBookId: writer.catalogBookId,
    index,
    thumbnailKey: await writer.writeFile(createWebpAsset(thumbnail)),
    imageKey: await writer.writeFile(createWebpAsset(image)),
    zoomImageKey: await writer.writeFile(createWebpAsset(zoomImage)),
    sizeBytes: thumbnail.length + image.length + zoomImage.length,
  };
}

async function storeExtra(
  writer: BookFileWriter,
  extra: SourceExtra,
  sortIndex: number,
): Promise<BookRows['extras'][number]> {
  const { gamePackage, ...fields } = extra;
  const media: ExtraMedia[] = [];
  for (const asset of extra.media) {
    const { kind, mimeType, extension, sizeBytes, durationSec, caption } = asset;
    const key = await writer.writeFile(asset);
    media.push({ key, kind, mimeType, extension, sizeBytes, durationSec, caption });
  }
  return {
    ...fields,
    catalogBookId: writer.catalogBookId,
    sortIndex,
    media,
    gamePackageKey: gamePackage && (await writer.writeFile(gamePackage, { kind: 'gamePackage' })),
    sizeBytes: sumBy(media, ({ sizeBytes }) => sizeBytes) + (gamePackage?.sizeBytes ?? 0),
  };
}

async function storeBookFiles(
  writer: BookFileWriter,
  source: BookSource,
  { signal, onPageStored }: ImportOptions,
): Promise<BookRows> {
  const coverKey = randomUUID();
  const pages = await renderPages(source.pdf, signal, async (page, index) => {
    if (index === 0) {
      const cover = source.cover ?? (await convertImage(page.image, COVER_MAX_PIXELS));
      await writer.writeFile(cover, { key: coverKey });
    }
    return storePage(writer, page, index).finally(onPageStored);
  });
  const extras: BookRows['extras'] = [];
  for (const [index, extra] of source.extras.entries()) {
    signal.throwIfAborted();
    extras.push(await storeExtra(writer, extra, index));
  }
  const { pageCount, outline } = source.pdf;
  const book = { ...source.details, id: writer.catalogBookId, coverKey, pageCount, outline };
  return { book, files: writer.rows, pages, extras };
}

export class BookImportService {
  constructor(
    private readonly repository: BookImportRepository,
    private readonly storage: FileStorage,
  ) {}

  /** Returns the book ID. After a failure or an abort, no row or file of the book remains. */
  async importBook(source: BookSource, options: ImportOptions): Promise<string> {
    const writer = new BookFileWriter(this.storage, randomUUID());
    try {
      const rows = await storeBookFiles(writer, source, options);
      options.signal.throwIfAborted();
      await this.repository.insertBook(rows);
      return writer.catalogBookId;
    } catch (error) {
      await writer.deleteFiles();
      throw error;
    }
  }

  async createCodes(bookId: string, count: number): Promise<string[]> {
    if (!isUUID(bookId) || !(await this.repository.hasBook(bookId))) {
      throw new InputError([`bookId: no book has the ID ${JSON.stringify(bookId)}`]);
    }
    const codes = Array.from({ length: count }, () => generateCode(LIMITS.bookCodeLength));
    await this.repository.insertCodes(bookId, codes);
    return codes;
  }
}
