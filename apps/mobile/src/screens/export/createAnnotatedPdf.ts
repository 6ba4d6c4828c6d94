import {
  concatTransformationMatrix,
  PageSizes,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
  StandardFonts,
  type PDFFont,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';

import { PAGE_WIDTH_UNITS, type Annotation } from '../../database/schema/annotations';
import type { Paper } from '../../database/schema/library';
import { A4_SIZE } from '../../utils/paperSize';
import { UserError } from '../../utils/userError';
import { HIGHLIGHTER_OPACITY } from '../reader/ink/strokeDrawing';
import { getPageHeightUnits } from '../reader/viewport/geometry';
import { getPageSpace } from './pageSpace';
import { addNoteComment, createNoteCard } from './pdfNotes';
import { createFilledStroke, createPaperLines } from './pdfOperators';

interface PaperSource {
  paper: Paper;
  pageCount: number;
  pageHeight?: number | null;
}

export type PdfSource = PaperSource | { bytes: Uint8Array };

/** Appends a compressed stream, so that a long notebook's operators are not all held in memory. */
function drawInPageUnits(page: PDFPage, operators: PDFOperator[]): void {
  const { context } = page.doc;
  const transform = concatTransformationMatrix(...getPageSpace(page).matrix);
  const content = [pushGraphicsState(), transform, ...operators, popGraphicsState()].join('\n');
  page.node.addContentStream(context.register(context.flateStream(content)));
}

function drawAnnotations(page: PDFPage, annotations: Annotation[], font: PDFFont): void {
  const space = getPageSpace(page);
  const contents = annotations.map(({ content }) => content);
  const notes = contents.filter((content) => content.kind === 'note');
  const strokes = contents.filter((content) => content.kind !== 'note');
  // As in the Reader, each highlighter stroke lies under all earlier strokes.
  const highlights = strokes.filter(({ kind }) => kind === 'highlighter').reverse();
  const opacity = page.doc.context.obj({ Type: 'ExtGState', ca: HIGHLIGHTER_OPACITY });
  drawInPageUnits(page, [
    pushGraphicsState(),
    setGraphicsState(page.node.newExtGState('Highlighter', opacity)),
    ...highlights.flatMap(createFilledStroke),
    popGraphicsState(),
    ...strokes.filter(({ kind }) => kind === 'pen').flatMap(createFilledStroke),
    ...notes.flatMap((note) => createNoteCard(page, space, note, font)),
  ]);
  for (const note of notes) addNoteComment(page, space, note);
}

async function createPaperDocument({
  paper,
  pageCount,
  pageHeight,
}: PaperSource): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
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
    throw new UserError('This PDF is locked or damaged, so it cannot be exported.', { cause });
  }
}

/** `listAnnotations` returns one page's annotations in drawing order. */
export async function createAnnotatedPdf(
  source: PdfSource,
  listAnnotations: (pageIndex: number) => Promise<Annotation[]>,
): Promise<Uint8Array> {
  const document = await ('bytes' in source
    ? loadDocument(source.bytes)
    : createPaperDocument(source));
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const [pageIndex, page] of document.getPages().entries()) {
    const annotations = await listAnnotations(pageIndex);
    if (annotations.length > 0) drawAnnotations(page, annotations, font);
  }
  return document.save({ updateFieldAppearances: false });
}
