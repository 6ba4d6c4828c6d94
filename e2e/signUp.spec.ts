import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, expect, test } from './support';
import { createClassWithStudents, submitJoinCode } from './support/classes';

async function submitSignUp(page: Page, role: 'Student' | 'Teacher', email: string) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sample Person');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('test-password');
  await page.getByRole('button', { name: 'Create account', exact: true }).click();
}

test('leads a new student to a Desk with a Diary and the first steps', async ({ page }) => {
  await submitSignUp(page, 'Student', `${randomUUID()}@school.example`);

  await expect(page.getByRole('heading', { name: /^Good \w+, Sample$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Diary' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Redeem code' })).toBeVisible();
});

test('leads a new teacher to a Desk with an Agenda', async ({ page }) => {
  await submitSignUp(page, 'Teacher', `${randomUUID()}@school.example`);

  await expect(page.getByRole('button', { name: 'Agenda' })).toBeVisible();
});

test('rejects an email that has an account, in any letter case', async ({ page }) => {
  const { email } = await createAccount('student');

  await submitSignUp(page, 'Student', email.toUpperCase());

  await expect(page.getByRole('alert')).toContainText('already');
});

test('keeps the fields filled in when the server is unreachable', async ({ device, page }) => {
  await device.goOffline();

  await submitSignUp(page, 'Student', 'offline@school.example');

  await expect(page.getByRole('alert')).toContainText('offline');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('offline@school.example');
});

test('shows an error beside a required teacher code that is empty', async ({ page }) => {
  const json = { sendsResetEmail: false, requiresTeacherCode: true };
  await page.route(/auth\/options/, (route) => route.fulfill({ json }));
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await expect(page.getByLabel('Teacher code')).toBeVisible();

  await page.getByRole('button', { name: 'Create account', exact: true }).click();

  await expect(page.getByText('Enter the teacher code that your school gave you.')).toBeVisible();
});

test('lets a new teacher create a class from the Desk', async ({ device, page }) => {
  await device.signIn(await createAccount('teacher'));

  await page.getByRole('button', { name: 'New class' }).click();
  await page.getByLabel('Class name').fill('Science 6B');
  await page.getByRole('button', { name: 'Create class' }).click();

  await expect(page.getByRole('button', { name: /^Whole class/ })).toBeVisible();
});

test('lets a new student join a class from the Desk', async ({ device, page }) => {
  const { joinCode } = await createClassWithStudents(await createAccount('teacher'), []);
  await device.signIn(await createAccount('student'));

  await page.getByRole('button', { name: 'Join class' }).click();
  await submitJoinCode(page, joinCode);

  await expect(page.getByRole('button', { name: /^Whole class/ })).toBeVisible();
});
