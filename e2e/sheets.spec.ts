import type { Page } from '@playwright/test';

import { createAccount, expect, test } from './support';
import { getButton } from './support/classes';

async function dragSheetDown(page: Page, distance: number) {
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();
  const { x, y } = (await title.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 100, y + distance, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ device, page }) => {
  await device.signIn(await createAccount('student'));
  await getButton(page, 'Redeem code').click();
  await expect(page.getByLabel('Book code')).toBeFocused();
});

test('keeps the keyboard focus off the controls below a sheet', async ({ page }) => {
  const coveredControls = page.locator('[aria-hidden=true] :is([role=button], [role=tab]):focus');

  for (let pressCount = 0; pressCount < 12; pressCount += 1) {
    await page.keyboard.press('Tab');

    expect(await coveredControls.count()).toBe(0);
  }
});

test('closes a sheet that is dragged down', async ({ page }) => {
  await dragSheetDown(page, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('asks before a drag discards typed text', async ({ page }) => {
  await page.getByLabel('Book code').fill('ABCD');

  await dragSheetDown(page, 150);

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
