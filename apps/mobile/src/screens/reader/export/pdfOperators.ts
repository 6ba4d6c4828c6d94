import { colorString, fill, rectangle, setFillingColor, type PDFOperator } from '@cantoo/pdf-lib';

import type { Paper } from '@/database/schema/library';
import { getPaperLines } from '@/screens/reader/pages/paperLines';
import type { Rect, Size } from '@/screens/reader/viewport/geometry';

// Every coordinate in this file is in page units.

const PAPER_LINE_WIDTH = 12;

function createFillColor(hexColor: string): PDFOperator {
  return setFillingColor(colorString(hexColor).rgb);
}

export function createFilledRect(hexColor: string, { x, y, width, height }: Rect): PDFOperator[] {
  return [createFillColor(hexColor), rectangle(x, y, width, height), fill()];
}

export function createPaperLines(paper: Paper, { width, height }: Size): PDFOperator[] {
  const { rowOffsets, columnOffsets, rowColor, columnColor } = getPaperLines(paper, {
    width,
    height,
  });
  return [
    ...rowOffsets.flatMap((y) =>
      createFilledRect(rowColor, { x: 0, y, width, height: PAPER_LINE_WIDTH }),
    ),
    ...columnOffsets.flatMap((x) =>
      createFilledRect(columnColor, { x, y: 0, width: PAPER_LINE_WIDTH, height }),
    ),
  ];
}
