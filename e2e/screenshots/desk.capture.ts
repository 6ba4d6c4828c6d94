import type { Page } from '@playwright/test';

import { createAccount, expect, test } from '../support';
import { getButton } from '../support/classes';
import {
  createNotebook,
  getShelfItem,
  ITEM_LIST_STATEMENT,
  openLibraryTab,
} from '../support/library';
import { turnToPage } from '../support/reader';

async function readToPage(page: Page, title: string, pageNumber: number) {
  await getShelfItem(page, title).click();
  await turnToPage(page, String(pageNumber));
  await expect(page.getByRole('group', { name: `Page ${pageNumber}` })).toBeVisible();
  await getButton(page, 'Back').click();
}

test('new teacher', async ({ device, page, capture }) => {
  const displayName = 'Prof. Maria Francesca Castiglioni della Rovere';
  await device.signIn(await createAccount('teacher', { displayName }));
  await expect(page.getByText('Set up your desk')).toBeVisible();
  await capture('desk-first-run-teacher');
});

test('new student', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { displayName: 'Sofia Bianchi' }));
  await expect(page.getByText('Set up your desk')).toBeVisible();
  await capture('desk-first-run');

  await device.holdStatements(ITEM_LIST_STATEMENT);
  await device.restart();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await capture('desk-loading');

  await device.failStatements(ITEM_LIST_STATEMENT);
  await expect(page.getByText('Your library did not load')).toBeVisible();
  await capture('desk-error');
});

test('student with books', async ({ device, page, capture }) => {
  const books = ['History 6', 'Maths 6', 'Science 6'];
  await device.signIn(await createAccount('student', { displayName: 'Sofia Bianchi', books }));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Everything we found out about volcanoes on our trip to Etna');
  await createNotebook(page, 'Geometry', { paper: 'Squared' });
  await readToPage(page, 'Geometry', 3);
  await openLibraryTab(page, 'Books');
  await readToPage(page, 'Maths 6', 6);
  await readToPage(page, 'Science 6', 4);
  await device.openTab('Desk');
  await expect(page.getByText('Page 4 of 10')).toBeVisible();
  await capture('desk');
});
