import { createAccount, expect, test, VIEWPORTS } from '../support';
import { openBook } from '../support/extras';
import { createNotebook, openLibraryTab } from '../support/library';
import { createLine } from '../support/pointers';
import { jumpToPage } from '../support/reader';
import { drawInPane, getPane, openBeside } from '../support/workspace';

test.use({ viewport: VIEWPORTS.landscape });

test('side by side', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Science notebook', { paper: 'Squared' });
  await openLibraryTab(page, 'Books');
  await openBook(device, 'Science 6');
  await jumpToPage(page, '4');
  await page.getByRole('button', { name: 'Open beside' }).click();
  await expect(page.getByRole('dialog').getByText('Science notebook')).toBeVisible();
  await capture('reader-open-beside');
  await page.getByRole('button', { name: 'Close' }).click();

  await openBeside(page, 'Science notebook');
  const notebook = getPane(page, 'Science notebook');
  await drawInPane(notebook, createLine({ x: 0.2, y: 0.2 }, { x: 0.7, y: 0.4 }));
  await expect(page.getByText('Stylus found')).toBeHidden({ timeout: 15_000 });
  await capture('reader-side-by-side');
});
