import { createAccount, expect, test, unwrap } from '../support';
import { createLargePdf, importHandouts, writeDeviceFile } from '../support/imports';
import { openLibraryTab } from '../support/library';

test('check 5: a 60 MB PDF is rejected with the 50 MB limit message', async ({ device, page }) => {
  const account = await createAccount('student');
  await device.signIn(account);
  await openLibraryTab(page, 'Handouts');

  await importHandouts(page, await writeDeviceFile('Atlas.pdf', createLargePdf(60)));

  await expect(page.getByText('This PDF is 60 MB. The limit is 50 MB.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('No handouts yet')).toBeVisible();
  expect((await unwrap(account.api.GET('/library'))).usedBytes).toBe(0);
});
