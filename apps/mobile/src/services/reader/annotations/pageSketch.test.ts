import { createPageSketch } from './pageSketch';

const PEN = { kind: 'pen', color: '#1D4ED8', width: 38, points: [100, 200, 50] };

function sketchContents(...contents) {
  return createPageSketch(contents.map((content) => ({ content })));
}

it('joins short segments without moving the end of the stroke', () => {
  const points = [100, 200, 50, 30, 0, 0, 30, 0, 0, 0, 10, 0];

  expect(sketchContents({ ...PEN, points }).paths[0].data).toBe('M100 200l60 0 0 10');
});

it('draws the strokes of one style as one path', () => {
  expect(sketchContents(PEN, PEN).paths).toMatchObject([{ data: 'M100 200l0 0M100 200l0 0' }]);
});

it('draws a later highlighter stroke under the pen', () => {
  const { paths } = sketchContents(PEN, { ...PEN, kind: 'highlighter' });

  expect(paths.map(({ kind }) => kind)).toEqual(['highlighter', 'pen']);
});

it('draws a bar for each wrapped line of a text box', () => {
  const textBox = { kind: 'text', x: 0, y: 0, width: 400, fontSize: 200, text: 'abcdef' };

  expect(sketchContents(textBox).paths[0].data).toBe('M0 130h400M0 390h200');
});
