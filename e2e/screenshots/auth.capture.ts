import { expect, test } from '../support';

test('sign-in', async ({ device, page, capture }) => {
  const signInButton = page.getByRole('button', { name: 'Sign in', exact: true });
  await expect(signInButton).toBeVisible();
  await capture('sign-in');

  await device.goOffline();
  await page.getByLabel('Email').fill('sofia@school.example');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await signInButton.click();
  await expect(page.getByText(/offline/)).toBeVisible();
  await capture('sign-in-offline');

  await page.getByRole('button', { name: /School server/ }).click();
  await page.getByLabel('Server address').fill('my school');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('server-address-invalid');
});

test('sign-up', async ({ page, capture }) => {
  await page.getByRole('button', { name: /Create an account/ }).click();
  await capture('sign-up');

  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await capture('sign-up-invalid');
});
