import {
  beginText,
  breakTextIntoLines,
  endText,
  PDFHexString,
  setFontAndSize,
  setTextMatrix,
  showText,
  type PDFFont,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { Note } from '../../database/schema/annotations';
import { palettes } from '../../theme';
import {
  clampNotePosition,
  getNoteLimits,
  NOTE_COLOR,
  NOTE_METRICS,
} from '../reader/notes/noteLayout';
import { convertToUserSpace, type PageSpace } from './pageSpace';
import { createFillColor, createFilledRect } from './pdfOperators';

const ICON_SIZE = 340;
const ICON_RGB = [1, 0.85, 0.3];

/** Adds the note as a PDF comment, which holds the whole text in any script. */
export function addNoteComment(page: PDFPage, space: PageSpace, note: Note): void {
  const { x, y } = clampNotePosition(note, space.size);
  const top = Math.max(0, y - ICON_SIZE);
  const first = convertToUserSpace(space, { x, y: top });
  const second = convertToUserSpace(space, { x: x + ICON_SIZE, y: top + ICON_SIZE });
  const { context } = page.doc;
  const comment = context.obj({
    Type: 'Annot',
    Subtype: 'Text',
    Name: 'Comment',
    C: ICON_RGB,
    Rect: [
      Math.min(first.x, second.x),
      Math.min(first.y, second.y),
      Math.max(first.x, second.x),
      Math.max(first.y, second.y),
    ],
    Contents: PDFHexString.fromText(note.text),
  });
  page.node.addAnnot(context.register(comment));
}

function canEncodeText(font: PDFFont, text: string): boolean {
  const codePoints = new Set(font.getCharacterSet());
  return [...text.replace(/\n/g, '')].every((character) =>
    codePoints.has(character.codePointAt(0) ?? 0),
  );
}

/** Draws the card that the Reader shows, so that it prints, if `font` has all its characters. */
export function createNoteCard(
  page: PDFPage,
  space: PageSpace,
  note: Note,
  font: PDFFont,
): PDFOperator[] {
  if (!canEncodeText(font, note.text)) return [];
  const { fontSize, lineHeight, padding } = NOTE_METRICS;
  const { x, y } = clampNotePosition(note, space.size);
  const { maxWidth, lineCount } = getNoteLimits({ x, y }, space.size);
  const measureText = (text: string) => font.widthOfTextAtSize(text, fontSize);
  const allLines = breakTextIntoLines(note.text, [' '], maxWidth - 2 * padding, measureText);
  const lines = allLines
    .slice(0, lineCount)
    .map((line, index) => (index === lineCount - 1 && allLines[lineCount] ? `${line}…` : line));
  const width = Math.max(0, ...lines.map(measureText)) + 2 * padding;
  const height = lines.length * lineHeight + 2 * padding;
  return [
    ...createFilledRect(NOTE_COLOR, { x, y, width, height }),
    createFillColor(palettes.light.text),
    beginText(),
    setFontAndSize(page.node.newFontDictionary(font.name, font.ref), fontSize),
    ...lines.flatMap((line, index) => [
      // Page units run downwards, so the text is mirrored back.
      setTextMatrix(1, 0, 0, -1, x + padding, y + padding + fontSize + index * lineHeight),
      showText(font.encodeText(line)),
    ]),
    endText(),
  ];
}
