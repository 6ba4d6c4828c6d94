import { act, renderHook, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { moveNotebookPage } from '@/database/library/notebookPageRepository';
import { markNotebookUpdated } from '@/database/reader/readerRepository';
import { syncState } from '@/database/schema/sync';
import { useAccount } from '@/hooks/common/useAccount';
import { loadReaderDocument } from '@/services/reader/document/documentLoaders';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount } from '@test/testAccount';

import { useOpenDocument } from './useOpenDocument';

jest.mock('@/hooks/common/useAccount');
jest.mock('./useRemoteChanges');

it('defers a pulled order until the pointer is up, despite a write to another notebook', async () => {
  installFakeServer().isOnline = false;
  const account = await createTestAccount();
  const { database } = account;
  jest.mocked(useAccount).mockReturnValue(account);
  await addNotebook(database, { id: 'open', pageCount: 2 });
  await addNotebook(database, { id: 'other' });
  const initialDocument = await loadReaderDocument(account, 'notebook', 'open');
  const { result } = await renderHook(() => useOpenDocument('notebook', 'open', initialDocument));
  const { editor, reloadDocument } = result.current;
  await act(reloadDocument);
  editor.pageOrderLock.setHeld('pointer', true);

  await act(async () => {
    await database.runTransaction(async (transaction) => {
      await moveNotebookPage(transaction, 'open', '1', 0);
      await transaction.update(syncState).set({ libraryCursor: 1 });
    });
    await delay(100);
    await markNotebookUpdated(database, 'other');
    await delay(200);
  });
  const pageIdDuringStroke = editor.getPageId(0);
  editor.pageOrderLock.setHeld('pointer', false);

  expect(pageIdDuringStroke).toBe('0');
  await waitFor(() => expect(result.current.document.pageIds).toEqual(['1', '0']), {
    timeout: 4000,
  });
});
