import type { Locator, Page } from '@playwright/test';

export function getTextView(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Text view' });
}

export async function openTextView(
  page: Page,
  menuItem: 'Text view' | 'Read aloud' = 'Text view',
): Promise<Locator> {
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: menuItem }).click();
  return getTextView(page);
}

export function getCurrentSentence(page: Page): Locator {
  return page.getByTestId('current-sentence');
}
