import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { findThreadRow } from '@/database/messages/threadRepository';
import { installFakeMessageServer } from '@test/fakeMessageServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { ThreadPane } from './ThreadPane';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

it('marks a message read only once the app is in the foreground', async () => {
  const { sentAt } = installFakeMessageServer().saveMessage({ text: 'Good morning' });
  const account = await createTestAccount();
  await account.classroomSync.catchUp();
  const getReadAt = async () => (await findThreadRow(account.database, 'thread-1'))?.data.readAt;
  AppState.currentState = 'background';
  renderWithAccount(account, <ThreadPane threadId="thread-1" hasBackButton />);
  await screen.findByText('Good morning');
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  expect(await getReadAt()).toBeNull();

  AppState.currentState = 'active';
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  await waitFor(async () => expect(await getReadAt()).toBe(sentAt));
});
