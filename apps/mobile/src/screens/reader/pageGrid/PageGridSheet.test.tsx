import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listNotebookPages } from '@/database/library/notebookPageRepository';
import { listAnnotatedPageIndexes } from '@/database/reader/annotationRepository';
import { loadReaderDocument } from '@/services/reader/document/documentLoaders';
import { addTextNote } from '@test/fakeMessageServer';
import { addNotebook, installBookServer } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { PageGridSheet } from './PageGridSheet';

let account;
let itemId: string;

async function renderGrid(pageCount = 3, itemType = 'notebook') {
  installBookServer([]);
  account = await createTestAccount();
  itemId = (await addNotebook(account.database, { pageCount })).id;
  await addTextNote(account, itemId, 'Answer');
  const document = await loadReaderDocument(account, 'notebook', itemId);
  const context = { itemType, itemId, document, pageIndex: 0, goToPage: jest.fn() };
  renderWithAccount(account, <PageGridSheet {...context} onClose={jest.fn()} />);
  const layout = { width: 360, height: 500 };
  fireEvent(await screen.findByTestId('measured-area'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText('Page 1');
}

async function chooseOption(label: string) {
  fireEvent.press(screen.getByLabelText('Options for page 1'));
  fireEvent.press(await screen.findByText(label));
}

async function listPageFields(name: 'id' | 'paper') {
  return (await listNotebookPages(account.database, itemId)).map((page) => page[name]);
}

it.each([
  ['Insert page before', [expect.any(String), '0', '1', '2']],
  ['Insert page after', ['0', expect.any(String), '1', '2']],
  ['Delete', ['1', '2']],
])('changes the pages with %s', async (label, expectedIds) => {
  await renderGrid();

  await chooseOption(label);

  await waitFor(async () => expect(await listPageFields('id')).toEqual(expectedIds));
});

it('duplicates a page with its annotations', async () => {
  await renderGrid();

  await chooseOption('Duplicate');

  await screen.findByText('Page 2 added');
  expect(await listAnnotatedPageIndexes(account.database, itemId)).toEqual([0, 1]);
});

it('changes the paper of one page', async () => {
  await renderGrid();

  await chooseOption('Squared paper');

  await waitFor(async () =>
    expect(await listPageFields('paper')).toEqual(['squared', 'ruled', 'ruled']),
  );
});

it('moves a page without a drag', async () => {
  await renderGrid();

  await chooseOption('Move');
  fireEvent.press(await screen.findByLabelText('Move to page 3'));

  await waitFor(async () => expect(await listPageFields('id')).toEqual(['1', '2', '0']));
});

it('restores a deleted page with Undo', async () => {
  await renderGrid();
  await chooseOption('Delete');

  fireEvent.press(await screen.findByText('Undo'));

  await waitFor(async () => expect(await listPageFields('id')).toEqual(['0', '1', '2']));
});

it('says why the only page cannot be deleted', async () => {
  await renderGrid(1);

  await chooseOption('Delete');

  expect(await screen.findByText('A notebook needs at least one page.')).toBeTruthy();
});

it('offers no edits for a received copy', async () => {
  await renderGrid(3, 'attachment');

  expect(screen.queryByLabelText('Options for page 1')).toBeNull();
});
