import { createStrokeSplitter } from './splitStroke';
import { decodeSamples, encodeSamples } from './strokeGeometry';

const RADIUS = 100;

function createStroke(...points) {
  const samples = points.map(([x, y]) => ({ x, y, pressure: 50 }));
  return { kind: 'pen', color: '#000000', width: 40, points: encodeSamples(samples) };
}

function erasePath(stroke, ...points) {
  const splitStroke = createStrokeSplitter(
    points.map(([x, y]) => ({ x, y })),
    RADIUS,
  );
  return splitStroke(stroke)?.map((fragment) =>
    decodeSamples(fragment.points).map(({ x, y }) => [x, y]),
  );
}

it('cuts a straight line between its only two samples', () => {
  const fragments = erasePath(createStroke([0, 0], [3000, 0]), [1500, -500], [1500, 500]);

  expect(fragments).toEqual([
    [
      [0, 0],
      [1365, 0],
    ],
    [
      [1635, 0],
      [3000, 0],
    ],
  ]);
});

it('keeps the corners of a triangle when one side is touched', () => {
  const triangle = createStroke([0, 0], [3000, 0], [1500, 2000], [0, 0]);

  const [, rest] = erasePath(triangle, [1500, 0]);

  expect(rest.slice(1)).toEqual([
    [3000, 0],
    [1500, 2000],
    [0, 0],
  ]);
});

it('shortens a stroke whose end is touched', () => {
  expect(erasePath(createStroke([0, 0], [3000, 0]), [3000, 0])).toEqual([
    [
      [0, 0],
      [2865, 0],
    ],
  ]);
});

it('leaves no fragment of a dot', () => {
  expect(erasePath(createStroke([500, 500]), [520, 500])).toEqual([]);
});

it('does not split a stroke that only surrounds the eraser', () => {
  const corner = createStroke([0, 0], [3000, 0], [3000, 3000]);

  expect(erasePath(corner, [1000, 2000])).toBeUndefined();
});
