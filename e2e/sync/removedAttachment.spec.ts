import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  dismissConversionNotice,
  insertAnnotatedAttachment,
  listConvertedNotebooks,
  setAttachmentAccess,
} from '../../apps/mobile/src/database/messages/annotatedAttachmentRepository';
import { listItems, updateItem } from '../../apps/mobile/src/database/library/libraryRepository';
import { preserveAnnotations } from '../../apps/mobile/src/services/messages/attachments/preserveAnnotations';
import { createAccount } from '../support/accounts';
import { SyncDevice, synchronizeAll } from './syncDevice';

let tablet: SyncDevice;
let phone: SyncDevice;
let id: string;
let firstStrokeId: string;

function preserve(device: SyncDevice) {
  return device.database.runTransaction(preserveAnnotations);
}

async function learnOfRemoval(device: SyncDevice) {
  await setAttachmentAccess(device.database, id, 'removed');
  await preserve(device);
}

test.beforeEach(async () => {
  const account = await createAccount('student');
  [tablet, phone] = [await SyncDevice.open(account), await SyncDevice.open(account)];
  id = randomUUID();
  const data = {
    id,
    type: 'handout',
    itemId: randomUUID(),
    title: 'Worksheet',
    fileKey: randomUUID(),
    snapshotKey: null,
    pageCount: 300,
    firstPageIndex: null,
    pageSizes: [{ width: 595, height: 1200 }],
    paper: null,
    durationSec: null,
    sizeBytes: 3,
    mimeType: 'application/pdf',
    extension: 'pdf',
  };
  const row = { id, messageId: randomUUID(), senderName: 'Ms Rinaldi', data };
  await insertAnnotatedAttachment(tablet.database, row);
  firstStrokeId = await tablet.drawStroke(id);
  await synchronizeAll(tablet, phone);
});

test('two devices that convert offline end with one notebook and every stroke', async () => {
  const strokeIds = [firstStrokeId, await tablet.drawStroke(id), await phone.drawStroke(id)];
  await learnOfRemoval(tablet);
  await learnOfRemoval(phone);

  await synchronizeAll(tablet, phone);

  for (const device of [tablet, phone]) {
    expect(await listItems(device.database, 'notebook')).toMatchObject([{ id }]);
    expect(await device.getStrokeIds()).toEqual(new Set(strokeIds));
    expect(await device.countChanges()).toBe(0);
  }
});

test("another device gets the notebook's pages and the notice", async () => {
  await learnOfRemoval(tablet);

  await synchronizeAll(tablet, phone);
  await preserve(phone);

  expect(await phone.findItem(id)).toMatchObject({ pageCount: 300, pageHeight: 1200 });
  expect(await listConvertedNotebooks(phone.database)).toHaveLength(1);
});

test('a late conversion undoes neither a rename nor the dismissal of the notice', async () => {
  await learnOfRemoval(tablet);
  await updateItem(tablet.database, id, { title: 'My answers' });
  await dismissConversionNotice(tablet.database, id);
  await tablet.synchronize();

  await learnOfRemoval(phone);
  await synchronizeAll(phone, tablet);

  expect(await phone.findItem(id)).toMatchObject({ title: 'My answers' });
  expect(await listConvertedNotebooks(phone.database)).toEqual([]);
});
