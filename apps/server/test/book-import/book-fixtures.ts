import { readFile } from 'node:fs/promises';
import { PDFDocument, PDFHexString, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { createDirectory, type FileContents } from '../support/temporary-directory.js';
import { createBlankPdf } from '../support/upload-fixtures.js';

export const MANIFEST = {
  version: 1,
  title: 'Science 6',
  subject: 'Science',
  grade: 6,
  language: 'en',
  pdf: 'book.pdf',
};

/** A valid one-page book, changed by `fields` and `files`. */
export async function createBookDirectory(fields = {}, files: FileContents = {}) {
  return createDirectory({
    'book.json': JSON.stringify({ ...MANIFEST, ...fields }),
    'book.pdf': await createBlankPdf(),
    ...files,
  });
}

export function createPng() {
  return sharp({ create: { width: 30, height: 40, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
}

/** Two seconds of H.264 in the High profile, 16 by 16 pixels. */
export function readMp4() {
  return readFile(new URL('./two-seconds.mp4', import.meta.url));
}

/** Two 450 × 600 pages labelled "i" and "1". The second has two columns and is in the outline. */
export async function createTextbookPdf() {
  const document = await PDFDocument.create();
  const { context, catalog } = document;
  document.setTitle('Our living planet');
  document.addPage([450, 600]);
  const page = document.addPage([450, 600]);
  page.drawText('Left top\nLeft bottom', { x: 40, y: 540, size: 12 });
  page.drawText('Right top\nRight bottom', { x: 260, y: 540, size: 12 });
  catalog.set(PDFName.of('PageLabels'), context.obj({ Nums: [0, { S: 'r' }, 1, { S: 'D' }] }));
  const lesson = context.register(
    context.obj({ Title: PDFHexString.fromText('Évaporation'), Dest: [page.ref, 'Fit'] }),
  );
  const unit = context.register(
    context.obj({ Title: PDFHexString.fromText('Water'), First: lesson }),
  );
  catalog.set(PDFName.of('Outlines'), context.register(context.obj({ First: unit })));
  return document.save();
}
