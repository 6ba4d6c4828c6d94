import { readFile } from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';

import { createAccount, expect, test } from './support';
import { chooseItemOption, createNotebook, getShelfItem, openLibraryTab } from './support/library';
import { addNote, expectPage, jumpToPage } from './support/reader';
import {
  getSearchResult,
  openStudyTab,
  pressReaderAction,
  searchFromDesk,
  searchInItem,
} from './support/study';

test.use({ hasTouch: true });

test.describe('a book', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signIn(await createAccount('student', { books: ['Science 6'] }));
    await openLibraryTab(page, 'Books');
    await getShelfItem(page, 'Science 6').click();
    await expectPage(page, '1');
  });

  test('opens a chapter from the contents and marks it', async ({ page }) => {
    await openStudyTab(page, 'Contents');
    await page.getByRole('button', { name: 'The water cycle, page 4' }).click();
    await expectPage(page, '4');

    await openStudyTab(page, 'Contents');

    await expect(page.getByRole('button', { name: 'you are here' })).toContainText('water cycle');
  });

  test('keeps a bookmark across a restart', async ({ device, page }) => {
    await jumpToPage(page, '4');
    await page.getByRole('button', { name: 'Bookmark this page' }).click();
    await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();

    await device.restart();
    await openLibraryTab(page, 'Books');
    await getShelfItem(page, 'Science 6').click();
    await jumpToPage(page, '1');
    await openStudyTab(page, 'Bookmarks');
    await page.getByRole('dialog').getByText('Page 4').click();

    await expectPage(page, '4');
  });

  test('is searched offline from the Desk', async ({ device, page }) => {
    await searchInItem(page, 'vapour');
    await expect(getSearchResult(page, 'Page 4')).toBeVisible();
    await device.goOffline();
    await device.restart();

    await searchFromDesk(page, 'VÀPO');
    await getSearchResult(page, 'Page 4 · Science 6').click();

    await expectPage(page, '4');
  });

  test('cannot be exported', async ({ page }) => {
    await page.getByRole('button', { name: 'More' }).click();

    await expect(page.getByRole('button', { name: 'Hide toolbars' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Export as PDF' })).toBeHidden();
  });
});

test.describe('a notebook with a note', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.signIn(await createAccount('student'));
    await openLibraryTab(page, 'Notebooks');
    await createNotebook(page, 'Geometry', { pageCount: 3 });
    await getShelfItem(page, 'Geometry').click();
    await jumpToPage(page, '2');
    await addNote(page, { x: 0.3, y: 0.3 }, 'Théorème de Pythagore');
    await jumpToPage(page, '1');
  });

  test('lists the note and opens its page', async ({ page }) => {
    await openStudyTab(page, 'Notes');
    await page.getByRole('dialog').getByText('Théorème de Pythagore').click();

    await expectPage(page, '2');
  });

  test('is found by the note until it is deleted', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await searchFromDesk(page, 'theoreme');
    await expect(getSearchResult(page, 'Page 2 · Geometry')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await openLibraryTab(page, 'Notebooks');
    await chooseItemOption(page, 'Geometry', 'Delete');
    await searchFromDesk(page, 'theoreme');

    await expect(page.getByText('Nothing found')).toBeVisible();
  });

  test('is exported offline as a PDF', async ({ device, page }) => {
    await device.goOffline();
    const downloadPromise = page.waitForEvent('download');

    await pressReaderAction(page, 'Export as PDF');
    await page.getByLabel('From page').fill('2');
    await page.getByRole('button', { name: 'Export', exact: true }).click();

    const download = await downloadPromise;
    const pdf = await PDFDocument.load(await readFile(await download.path()));
    expect(download.suggestedFilename()).toBe('Geometry.pdf');
    expect(pdf.getPages().map(({ node }) => node.Annots()?.size() ?? 0)).toEqual([1, 0]);
  });
});
