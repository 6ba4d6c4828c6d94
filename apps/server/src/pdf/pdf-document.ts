import type { StoredOutlineEntry } from '../database/schema/catalog.schema.js';
import { type BitmapCallback, getPageSize, runWithBitmap } from './page-bitmap.js';
import { openPdfDocument, type Pdfium } from './pdfium.js';

export interface PdfSummary {
  pageCount: number;
  title: string;
  language: string;
  outline: StoredOutlineEntry[];
}

interface PdfPage {
  label: string;
  width: number;
  height: number;
  text: string;
  runWithBitmap: <Result>(
    longSidePixels: number,
    handleBitmap: BitmapCallback<Result>,
  ) => Promise<Result>;
}

/** PostgreSQL rejects NUL and lone surrogates. PDFium marks a line-end hyphen as U+FFFE. */
function cleanText(text: string): string {
  return text
    .replace(/\t/g, ' ')
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\uFFFE]/gu, '')
    .normalize()
    .trim();
}

/** PDFium's calls block, so only a worker thread or the inspector process makes them. */
export class PdfDocument {
  readonly handle: number;

  constructor(
    private readonly pdfium: Pdfium,
    content: Uint8Array,
  ) {
    this.handle = openPdfDocument(pdfium, content);
  }

  readSummary(): PdfSummary {
    const { pdfium, handle } = this;
    return {
      pageCount: pdfium.FPDF_GetPageCount(handle),
      title: this.readString((...buffer) => pdfium.FPDF_GetMetaText(handle, 'Title', ...buffer)),
      language: this.readLanguage(),
      outline: this.readOutline(0, 0, new Set()),
    };
  }

  readLanguage(): string {
    const { pdfium, handle } = this;
    return this.readString((...buffer) => pdfium.EPDFCatalog_GetLanguage(handle, ...buffer));
  }

  readPageText(pageIndex: number): string {
    const page = this.loadPage(pageIndex);
    try {
      return this.readText(page);
    } finally {
      this.pdfium.FPDF_ClosePage(page);
    }
  }

  /** Keeps the page parsed while `handlePage` runs. */
  async runWithPage<Result>(
    pageIndex: number,
    handlePage: (page: PdfPage) => Promise<Result>,
  ): Promise<Result> {
    const { pdfium, handle } = this;
    const page = this.loadPage(pageIndex);
    try {
      const label = this.readString((...buffer) =>
        pdfium.FPDF_GetPageLabel(handle, pageIndex, ...buffer),
      );
      return await handlePage({
        ...getPageSize(pdfium, page),
        label: label || String(pageIndex + 1),
        text: this.readText(page),
        runWithBitmap: (longSidePixels, handleBitmap) =>
          runWithBitmap(pdfium, page, longSidePixels, handleBitmap),
      });
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }

  private loadPage(pageIndex: number): number {
    const page = this.pdfium.FPDF_LoadPage(this.handle, pageIndex);
    if (!page) throw new Error(`FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    return page;
  }

  private readText(page: number): string {
    const { pdfium } = this;
    const textPage = pdfium.FPDFText_LoadPage(page);
    const characterCount = Math.max(0, pdfium.FPDFText_CountChars(textPage));
    const text = this.readUtf16(
      (characterCount + 1) * 2,
      (pointer) => 2 * pdfium.FPDFText_GetText(textPage, 0, characterCount, pointer),
    );
    pdfium.FPDFText_ClosePage(textPage);
    return text;
  }

  /** `visitedBookmarks` ends the walk in a damaged outline that links back to itself. */
  private readOutline(
    parent: number,
    depth: number,
    visitedBookmarks: Set<number>,
  ): StoredOutlineEntry[] {
    const { pdfium, handle } = this;
    const entries: StoredOutlineEntry[] = [];
    let bookmark = pdfium.FPDFBookmark_GetFirstChild(handle, parent);
    while (bookmark && !visitedBookmarks.has(bookmark)) {
      visitedBookmarks.add(bookmark);
      const title = this.readString((...buffer) =>
        pdfium.FPDFBookmark_GetTitle(bookmark, ...buffer),
      );
      const children = this.readOutline(bookmark, depth + 1, visitedBookmarks);
      const targetIndex = pdfium.FPDFDest_GetDestPageIndex(
        handle,
        pdfium.FPDFBookmark_GetDest(handle, bookmark),
      );
      // A heading without a destination opens at its first child.
      const pageIndex = targetIndex >= 0 ? targetIndex : children[0]?.pageIndex;
      if (title && pageIndex !== undefined && pageIndex < pdfium.FPDF_GetPageCount(handle)) {
        entries.push({ title, pageIndex, depth });
      }
      entries.push(...children);
      bookmark = pdfium.FPDFBookmark_GetNextSibling(handle, bookmark);
    }
    return entries;
  }

  /** PDFium's string getters return the byte length that they need when given no buffer. */
  private readString(getString: (pointer: number, byteLength: number) => number): string {
    const byteLength = getString(0, 0);
    return this.readUtf16(byteLength, (pointer) => getString(pointer, byteLength));
  }

  /** `fillBuffer` returns the number of bytes that it wrote. */
  private readUtf16(capacityBytes: number, fillBuffer: (pointer: number) => number): string {
    const runtime = this.pdfium.pdfium;
    const pointer = runtime.wasmExports.malloc(capacityBytes);
    const byteLength = fillBuffer(pointer);
    const text = Buffer.from(runtime.HEAPU8.subarray(pointer, pointer + byteLength)).toString(
      'utf16le',
    );
    runtime.wasmExports.free(pointer);
    return cleanText(text);
  }
}
