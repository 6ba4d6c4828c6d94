import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '../../../common/limits.js';
import { loadPdfium, openPdfDocument, type Pdfium, PdfOpenError } from '../../../pdf/pdfium.js';
import type { PageSize } from '../dto/page-size.dto.js';
import type { InspectionResult } from './inspection-result.js';

const FLOAT_BYTES = 4;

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

export async function inspectPdf(content: Readable): Promise<InspectionResult> {
  const pdfium = await loadPdfium();
  try {
    const document = openPdfDocument(pdfium, await buffer(content));
    const pageCount = pdfium.FPDF_GetPageCount(document);
    if (pageCount < 1) return { refusal: 'unreadable' };
    if (pageCount > LIMITS.handoutMaxPages) return { refusal: 'tooManyPages' };

    const pages = readPageSizes(pdfium, document, pageCount);
    return {
      metadata: { mimeType: 'application/pdf', extension: 'pdf', pages, durationSec: null },
    };
  } catch (error) {
    const isPasswordRequired = error instanceof PdfOpenError && error.isPasswordRequired;
    return { refusal: isPasswordRequired ? 'passwordRequired' : 'unreadable' };
  }
}
