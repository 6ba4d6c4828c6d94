import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import { uploadSampleFile } from '../dev/seed/classroom/uploadSampleFile';
import { createAccount, expect, test, unwrap, VIEWPORTS } from './support';
import { getHomeworkRow, postHomework } from './support/agenda';
import { createClassWithStudents, getButton } from './support/classes';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import {
  createClassWithStudent,
  getSendButton,
  openAttachment,
  openThread,
} from './support/messages';
import { choosePhotos, MARKER_COLOR, writePhoto } from './support/photos';
import {
  createLine,
  createLoop,
  moveFingers,
  type Point,
  sendTouchEvent,
} from './support/pointers';
import {
  convertToWindow,
  drawWithFinger,
  expectInk,
  expectNoInk,
  getPageBox,
  selectTool,
  waitUntilSaved,
} from './support/reader';
import { selectClipRegion, sendClip } from './support/shapes';
import { getTextBoxInput, openFormHandout } from './support/textBoxes';
import { convertPaneToWindow, getPane, openBeside } from './support/workspace';
import { syncWrittenNotebook } from './sync/writtenNotebook';

const ANSWER = 'Evaporation';
const TEXT_BOX_POINT = { x: 0.2, y: 0.6 };
const TEXT_POINT = { x: 0.25, y: 0.605 };
/** Twice the longest hold threshold of the app. */
const HOLD_DURATION_MS = 1200;

function getTextBox(page: Page): Locator {
  return page.getByText(ANSWER, { exact: true });
}

/** Returns the text's top edge as a fraction of the page's height. */
async function getTextBoxTop(page: Page): Promise<number> {
  const [pageBox, textBox] = [await getPageBox(page), await getTextBox(page).boundingBox()];
  return ((textBox?.y ?? NaN) - pageBox.y) / pageBox.height;
}

async function addTextBox(page: Page): Promise<void> {
  await selectTool(page, 'Text box');
  await drawWithFinger(page, [TEXT_BOX_POINT]);
  await getTextBoxInput(page).fill(ANSWER);
  await getButton(page, 'Done').click();
  await expect(getTextBoxInput(page)).toBeHidden();
  await waitUntilSaved(page);
}

async function selectWithLasso(page: Page, path: Point[]): Promise<void> {
  await selectTool(page, 'Lasso');
  await drawWithFinger(page, path);
  await expect(page.getByRole('toolbar', { name: 'Selection' })).toBeVisible();
}

async function openNotebook(page: Page, title: string): Promise<void> {
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, title, { pageCount: 1 });
  await getShelfItem(page, title).click();
}

/** `path` is in window coordinates. The finger rests on the point at `holdIndex`. */
async function moveFingerWithHold(page: Page, path: Point[], holdIndex: number): Promise<void> {
  for (const [index, point] of path.entries()) {
    await sendTouchEvent(page, index === 0 ? 'touchStart' : 'touchMove', [point]);
    if (index === holdIndex) await setTimeout(HOLD_DURATION_MS);
  }
  await sendTouchEvent(page, 'touchEnd', []);
}

async function expectClipImage(parent: Page | Locator): Promise<void> {
  const image = parent.getByTestId('clip-page').locator('img').first();
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test.describe('in a notebook, a finger', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signIn(await createAccount('student'));
    await openNotebook(page, 'Drafts');
  });

  test('moves a text box with the lasso, and undo restores it', async ({ page }) => {
    await addTextBox(page);
    const initialTop = await getTextBoxTop(page);
    await selectWithLasso(page, createLoop({ x: 0.1, y: 0.5 }, { x: 0.95, y: 0.7 }));

    await drawWithFinger(page, createLine(TEXT_POINT, { ...TEXT_POINT, y: TEXT_POINT.y - 0.3 }));

    await expect.poll(() => getTextBoxTop(page)).toBeCloseTo(initialTop - 0.3, 1);
    await getButton(page, 'Undo').click();
    await expect.poll(() => getTextBoxTop(page)).toBeCloseTo(initialTop, 2);
  });

  test('holds a stroke, which becomes a line', async ({ page }) => {
    const bend = { x: 0.5, y: 0.32 };
    const path = await convertToWindow(page, [{ x: 0.15, y: 0.3 }, bend, { x: 0.85, y: 0.3 }]);

    await moveFingerWithHold(page, path, path.length - 1);

    await expectInk(page, { x: 0.5, y: 0.3 });
    await expectNoInk(page, bend);
  });

  test.describe('with a selected picture', () => {
    // The picture spans 0.235 to 0.765 of the page's width, and 0.25 to 0.75 of its height.
    const PICTURE_CENTER = { x: 0.5, y: 0.5 };
    const MARKER_BOTTOM_RIGHT = { x: 0.37, y: 0.345 };

    test.beforeEach(async ({ page }) => {
      await selectTool(page, 'Picture');
      await drawWithFinger(page, [PICTURE_CENTER]);
      await choosePhotos(page, await writePhoto(page, 'page.jpg'));
      await getButton(page, 'Add to page').click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expectInk(page, MARKER_BOTTOM_RIGHT, MARKER_COLOR);
      await selectWithLasso(page, [PICTURE_CENTER]);
    });

    test('moves it, and undo restores it', async ({ page }) => {
      const movedMarkerPoint = { x: 0.5, y: 0.45 };

      await drawWithFinger(page, createLine(PICTURE_CENTER, { x: 0.7, y: 0.65 }));

      await expectInk(page, movedMarkerPoint, MARKER_COLOR);
      await expectNoInk(page, MARKER_BOTTOM_RIGHT, MARKER_COLOR);
      await getButton(page, 'Undo').click();
      await expectInk(page, MARKER_BOTTOM_RIGHT, MARKER_COLOR);
      await expectNoInk(page, movedMarkerPoint, MARKER_COLOR);
    });

    test('resizes it, and undo restores it', async ({ page }) => {
      await drawWithFinger(page, createLine({ x: 0.775, y: 0.757 }, PICTURE_CENTER));

      await expectNoInk(page, MARKER_BOTTOM_RIGHT, MARKER_COLOR);
      await expectInk(page, { x: 0.26, y: 0.27 }, MARKER_COLOR);
      await getButton(page, 'Undo').click();
      await expectInk(page, MARKER_BOTTOM_RIGHT, MARKER_COLOR);
    });
  });
});

test('a finger drags a page to a new position in the grid', async ({ device, page }) => {
  const student = await createAccount('student');
  await syncWrittenNotebook(student, 'Maths', [5, 0, 0]);
  await device.signIn(student);
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Maths').click();
  await getButton(page, 'All pages').click();
  const getCell = (name: string) =>
    page.getByTestId('page-grid').getByRole('button', { name, exact: true });
  const getCellCenter = async (name: string) => {
    await getCell(name).hover();
    const box = (await getCell(name).boundingBox())!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  };
  await expect(getCell('Page 1').getByTestId('sketch-path')).toBeAttached();
  const path = createLine(await getCellCenter('Page 1'), await getCellCenter('Page 3'));

  await moveFingerWithHold(page, path, 0);

  await expect(getCell('Page 3').getByTestId('sketch-path')).toBeAttached();
  await expect(getCell('Page 1').getByTestId('sketch-path')).toHaveCount(0);
});

test('a text box is copied from a handout and pasted into a notebook', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openFormHandout(page);
  await addTextBox(page);
  await selectWithLasso(page, [TEXT_POINT]);
  await getButton(page, 'Copy').click();
  await getButton(page, 'Back').click();
  await openNotebook(page, 'Fair copy');
  await selectTool(page, 'Lasso');
  await expect(getTextBox(page)).toBeHidden();

  await getButton(page, 'Paste').click();

  await expect(getTextBox(page)).toBeVisible();
});

test("a book's clip goes to the other pane and shows after an offline restart", async ({
  device,
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openNotebook(page, 'Working');
  await openBeside(page, 'Science 6');
  await selectTool(page, 'Clip an exercise');
  const diagonal = createLine({ x: 0.1, y: 0.2 }, { x: 0.8, y: 0.4 });

  await moveFingers(page, await convertPaneToWindow(getPane(page, 'Science 6'), diagonal));
  await sendClip(page, 'Working');

  await expectClipImage(getPane(page, 'Working'));
  await expect(getPane(page, 'Science 6')).toBeVisible();
  await waitUntilSaved(page);
  await device.goOffline();
  await device.restart();
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Working').click();
  await expectClipImage(page);
});

test('a teacher without the book sees submitted text and a placeholder for its clip', async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const teacher = await createAccount('teacher');
  const student = await createAccount('student', { displayName: 'Ada', books: ['Science 6'] });
  const { id: classId } = await createClassWithStudents(teacher, [student]);
  await postHomework(teacher, classId, { title: 'Rain' });
  await device.signIn(student);
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await selectClipRegion(page, { x: 0.1, y: 0.2 }, { x: 0.8, y: 0.4 });
  await sendClip(page, 'New notebook');
  await expectClipImage(page);
  await addTextBox(page);

  await getButton(page, 'More').click();
  await page.getByRole('dialog').getByText('Hand in').click();
  const sheet = page.getByRole('dialog', { name: 'Hand in' });
  await sheet.getByRole('button', { name: /^Rain/ }).click();
  await sheet.getByRole('button', { name: 'Hand in', exact: true }).click();

  const teacherDevice = await createDevice();
  const teacherPage = teacherDevice.page;
  await teacherDevice.signIn(teacher);
  await getButton(teacherPage, /^Ada.*Rain/)
    .first()
    .click();
  await expect(getTextBox(teacherPage)).toBeVisible();
  await expect(teacherPage.getByText('from a book that you do not have')).toBeVisible();
  await expect(teacherPage.getByText(/^Science 6, page /)).toBeVisible();
  await expect(teacherPage.getByTestId('clip-page')).toHaveCount(0);
});

test("a text box on a received worksheet reaches the student's second device", async ({
  device,
  page,
  createDevice,
}) => {
  test.slow();
  const { teacher, student, classId } = await createClassWithStudent();
  const worksheet = await uploadSampleFile(teacher, 'diagram');
  await postHomework(teacher, classId, { title: 'Rain' }, [worksheet]);
  await device.signIn(student);
  await getHomeworkRow(page, 'Rain').click();
  await openAttachment(page, 'Water cycle diagram');
  const pushPromise = page.waitForResponse(
    (response) => response.ok() && !!response.request().postData()?.includes(ANSWER),
    { timeout: 60_000 },
  );

  await addTextBox(page);
  await pushPromise;

  const secondDevice = await createDevice();
  await secondDevice.signIn(student);
  await getHomeworkRow(secondDevice.page, 'Rain').click();
  await openAttachment(secondDevice.page, 'Water cycle diagram');
  await expect(getTextBox(secondDevice.page)).toBeVisible();
});

test('a photo chosen in Attach is sent as a PDF handout', async ({ device, page }) => {
  const { teacher, student, threadId } = await createClassWithStudent();
  await device.signIn(student);
  await openThread(page);

  await getButton(page, 'Attach').click();
  await choosePhotos(page, await writePhoto(page, 'page.jpg'));
  await page
    .getByRole('dialog', { name: 'Photos' })
    .getByRole('button', { name: 'Attach' })
    .click();
  await page.getByRole('dialog', { name: 'Attach' }).getByRole('button', { name: 'Done' }).click();
  await getSendButton(page).click();

  const listAttachments = async () => {
    const params = { path: { id: threadId } };
    const { items } = await unwrap(teacher.api.GET('/threads/{id}/messages', { params }));
    return items.flatMap(({ attachments }) => attachments);
  };
  await expect.poll(listAttachments).toMatchObject([{ type: 'handout', pageCount: 1 }]);
  const params = { path: { key: (await listAttachments())[0]?.fileKey ?? '' } };
  const file = await unwrap(teacher.api.GET('/files/{key}', { params, parseAs: 'text' }));
  expect(file.slice(0, 5)).toBe('%PDF-');
});
