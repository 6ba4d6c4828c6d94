import { getPictureRect } from './pictureLayout';

const PAGE = { width: 500, height: 700 };

it('centres a picture on the point, in the proportions of its image', () => {
  const rect = getPictureRect({ width: 400, height: 200 }, PAGE, { x: 5000, y: 4000 });

  expect(rect).toEqual({ x: 2000, y: 2500, width: 6000, height: 3000 });
});

it('keeps a tall picture inside the page when the point is in a corner', () => {
  const rect = getPictureRect({ width: 100, height: 700 }, PAGE, { x: 10_000, y: 14_000 });

  expect(rect).toEqual({ x: 9000, y: 7000, width: 1000, height: 7000 });
});
