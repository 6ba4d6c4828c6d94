import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, expect, test } from './support';
import { createResetCode, NEW_PASSWORD, submitSignInCode } from './support/accountCodes';
import { getButton } from './support/classes';

/** The next matching POST reaches the server, and its response does not reach the app. */
async function dropNextResponse(page: Page, urlPattern: RegExp) {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

async function retryAfterFailure(page: Page, buttonName: string) {
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

test('a sign-up succeeds when it is retried', async ({ page }) => {
  await dropNextResponse(page, /auth\/signup/);
  await getButton(page, /Create an account/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@school.example`);
  await page.getByRole('textbox', { name: 'Password' }).fill(NEW_PASSWORD);
  await getButton(page, 'Create account').click();

  await retryAfterFailure(page, 'Create account');

  await expect(page.getByRole('tab', { name: 'Desk' })).toBeVisible();
});

test('a sign-in with a school code succeeds when it is retried', async ({ page }) => {
  const { email } = await createAccount('student');
  await dropNextResponse(page, /auth\/code-signin/);
  await getButton(page, 'First time? Use your school code').click();
  await submitSignInCode(page, { email, code: await createResetCode(email) });

  await retryAfterFailure(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Desk' })).toBeVisible();
});

test('a password change succeeds when it is retried', async ({ device, page }) => {
  const student = await createAccount('student');
  await device.signIn(student);
  await dropNextResponse(page, /auth\/password/);
  await device.openTab('Profile');
  await getButton(page, 'Change password').click();
  await page.getByLabel('Current password', { exact: true }).fill(student.password);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel('New password again', { exact: true }).fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();

  await retryAfterFailure(page, 'Save');

  await expect(page.getByText('Password changed')).toBeVisible();
});
