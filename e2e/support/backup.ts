import { expect, type Page } from '@playwright/test';

// These start from a tab of My Library that has items.

export function openBackupSheet(page: Page): Promise<void> {
  return page.getByTestId('backup-status').click();
}

/** Backs up now, and waits until nothing is left to send. */
export async function syncLibrary(page: Page): Promise<void> {
  await openBackupSheet(page);
  const statusRow = page.getByRole('dialog').getByRole('button', { name: /back(ed|ing)? ?up/i });
  await statusRow.click();
  await expect(statusRow).toHaveAttribute('aria-busy', 'false');
  await expect(statusRow).toContainText('Everything is backed up');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

export async function openRecentlyDeleted(page: Page): Promise<void> {
  await openBackupSheet(page);
  await page.getByRole('button', { name: 'Recently deleted' }).click();
}
