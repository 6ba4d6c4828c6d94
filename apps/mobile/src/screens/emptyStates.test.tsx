import { screen } from '@testing-library/react-native';

import { Text } from '@/components/common/Text';
import { AttachableItemList } from '@/components/messages/attachmentPicker/AttachableItemList';
import { BackupStatusRow } from '@/components/sync/BackupStatusRow';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { ClassroomSections } from './desk/ClassroomSections';
import { ContinueReading } from './desk/ContinueReading';
import { SetHomeworkSheet } from './homework/compose/SetHomeworkSheet';
import { ToCorrectScreen } from './homework/submissions/ToCorrectScreen';
import { CollectionsManagerSheet } from './library/collections/CollectionsManagerSheet';
import { RecentlyDeletedScreen } from './library/deleted/RecentlyDeletedScreen';
import { Shelf } from './library/shelf/Shelf';
import { useShelf } from './library/shelf/useShelf';
import { BookmarkList } from './reader/study/BookmarkList';
import { SearchResults } from './search/SearchResults';

function NotebookShelf() {
  return <Shelf shelf={useShelf('notebooks')} actions={[]} />;
}

const ELEMENTS_BY_CLAIM = {
  'No notebooks yet': <NotebookShelf />,
  'Set up your desk': <ContinueReading emptyState={<Text>Set up your desk</Text>} />,
  'Nothing deleted': <RecentlyDeletedScreen />,
  'No collections yet': <CollectionsManagerSheet tab="notebooks" onClose={jest.fn()} />,
  'No handouts yet': (
    <AttachableItemList
      type="handout"
      attachments={[]}
      isFull={false}
      header={null}
      onToggle={jest.fn()}
    />
  ),
  'No bookmarks yet': <BookmarkList itemId="book-1" onOpenPage={jest.fn()} />,
  'Nothing found': <SearchResults query="water" onOpen={jest.fn()} />,
  'No class yet': <SetHomeworkSheet onClose={jest.fn()} />,
  'Nothing to correct': <ToCorrectScreen />,
  'Everything is backed up': <BackupStatusRow />,
};

it.each(Object.entries(ELEMENTS_BY_CLAIM))(
  'does not say "%s" when the first sync has failed',
  async (claim, element) => {
    installFakeClassroomServer().isOnline = false;
    const account = await createTestAccount({ session: createTestSession({ role: 'teacher' }) });

    renderWithAccount(account, element);
    await screen.findByText(/not loaded yet|could not be checked/);

    expect(screen.queryByText(claim)).toBeNull();
  },
);

it('does not call the week clear before the homework has arrived', async () => {
  installFakeClassroomServer().routes['GET /homework'] = () =>
    createErrorResponse(500, 'internal_error');

  renderWithAccount(await createTestAccount(), <ClassroomSections />);
  await screen.findAllByText('Your classes have not loaded yet.');

  expect(screen.queryByText('The next seven days are clear')).toBeNull();
});

it('calls the week clear after the first sync', async () => {
  installFakeClassroomServer();

  renderWithAccount(await createTestAccount(), <ClassroomSections />);

  expect(await screen.findByText('The next seven days are clear')).toBeOnTheScreen();
});
