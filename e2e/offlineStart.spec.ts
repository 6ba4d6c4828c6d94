import { createAccount, expect, test } from './support';

test('opens a signed-in account after a restart without a network', async ({ device, page }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));

  await device.goOffline();
  await device.restart();

  await expect(page.getByRole('tab', { name: 'Desk' })).toBeVisible();
});
