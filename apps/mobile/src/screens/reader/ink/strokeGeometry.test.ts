import { createStrokePath } from './strokeDrawing';
import { decodeSamples, encodeSamples } from './strokeGeometry';
import { createStrokeHitTest } from './strokeHitTest';

const PEN = { kind: 'pen', color: '#000000', width: 100 };

function createSamples(coordinates, pressure = 50) {
  return coordinates.map(([x, y]) => ({ x, y, pressure }));
}

function createRow(pressure) {
  return [0, 500, 1000].map((x) => ({ x, y: 0, pressure }));
}

it('stores samples as differences and restores them exactly', () => {
  const samples = [
    { x: 5000, y: 7000, pressure: 40 },
    { x: 5012, y: 6995, pressure: 43 },
  ];

  expect(encodeSamples(samples)).toEqual([5000, 7000, 40, 12, -5, 3]);
  expect(decodeSamples(encodeSamples(samples))).toEqual(samples);
});

it('draws a single sample as a round dot', () => {
  const path = createStrokePath(PEN, [{ x: 0, y: 0, pressure: 50 }]);

  expect([path.contains(-45, 0), path.contains(0, 45), path.contains(45, 45)]).toEqual([
    true,
    true,
    false,
  ]);
});

it('widens a pen stroke with pressure', () => {
  expect(createStrokePath(PEN, createRow(10)).contains(500, 60)).toBe(false);
  expect(createStrokePath(PEN, createRow(100)).contains(500, 60)).toBe(true);
});

it('keeps the width of a highlighter at any pressure', () => {
  const path = createStrokePath({ ...PEN, kind: 'highlighter' }, createRow(0));

  expect(path.contains(500, 45)).toBe(true);
});

it('leaves no hole in a scribble that is tighter than the pen', () => {
  const coordinates = Array.from({ length: 80 }, (_, step) => [
    step * 3 + 20 * Math.cos(step * 0.7),
    20 * Math.sin(step * 0.7),
  ]);

  const path = createStrokePath(PEN, createSamples(coordinates));

  const gaps = Array.from({ length: 240 }, (_, x) => x).filter((x) => !path.contains(x, 0.5));
  expect(gaps).toEqual([]);
});

it.each([
  ['crosses it between two samples', [250, -900], [250, 900], true],
  ['stops at its edge', [250, -900], [250, -55], true],
  ['passes beside it', [0, 90], [1000, 90], false],
])('hit-tests an eraser that %s', (_, start, end, isHit) => {
  const stroke = { ...PEN, points: encodeSamples(createRow(50)) };

  expect(createStrokeHitTest(createSamples([start, end]), 10)(stroke)).toBe(isHit);
});
