import type { Page } from '@playwright/test';

import { createAccount, expect, test, unwrap } from '../support';
import { submitSignInCode } from '../support/accountCodes';
import { getButton } from '../support/classes';

const EMAIL = 'sofia@school.example';

async function enableEmailAndTeacherCodes(page: Page) {
  await page.route('**/auth/options', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { sendsResetEmail: true, requiresTeacherCode: true },
    }),
  );
}

test('sign-in', async ({ device, page, capture }) => {
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture('sign-in');

  await page.getByLabel('Email').fill('nobody@school.example');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-rejected');

  await device.goOffline();
  await getButton(page, 'Sign in').click();
  await expect(page.getByText(/offline/)).toBeVisible();
  await capture('sign-in-offline');

  await getButton(page, /School server/).click();
  await page.getByLabel('Server address').fill('my school');
  await getButton(page, 'Save').click();
  await capture('server-address-invalid');
});

test('language', async ({ page, capture }) => {
  await getButton(page, /^Language/).click();
  await capture('sign-in-language');
});

test('sign-up', async ({ device, page, capture }) => {
  await enableEmailAndTeacherCodes(page);
  await getButton(page, /Create an account/).click();
  await capture('sign-up');

  await page.getByRole('radio', { name: 'Teacher' }).click();
  await expect(page.getByLabel('Teacher code')).toBeVisible();
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await capture('sign-up-teacher-invalid');

  await device.holdRequests(/auth\/signup/);
  await page.getByRole('textbox', { name: 'Teacher code' }).fill('STAFF-ROOM');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ms Rinaldi');
  await page.getByRole('textbox', { name: 'Email' }).fill('rinaldi@school.example');
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await getButton(page, 'Create account').click();
  await capture('sign-up-loading');
});

test('password reset by the school', async ({ device, page, capture }) => {
  await device.holdRequests(/auth\/options/);
  await getButton(page, 'Forgot your password?').click();
  await capture('forgot-password-loading');

  await device.clearFaults();
  await device.goOffline();
  await device.restart();
  await getButton(page, 'Forgot your password?').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('forgot-password-offline');

  await device.goOnline();
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/doesn’t send codes/)).toBeVisible();
  await capture('forgot-password-school');

  await getButton(page, 'I have a code').click();
  await submitSignInCode(page, { email: EMAIL, code: 'K7QM-2XWD-9FHT' });
  await expect(page.getByText(/does not work/)).toBeVisible();
  await capture('code-rejected');
});

test('password reset by email', async ({ page, capture }) => {
  await enableEmailAndTeacherCodes(page);
  await page.route('**/auth/reset-email', (route) => route.fulfill({ status: 204 }));
  await page.getByLabel('Email').fill(EMAIL);
  await getButton(page, 'Forgot your password?').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await capture('forgot-password-email');

  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture('code-emailed');
});

test('first sign-in', async ({ page, capture }) => {
  await getButton(page, /school code/).click();
  await capture('code-first-sign-in');
});

test('start-up', async ({ device, page, capture }) => {
  const student = await createAccount('student');
  await device.signIn(student);
  await device.failStatements(/PRAGMA user_version/);
  await device.restart();
  await expect(page.getByText('Your library did not open')).toBeVisible();
  await capture('start-up-error');

  await device.clearFaults();
  const [, { id }] = await unwrap(student.api.GET('/auth/sessions'));
  await unwrap(student.api.DELETE('/auth/sessions/{id}', { params: { path: { id } } }));
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await capture('sign-in-expired');
});
