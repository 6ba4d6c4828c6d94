import { expect, test } from '../support';

test('sign-in', async ({ page, capture }) => {
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await capture('sign-in');
});
