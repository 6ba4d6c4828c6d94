import { FULL_CROP, moveCropEdge, rotatePhoto } from './photoEdits';

it('turns a crop of the top left corner into one of the top right corner', () => {
  const crop = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  const photo = rotatePhoto({ uri: 'a', width: 4, height: 3, rotation: 270, crop });

  expect(photo).toMatchObject({ rotation: 0, crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 } });
});

it.each([
  ['left', -0.5, 0],
  ['left', 2, 0.9],
  ['bottom', 0.5, 1],
  ['bottom', -2, 0.1],
] as const)('stops the %s edge, moved by %d, at %d', (edge, offset, expected) => {
  expect(moveCropEdge(FULL_CROP, edge, offset)[edge]).toBeCloseTo(expected);
});
