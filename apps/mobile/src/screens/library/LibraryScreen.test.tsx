import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as itemDescriptions from '@/components/library/describeItem';
import { insertFileItem } from '@/database/library/fileItemRepository';
import { listItems } from '@/database/library/libraryRepository';
import type { LibraryTab, TabRoutes } from '@/navigation/routes';
import type { Account } from '@/services/account/account';
import { saveCollection } from '@/services/library/collections';
import { updatePreferences } from '@/stores/common/preferencesStore';
import { addNotebook, createLicence, installBookServer } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { LibraryScreen } from './LibraryScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();
const science = createLicence({ title: 'Science 6', subject: 'Science' });
const maths = createLicence({ title: 'Maths 6', subject: 'Mathematics' });

let account: Account;

beforeEach(async () => {
  updatePreferences({ libraryViewMode: 'grid', librarySortOrder: 'added' });
  installBookServer([science, maths]);
  account = await createTestAccount();
});

async function renderLibrary(tab: LibraryTab) {
  renderWithAccount(
    account,
    <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Library" component={LibraryScreen} initialParams={{ tab }} />
    </Tabs.Navigator>,
  );
  fireEvent(await screen.findByTestId('shelf'), 'layout', {
    nativeEvent: { layout: { width: 750 } },
  });
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function waitForTitles(expectedTitles: string[]) {
  const listTitles = () =>
    screen
      .queryAllByLabelText(/^Options for /)
      .map((button) => String(button.props.accessibilityLabel).replace('Options for ', ''));
  return waitFor(() => expect(listTitles()).toEqual(expectedTitles));
}

it('creates a ruled notebook of 20 pages by default', async () => {
  await renderLibrary('notebooks');
  await screen.findByText('No notebooks yet');

  await pressButton('New notebook');
  await fillField('Title', 'Stories');
  await pressButton('Create notebook');

  await waitForTitles(['Stories']);
  expect(await listItems(account.database, 'notebook')).toMatchObject([
    { paper: 'ruled', pageCount: 20, collectionId: null },
  ]);
});

it('searches regardless of case, accents and word order', async () => {
  await addNotebook(account.database, { title: 'Géométrie du plan' });
  await addNotebook(account.database, { title: 'Stories' });
  await renderLibrary('notebooks');

  await pressButton('Open search');
  await fillField('Search', ' PLAN geometrie');

  await waitForTitles(['Géométrie du plan']);
});

it('says when a search has no matches', async () => {
  await renderLibrary('books');

  await pressButton('Open search');
  await fillField('Search', 'Latin');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('sorts titles with numbers by their value', async () => {
  for (const title of ['Unit 2', 'algebra', 'Unit 10'])
    await addNotebook(account.database, { title });
  await renderLibrary('notebooks');

  await pressButton(/^Sort/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Title, A to Z' }));

  await waitForTitles(['algebra', 'Unit 2', 'Unit 10']);
});

it('renames an item', async () => {
  await addNotebook(account.database, { title: 'Geometry' });
  await renderLibrary('notebooks');

  await pressButton('Options for Geometry');
  await pressButton('Rename');
  await fillField('Title', 'Shapes');
  await pressButton('Save');

  await waitForTitles(['Shapes']);
});

it('shows all items, uncollected, when the selected collection is deleted', async () => {
  const collectionId = await saveCollection(account.database, { tab: 'notebooks', name: 'Maths' });
  await addNotebook(account.database, { title: 'Geometry', collectionId });
  await renderLibrary('notebooks');
  fireEvent.press(await screen.findByRole('radio', { name: 'Maths' }));

  await pressButton('Manage collections');
  await pressButton('Delete Maths');
  await pressButton('Delete collection');
  await screen.findByText('No collections yet');
  await pressButton('Close');

  await waitForTitles(['Geometry']);
  expect(await listItems(account.database, 'notebook')).toMatchObject([{ collectionId: null }]);
});

it('renames a collection', async () => {
  await saveCollection(account.database, { tab: 'books', name: 'This term' });
  await renderLibrary('books');

  await pressButton('Manage collections');
  await pressButton('Rename This term');
  await fillField('Collection name', 'Autumn');
  await pressButton('Save');
  await pressButton('Close');

  expect(await screen.findByRole('radio', { name: 'Autumn' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'This term' })).toBeNull();
});

it('lists a media item with its duration', async () => {
  await insertFileItem(account.database, {
    id: 'recording',
    type: 'media',
    kind: 'audio',
    title: 'Poem',
    fileKey: 'recording-file',
    extension: 'm4a',
    sizeBytes: 1000,
    durationSec: 95,
    uploadState: 'local',
    shared: false,
    createdAt: 0,
  });

  await renderLibrary('media');

  expect(await screen.findByText(/^1:35 · /)).toBeOnTheScreen();
});

it('rejects a collection name that differs only in case', async () => {
  await saveCollection(account.database, { tab: 'books', name: 'This term' });
  await renderLibrary('books');

  await pressButton('Manage collections');
  await pressButton('New collection');
  await fillField('Collection name', 'this TERM');
  await pressButton('Create collection');

  expect(
    await screen.findByText('You already have a collection with this name.'),
  ).toBeOnTheScreen();
});

it('shows a licence from the server as not downloaded', async () => {
  await renderLibrary('books');

  expect(await screen.findByLabelText('Science 6, Not downloaded')).toBeOnTheScreen();
});

it('re-renders only the tile of the book that is downloading', async () => {
  await renderLibrary('books');
  await screen.findByLabelText('Maths 6, Not downloaded');
  await screen.findByLabelText('Science 6, Not downloaded');
  const describeDownload = jest.spyOn(itemDescriptions, 'describeDownload');

  await act(() => account.bookDownloads.startDownload(science.book.id));
  await screen.findByLabelText('Science 6, Science');

  expect(describeDownload).not.toHaveBeenCalledWith(
    expect.objectContaining({ status: 'notDownloaded' }),
  );
});

it('offers Recently deleted after the last notebook is deleted', async () => {
  await addNotebook(account.database, { title: 'Stories' });
  await renderLibrary('notebooks');

  await pressButton('Options for Stories');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Recently deleted' })).toBeOnTheScreen();
});

it('offers New notebook when the first sync has failed', async () => {
  installBookServer([]).isOnline = false;
  account = await createTestAccount();

  await renderLibrary('notebooks');
  await screen.findByText('Your library has not loaded yet');

  expect(screen.getByRole('button', { name: 'New notebook' })).toBeOnTheScreen();
});
