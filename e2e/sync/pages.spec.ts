import { LIMITS, NetworkError } from '@deskleaf/api-client';
import { expect, test } from '@playwright/test';

import { listNotebookPages } from '../../apps/mobile/src/database/library/notebookPageRepository';
import { listPageAnnotations } from '../../apps/mobile/src/database/reader/annotationRepository';
import { createAccount } from '../support/accounts';
import { backUpServer } from './serverBackup';
import { createStroke, SyncDevice, synchronizeAll } from './syncDevice';

let account;
let tablet: SyncDevice;
let phone: SyncDevice;
let notebookId: string;

function drawOnPage(device: SyncDevice, pageId: string) {
  return device.drawStroke(notebookId, createStroke(2, pageId));
}

async function expectPageIds(expectedIds: string[]) {
  for (const device of [tablet, phone]) {
    expect(await device.listPageIds(notebookId)).toEqual(expectedIds);
  }
}

test.beforeEach(async () => {
  account = await createAccount('student');
  [tablet, phone] = await Promise.all([SyncDevice.open(account), SyncDevice.open(account)]);
  notebookId = await tablet.createNotebook({ pageCount: 3 });
  await drawOnPage(tablet, '1');
  await synchronizeAll(tablet, phone);
});

test('keeps the pages that two devices added offline, each with its own stroke', async () => {
  const pageIds = [await tablet.insertPage(notebookId), await phone.insertPage(notebookId)];
  const strokeIds = [await drawOnPage(tablet, pageIds[0]), await drawOnPage(phone, pageIds[1])];

  await synchronizeAll(tablet, phone);

  await expectPageIds(['0', '1', '2', ...[...pageIds].sort()]);
  for (const [index, pageId] of pageIds.entries()) {
    expect(await listPageAnnotations(phone.database, notebookId, pageId)).toMatchObject([
      { id: strokeIds[index] },
    ]);
  }
});

test('exceeds the page limit to keep the pages of both devices', async () => {
  notebookId = await tablet.createNotebook({ pageCount: LIMITS.notebookMaxPages - 1 });
  await synchronizeAll(tablet, phone);
  for (const device of [tablet, phone]) await device.insertPage(notebookId);

  await synchronizeAll(tablet, phone);

  expect(await tablet.listPageIds(notebookId)).toHaveLength(LIMITS.notebookMaxPages + 1);
});

test("merges one device's move with another's change of paper", async () => {
  await tablet.movePage(notebookId, '2', 0);
  await phone.setPaper(notebookId, '2', 'squared');

  await synchronizeAll(tablet, phone);

  expect((await listNotebookPages(tablet.database, notebookId))[0]).toMatchObject({
    id: '2',
    paper: 'squared',
  });
});

test('deletes a page that another device has only moved', async () => {
  await tablet.deletePage(notebookId, '1');
  await phone.movePage(notebookId, '1', 0);

  await synchronizeAll(tablet, phone);

  await expectPageIds(['0', '2']);
});

test('deletes a page that the same device has just written on', async () => {
  await drawOnPage(tablet, '1');
  await tablet.deletePage(notebookId, '1');

  await synchronizeAll(tablet, phone);

  await expectPageIds(['0', '2']);
});

test('deletes a page while another device writes on a different one', async () => {
  await tablet.deletePage(notebookId, '1');
  await drawOnPage(phone, '2');

  await synchronizeAll(phone, tablet);

  await expectPageIds(['0', '2']);
});

for (const order of ['before', 'after']) {
  test(`keeps a page whose deletion arrives ${order} another device's stroke`, async () => {
    await tablet.deletePage(notebookId, '1');
    await drawOnPage(phone, '1');

    await (order === 'before' ? synchronizeAll(tablet, phone) : synchronizeAll(phone, tablet));

    await expectPageIds(['0', '1', '2']);
  });
}

test('keeps a page that was deleted before its strokes were fetched', async () => {
  await drawOnPage(phone, '2');
  await phone.synchronize();
  await tablet.replica.fetchLibrary();
  await tablet.deletePage(notebookId, '2');

  await synchronizeAll(tablet, phone);

  await expectPageIds(['0', '1', '2']);
});

test('keeps a restored page when its deletion is sent again after a lost response', async () => {
  await tablet.deletePage(notebookId, '1');
  tablet.network = { onResponse: () => Promise.reject(new Error('Simulated connection loss')) };
  await expect(tablet.synchronize()).rejects.toThrow(NetworkError);
  tablet.network = {};
  await drawOnPage(phone, '1');

  await synchronizeAll(phone, tablet);

  await expectPageIds(['0', '1', '2']);
});

test('undoes a synced deletion on both devices', async () => {
  await tablet.deletePage(notebookId, '1');
  await synchronizeAll(tablet, phone);
  await tablet.restorePage(notebookId, '1');

  await synchronizeAll(tablet, phone);

  await expectPageIds(['0', '1', '2']);
});

test('keeps the last page when two devices delete all pages between them', async () => {
  for (const pageId of ['0', '1']) await tablet.deletePage(notebookId, pageId);
  await phone.deletePage(notebookId, '2');

  await synchronizeAll(tablet, phone);

  await expectPageIds(['2']);
});

test('keeps the page order when the server is restored from a backup', async () => {
  const restoreServer = await backUpServer(account.profile.id);
  const pageId = await tablet.insertPage(notebookId, 0);
  await tablet.movePage(notebookId, '2', 1);
  await tablet.synchronize();
  await restoreServer();

  await synchronizeAll(tablet, phone);

  await expectPageIds([pageId, '2', '0', '1']);
});
