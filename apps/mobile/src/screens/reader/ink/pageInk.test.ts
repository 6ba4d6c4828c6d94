import { Skia } from '@shopify/react-native-skia';

import { recordInkFrame } from './inkFrame';
import { createPageInk } from './pageInk';
import { drawLiveStroke } from './strokeDrawing';
import { decodeSamples } from './strokeGeometry';

const SIZE = 600;
const PAGE_RECT = { x: 0, y: 0, width: SIZE, height: SIZE };
const REGION = { area: { x: 0, y: 0, width: 10_000, height: 10_000 }, pixelsPerUnit: 0.06 };

function createStroke(y, kind = 'pen', color = '#0000FF') {
  return { kind, color, width: 200, points: [500, y, 30, 4000, 400, 40, 5000, -300, -20] };
}

function createInk(strokes) {
  const ink = createPageInk();
  ink.setRegions(REGION, null);
  ink.setStrokes(strokes);
  return ink;
}

function renderPixels(ink, liveStrokes = []) {
  const surface = Skia.Surface.Make(SIZE, SIZE);
  const page = { pageIndex: 0, rect: PAGE_RECT, storedInk: ink.recordPicture() };
  const liveLayers = liveStrokes.map((stroke) => ({
    draw: (canvas) => drawLiveStroke(canvas, stroke),
  }));
  surface.getCanvas().clear(Skia.Color('transparent'));
  surface.getCanvas().drawPicture(recordInkFrame([page], liveLayers, PAGE_RECT, 1));
  return surface.makeImageSnapshot().readPixels();
}

function countAlphaDifferences(first, second) {
  return first.filter((value, index) => index % 4 === 3 && Math.abs(value - second[index]) > 64)
    .length;
}

afterEach(() => jest.restoreAllMocks());

it.each(['pen', 'highlighter'])('draws a stored %s stroke like the active one', (kind) => {
  const stroke = createStroke(3000, kind);
  const liveStroke = { pageIndex: 0, style: stroke, samples: decodeSamples(stroke.points) };

  const storedPixels = renderPixels(createInk([stroke]));

  expect(countAlphaDifferences(storedPixels, renderPixels(createInk([])))).toBeGreaterThan(3000);
  expect(countAlphaDifferences(storedPixels, renderPixels(createInk([]), [liveStroke]))).toBe(0);
});

it('does not rebuild stored paths when a stroke is added', () => {
  const strokes = Array.from({ length: 50 }, (_, index) => createStroke(index * 100));
  const ink = createInk(strokes);
  const makeBuilder = jest.spyOn(Skia.PathBuilder, 'Make');

  ink.setStrokes([...strokes, createStroke(2000)]);

  expect(makeBuilder).toHaveBeenCalledTimes(1);
});

it('draws an added stroke onto the cached pixels', () => {
  const strokes = [createStroke(3000), createStroke(5000)];
  const ink = createInk(strokes.slice(0, 1));

  ink.setStrokes(strokes);

  expect(countAlphaDifferences(renderPixels(ink), renderPixels(createInk(strokes)))).toBe(0);
});

it('removes only the erased stroke from the cached pixels', () => {
  const [erased, kept] = [createStroke(3000), createStroke(3100)];
  const ink = createInk([erased, kept]);

  ink.setStrokes([kept]);

  expect(countAlphaDifferences(renderPixels(ink), renderPixels(createInk([kept])))).toBe(0);
});

it('draws a later highlighter under the handwriting', () => {
  const ink = createInk([createStroke(3000), createStroke(3000, 'highlighter', '#FFFF00')]);

  const offset = 4 * (SIZE * 180 + 30);

  expect([...renderPixels(ink).slice(offset, offset + 4)]).toEqual([0, 0, 255, 255]);
});
