import { findAnnotationAt, listEnclosedAnnotations, listHandwritingLines } from './findAnnotations';

const LOOP = [
  { x: 1000, y: 1000 },
  { x: 4000, y: 1000 },
  { x: 4000, y: 4000 },
  { x: 1000, y: 4000 },
];
const RECT = { x: 1500, y: 1500, width: 2000, height: 2000 };
const PICTURE = { content: { kind: 'picture', ...RECT } };

function createLine(x, y, length) {
  return { content: { kind: 'pen', width: 40, points: [x, y, 50, length, 0, 0] } };
}

describe('listEnclosedAnnotations', () => {
  it.each([
    ['a stroke', createLine(2000, 2000, 500)],
    ['a stroke whose end crosses the loop', createLine(2000, 2000, 2500)],
    ['a picture', PICTURE],
    ['a clip', { content: { kind: 'clip', ...RECT } }],
    ['a text box', { content: { kind: 'text', text: 'Rain', ...RECT } }],
    ['a note', { content: { kind: 'note', text: 'Rain', x: 1500, y: 1500 } }],
  ])('includes %s', (_name, annotation) => {
    expect(listEnclosedAnnotations([annotation], LOOP)).toEqual([annotation]);
  });

  it('excludes a long line that only starts in the loop', () => {
    expect(listEnclosedAnnotations([createLine(3500, 2000, 5000)], LOOP)).toEqual([]);
  });

  it('includes a stroke that the loop circles twice', () => {
    expect(listEnclosedAnnotations([createLine(2000, 2000, 500)], [...LOOP, ...LOOP])).toHaveLength(
      1,
    );
  });
});

it('finds the stroke, not the later picture under it', () => {
  const stroke = createLine(2000, 2000, 500);

  expect(findAnnotationAt([stroke, PICTURE], { x: 2200, y: 2050 }, 100)).toBe(stroke);
});

it('does not find a collapsed note where its text would be', () => {
  const note = { content: { kind: 'note', text: 'A long answer', x: 0, y: 0, isCollapsed: true } };

  expect(findAnnotationAt([note], { x: 1500, y: 300 }, 100)).toBeUndefined();
});

it('groups strokes into lines from the top down', () => {
  const strokes = [createLine(0, 3000, 100), createLine(0, 1000, 100), createLine(500, 1010, 100)];

  expect(listHandwritingLines(strokes)).toEqual([[strokes[1], strokes[2]], [strokes[0]]]);
});
