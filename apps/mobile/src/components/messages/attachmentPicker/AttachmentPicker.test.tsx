import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listItems } from '@/database/library/libraryRepository';
import * as imports from '@/services/library/imports/importFile';
import { createDraftAttachment } from '@/services/messages/attachments/snapshotAttachments';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { AttachmentPicker } from './AttachmentPicker';

let account;

beforeEach(async () => {
  installFakeServer().isOnline = false;
  account = await createTestAccount();
});

function renderPicker(attachments = []) {
  const onChange = jest.fn();
  renderWithAccount(
    account,
    <AttachmentPicker attachments={attachments} onChange={onChange} onClose={jest.fn()} />,
  );
  return onChange;
}

/** Returns a function that completes the import. */
async function startImport(fileCount = 1) {
  let resolveImport;
  const promise = new Promise((resolve) => (resolveImport = resolve));
  const importFile = jest.spyOn(imports, 'importFile').mockClear().mockReturnValue(promise);
  account.adapters.filePicker.pickFiles.mockResolvedValue(
    Array.from({ length: fileCount }, () => ({ name: 'Worksheet.pdf' })),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Import PDF' }));
  await waitFor(() => expect(importFile).toHaveBeenCalled());
  return () => act(async () => resolveImport({ type: 'handout', id: 'worksheet', sizeBytes: 1 }));
}

it('disables a sixth attachment', async () => {
  for (const title of ['A', 'B', 'C', 'D', 'E']) await addNotebook(account.database, { title });
  const attachments = (await listItems(account.database, 'notebook')).map(createDraftAttachment);
  await addNotebook(account.database, { title: 'Sixth' });

  renderPicker(attachments);

  expect(await screen.findByRole('checkbox', { name: /Sixth/ })).toBeDisabled();
});

it('attaches an imported PDF', async () => {
  const onChange = renderPicker();
  const completeImport = await startImport();

  await completeImport();

  expect(onChange).toHaveBeenCalledWith([expect.objectContaining({ itemId: 'worksheet' })]);
});

it('reports how many imported PDFs exceed the attachment limit', async () => {
  renderPicker();
  const completeImport = await startImport(7);

  await completeImport();

  expect(await screen.findByText(/^2 PDFs not attached/)).toBeOnTheScreen();
});

it('leaves the selection unchanged when a cancelled import completes', async () => {
  const onChange = renderPicker();
  const completeImport = await startImport();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await completeImport();

  expect(onChange).not.toHaveBeenCalled();
});
