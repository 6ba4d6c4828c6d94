import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/common/Button';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { messageHandler } from '@/services/messages/messageHandler';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { useSignOut } from './useSignOut';

function SignOutButton() {
  return <Button label="Start sign-out" onPress={useSignOut()} />;
}

it('does not promise to send a rejected message', async () => {
  installFakeServer().isOnline = false;
  const account = await createTestAccount();
  await account.database.insert(sendQueueEntries).values({
    id: 'message-1',
    kind: messageHandler.kind,
    partitionKey: 'thread-1',
    payload: { attachments: [] },
    files: [],
    failure: { code: 'forbidden', message: 'Replies are off.' },
    createdAt: 0,
  });
  renderWithAccount(account, <SignOutButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Start sign-out' }));

  expect(await screen.findByText(/Could not be sent: 1 message/)).not.toHaveTextContent(
    /is sent when/,
  );
});
