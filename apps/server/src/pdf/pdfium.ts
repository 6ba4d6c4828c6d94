import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

const FPDF_ERR_PASSWORD = 4;

export type Pdfium = WrappedPdfiumModule;

export class PdfOpenError extends Error {
  readonly isPasswordRequired: boolean;

  constructor(errorCode: number) {
    super(`FPDF_LoadMemDocument failed with error code ${errorCode}`);
    this.isPasswordRequired = errorCode === FPDF_ERR_PASSWORD;
  }
}

/** PDFium is synchronous, so never call it on the thread that serves requests. */
export async function loadPdfium(): Promise<Pdfium> {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const pdfium = await init({ wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** Returns a document handle. Its memory is released when the thread ends. */
export function openPdfDocument(pdfium: Pdfium, content: Uint8Array): number {
  const contentPointer = pdfium.pdfium.wasmExports.malloc(content.length);
  pdfium.pdfium.HEAPU8.set(content, contentPointer);
  const document = pdfium.FPDF_LoadMemDocument(contentPointer, content.length, '');
  if (!document) throw new PdfOpenError(pdfium.FPDF_GetLastError());
  return document;
}
