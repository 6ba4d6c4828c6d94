import { createAccount, expect, test, VIEWPORTS } from '../support';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { createLine } from '../support/pointers';
import {
  drawWithStylus,
  expectInk,
  getCurrentPage,
  jumpToPage,
  waitUntilSaved,
} from '../support/reader';

test.use({ viewport: VIEWPORTS.tablet });

test('a stroke on page 3 of a squared notebook survives a restart', async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry', { paper: 'Squared', pageCount: 10 });
  await getShelfItem(page, 'Geometry').click();
  await jumpToPage(page, '3');

  await drawWithStylus(page, createLine({ x: 0.2, y: 0.2 }, { x: 0.8, y: 0.6 }));
  await waitUntilSaved(page);
  await device.restart();
  await openLibraryTab(page, 'Notebooks');
  await getShelfItem(page, 'Geometry').click();

  await expect(getCurrentPage(page)).toHaveAccessibleName('Page 3, squared paper');
  await expectInk(page, { x: 0.5, y: 0.4 });
});
