import { degrees, PDFDict, PDFDocument, PDFName, rgb, scale } from '@cantoo/pdf-lib';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { createStrokePath, drawStrokePath } from '@/screens/reader/ink/strokeDrawing';
import { decodeSamples } from '@/screens/reader/ink/strokeGeometry';
import { loadTestPrintFonts } from '@test/adapters/testPrintFonts';
import { renderPdfPage } from '@test/renderPdf';

import { createAnnotatedPdf } from './createAnnotatedPdf';

const UNITS_PER_PIXEL = 10;
const RED = [255, 0, 0];
const WHITE = [255, 255, 255];
const PAPER = { papers: ['ruled'] };

// An L with rising pressure, which no rotation or reflection maps to itself.
const PEN = {
  kind: 'pen',
  color: '#FF0000',
  width: 200,
  points: [2000, 1200, 50, 600, 100, 10, 700, -100, 10, 700, 0, 10, 0, 1500, 20],
};
const HIGHLIGHTER = { ...PEN, kind: 'highlighter', color: '#0000FF', width: 600 };

let typefaces;

beforeAll(async () => {
  typefaces = await loadTestPrintFonts();
});

function exportPdf(source, contents) {
  const annotations = contents.map((content) => ({ content }));
  const listAnnotations = async (pageIndex) => (pageIndex === 0 ? annotations : []);
  return createAnnotatedPdf(source, listAnnotations, typefaces);
}

function createNote(text, position = { x: 1000, y: 1000 }) {
  return { kind: 'note', ...position, text };
}

async function renderNotes(...notes) {
  return renderPdfPage(await exportPdf(await createHandout(), notes));
}

/** Returns the vertical extent, in page units, and the right edge of each line of dark pixels. */
function listTextLines({ pixels, width, height }) {
  const lines = [];
  for (let row = 0; row < height; row += 1) {
    const rowPixels = pixels.subarray(4 * row * width, 4 * (row + 1) * width);
    const lastIndex = rowPixels.findLastIndex((channel, index) => index % 4 === 0 && channel < 128);
    if (lastIndex === -1) continue;
    const [x, y] = [(lastIndex / 4) * UNITS_PER_PIXEL, row * UNITS_PER_PIXEL];
    if (lines.at(-1)?.bottom !== y - UNITS_PER_PIXEL) lines.push({ top: y, right: 0 });
    Object.assign(lines.at(-1), { bottom: y, right: Math.max(x, lines.at(-1).right) });
  }
  return lines;
}

function countDifferences(first, second) {
  return first.filter((channel, index) => Math.abs(channel - second[index]) > 128).length;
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
  expect(getColor(rendering, 4000, 2000)).toEqual(RED);
  expect(countDifferences(rendering.pixels, expectedPixels)).toBeLessThan(20);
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

it('draws curves, corners and dots as the Reader does', async () => {
  const wave = Array.from({ length: 30 }, (_, index) => [
    150,
    Math.round(200 * Math.cos(index / 2)),
    index % 10 < 5 ? 12 : -12,
  ]);
  const strokes = [
    PEN,
    { ...PEN, width: 40, points: [1000, 6000, 20, ...wave.flat()] },
    { ...PEN, width: 40, points: [1000, 8000, 50, 900, 900, 0, 0, -900, 40, -900, 0, -40] },
    { ...PEN, width: 120, points: [5000, 9000, 50] },
  ];

  await expectSameAsScreen(await createHandout(), strokes);
});

it('does not darken a highlighter stroke where it crosses itself', async () => {
  const cross = {
    ...HIGHLIGHTER,
    points: [1000, 1000, 0, 4000, 4000, 0, 0, -4000, 0, -4000, 4000, 0],
  };

  const rendering = await renderPdfPage(await exportPdf(await createHandout(), [cross]));

  expect(getColor(rendering, 3000, 3000)).toEqual(getColor(rendering, 1500, 1500));
});

describe('a document of 3 pages', () => {
  async function exportPages(options) {
    const document = await PDFDocument.create();
    const pages = ['Alpha', 'Beta', 'Gamma'].map((text) => {
      const page = document.addPage();
      page.drawText(text);
      page.node.set(PDFName.of('Marker'), PDFName.of(text));
      return page;
    });
    const link = { Subtype: 'Link', Rect: [0, 0, 1, 1], Dest: [pages[0].ref, 'Fit'] };
    pages[1].node.addAnnot(document.context.register(document.context.obj(link)));
    const listAnnotations = async (pageIndex) => [{ content: createNote(`Note${pageIndex}`) }];
    return createAnnotatedPdf(
      { bytes: await document.save() },
      listAnnotations,
      typefaces,
      options,
    );
  }

  it('exports the pages of a range with their own annotations', async () => {
    const bytes = await exportPages({ pages: { startIndex: 1, endIndex: 2 } });

    expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
    expect((await renderPdfPage(bytes)).text.split(/\s+/).sort()).toEqual(['Beta', 'Note1']);
  });

  it('stores nothing of a page outside the range, even when a link refers to it', async () => {
    const bytes = await exportPages({ pages: { startIndex: 1, endIndex: 2 } });

    const objects = (await PDFDocument.load(bytes)).context.enumerateIndirectObjects();
    expect(objects.join().match(/Alpha|Beta|Gamma/g)).toEqual(['Beta']);
  });

  it('reports its progress before each page', async () => {
    const onProgress = jest.fn();

    await exportPages({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3, 2 / 3]);
  });

  it('stops at the next page when it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn((fraction) => fraction > 0 && controller.abort());

    await expect(exportPages({ signal: controller.signal, onProgress })).rejects.toThrow();
    expect(onProgress).toHaveBeenCalledTimes(2);
  });
});

it('is not affected by a transformation that the page leaves active', async () => {
  await expectSameAsScreen(await createHandout((page) => page.pushOperators(scale(2, 2))));
});

it.each([
  ['a transformation before an unmatched q', '0.5 0 0 0.5 100 0 cm q'],
  ['a clipping path before an unmatched q', 'q 0 0 100 800 re W n q q Q'],
  ['a transformation after an unmatched Q', 'Q Q 0.5 0 0 0.5 100 0 cm'],
])('is not affected by %s', async (_description, content) => {
  const handout = await createHandout(({ node, doc: { context } }) =>
    node.set(PDFName.Contents, context.register(context.stream(content))),
  );

  await expectSameAsScreen(handout);
});

function createFormHandout(backgroundColor) {
  return createHandout((page) => {
    const box = { x: 50, y: 400, width: 500, height: 380, borderWidth: 0 };
    page.doc
      .getForm()
      .createTextField('answer')
      .addToPage(page, { ...box, backgroundColor });
  });
}

it('draws strokes over an opaque form field', async () => {
  await expectSameAsScreen(await createFormHandout(rgb(1, 1, 1)));
});

it('keeps the appearance of a form field under the strokes', async () => {
  const handout = await createFormHandout(rgb(0, 1, 0));

  const rendering = await renderPdfPage(await exportPdf(handout, [PEN]));

  expect(getColor(rendering, 900, 6600)).toEqual([0, 255, 0]);
  expect(getColor(rendering, 800, 6700)).toEqual(WHITE);
});

it.each([0, 90, 180, 270])('extends a page with /Rotate %i to the ink beside it', async (angle) => {
  const handout = await createHandout((page) => page.setRotation(degrees(angle)));
  const stroke = { ...PEN, points: [-9750, 1000, 50, 0, 2000, 0] };

  const rendering = await renderPdfPage(await exportPdf(handout, [stroke]));

  // The page is twice as wide, so everything is at half scale.
  expect(getColor(rendering, 125, 1000)).toEqual(RED);
});

it('does not reveal cropped content when it extends a page', async () => {
  const handout = await createHandout((page) => {
    page.drawText('Answers', { x: 20, y: 400 });
    page.setCropBox(300, 0, 300, 800);
  });
  const stroke = { ...PEN, points: [-9750, 1000, 50] };

  expect(listTextLines(await renderPdfPage(await exportPdf(handout, [stroke])))).toEqual([]);
});

it('draws a translucent highlighter under earlier pen strokes', async () => {
  const rendering = await renderPdfPage(await exportPdf(await createHandout(), [PEN, HIGHLIGHTER]));

  expect(getColor(rendering, 4000, 2000)).toEqual(RED);
  expect(getColor(rendering, 4200, 2650)).toEqual([164, 164, 255]);
});

it('draws ruled paper with a margin on every page', async () => {
  const rendering = await renderPdfPage(await exportPdf({ papers: ['ruled', 'ruled'] }, []), 1);

  expect(getColor(rendering, 5200, 1505)).toEqual([0xc9, 0xda, 0xee]);
  expect(getColor(rendering, 1005, 1700)).toEqual([0xf2, 0xb8, 0xb5]);
  expect(getColor(rendering, 5200, 1700)).toEqual(WHITE);
});

it('prints a note on the page', async () => {
  const note = { kind: 'note', x: 3000, y: 3100, text: 'Théorème\n(2 € each)' };

  const rendering = await renderPdfPage(await exportPdf(PAPER, [note]));

  expect(rendering.text.split(/\s+/)).toEqual(['Théorème', '(2', '€', 'each)']);
  expect(listTextLines(rendering)).toHaveLength(2);
});

it.each(['→', 'π²', '₂', 'Żółć', 'Тест', 'مرحبا', '🐧'])(
  'prints the glyphs of %j',
  async (text) => {
    const rendering = await renderNotes(createNote(text));

    const missingGlyphs = await renderNotes(createNote('\u{10FFFD}'.repeat([...text].length)));
    expect(listTextLines(rendering)).not.toEqual([]);
    expect(countDifferences(rendering.pixels, missingGlyphs.pixels)).toBeGreaterThan(50);
  },
);

it('keeps a note in another script searchable', async () => {
  expect((await renderNotes(createNote('Тест: H₂O'))).text).toBe('Тест: H₂O');
});

it('breaks a long word inside the card', async () => {
  const lines = listTextLines(await renderNotes(createNote('H'.repeat(30), { x: 7000, y: 0 })));

  expect(lines).toHaveLength(3);
  expect(Math.max(...lines.map(({ right }) => right))).toBeLessThan(9900);
});

it('keeps the blank lines of a note', async () => {
  const [first, second] = listTextLines(await renderNotes(createNote('H\n\n\nH')));

  expect(second.top - first.top).toBe(3 * 360);
});

it('prints more than 10 lines of a note', async () => {
  expect(listTextLines(await renderNotes(createNote('H\n'.repeat(25).trim())))).toHaveLength(25);
});

it('prints a note that is too long for its page in full on appended pages', async () => {
  const bytes = await exportPdf(PAPER, [createNote('H\n'.repeat(50).trim())]);

  const appendix = [await renderPdfPage(bytes, 1), await renderPdfPage(bytes, 2)];

  // The heading and the note's lines.
  expect(appendix.flatMap(listTextLines)).toHaveLength(1 + 50);
});

it('prints notes at one position apart', async () => {
  const notes = ['ONE', 'TWO', 'THREE'].map((text) => createNote(text));

  expect(listTextLines(await renderNotes(...notes))).toHaveLength(3);
});

it('draws strokes over a note', async () => {
  const rendering = await renderNotes(PEN, createNote('A wide note', { x: 3500, y: 1700 }));

  expect(getColor(rendering, 4000, 2000)).toEqual(RED);
});

it.each([90, 180, 270])('prints a note upright and uncovered with /Rotate %i', async (angle) => {
  const renderRotated = async (rotation) => {
    const handout = await createHandout((page) => {
      page.setSize(600, 600);
      page.setRotation(degrees(rotation));
    });
    return (await renderPdfPage(await exportPdf(handout, [createNote('Level')]))).pixels;
  };

  expect(countDifferences(await renderRotated(angle), await renderRotated(0))).toBeLessThan(20);
});

it.each(['Théorème', 'مرحبا 水 🙂'])('keeps the note %j as a comment', async (text) => {
  const bytes = await exportPdf(PAPER, [{ kind: 'note', x: 0, y: 0, text }]);

  const comment = (await PDFDocument.load(bytes)).getPage(0).node.Annots().lookup(0, PDFDict);

  expect(comment.get(PDFName.of('Contents')).decodeText()).toBe(text);
});

describe('a text box', () => {
  const BOX = {
    kind: 'text',
    x: 1000,
    y: 2000,
    width: 3000,
    height: 520,
    fontSize: 400,
    color: '#000000',
  };

  it('prints at its position and wraps at its width', async () => {
    const lines = listTextLines(await renderNotes({ ...BOX, text: 'HHHHHH HHHHHH' }));

    expect(lines.map(({ top }) => top)).toEqual([
      expect.closeTo(2115, -1.5),
      expect.closeTo(2635, -1.5),
    ]);
    expect(lines[0].right).toBeCloseTo(1000 + 6 * 0.74 * 400, -2);
  });

  it('prints in its colour and shows the page through it', async () => {
    const handout = await createFormHandout(rgb(0, 1, 0));
    const box = { ...BOX, text: '█', color: '#FF0000' };

    const rendering = await renderPdfPage(await exportPdf(handout, [box]));

    expect(getColor(rendering, 1100, 2250)).toEqual(RED);
    expect(getColor(rendering, 3000, 2250)).toEqual([0, 255, 0]);
  });

  it('is searchable', async () => {
    expect((await renderNotes({ ...BOX, text: 'Тест 3/4' })).text).toBe('Тест 3/4');
  });

  it('is printed in full on an appended page when it runs off its own', async () => {
    const bytes = await exportPdf(PAPER, [{ ...BOX, y: 13_000, text: 'H\nH\nH\nH' }]);

    expect(listTextLines(await renderPdfPage(bytes, 1))).toHaveLength(1 + 4);
  });
});

it('prints the text of a collapsed note on an appended page only', async () => {
  const bytes = await exportPdf(await createHandout(), [
    { ...createNote('H\nH\nH'), isCollapsed: true },
  ]);

  expect(listTextLines(await renderPdfPage(bytes, 0))).toHaveLength(1);
  expect(listTextLines(await renderPdfPage(bytes, 1))).toHaveLength(1 + 3);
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
