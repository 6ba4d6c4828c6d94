/* eslint-disable deskleaf/no-bare-text -- The capitalised strings are PDF name objects. */

import {
  beginText,
  concatTransformationMatrix,
  drawObject,
  endMarkedContent,
  endText,
  PageSizes,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { SkParagraph } from '@shopify/react-native-skia';

import { PAGE_WIDTH_UNITS, type Note } from '@/database/schema/annotations';
import {
  clampNotePosition,
  getNoteLimits,
  NOTE_METRICS,
  separateCards,
} from '@/screens/reader/notes/noteLayout';
import { doRectsIntersect, type Rect } from '@/screens/reader/viewport/geometry';

import { getCardHeight, renderCard, type CreateParagraph, type LayOutText } from './noteText';
import { drawInPageUnits, getPageSpace, transformRect } from './pageSpace';

/** In page units. */
const APPENDIX_MARGIN = 700;

export interface NotePrinter {
  createParagraph: CreateParagraph;
  layOutText: LayOutText;
  /** Carries the invisible text that makes a card searchable. */
  font: PDFFont;
}

async function drawCard(page: PDFPage, paragraph: SkParagraph, rect: Rect, firstLineIndex = 0) {
  const { x, y, width, height } = rect;
  const image = await page.doc.embedJpg(renderCard(paragraph, rect, firstLineIndex));
  drawInPageUnits(page, [
    // Page units run downwards, so the image is mirrored back.
    concatTransformationMatrix(width, 0, 0, -height, x, y + height),
    drawObject(page.node.newXObject('Note', image.ref)),
  ]);
}

/** `ActualText` has the text in any script. A viewer that ignores it gets what `font` can encode. */
export function drawSearchableText(
  page: PDFPage,
  font: PDFFont,
  text: string,
  card: Rect,
  { fontSize, padding }: { fontSize: number; padding: number } = NOTE_METRICS,
): void {
  const codePoints = new Set(font.getCharacterSet());
  const line = [...text]
    .map((character) => (codePoints.has(character.codePointAt(0) ?? 0) ? character : ' '))
    .join('');
  const scaleX = (card.width - 2 * padding) / Math.max(1, font.widthOfTextAtSize(line, fontSize));
  drawInPageUnits(page, [
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
      PDFName.of('Span'),
      page.doc.context.obj({ ActualText: PDFHexString.fromText(text) }).toString(),
    ]),
    beginText(),
    setTextRenderingMode(TextRenderingMode.Invisible),
    setFontAndSize(page.node.newFontDictionary(font.name, font.ref), fontSize),
    setTextMatrix(scaleX, 0, 0, -1, card.x + padding, card.y + padding + fontSize),
    showText(font.encodeText(line)),
    endText(),
    endMarkedContent(),
  ]);
}

/** A borderless square over the card, because viewers position a `Text` comment's icon themselves. */
function addComment(page: PDFPage, text: string, card: Rect): void {
  const { context } = page.doc;
  const { x, y, width, height } = transformRect(getPageSpace(page).matrix, card);
  const appearance = context.formXObject([], { BBox: [0, 0, width, height] });
  const comment = context.obj({
    Type: 'Annot',
    Subtype: 'Square',
    Rect: [x, y, x + width, y + height],
    BS: { W: 0 },
    AP: { N: context.register(appearance) },
    Contents: PDFHexString.fromText(text),
  });
  page.node.addAnnot(context.register(comment));
}

/** Returns the texts that `page` does not show in full: collapsed, too long or under another card. */
export async function drawNotes(page: PDFPage, notes: Note[], printer: NotePrinter) {
  const { size } = getPageSpace(page);
  const cards = separateCards(
    notes.map((note) => {
      const position = clampNotePosition(note, size);
      const { maxWidth, lineCount } = getNoteLimits(position, size);
      const layout = printer.layOutText(note.isCollapsed ? '…' : note.text, maxWidth, lineCount);
      return { ...note, ...position, ...layout, height: getCardHeight(layout.lineCount) };
    }),
    size,
  );
  for (const card of cards) {
    await drawCard(page, card.paragraph, card);
    card.paragraph.dispose();
    drawSearchableText(page, printer.font, card.text, card);
    addComment(page, card.text, card);
  }
  const isCovered = (card: Rect, index: number) =>
    cards.slice(index + 1).some((laterCard) => doRectsIntersect(card, laterCard));
  return cards
    .filter((card, index) => card.isCollapsed || card.isTruncated || isCovered(card, index))
    .map(({ text }) => text);
}

/** Prints each text in full on as many new pages at the end of `document` as they need. */
export async function appendNotePages(
  document: PDFDocument,
  texts: string[],
  { layOutText }: NotePrinter,
) {
  const [pageWidth, pageHeight] = PageSizes.A4;
  const bottom = (PAGE_WIDTH_UNITS * pageHeight) / pageWidth - APPENDIX_MARGIN;
  let page: PDFPage | undefined;
  let y = APPENDIX_MARGIN;
  for (const text of texts) {
    const { paragraph, width, lineCount } = layOutText(
      text,
      PAGE_WIDTH_UNITS - 2 * APPENDIX_MARGIN,
    );
    let lineIndex = 0;
    while (lineIndex < lineCount) {
      if (!page || y + getCardHeight(1) > bottom) {
        page = document.addPage(PageSizes.A4);
        y = APPENDIX_MARGIN;
      }
      const freeLineCount = Math.floor((bottom - y - getCardHeight(0)) / NOTE_METRICS.lineHeight);
      const height = getCardHeight(Math.min(freeLineCount, lineCount - lineIndex));
      await drawCard(page, paragraph, { x: APPENDIX_MARGIN, y, width, height }, lineIndex);
      lineIndex += freeLineCount;
      y += height + NOTE_METRICS.lineHeight;
    }
    paragraph.dispose();
  }
}
