import { ImageFormat, Skia } from '@shopify/react-native-skia';

import type { Annotation, AnnotationContent } from '@/database/schema/annotations';
import { renderPdfPage } from '@test/renderPdf';

import { createAnnotatedPdf } from './createAnnotatedPdf';

const UNITS_PER_PIXEL = 10;
const PICTURE = {
  kind: 'picture',
  x: 2000,
  y: 2000,
  width: 4000,
  height: 4000,
  fileKey: 'key',
} as const;

/** The top left quarter is black, and the rest is blue. */
function createJpeg(): Uint8Array {
  const surface = Skia.Surface.Make(64, 64)!;
  surface.getCanvas().clear(Skia.Color('blue'));
  surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 32, 32), Skia.Paint());
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100);
}

async function renderExport(contents: AnnotationContent[], bytes: Uint8Array | null) {
  const annotations = contents.map((content) => ({ content }) as Annotation);
  const options = { loadImage: async () => bytes };
  const pdf = await createAnnotatedPdf({ papers: ['ruled'] }, async () => annotations, [], options);
  const { pixels, width } = await renderPdfPage(pdf);
  return (x: number, y: number) => {
    const offset = 4 * ((y / UNITS_PER_PIXEL) * width + x / UNITS_PER_PIXEL);
    return [...pixels.slice(offset, offset + 3)].map((channel) => Math.round(channel / 255));
  };
}

it('prints a picture upright in its rectangle', async () => {
  const getColor = await renderExport([PICTURE], createJpeg());

  expect([
    getColor(2500, 2500),
    getColor(2500, 5500),
    getColor(5500, 2500),
    getColor(6200, 2500),
  ]).toEqual([
    [0, 0, 0],
    [0, 0, 1],
    [0, 0, 1],
    [1, 1, 1],
  ]);
});

it('prints an earlier stroke above a picture', async () => {
  const points = [3000, 5000, 50, 2000, 0, 0];

  const getColor = await renderExport(
    [{ kind: 'pen', color: '#FF0000', width: 200, points }, PICTURE],
    createJpeg(),
  );

  expect(getColor(4000, 5000)).toEqual([1, 0, 0]);
});

it.each([
  ['lost', null],
  ['damaged', Uint8Array.of(1, 2, 3)],
])('still exports the page when the image is %s', async (_state, bytes) => {
  const getColor = await renderExport([PICTURE], bytes);

  expect(getColor(2500, 2500)).toEqual([1, 1, 1]);
});
