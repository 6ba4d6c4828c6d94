import { act, screen, waitFor, within } from '@testing-library/react-native';

import { ThreadPreview } from '@/components/messages/ThreadPreview';
import { createMessagePreview } from '@/database/messages/messageRepository';
import { sendMessage } from '@/services/messages/sendMessage';
import { createThread } from '@test/classroomFixtures';
import { installFakeMessageServer } from '@test/fakeMessageServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { ThreadPane } from './ThreadPane';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const IMPOSTOR = { senderId: 'classmate', senderName: 'Sample Teacher' };

async function createSyncedAccount() {
  const account = await createTestAccount();
  await account.classroomSync.catchUp();
  return account;
}

describe('the teacher badge', () => {
  it("is on the teacher's message and not on that of a student with the same name", async () => {
    const server = installFakeMessageServer();
    server.saveMessage({ text: 'Test tomorrow' });
    server.saveMessage({ text: 'No test', ...IMPOSTOR });

    renderWithAccount(
      await createSyncedAccount(),
      <ThreadPane threadId="thread-1" hasBackButton />,
    );

    await screen.findByTestId('teacherBadge');
    const hasBadge = (text: string) =>
      screen
        .getAllByTestId('message')
        .some((row) => within(row).queryByText(text) && within(row).queryByTestId('teacherBadge'));
    expect([hasBadge('Test tomorrow'), hasBadge('No test')]).toEqual([true, false]);
  });

  it("is on the preview of the teacher's message alone", async () => {
    const server = installFakeMessageServer();
    const previews = [server.saveMessage({}), server.saveMessage(IMPOSTOR)].map((message) => (
      <ThreadPreview
        key={message.id}
        thread={createThread({ lastMessage: createMessagePreview(message) })}
      />
    ));

    renderWithAccount(await createSyncedAccount(), <>{previews}</>);

    expect(await screen.findAllByTestId('teacherBadge')).toHaveLength(1);
  });
});

describe('a message over the rate limit', () => {
  const classThread = createThread();
  const privateThread = createThread({ id: 'private', audienceType: 'student', audienceId: 'me' });

  async function setUpLimitedSend() {
    const server = installFakeMessageServer([classThread, privateThread]);
    server.routes['POST /messages'] = async (request: Request) =>
      (await request.clone().json()).audienceType === 'class'
        ? createErrorResponse(429, 'rate_limited')
        : server.postMessage(request);
    const account = await createSyncedAccount();
    const sendText = (thread: typeof classThread, text: string) =>
      sendMessage(account, { thread, text, attachments: [], homework: null });
    await sendText(classThread, 'Limited');
    return {
      server,
      account,
      sendText,
      listSentTexts: () => server.state.messages.map(({ text }) => text),
    };
  }

  it('says that it is waiting, and is sent once the limit ends', async () => {
    const { server, account, listSentTexts } = await setUpLimitedSend();
    renderWithAccount(account, <ThreadPane threadId="thread-1" hasBackButton />);
    await screen.findByText(/This one will be sent soon/);

    server.routes['POST /messages'] = server.postMessage;
    act(() => account.sendQueue.drain());

    await waitFor(() => expect(listSentTexts()).toEqual(['Limited']));
  });

  it('does not delay a private message', async () => {
    const { sendText, listSentTexts } = await setUpLimitedSend();

    await sendText(privateThread, 'Private');

    await waitFor(() => expect(listSentTexts()).toEqual(['Private']));
  });
});
