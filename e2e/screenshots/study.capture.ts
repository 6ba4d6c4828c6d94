import { createAccount, expect, test, VIEWPORTS } from '../support';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { createLine } from '../support/pointers';
import { addNote, drawWithStylus, expectPage, jumpToPage, selectTool } from '../support/reader';
import { getSearchResult, openStudyTab, searchFromDesk, searchInItem } from '../support/study';

test.use({ viewport: VIEWPORTS.tablet, hasTouch: true });

test('studying', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openLibraryTab(page, 'Books');
  await getShelfItem(page, 'Science 6').click();
  await jumpToPage(page, '4');
  await openStudyTab(page, 'Bookmarks');
  await capture('study-no-bookmarks');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await capture('study-no-notes');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Bookmark this page' }).click();
  await addNote(page, { x: 0.5, y: 0.88 }, 'Science test: heat turns water into vapour sooner');
  await selectTool(page, 'Highlighter');
  await drawWithStylus(page, createLine({ x: 0.1, y: 0.195 }, { x: 0.55, y: 0.195 }));
  await expect(page.getByText('Stylus found')).toBeHidden();
  for (const tab of ['Contents', 'Bookmarks', 'Notes'] as const) {
    await openStudyTab(page, tab);
    await capture(`study-${tab.toLowerCase()}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await searchInItem(page, 'vapour');
  await expect(getSearchResult(page, 'Page 4').first()).toBeVisible();
  await capture('study-item-search');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await searchFromDesk(page, 'scien');
  await capture('study-search');
  await page.getByRole('textbox', { name: 'Search books and notes' }).fill('zebra');
  await capture('study-search-empty');
});

test('search states', async ({ device, page, capture }) => {
  const field = page.getByRole('textbox', { name: 'Search books and notes' });
  await device.signIn(await createAccount('teacher'));
  await searchFromDesk(page, '');
  await capture('study-search-start');

  await device.holdStatements(/page_search/);
  await field.fill('rain');
  await capture('study-search-loading');

  await device.failStatements(/page_search/);
  await expect(page.getByText('The search failed')).toBeVisible();
  await capture('study-search-error');
});

test('list states', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Sketches');
  await getShelfItem(page, 'Sketches').click();
  await expectPage(page, '1');
  await device.holdStatements(/from "annotations"/);
  await openStudyTab(page, 'Notes');
  await capture('study-notes-loading');

  await device.failStatements(/from "annotations"/);
  await expect(page.getByText('This did not load')).toBeVisible();
  await capture('study-notes-error');
});
