import { createAccount, expect, test } from '../support';
import { openBackupSheet } from '../support/backup';
import { getButton } from '../support/classes';
import { importHandouts, SAMPLE_PATHS } from '../support/imports';
import { createNotebook, getShelfItem, openLibraryTab } from '../support/library';
import { SyncDevice } from '../sync/syncDevice';

test('denied and stopped imports', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Handouts');
  await device.holdStatements(/^insert into "library_items"/);
  await importHandouts(page, SAMPLE_PATHS.pdf);
  await getButton(page, 'Close').click();
  await expect(page.getByText('Stop importing?')).toBeVisible();
  await capture('import-stop');
  await getButton(page, 'Stop').click();
  await device.clearFaults();

  await page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {
      throw Object.assign(new Error('Access was denied'), { code: 'ERR_PERMISSION_DENIED' });
    };
  });
  await getButton(page, 'Import').click();
  await getButton(page, 'PDF from files').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await capture('import-denied');
});

test('delayed and rejected backups', async ({ device, page, capture }) => {
  await device.failRequests(/\/sync\/push$/);
  await device.signIn(await createAccount('student'));
  await openLibraryTab(page, 'Notebooks');
  await createNotebook(page, 'Fractions');
  await openBackupSheet(page);
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Backup is delayed')).toBeVisible();
  await capture('backup-delayed');

  await page.route(/\/sync\/push$/, (route) => {
    const { changes } = route.request().postDataJSON() as { changes: unknown[] };
    const outcomes = changes.map(() => 'quota_exceeded');
    return route.fulfill({ json: { outcomes, version: 0, serverTime: Date.now() } });
  });
  await sheet.getByText('Backup is delayed').click();
  await expect(sheet.getByText('Your cloud storage is full')).toBeVisible();
  await capture('backup-full');
});

test('hundreds of notebooks', async ({ device, page, capture }) => {
  const account = await createAccount('student');
  const otherDevice = await SyncDevice.open(account);
  for (let number = 1; number <= 300; number += 1) {
    const paper = number % 3 === 0 ? 'squared' : 'ruled';
    await otherDevice.createNotebook({ title: `Lesson ${number}`, paper });
  }
  await otherDevice.synchronize();
  await device.signIn(account);
  await openLibraryTab(page, 'Notebooks');
  await expect(getShelfItem(page, 'Lesson 300')).toBeVisible();
  await capture('library-hundreds');
});

test('licences that do not load', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await device.openTab('Profile');
  await device.failRequests(/\/licences-\w+\.js$/);
  await getButton(page, 'Open-source licences').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('profile-licences-error');
});

test('removed data', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await device.openTab('Profile');
  await getButton(page, 'Remove my data from this device').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await expect(page.getByText('Your data was removed from this device.')).toBeVisible();
  await capture('sign-in-data-removed');
});

test('crash', async ({ device, page, capture }) => {
  await device.signIn(await createAccount('student'));
  await expect(page.getByText('Set up your desk')).toBeVisible();
  // The Diary calls `getDay` while it renders. So does the Desk, which could crash and remove the
  // tab before a separate click.
  await page.getByRole('tab', { name: 'Diary' }).evaluate((tab: HTMLElement) => {
    Reflect.deleteProperty(Date.prototype, 'getDay');
    tab.click();
  });
  await expect(getButton(page, 'Reopen Deskleaf')).toBeVisible();
  await capture('crash');
});
