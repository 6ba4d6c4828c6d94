import { createAccount, expect, test, VIEWPORTS } from './support';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import {
  createLine,
  moveFingers,
  sendStylusEvent,
  sendTouchEvent,
  type Point,
} from './support/pointers';
import {
  addNote,
  convertToWindow,
  countInkPixels,
  drawWithFinger,
  drawWithStylus,
  expectInk,
  expectNoInk,
  expectPage,
  getPageBox,
  holdAndDrag,
  readPixels,
  selectInkColor,
  selectFitMode,
  selectTool,
  selectZoom,
  swipeToNextPage,
  waitUntilSaved,
} from './support/reader';

const CENTER = { x: 0.5, y: 0.5 };
const DIAGONAL = createLine({ x: 0.3, y: 0.3 }, { x: 0.7, y: 0.7 });
const CROSSING_DIAGONAL = createLine({ x: 0.7, y: 0.3 }, { x: 0.3, y: 0.7 }, 3);

function createRow(y: number): Point[] {
  return createLine({ x: 0.2, y }, { x: 0.8, y });
}

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Drafts');
  await getShelfItem(page, 'Drafts').click();
});

test('a pinch zooms and neither adds nor removes a stroke', async ({ page }) => {
  await drawWithFinger(page, DIAGONAL);

  await moveFingers(
    page,
    await convertToWindow(page, createLine({ x: 0.4, y: 0.5 }, { x: 0.3, y: 0.5 })),
    await convertToWindow(page, createLine({ x: 0.6, y: 0.5 }, { x: 0.7, y: 0.5 })),
  );

  await expect(page.getByRole('button', { name: /^Zoom, (1[6-9]\d|200)%/ })).toBeVisible();
  await expectInk(page, CENTER);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('erase, undo and reopen restores the stroke', async ({ page }) => {
  await drawWithFinger(page, DIAGONAL);
  await selectTool(page, 'Eraser');
  await drawWithFinger(page, CROSSING_DIAGONAL);
  await expectNoInk(page, CENTER);

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await getShelfItem(page, 'Drafts').click();

  await expectInk(page, CENTER);
});

test('once a stylus is seen, a finger turns the page and draws nothing', async ({ page }) => {
  await drawWithStylus(page, createRow(0.2));

  await swipeToNextPage(page);

  await expectPage(page, '2');
  await page.getByRole('button', { name: 'Previous page' }).click();
  await expectInk(page, { x: 0.5, y: 0.2 });
  await expectNoInk(page, CENTER);
});

test('a palm that lands during a stroke is not joined to the pen tip', async ({ page }) => {
  const [palm = CENTER, ...path] = await convertToWindow(page, [
    { x: 0.5, y: 0.8 },
    ...createRow(0.2),
  ]);

  for (const [index, point] of path.entries()) {
    await sendStylusEvent(page, index === 0 ? 'mousePressed' : 'mouseMoved', point);
    if (index === 2) await sendTouchEvent(page, 'touchStart', [palm]);
    if (index > 2) await sendTouchEvent(page, 'touchMove', [{ x: palm.x + index, y: palm.y }]);
    if (index === path.length - 1) await sendStylusEvent(page, 'mouseReleased', point);
  }
  await sendTouchEvent(page, 'touchEnd', []);

  await expectInk(page, { x: 0.75, y: 0.2 });
  await expectNoInk(page, { x: 0.5, y: 0.8 });
});

test('two fingers turn the page while a finger draws', async ({ page }) => {
  await moveFingers(
    page,
    await convertToWindow(page, createRow(0.4).reverse()),
    await convertToWindow(page, createRow(0.6).reverse()),
  );

  await expectPage(page, '2');
});

test('a firmer stroke is wider', async ({ page }) => {
  await drawWithStylus(page, createRow(0.22), 0.1);
  await drawWithStylus(page, createRow(0.29), 1);
  await expectInk(page, { x: 0.5, y: 0.29 });

  const lightPixelCount = await countInkPixels(page, { x: 0.5, y: 0.22 });
  const firmPixelCount = await countInkPixels(page, { x: 0.5, y: 0.29 });

  expect(firmPixelCount).toBeGreaterThan(1.5 * lightPixelCount);
});

test('a highlighter stroke is no darker where it crosses itself', async ({ page }) => {
  await selectTool(page, 'Highlighter');

  await drawWithStylus(page, [...createRow(0.3), ...createLine({ x: 0.5, y: 0.1 }, CENTER)]);

  const readColor = async (point: Point) => (await readPixels(page, point, 2))[0];
  await expect.poll(() => readColor({ x: 0.3, y: 0.3 })).not.toEqual([255, 255, 255]);
  expect(await readColor({ x: 0.5, y: 0.3 })).toEqual(await readColor({ x: 0.3, y: 0.3 }));
});

test('a stroke drawn at 400% keeps its position at 100% and after rotation', async ({ page }) => {
  await selectZoom(page, 400);
  await drawWithStylus(page, createLine({ x: 0.45, y: 0.45 }, { x: 0.55, y: 0.55 }), 1);
  await expectInk(page, { x: 0.54, y: 0.54 });

  await selectZoom(page, 100);
  await page.setViewportSize(VIEWPORTS.landscape);

  await expectInk(page, { x: 0.54, y: 0.54 });
  await expectNoInk(page, { x: 0.6, y: 0.6 });
});

test('a tap with the note tool focuses the text field of the new note', async ({ page }) => {
  await selectTool(page, 'Text note');

  await drawWithFinger(page, [{ x: 0.3, y: 0.2 }]);

  await expect(page.getByLabel('Note text')).toBeFocused();
});

test('a note can be held and dragged, and undo moves it back', async ({ page }) => {
  await addNote(page, { x: 0.2, y: 0.2 }, 'Check this sum');
  const note = page.getByRole('button', { name: 'Note: Check this sum' });
  const getTop = async () => (await note.boundingBox())?.y ?? NaN;
  const initialTop = await getTop();

  await holdAndDrag(page, { x: 0.25, y: 0.22 }, { x: 0.25, y: 0.62 });
  await expect.poll(getTop).toBeGreaterThan(initialTop + 300);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(getTop).toBe(initialTop);
});

test('pen settings persist across a restart', async ({ device, page }) => {
  await selectInkColor(page, 'Red');
  await waitUntilSaved(page);

  await device.restart();
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Drafts').click();

  await page.getByRole('button', { name: 'Colour and thickness' }).click();
  await expect(page.getByRole('radio', { name: 'Red', exact: true })).toBeChecked();
});

test('ink across a note is drawn over its card', async ({ page }) => {
  await addNote(page, { x: 0.3, y: 0.3 }, 'A note that is wide enough to cross');
  await selectTool(page, 'Pen');

  await drawWithFinger(page, createRow(0.32));

  await expectInk(page, { x: 0.45, y: 0.32 });
});

test('ink beside the page stays visible in a narrower window', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await selectFitMode(page, 'Whole page');
  await expect.poll(async () => (await getPageBox(page)).x).toBeGreaterThan(300);
  await drawWithStylus(page, createLine({ x: -0.5, y: 0.5 }, { x: -0.2, y: 0.5 }), 1);
  await expectInk(page, { x: -0.35, y: 0.5 });

  await page.setViewportSize(VIEWPORTS.tablet);

  await expect.poll(async () => (await getPageBox(page)).x).toBeLessThan(300);
  await expectInk(page, { x: -0.35, y: 0.5 });
});

test('only the touch area of a small note is 44 points high', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await expect.poll(async () => (await getPageBox(page)).width).toBeLessThan(400);

  await addNote(page, { x: 0.3, y: 0.3 }, 'Yes');

  const note = page.getByRole('button', { name: 'Note: Yes' });
  expect((await note.boundingBox())?.height).toBeCloseTo(44);
  expect((await note.getByTestId('note-card').boundingBox())?.height).toBeLessThan(26);
});
