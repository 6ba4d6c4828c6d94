import { expect, type Locator, type Page } from '@playwright/test';

import { createLine, moveStylus, type Point } from './pointers';

export function getPane(page: Page, title: string): Locator {
  return page.getByRole('region', { name: title, exact: true });
}

export async function openBeside(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Open beside' }).click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
  await expect(getPane(page, title).getByRole('group', { name: /^Page / })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Converts fractions of the pane's page to window coordinates. */
export async function convertPaneToWindow(pane: Locator, points: Point[]): Promise<Point[]> {
  const currentPage = pane.getByRole('group', { name: /^Page / });
  await (await currentPage.elementHandle())?.waitForElementState('stable');
  const box = await currentPage.boundingBox();
  if (!box) throw new Error('The pane shows no page');
  return points.map(({ x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
}

export async function drawInPane(pane: Locator, path: Point[]): Promise<void> {
  await moveStylus(pane.page(), await convertPaneToWindow(pane, path));
}

export async function dragDivider(page: Page, distance: number): Promise<void> {
  const box = await page.getByRole('slider', { name: 'Width of the first item' }).boundingBox();
  if (!box) throw new Error('The Reader shows no divider');
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await moveStylus(page, createLine(start, { ...start, x: start.x + distance }));
}
