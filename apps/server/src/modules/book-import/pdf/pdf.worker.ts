import { readFile } from 'node:fs/promises';
import { workerData } from 'piscina';
import sharp from 'sharp';
import { loadPdfium, PdfOpenError } from '../../../pdf/pdfium.js';
import { PdfDocument, type PdfSummary, type RgbaBitmap } from '../../../pdf/pdf-document.js';

// Long sides in pixels. 4096 is the largest texture that every supported device can draw.
const THUMBNAIL_PIXELS = 320;
const SCREEN_PIXELS = 1600;
const ZOOM_PIXELS = 4096;

export type InspectionResult = PdfSummary | { isPasswordRequired: boolean };

export interface RenderedPage {
  label: string;
  width: number;
  height: number;
  text: string;
  thumbnail: Uint8Array;
  image: Uint8Array;
  zoomImage: Uint8Array;
}

const pdfium = await loadPdfium();
let document: PdfDocument | undefined;

async function getDocument(): Promise<PdfDocument> {
  document ??= new PdfDocument(pdfium, await readFile(workerData as string));
  return document;
}

function encodeWebp(
  { pixels, width, height }: RgbaBitmap,
  longSidePixels: number,
  quality: number,
): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .resize(longSidePixels, longSidePixels, { fit: 'inside' })
    .webp({ quality, effort: 2 })
    .toBuffer();
}

export async function inspectDocument(): Promise<InspectionResult> {
  try {
    return (await getDocument()).readSummary();
  } catch (error) {
    // An error loses its class and its fields when it crosses to the main thread.
    if (error instanceof PdfOpenError) return { isPasswordRequired: error.isPasswordRequired };
    throw error;
  }
}

export async function renderPage(pageIndex: number): Promise<RenderedPage> {
  const { screenBitmap, zoomBitmap, ...page } = (await getDocument()).readPage(
    pageIndex,
    SCREEN_PIXELS,
    ZOOM_PIXELS,
  );
  return {
    ...page,
    thumbnail: await encodeWebp(screenBitmap, THUMBNAIL_PIXELS, 75),
    image: await encodeWebp(screenBitmap, SCREEN_PIXELS, 85),
    zoomImage: await encodeWebp(zoomBitmap, ZOOM_PIXELS, 75),
  };
}
