import { randomUUID } from 'node:crypto';

import { LIMITS, NetworkError, unwrap } from '@deskleaf/api-client';
import { expect, test } from '@playwright/test';

import {
  deleteCollection,
  insertCollection,
} from '../../apps/mobile/src/database/library/collectionRepository';
import { updateItem } from '../../apps/mobile/src/database/library/libraryRepository';
import { setCoverColor } from '../../apps/mobile/src/database/library/notebookRepository';
import { listPageIdsAnnotatedSince } from '../../apps/mobile/src/database/reader/pageActivityRepository';
import { createAccount } from '../support/accounts';
import { backUpServer, queryServer } from './serverBackup';
import { createStroke, SyncDevice, synchronizeAll } from './syncDevice';

let account;
let tablet: SyncDevice;
let phone: SyncDevice;
let notebookId: string;
let firstStrokeId: string;

function loseConnection(): never {
  throw new Error('Simulated connection loss');
}

test.beforeEach(async () => {
  account = await createAccount('student');
  [tablet, phone] = await Promise.all([SyncDevice.open(account), SyncDevice.open(account)]);
  notebookId = await tablet.createNotebook();
  firstStrokeId = await tablet.drawStroke(notebookId);
  await synchronizeAll(tablet, phone);
});

test('keeps both edits when two offline devices write on one page', async () => {
  const strokeIds = [await tablet.drawStroke(notebookId), await phone.drawStroke(notebookId)];

  await synchronizeAll(tablet, phone);

  const expectedIds = new Set([firstStrokeId, ...strokeIds]);
  expect([await tablet.getStrokeIds(), await phone.getStrokeIds()]).toEqual([
    expectedIds,
    expectedIds,
  ]);
});

test('keeps a cover colour from one device and a title from another', async () => {
  await setCoverColor(tablet.database, notebookId, '#8B5CF6');
  await updateItem(phone.database, notebookId, { title: 'Algebra' });

  await synchronizeAll(tablet, phone);

  const expectedItem = { title: 'Algebra', coverColor: '#8B5CF6' };
  expect([await tablet.findItem(notebookId), await phone.findItem(notebookId)]).toMatchObject([
    expectedItem,
    expectedItem,
  ]);
});

test('tells a second device when each page was last annotated', async () => {
  const sinceMs = Date.now();
  await tablet.drawStroke(notebookId, createStroke(20, 1));

  await synchronizeAll(tablet, phone);

  expect(await listPageIdsAnnotatedSince(phone.database, notebookId, sinceMs)).toEqual(['1']);
});

for (const hookName of ['onRequest', 'onResponse']) {
  test(`deletes nothing when an upload fails in ${hookName}`, async () => {
    const strokeId = await tablet.drawStroke(notebookId);
    tablet.network = { [hookName]: loseConnection };
    await expect(tablet.synchronize()).rejects.toThrow(NetworkError);
    tablet.network = {};

    await synchronizeAll(phone, tablet);

    expect(await phone.getStrokeIds()).toEqual(new Set([firstStrokeId, strokeId]));
  });
}

test('keeps a notebook for 30 days when the deleting device has a wrong clock', async () => {
  await tablet.deleteItem(notebookId, Date.parse('2001-01-01'));

  await synchronizeAll(tablet, phone);

  expect((await tablet.findItem(notebookId)).deletedAt).toBeGreaterThan(Date.now() - 60_000);
  expect(await tablet.getStrokeIds()).toEqual(new Set([firstStrokeId]));
});

test('sends a row again that changed while its push was in flight', async () => {
  await updateItem(tablet.database, notebookId, { title: 'First' });
  tablet.network.onResponse = async () => {
    tablet.network = {};
    await updateItem(tablet.database, notebookId, { title: 'Second' });
  };

  await synchronizeAll(tablet, phone);

  expect(await phone.findItem(notebookId)).toMatchObject({ title: 'Second' });
});

test('keeps a rename and the pages that both devices added', async () => {
  await updateItem(tablet.database, notebookId, { title: 'Volcanoes' });
  for (const device of [tablet, tablet, phone]) await device.insertPage(notebookId);

  await synchronizeAll(tablet, phone);

  expect(await phone.findItem(notebookId)).toMatchObject({ title: 'Volcanoes', pageCount: 5 });
});

for (const deletion of ['deleteItem', 'purgeItem']) {
  for (const order of ['before', 'after']) {
    test(`keeps a whole notebook when ${deletion} arrives ${order} another device's stroke`, async () => {
      await tablet[deletion](notebookId);
      const strokeId = await phone.drawStroke(notebookId);

      await synchronizeAll(...(order === 'before' ? [tablet, phone] : [phone, tablet]));

      expect(await tablet.findItem(notebookId)).toMatchObject({ deletedAt: null });
      expect(await tablet.getStrokeIds()).toEqual(new Set([firstStrokeId, strokeId]));
    });
  }
}

test('removes a purged notebook and its strokes from every device', async () => {
  await tablet.drawStroke(notebookId);
  await tablet.purgeItem(notebookId);

  await synchronizeAll(tablet, phone);

  for (const device of [tablet, phone]) {
    expect([await device.findItem(notebookId), await device.getStrokeIds()]).toEqual([
      null,
      new Set(),
    ]);
  }
});

test('leaves an item uncollected when another device deleted its collection', async () => {
  const collection = { id: randomUUID(), tab: 'notebooks', name: 'Term', createdAt: 1 };
  await insertCollection(tablet.database, collection);
  await synchronizeAll(tablet, phone);
  await deleteCollection(tablet.database, collection.id);
  await updateItem(phone.database, notebookId, { collectionId: collection.id });

  await synchronizeAll(tablet, phone);

  expect(await phone.findItem(notebookId)).toMatchObject({ collectionId: null });
});

test('syncs the other strokes past an invalid and an oversized one', async () => {
  await tablet.drawStroke(notebookId, createStroke(0));
  await tablet.drawStroke(notebookId, createStroke(50_000));
  const strokeId = await tablet.drawStroke(notebookId);

  await synchronizeAll(tablet, phone);

  expect(await phone.getStrokeIds()).toEqual(new Set([firstStrokeId, strokeId]));
  expect((await tablet.getStrokeIds()).size).toBe(4);
});

test('refills a restored server whose version has passed the device cursor', async () => {
  const restoreServer = await backUpServer(account.profile.id);
  const strokeId = await tablet.drawStroke(await tablet.createNotebook());
  await tablet.synchronize();
  await restoreServer();
  await phone.saveAnnotations(notebookId, [createStroke(), createStroke(), createStroke()]);

  await synchronizeAll(phone, tablet);

  expect(await phone.getStrokeIds()).toContain(strokeId);
  expect((await tablet.getStrokeIds()).size).toBe(5);
});

test('keeps writing on the device at the quota, and sends it once a deletion frees space', async () => {
  const otherId = await tablet.createNotebook();
  await tablet.drawStroke(otherId, createStroke(500));
  await tablet.synchronize();
  await queryServer('update sync_accounts set used_bytes = $2 where owner_id = $1', [
    account.profile.id,
    LIMITS.storageQuotaBytes,
  ]);
  const strokeId = await tablet.drawStroke(notebookId);
  await synchronizeAll(tablet, phone);
  expect(await phone.getStrokeIds()).not.toContain(strokeId);

  await tablet.deleteItem(otherId);
  await synchronizeAll(tablet, phone);

  expect(await phone.getStrokeIds()).toContain(strokeId);
});

test("gives a new device the library first, then an opened item's strokes before the rest", async () => {
  await tablet.saveAnnotations(
    notebookId,
    Array.from({ length: 1200 }, () => createStroke()),
  );
  const openedId = await tablet.createNotebook();
  const strokeId = await tablet.drawStroke(openedId);
  await tablet.synchronize();
  const newDevice = await SyncDevice.open(account);
  newDevice.network.onResponse = () => (newDevice.network = { onRequest: loseConnection });
  await expect(newDevice.synchronize()).rejects.toThrow(NetworkError);
  newDevice.network = {};

  await newDevice.replica.fetchAnnotations(openedId);

  expect(await newDevice.getStrokeIds()).toEqual(new Set([strokeId]));
  expect(await newDevice.replica.hasMissingAnnotations(notebookId)).toBe(true);
  expect((await unwrap(account.api.GET('/library'))).notebooks).toHaveLength(2);
});
