import { PageSizes, PDFDocument, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';
import type { SkTypeface } from '@shopify/react-native-skia';
import { delay } from 'es-toolkit';

import { isStroke, PAGE_WIDTH_UNITS, type Annotation } from '@/database/schema/annotations';
import type { Paper } from '@/database/schema/library';
import { getIntl } from '@/i18n/intl';
import { getInkBounds, getPaperBounds } from '@/screens/reader/ink/inkBounds';
import { getPageHeightUnits } from '@/screens/reader/viewport/geometry';
import { UserError } from '@/utils/common/userError';
import { A4_SIZE } from '@/utils/reader/paperSize';

import { listClipLabels } from './clipLabels';
import { flattenPage } from './flattenPage';
import { createParagraphFactory, createTextLayout } from './noteText';
import { extractPages, type PageRange } from './pageRange';
import { drawInPageUnits, getPageSpace, transformRect } from './pageSpace';
import { createImagePrinter, type ImageLoader } from './pdfImages';
import { appendNotePages, drawNotes } from './pdfNotes';
import { createPaperLines } from './pdfOperators';
import { drawStrokes } from './pdfStrokes';
import { drawTextBoxes } from './pdfTextBoxes';

interface PaperSource {
  papers: Paper[];
  pageHeight?: number | null;
}

export type PdfSource = PaperSource | { bytes: Uint8Array };

export interface ExportOptions {
  /** All pages by default. */
  pages?: PageRange;
  signal?: AbortSignal;
  loadImage?: ImageLoader;
  /** Receives the fraction of the pages that are done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Enlarges the page to include the ink beside it. That changes its page units, so it comes last. */
function extendPage(page: PDFPage, annotations: Annotation[]): void {
  const { size, matrix } = getPageSpace(page);
  const bounds = getPaperBounds({ ...size, inkBounds: getInkBounds(annotations, size) });
  if (bounds.width === PAGE_WIDTH_UNITS && bounds.height === getPageHeightUnits(size)) return;
  const { x, y, width, height } = transformRect(matrix, bounds);
  page.setMediaBox(x, y, width, height);
  page.setCropBox(x, y, width, height);
}

async function createPaperDocument({ papers, pageHeight }: PaperSource): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const paper of papers) {
    const page = document.addPage(pageHeight ? [A4_SIZE.width, pageHeight] : PageSizes.A4);
    const size = { width: PAGE_WIDTH_UNITS, height: getPageHeightUnits(page.getSize()) };
    drawInPageUnits(page, createPaperLines(paper, size));
  }
  return document;
}

async function loadDocument(bytes: Uint8Array): Promise<PDFDocument> {
  try {
    // The empty password opens a PDF that has only an owner password.
    return await PDFDocument.load(bytes, { password: '', updateMetadata: false });
  } catch (cause) {
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.export.unreadable',
        defaultMessage: 'This PDF is locked or damaged, so it cannot be exported.',
      }),
      { cause },
    );
  }
}

/** `listAnnotations` returns one page's annotations in drawing order. */
export async function createAnnotatedPdf(
  source: PdfSource,
  listAnnotations: (pageIndex: number) => Promise<Annotation[]>,
  typefaces: SkTypeface[],
  {
    pages = { startIndex: 0, endIndex: Infinity },
    signal,
    loadImage,
    onProgress,
  }: ExportOptions = {},
): Promise<Uint8Array> {
  const document = await extractPages(
    await ('bytes' in source ? loadDocument(source.bytes) : createPaperDocument(source)),
    pages,
  );
  const font = await document.embedFont(StandardFonts.Helvetica);
  const createParagraph = createParagraphFactory(typefaces);
  const printer = { font, createParagraph, layOutText: createTextLayout(createParagraph) };
  const drawImages = createImagePrinter(document, loadImage);
  const appendixTexts: string[] = [];
  for (const [outputIndex, page] of document.getPages().entries()) {
    onProgress?.(outputIndex / document.getPageCount());
    // A timer lets the progress render and a tap on Cancel arrive.
    await delay(0, { signal });
    const pageIndex = pages.startIndex + outputIndex;
    const annotations = await listAnnotations(pageIndex);
    if (annotations.length === 0) continue;
    const contents = annotations.map(({ content }) => content);
    const notes = contents.filter((content) => content.kind === 'note');
    const textBoxes = contents.filter((content) => content.kind === 'text');
    const strokes = contents.filter(isStroke);
    if ('bytes' in source) await flattenPage(page);
    await drawImages(page, contents);
    await drawTextBoxes(page, listClipLabels(contents), printer);
    const incompleteTexts = [
      ...(await drawTextBoxes(page, textBoxes, printer)),
      ...(await drawNotes(page, notes, printer)),
    ];
    const heading = getIntl().formatMessage(
      { id: 'reader.export.appendixHeading', defaultMessage: 'Note on page {pageNumber}' },
      { pageNumber: outputIndex + 1 },
    );
    appendixTexts.push(...incompleteTexts.map((text) => `${heading}\n${text}`));
    drawStrokes(page, strokes);
    extendPage(page, annotations);
  }
  await appendNotePages(document, appendixTexts, printer);
  return document.save({ updateFieldAppearances: false });
}
