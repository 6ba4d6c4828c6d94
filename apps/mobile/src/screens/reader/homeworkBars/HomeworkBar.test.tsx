import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getReaderParams } from '@/components/messages/attachments/useOpenAttachment';
import { addDays, getToday } from '@/utils/common/calendarDates';
import { createHomeworkMessage } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createAttachment } from '@test/fakeMessageServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { HomeworkBar } from './HomeworkBar';
import { useReaderHomework } from './useReaderHomework';

const BOOK_ID = 'book-1';

function createBookHomework(title: string, dayOffset: number, fields = {}) {
  const link = createAttachment({
    type: 'book',
    itemId: BOOK_ID,
    fileKey: null,
    firstPageIndex: 0,
  });
  const dueDate = addDays(getToday(), dayOffset);
  return createHomeworkMessage({ title, dueDate, ...fields }, { attachments: [link] });
}

/** Shares the bar's query, so its text shows when the bar has received new links. */
function LinkCount() {
  return <Text>{useReaderHomework('book', BOOK_ID).data?.bookLinks.length} links</Text>;
}

describe('when homework with an earlier due date arrives for the page', () => {
  beforeEach(async () => {
    installFakeClassroomServer().state.messages.push(createBookHomework('Rivers', 5));
    const account = await createTestAccount();
    await account.classroomSync.catchUp();
    renderWithAccount(
      account,
      <>
        <HomeworkBar itemType="book" itemId={BOOK_ID} pageIndex={0} />
        <LinkCount />
      </>,
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Hand in' }));

    await act(() => account.classroomSync.storeMessages([createBookHomework('Clouds', 1)]));
    await screen.findByText('2 links', { includeHiddenElements: true });
  });

  it('keeps the open Hand in sheet on its homework', () => {
    expect(screen.getByText('Rivers · Only your teacher sees it')).toBeOnTheScreen();
  });

  it('shows the new homework once the sheet is closed', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Clouds')).toBeOnTheScreen();
  });
});

it.each([
  ['is due later', createBookHomework('Rivers', 5)],
  ['is done and past its due date', createBookHomework('Rivers', -3, { doneBy: ['student-1'] })],
])('submits to the opened homework when it %s', async (_description, openedHomework) => {
  installFakeClassroomServer().state.messages.push(createBookHomework('Clouds', 1), openedHomework);
  const account = await createTestAccount();
  await account.classroomSync.catchUp();
  renderWithAccount(account, <HomeworkBar {...getReaderParams(openedHomework.attachments[0])} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Hand in' }));

  expect(screen.getByText('Rivers · Only your teacher sees it')).toBeOnTheScreen();
});
