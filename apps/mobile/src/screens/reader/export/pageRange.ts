import { PDFDocument } from '@cantoo/pdf-lib';

/** `endIndex` is exclusive. */
export interface PageRange {
  startIndex: number;
  endIndex: number;
}

/** Returns a new document, because pdf-lib still saves the content of a page that was removed. */
export async function extractPages(source: PDFDocument, pages: PageRange): Promise<PDFDocument> {
  const pageIndexes = source.getPageIndices().slice(pages.startIndex, pages.endIndex);
  if (pageIndexes.length === source.getPageCount()) return source;
  if (pageIndexes.length === 0) {
    throw new RangeError(
      `startIndex ${pages.startIndex} is out of range for pageCount ${source.getPageCount()}`,
    );
  }
  // A link or a form field can refer to another page, which would be copied with it.
  for (const [pageIndex, { node }] of source.getPages().entries()) {
    if (!pageIndexes.includes(pageIndex)) node.keys().forEach((key) => node.delete(key));
  }
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const page of await document.copyPages(source, pageIndexes)) document.addPage(page);
  return document;
}
