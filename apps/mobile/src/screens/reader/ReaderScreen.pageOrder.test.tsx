import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { deleteNotebookPage, moveNotebookPage } from '@/database/library/notebookPageRepository';
import { listItemAnnotations, saveAnnotationChange } from '@/database/reader/annotationRepository';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { ReaderScreen } from './ReaderScreen';

const LOCK_TIMEOUT_MS = 5000;
/** Long enough for a reload that does not wait for the lock. */
const RELOAD_DURATION_MS = 300;

let account;

function addNote(pageId: string, text: string) {
  const added = [{ id: text, pageId, zIndex: 1, content: { kind: 'note', x: 100, y: 100, text } }];
  return saveAnnotationChange(account.database, 'item', { pageId, added, removed: [] });
}

async function listNotes() {
  await account.annotationWriter.flush();
  const annotations = await listItemAnnotations(account.database, 'item');
  return annotations.map(({ pageId, content }) => [pageId, content.text]);
}

async function typeNote(text: string) {
  fireEvent.press(screen.getByLabelText('Hand'));
  fireEvent.press(await screen.findByLabelText('Note: First draft'));
  fireEvent.changeText(screen.getByLabelText('Note text'), text);
}

function createPageRecord(pageId: string, sortKey: string, isDeleted: boolean) {
  const data = JSON.stringify({ sortKey, paper: 'squared', isDeleted });
  return { type: 'notebookPage', id: `item:${pageId}`, itemId: 'item', data };
}

const INSERTED_FIRST_PAGE = createPageRecord('new', 'czzz', false);
const DELETED_OPEN_PAGE = createPageRecord('0', 'd0000', true);

async function pullRecords(...records) {
  const page = { version: 1, cursor: 1, serverTime: 1, hasMore: false, annotatedItems: [] };
  installFakeServer({
    'POST /sync/pull': async (request) => ({
      ...page,
      records: (await request.json()).stream === 'library' ? records : [],
    }),
  });
  await act(() => account.librarySync.refreshAnnotations([]));
}

beforeEach(async () => {
  installFakeServer().isOnline = false;
  account = await createTestAccount();
  await addNotebook(account.database, { id: 'item', pageCount: 5 });
  await addNote('0', 'First draft');
  const params = { itemType: 'notebook', itemId: 'item' };
  renderWithAccount(account, <ReaderScreen route={{ params }} />);
  const layout = { width: 400, height: 600 };
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText('Note: First draft');
});

it('stays on its page when another device inserts a page before it', async () => {
  await pullRecords(INSERTED_FIRST_PAGE);

  expect(await screen.findByText('2 / 6')).toBeTruthy();
  expect(screen.getByLabelText('Note: First draft')).toBeTruthy();
});

it('undoes a change on its page after the page has moved', async () => {
  await typeNote('Second draft');
  fireEvent.press(screen.getByLabelText('Done'));
  await act(() => moveNotebookPage(account.database, 'item', '0', 3));
  await screen.findByText('4 / 5');

  fireEvent.press(screen.getByLabelText('Undo'));

  expect(await screen.findByLabelText('Note: First draft')).toBeTruthy();
  expect(await listNotes()).toEqual([['0', 'First draft']]);
});

it('saves a note to its page when a page arrives while the note is typed', async () => {
  await typeNote('Second draft');
  await pullRecords(INSERTED_FIRST_PAGE);

  fireEvent.press(screen.getByLabelText('Done'));

  await waitFor(() => screen.getByText('2 / 6'), { timeout: LOCK_TIMEOUT_MS });
  expect(await listNotes()).toEqual([['0', 'Second draft']]);
});

it('keeps a note on its page when its autosave restores that page in a new order', async () => {
  await typeNote('Second draft');
  await pullRecords(INSERTED_FIRST_PAGE, DELETED_OPEN_PAGE);
  await waitFor(async () => expect(await listNotes()).toEqual([['0', 'Second draft']]), {
    timeout: LOCK_TIMEOUT_MS,
  });
  await act(() => delay(RELOAD_DURATION_MS));

  fireEvent.changeText(screen.getByLabelText('Note text'), 'Third draft');
  fireEvent.press(screen.getByLabelText('Done'));

  await waitFor(() => screen.getByText('2 / 6'), { timeout: LOCK_TIMEOUT_MS });
  expect(await listNotes()).toEqual([['0', 'Third draft']]);
});

it('shows the annotations of the page that replaces deleted pages', async () => {
  await addNote('3', 'Later page');

  await act(() =>
    account.database.runTransaction(async (transaction) => {
      for (const pageId of ['0', '1', '2']) await deleteNotebookPage(transaction, 'item', pageId);
    }),
  );

  expect(await screen.findByLabelText('Note: Later page')).toBeTruthy();
});
