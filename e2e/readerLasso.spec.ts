import type { Page } from '@playwright/test';

import { createAccount, expect, test, VIEWPORTS } from './support';
import { createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { createLine, createLoop } from './support/pointers';
import {
  drawWithFinger,
  drawWithStylus,
  expectInk,
  expectNoInk,
  PEN_RED,
  selectTool,
} from './support/reader';

const ROW = createLine({ x: 0.3, y: 0.3 }, { x: 0.5, y: 0.3 });
const ROW_CENTER = { x: 0.4, y: 0.3 };
const LOOP = createLoop({ x: 0.25, y: 0.25 }, { x: 0.55, y: 0.35 });

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openNotebook(page: Page, title: string): Promise<void> {
  await createNotebook(page, title);
  await getShelfItem(page, title).click();
}

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await openNotebook(page, 'Drafts');
  await drawWithFinger(page, ROW);
});

test('a stylus circles a stroke and drags it away', async ({ page }) => {
  await selectTool(page, 'Lasso');
  await drawWithStylus(page, LOOP);
  await expect(page.getByRole('toolbar', { name: 'Selection' })).toBeVisible();

  await drawWithStylus(page, createLine(ROW_CENTER, { x: 0.6, y: 0.6 }));

  await selectTool(page, 'Hand');
  await expectInk(page, { x: 0.6, y: 0.6 });
  await expectNoInk(page, ROW_CENTER);
});

test('a tapped stroke is recoloured, copied and pasted into another notebook', async ({ page }) => {
  await selectTool(page, 'Lasso');
  await drawWithFinger(page, [ROW_CENTER]);
  await pressButton(page, 'Colour');
  await page.getByRole('radio', { name: 'Red', exact: true }).click();
  await pressButton(page, 'Copy');
  await pressButton(page, 'Back');
  await openNotebook(page, 'Fair copy');

  await selectTool(page, 'Lasso');
  await pressButton(page, 'Paste');

  await expectInk(page, { x: 0.5, y: 0.5 }, PEN_RED);
});

test('the eraser leaves the parts of a stroke that it does not touch', async ({ page }) => {
  await selectTool(page, 'Eraser');

  await drawWithFinger(page, createLine({ x: 0.4, y: 0.2 }, { x: 0.4, y: 0.4 }));

  await expectNoInk(page, ROW_CENTER);
  await expectInk(page, { x: 0.32, y: 0.3 });
  await expectInk(page, { x: 0.48, y: 0.3 });
});
