import { degrees, PDFDict, PDFDocument, PDFName, scale } from '@cantoo/pdf-lib';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { renderPdfPage } from '../../../test/renderPdf';
import { createStrokePath, drawStrokePath } from '../reader/ink/strokeDrawing';
import { decodeSamples } from '../reader/ink/strokeGeometry';
import { createAnnotatedPdf } from './createAnnotatedPdf';

const UNITS_PER_PIXEL = 10;
const RED = [255, 0, 0];
const WHITE = [255, 255, 255];
const PAPER = { paper: 'ruled', pageCount: 1 };

// An L with rising pressure, which no rotation or reflection maps to itself.
const PEN = {
  kind: 'pen',
  color: '#FF0000',
  width: 200,
  points: [2000, 1200, 50, 600, 100, 10, 700, -100, 10, 700, 0, 10, 0, 1500, 20],
};
const HIGHLIGHTER = { ...PEN, kind: 'highlighter', color: '#0000FF', width: 600 };

function exportPdf(source, contents) {
  const annotations = contents.map((content) => ({ content }));
  return createAnnotatedPdf(source, async (pageIndex) => (pageIndex === 0 ? annotations : []));
}

async function createHandout(preparePage = (_page) => undefined) {
  const document = await PDFDocument.create();
  await preparePage(document.addPage([600, 800]));
  return { bytes: await document.save() };
}

function getColor({ pixels, width }, x, y) {
  const offset = 4 * (Math.floor(y / UNITS_PER_PIXEL) * width + Math.floor(x / UNITS_PER_PIXEL));
  return [...pixels.slice(offset, offset + 3)];
}

/** Draws the strokes with the Reader's own functions. */
function renderOnScreen(strokes, { width, height }) {
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.scale(1 / UNITS_PER_PIXEL, 1 / UNITS_PER_PIXEL);
  for (const stroke of strokes) {
    drawStrokePath(canvas, stroke, createStrokePath(stroke, decodeSamples(stroke.points)));
  }
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const ink = surface.makeImageSnapshot().readPixels(0, 0, format);
  // The premultiplied ink goes over white paper.
  return ink.map((channel, index) => channel + 255 - ink[index | 3]);
}

/** Anti-aliasing differs between the renderers, so only larger differences count. */
async function expectSameAsScreen(source, strokes = [PEN]) {
  const rendering = await renderPdfPage(await exportPdf(source, strokes));
  const expectedPixels = renderOnScreen(strokes, rendering);
  const differingChannels = rendering.pixels.filter(
    (channel, index) => Math.abs(channel - expectedPixels[index]) > 128,
  );
  expect(getColor(rendering, 4000, 2000)).toEqual(RED);
  expect(differingChannels.length).toBeLessThan(20);
}

it('positions strokes on a page with an asymmetric CropBox', async () => {
  await expectSameAsScreen(await createHandout((page) => page.setCropBox(40, 130, 450, 600)));
});

it.each([0, 90, 180, 270, -90, 450])('positions strokes with /Rotate %i', async (angle) => {
  const handout = await createHandout((page) => {
    page.setCropBox(40, 130, 450, 600);
    page.setRotation(degrees(angle));
  });

  await expectSameAsScreen(handout);
});

it.each([
  ['exceeds the MediaBox', [-50, 100, 900, 900]],
  ['has its corners reversed', [490, 730, -450, -600]],
])('positions strokes when the CropBox %s', async (_description, box) => {
  await expectSameAsScreen(await createHandout((page) => page.setCropBox(...box)));
});

it('is not affected by a transformation that the page leaves active', async () => {
  await expectSameAsScreen(await createHandout((page) => page.pushOperators(scale(2, 2))));
});

it('draws a translucent highlighter under earlier pen strokes', async () => {
  const rendering = await renderPdfPage(await exportPdf(await createHandout(), [PEN, HIGHLIGHTER]));

  expect(getColor(rendering, 4000, 2000)).toEqual(RED);
  expect(getColor(rendering, 4200, 2650)).toEqual([164, 164, 255]);
});

it('draws ruled paper with a margin on every page', async () => {
  const rendering = await renderPdfPage(await exportPdf({ ...PAPER, pageCount: 2 }, []), 1);

  expect(getColor(rendering, 5200, 1505)).toEqual([0xc9, 0xda, 0xee]);
  expect(getColor(rendering, 1005, 1700)).toEqual([0xf2, 0xb8, 0xb5]);
  expect(getColor(rendering, 5200, 1700)).toEqual(WHITE);
});

it('prints a note on the page', async () => {
  const note = { kind: 'note', x: 3000, y: 3100, text: 'Théorème\n(2 € each)' };

  const rendering = await renderPdfPage(await exportPdf(PAPER, [note]));

  expect(rendering.text.split(/\s+/)).toEqual(['Théorème', '(2', '€', 'each)']);
  expect(getColor(rendering, 3050, 3150)).toEqual([0xfe, 0xf3, 0xb8]);
});

it.each(['Théorème', 'مرحبا 水 🙂'])('keeps the note %j as a comment', async (text) => {
  const bytes = await exportPdf(PAPER, [{ kind: 'note', x: 0, y: 0, text }]);

  const comment = (await PDFDocument.load(bytes)).getPage(0).node.Annots().lookup(0, PDFDict);

  expect(comment.get(PDFName.of('Contents')).decodeText()).toBe(text);
});

function createProtectedHandout(userPassword) {
  return createHandout((page) => {
    page.drawText('Worksheet');
    page.doc.encrypt({ ownerPassword: 'owner', userPassword });
  });
}

it('exports a PDF that has only an owner password', async () => {
  const rendering = await renderPdfPage(await exportPdf(await createProtectedHandout(''), [PEN]));

  expect(rendering.text).toBe('Worksheet');
  expect(getColor(rendering, 4000, 2000)).toEqual(RED);
});

it('says why a PDF with a user password is not exported', async () => {
  await expect(exportPdf(await createProtectedHandout('secret'), [])).rejects.toThrow('locked');
});
