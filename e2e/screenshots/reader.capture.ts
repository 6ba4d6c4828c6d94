import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { uploadBytes, uploadSampleFile } from '../../dev/seed/classroom/uploadSampleFile';
import { createAccount, expect, test, VIEWPORTS } from '../support';
import { openBook } from '../support/extras';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import {
  createClassWithStudent,
  openAttachment,
  openThread,
  postClassMessage,
} from '../support/messages';
import { createLine, sendStylusEvent, type Point } from '../support/pointers';
import {
  addNote,
  convertToWindow,
  drawWithFinger,
  drawWithStylus,
  expectPage,
  jumpToPage,
  openPageStrip,
  selectFitMode,
  selectInkColor,
  selectTool,
  selectZoom,
  tapPageTarget,
} from '../support/reader';

const LONG_TITLE = 'Geometry: triangles, circles and everything about angles';

function createCurve(pointCount: number, getPoint: (fraction: number) => Point): Point[] {
  return Array.from({ length: pointCount + 1 }, (_, index) => getPoint(index / pointCount));
}

function createEllipse(center: Point, radiusX: number, radiusY: number): Point[] {
  return createCurve(28, (fraction) => ({
    x: center.x + radiusX * (1 + fraction / 8) * Math.cos(fraction * 6.8),
    y: center.y + radiusY * Math.sin(fraction * 6.8),
  }));
}

/** Draws a row of loops that presses harder on the way down, as handwriting does. */
async function drawLoops(page: Page, y: number): Promise<void> {
  const loops = createCurve(60, (fraction) => ({
    x: 0.3 + 0.3 * fraction + 0.025 * Math.sin(fraction * 31),
    y: y + 0.022 * Math.cos(fraction * 31),
  }));
  const path = await convertToWindow(page, loops);
  for (const [index, point] of path.entries()) {
    const pressure = 0.55 - 0.4 * Math.sin((index / 60) * 31);
    await sendStylusEvent(page, index === 0 ? 'mousePressed' : 'mouseMoved', point, pressure);
    if (index === path.length - 1) await sendStylusEvent(page, 'mouseReleased', point);
  }
}

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test('book', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');
  await selectTool(page, 'Highlighter');
  await drawWithStylus(page, createLine({ x: 0.1, y: 0.195 }, { x: 0.55, y: 0.195 }));
  await addNote(page, { x: 0.5, y: 0.88 }, 'The heat turns it into vapour sooner');
  await selectTool(page, 'Pen');
  await selectInkColor(page, 'Red');
  await drawWithStylus(page, createEllipse({ x: 0.3, y: 0.45 }, 0.1, 0.08));
  await expect(page.getByText('Stylus found')).toBeHidden();
  await capture('reader-book');

  await page.getByRole('button', { name: 'Colour and thickness' }).click();
  await capture('reader-pen-options');
  await page.getByRole('button', { name: 'Close' }).click();
  await openPageStrip(page);
  await capture('reader-page-strip');
  await page.getByRole('button', { name: 'Type a page number' }).click();
  await page.getByLabel('Page number').fill('99');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await capture('reader-jump');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await capture('reader-menu');
  await page.getByRole('button', { name: 'Hide toolbars' }).click();
  await capture('reader-hidden-bars');
});

test('notebook', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, LONG_TITLE, { paper: 'Squared', pageCount: 120 });
  await getShelfItem(page, LONG_TITLE).click();
  await jumpToPage(page, '108');
  const corners = [0.15, 0.5, 0.15, 0.15].map((x, index) => ({ x, y: index === 2 ? 0.12 : 0.33 }));
  await drawWithStylus(
    page,
    corners.slice(1).flatMap((corner, index) => createLine(corners[index] ?? corner, corner, 5)),
  );
  await drawWithStylus(page, createEllipse({ x: 0.72, y: 0.22 }, 0.13, 0.1));
  await drawLoops(page, 0.5);
  await addNote(page, { x: 0.12, y: 0.62 }, 'The angles of a triangle add up to 180°.');
  await expect(page.getByText('Stylus found')).toBeHidden();
  await capture('reader-notebook');

  await tapPageTarget(page.getByRole('button', { name: /^Note:/ }));
  await capture('reader-note');
  await page.getByRole('button', { name: 'Done' }).click();
  await selectZoom(page, 300);
  await capture('reader-zoomed');
  await page.getByRole('button', { name: /^Zoom/ }).click();
  await capture('reader-zoom-menu');
});

test('new notebook', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Spelling', { pageCount: 1 });
  await getShelfItem(page, 'Spelling').click();
  await expectPage(page, '1');
  await capture('reader-ruled');

  await page.getByRole('button', { name: 'More' }).click();
  await capture('reader-notebook-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await selectTool(page, 'Highlighter');
  await page.getByRole('button', { name: 'Colour and thickness' }).click();
  await capture('reader-highlighter-options');
  await page.getByRole('button', { name: 'Close' }).click();
  await selectTool(page, 'Text note');
  await drawWithFinger(page, [{ x: 0.3, y: 0.3 }]);
  await capture('reader-new-note');
});

test('received worksheet', async ({ device, page, capture }) => {
  const { teacher, student, classId } = await createClassWithStudent();
  const content = {
    kind: 'note',
    x: 5600,
    y: 1500,
    text: 'Start at the sea and follow the arrows.',
  };
  const annotations = [{ id: randomUUID(), pageIndex: 0, zIndex: 1, content }];
  const snapshot = Buffer.from(JSON.stringify({ version: 1, annotations }));
  const attachment = {
    ...(await uploadSampleFile(teacher, 'diagram')),
    snapshotKey: await uploadBytes(teacher, 'annotationSnapshot', snapshot),
  };
  await postClassMessage(teacher, classId, { text: 'Fill this in', attachments: [attachment] });
  await device.signIn(student);
  await openThread(page);
  await openAttachment(page, attachment.title);
  const note = page.getByRole('button', { name: /^Note:/ });
  await expect(note).toBeVisible();
  await capture('reader-attachment');

  await tapPageTarget(note);
  await capture('reader-read-only-note');
});

test('menu of a teacher', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('teacher', { books: ['Maths 6'] }));
  await openBook(device, 'Maths 6');
  await page.getByRole('button', { name: 'More' }).click();
  await capture('reader-teacher-menu');
});

test('ink beside the page and across notes', async ({ device, page, capture }) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openBook(device, 'Science 6');
  await jumpToPage(page, '4');
  await selectFitMode(page, 'Whole page');
  await addNote(page, { x: 0.5, y: 0.6 }, 'Vapour');
  await addNote(page, { x: 0.4, y: 0.58 }, 'Water → vapour when the sun heats the sea');
  await selectTool(page, 'Pen');
  await drawWithStylus(page, createEllipse({ x: -0.2, y: 0.3 }, 0.1, 0.05));
  await drawWithStylus(page, createLine({ x: -0.1, y: 0.33 }, { x: 0.6, y: 0.62 }));
  await capture('reader-ink-beside-page');
});
