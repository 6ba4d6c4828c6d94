import { range } from 'es-toolkit';

import { createStrokeRuns } from '@/screens/reader/ink/strokeGeometry';
import { getDistance } from '@/screens/reader/viewport/geometry';

import { resamplePolyline, rotatePoint } from './polyline';
import { recognizeShape } from './recognizeShape';
import { sampleShape, snapToGrid } from './shape';

const TABLET_UNITS_PER_POINT = 10;
const PHONE_UNITS_PER_POINT = 27;

/** Parses "x,y x,y" in a box of 10 by 10. */
function parsePath(text) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

function createArc(x, y, radiusX, radiusY, startDegrees, endDegrees) {
  return range(41).map((index) => {
    const angle = ((startDegrees + ((endDegrees - startDegrees) * index) / 40) * Math.PI) / 180;
    return { x: x + radiusX * Math.cos(angle), y: y + radiusY * Math.sin(angle) };
  });
}

/** Scales the box to `size` page units, and adds a hand's drift and a sensor's noise. */
function createStroke(path, size) {
  return resamplePolyline(path, 200).map(({ x, y }, index) => ({
    x: 2000 + size * (x / 10 + 0.012 * Math.sin(index / 11)) + 3 * Math.sin(index * 2.3),
    y: 3000 + size * (y / 10 + 0.012 * Math.cos(index / 17)) + 3 * Math.cos(index * 1.7),
  }));
}

const SHAPES = [
  ['line', parsePath('0,0 10,4')],
  ['arrow', parsePath('0,5 10,5 8.5,4 10,5 8.5,6')],
  ['arrow', parsePath('0,0 8,8 6,7.6 7.6,6 8,8')],
  ['circle', createArc(5, 5, 5, 4.6, -90, 255)],
  ['circle', createArc(5, 5, 5, 5, 0, -400)],
  ['ellipse', createArc(5, 5, 5, 2, 180, 540)],
  ['ellipse', createArc(5, 5, 5, 2.5, 0, 360).map((point) => rotatePoint(point, 0.6))],
  ['triangle', parsePath('5,0 10,9 0,9 4.8,0.4')],
  ['triangle', parsePath('4,8 10,8 0,0 0,8 4.5,8')],
  ['rectangle', parsePath('0,0 10,0.3 9.8,6 0.2,6.1 0,0.4')],
  ['rectangle', parsePath('5,0 10,5 5,10 0,5 5,0')],
];

/** No size makes these a shape. */
const GLYPHS = Object.entries({
  L: parsePath('0,0 0,10 6,10'),
  V: parsePath('0,0 4,10 8,0'),
  M: parsePath('0,10 0,0 4,7 8,0 8,10'),
  Z: parsePath('0,0 7,0 0,10 7,10'),
  C: createArc(5, 5, 4, 5, -45, -315),
  D: [...parsePath('0,0 0,10'), ...createArc(0, 5, 7, 5, 90, -90)],
  S: [...createArc(3, 2.5, 3, 2.5, -30, -270), ...createArc(3, 7.5, 3, 2.5, -90, 150)],
  P: [...parsePath('0,10 0,0'), ...createArc(0, 2.5, 4, 2.5, -90, 90)],
  a: [...createArc(4, 5, 4, 5, -30, -390), ...parsePath('8,0 8,9 10,10')],
  1: parsePath('0,3 3,0 3,10'),
  2: [...createArc(3, 3, 3, 3, 180, 400), ...parsePath('0,10 6,10')],
  3: [...createArc(3, 2.5, 3, 2.5, -150, 90), ...createArc(3, 7.5, 3, 2.5, -90, 150)],
  4: parsePath('5,10 5,0 0,7 7,7'),
  6: [...createArc(5, 7, 5, 7, -90, -180), ...createArc(3, 7, 3, 3, 180, -180)],
  7: parsePath('0,0 6,0 2,10'),
  8: [...createArc(3, 2.5, 2.5, 2.5, 90, 450), ...createArc(3, 7.5, 3, 2.5, -90, -450)],
  9: [...createArc(3, 3, 3, 3, 0, -360), ...parsePath('6,10')],
  tick: parsePath('0,6 2,9 9,0'),
  zigzag: range(21).map((index) => ({ x: index / 2, y: 0.8 * (index % 2) })),
  'cursive word': range(200).map((index) => ({
    x: index / 20 + 0.4 * Math.cos(index / 4),
    y: 0.5 * Math.sin(index / 4),
  })),
  'repeated loops': range(3).flatMap((index) => createArc(5, 5, 5 - index / 3, 5, 0, 360)),
  'crossing out': parsePath('0,0 10,0.3 0,0.6 10,0.9 0,1.2'),
});

/** These are shapes, except for their size. */
const SHAPE_GLYPHS = Object.entries({
  l: parsePath('1,0 0,10'),
  minus: parsePath('0,5 10,5'),
  O: createArc(5, 5, 5, 5, -90, -450),
  0: createArc(3, 5, 3, 5, -90, -450),
});

describe('recognizeShape', () => {
  it.each(SHAPES)('recognizes a hand-drawn %s (case %#)', (kind, path) => {
    const kinds = [1200, 3000, 7000].map(
      (size) => recognizeShape(createStroke(path, size), TABLET_UNITS_PER_POINT)?.kind,
    );

    expect(kinds).toEqual([kind, kind, kind]);
  });

  it.each(GLYPHS)('returns null for "%s" at any size', (_name, path) => {
    const shapes = [300, 800, 1500, 5000].map((size) =>
      recognizeShape(createStroke(path, size), TABLET_UNITS_PER_POINT),
    );

    expect(shapes).toEqual([null, null, null, null]);
  });

  it.each(SHAPE_GLYPHS)('returns null for "%s" at the size of handwriting', (_name, path) => {
    expect(recognizeShape(createStroke(path, 800), TABLET_UNITS_PER_POINT)).toBeNull();
    expect(recognizeShape(createStroke(path, 1500), PHONE_UNITS_PER_POINT)).toBeNull();
  });

  it('returns null for a dot', () => {
    expect(recognizeShape([{ x: 5, y: 5 }], TABLET_UNITS_PER_POINT)).toBeNull();
  });
});

describe('sampleShape', () => {
  it('keeps the corners of a thick stroke within 4 units after smoothing', () => {
    const vertices = parsePath('0,0 3000,0 3000,2000 0,2000');
    const samples = sampleShape({ kind: 'rectangle', vertices }).map((point) => ({
      ...point,
      pressure: 50,
    }));

    const runs = createStrokeRuns({ kind: 'pen', color: '#000000', width: 70 }, samples);

    expect(runs).toHaveLength(4);
    runs.forEach(([start], index) => expect(getDistance(start, vertices[index])).toBeLessThan(4));
  });
});

describe('snapToGrid', () => {
  it('moves the ends of a line to the nearest intersections', () => {
    const line = { kind: 'line', vertices: parsePath('120,280 940,610') };

    expect(snapToGrid(line, 100).vertices).toEqual(parsePath('100,300 900,600'));
  });

  it('keeps a rectangle that is thinner than one square', () => {
    const rectangle = { kind: 'rectangle', vertices: parsePath('0,10 900,10 900,40 0,40') };

    expect(snapToGrid(rectangle, 100)).toEqual(rectangle);
  });

  it('keeps the right angles of a rotated rectangle', () => {
    const rectangle = { kind: 'rectangle', vertices: parsePath('40,0 440,300 290,500 -110,200') };

    expect(snapToGrid(rectangle, 100)).toEqual(rectangle);
  });
});
