import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '../../../common/limits.js';
import { PdfDocument } from '../../../pdf/pdf-document.js';
import { loadPdfium, type Pdfium, PdfOpenError } from '../../../pdf/pdfium.js';
import type { PageSize } from '../dto/page-size.dto.js';
import type { InspectionResult, TextRecord } from './inspection-result.js';

const FLOAT_BYTES = 4;
const LANGUAGE_TAG_PATTERN = /^[a-z]{2,3}(-[a-z\d]{2,8}){0,3}$/i;

function readPageSizes(pdfium: Pdfium, document: number, pageCount: number): PageSize[] {
  const sizePointer = pdfium.pdfium.wasmExports.malloc(2 * FLOAT_BYTES);
  const readPoints = (pointer: number) =>
    Number(pdfium.pdfium.getValue(pointer, 'float').toFixed(2));

  return Array.from({ length: pageCount }, (_, pageIndex) => {
    if (!pdfium.FPDF_GetPageSizeByIndexF(document, pageIndex, sizePointer)) {
      throw new Error(`pageIndex ${pageIndex} cannot be read`);
    }
    return { width: readPoints(sizePointer), height: readPoints(sizePointer + FLOAT_BYTES) };
  });
}

/** Yields the language, then each page's text until a limit of size or time is reached. */
function* extractText(document: PdfDocument, pageCount: number): Generator<TextRecord> {
  const language = document.readLanguage();
  if (LANGUAGE_TAG_PATTERN.test(language)) yield { language };

  const deadline = Date.now() + LIMITS.handoutTextTimeoutSec * 1000;
  let totalBytes = 0;
  for (let index = 0; index < pageCount && Date.now() < deadline; index++) {
    const text = document.readPageText(index);
    const textBytes = Buffer.byteLength(text);
    if (textBytes > LIMITS.handoutPageTextMaxBytes) continue;
    totalBytes += textBytes;
    if (totalBytes > LIMITS.handoutTextMaxBytes) return;
    yield { page: { index, text } };
  }
}

/** `textRecords` is lazy: no page is parsed until it is iterated. */
export async function inspectPdf(
  content: Readable,
): Promise<InspectionResult & { textRecords?: Iterable<TextRecord> }> {
  const pdfium = await loadPdfium();
  try {
    const document = new PdfDocument(pdfium, await buffer(content));
    const pageCount = pdfium.FPDF_GetPageCount(document.handle);
    if (pageCount < 1) return { rejection: 'unreadable' };
    if (pageCount > LIMITS.handoutMaxPages) return { rejection: 'tooManyPages' };

    const pages = readPageSizes(pdfium, document.handle, pageCount);
    return {
      metadata: { mimeType: 'application/pdf', extension: 'pdf', pages, durationSec: null },
      textRecords: extractText(document, pageCount),
    };
  } catch (error) {
    const isPasswordRequired = error instanceof PdfOpenError && error.isPasswordRequired;
    return { rejection: isPasswordRequired ? 'passwordRequired' : 'unreadable' };
  }
}
