import { waitFor } from '@testing-library/react-native';

import { findItem, listItems } from '@/database/library/libraryRepository';
import {
  listConvertedNotebooks,
  listKeptAttachments,
} from '@/database/messages/annotatedAttachmentRepository';
import { listStoredAttachments } from '@/database/messages/attachmentRepository';
import { listItemAnnotations } from '@/database/reader/annotationRepository';
import { annotatedAttachments } from '@/database/schema/messaging';
import type { Account } from '@/services/account/account';
import { writeExportFile } from '@/services/common/exportFiles';
import { getBackupKey } from '@/services/common/filePaths';
import { getHandoutPath } from '@/services/library/itemFiles';
import { createAttachmentScenario, isOnDevice } from '@test/attachmentScenario';
import { addTextNote, createAttachment } from '@test/fakeMessageServer';
import { createTestAccount } from '@test/testAccount';

import { downloadAttachment } from './attachmentFiles';

const WAIT_OPTIONS = { timeout: 4000 };

async function annotateWorksheet(attachment = createAttachment()) {
  const scenario = await createAttachmentScenario();
  const { message } = await scenario.openAttachment(attachment);
  await addTextNote(scenario.account, attachment.id, 'my answer');
  return { ...scenario, message, attachment };
}

function waitForNotebook({ database }: Account, id: string) {
  return waitFor(async () => {
    const notebook = await findItem(database, 'notebook', id);
    expect(notebook).not.toBeNull();
    return notebook;
  }, WAIT_OPTIONS);
}

function waitForFileRemoval({ database }: Account) {
  return waitFor(
    async () => expect(await listStoredAttachments(database)).toEqual([]),
    WAIT_OPTIONS,
  );
}

function waitForKeptAccess({ database }: Account, access: string) {
  return waitFor(
    async () => expect(await listKeptAttachments(database)).toMatchObject([{ access }]),
    WAIT_OPTIONS,
  );
}

describe('after a removal', () => {
  it('keeps the annotations in a notebook, with a notice', async () => {
    const { account, message, attachment, removeMessage } = await annotateWorksheet();

    removeMessage(message);
    await account.classroomSync.catchUp();

    await waitForNotebook(account, attachment.id);
    expect(await listItemAnnotations(account.database, attachment.id)).toHaveLength(1);
    expect(await listConvertedNotebooks(account.database)).toEqual([
      { id: attachment.id, title: 'Worksheet' },
    ]);
  });

  it("deletes the teacher's file and its export", async () => {
    const { account, message, attachment, removeMessage } = await annotateWorksheet();
    await writeExportFile(account, attachment.title, new Uint8Array(3));

    removeMessage(message);
    await account.classroomSync.catchUp();

    await waitForFileRemoval(account);
    expect(await isOnDevice(account, attachment)).toBe(false);
    expect(
      await account.adapters.files.listFileNames(`${account.directoryPath}/pdf-export`),
    ).toEqual([]);
  });

  it('gives the notebook room for every page and for the tallest one', async () => {
    const pageSizes = [
      { width: 842, height: 595 },
      { width: 300, height: 900 },
    ];
    const scenario = await annotateWorksheet(createAttachment({ pageCount: 2, pageSizes }));

    scenario.removeMessage(scenario.message);
    await scenario.account.classroomSync.catchUp();

    expect(await waitForNotebook(scenario.account, scenario.attachment.id)).toMatchObject({
      pageCount: 2,
      pageHeight: 1785,
    });
  });

  it('creates no notebook for an attachment without annotations', async () => {
    const { account, openAttachment, removeMessage } = await createAttachmentScenario();
    removeMessage((await openAttachment()).message);

    await account.classroomSync.catchUp();

    await waitForFileRemoval(account);
    expect(await listItems(account.database, 'notebook')).toEqual([]);
  });

  it('recovers annotations that arrive on a device that never opened the worksheet', async () => {
    const { account, receiveAttachment, removeMessage } = await createAttachmentScenario();
    const { message, attachment } = await receiveAttachment();
    removeMessage(message);
    await account.classroomSync.catchUp();

    await addTextNote(account, attachment.id, 'from another device');

    expect(await waitForNotebook(account, attachment.id)).toMatchObject({ title: 'Worksheet' });
  });

  it('deletes a file whose download ends after the removal', async () => {
    const { server, account, receiveAttachment, removeMessage } = await createAttachmentScenario();
    const { message, attachment } = await receiveAttachment();
    const sendFile = server.routes['GET /files/:key']!;
    server.routes['GET /files/:key'] = async (request) => {
      removeMessage(message);
      await account.classroomSync.catchUp();
      await waitForFileRemoval(account);
      return sendFile(request);
    };

    await downloadAttachment(account, attachment.id);

    await waitFor(async () => expect(await isOnDevice(account, attachment)).toBe(false));
  });

  it('deletes the file that a withdrawal took out of a submission', async () => {
    const { server, account, openAttachment } = await createAttachmentScenario();
    const { message, attachment } = await openAttachment();

    server.saveMessage({ ...message, attachments: [{ ...attachment, fileKey: null }] });
    await account.classroomSync.catchUp();

    await waitFor(async () => expect(await isOnDevice(account, attachment)).toBe(false));
  });
});

describe('after leaving the class', () => {
  it('syncs the record of a worksheet that only this device had', async () => {
    const { server, account, attachment, leaveClass } = await annotateWorksheet();
    await leaveClass();
    await account.database.delete(annotatedAttachments);
    await account.close();
    const onChange = jest.fn();
    const push = server.routes['POST /sync/push']!;
    server.routes['POST /sync/push'] = async (request) => {
      for (const change of (await request.clone().json()).changes) onChange(change);
      return push(request);
    };

    await createTestAccount({ session: account.session, adapters: account.adapters });

    const record = { type: 'annotatedAttachment', id: attachment.id, data: expect.any(String) };
    await waitFor(
      () => expect(onChange).toHaveBeenCalledWith(expect.objectContaining(record)),
      WAIT_OPTIONS,
    );
  });

  it('deletes a file that was removed while the device was offline', async () => {
    const { account, message, attachment, removeMessage, leaveClass } = await annotateWorksheet();
    removeMessage(message);

    await leaveClass();

    await waitForNotebook(account, attachment.id);
    await waitForFileRemoval(account);
    await expect(downloadAttachment(account, attachment.id)).rejects.toThrow('no longer available');
  });

  it('learns of a later removal at the next start', async () => {
    const { account, message, attachment, removeMessage, leaveClass } = await annotateWorksheet();
    await leaveClass();
    await waitForKeptAccess(account, 'closed');
    await account.close();
    removeMessage(message);

    const { session, adapters } = account;
    const restarted = await createTestAccount({ session, adapters });

    await waitForFileRemoval(restarted);
    expect(await isOnDevice(restarted, attachment)).toBe(false);
  });
});

describe('after a restore', () => {
  it('keeps the worksheet, and uploads it as a backup', async () => {
    const { server, account, attachment, restoreServer } = await annotateWorksheet();

    await restoreServer();

    await waitForKeptAccess(account, 'lost');
    const backupKey = getBackupKey(account, attachment.fileKey!);
    await waitFor(() => expect(server.filesByKey.get(backupKey)?.toString()).toBe('pdf'));
    expect(await isOnDevice(account, attachment)).toBe(true);
  });

  it('downloads the backup on a device without the file', async () => {
    const { server, account, attachment, restoreServer } = await annotateWorksheet();
    await account.adapters.files.remove(getHandoutPath(account, attachment.fileKey!));
    await restoreServer();
    server.filesByKey.set(getBackupKey(account, attachment.fileKey!), Buffer.from('pdf'));

    await downloadAttachment(account, attachment.id);

    expect(await isOnDevice(account, attachment)).toBe(true);
  });

  it('opens the annotations without a file that no device has', async () => {
    const { account, attachment, restoreServer } = await annotateWorksheet();
    await account.adapters.files.remove(getHandoutPath(account, attachment.fileKey!));

    await restoreServer();

    expect(await downloadAttachment(account, attachment.id)).toMatchObject({ fileKey: null });
  });

  it('returns the worksheet to its message when that is sent again', async () => {
    const { server, account, message, restoreServer } = await annotateWorksheet();
    await restoreServer();
    await waitForKeptAccess(account, 'lost');

    server.saveMessage(message);
    await account.classroomSync.catchUp();

    expect(await listKeptAttachments(account.database)).toEqual([]);
  });
});
