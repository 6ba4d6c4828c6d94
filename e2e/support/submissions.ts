import { expect, type Page } from '@playwright/test';

import { getButton } from './classes';
import { createLine } from './pointers';
import { drawWithStylus, selectTool, waitUntilSaved } from './reader';

export async function drawLineAt(page: Page, { y }: { y: number }): Promise<void> {
  await selectTool(page, 'Pen');
  await drawWithStylus(page, createLine({ x: 0.2, y }, { x: 0.8, y }));
  await waitUntilSaved(page);
}

/** Presses the screen's button, and then the one in the sheet that it opens. */
export async function submitHomework(page: Page, buttonName = 'Hand in'): Promise<void> {
  await getButton(page, buttonName).click();
  const sheet = page.getByRole('dialog', { name: 'Hand in' });
  await sheet.getByRole('button', { name: 'Hand in', exact: true }).click();
  await expect(sheet).toBeHidden();
}

export async function returnSubmission(
  page: Page,
  comment: string,
  buttonName = 'Return',
): Promise<void> {
  await getButton(page, buttonName).click();
  const sheet = page.getByRole('dialog', { name: /^Feedback for/ });
  await sheet.getByLabel('Comment').fill(comment);
  await sheet.getByRole('button', { name: 'Return work' }).click();
  await expect(sheet).toBeHidden();
}

export async function openSetHomeworkSheet(page: Page): Promise<void> {
  await getButton(page, 'More').click();
  await page.getByText('Set as homework').click();
}
