import { moveNotebookPage } from '@/database/library/notebookPageRepository';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount } from '@test/testAccount';

import { allocateClipRect } from './usePendingClip';

it('allocates the clip on the shown page when the database has another order', async () => {
  installFakeServer().isOnline = false;
  const account = await createTestAccount();
  const { id: itemId } = await addNotebook(account.database, { pageCount: 2 });
  const document = { pageIds: ['0', '1'], source: { kind: 'paper', pageHeight: null } };
  const pane = { itemId, getDocument: () => document, getPageIndex: () => 0 };
  await moveNotebookPage(account.database, itemId, '1', 0);

  const { pageId } = await allocateClipRect(account, pane, { width: 2000, height: 1000 });

  expect(pageId).toBe('0');
});
