import type { Locator, Page } from '@playwright/test';

type StudyTab = 'Contents' | 'Bookmarks' | 'Notes';

/** Presses a Reader action, which is in the top bar of a wide window and else in the menu. */
export async function pressReaderAction(page: Page, name: string | RegExp): Promise<void> {
  const button = page.getByRole('button', { name });
  if (!(await button.isVisible())) await page.getByRole('button', { name: 'More' }).click();
  await button.click();
}

export async function openStudyTab(page: Page, tab: StudyTab): Promise<void> {
  await pressReaderAction(page, /(Contents|Bookmarks) and notes/);
  await page.getByRole('dialog').getByRole('radio', { name: tab }).click();
}

export async function searchFromDesk(page: Page, query: string): Promise<void> {
  await page.getByRole('tab', { name: 'Desk' }).click();
  await page.getByRole('button', { name: 'Search books and notes' }).click();
  await page.getByRole('textbox', { name: 'Search books and notes' }).fill(query);
}

export async function searchInItem(page: Page, query: string): Promise<void> {
  await pressReaderAction(page, /^\W*Search$/);
  await page.getByRole('textbox', { name: 'Search pages and notes' }).fill(query);
}

export function getSearchResult(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('search-results').getByRole('button', { name });
}
