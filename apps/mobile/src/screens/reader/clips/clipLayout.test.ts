import { clampRegion, findClipRect } from './clipLayout';

const PAGE_HEIGHT = 14_000;
const REGION = { width: 6000, height: 2000 };
const createPicture = (y) => ({ kind: 'picture', x: 0, y, width: 1000, height: 1000 });

describe('findClipRect', () => {
  it('returns a rectangle below the lowest annotation', () => {
    const rect = findClipRect(REGION, PAGE_HEIGHT, [createPicture(4000), createPicture(0)]);

    expect(rect).toEqual({ x: 1000, y: 5600, ...REGION });
  });

  it('returns null when no room for the working would remain', () => {
    expect(findClipRect(REGION, PAGE_HEIGHT, [createPicture(10_000)])).toBeNull();
  });

  it('scales a whole page down to fit a blank one', () => {
    const rect = findClipRect({ width: 10_000, height: 14_000 }, PAGE_HEIGHT, []);

    expect(rect).toMatchObject({ width: 7000, height: 9800 });
  });
});

describe('clampRegion', () => {
  it('drops the part that is beside the page', () => {
    const region = clampRegion({ x: -500, y: 13_000, width: 3000, height: 3000 }, PAGE_HEIGHT);

    expect(region).toEqual({ x: 0, y: 13_000, width: 2500, height: 1000 });
  });

  it('returns null for a tap', () => {
    expect(clampRegion({ x: 500, y: 500, width: 0, height: 0 }, PAGE_HEIGHT)).toBeNull();
  });
});
