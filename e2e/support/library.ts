import { expect, type Locator, type Page } from '@playwright/test';

type LibraryTabName = 'Books' | 'Notebooks' | 'Handouts' | 'Media';

interface NotebookOptions {
  paper?: 'Ruled' | 'Squared';
  pageCount?: number;
}

/** Matches the SQL that lists the items of a shelf, of the Desk or of Recently deleted. */
export const ITEM_LIST_STATEMENT =
  /from "library_items" inner join .* "reading_positions".* order by/;

export async function openLibraryTab(page: Page, name: LibraryTabName): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Returns the tile or row that opens the item. */
export function getShelfItem(page: Page, title: string): Locator {
  const titleText = page.getByText(title, { exact: true });
  return page.getByTestId('shelf').getByRole('button').filter({ has: titleText });
}

export async function chooseItemOption(page: Page, title: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${title}`, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

/** Submits `code` from the Books tab. */
export async function submitBookCode(page: Page, code: string): Promise<void> {
  await page.getByRole('button', { name: 'Redeem code' }).click();
  await page.getByLabel('Book code').fill(code);
  await page.getByRole('button', { name: 'Redeem', exact: true }).click();
}

/** Creates a notebook from the Notebooks tab. */
export async function createNotebook(page: Page, title: string, options: NotebookOptions = {}) {
  const { paper = 'Ruled', pageCount = 20 } = options;
  await page.getByRole('button', { name: 'New notebook' }).click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Pages (1–200)').fill(String(pageCount));
  await page.getByRole('radio', { name: paper }).click();
  await page.getByRole('button', { name: 'Create notebook' }).click();
  await expect(getShelfItem(page, title)).toBeVisible();
}

/** Creates a collection from any sheet that has a "New collection" button. */
export async function createCollection(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'New collection' }).click();
  await page.getByLabel('Collection name').fill(name);
  await page.getByRole('button', { name: 'Create collection' }).click();
  await expect(page.getByLabel('Collection name')).toBeHidden();
}
