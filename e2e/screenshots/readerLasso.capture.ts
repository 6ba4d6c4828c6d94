import { createAccount, expect, test, VIEWPORTS } from '../support';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { createLine, createLoop } from '../support/pointers';
import { addNote, drawWithFinger, selectTool } from '../support/reader';

const HANDWRITING = Array.from({ length: 61 }, (_, index) => ({
  x: 0.3 + index / 200 + 0.025 * Math.sin(index / 2),
  y: 0.2 + 0.018 * Math.cos(index / 2),
}));

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test('lasso and eraser', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Water cycle', { paper: 'Squared' });
  await getShelfItem(page, 'Water cycle').click();
  await drawWithFinger(page, HANDWRITING);
  await drawWithFinger(page, createLine({ x: 0.2, y: 0.34 }, { x: 0.8, y: 0.34 }));
  await addNote(page, { x: 0.3, y: 0.24 }, 'Evaporation');
  await selectTool(page, 'Eraser');
  await drawWithFinger(page, createLine({ x: 0.5, y: 0.32 }, { x: 0.54, y: 0.36 }));

  await selectTool(page, 'Lasso');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await capture('reader-lasso-list');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await drawWithFinger(page, createLoop({ x: 0.2, y: 0.15 }, { x: 0.7, y: 0.31 }));
  await expect(page.getByRole('toolbar', { name: 'Selection' })).toBeVisible();
  await capture('reader-lasso');
  await page.getByRole('button', { name: 'Move or resize' }).click();
  await capture('reader-lasso-arrange');

  await selectTool(page, 'Eraser');
  await page.getByRole('button', { name: 'Tool options' }).click();
  await capture('reader-eraser-options');
});
