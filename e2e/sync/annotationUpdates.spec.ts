import { expect, test } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { SyncDevice, synchronizeAll } from './syncDevice';

let tablet: SyncDevice;
let phone: SyncDevice;
let notebookId: string;
let stroke;

/** Returns the first x coordinate of each stroke, for each device. */
function listPositions() {
  return Promise.all(
    [tablet, phone].map(async (device) =>
      (await device.listAnnotations(notebookId)).map(({ content }) => content.points[0]),
    ),
  );
}

test.beforeEach(async () => {
  const account = await createAccount('student');
  [tablet, phone] = await Promise.all([SyncDevice.open(account), SyncDevice.open(account)]);
  notebookId = await tablet.createNotebook();
  await tablet.drawStroke(notebookId);
  [stroke] = await tablet.listAnnotations(notebookId);
  await synchronizeAll(tablet, phone);
});

test('keeps one stroke, at the later position, when two offline devices move it', async () => {
  await tablet.moveStroke(notebookId, stroke, 100);
  await phone.moveStroke(notebookId, stroke, 200);

  await synchronizeAll(tablet, phone);

  expect(await listPositions()).toEqual([[200], [200]]);
});

test('does not let one late move revert several newer ones', async () => {
  await phone.moveStroke(notebookId, stroke, 100);
  await tablet.moveStroke(notebookId, stroke, 200);
  await tablet.moveStroke(notebookId, stroke, 300);

  await synchronizeAll(tablet, phone);

  expect(await listPositions()).toEqual([[300], [300]]);
});

test('keeps a move that is made while an earlier one is being pulled', async () => {
  await tablet.moveStroke(notebookId, stroke, 100);
  await tablet.synchronize();
  phone.network = {
    onResponse: async () => {
      phone.network = {};
      await phone.moveStroke(notebookId, stroke, 200);
    },
  };

  await synchronizeAll(phone, tablet);

  expect(await listPositions()).toEqual([[200], [200]]);
});

test('does not restore an erased stroke that another device moves', async () => {
  await tablet.saveAnnotations(notebookId, [], [stroke]);
  await phone.moveStroke(notebookId, stroke, 200);

  await synchronizeAll(tablet, phone);

  expect(await listPositions()).toEqual([[], []]);
});

test('restores a deleted notebook in which another device moves a stroke', async () => {
  await tablet.deleteItem(notebookId);
  await phone.moveStroke(notebookId, stroke, 200);

  await synchronizeAll(tablet, phone);

  expect((await tablet.findItem(notebookId)).deletedAt).toBeNull();
});
