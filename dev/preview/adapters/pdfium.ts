import type { PageSize } from '@deskleaf/mobile/src/database/schema/library';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import pdfiumAsset from '@embedpdf/pdfium/pdfium.wasm';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

export class PasswordRequiredError extends Error {}

export interface PdfDocument {
  pdfium: WrappedPdfiumModule;
  handle: number;
}

let pdfiumPromise: Promise<WrappedPdfiumModule> | undefined;

async function fetchBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

/** Loads PDFium once. Call it at start-up, since the preview may be offline later. */
export function loadPdfium(): Promise<WrappedPdfiumModule> {
  pdfiumPromise ??= fetchBytes(pdfiumAsset).then(async (wasmBinary) => {
    const pdfium = await init({ wasmBinary, locateFile: () => pdfiumAsset });
    pdfium.PDFiumExt_Init();
    return pdfium;
  });
  return pdfiumPromise;
}

export async function readPdf<Result>(
  uri: string,
  read: (document: PdfDocument) => Result,
): Promise<Result> {
  const [pdfium, content] = await Promise.all([loadPdfium(), fetchBytes(uri)]);
  const pointer = pdfium.pdfium.wasmExports.malloc(content.byteLength);
  pdfium.pdfium.HEAPU8.set(new Uint8Array(content), pointer);
  const handle = pdfium.FPDF_LoadMemDocument(pointer, content.byteLength, '');
  try {
    if (handle) return read({ pdfium, handle });
    const errorCode = pdfium.FPDF_GetLastError();
    const message = `Opening uri "${uri}" failed with error code ${errorCode}`;
    throw errorCode === FPDF_ERR_PASSWORD ? new PasswordRequiredError(message) : new Error(message);
  } finally {
    if (handle) pdfium.FPDF_CloseDocument(handle);
    pdfium.pdfium.wasmExports.free(pointer);
  }
}

function readPage<Result>(
  { pdfium, handle }: PdfDocument,
  pageIndex: number,
  read: (page: number) => Result,
): Result {
  const page = pdfium.FPDF_LoadPage(handle, pageIndex);
  if (!page) throw new Error(`Loading pageIndex ${pageIndex} failed`);
  try {
    return read(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
}

export function getPageSize(document: PdfDocument, pageIndex: number): PageSize {
  return readPage(document, pageIndex, (page) => ({
    width: document.pdfium.FPDF_GetPageWidthF(page),
    height: document.pdfium.FPDF_GetPageHeightF(page),
  }));
}

/** Draws a page at the largest size that fits in `bounds`, and gives `canvas` that size. */
export function drawPage(
  document: PdfDocument,
  pageIndex: number,
  bounds: PageSize,
  canvas: HTMLCanvasElement,
): void {
  const { pdfium } = document;
  const pageSize = getPageSize(document, pageIndex);
  const scale = Math.min(bounds.width / pageSize.width, bounds.height / pageSize.height);
  const width = Math.max(1, Math.round(pageSize.width * scale));
  const height = Math.max(1, Math.round(pageSize.height * scale));
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  readPage(document, pageIndex, (page) => {
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  });
  const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const image = new ImageData(width, height);
  image.data.set(pdfium.pdfium.HEAPU8.subarray(start, start + image.data.length));
  pdfium.FPDFBitmap_Destroy(bitmap);
  Object.assign(canvas, { width, height }).getContext('2d')?.putImageData(image, 0, 0);
}
