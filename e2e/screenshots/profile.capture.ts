import type { Page } from '@playwright/test';

import { createAccount, expect, getSampleAccount, test, unwrap } from '../support';
import { importStudent } from '../support/accountCodes';
import { getButton, openClassroom } from '../support/classes';
import { chooseItemOption, createNotebook, getShelfItem, openLibraryTab } from '../support/library';

function getDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

test('profile', async ({ device, page, capture }) => {
  await device.signIn(await getSampleAccount('sofia'));
  await device.openTab('Profile');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await capture('profile');

  await getButton(page, /^Appearance/).click();
  await capture('profile-appearance');
  await getButton(page, 'Close').click();

  await getButton(page, /^Language/).click();
  await capture('profile-language');
  await getButton(page, 'Close').click();

  await getButton(page, 'Open-source licences').scrollIntoViewIfNeeded();
  await capture('profile-end');
  await getButton(page, 'Open-source licences').click();
  await expect(getButton(page, /^@babel\/runtime/)).toBeVisible();
  await capture('profile-licences');
  await getButton(page, /^@babel\/runtime/).click();
  await capture('profile-licence-text');
});

test('storage', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student', { books: ['Science 6'] }));
  await openLibraryTab(page, 'Books');
  await chooseItemOption(page, 'Science 6', 'Download');
  await expect(getShelfItem(page, 'Science 6')).toHaveAccessibleName(/Our living planet/);
  await device.openTab('Profile');
  await device.holdRequests(/\/library$/);
  await getButton(page, /^Storage/).click();
  await capture('profile-storage-loading');

  await device.clearFaults();
  await device.goOffline();
  await device.restart();
  await device.openTab('Profile');
  await getButton(page, /^Storage/).click();
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await capture('profile-storage-offline');

  await device.goOnline();
  await getButton(page, /^Retry/).click();
  await expect(page.getByText('Shared media')).toBeVisible();
  await capture('profile-storage');
  await getButton(page, /^Remove backed-up files/).click();
  await capture('profile-storage-confirm');
});

test('devices', async ({ device, page, capture }) => {
  const account = await createAccount('teacher');
  const { email, password, api } = account;
  const deviceName = 'Science laboratory tablet number 14 (second floor)';
  await unwrap(api.POST('/auth/signin', { body: { email, password, deviceName } }));
  await device.signIn(account);
  await device.openTab('Profile');
  await device.holdRequests(/auth\/sessions/);
  await getButton(page, 'Signed-in devices').click();
  await capture('profile-devices-loading');

  await device.failRequests(/auth\/sessions/);
  await device.restart();
  await device.openTab('Profile');
  await getButton(page, 'Signed-in devices').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('profile-devices-error');

  await device.clearFaults();
  await getButton(page, 'Retry').click();
  await expect(page.getByText(deviceName)).toBeVisible();
  await capture('profile-devices');
  await getButton(page, `Sign out of ${deviceName}`).click();
  await capture('profile-device-sign-out');
});

test('name and password', async ({ device, page, capture }) => {
  const displayName = 'Maria Francesca Alessandra Castiglioni della Rovere';
  await device.signIn(await createAccount('teacher', { displayName }));
  await device.openTab('Profile');
  await capture('profile-teacher');

  await getButton(page, /^Name/).click();
  await capture('profile-name');
  await getButton(page, 'Close').click();

  await getButton(page, 'Change password').click();
  for (const label of ['Current password', 'New password', 'New password again']) {
    await page.getByLabel(label, { exact: true }).fill('another password');
  }
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await capture('profile-password');
});

test('name from a roster', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  await importStudent(teacher.email);
  await device.signIn(teacher);
  await device.openTab('Profile');
  await page
    .getByText('Set by your school')
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await capture('profile-name-locked');
});

test('leaving with unsent work', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await device.goOffline();
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Geometry');
  await device.openTab('Profile');
  await getButton(page, 'Sign out').click();
  await capture('profile-sign-out');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Remove my data from this device').click();
  await capture('profile-remove-data');
});

test('export and deletion', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  await device.signIn(teacher);
  await device.openTab('Profile');
  await getButton(page, 'Delete my account').click();
  await capture('profile-delete');

  await device.holdRequests(/account\/export/);
  await getButton(page, 'Export my data first').click();
  await getButton(page, 'Create the file').click();
  await capture('profile-export-loading');
  await getButton(page, 'Cancel').click();

  await device.clearFaults();
  await getButton(page, 'Export my data first').click();
  await getButton(page, 'Create the file').click();
  await expect(getButton(page, 'Save or share')).toBeVisible();
  await capture('profile-export');
  await getButton(page, 'Close').click();

  await page.getByLabel('Your password').fill(teacher.password);
  await getButton(page, 'Delete my account').click();
  await capture('profile-delete-confirm');
  await getDialogButton(page, 'Delete').click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await capture('sign-in-account-deleted');
});

test('reset code', async ({ device, page, capture }) => {
  const teacher = await createAccount('teacher');
  await importStudent(teacher.email);
  await openClassroom(device, teacher);
  await getButton(page, /^Manage/).click();
  await getButton(page, 'Options for Sofia Bianchi').click();
  await getButton(page, 'Reset password').click();
  await getButton(page, 'Create a code').click();
  await expect(page.getByText(/Works once/)).toBeVisible();
  await capture('code-for-student');
});
