import type { Pdfium } from './pdfium.js';

const FPDF_ANNOT = 0x01;
const FPDFBITMAP_BGR = 2;
/** Makes PDFium write RGB instead of BGR. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const BYTES_PER_PIXEL = 3;

export interface RgbBitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** `pixels` is a view of PDFium's memory, so the callback must not keep it or call PDFium. */
export type BitmapCallback<Result> = (bitmap: RgbBitmap) => Promise<Result>;

export function getPageSize(pdfium: Pdfium, page: number) {
  return { width: pdfium.FPDF_GetPageWidthF(page), height: pdfium.FPDF_GetPageHeightF(page) };
}

/** Renders the page, and frees the bitmap after `handleBitmap`. */
export async function runWithBitmap<Result>(
  pdfium: Pdfium,
  page: number,
  longSidePixels: number,
  handleBitmap: BitmapCallback<Result>,
): Promise<Result> {
  const pageSize = getPageSize(pdfium, page);
  const scale = longSidePixels / Math.max(pageSize.width, pageSize.height);
  const width = Math.max(1, Math.round(pageSize.width * scale));
  const height = Math.max(1, Math.round(pageSize.height * scale));
  // PDFium pads the rows of a buffer that it allocates, and sharp reads only unpadded rows.
  const rowBytes = width * BYTES_PER_PIXEL;
  const pointer = pdfium.pdfium.wasmExports.malloc(rowBytes * height);
  const bitmap =
    pointer && pdfium.FPDFBitmap_CreateEx(width, height, FPDFBITMAP_BGR, pointer, rowBytes);
  try {
    if (!bitmap) throw new Error(`FPDFBitmap_CreateEx failed for ${width} by ${height} pixels`);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    const pixels = pdfium.pdfium.HEAPU8.subarray(pointer, pointer + rowBytes * height);
    return await handleBitmap({ pixels, width, height });
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
    pdfium.pdfium.wasmExports.free(pointer);
  }
}
