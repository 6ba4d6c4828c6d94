import { readFile } from 'node:fs/promises';

import { createEncryptedPdf } from '../../apps/server/test/support/upload-fixtures';
import { createAccount, expect, test } from '../support';
import {
  connectMicrophone,
  createLargePdf,
  denyMicrophone,
  importHandouts,
  importMedia,
  rejectUploads,
  SAMPLE_PATHS,
  writeDeviceFile,
} from '../support/imports';
import { openLibraryTab } from '../support/library';

const LONG_TITLE = 'Evaporation, condensation and precipitation: revision sheet';

async function copySample(kind: keyof typeof SAMPLE_PATHS, name: string) {
  return writeDeviceFile(name, await readFile(SAMPLE_PATHS[kind]));
}

test.beforeEach(async ({ device }) => device.signIn(await createAccount('student')));

test('handouts', async ({ device, page, capture }) => {
  await openLibraryTab(page, 'Handouts');
  await importHandouts(
    page,
    await copySample('pdf', 'The water cycle.pdf'),
    await writeDeviceFile('World atlas.pdf', createLargePdf(60)),
    await writeDeviceFile(`${LONG_TITLE}.pdf`, await createEncryptedPdf('secret')),
    await writeDeviceFile('Scan 12.pdf', 'damaged'),
  );
  await expect(page.getByText('This file cannot be opened')).toBeVisible();
  await capture('import-refusals');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('In the cloud')).toBeVisible();

  await rejectUploads(page);
  await importHandouts(page, await copySample('pdf', `${LONG_TITLE}.pdf`));
  await page.getByRole('button', { name: /^Retry uploading/ }).click();
  await capture('upload-failed');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.unrouteAll();

  // The second chunk never gets an answer, so the upload stays at its first step.
  await page.route('**/files/*?kind=*', async (route) => {
    if (!route.request().headers()['content-range'].includes(' 5242880-')) await route.continue();
  });
  await importHandouts(page, await writeDeviceFile('Field trip.pdf', createLargePdf(8)));
  await expect(page.getByText('Uploading… 62%')).toBeVisible();
  await capture('handouts-uploading');

  await device.goOffline();
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await capture('handouts-offline');
  await page.getByRole('button', { name: 'List view' }).click();
  await capture('handouts-list');
});

test('media', async ({ page, capture }) => {
  await openLibraryTab(page, 'Media');
  await importMedia(page, 'audio', await copySample('audio', `${LONG_TITLE}.mp3`));
  await page.getByRole('button', { name: /^Share .* to cloud/ }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await capture('media-sources');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await importMedia(page, 'video', await copySample('video', 'Rain in a jar.mp4'));
  await expect(page.getByRole('button', { name: 'Play Rain in a jar' })).toBeVisible();

  await importMedia(page, 'audio', await copySample('audio', 'The rain song.mp3'));
  await page.getByRole('button', { name: 'Play The rain song' }).click();
  await capture('media-grid');
  await page.getByRole('button', { name: 'List view' }).click();
  await page.getByRole('button', { name: 'Play Rain in a jar' }).click();
  await capture('media-list');
});

test('compression', async ({ page, capture }) => {
  await openLibraryTab(page, 'Media');
  const videoPaths = Array.from({ length: 12 }, (_, index) =>
    copySample('video', `Clip ${index + 1}.mp4`),
  );
  await importMedia(page, 'video', ...(await Promise.all(videoPaths)));
  await expect(page.getByText('1 of 12 files imported')).toBeVisible();
  await capture('media-compressing');
});

test('recording', async ({ page, capture }) => {
  await openLibraryTab(page, 'Media');
  await denyMicrophone(page);
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await capture('recording-ready');
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await capture('recording-denied');

  await connectMicrophone(page);
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[0-3])/);
  await capture('recording');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await capture('recording-discard');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByRole('button', { name: 'Record again' })).toBeVisible();
  await capture('recording-review');
});
