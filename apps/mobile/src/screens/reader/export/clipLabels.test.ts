import { loadTestPrintFonts } from '@test/adapters/testPrintFonts';
import { renderPdfPage } from '@test/renderPdf';

import { listClipLabels } from './clipLabels';
import { createAnnotatedPdf } from './createAnnotatedPdf';

const RECT = { x: 2000, y: 2000, width: 6000, height: 2000 };
const SOURCE = { itemType: 'book', title: 'Science 6', pageLabel: '4', region: RECT };
const CLIP = { kind: 'clip', ...RECT, source: SOURCE };

it("labels the placeholder of a book's clip with its page", () => {
  expect(listClipLabels([CLIP])).toMatchObject([{ text: 'See Science 6, page 4', y: 2060 }]);
});

it("names a handout's page above its image", () => {
  const labels = listClipLabels([{ ...CLIP, fileKey: 'key' }]);

  expect(labels).toMatchObject([{ text: 'Science 6, page 4', y: 1640 }]);
});

it("prints a book's clip as a grey rectangle with text", async () => {
  const listAnnotations = async () => [{ content: CLIP }];

  const pdf = await createAnnotatedPdf(
    { papers: ['ruled'] },
    listAnnotations,
    await loadTestPrintFonts(),
  );

  // One pixel is 10 page units.
  const { pixels, width } = await renderPdfPage(pdf);
  const readRed = (x, y) => pixels[4 * (y * width + x)];
  expect(readRed(500, 375)).toBe(0xee);
  expect(Math.min(...Array.from({ length: 200 }, (_, x) => readRed(206 + x, 222)))).toBeLessThan(
    160,
  );
});
