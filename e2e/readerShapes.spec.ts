import { createAccount, expect, test, VIEWPORTS } from './support';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { createLine, moveFingers } from './support/pointers';
import { expectInk, expectNoInk } from './support/reader';
import { drawAndHold, showRuler } from './support/shapes';

const A4_RATIO = 210 / 297;

/** Converts squares of the paper to fractions of the page. */
const getGridPoint = (x: number, y: number) => ({ x: x / 30, y: (y / 30) * A4_RATIO });

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry', { paper: 'Squared' });
  await getShelfItem(page, 'Geometry').click();
});

test('a held stroke becomes a line on the grid', async ({ page }) => {
  const bend = getGridPoint(15, 10.9);

  await drawAndHold(page, [getGridPoint(5, 10.4), bend, getGridPoint(25, 10.4)]);

  await expectInk(page, getGridPoint(15, 10));
  await expectNoInk(page, bend);
});

test('dragging an end of the ruler rotates it', async ({ page }) => {
  await showRuler(page);
  await expect(page.getByText('0°', { exact: true })).toBeVisible();
  const [left, right] = await Promise.all(
    (await page.getByTestId('ruler-handle').all()).map((handle) => handle.boundingBox()),
  );
  if (!left || !right) throw new Error('ruler-handle has no bounding box');
  const start = { x: right.x + right.width / 2, y: right.y + right.height / 2 };

  await moveFingers(page, createLine(start, { ...start, y: start.y - (right.x - left.x) / 2 }));

  await expect(page.getByText('45°', { exact: true })).toBeVisible();
});
