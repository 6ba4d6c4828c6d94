import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { insertBookContent, insertNewLicences } from '@/database/library/bookRepository';
import { findItem } from '@/database/library/libraryRepository';
import { listNotebookPages } from '@/database/library/notebookPageRepository';
import { insertNotebook } from '@/database/library/notebookRepository';
import { listPageAnnotations, saveAnnotationChange } from '@/database/reader/annotationRepository';
import { getLastPageIndex, saveReadingPosition } from '@/database/reader/readingPositionRepository';
import { getChangedIds } from '@/database/sync/changeRepository';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { ReaderScreen } from './ReaderScreen';

const NOTE = { kind: 'note', x: 100, y: 100, text: 'First draft' };

async function createNotebookAccount(pageCount = 10, isOnline = true) {
  installFakeServer().isOnline = isOnline;
  const account = await createTestAccount();
  await insertNotebook(account.database, { id: 'item', title: 'Maths', paper: 'ruled', pageCount });
  const added = [{ id: 'note', pageId: '0', zIndex: 1, content: NOTE }];
  await saveAnnotationChange(account.database, 'item', { added, removed: [] });
  return account;
}

async function createOfflineBookAccount(labels) {
  installFakeServer().isOnline = false;
  const account = await createTestAccount();
  const details = { subject: 'Logic', grade: 6, language: 'en', coverKey: 'cover' };
  const book = { id: 'item', title: 'Logic', pageCount: labels.length, ...details };
  const pages = labels.map((label, index) => ({
    index,
    label,
    width: 450,
    height: 600,
    sizeBytes: 1,
    imageKey: `screen-${index}`,
    zoomImageKey: `zoom-${index}`,
    thumbnailKey: `thumbnail-${index}`,
  }));
  await insertNewLicences(account.database, [{ id: 'licence', addedAt: '2027-01-01', book }]);
  await insertBookContent(account.database, 'item', { pages, outline: [], extras: [] });
  return account;
}

async function openReader(account, itemType = 'notebook') {
  renderWithAccount(account, <ReaderScreen route={{ params: { itemType, itemId: 'item' } }} />);
  const layout = { width: 400, height: 600 };
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', { nativeEvent: { layout } });
}

async function editNote(text) {
  fireEvent.press(screen.getByLabelText('Hand'));
  fireEvent.press(await screen.findByLabelText('Note: First draft'));
  fireEvent.changeText(screen.getByLabelText('Note text'), text);
}

async function submitPageLabel(label) {
  fireEvent.press(screen.getByLabelText(/^Go to page/));
  fireEvent.press(screen.getByLabelText('Type a page number'));
  fireEvent.changeText(screen.getByLabelText('Page number'), label);
  await act(async () => fireEvent.press(screen.getByLabelText('Go')));
}

function getAbsoluteTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getAbsoluteTop(element.parent);
}

async function listNoteTexts({ database }) {
  return (await listPageAnnotations(database, 'item', '0')).map(({ content }) => content.text);
}

it('reopens at the last page', async () => {
  const account = await createNotebookAccount();
  await saveReadingPosition(account.database, 'item', '6');

  await openReader(account);

  expect(screen.getByLabelText('Page 7, ruled paper')).toBeTruthy();
});

describe('on a device that has not pulled the reading position', () => {
  async function pullPosition(account, pageIndex) {
    const data = JSON.stringify({ pageIndex, openedAt: 1 });
    const records = [{ type: 'readingPosition', id: 'item', itemId: 'item', data }];
    const page = { version: 1, cursor: 1, serverTime: 1, hasMore: false, annotatedItems: [] };
    installFakeServer({
      'POST /sync/pull': async (request) => ({
        ...page,
        records: (await request.json()).stream === 'library' ? records : [],
      }),
    });
    await act(() => account.librarySync.refreshAnnotations([]));
  }

  async function openUnsyncedReader() {
    const account = await createNotebookAccount(10, false);
    await openReader(account);
    await waitFor(async () => {
      expect((await findItem(account.database, 'notebook', 'item')).openedAt).not.toBeNull();
    });
    return account;
  }

  it('does not queue the default page', async () => {
    const { database } = await openUnsyncedReader();

    expect(await getChangedIds(database, 'readingPosition')).toEqual(new Set());
  });

  it('moves to the pulled page without queueing it', async () => {
    const account = await openUnsyncedReader();

    await pullPosition(account, 6);

    expect(await screen.findByText('7 / 10')).toBeTruthy();
    expect(await getChangedIds(account.database, 'readingPosition')).toEqual(new Set());
  });

  it('keeps a page that the user has turned to', async () => {
    const account = await openUnsyncedReader();
    fireEvent.press(screen.getByLabelText('Next page'));

    await pullPosition(account, 6);

    expect(screen.getByText('2 / 10')).toBeTruthy();
    expect(await getLastPageIndex(account.database, 'item')).toBe(1);
  });

  it('keeps a page that the user has annotated', async () => {
    const account = await openUnsyncedReader();
    await editNote('Second draft');
    fireEvent.press(screen.getByLabelText('Done'));

    await pullPosition(account, 6);

    expect(screen.getByText('1 / 10')).toBeTruthy();
    expect(await getLastPageIndex(account.database, 'item')).toBe(0);
  });
});

it('announces the printed label and never the index', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await openReader(await createOfflineBookAccount(['iv']), 'book');

  await screen.findByText('iv (1 / 1)');
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Page iv']] : []);
});

it('opens the page that is pressed in the page strip', async () => {
  await openReader(await createNotebookAccount());
  fireEvent.press(screen.getByLabelText(/^Go to page/));
  fireEvent(screen.getByLabelText('Pages'), 'layout', { nativeEvent: { layout: { width: 400 } } });

  fireEvent.press(await screen.findByRole('tab', { name: 'Page 3' }));

  expect(await screen.findByText('3 / 10')).toBeTruthy();
});

it('adds a notebook page and shows it', async () => {
  await openReader(await createNotebookAccount(10));

  fireEvent.press(screen.getByLabelText('Add page'));

  expect(await screen.findByText('11 / 11')).toBeTruthy();
});

it('adds one page for a double tap', async () => {
  const account = await createNotebookAccount(10);
  await openReader(account);
  const nowSpy = jest.spyOn(performance, 'now').mockReturnValue(performance.now());

  fireEvent.press(screen.getByLabelText('Add page'));
  await screen.findByText('11 / 11');
  fireEvent.press(screen.getByLabelText('Add page'));
  nowSpy.mockRestore();

  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(await listNotebookPages(account.database, 'item')).toHaveLength(11);
});

it('rejects page 201', async () => {
  await openReader(await createNotebookAccount(200));

  fireEvent.press(screen.getByLabelText('Add page'));

  expect(await screen.findByText(/holds up to 200 pages/)).toBeTruthy();
});

it.each([
  [' II ', 'ii (2 / 4)'],
  ['p. 02', '2 (4 / 4)'],
  ['pag. 2', '2 (4 / 4)'],
  ['Pagina ii', 'ii (2 / 4)'],
])('jumps to the printed label that %j names', async (input, expectedPosition) => {
  await openReader(await createOfflineBookAccount(['i', 'ii', '1', '2']), 'book');

  await submitPageLabel(input);

  expect(await screen.findByText(expectedPosition)).toBeTruthy();
});

it.each(['0', '11', '2.5', 'x'])('names the range when page %j does not exist', async (input) => {
  await openReader(await createNotebookAccount(10));

  await submitPageLabel(input);

  expect(screen.getByText(`There is no page ${input}. Pages go from 1 to 10.`)).toBeTruthy();
});

it('says that a page is not downloaded while offline', async () => {
  await openReader(await createOfflineBookAccount(['1']), 'book');

  expect(await screen.findByText(/You are offline. It will appear/)).toBeTruthy();
});

it('saves typed text when the Reader closes with the note still open', async () => {
  const account = await createNotebookAccount();
  await openReader(account);
  await editNote('Second draft');

  screen.unmount();

  await waitFor(async () => expect(await listNoteTexts(account)).toEqual(['Second draft']));
});

it('shows two edits of one note apart', async () => {
  const account = await createNotebookAccount();
  const added = [{ id: 'other', pageId: '0', zIndex: 1, content: { ...NOTE, text: 'Edit' } }];
  await saveAnnotationChange(account.database, 'item', { added, removed: [] });

  await openReader(account);

  const tops = (await screen.findAllByLabelText(/^Note: /)).map(getAbsoluteTop);
  expect(tops[1] - tops[0]).toBeGreaterThan(24);
});

it('restores a deleted note on undo', async () => {
  await openReader(await createNotebookAccount());
  await editNote('First draft');
  fireEvent.press(screen.getByLabelText('Delete'));
  expect(screen.queryByLabelText('Note: First draft')).toBeNull();

  fireEvent.press(screen.getByLabelText('Undo'));

  expect(await screen.findByLabelText('Note: First draft')).toBeTruthy();
});

it('shows a failed save until Retry succeeds', async () => {
  const account = await createNotebookAccount();
  await openReader(account);
  await editNote('Second draft');
  await account.database.run(sql`PRAGMA query_only = true`);
  fireEvent.press(screen.getByLabelText('Done'));
  await screen.findByText(/not saved yet/);
  await account.database.run(sql`PRAGMA query_only = false`);

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(await screen.findByText('Saved')).toBeTruthy();
  expect(await listNoteTexts(account)).toEqual(['Second draft']);
});
