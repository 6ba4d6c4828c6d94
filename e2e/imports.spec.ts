import { createEncryptedPdf } from '../apps/server/test/support/upload-fixtures';
import { createAccount, expect, test, unwrap, type Account, VIEWPORTS } from './support';
import {
  connectMicrophone,
  recordAudio,
  createLargePdf,
  importHandouts,
  importMedia,
  rejectUploads,
  SAMPLE_PATHS,
  writeDeviceFile,
} from './support/imports';
import { chooseItemOption, getShelfItem, openLibraryTab } from './support/library';

let account: Account;
const getServerLibrary = () => unwrap(account.api.GET('/library'));

test.beforeEach(async ({ device }) => {
  account = await createAccount('student');
  await device.signIn(account);
});

test.describe('handouts', () => {
  test.beforeEach(({ page }) => openLibraryTab(page, 'Handouts'));

  test('an offline import uploads by itself, after a restart too', async ({ device, page }) => {
    const content = createLargePdf(11);
    await device.goOffline();
    await importHandouts(page, await writeDeviceFile('Città: 100% done.pdf', content));
    await expect(getShelfItem(page, 'Città: 100% done')).toBeVisible();
    await device.restart();
    await openLibraryTab(page, 'Handouts');
    await expect(page.getByText('Waiting for connection')).toBeVisible();

    await device.goOnline();

    await expect(page.getByText('In the cloud')).toBeVisible();
    const [handout] = (await getServerLibrary()).handouts;
    const params = { path: { key: handout.fileKey } };
    const stored = await unwrap(
      account.api.GET('/files/{key}', { params, parseAs: 'arrayBuffer' }),
    );
    expect(content.equals(Buffer.from(stored))).toBe(true);
  });

  test('each rejected file of a batch gets its own reason', async ({ page }) => {
    await importHandouts(
      page,
      await writeDeviceFile('Broken.pdf', '%PDF-1.7 and nothing else'),
      await writeDeviceFile('Locked.pdf', await createEncryptedPdf('secret')),
      await writeDeviceFile('Owner password.pdf', await createEncryptedPdf('')),
    );

    await expect(page.getByText('1 of 3 files imported')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
      'This file cannot be opened',
      'This PDF is protected by a password. Import a copy without one.',
    ]);
  });

  test.describe('after a failed upload', () => {
    test.beforeEach(async ({ page }) => {
      await rejectUploads(page);
      await importHandouts(page, SAMPLE_PATHS.pdf);
      await page.getByRole('button', { name: 'Retry uploading water-cycle-diagram' }).click();
    });

    test('the sheet names the cause', async ({ page }) => {
      await expect(page.getByText("You have reached today's upload limit")).toBeVisible();
    });

    test('a retry uploads the file', async ({ page }) => {
      await page.unrouteAll();

      await page.getByRole('button', { name: 'Retry upload', exact: true }).click();

      await expect(page.getByText('In the cloud')).toBeVisible();
    });
  });

  test('undo restores an item whose deletion has reached the server', async ({ page }) => {
    await importHandouts(page, SAMPLE_PATHS.pdf);
    await expect(page.getByText('In the cloud')).toBeVisible();
    await chooseItemOption(page, 'water-cycle-diagram', 'Delete');
    await expect.poll(async () => (await getServerLibrary()).usedBytes).toBe(0);

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect.poll(async () => (await getServerLibrary()).handouts.length).toBe(1);
  });

  test('a new title reaches the server', async ({ page }) => {
    await importHandouts(page, SAMPLE_PATHS.pdf);
    await expect(page.getByText('In the cloud')).toBeVisible();

    await chooseItemOption(page, 'water-cycle-diagram', 'Rename');
    await page.getByLabel('Title', { exact: true }).fill('The water cycle');
    await page.keyboard.press('Enter');

    await expect
      .poll(async () => (await getServerLibrary()).handouts[0].title)
      .toBe('The water cycle');
  });
});

test.describe('media', () => {
  test.beforeEach(({ page }) => openLibraryTab(page, 'Media'));

  test('an imported video plays inline', async ({ page }) => {
    await importMedia(page, 'video', SAMPLE_PATHS.video);

    await page.getByRole('button', { name: 'Play rain-in-a-jar' }).click();

    const video = page.getByRole('group', { name: 'rain-in-a-jar' }).locator('video');
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  });

  test('a video keeps its player when the device rotates', async ({ page }) => {
    await importMedia(page, 'video', SAMPLE_PATHS.video);
    await page.getByRole('button', { name: 'Play rain-in-a-jar' }).click();
    const video = await page.locator('video').elementHandle();

    await page.setViewportSize(VIEWPORTS.landscape);

    await expect(page.getByRole('textbox', { name: 'Search' })).toBeVisible();
    expect(await video?.evaluate((element) => element.isConnected)).toBe(true);
  });

  test('cancelling the compression adds nothing', async ({ device, page }) => {
    await importMedia(page, 'video', SAMPLE_PATHS.video);
    await expect(page.getByText(/^Compressing/)).toBeVisible();

    await page.getByRole('button', { name: 'Cancel' }).click();

    await device.restart();
    await openLibraryTab(page, 'Media');
    await expect(page.getByText('No audio or video yet')).toBeVisible();
  });

  test('a recording reaches the server only after "Share to cloud"', async ({ page }) => {
    await connectMicrophone(page);
    await page.getByRole('button', { name: 'Record', exact: true }).click();
    await recordAudio(page, 'My answer');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('On this device', { exact: true })).toBeVisible();
    expect((await getServerLibrary()).usedBytes).toBe(0);

    await page.getByRole('button', { name: 'Share My answer to cloud' }).click();

    await expect(page.getByText('In the cloud')).toBeVisible();
    expect((await getServerLibrary()).media).toMatchObject([{ title: 'My answer', shared: true }]);
  });
});
