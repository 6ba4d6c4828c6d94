import {
  concatTransformationMatrix,
  drawObject,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { memoize } from 'es-toolkit';

import type { AnnotationContent } from '@/database/schema/annotations';

import { drawInPageUnits } from './pageSpace';
import { createFilledRect } from './pdfOperators';

const PLACEHOLDER_COLOR = '#EEF1F5';

/** Returns the JPEG of a picture or a clip, or `null` when it no longer exists anywhere. */
export type ImageLoader = (fileKey: string) => Promise<Uint8Array | null>;

/** Returns a function that draws a page's pictures and clipped images. Each is embedded once. */
export function createImagePrinter(document: PDFDocument, loadImage?: ImageLoader) {
  const embedImage = memoize(async (fileKey: string) => {
    const bytes = await loadImage?.(fileKey);
    return bytes ? document.embedJpg(bytes).catch(() => null) : null;
  });

  return async function drawImages(page: PDFPage, contents: AnnotationContent[]): Promise<void> {
    const operators: PDFOperator[] = [];
    for (const content of contents) {
      if (content.kind !== 'picture' && content.kind !== 'clip') continue;
      const { x, y, width, height } = content;
      const image = content.fileKey ? await embedImage(content.fileKey) : null;
      if (!image) {
        operators.push(...createFilledRect(PLACEHOLDER_COLOR, content));
        continue;
      }
      operators.push(
        pushGraphicsState(),
        // An image fills the unit square with its y axis up, and page units have it down.
        concatTransformationMatrix(width, 0, 0, -height, x, y + height),
        // eslint-disable-next-line deskleaf/no-bare-text -- the prefix of a PDF resource name
        drawObject(page.node.newXObject('Image', image.ref)),
        popGraphicsState(),
      );
    }
    if (operators.length > 0) drawInPageUnits(page, operators);
  };
}
