import { readFile } from 'node:fs/promises';
import { workerData } from 'piscina';
import sharp from 'sharp';
import type { RgbBitmap } from '../../../pdf/page-bitmap.js';
import { loadPdfium, PdfOpenError } from '../../../pdf/pdfium.js';
import { PdfDocument, type PdfSummary } from '../../../pdf/pdf-document.js';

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

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

const pdfium = await loadPdfium();
let document: PdfDocument | undefined;

async function getDocument(): Promise<PdfDocument> {
  document ??= new PdfDocument(pdfium, await readFile(workerData as string));
  return document;
}

function encodeWebp(
  { pixels, width, height }: RgbBitmap,
  longSidePixels: number,
  quality: number,
): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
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
  return (await getDocument()).runWithPage(pageIndex, async ({ runWithBitmap, ...page }) => {
    const screenImages = await runWithBitmap(SCREEN_PIXELS, async (bitmap) => ({
      thumbnail: await encodeWebp(bitmap, THUMBNAIL_PIXELS, 75),
      image: await encodeWebp(bitmap, SCREEN_PIXELS, 85),
    }));
    const zoomImage = await runWithBitmap(ZOOM_PIXELS, (bitmap) =>
      encodeWebp(bitmap, ZOOM_PIXELS, 75),
    );
    return { ...page, ...screenImages, zoomImage };
  });
}
