import { concatTransformationMatrix, drawObject, type PDFPage } from '@cantoo/pdf-lib';
import { ImageFormat } from '@shopify/react-native-skia';

import { PAGE_WIDTH_UNITS, type TextBox } from '@/database/schema/annotations';
import { LINE_HEIGHT_RATIO } from '@/screens/reader/textBoxes/textBoxLayout';
import { getPageHeightUnits } from '@/screens/reader/viewport/geometry';

import { renderImage } from './noteText';
import { drawInPageUnits, getPageSpace } from './pageSpace';
import { drawSearchableText, type NotePrinter } from './pdfNotes';

/** Returns whether the page shows all of the box. */
async function drawTextBox(page: PDFPage, box: TextBox, printer: NotePrinter): Promise<boolean> {
  const { text, fontSize, color } = box;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const paragraph = printer.createParagraph(text, box.width, { fontSize, lineHeight, color });
  const [right, bottom] = [box.x + box.width, box.y + paragraph.getHeight()];
  const pageHeight = getPageHeightUnits(getPageSpace(page).size);
  // Accents and descenders can reach beyond their line.
  const overhang = fontSize / 4;
  const [x, y] = [Math.max(0, box.x - overhang), Math.max(0, box.y - overhang)];
  const width = Math.min(PAGE_WIDTH_UNITS, right + overhang) - x;
  const height = Math.min(pageHeight, bottom + overhang) - y;
  if (width > 0 && height > 0) {
    const bytes = renderImage({ width, height }, ImageFormat.PNG, (canvas) =>
      paragraph.paint(canvas, box.x - x, box.y - y),
    );
    const image = await page.doc.embedPng(bytes);
    // Embedding at once releases the decoded pixels.
    await image.embed();
    drawInPageUnits(page, [
      concatTransformationMatrix(width, 0, 0, -height, x, y + height),
      drawObject(page.node.newXObject('TextBox', image.ref)),
    ]);
    const lineRect = { ...box, width: paragraph.getLongestLine() };
    drawSearchableText(page, printer.font, text, lineRect, { fontSize, padding: 0 });
  }
  paragraph.dispose();
  return box.x >= 0 && box.y >= 0 && right <= PAGE_WIDTH_UNITS && bottom <= pageHeight + overhang;
}

/** Returns the texts that reach beyond the page. */
export async function drawTextBoxes(page: PDFPage, boxes: TextBox[], printer: NotePrinter) {
  const incompleteTexts: string[] = [];
  for (const box of boxes) {
    if (!(await drawTextBox(page, box, printer))) incompleteTexts.push(box.text);
  }
  return incompleteTexts;
}
